import pytest

from tests.support.appointments import book_appointment
from tests.support.responses import get_error, get_item_values


@pytest.fixture
def appointment_path(clinic, patient, clock):
    appointment = book_appointment(patient, clinic, "2027-03-01T10:00:00-03:00")
    clock.shift(60)
    return f"/appointments/{appointment['id']}"


def get_latest_event(member, appointment_path):
    return member.get(f"{appointment_path}/history").json()["items"][0]


def test_history_lists_author_action_and_time_latest_first(staff, appointment_path):
    staff.post(f"{appointment_path}/confirm")

    events = staff.get(f"{appointment_path}/history").json()["items"]

    assert [(event["userName"], event["action"], event["createdAt"]) for event in events] == [
        ("Paula Nunes", "confirmed", "2027-03-01T12:01:00Z"),
        ("Ana Ribeiro", "created", "2027-03-01T12:00:00Z"),
    ]


def test_rescheduling_event_has_both_times(staff, appointment_path):
    staff.post(f"{appointment_path}/reschedule", {"start": "2027-03-02T14:00:00-03:00"})

    event = get_latest_event(staff, appointment_path)

    assert (event["previousStart"], event["start"], event["professionalName"]) == (
        "2027-03-01T13:00:00Z",
        "2027-03-02T17:00:00Z",
        "Marina Souza",
    )


def test_status_event_has_both_statuses(staff, appointment_path):
    staff.post(f"{appointment_path}/status", {"status": "in_room", "expectedStatus": "scheduled"})

    event = get_latest_event(staff, appointment_path)

    assert (event["previousStatus"], event["status"]) == ("scheduled", "in_room")


def test_history_omits_other_appointments(clinic, other_patient, staff, appointment_path):
    book_appointment(other_patient, clinic)

    assert get_item_values(staff.get(f"{appointment_path}/history"), "userName") == ["Ana Ribeiro"]


def test_cursor_continues_with_earlier_events(staff, appointment_path):
    staff.post(f"{appointment_path}/cancel")
    cursor = staff.get(f"{appointment_path}/history", params={"limit": 1}).json()["nextCursor"]

    response = staff.get(f"{appointment_path}/history", params={"cursor": cursor})

    assert get_item_values(response, "action") == ["created"]


def test_patient_cannot_read_history(patient, appointment_path):
    assert get_error(patient.get(f"{appointment_path}/history")) == (403, "forbidden")


def test_unrelated_member_cannot_read_history(unrelated_member, appointment_path):
    assert unrelated_member.get(f"{appointment_path}/history").status_code in (403, 404)
