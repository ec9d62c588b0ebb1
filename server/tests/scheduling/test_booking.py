from functools import partial
from uuid import uuid4

import pytest

from tests.support.appointments import book_appointment, create_block, send_booking
from tests.support.responses import get_error, get_item_values, send_concurrently

EVENING_START = "2027-03-03T20:00:00-03:00"


def test_booking_lasts_for_service_duration(clinic, patient):
    appointment = book_appointment(patient, clinic)

    assert appointment["start"] == "2027-03-03T13:00:00Z"
    assert appointment["end"] == "2027-03-03T14:00:00Z"


def test_staff_see_booking_as_scheduled(clinic, patient, staff):
    book_appointment(patient, clinic)

    assert get_item_values(staff.get("/appointments"), "status") == ["scheduled"]


@pytest.mark.parametrize("time", ["09:30", "10:00", "10:59"])
def test_overlap_for_professional_is_rejected(clinic, patient, other_patient, time):
    book_appointment(other_patient, clinic)

    response = send_booking(patient, clinic, f"2027-03-03T{time}:00-03:00")

    assert response.status_code == 409
    assert response.json() == {"code": "slot_unavailable", "detail": "Slot no longer available"}


def test_overlap_for_patient_is_rejected(clinic, patient):
    book_appointment(patient, clinic)

    response = send_booking(patient, clinic, professionalId=clinic.professional_ids[1])

    assert get_error(response) == (409, "patient_unavailable")


@pytest.mark.parametrize(
    "start", ["2027-03-01T08:00:00-03:00", "2027-03-03T11:30:00-03:00", EVENING_START]
)
def test_patient_cannot_book_past_or_outside_hours(clinic, patient, start):
    response = send_booking(patient, clinic, start, allowOutsideHours=True)

    assert get_error(response) == (409, "slot_unavailable")


def test_patient_cannot_book_beyond_180_days(clinic, patient):
    response = send_booking(patient, clinic, "2027-08-29T10:00:00-03:00")

    assert get_error(response) == (422, "start_too_far")


def test_patient_cannot_book_blocked_time(clinic, patient, staff):
    create_block(staff, "2027-03-03T10:30:00-03:00", "2027-03-03T11:30:00-03:00")

    assert get_error(send_booking(patient, clinic)) == (409, "slot_unavailable")


@pytest.mark.parametrize("fields", [{"durationMinutes": 5}, {"isWalkIn": True}, {"notes": "VIP"}])
def test_patient_cannot_set_staff_fields(clinic, patient, fields):
    assert get_error(send_booking(patient, clinic, **fields)) == (403, "forbidden")


def test_start_without_offset_is_rejected(clinic, patient):
    assert get_error(send_booking(patient, clinic, "2027-03-03T10:00:00")) == (422, "invalid_input")


def test_service_must_be_offered_by_professional(clinic, patient):
    fields = {"professionalId": clinic.professional_ids[1], "serviceId": clinic.service_ids[1]}

    assert get_error(send_booking(patient, clinic, **fields)) == (422, "service_not_offered")


@pytest.mark.parametrize(
    ("is_confirmed", "expected"), [(False, (409, "outside_working_hours")), (True, (201, None))]
)
def test_staff_book_outside_hours_once_confirmed(clinic, staff, patient, is_confirmed, expected):
    fields = {"patientId": patient.patient_id, "allowOutsideHours": is_confirmed}

    assert get_error(send_booking(staff, clinic, EVENING_START, **fields)) == expected


def test_staff_set_duration(clinic, staff, patient):
    appointment = book_appointment(staff, clinic, patientId=patient.patient_id, durationMinutes=20)

    assert appointment["end"] == "2027-03-03T13:20:00Z"


def test_staff_cannot_backdate_beyond_one_day(clinic, staff, patient):
    start = "2027-02-28T08:00:00-03:00"

    response = send_booking(staff, clinic, start, patientId=patient.patient_id)

    assert get_error(response) == (422, "start_in_past")


def test_walk_in_starts_now_as_checked_in(clinic, staff, patient):
    appointment = book_appointment(staff, clinic, None, patientId=patient.patient_id, isWalkIn=True)

    assert (appointment["start"], appointment["status"]) == ("2027-03-01T12:00:00Z", "checked_in")


def test_concurrent_repeats_of_request_return_one_appointment(clinic, patient):
    appointment_id = str(uuid4())

    responses = send_concurrently([partial(send_booking, patient, clinic, id=appointment_id)] * 5)

    assert [response.json().get("id") for response in responses] == [appointment_id] * 5


def test_repeated_id_with_different_content_is_rejected(clinic, patient):
    appointment = book_appointment(patient, clinic, id=str(uuid4()))

    response = send_booking(patient, clinic, "2027-03-04T10:00:00-03:00", id=appointment["id"])

    assert get_error(response) == (409, "id_conflict")


def test_repeated_id_from_another_patient_is_rejected(clinic, patient, other_patient):
    appointment = book_appointment(patient, clinic, id=str(uuid4()))

    response = send_booking(other_patient, clinic, id=appointment["id"])

    assert get_error(response) == (409, "id_conflict")


def test_unrelated_member_cannot_book_for_patient(clinic, patient, unrelated_member):
    response = send_booking(unrelated_member, clinic, patientId=patient.patient_id)

    assert get_error(response) == (404, "not_found")


def test_staff_cannot_book_patient_of_another_clinic(clinic, staff, other_clinic_patient):
    response = send_booking(staff, clinic, patientId=other_clinic_patient.patient_id)

    assert get_error(response) == (404, "not_found")


def test_service_of_another_clinic_is_not_found(clinic, other_clinic, patient):
    response = send_booking(patient, clinic, serviceId=other_clinic.service_id)

    assert get_error(response) == (404, "not_found")
