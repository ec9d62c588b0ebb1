"""Moving an appointment between care stages."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.audit.models import AuditAction
from prontia.clock import get_now
from prontia.flow.errors import RevertForbiddenError, StaleStatusError, StatusTransitionError
from prontia.flow.schemas import StatusChangeRequest
from prontia.queries import lock_row
from prontia.scheduling.events import notify_arrival, record_appointment_event
from prontia.scheduling.intervals import Interval
from prontia.scheduling.models import Appointment, AppointmentStatus
from prontia.scheduling.placement import check_no_overlap, flush_placement, lock_participants
from prontia.scheduling.rules import CARE_STAGES, list_allowed_statuses
from prontia.scheduling.schedule import load_schedule
from prontia.scope import Actor, ClinicScope

_PREVIOUS_STAGES = dict(zip(CARE_STAGES[1:], CARE_STAGES[:-1], strict=True))


async def change_status(
    session: AsyncSession, scope: ClinicScope, appointment_id: UUID, request: StatusChangeRequest
) -> None:
    appointment = await lock_row(session, scope, Appointment, appointment_id)
    if appointment.status is not request.expected_status:
        raise StaleStatusError(status=appointment.status)
    is_revert = request.status is _PREVIOUS_STAGES.get(appointment.status)
    if request.status not in list_allowed_statuses(scope, appointment.status):
        if is_revert:
            raise RevertForbiddenError
        raise StatusTransitionError(previousStatus=appointment.status, status=request.status)
    if appointment.status is AppointmentStatus.NO_SHOW:
        await _check_time_is_free(session, scope, appointment)

    set_status(session, scope, appointment, request.status)
    await flush_placement(session)
    if request.status is AppointmentStatus.CHECKED_IN and not is_revert:
        await notify_arrival(session, scope, appointment)


def set_status(
    session: AsyncSession, actor: Actor, appointment: Appointment, status: AppointmentStatus
) -> None:
    """Apply and audit a transition that the caller has validated on the locked `appointment`."""
    details = {"previousStatus": appointment.status.value, "status": status.value}
    record_appointment_event(session, actor, appointment, AuditAction.STATUS_CHANGED, details)
    appointment.status = status
    # A skipped stage has no timestamp. A revert resumes the earlier stage from its original time.
    match status:
        case AppointmentStatus.SCHEDULED:
            appointment.checked_in_at = None
        case AppointmentStatus.CHECKED_IN:
            appointment.checked_in_at = appointment.checked_in_at or get_now()
            appointment.in_room_at = None
        case AppointmentStatus.IN_ROOM:
            appointment.in_room_at = appointment.in_room_at or get_now()
            appointment.finished_at = None
        case AppointmentStatus.FINISHED:
            appointment.finished_at = get_now()


async def _check_time_is_free(
    session: AsyncSession, scope: ClinicScope, appointment: Appointment
) -> None:
    """A no-show frees its time, so another appointment may have taken it."""
    professional, patient = await lock_participants(
        session, scope, appointment.professional_id, appointment.patient_id
    )
    interval = Interval(appointment.start, appointment.end)
    schedule = await load_schedule(
        session, professional, scope.timezone, interval, patient_id=patient.id
    )
    check_no_overlap(schedule, interval)
