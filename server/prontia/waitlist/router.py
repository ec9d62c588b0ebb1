from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from prontia.dependencies import MemberScope, PatientScope, Session, StaffScope
from prontia.pagination import PageQuery
from prontia.scheduling.reading import get_appointment
from prontia.scheduling.schemas import AppointmentRead
from prontia.schemas import Page
from prontia.waitlist import entries, offers, recalls
from prontia.waitlist.schemas import (
    RecallInput,
    RecallQuery,
    RecallRead,
    SlotOfferRead,
    WaitlistEntryCreate,
    WaitlistEntryRead,
)

router = APIRouter(tags=["waitlist"])


@router.get("/waitlist")
async def list_waitlist_entries(
    session: Session, scope: MemberScope, query: Annotated[PageQuery, Query()]
) -> Page[WaitlistEntryRead]:
    return await entries.list_entries(session, scope, query)


@router.post("/waitlist", status_code=status.HTTP_201_CREATED)
async def join_waitlist(
    session: Session, scope: PatientScope, request: WaitlistEntryCreate
) -> WaitlistEntryRead:
    return await entries.join_waitlist(session, scope, request)


@router.delete("/waitlist/{entry_id}", status_code=status.HTTP_204_NO_CONTENT)
async def leave_waitlist(session: Session, scope: MemberScope, entry_id: UUID) -> None:
    await entries.leave_waitlist(session, scope, entry_id)


@router.get("/offers/{offer_id}")
async def get_slot_offer(session: Session, scope: MemberScope, offer_id: UUID) -> SlotOfferRead:
    return await offers.get_offer(session, scope, offer_id)


@router.post("/offers/{offer_id}/accept")
async def accept_slot_offer(
    session: Session, scope: PatientScope, offer_id: UUID
) -> AppointmentRead:
    appointment_id = await offers.accept_offer(session, scope, offer_id)
    return await get_appointment(session, scope, appointment_id)


@router.post("/offers/{offer_id}/decline", status_code=status.HTTP_204_NO_CONTENT)
async def decline_slot_offer(session: Session, scope: PatientScope, offer_id: UUID) -> None:
    await offers.decline_offer(session, scope, offer_id)


@router.put("/appointments/{appointment_id}/recall")
async def set_recall(
    session: Session, scope: StaffScope, appointment_id: UUID, request: RecallInput
) -> RecallRead:
    return await recalls.set_recall(session, scope, appointment_id, request.month_count)


@router.get("/recalls")
async def list_recalls(
    session: Session, scope: StaffScope, query: Annotated[RecallQuery, Query()]
) -> Page[RecallRead]:
    return await recalls.list_recalls(session, scope, query)


@router.delete("/recalls/{recall_id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_recall(session: Session, scope: StaffScope, recall_id: UUID) -> None:
    await recalls.delete_recall(session, scope, recall_id)
