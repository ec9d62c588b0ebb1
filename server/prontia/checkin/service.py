"""A patient's own check-in. The QR code or the typed code proves that they are at the reception."""

from secrets import compare_digest
from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.accounts.throttle import check_throttle, commit_failed_attempt
from prontia.checkin import errors
from prontia.checkin.qr_payload import build_qr_payload, parse_qr_payload
from prontia.checkin.schemas import CheckInRequest, ReceptionQrRead
from prontia.clinics.models import Clinic
from prontia.clock import get_day_end, get_day_start, get_local_date, get_today
from prontia.errors import ApiError
from prontia.flow.stages import set_status
from prontia.queries import lock_row, select_in_scope
from prontia.scheduling.events import notify_arrival
from prontia.scheduling.models import Appointment, AppointmentStatus
from prontia.scheduling.rules import can_check_in
from prontia.scope import ClinicScope


async def get_reception_qr(session: AsyncSession, scope: ClinicScope) -> ReceptionQrRead:
    clinic = await session.get_one(Clinic, scope.clinic_id)
    return ReceptionQrRead(qr_payload=build_qr_payload(clinic))


async def check_in_patient(
    session: AsyncSession, scope: ClinicScope, request: CheckInRequest
) -> Appointment:
    if request.qr_payload is None:
        appointment_id = await _get_appointment_id_by_code(session, scope, request)
    else:
        await _verify_qr_payload(session, scope, request.qr_payload)
        appointment_id = request.appointment_id or await _get_todays_appointment_id(session, scope)

    appointment = await lock_row(session, scope, Appointment, appointment_id)
    if not can_check_in(scope, appointment.status, appointment.start):
        raise _build_rejection(scope, appointment)
    set_status(session, scope, appointment, AppointmentStatus.CHECKED_IN)
    await notify_arrival(session, scope, appointment)
    return appointment


async def _verify_qr_payload(session: AsyncSession, scope: ClinicScope, text: str) -> None:
    payload = parse_qr_payload(text)
    if payload is None:
        raise errors.QrNotRecognizedError("qrPayload")
    if payload.clinic_id != scope.clinic_id:
        raise errors.QrOtherClinicError("qrPayload")
    clinic = await session.get_one(Clinic, scope.clinic_id)
    if not compare_digest(payload.token.encode(), clinic.check_in_token.encode()):
        raise errors.QrOutdatedError("qrPayload")


async def _get_appointment_id_by_code(
    session: AsyncSession, scope: ClinicScope, request: CheckInRequest
) -> UUID:
    throttle_key = f"check_in:{scope.user_id}"
    await check_throttle(session, throttle_key)
    statement = (
        select_in_scope(scope, Appointment)
        .where(Appointment.check_in_code == request.check_in_code)
        .order_by(col(Appointment.start).desc())
    )
    appointment = (await session.exec(statement)).first()
    if appointment is None or request.appointment_id not in (None, appointment.id):
        await commit_failed_attempt(session, throttle_key)
        raise errors.InvalidCheckInCodeError("checkInCode")
    return appointment.id


async def _get_todays_appointment_id(session: AsyncSession, scope: ClinicScope) -> UUID:
    """Return the appointment that a scan without appointmentId can only be meant for."""
    today = get_today(scope.timezone)
    statement = select_in_scope(scope, Appointment).where(
        Appointment.start >= get_day_start(today, scope.timezone),
        Appointment.start < get_day_end(today, scope.timezone),
        Appointment.status != AppointmentStatus.CANCELLED,
    )
    appointments = (await session.exec(statement)).all()
    if not appointments:
        raise errors.NoAppointmentTodayError
    candidates = [item for item in appointments if item.status is not AppointmentStatus.NO_SHOW]
    if not candidates:
        raise errors.CheckInAfterNoShowError
    statuses = {appointment.status for appointment in candidates}
    is_in_clinic = bool(statuses & {AppointmentStatus.CHECKED_IN, AppointmentStatus.IN_ROOM})
    if is_in_clinic or AppointmentStatus.SCHEDULED not in statuses:
        raise errors.AlreadyCheckedInError
    if len(candidates) > 1:
        raise errors.AppointmentChoiceRequiredError
    return candidates[0].id


def _build_rejection(scope: ClinicScope, appointment: Appointment) -> ApiError:
    if get_local_date(appointment.start, scope.timezone) != get_today(scope.timezone):
        return errors.AppointmentNotTodayError()
    if appointment.status is AppointmentStatus.CANCELLED:
        return errors.CheckInAfterCancellationError()
    if appointment.status is AppointmentStatus.NO_SHOW:
        return errors.CheckInAfterNoShowError()
    return errors.AlreadyCheckedInError()
