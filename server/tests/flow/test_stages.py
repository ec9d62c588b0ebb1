from datetime import timedelta
from functools import partial

import pytest

from prontia.audit.models import AuditEvent
from prontia.notifications.models import Notification
from prontia.scheduling.models import Appointment
from tests.support.appointments import DEFAULT_START, book_appointment
from tests.support.flow import send_status
from tests.support.responses import get_error, send_concurrently


@pytest.fixture
def appointment(clinic, patient):
    return book_appointment(patient, clinic)


@pytest.fixture
def send_transition(database, appointment):
    def send_from_status(member, previous_status, status):
        database.update_row(Appointment, appointment["id"], status=previous_status)
        return send_status(member, appointment, status, previous_status)

    return send_from_status


@pytest.mark.parametrize(
    ("previous_status", "status", "timestamp_field"),
    [
        ("scheduled", "checked_in", "checkedInAt"),
        ("checked_in", "in_room", "inRoomAt"),
        ("in_room", "finished", "finishedAt"),
        ("scheduled", "finished", "finishedAt"),
        ("no_show", "checked_in", "checkedInAt"),
    ],
)
def test_staff_move_forward(staff, send_transition, previous_status, status, timestamp_field):
    moved = send_transition(staff, previous_status, status).json()

    assert (moved["status"], moved[timestamp_field]) == (status, "2027-03-01T12:00:00Z")


@pytest.mark.parametrize(
    ("previous_status", "status"),
    [("checked_in", "scheduled"), ("in_room", "checked_in"), ("finished", "in_room")],
)
def test_manager_reverts_one_step(manager, send_transition, previous_status, status):
    assert send_transition(manager, previous_status, status).json()["status"] == status


def test_staff_cannot_revert(staff, send_transition):
    response = send_transition(staff, "in_room", "checked_in")

    assert get_error(response) == (403, "revert_requires_manager")


@pytest.mark.parametrize(
    ("previous_status", "status"),
    [
        ("finished", "checked_in"),
        ("in_room", "in_room"),
        ("cancelled", "scheduled"),
        ("cancelled", "checked_in"),
        ("no_show", "in_room"),
        ("scheduled", "cancelled"),
    ],
)
def test_other_transition_is_rejected(manager, send_transition, previous_status, status):
    response = send_transition(manager, previous_status, status)

    assert get_error(response) == (409, "status_transition_not_allowed")


def test_revert_resumes_waiting_time(manager, appointment, clock):
    send_status(manager, appointment, "checked_in")
    clock.shift(timedelta(minutes=5))
    send_status(manager, appointment, "in_room", "checked_in")

    reverted = send_status(manager, appointment, "checked_in", "in_room").json()

    assert (reverted["checkedInAt"], reverted["inRoomAt"]) == ("2027-03-01T12:00:00Z", None)


def test_stale_expected_status_is_rejected(staff, appointment):
    send_status(staff, appointment, "checked_in")

    response = send_status(staff, appointment, "in_room", "scheduled")

    assert get_error(response) == (409, "stale_appointment_status")


def test_one_of_concurrent_moves_succeeds(staff, appointment):
    responses = send_concurrently([partial(send_status, staff, appointment, "in_room")] * 4)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_late_arrival_to_taken_time_is_rejected(
    database, clinic, other_patient, staff, appointment
):
    database.update_row(Appointment, appointment["id"], status="no_show")
    book_appointment(other_patient, clinic, DEFAULT_START)

    response = send_status(staff, appointment, "checked_in", "no_show")

    assert get_error(response) == (409, "slot_unavailable")


def test_late_arrival_of_patient_booked_elsewhere_is_rejected(
    database, clinic, patient, staff, appointment
):
    database.update_row(Appointment, appointment["id"], status="no_show")
    book_appointment(patient, clinic, professionalId=clinic.professional_ids[1])

    response = send_status(staff, appointment, "checked_in", "no_show")

    assert get_error(response) == (409, "patient_unavailable")


def test_move_is_audited(database, staff, appointment):
    send_status(staff, appointment, "in_room")

    [event] = database.list_rows(AuditEvent, entity_id=appointment["id"], action="status_changed")
    assert event.user_name == "Paula Nunes"
    assert event.details == {"previousStatus": "scheduled", "status": "in_room"}


@pytest.mark.parametrize(
    ("previous_status", "expected_count"), [("scheduled", 1), ("no_show", 1), ("in_room", 0)]
)
def test_only_an_arrival_notifies_the_professional(
    database, clinician, manager, send_transition, previous_status, expected_count
):
    send_transition(manager, previous_status, "checked_in")

    filters = {"membership_id": clinician.membership_id, "kind": "patient_arrived"}
    assert len(database.list_rows(Notification, **filters)) == expected_count


def test_patient_cannot_change_status(patient, appointment):
    assert get_error(send_status(patient, appointment, "checked_in")) == (403, "forbidden")


def test_unrelated_member_changes_nothing(patient, unrelated_member, appointment):
    response = send_status(unrelated_member, appointment, "checked_in")

    assert response.status_code in (403, 404)
    assert patient.get(f"/appointments/{appointment['id']}").json() == appointment
