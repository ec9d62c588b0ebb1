from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from prontia.dependencies import MemberScope, Session, StaffScope
from prontia.scheduling import availability, blocks, reading, service
from prontia.scheduling.schemas import (
    AppointmentCreate,
    AppointmentQuery,
    AppointmentRead,
    AvailabilityQuery,
    AvailabilityRead,
    BlockCreate,
    BlockQuery,
    BlockRead,
    CancelRequest,
    CreatedBlockRead,
    RescheduleRequest,
    SlotQuery,
    SlotRead,
)
from prontia.schemas import Page

router = APIRouter(tags=["scheduling"])


@router.get("/slots")
async def list_slots(
    session: Session, scope: MemberScope, query: Annotated[SlotQuery, Query()]
) -> Page[SlotRead]:
    return Page(items=await availability.list_slots(session, scope, query), next_cursor=None)


@router.get("/availability")
async def get_availability(
    session: Session, scope: MemberScope, query: Annotated[AvailabilityQuery, Query()]
) -> AvailabilityRead:
    return await availability.get_availability(session, scope, query)


@router.get("/appointments")
async def list_appointments(
    session: Session, scope: MemberScope, query: Annotated[AppointmentQuery, Query()]
) -> Page[AppointmentRead]:
    return await reading.list_appointments(session, scope, query)


@router.post("/appointments", status_code=status.HTTP_201_CREATED)
async def book_appointment(
    session: Session, scope: MemberScope, request: AppointmentCreate
) -> AppointmentRead:
    appointment = await service.book_appointment(session, scope, request)
    return await reading.get_appointment(session, scope, appointment.id)


@router.get("/appointments/{appointment_id}")
async def get_appointment(
    session: Session, scope: MemberScope, appointment_id: UUID
) -> AppointmentRead:
    return await reading.get_appointment(session, scope, appointment_id)


@router.post("/appointments/{appointment_id}/reschedule")
async def reschedule_appointment(
    session: Session, scope: MemberScope, appointment_id: UUID, request: RescheduleRequest
) -> AppointmentRead:
    await service.reschedule_appointment(session, scope, appointment_id, request)
    return await reading.get_appointment(session, scope, appointment_id)


@router.post("/appointments/{appointment_id}/confirm")
async def confirm_appointment(
    session: Session, scope: MemberScope, appointment_id: UUID
) -> AppointmentRead:
    await service.confirm_appointment(session, scope, appointment_id)
    return await reading.get_appointment(session, scope, appointment_id)


@router.post("/appointments/{appointment_id}/cancel")
async def cancel_appointment(
    session: Session, scope: MemberScope, appointment_id: UUID, request: CancelRequest | None = None
) -> AppointmentRead:
    reason = request.reason if request else None
    await service.cancel_appointment(session, scope, appointment_id, reason)
    return await reading.get_appointment(session, scope, appointment_id)


@router.get("/blocks")
async def list_blocks(
    session: Session, scope: StaffScope, query: Annotated[BlockQuery, Query()]
) -> Page[BlockRead]:
    return Page(items=await blocks.list_blocks(session, scope, query), next_cursor=None)


@router.post("/blocks", status_code=status.HTTP_201_CREATED)
async def create_block(
    session: Session, scope: StaffScope, request: BlockCreate
) -> CreatedBlockRead:
    return await blocks.create_block(session, scope, request)


@router.delete("/blocks/{block_id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_block(session: Session, scope: StaffScope, block_id: UUID) -> None:
    await blocks.delete_block(session, scope, block_id)
