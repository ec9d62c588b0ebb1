"""Schedule blocks, and the history and notes of the appointments around today."""

from collections.abc import Iterator
from datetime import date, datetime, time, timedelta
from itertools import cycle
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.database.demo.context import DemoClinic
from prontia.audit.models import AuditAction, AuditEntity, AuditEvent
from prontia.clock import get_instant, get_local_date
from prontia.scheduling.intervals import Interval
from prontia.scheduling.models import Appointment, AppointmentStatus, ScheduleBlock
from prontia.scope import Actor

BLOCK_DAY_OFFSETS = range(-7, 15)
HISTORY_PERIOD = timedelta(days=8)
BLOCK_DURATION = timedelta(hours=1)
MEETING_WEEKDAY = 1
MEETING_TIME = time(7)
LATEST_LUNCH_TIME = time(15)
NO_SHOW_DELAY = timedelta(minutes=30)
NOTES = [
    "Pediu recibo para o reembolso do convênio.",
    "",
    "Prefere ser avisado por mensagem se houver atraso.",
    "Vai trazer os exames feitos em outra clínica.",
    "",
]


async def load_blocks(session: AsyncSession, demo: DemoClinic) -> None:
    for day_offset in BLOCK_DAY_OFFSETS:
        blocks = _generate_blocks(demo, demo.today + timedelta(days=day_offset))
        session.add_all(block for block in blocks if not _overlaps_appointment(demo, block))

    for appointment, notes in zip(demo.appointments, cycle(NOTES)):
        if abs(appointment.start - demo.now) < HISTORY_PERIOD:
            session.add_all(_generate_events(demo, appointment))
        if get_local_date(appointment.start, demo.timezone) == demo.today:
            appointment.notes = notes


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
            reason = "Almoço" if min(end_times) <= LATEST_LUNCH_TIME else "Discussão de casos"
            yield build_block(professional.id, min(end_times), reason)


def _overlaps_appointment(demo: DemoClinic, block: ScheduleBlock) -> bool:
    interval = Interval(block.start, block.end)
    return any(
        block.professional_id in (None, appointment.professional_id)
        and interval.overlaps(Interval(appointment.start, appointment.end))
        for appointment in demo.appointments
    )


def _generate_events(demo: DemoClinic, appointment: Appointment) -> Iterator[AuditEvent]:
    receptionist = demo.scopes_by_login["paula.nunes" if demo.is_dental else "helena.dias"]

    def build_event(actor: Actor, action: AuditAction, at: datetime, **details: str) -> AuditEvent:
        return AuditEvent(
            clinic_id=demo.clinic.id,
            created_at=min(at, demo.now),
            user_id=actor.user_id,
            user_name=actor.user_name,
            entity=AuditEntity.APPOINTMENT,
            entity_id=appointment.id,
            action=action,
            patient_id=appointment.patient_id,
            details=details,
        )

    yield build_event(receptionist, AuditAction.CREATED, appointment.created_at)
    if appointment.confirmed_at:
        yield build_event(receptionist, AuditAction.CONFIRMED, appointment.confirmed_at)
    if appointment.status is AppointmentStatus.CANCELLED:
        yield build_event(
            receptionist, AuditAction.CANCELLED, appointment.start - timedelta(days=1)
        )

    is_no_show = appointment.status is AppointmentStatus.NO_SHOW
    no_show_at = appointment.start + NO_SHOW_DELAY if is_no_show else None
    previous_status = AppointmentStatus.SCHEDULED
    for actor, status, changed_at in [
        (demo.actor, AppointmentStatus.NO_SHOW, no_show_at),
        (receptionist, AppointmentStatus.CHECKED_IN, appointment.checked_in_at),
        (receptionist, AppointmentStatus.IN_ROOM, appointment.in_room_at),
        (receptionist, AppointmentStatus.FINISHED, appointment.finished_at),
    ]:
        if changed_at:
            details = {"previousStatus": previous_status, "status": status}
            yield build_event(actor, AuditAction.STATUS_CHANGED, changed_at, **details)
            previous_status = status
