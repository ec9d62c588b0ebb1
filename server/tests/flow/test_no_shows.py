from datetime import timedelta
from functools import partial

import pytest

from prontia.audit.models import AuditEvent
from prontia.flow import no_shows
from prontia.flow.no_shows import mark_no_shows
from prontia.scheduling.models import Appointment, AppointmentStatus
from tests.support.appointments import book_appointment
from tests.support.responses import send_concurrently


@pytest.fixture
def appointment(clinic, patient):
    """Starts one hour after NOW."""
    return book_appointment(patient, clinic, "2027-03-01T10:00:00-03:00")


def list_statuses(clinic):
    return [row.status for row in clinic.database.list_rows(Appointment, clinic_id=clinic.id)]


@pytest.mark.parametrize(
    ("delay", "expected_status"),
    [
        (timedelta(minutes=29, seconds=59), "scheduled"),
        (timedelta(minutes=30), "no_show"),
        (timedelta(days=40), "no_show"),
    ],
)
def test_no_show_starts_30_minutes_after_start(
    database, clinic, appointment, clock, delay, expected_status
):
    clock.shift(timedelta(hours=1) + delay)

    database.run_operation(mark_no_shows)

    assert list_statuses(clinic) == [expected_status]


@pytest.mark.parametrize("status", ["checked_in", "in_room", "finished", "cancelled"])
def test_other_status_is_kept(database, clinic, appointment, clock, status):
    database.update_row(Appointment, appointment["id"], status=status)
    clock.shift(timedelta(hours=2))

    database.run_operation(mark_no_shows)

    assert list_statuses(clinic) == [status]


def test_uncommitted_check_in_is_kept(client, database, clinic, appointment, clock):
    async def check_in_during_job(session):
        row = await session.get_one(Appointment, appointment["id"])
        row.status = AppointmentStatus.CHECKED_IN
        await session.flush()
        async with client.app_state["session_factory"]() as job_session:
            await mark_no_shows(job_session)

    clock.shift(timedelta(hours=2))

    database.run_operation(check_in_during_job)

    assert list_statuses(clinic) == ["checked_in"]


def test_backlog_larger_than_batch_is_marked_in_one_run(
    database, clinic, patient, appointment, clock, monkeypatch
):
    monkeypatch.setattr(no_shows, "BATCH_SIZE", 1)
    book_appointment(patient, clinic, "2027-03-01T11:00:00-03:00")
    clock.shift(timedelta(hours=3))

    database.run_operation(mark_no_shows)

    assert list_statuses(clinic) == ["no_show", "no_show"]


def test_concurrent_jobs_record_one_event(database, appointment, clock):
    clock.shift(timedelta(hours=2))

    send_concurrently([partial(database.run_operation, mark_no_shows)] * 4)

    events = database.list_rows(AuditEvent, entity_id=appointment["id"], action="status_changed")
    assert [(event.user_id, event.details["status"]) for event in events] == [(None, "no_show")]
