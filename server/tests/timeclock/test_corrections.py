from uuid import uuid4

import pytest
from sqlalchemy.exc import IntegrityError
from sqlmodel import delete, update

from prontia.audit.models import AuditEvent
from prontia.timeclock.models import ClockEntry
from tests.support.responses import get_error
from tests.support.timeclock import (
    add_entry,
    add_shift,
    get_timesheet,
    send_clock_entry,
    send_correction,
    send_void,
)


@pytest.fixture
def late_clock_out(staff, manager):
    """Ends a shift of 24 hours."""
    _clock_in, clock_out = add_shift(manager, staff, "02-10T08:00", "02-11T08:00")
    return clock_out


def send_confirmation(manager, entry):
    return manager.post(f"/clock/{entry['id']}/confirm")


def test_added_entry_names_manager_and_reason(staff, manager):
    entry = add_entry(manager, staff, "in", "02-10T08:00")

    assert (entry["addedByName"], entry["addReason"]) == ("Helena Dias", "Celular sem bateria")


def test_correction_needs_a_reason(staff, manager):
    response = send_correction(manager, staff, "in", "02-10T08:00", reason=" ")

    assert (response.status_code, response.json()["field"]) == (422, "reason")


def test_future_entry_is_rejected(staff, manager):
    response = send_correction(manager, staff, "in", "03-01T09:01")

    assert get_error(response) == (422, "clock_entry_in_future")


def test_entry_within_a_minute_of_another_is_rejected(staff, manager, late_clock_out):
    response = send_correction(manager, staff, "out", "02-10T08:00:30")

    assert get_error(response) == (409, "clock_entry_too_close")


def test_repeated_id_returns_stored_entry(staff, manager):
    entry_id = str(uuid4())
    send_correction(manager, staff, "in", "02-10T08:00", id=entry_id)

    assert (
        send_correction(manager, staff, "in", "02-10T08:00", id=entry_id).json()["id"] == entry_id
    )


def test_patient_has_no_timesheet_to_correct(patient, manager):
    assert get_error(send_correction(manager, patient, "in", "02-10T08:00")) == (404, "not_found")


def test_corrected_shift_counts_its_hours(staff, manager, late_clock_out):
    send_void(manager, late_clock_out)
    add_entry(manager, staff, "out", "02-10T17:00")

    timesheet = get_timesheet(staff)

    assert (timesheet["workedMinutes"], timesheet["flaggedShiftCount"]) == (540, 0)


def test_voided_entry_stays_in_timesheet(staff, manager, late_clock_out):
    send_void(manager, late_clock_out)

    [entry] = get_timesheet(staff)["days"][-1]["entries"]

    assert (entry["voidedByName"], entry["voidReason"]) == ("Helena Dias", "Registro por engano")


@pytest.mark.parametrize(("reason", "expected_status"), [("Engano", 200), ("Outro motivo", 409)])
def test_only_an_identical_void_can_be_repeated(manager, late_clock_out, reason, expected_status):
    send_void(manager, late_clock_out, "Engano")

    assert send_void(manager, late_clock_out, reason).status_code == expected_status


def test_rejected_entry_cannot_be_voided(staff, manager):
    entry = send_clock_entry(staff, distance_m=400).json()

    assert get_error(send_void(manager, entry)) == (409, "clock_entry_not_counted")


def test_confirmed_shift_counts_its_hours(staff, manager, late_clock_out):
    send_confirmation(manager, late_clock_out)

    assert get_timesheet(staff)["workedMinutes"] == 1440


def test_repeated_confirmation_succeeds(manager, late_clock_out):
    send_confirmation(manager, late_clock_out)

    assert send_confirmation(manager, late_clock_out).status_code == 200


def test_changed_start_ends_confirmation(staff, manager, late_clock_out):
    send_confirmation(manager, late_clock_out)

    add_entry(manager, staff, "in", "02-10T09:00")

    assert get_timesheet(staff)["workedMinutes"] == 0


@pytest.mark.parametrize("entry_index", [0, 1])
def test_ordinary_shift_cannot_be_confirmed(staff, manager, entry_index):
    entry = add_shift(manager, staff, "02-10T08:00", "02-10T12:00")[entry_index]

    assert get_error(send_confirmation(manager, entry)) == (409, "shift_not_confirmable")


def test_corrections_are_audited(database, manager, late_clock_out):
    send_confirmation(manager, late_clock_out)
    send_void(manager, late_clock_out)

    events = database.list_rows(AuditEvent, entity_id=late_clock_out["id"])

    assert sorted(event.action for event in events) == ["confirmed", "created", "voided"]


@pytest.mark.parametrize("statement", [delete(ClockEntry), update(ClockEntry).values(kind="in")])
def test_database_rejects_edit_and_deletion(database, late_clock_out, statement):
    with pytest.raises(IntegrityError):
        database.execute_statement(statement.where(ClockEntry.id == late_clock_out["id"]))


@pytest.mark.parametrize("path", ["corrections", "{id}/void", "{id}/confirm"])
def test_staff_cannot_correct(staff, late_clock_out, path):
    assert get_error(staff.post(f"/clock/{path.format(**late_clock_out)}")) == (403, "forbidden")


@pytest.mark.parametrize("path", ["corrections", "{id}/void", "{id}/confirm"])
def test_unrelated_member_changes_nothing(staff, unrelated_member, late_clock_out, path):
    timesheet = get_timesheet(staff)
    request = {"userId": staff.user_id, "kind": "in", "at": "2027-02-15T12:00Z", "reason": "Ajuste"}

    response = unrelated_member.post(f"/clock/{path.format(**late_clock_out)}", request)

    assert response.status_code in (403, 404)
    assert get_timesheet(staff) == timesheet
