"""An appointment's staff-only notes."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.agenda.errors import AppointmentNotesConflictError
from prontia.agenda.schemas import AppointmentNotesUpdate
from prontia.audit.models import AuditAction
from prontia.queries import lock_row
from prontia.scheduling.events import record_appointment_event
from prontia.scheduling.models import Appointment
from prontia.scope import ClinicScope


async def save_notes(
    session: AsyncSession, scope: ClinicScope, appointment_id: UUID, request: AppointmentNotesUpdate
) -> None:
    appointment = await lock_row(session, scope, Appointment, appointment_id)
    # Checked first, so that a retry after a lost response is not a conflict.
    if appointment.notes == request.notes:
        return
    if appointment.notes != request.expected_notes:
        raise AppointmentNotesConflictError
    appointment.notes = request.notes
    record_appointment_event(session, scope, appointment, AuditAction.UPDATED, {"fields": "notes"})
