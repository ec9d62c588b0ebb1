"""The audit events and notifications that a change to an appointment produces."""

from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.audit.models import AuditAction, AuditEntity
from prontia.audit.service import record_event
from prontia.clinics.models import Professional
from prontia.notifications.delivery import (
    NotificationContent,
    notify_patient,
    notify_professional,
)
from prontia.notifications.models import NotificationKind
from prontia.patients.models import Patient
from prontia.scheduling.models import Appointment
from prontia.scope import Actor, ClinicScope


def record_appointment_event(
    session: AsyncSession,
    actor: Actor,
    appointment: Appointment,
    action: AuditAction,
    details: dict[str, str] | None = None,
) -> None:
    record_event(
        session,
        actor,
        action,
        AuditEntity.APPOINTMENT,
        appointment.id,
        patient_id=appointment.patient_id,
        details=details,
    )


async def notify_counterparty(
    session: AsyncSession, scope: ClinicScope, appointment: Appointment, kind: NotificationKind
) -> None:
    """Notify the patient of a change by staff, and the professional of a change by the patient."""
    content = await _build_content(session, appointment, kind)
    if scope.is_staff:
        await notify_patient(session, scope, appointment.patient_id, content)
    else:
        await notify_professional(session, scope, appointment.professional_id, content)


async def notify_arrival(session: AsyncSession, actor: Actor, appointment: Appointment) -> None:
    content = await _build_content(session, appointment, NotificationKind.PATIENT_ARRIVED)
    await notify_professional(session, actor, appointment.professional_id, content)


async def _build_content(
    session: AsyncSession, appointment: Appointment, kind: NotificationKind
) -> NotificationContent:
    professional = await session.get_one(Professional, appointment.professional_id)
    patient = await session.get_one(Patient, appointment.patient_id)
    details = {
        "start": appointment.start.isoformat(),
        "professionalName": professional.name,
        "patientName": patient.name,
    }
    return NotificationContent(kind, appointment.id, details)
