"""Who changed an appointment, and when, from the audit log."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.agenda.schemas import AppointmentEventRead
from prontia.audit.models import AuditEntity, AuditEvent
from prontia.pagination import PageQuery, SortKey, fetch_page
from prontia.queries import get_row, select_in_scope
from prontia.scheduling.models import Appointment
from prontia.schemas import Instant, Page
from prontia.scope import ClinicScope

_SORT_KEY = SortKey(AuditEvent, "created_at", Instant)


async def list_events(
    session: AsyncSession, scope: ClinicScope, appointment_id: UUID, query: PageQuery
) -> Page[AppointmentEventRead]:
    appointment = await get_row(session, scope, Appointment, appointment_id)
    statement = select_in_scope(scope, AuditEvent).where(
        AuditEvent.entity == AuditEntity.APPOINTMENT, AuditEvent.entity_id == appointment.id
    )
    page = await fetch_page(session, statement, _SORT_KEY, query, descending=True)
    items = [
        AppointmentEventRead.model_validate(row.details | row.model_dump()) for row in page.rows
    ]
    return Page(items=items, next_cursor=page.next_cursor)
