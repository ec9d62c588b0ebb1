"""The job that marks appointments whose patient has not arrived."""

from datetime import timedelta

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.clock import get_now
from prontia.flow.stages import set_status
from prontia.scheduling.models import Appointment, AppointmentStatus
from prontia.scope import create_system_actor

NO_SHOW_DELAY = timedelta(minutes=30)
# Limits how long the backlog after downtime holds locks and the event loop.
BATCH_SIZE = 200


async def mark_no_shows(session: AsyncSession) -> None:
    statement = (
        select(Appointment)
        .where(
            Appointment.status == AppointmentStatus.SCHEDULED,
            Appointment.start <= get_now() - NO_SHOW_DELAY,
        )
        # Without an order, PostgreSQL expects an early match and scans the table.
        .order_by(col(Appointment.start))
        .limit(BATCH_SIZE)
        # A locked row belongs to a check-in in progress, or to this job on another worker.
        .with_for_update(key_share=True, skip_locked=True)
    )
    while appointments := (await session.exec(statement)).all():
        for appointment in appointments:
            actor = create_system_actor(appointment.clinic_id)
            set_status(session, actor, appointment, AppointmentStatus.NO_SHOW)
        await session.commit()
