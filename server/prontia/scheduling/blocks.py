"""Periods in which one professional, or the whole clinic, takes no appointments."""

from uuid import UUID, uuid4

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.audit.models import AuditAction, AuditEntity
from prontia.audit.service import record_event
from prontia.clinics.models import Professional
from prontia.clock import get_day_end, get_day_start
from prontia.idempotency import find_repeated_row, hash_request
from prontia.queries import lock_row, select_in_scope
from prontia.scheduling.models import Appointment, ScheduleBlock
from prontia.scheduling.reading import (
    UPCOMING_STATUSES,
    build_appointment_read,
    select_appointments,
)
from prontia.scheduling.schedule import MAX_APPOINTMENT_DURATION
from prontia.scheduling.schemas import (
    AppointmentRead,
    BlockCreate,
    BlockQuery,
    BlockRead,
    CreatedBlockRead,
)
from prontia.scope import ClinicScope


async def list_blocks(
    session: AsyncSession, scope: ClinicScope, query: BlockQuery
) -> list[BlockRead]:
    statement = (
        select_in_scope(scope, ScheduleBlock)
        .where(
            ScheduleBlock.end > get_day_start(query.start_date, scope.timezone),
            ScheduleBlock.start < get_day_end(query.end_date, scope.timezone),
        )
        .order_by(col(ScheduleBlock.start))
    )
    return [BlockRead.from_row(block) for block in await session.exec(statement)]


async def create_block(
    session: AsyncSession, scope: ClinicScope, request: BlockCreate
) -> CreatedBlockRead:
    """Cancel nothing, and report the appointments that the block overlaps."""
    request_hash = hash_request(scope, request)
    block = await find_repeated_row(session, ScheduleBlock, request, request_hash)
    if block is None:
        await _lock_professionals(session, scope, request.professional_id)
        block = ScheduleBlock(
            id=request.id or uuid4(),
            request_hash=request_hash,
            clinic_id=scope.clinic_id,
            professional_id=request.professional_id,
            start=request.start,
            end=request.end,
            reason=request.reason,
        )
        session.add(block)
        _record_block_event(session, scope, AuditAction.CREATED, block)
    affected_appointments = await _list_affected_appointments(session, scope, block)
    return CreatedBlockRead(**block.model_dump(), affected_appointments=affected_appointments)


async def delete_block(session: AsyncSession, scope: ClinicScope, block_id: UUID) -> None:
    block = await lock_row(session, scope, ScheduleBlock, block_id)
    await session.delete(block)
    _record_block_event(session, scope, AuditAction.DELETED, block)


def _record_block_event(
    session: AsyncSession, scope: ClinicScope, action: AuditAction, block: ScheduleBlock
) -> None:
    details = {"start": block.start.isoformat()}
    record_event(session, scope, action, AuditEntity.SCHEDULE_BLOCK, block.id, details=details)


async def _lock_professionals(
    session: AsyncSession, scope: ClinicScope, professional_id: UUID | None
) -> None:
    """Wait for bookings in progress, so that each is either rejected or listed as affected."""
    if professional_id is not None:
        await lock_row(session, scope, Professional, professional_id)
    else:
        statement = select_in_scope(scope, Professional).order_by(col(Professional.id))
        await session.exec(statement.with_for_update(key_share=True))


async def _list_affected_appointments(
    session: AsyncSession, scope: ClinicScope, block: ScheduleBlock
) -> list[AppointmentRead]:
    statement = select_appointments(scope).where(
        col(Appointment.status).in_(UPCOMING_STATUSES),
        Appointment.start > block.start - MAX_APPOINTMENT_DURATION,
        Appointment.start < block.end,
        Appointment.end > block.start,
    )
    if block.professional_id is not None:
        statement = statement.where(Appointment.professional_id == block.professional_id)
    rows = await session.exec(statement.order_by(col(Appointment.start)))
    return [build_appointment_read(scope, row) for row in rows]
