from uuid import uuid4

import pytest

from prontia.notifications.models import Notification
from tests.support.anamnesis import REQUIRED_ANSWERS, request_anamnesis, store_template
from tests.support.appointments import book_appointment
from tests.support.responses import get_error, get_item_values


def is_anamnesis_pending(patient):
    return patient.get(f"/patients/{patient.patient_id}").json()["hasPendingAnamnesis"]


def test_first_booking_assigns_the_default_template(clinic, patient, template):
    store_template(clinic, name="Cirurgia")

    book_appointment(patient, clinic)

    assert get_item_values(patient.get("/anamnesis"), "templateId") == [str(template.id)]


@pytest.mark.usefixtures("template")
def test_second_booking_assigns_nothing(clinic, patient):
    book_appointment(patient, clinic)

    book_appointment(patient, clinic, "2027-03-04T10:00:00-03:00")

    assert get_item_values(patient.get("/anamnesis"), "status") == ["draft"]


def test_staff_request_another_form(staff, patient, response_path):
    patient.post(f"{response_path}/submit", {"answers": REQUIRED_ANSWERS})

    staff.post("/anamnesis", {"patientId": patient.patient_id})

    assert get_item_values(patient.get("/anamnesis?status=draft"), "name") == ["Saúde"]


@pytest.mark.usefixtures("response_path")
def test_request_notifies_the_patient(database, patient):
    [notification] = database.list_rows(Notification, membership_id=patient.membership_id)

    assert notification.kind == "anamnesis_requested"


@pytest.mark.usefixtures("template")
def test_repeated_request_assigns_one_form(staff, patient):
    request = {"id": str(uuid4()), "patientId": patient.patient_id}
    staff.post("/anamnesis", request)

    staff.post("/anamnesis", request)

    assert get_item_values(patient.get("/anamnesis"), "id") == [request["id"]]


def test_inactive_template_is_not_offered(clinic, staff):
    store_template(clinic, name="Antigo", active=False)

    assert "Antigo" not in get_item_values(staff.get("/anamnesis/templates"), "name")


def test_response_keeps_the_questions_as_asked(clinic, patient, template, response_path):
    store_template(clinic, template.id, questions=[{"text": "Outra?", "kind": "text"}])

    assert patient.get(response_path).json()["questions"][0]["text"] == "Tem alergia?"


def test_submission_clears_the_pending_flag(patient, response_path):
    patient.post(f"{response_path}/submit", {"answers": REQUIRED_ANSWERS})

    assert is_anamnesis_pending(patient) is False


def test_pending_flag_stays_while_another_form_is_open(staff, patient, template, response_path):
    request_anamnesis(staff, patient, template)

    patient.post(f"{response_path}/submit", {"answers": REQUIRED_ANSWERS})

    assert is_anamnesis_pending(patient) is True


def test_deleting_a_request_clears_the_pending_flag(staff, patient, response_path):
    staff.delete(response_path)

    assert (patient.get(response_path).status_code, is_anamnesis_pending(patient)) == (404, False)


def test_patient_cannot_request_a_form(patient):
    response = patient.post("/anamnesis", {"patientId": patient.patient_id})

    assert get_error(response) == (403, "forbidden")


def test_patient_cannot_delete_a_request(patient, response_path):
    assert get_error(patient.delete(response_path)) == (403, "forbidden")


def test_other_clinic_cannot_delete_a_request(other_clinic_manager, response_path):
    assert get_error(other_clinic_manager.delete(response_path)) == (404, "not_found")


def test_other_clinic_cannot_request_a_form(other_clinic, other_clinic_manager, patient):
    store_template(other_clinic, isDefault=True)

    response = other_clinic_manager.post("/anamnesis", {"patientId": patient.patient_id})

    assert get_error(response) == (404, "not_found")


def test_other_clinics_template_cannot_be_requested(other_clinic, staff, patient):
    request = {"patientId": patient.patient_id, "templateId": str(store_template(other_clinic).id)}

    assert get_error(staff.post("/anamnesis", request)) == (404, "not_found")
