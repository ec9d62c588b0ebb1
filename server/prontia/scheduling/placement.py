"""Whether an appointment may occupy a time."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.clinics.models import Professional
from prontia.clock import get_local_date, get_now
from prontia.patients.models import Patient
from prontia.queries import lock_row
from prontia.scheduling.errors import (
    OutsideWorkingHoursError,
    PatientUnavailableError,
    SlotUnavailableError,
    StartInPastError,
    StartTooFarError,
    TimeBlockedError,
)
from prontia.scheduling.intervals import Interval
from prontia.scheduling.rules import (
    PATIENT_BOOKING_WINDOW_DAYS,
    STAFF_BACKDATING_HOURS,
    get_last_bookable_date,
)
from prontia.scheduling.schedule import Schedule
from prontia.scope import Actor, ClinicScope

EXCLUSION_VIOLATION = "23P01"


async def lock_participants(
    session: AsyncSession, actor: Actor, professional_id: UUID, patient_id: UUID
) -> tuple[Professional, Patient]:
    """Take the locks that every write which occupies time needs.

    Without them, concurrent writes deadlock on the exclusion constraints. The lock order is
    the appointment (if it exists), the professional, the patient.
    """
    professional = await lock_row(session, actor, Professional, professional_id)
    patient = await lock_row(session, actor, Patient, patient_id)
    return professional, patient


def check_placement(
    scope: ClinicScope, schedule: Schedule, interval: Interval, *, allow_outside_hours: bool
) -> None:
    check_no_overlap(schedule, interval)
    if scope.is_staff:
        _check_staff_placement(schedule, interval, allow_outside_hours)
    else:
        _check_patient_placement(scope, schedule, interval)


def check_no_overlap(schedule: Schedule, interval: Interval) -> None:
    if any(map(interval.overlaps, schedule.appointments)):
        raise SlotUnavailableError
    if any(map(interval.overlaps, schedule.patient_appointments)):
        raise PatientUnavailableError


async def flush_placement(session: AsyncSession) -> None:
    try:
        await session.flush()
    except IntegrityError as error:
        if getattr(error.orig, "sqlstate", None) == EXCLUSION_VIOLATION:
            raise SlotUnavailableError from error
        raise


def _check_staff_placement(
    schedule: Schedule, interval: Interval, allow_outside_hours: bool
) -> None:
    if interval.start < get_now() - timedelta(hours=STAFF_BACKDATING_HOURS):
        raise StartInPastError("start", hours=STAFF_BACKDATING_HOURS)
    if any(map(interval.overlaps, schedule.blocks)):
        raise TimeBlockedError
    if not allow_outside_hours and not schedule.is_within_working_hours(interval):
        raise OutsideWorkingHoursError


def _check_patient_placement(scope: ClinicScope, schedule: Schedule, interval: Interval) -> None:
    if get_local_date(interval.start, scope.timezone) > get_last_bookable_date(scope):
        raise StartTooFarError("start", days=PATIENT_BOOKING_WINDOW_DAYS)
    if (
        interval.start <= get_now()
        or any(map(interval.overlaps, schedule.blocks))
        or not schedule.is_within_working_hours(interval)
    ):
        raise SlotUnavailableError
