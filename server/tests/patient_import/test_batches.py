import pytest

from prontia.errors import TooLargeError
from prontia.patient_import.patient_file import BATCH_SIZE, PatientFile
from prontia.patient_import.rows import MAX_ROW_COUNT
from prontia.patient_import.service import import_patients
from prontia.patients.models import Patient
from tests.support.clock import NOW
from tests.support.commands import invoke_command
from tests.support.patients import CPF, create_patient

NAMES = [f"Paciente {index}" for index in range(2 * BATCH_SIZE + 1)]


def import_lines(database, clinic, lines):
    return database.run_operation(import_patients, clinic.actor, "\n".join(lines).encode(), "a.csv")


def test_every_batch_is_inserted(database, clinic):
    import_lines(database, clinic, ["Nome", *NAMES])

    patients = database.list_rows(Patient, clinic_id=clinic.id)
    assert sorted(patient.name for patient in patients) == sorted(NAMES)


def test_row_repeated_in_a_later_batch_is_skipped(database, clinic):
    report = import_lines(database, clinic, ["Nome", *NAMES, NAMES[0]])

    assert (report.created_count, report.skipped_count) == (len(NAMES), 1)


@pytest.mark.parametrize(
    "last_lines",
    [
        pytest.param(['"Ana Lima;'], id="unclosed quotation mark"),
        pytest.param(["Ana Lima;12/25/1990", "Rui Lima;01/31/1985"], id="month-first dates"),
    ],
)
def test_file_rejected_in_its_last_batch_stores_nothing(database, clinic, tmp_path, last_lines):
    path = tmp_path / "pacientes.csv"
    path.write_text("\n".join(["Nome;Nascimento", *NAMES, *last_lines]))

    result = invoke_command("import-patients", "--clinic-id", clinic.id, path)

    assert (result.exit_code, database.list_rows(Patient, clinic_id=clinic.id)) == (1, [])


def test_oversized_file_is_rejected_before_its_first_batch():
    file = PatientFile(b"Nome\n" + b"Ana\n" * (MAX_ROW_COUNT + 1), "a.csv", [], NOW.date())

    with pytest.raises(TooLargeError):
        next(file.read_batches())


def test_cpf_registered_during_the_import_counts_as_skipped(database, clinic, staff, monkeypatch):
    read_batches = PatientFile.read_batches

    def register_and_read(file):
        create_patient(staff, "Ana Lima", taxId=CPF)
        yield from read_batches(file)

    monkeypatch.setattr(PatientFile, "read_batches", register_and_read)

    report = import_lines(database, clinic, ["Nome;CPF", f"Ana Lima;{CPF}", "Rui Lima;"])

    assert (report.created_count, report.skipped_count) == (1, 1)
