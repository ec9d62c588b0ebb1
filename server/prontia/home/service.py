from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.clock import get_today
from prontia.home.pending_items import load_pending_items
from prontia.home.schemas import BookingDefaults, PatientHomeRead
from prontia.patients.access import resolve_patient_id
from prontia.queries import build_scope_condition
from prontia.scheduling.models import Appointment
from prontia.scheduling.reading import (
    build_appointment_read,
    build_upcoming_condition,
    select_appointments,
)
from prontia.scheduling.schemas import AppointmentRead
from prontia.scope import ClinicScope


async def get_patient_home(session: AsyncSession, scope: ClinicScope) -> PatientHomeRead:
    patient_id = resolve_patient_id(scope, None)
    pending_items = await load_pending_items(session, [patient_id], get_today(scope.timezone))
    return PatientHomeRead(
        pending_items=pending_items[patient_id],
        next_appointment=await _find_next_appointment(session, scope),
        booking_defaults=await _find_booking_defaults(session, scope),
    )


async def _find_next_appointment(
    session: AsyncSession, scope: ClinicScope
) -> AppointmentRead | None:
    statement = select_appointments(scope).where(build_upcoming_condition(scope))
    row = (await session.exec(statement.order_by(col(Appointment.start)).limit(1))).first()
    return build_appointment_read(scope, row) if row else None


async def _find_booking_defaults(
    session: AsyncSession, scope: ClinicScope
) -> BookingDefaults | None:
    """Return the professional and the service of the patient's latest appointment."""
    statement = (
        select(Appointment.professional_id, Appointment.service_id)
        .where(build_scope_condition(scope, Appointment))
        .order_by(col(Appointment.start).desc())
        .limit(1)
    )
    row = (await session.exec(statement)).first()
    return BookingDefaults.model_validate(row) if row else None
