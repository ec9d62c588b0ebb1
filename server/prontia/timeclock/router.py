from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from prontia.dependencies import ManagerScope, Session, StaffScope
from prontia.pagination import PageQuery
from prontia.schemas import Page
from prontia.timeclock import corrections, entries, timesheets
from prontia.timeclock.schemas import (
    ClockCorrectionCreate,
    ClockEntryCreate,
    ClockEntryRead,
    ClockEntryVoidRequest,
    ClockStatusRead,
    TimesheetQuery,
    TimesheetRead,
    TimesheetSummary,
)

router = APIRouter(tags=["timeclock"])


@router.post("/clock", status_code=status.HTTP_201_CREATED)
async def create_clock_entry(
    session: Session, scope: StaffScope, request: ClockEntryCreate
) -> ClockEntryRead:
    return ClockEntryRead.model_validate(await entries.create_entry(session, scope, request))


@router.get("/clock")
async def list_clock_entries(
    session: Session, scope: StaffScope, query: Annotated[PageQuery, Query()]
) -> Page[ClockEntryRead]:
    return await entries.list_todays_entries(session, scope, query)


@router.get("/clock/status")
async def get_clock_status(session: Session, scope: StaffScope) -> ClockStatusRead:
    return await entries.get_status(session, scope)


@router.post("/clock/corrections", status_code=status.HTTP_201_CREATED)
async def create_clock_correction(
    session: Session, scope: ManagerScope, request: ClockCorrectionCreate
) -> ClockEntryRead:
    return ClockEntryRead.model_validate(await corrections.add_entry(session, scope, request))


@router.post("/clock/{entry_id}/void")
async def void_clock_entry(
    session: Session, scope: ManagerScope, entry_id: UUID, request: ClockEntryVoidRequest
) -> ClockEntryRead:
    entry = await corrections.void_entry(session, scope, entry_id, request.reason)
    return ClockEntryRead.model_validate(entry)


@router.post("/clock/{entry_id}/confirm")
async def confirm_shift(session: Session, scope: ManagerScope, entry_id: UUID) -> ClockEntryRead:
    return ClockEntryRead.model_validate(await corrections.confirm_shift(session, scope, entry_id))


@router.get("/timesheets")
async def list_timesheets(
    session: Session, scope: ManagerScope, query: Annotated[TimesheetQuery, Query()]
) -> Page[TimesheetSummary]:
    summaries = await timesheets.list_timesheet_summaries(session, scope, query.first_date)
    return Page(items=summaries, next_cursor=None)


@router.get("/timesheets/{user_id}")
async def get_timesheet(
    session: Session, scope: StaffScope, user_id: UUID, query: Annotated[TimesheetQuery, Query()]
) -> TimesheetRead:
    return await timesheets.get_timesheet(session, scope, user_id, query.first_date)
