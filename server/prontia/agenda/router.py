from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from prontia.agenda import counts, history, notes, suggestions
from prontia.agenda.schemas import (
    AppointmentEventRead,
    AppointmentNotesUpdate,
    SlotSuggestionQuery,
    SlotSuggestionsRead,
    TodayCountsRead,
)
from prontia.dependencies import Session, StaffScope
from prontia.pagination import PageQuery
from prontia.scheduling.reading import get_appointment
from prontia.scheduling.schemas import AppointmentRead
from prontia.schemas import Page

router = APIRouter(tags=["agenda"])


@router.get("/today")
async def get_today_counts(session: Session, scope: StaffScope) -> TodayCountsRead:
    return await counts.get_today_counts(session, scope)


@router.get("/slots/suggestions")
async def suggest_slots(
    session: Session, scope: StaffScope, query: Annotated[SlotSuggestionQuery, Query()]
) -> SlotSuggestionsRead:
    return await suggestions.suggest_slots(session, scope, query)


@router.put("/appointments/{appointment_id}/notes")
async def save_appointment_notes(
    session: Session, scope: StaffScope, appointment_id: UUID, request: AppointmentNotesUpdate
) -> AppointmentRead:
    await notes.save_notes(session, scope, appointment_id, request)
    return await get_appointment(session, scope, appointment_id)


@router.get("/appointments/{appointment_id}/history")
async def list_appointment_events(
    session: Session, scope: StaffScope, appointment_id: UUID, query: Annotated[PageQuery, Query()]
) -> Page[AppointmentEventRead]:
    return await history.list_events(session, scope, appointment_id, query)
