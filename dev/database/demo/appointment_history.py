"""The audit events and staff notes of the appointments around today."""

from collections.abc import Iterator
from datetime import datetime, timedelta
from itertools import cycle

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.database.demo.context import DemoClinic
from prontia.audit.models import AuditAction, AuditEntity, AuditEvent
from prontia.clock import get_local_date
from prontia.flow.no_shows import NO_SHOW_DELAY
from prontia.scheduling.models import Appointment, AppointmentStatus
from prontia.scope import Actor

HISTORY_PERIOD = timedelta(days=8)
NOTES = [
    "Pediu recibo para o reembolso do convênio.",
    "",
    "Prefere ser avisado por mensagem se houver atraso.",
    "Vai trazer os exames feitos em outra clínica.",
    "",
]


async def load_appointment_history(session: AsyncSession, demo: DemoClinic) -> None:
    recent = [item for item in demo.appointments if item.start > demo.now - HISTORY_PERIOD]
    for appointment, notes in zip(recent, cycle(NOTES)):
        session.add_all(_generate_events(demo, appointment))
        if get_local_date(appointment.start, demo.timezone) == demo.today:
            appointment.notes = notes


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
