from datetime import UTC, datetime
from uuid import uuid4

import pytest

from prontia.accounts.models import Membership
from prontia.audit.models import AuditEvent
from prontia.patients.models import Patient
from tests.support.patients import CPF, create_patient
from tests.support.responses import get_error, get_item_values, send_concurrently


def test_name_alone_registers_a_patient(staff):
    response = staff.post("/patients", {"name": "João da Silva"})

    assert (response.status_code, response.json()["name"]) == (201, "João da Silva")


def test_registration_creates_no_login(database, staff):
    patient = create_patient(staff)

    assert database.list_rows(Membership, patient_id=patient["id"]) == []


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("name", "  João   da\u00a0Silva ", "João da Silva"),
        ("phone", "+55 (11) 95555-0142", "11955550142"),
        ("taxId", "012.345.678-90", "01234567890"),
        ("email", " joao@Example.com", "joao@example.com"),
        ("birthDate", "2027-03-01", "2027-03-01"),
    ],
)
def test_field_is_stored_in_normal_form(staff, field, value, expected):
    patient = create_patient(staff, **{field: value})

    assert staff.get(f"/patients/{patient['id']}").json()[field] == expected


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("name", "  ", "invalid_input"),
        ("phone", "5555-0142", "invalid_phone"),
        ("taxId", "529.982.247-26", "invalid_cpf"),
        ("email", "joao@", "invalid_patient_email"),
        ("birthDate", "1984-02-30", "invalid_input"),
        ("birthDate", "2027-03-02", "birth_date_in_future"),
    ],
)
def test_invalid_field_is_named(staff, field, value, expected_code):
    response = staff.post("/patients", {"name": "João da Silva", field: value})

    assert (*get_error(response), response.json()["field"]) == (422, expected_code, field)


def test_future_birth_date_follows_the_clinic_time_zone(clock, staff):
    clock.move_to(datetime(2027, 3, 2, 0, 30, tzinfo=UTC))

    response = staff.log_in().post("/patients", {"name": "João", "birthDate": "2027-03-02"})

    assert get_error(response) == (422, "birth_date_in_future")


def test_same_name_registers_a_second_patient(staff):
    assert create_patient(staff)["id"] != create_patient(staff)["id"]


def test_simultaneous_registrations_of_one_cpf_store_one_patient(staff):
    responses = send_concurrently(
        [lambda: staff.post("/patients", {"name": "João", "taxId": CPF})] * 2
    )

    assert sorted(map(get_error, responses)) == [(201, None), (409, "cpf_in_use")]


def test_two_clinics_can_register_one_cpf(staff, other_clinic_manager):
    create_patient(other_clinic_manager, taxId=CPF)

    assert create_patient(staff, taxId=CPF)["taxId"] == CPF


def test_repeated_request_stores_one_patient(staff):
    patient_id = str(uuid4())
    create_patient(staff, id=patient_id, taxId=CPF)

    create_patient(staff, id=patient_id, taxId=CPF)

    assert get_item_values(staff.get("/patients"), "id") == [patient_id]


def test_edit_replaces_every_field(staff):
    patient = create_patient(staff, phone="11955550142")

    edited_patient = staff.put(f"/patients/{patient['id']}", {"name": "João Souza"}).json()

    assert (edited_patient["name"], edited_patient["phone"]) == ("João Souza", None)


def test_edit_to_another_patients_cpf_is_rejected(staff):
    create_patient(staff, taxId=CPF)
    patient = create_patient(staff, "Maria Lima")

    response = staff.put(f"/patients/{patient['id']}", {"name": "Maria Lima", "taxId": CPF})

    assert get_error(response) == (409, "cpf_in_use")


def test_archived_patient_moves_to_the_archived_list(staff):
    patient = create_patient(staff)

    staff.post(f"/patients/{patient['id']}/archive")

    assert get_item_values(staff.get("/patients"), "id") == []
    assert get_item_values(staff.get("/patients?isArchived=true"), "id") == [patient["id"]]


def test_restored_patient_is_listed_again(staff):
    patient = create_patient(staff)
    staff.post(f"/patients/{patient['id']}/archive")

    staff.post(f"/patients/{patient['id']}/restore")

    assert get_item_values(staff.get("/patients"), "id") == [patient["id"]]


def test_access_and_changes_are_audited(database, staff):
    patient = create_patient(staff)
    path = f"/patients/{patient['id']}"

    staff.get(path)
    staff.put(path, {"name": "João da Silva", "taxId": CPF})
    staff.post(f"{path}/archive")
    staff.post(f"{path}/restore")

    events = database.list_rows(AuditEvent, entity_id=patient["id"], user_name="Paula Nunes")
    assert {event.action: event.details for event in events} == {
        "created": {},
        "viewed": {},
        "updated": {"fields": "taxId"},
        "archived": {},
        "restored": {},
    }


def test_patient_reads_their_own_details(patient):
    assert patient.get(f"/patients/{patient.patient_id}").json()["name"] == "Ana Ribeiro"


def test_unrelated_member_cannot_read_a_patient(patient, unrelated_member):
    assert get_error(unrelated_member.get(f"/patients/{patient.patient_id}")) == (404, "not_found")


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/patients"),
        ("GET", "/patients/duplicates?name=Ana"),
        ("POST", "/patients"),
        ("PUT", "/patients/{}"),
        ("POST", "/patients/{}/archive"),
        ("POST", "/patients/{}/restore"),
    ],
)
def test_patient_cannot_use_staff_routes(patient, method, path):
    response = patient.send_request(method, path.format(patient.patient_id), {"name": "Ana"})

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize(
    ("method", "suffix"), [("PUT", ""), ("POST", "/archive"), ("POST", "/restore")]
)
def test_other_clinic_cannot_change_a_patient(
    database, patient, other_clinic_manager, method, suffix
):
    path = f"/patients/{patient.patient_id}{suffix}"

    response = other_clinic_manager.send_request(method, path, {"name": "Outra"})

    [row] = database.list_rows(Patient, id=patient.patient_id)
    assert (response.status_code, row.name, row.archived_at) == (404, "Ana Ribeiro", None)
