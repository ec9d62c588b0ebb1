from datetime import timedelta

import pytest

from prontia.scheduling.models import Appointment
from tests.support.appointments import book_appointment
from tests.support.responses import get_error

CUTOFF_START = "2027-03-02T09:00:00-03:00"
NEW_START = {"start": "2027-03-04T08:00:00-03:00"}


@pytest.fixture
def appointment(clinic, patient):
    return book_appointment(patient, clinic)


def send_action(member, appointment, action, request=None):
    return member.post(f"/appointments/{appointment['id']}/{action}", request)


def test_cancel_exactly_at_cutoff_is_accepted(clinic, patient):
    appointment = book_appointment(patient, clinic, CUTOFF_START)

    assert send_action(patient, appointment, "cancel").json()["status"] == "cancelled"


@pytest.mark.parametrize("action", ["cancel", "reschedule"])
def test_patient_change_inside_cutoff_is_rejected(clinic, patient, clock, action):
    appointment = book_appointment(patient, clinic, CUTOFF_START)
    clock.shift(timedelta(seconds=1))

    assert get_error(send_action(patient, appointment, action, NEW_START)) == (409, "cutoff_passed")


def test_staff_cancel_inside_cutoff_with_reason(clinic, patient, staff):
    appointment = book_appointment(patient, clinic, "2027-03-01T10:00:00-03:00")

    response = send_action(staff, appointment, "cancel", {"reason": "Falta de energia"})

    assert response.json()["cancelReason"] == "Falta de energia"


def test_repeated_cancel_by_same_user_succeeds(patient, appointment):
    send_action(patient, appointment, "cancel")

    assert send_action(patient, appointment, "cancel").status_code == 200


@pytest.mark.parametrize("action", ["cancel", "confirm", "reschedule"])
def test_cancellation_is_final(patient, staff, appointment, action):
    send_action(patient, appointment, "cancel")

    response = send_action(staff, appointment, action, NEW_START)

    assert get_error(response) == (409, "appointment_status_conflict")


def test_confirmation_sets_time_and_keeps_status(patient, appointment):
    confirmed = send_action(patient, appointment, "confirm").json()

    assert (confirmed["confirmedAt"], confirmed["status"]) == ("2027-03-01T12:00:00Z", "scheduled")


def test_reschedule_may_overlap_previous_time(patient, appointment):
    request = {"start": "2027-03-03T10:30:00-03:00"}

    response = send_action(patient, appointment, "reschedule", request)

    assert response.json()["end"] == "2027-03-03T14:30:00Z"


def test_reschedule_clears_confirmation(patient, appointment):
    send_action(patient, appointment, "confirm")

    assert send_action(patient, appointment, "reschedule", NEW_START).json()["confirmedAt"] is None


def test_reschedule_changes_professional(clinic, staff, appointment):
    request = NEW_START | {"professionalId": clinic.professional_ids[1]}

    response = send_action(staff, appointment, "reschedule", request)

    assert response.json()["professionalName"] == "Rafael Lima"


def test_reschedule_to_taken_slot_is_rejected(clinic, other_patient, staff, appointment):
    book_appointment(other_patient, clinic, NEW_START["start"])

    response = send_action(staff, appointment, "reschedule", NEW_START)

    assert get_error(response) == (409, "slot_unavailable")


def test_reschedule_onto_patients_other_appointment_is_rejected(
    clinic, patient, staff, appointment
):
    book_appointment(patient, clinic, NEW_START["start"], professionalId=clinic.professional_ids[1])

    response = send_action(staff, appointment, "reschedule", NEW_START)

    assert get_error(response) == (409, "patient_unavailable")


def test_repeated_reschedule_into_cutoff_succeeds(patient, appointment):
    request = {"start": "2027-03-01T15:00:00-03:00"}
    send_action(patient, appointment, "reschedule", request)

    assert send_action(patient, appointment, "reschedule", request).status_code == 200


def test_checked_in_appointment_cannot_be_rescheduled(database, staff, appointment):
    database.update_row(Appointment, appointment["id"], status="checked_in")

    response = send_action(staff, appointment, "reschedule", NEW_START)

    assert get_error(response) == (409, "appointment_status_conflict")


@pytest.mark.parametrize("action", ["cancel", "confirm", "reschedule"])
def test_unrelated_member_changes_nothing(patient, unrelated_member, appointment, action):
    response = send_action(unrelated_member, appointment, action, NEW_START)

    assert get_error(response) == (404, "not_found")
    assert patient.get(f"/appointments/{appointment['id']}").json() == appointment
