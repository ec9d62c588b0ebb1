"""What each role may do with an appointment. Services enforce these, and responses report them."""

from datetime import date, datetime, timedelta

from prontia.clock import get_local_date, get_now, get_today
from prontia.scheduling.models import AppointmentStatus
from prontia.scope import ClinicScope

PATIENT_BOOKING_WINDOW_DAYS = 180
# Staff can record an appointment that has already started.
STAFF_BACKDATING_HOURS = 24

CARE_STAGES = [
    AppointmentStatus.SCHEDULED,
    AppointmentStatus.CHECKED_IN,
    AppointmentStatus.IN_ROOM,
    AppointmentStatus.FINISHED,
]
STAFF_CANCELLABLE_STATUSES = {AppointmentStatus.SCHEDULED, AppointmentStatus.CHECKED_IN}


def get_last_bookable_date(scope: ClinicScope) -> date:
    if scope.is_staff:
        return date.max
    return get_today(scope.timezone) + timedelta(days=PATIENT_BOOKING_WINDOW_DAYS)


def can_reschedule(scope: ClinicScope, status: AppointmentStatus, start: datetime) -> bool:
    if status is not AppointmentStatus.SCHEDULED:
        return False
    return scope.is_staff or start - get_now() >= timedelta(hours=scope.cancel_cutoff_h)


def can_cancel(scope: ClinicScope, status: AppointmentStatus, start: datetime) -> bool:
    if scope.is_staff:
        return status in STAFF_CANCELLABLE_STATUSES
    return can_reschedule(scope, status, start)


def can_confirm(status: AppointmentStatus, confirmed_at: datetime | None) -> bool:
    return status is AppointmentStatus.SCHEDULED and confirmed_at is None


def can_check_in(scope: ClinicScope, status: AppointmentStatus, start: datetime) -> bool:
    if status is not AppointmentStatus.SCHEDULED:
        return False
    return get_local_date(start, scope.timezone) == get_today(scope.timezone)


def list_allowed_statuses(scope: ClinicScope, status: AppointmentStatus) -> list[AppointmentStatus]:
    """Staff move to any later stage, and a manager also to the previous one."""
    if not scope.is_staff or status is AppointmentStatus.CANCELLED:
        return []
    if status is AppointmentStatus.NO_SHOW:
        return [AppointmentStatus.CHECKED_IN]
    index = CARE_STAGES.index(status)
    later_stages = CARE_STAGES[index + 1 :]
    if scope.is_manager and index > 0:
        return [CARE_STAGES[index - 1], *later_stages]
    return later_stages
