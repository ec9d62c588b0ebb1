import pytest

from prontia.audit.models import AuditEvent
from tests.support.appointments import book_appointment
from tests.support.responses import get_error


@pytest.fixture
def appointment(clinic, patient, staff):
    return book_appointment(staff, clinic, patientId=patient.patient_id, notes="Original")


def send_notes(member, appointment, notes, expected_notes="Original"):
    request = {"notes": notes, "expectedNotes": expected_notes}
    return member.put(f"/appointments/{appointment['id']}/notes", request)


def get_notes(member, appointment):
    return member.get(f"/appointments/{appointment['id']}").json().get("notes")


@pytest.mark.parametrize("notes", ["Trazer exames\n<b>Cadeirante</b>", ""])
def test_notes_are_replaced(staff, appointment, notes):
    assert send_notes(staff, appointment, notes).json()["notes"] == notes


def test_stale_edit_is_rejected_and_keeps_the_first(staff, manager, appointment):
    send_notes(manager, appointment, "First")

    response = send_notes(staff, appointment, "Second")

    assert get_error(response) == (409, "appointment_notes_conflict")
    assert get_notes(staff, appointment) == "First"


def test_repeated_request_succeeds(staff, appointment):
    send_notes(staff, appointment, "Edited")

    assert send_notes(staff, appointment, "Edited").status_code == 200


def test_edit_is_audited_once_without_its_text(database, staff, appointment):
    send_notes(staff, appointment, "Edited")
    send_notes(staff, appointment, "Edited")

    [event] = database.list_rows(AuditEvent, entity_id=appointment["id"], action="updated")

    assert (event.user_name, event.details) == ("Paula Nunes", {"fields": "notes"})


@pytest.mark.parametrize("notes", ["x" * 4001, "a\x00b", None], ids=["long", "nul", "null"])
def test_invalid_notes_name_the_field(staff, appointment, notes):
    response = send_notes(staff, appointment, notes)

    assert (response.status_code, response.json()["field"]) == (422, "notes")


def test_patient_does_not_receive_notes(patient, appointment):
    assert get_notes(patient, appointment) is None


def test_patient_cannot_edit_notes(patient, appointment):
    assert get_error(send_notes(patient, appointment, "Edited")) == (403, "forbidden")


def test_unrelated_member_cannot_edit_notes(staff, unrelated_member, appointment):
    response = send_notes(unrelated_member, appointment, "Edited")

    assert response.status_code in (403, 404)
    assert get_notes(staff, appointment) == "Original"
