from functools import partial
from uuid import uuid4

import pytest

from prontia.audit.models import AuditEvent
from prontia.patient_import.service import import_patients
from prontia.patients.models import Patient
from tests.support.commands import invoke_command, run_command
from tests.support.responses import get_item_values, send_concurrently

CONTENT = "Nome;CPF\nJoão Lima;1234567890\nAna Lima;\nRui Lima;123\n".encode("cp1252")


@pytest.fixture
def file_path(tmp_path):
    path = tmp_path / "pacientes.csv"
    path.write_bytes(CONTENT)
    return path


def test_command_reports_counts_and_errors(clinic, file_path):
    assert run_command("import-patients", "--clinic-id", clinic.id, file_path) == {
        "createdCount": 2,
        "skippedCount": 0,
        "errors": [
            {
                "row": 4,
                "field": "taxId",
                "value": "123",
                "code": "invalid_cpf",
                "detail": "taxId: not a valid CPF",
            }
        ],
        "ignoredColumns": [],
    }


def test_imported_patient_is_searchable(clinic, staff, file_path):
    run_command("import-patients", "--clinic-id", clinic.id, file_path)

    assert get_item_values(staff.get("/patients?query=joao"), "taxId") == ["01234567890"]


def test_dry_run_writes_nothing(database, clinic, file_path):
    result = run_command("import-patients", "--clinic-id", clinic.id, "--dry-run", file_path)

    assert (result["createdCount"], database.list_rows(Patient, clinic_id=clinic.id)) == (2, [])


def test_second_import_creates_nothing(clinic, file_path):
    run_command("import-patients", "--clinic-id", clinic.id, file_path)

    result = run_command("import-patients", "--clinic-id", clinic.id, file_path)

    assert (result["createdCount"], result["skippedCount"]) == (0, 2)


def test_simultaneous_imports_create_each_patient_once(database, clinic):
    run_import = partial(database.run_operation, import_patients, clinic.actor, CONTENT, "a.csv")

    send_concurrently([run_import, run_import])

    assert len(database.list_rows(Patient, clinic_id=clinic.id, is_imported=True)) == 2


def test_import_is_audited(database, clinic, file_path):
    run_command("import-patients", "--clinic-id", clinic.id, file_path)

    [event] = database.list_rows(AuditEvent, clinic_id=clinic.id, action="imported")
    assert event.details == {"createdCount": "2"}


@pytest.mark.usefixtures("database")
def test_unknown_clinic_fails_with_one_error(file_path):
    result = invoke_command("import-patients", "--clinic-id", uuid4(), file_path)

    assert (result.exit_code, result.output) == (1, "Error: Clinic not found\n")
