"""Booking, rescheduling, confirming and cancelling an appointment."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.anamnesis.assignment import assign_default_anamnesis
from prontia.audit.models import AuditAction
from prontia.clock import get_now
from prontia.errors import ApiError, ForbiddenError
from prontia.idempotency import find_repeated_row, hash_request
from prontia.notifications.models import NotificationKind
from prontia.patients.access import resolve_patient_id
from prontia.queries import lock_row
from prontia.scheduling import rules
from prontia.scheduling.errors import (
    AppointmentStatusError,
    CutoffPassedError,
    PatientArchivedError,
)
from prontia.scheduling.events import (
    notify_arrival,
    notify_counterparty,
    record_appointment_event,
)
from prontia.scheduling.intervals import Interval
from prontia.scheduling.models import Appointment, AppointmentStatus
from prontia.scheduling.offering import get_offered_service
from prontia.scheduling.placement import check_placement, flush_placement, lock_participants
from prontia.scheduling.schedule import load_schedule
from prontia.scheduling.schemas import AppointmentCreate, RescheduleRequest
from prontia.scope import ClinicScope


async def book_appointment(
    session: AsyncSession, scope: ClinicScope, request: AppointmentCreate
) -> Appointment:
    if not scope.is_staff and (request.duration_minutes or request.notes or request.is_walk_in):
        raise ForbiddenError
    patient_id = resolve_patient_id(scope, request.patient_id)
    request_hash = hash_request(scope, request, patient_id)
    if repeated := await find_repeated_row(session, Appointment, request, request_hash):
        return repeated

    professional, patient = await lock_participants(
        session, scope, request.professional_id, patient_id
    )
    if patient.archived_at is not None:
        raise PatientArchivedError
    service = await get_offered_service(session, professional, request.service_id)
    start = request.start if request.start and not request.is_walk_in else get_now()
    duration = timedelta(minutes=request.duration_minutes or service.duration_minutes)
    interval = Interval(start, start + duration)
    schedule = await load_schedule(
        session, professional, scope.timezone, interval, patient_id=patient.id
    )
    check_placement(scope, schedule, interval, allow_outside_hours=request.allow_outside_hours)

    appointment = Appointment(
        id=request.id or uuid4(),
        request_hash=request_hash,
        clinic_id=scope.clinic_id,
        patient_id=patient.id,
        professional_id=professional.id,
        service_id=service.id,
        service=service.name,
        start=interval.start,
        end=interval.end,
        notes=request.notes,
    )
    if request.is_walk_in:
        appointment.status = AppointmentStatus.CHECKED_IN
        appointment.checked_in_at = start
    session.add(appointment)
    record_appointment_event(session, scope, appointment, AuditAction.CREATED)
    await flush_placement(session)

    await assign_default_anamnesis(session, patient)
    if request.is_walk_in:
        await notify_arrival(session, scope, appointment)
    else:
        await notify_counterparty(session, scope, appointment, NotificationKind.APPOINTMENT_BOOKED)
    return appointment


async def reschedule_appointment(
    session: AsyncSession, scope: ClinicScope, appointment_id: UUID, request: RescheduleRequest
) -> None:
    if not scope.is_staff and request.duration_minutes:
        raise ForbiddenError
    appointment = await lock_row(session, scope, Appointment, appointment_id)
    previous_interval = Interval(appointment.start, appointment.end)
    duration = previous_interval.end - previous_interval.start
    if request.duration_minutes:
        duration = timedelta(minutes=request.duration_minutes)
    interval = Interval(request.start, request.start + duration)
    professional_id = request.professional_id or appointment.professional_id
    is_unchanged = (professional_id, interval) == (appointment.professional_id, previous_interval)
    if is_unchanged and appointment.status is AppointmentStatus.SCHEDULED:
        return
    if not rules.can_reschedule(scope, appointment.status, appointment.start):
        raise _build_rejection(scope, appointment)

    professional, patient = await lock_participants(
        session, scope, professional_id, appointment.patient_id
    )
    # Staff can still move an appointment whose service or professional was deactivated.
    if professional.id != appointment.professional_id or not scope.is_staff:
        await get_offered_service(session, professional, appointment.service_id)
    schedule = await load_schedule(
        session,
        professional,
        scope.timezone,
        interval,
        patient_id=patient.id,
        ignored_appointment_id=appointment.id,
    )
    check_placement(scope, schedule, interval, allow_outside_hours=request.allow_outside_hours)

    appointment.professional_id = professional.id
    appointment.start, appointment.end = interval
    if interval.start != previous_interval.start:
        appointment.confirmed_at = None
    details = {
        "previousStart": previous_interval.start.isoformat(),
        "start": interval.start.isoformat(),
        "professionalName": professional.name,
    }
    record_appointment_event(session, scope, appointment, AuditAction.RESCHEDULED, details)
    await flush_placement(session)
    await notify_counterparty(session, scope, appointment, NotificationKind.APPOINTMENT_RESCHEDULED)


async def confirm_appointment(
    session: AsyncSession, scope: ClinicScope, appointment_id: UUID
) -> None:
    appointment = await lock_row(session, scope, Appointment, appointment_id)
    if appointment.status is not AppointmentStatus.SCHEDULED:
        raise AppointmentStatusError(status=appointment.status)
    if appointment.confirmed_at is None:
        appointment.confirmed_at = get_now()
        record_appointment_event(session, scope, appointment, AuditAction.CONFIRMED)


async def cancel_appointment(
    session: AsyncSession, scope: ClinicScope, appointment_id: UUID, reason: str | None
) -> None:
    appointment = await lock_row(session, scope, Appointment, appointment_id)
    if appointment.cancelled_by == scope.user_id:
        return
    if not rules.can_cancel(scope, appointment.status, appointment.start):
        raise _build_rejection(scope, appointment)
    appointment.status = AppointmentStatus.CANCELLED
    appointment.cancelled_by = scope.user_id
    appointment.cancel_reason = reason
    record_appointment_event(session, scope, appointment, AuditAction.CANCELLED)
    await notify_counterparty(session, scope, appointment, NotificationKind.APPOINTMENT_CANCELLED)


def _build_rejection(scope: ClinicScope, appointment: Appointment) -> ApiError:
    if appointment.status is AppointmentStatus.SCHEDULED:
        return CutoffPassedError(hours=scope.cancel_cutoff_h)
    return AppointmentStatusError(status=appointment.status)
