"""The appointments that a change to a professional affects. The change itself cancels none."""

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.clinics.models import Professional
from prontia.clock import get_now
from prontia.scheduling.intervals import Interval
from prontia.scheduling.models import Appointment
from prontia.scheduling.reading import (
    UPCOMING_STATUSES,
    build_appointment_read,
    select_appointments,
)
from prontia.scheduling.schedule import load_schedule
from prontia.scheduling.schemas import AppointmentRead
from prontia.scope import ClinicScope


async def list_uncovered_appointments(
    session: AsyncSession, scope: ClinicScope, professional: Professional
) -> list[AppointmentRead]:
    """Return future appointments outside the working hours, or all for an inactive professional."""
    now = get_now()
    schedule = await load_schedule(session, professional, scope.timezone, Interval(now, now))
    statement = select_appointments(scope).where(
        Appointment.professional_id == professional.id,
        Appointment.start > now,
        col(Appointment.status).in_(UPCOMING_STATUSES),
    )
    return [
        build_appointment_read(scope, row)
        for row in await session.exec(statement.order_by(col(Appointment.start)))
        if not professional.active
        or not schedule.is_within_working_hours(Interval(row.start, row.end))
    ]
