import json
import secrets
from uuid import uuid4

import pytest

from prontia.accounts.models import Membership, User
from prontia.clinics.models import Clinic
from prontia.patients.models import Patient
from tests.support.clinic import build_clinic_definition
from tests.support.commands import invoke_command, run_command
from tests.support.patients import create_patient

pytestmark = pytest.mark.usefixtures("database_url")


@pytest.fixture
def login():
    return f"user.{secrets.token_hex(6)}"


def write_clinic_file(directory, encoding="utf-8", **overrides):
    path = directory / "clinic.json"
    path.write_text(json.dumps(build_clinic_definition(**overrides), ensure_ascii=False), encoding)
    return path


def build_account_arguments(clinic_id, login):
    options = ["--clinic-id", clinic_id, "--login", login, "--name", "Ana", "--role", "patient"]
    return ["create-account", *options]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16"])
def test_create_clinic_reads_file(database, tmp_path, encoding):
    result = run_command("create-clinic", write_clinic_file(tmp_path, encoding))

    [clinic] = database.list_rows(Clinic, id=result["id"])
    assert clinic.name == "Clínica Aurora"


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"timezone": "Brasília"}, "timezone: Value error, 'Brasília' is not an IANA time zone"),
        ({"services": []}, "professionals.0.services: no service is named 'Limpeza'"),
        ({"cancelCutoff": 2}, "cancelCutoff: Extra inputs are not permitted"),
        ({"issuers": [{"legalName": "A", "taxId": "1"}]}, "issuers.0.taxId: not a valid CPF"),
    ],
)
def test_create_clinic_names_invalid_field(tmp_path, overrides, expected):
    result = invoke_command("create-clinic", write_clinic_file(tmp_path, **overrides))

    assert result.exit_code == 1
    assert expected in result.output


def test_create_clinic_ignores_case_and_spaces_of_choice(database, tmp_path):
    result = run_command("create-clinic", write_clinic_file(tmp_path, platform=" Medical "))

    [clinic] = database.list_rows(Clinic, id=result["id"])
    assert clinic.platform == "medical"


def test_create_account_registers_patient(database, clinic, login):
    result = run_command(*build_account_arguments(clinic.id, login))

    [patient] = database.list_rows(Patient, id=result["patientId"])
    assert patient.name == "Ana"


def test_create_account_issues_temporary_password(client, clinic, login):
    result = run_command(*build_account_arguments(clinic.id, login))

    credentials = {"login": login, "password": result["temporaryPassword"]}
    assert client.post("/auth/login", json=credentials).json()["user"]["mustChangePassword"] is True


def test_create_account_reads_permanent_password_from_stdin(client, clinic, login):
    password = secrets.token_urlsafe()

    run_command(
        *build_account_arguments(clinic.id, login), "--password-stdin", stdin=f"{password}\n"
    )

    response = client.post("/auth/login", json={"login": login, "password": password})
    assert response.json()["user"]["mustChangePassword"] is False


def test_create_account_rejects_taken_login(clinic, patient):
    result = invoke_command(*build_account_arguments(clinic.id, patient.login.upper()))

    assert result.output == f"Error: login '{patient.login}' is already in use\n"


def test_failed_command_writes_nothing(database, login):
    result = invoke_command(*build_account_arguments(uuid4(), login))

    assert result.output == "Error: Clinic not found\n"
    assert database.list_rows(User, login=login) == []


def test_add_membership_joins_second_clinic(patient, other_clinic):
    options = ["--clinic-id", other_clinic.id, "--login", patient.login, "--role", "patient"]

    run_command("add-membership", *options)

    memberships = patient.get("/me").json()["memberships"]
    assert [item["clinicName"] for item in memberships] == ["Clínica Aurora", "Clínica Boreal"]


def test_add_membership_rejects_duplicate(clinic, patient):
    options = ["--clinic-id", clinic.id, "--login", patient.login, "--role", "patient"]

    result = invoke_command("add-membership", *options)

    assert result.output == "Error: The user already has this membership\n"


@pytest.mark.parametrize(("birth_date", "ends_at_adulthood"), [("2020-05-07", True), (None, False)])
def test_create_account_makes_a_guardian(
    database, clinic, staff, login, birth_date, ends_at_adulthood
):
    dependant = create_patient(staff, birthDate=birth_date)
    options = ["--patient-id", dependant["id"], "--relationship", "child"]

    run_command(*build_account_arguments(clinic.id, login), *options)

    [membership] = database.list_rows(Membership, patient_id=dependant["id"])
    assert (membership.relationship, membership.ends_at_adulthood) == ("child", ends_at_adulthood)


def test_add_membership_makes_a_guardian(database, clinic, staff):
    dependant = create_patient(staff, birthDate="2020-05-07")
    options = ["--clinic-id", clinic.id, "--login", staff.login, "--role", "patient"]

    run_command("add-membership", *options, "--patient-id", dependant["id"], "--relationship=ward")

    [membership] = database.list_rows(Membership, patient_id=dependant["id"])
    assert (membership.relationship, membership.ends_at_adulthood) == ("ward", True)


def test_relationship_requires_a_patient_id(clinic, login):
    result = invoke_command(*build_account_arguments(clinic.id, login), "--relationship=child")

    assert result.output == "Error: patientId: required with a relationship\n"


def test_reset_password_replaces_password(patient):
    result = run_command("reset-password", "--login", patient.login)

    assert patient.send_login().status_code == 401
    assert patient.send_login(password=result["temporaryPassword"]).status_code == 200


def test_reset_password_revokes_tokens(patient):
    run_command("reset-password", "--login", patient.login)

    assert patient.get("/appointments").status_code == 401
