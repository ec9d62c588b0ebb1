from datetime import time

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.database.demo.context import DemoClinic
from prontia.clinics.models import WorkingHours
from prontia.clinics.schemas import WorkingInterval

HOURS_BEFORE_NOW = 2
HOURS_AFTER_NOW = 5
LAST_MINUTE = time(23, 59)


async def open_clinic_now(session: AsyncSession, demo: DemoClinic) -> None:
    """Replace this weekday's hours with an interval around now, so that today is always busy."""
    weekday = demo.today.isoweekday()
    hour = demo.now.astimezone(demo.timezone).hour
    end_hour = hour + HOURS_AFTER_NOW
    interval = WorkingInterval(
        weekday=weekday,
        start=time(max(hour - HOURS_BEFORE_NOW, 0)),
        end=time(end_hour) if end_hour < 24 else LAST_MINUTE,
    )
    await session.exec(
        delete(WorkingHours).where(
            col(WorkingHours.clinic_id) == demo.clinic.id, col(WorkingHours.weekday) == weekday
        )
    )
    for professional in demo.professionals:
        other_days = [hours for hours in professional.working_hours if hours.weekday != weekday]
        professional.working_hours = [*other_days, interval]
        owner_ids = {"clinic_id": demo.clinic.id, "professional_id": professional.id}
        session.add(WorkingHours.model_validate(interval, update=owner_ids))
