"""Periodic jobs. Every worker runs all of them, so each must be idempotent."""

from asyncio import CancelledError
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager, suppress
from datetime import UTC, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.accounts.authentication import delete_expired_auth_sessions
from prontia.accounts.link_codes import delete_expired_link_codes
from prontia.accounts.mailed_codes import delete_expired_mailed_codes
from prontia.accounts.throttle import delete_expired_attempts
from prontia.billing.reminders import notify_due_titles
from prontia.clock import get_now
from prontia.database import SessionFactory
from prontia.flow.no_shows import mark_no_shows
from prontia.mail.sending import delete_expired_mail, send_queued_mail
from prontia.notifications.retention import delete_expired_notifications
from prontia.patient_import.uploads import delete_expired_uploads
from prontia.waitlist.matching import offer_freed_slots
from prontia.waitlist.recalls import delete_fulfilled_recalls

Job = Callable[[AsyncSession], Awaitable[None]]

JOB_INTERVALS: dict[Job, timedelta] = {
    delete_expired_attempts: timedelta(hours=1),
    delete_expired_auth_sessions: timedelta(hours=1),
    delete_expired_link_codes: timedelta(hours=1),
    delete_expired_mail: timedelta(hours=1),
    delete_expired_mailed_codes: timedelta(hours=1),
    delete_expired_notifications: timedelta(hours=1),
    delete_expired_uploads: timedelta(minutes=10),
    delete_fulfilled_recalls: timedelta(hours=1),
    mark_no_shows: timedelta(seconds=30),
    notify_due_titles: timedelta(minutes=30),
    offer_freed_slots: timedelta(seconds=5),
    send_queued_mail: timedelta(seconds=5),
}


@contextmanager
def run_scheduler(session_factory: SessionFactory) -> Iterator[None]:
    """Run each job at start-up, which covers downtime, and then at its interval."""
    scheduler = AsyncIOScheduler(timezone=UTC)
    for job, interval in JOB_INTERVALS.items():
        scheduler.add_job(
            _run_job,
            "interval",
            args=(session_factory, job),
            name=job.__name__,
            seconds=interval.total_seconds(),
            next_run_time=get_now(),
            misfire_grace_time=None,
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()


async def _run_job(session_factory: SessionFactory, job: Job) -> None:
    # Shutdown cancels a running job, which is not a failure: the next run repeats its work.
    with suppress(CancelledError):
        async with session_factory() as session:
            await job(session)
            await session.commit()
