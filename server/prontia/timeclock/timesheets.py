"""Monthly timesheets. A shift belongs to the clinic date on which it starts."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.clock import get_local_date
from prontia.errors import ForbiddenError
from prontia.scope import ClinicScope
from prontia.timeclock.employees import Employee, get_employee, list_employees
from prontia.timeclock.models import ClockEntry
from prontia.timeclock.monthly_entries import load_entries, load_partial_entries
from prontia.timeclock.schemas import (
    ClockEntryRead,
    ShiftRead,
    TimesheetDay,
    TimesheetRead,
    TimesheetSummary,
)
from prontia.timeclock.shifts import Shift, ShiftEntry, build_shifts


async def list_timesheet_summaries(
    session: AsyncSession, scope: ClinicScope, month: date
) -> list[TimesheetSummary]:
    """Return the team's totals, by name. `month` is the month's first date."""
    employees = await list_employees(session, scope)
    user_ids = [employee.user_id for employee in employees]
    entries_by_user = await load_partial_entries(session, scope, user_ids, month)
    summaries = []
    for employee in employees:
        entries = entries_by_user[employee.user_id]
        entry_months = (
            get_local_date(entry.at, scope.timezone).replace(day=1) for entry in entries
        )
        if employee.is_active or month in entry_months:
            summaries.append(_build_summary(employee, entries, month, scope.timezone))
    return summaries


async def list_timesheets(
    session: AsyncSession, scope: ClinicScope, month: date
) -> list[TimesheetRead]:
    employees = await list_employees(session, scope)
    user_ids = [employee.user_id for employee in employees]
    entries_by_user = await load_entries(session, scope, user_ids, month)
    return [
        _build_timesheet(scope, employee, entries_by_user[employee.user_id], month)
        for employee in employees
    ]


async def get_timesheet(
    session: AsyncSession, scope: ClinicScope, user_id: UUID, month: date
) -> TimesheetRead:
    if user_id != scope.user_id and not scope.is_manager:
        raise ForbiddenError
    employee = await get_employee(session, scope, user_id)
    entries_by_user = await load_entries(session, scope, [user_id], month)
    return _build_timesheet(scope, employee, entries_by_user[user_id], month)


def _build_timesheet(
    scope: ClinicScope, employee: Employee, entries: list[ClockEntry], month: date
) -> TimesheetRead:
    summary = _build_summary(employee, entries, month, scope.timezone)
    days = [day for day in _build_days(entries, scope.timezone) if day.date.replace(day=1) == month]
    return TimesheetRead(**summary.model_dump(), days=days, can_correct=scope.is_manager)


def _build_summary(
    employee: Employee, entries: Sequence[ShiftEntry], month: date, timezone: ZoneInfo
) -> TimesheetSummary:
    shifts_by_date = defaultdict(list)
    for shift in build_shifts(entries):
        shifts_by_date[get_local_date(shift.entries[0].at, timezone)].append(shift)
    days = [shifts for day, shifts in shifts_by_date.items() if day.replace(day=1) == month]
    daily_minutes = [sum(shift.worked_minutes for shift in shifts) for shifts in days]
    return TimesheetSummary(
        user_id=employee.user_id,
        user_name=employee.name,
        worked_minutes=sum(daily_minutes),
        worked_day_count=sum(minutes > 0 for minutes in daily_minutes),
        flagged_shift_count=sum(shift.flag is not None for shifts in days for shift in shifts),
        rejected_entry_count=sum(not entry.accepted for entry in entries),
    )


def _build_days(entries: list[ClockEntry], timezone: ZoneInfo) -> list[TimesheetDay]:
    shifts_by_date: defaultdict[date, list[ShiftRead]] = defaultdict(list)
    shift_dates_by_entry: dict[UUID, date] = {}
    for shift in build_shifts(entries):
        shift_date = get_local_date(shift.entries[0].at, timezone)
        shifts_by_date[shift_date].append(_build_shift_read(shift))
        shift_dates_by_entry |= {entry.id: shift_date for entry in shift.entries}

    entries_by_date: defaultdict[date, list[ClockEntryRead]] = defaultdict(list)
    for entry in entries:
        entry_date = shift_dates_by_entry.get(entry.id) or get_local_date(entry.at, timezone)
        entries_by_date[entry_date].append(ClockEntryRead.from_row(entry))

    return [
        TimesheetDay(
            date=local_date,
            worked_minutes=sum(shift.worked_minutes for shift in shifts_by_date[local_date]),
            shifts=shifts_by_date[local_date],
            entries=entries_by_date[local_date],
        )
        for local_date in sorted(entries_by_date)
    ]


def _build_shift_read(shift: Shift) -> ShiftRead:
    return ShiftRead(
        start=shift.start,
        end=shift.end,
        worked_minutes=shift.worked_minutes,
        flag=shift.flag,
        last_entry_id=shift.entries[-1].id,
    )
