from collections.abc import Iterator
from datetime import date, time, timedelta
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.database.demo.context import DemoClinic
from prontia.clock import get_instant
from prontia.scheduling.models import Appointment, ScheduleBlock

BLOCK_DAY_OFFSETS = range(-7, 15)
BLOCK_DURATION = timedelta(hours=1)
MEETING_WEEKDAY = 1
MEETING_TIME = time(7)
LUNCH_HOURS = range(11, 15)


async def load_blocks(session: AsyncSession, demo: DemoClinic) -> None:
    period_start = demo.now + timedelta(days=BLOCK_DAY_OFFSETS.start - 1)
    appointments = [item for item in demo.appointments if item.end > period_start]
    for day_offset in BLOCK_DAY_OFFSETS:
        blocks = _generate_blocks(demo, demo.today + timedelta(days=day_offset))
        session.add_all(block for block in blocks if not _has_overlap(block, appointments))


def _generate_blocks(demo: DemoClinic, local_date: date) -> Iterator[ScheduleBlock]:
    """Yield the weekly meeting, and a break after each professional's first working interval."""
    weekday = local_date.isoweekday()

    def build_block(professional_id: UUID | None, start_time: time, reason: str) -> ScheduleBlock:
        start = get_instant(local_date, start_time, demo.timezone)
        return ScheduleBlock(
            clinic_id=demo.clinic.id,
            professional_id=professional_id,
            start=start,
            end=start + BLOCK_DURATION,
            reason=reason,
        )

    if weekday == MEETING_WEEKDAY:
        yield build_block(None, MEETING_TIME, "Reunião de equipe")
    for professional in demo.professionals:
        end_times = [hours.end for hours in professional.working_hours if hours.weekday == weekday]
        if end_times:
            reason = "Almoço" if min(end_times).hour in LUNCH_HOURS else "Discussão de casos"
            yield build_block(professional.id, min(end_times), reason)


def _has_overlap(block: ScheduleBlock, appointments: list[Appointment]) -> bool:
    return any(
        block.start < appointment.end
        and appointment.start < block.end
        and block.professional_id in (None, appointment.professional_id)
        for appointment in appointments
    )
