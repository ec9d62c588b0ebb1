"""Monthly timesheets. A shift belongs to the clinic date on which it starts."""

from collections import defaultdict
from datetime import date
from uuid import UUID
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.accounts.models import User
from prontia.clock import get_day_start, get_local_date
from prontia.errors import ForbiddenError
from prontia.queries import build_scope_condition, select_in_scope
from prontia.scope import ClinicScope
from prontia.timeclock.employees import Employee, get_employee, list_employees
from prontia.timeclock.models import IS_ENTRY_COUNTED, ClockEntry
from prontia.timeclock.schemas import ClockEntryRead, ShiftRead, TimesheetDay, TimesheetRead
from prontia.timeclock.shifts import Shift, build_shifts


async def list_timesheets(
    session: AsyncSession, scope: ClinicScope, month: date
) -> list[TimesheetRead]:
    """Return the team's timesheets, by name. `month` is the month's first date."""
    employees = await list_employees(session, scope)
    entries_by_user = await _load_entries(session, scope, employees, month)
    timesheets = []
    for employee in employees:
        timesheet = _build_timesheet(scope, employee, entries_by_user[employee.user_id], month)
        if employee.is_active or timesheet.days:
            timesheets.append(timesheet)
    return timesheets


async def get_timesheet(
    session: AsyncSession, scope: ClinicScope, user_id: UUID, month: date
) -> TimesheetRead:
    if user_id != scope.user_id and not scope.is_manager:
        raise ForbiddenError
    employee = await get_employee(session, scope, user_id)
    entries_by_user = await _load_entries(session, scope, [employee], month)
    return _build_timesheet(scope, employee, entries_by_user[user_id], month)


async def _load_entries(
    session: AsyncSession, scope: ClinicScope, employees: list[Employee], month: date
) -> defaultdict[UUID, list[ClockEntry]]:
    """Include the nearest counted entry on each side of `month`, for shifts that cross it."""
    month_start = get_day_start(month, scope.timezone)
    month_end = get_day_start(month + relativedelta(months=1), scope.timezone)
    user_ids = [employee.user_id for employee in employees]
    at = col(ClockEntry.at)

    first_counted_id = (
        select(ClockEntry.id)
        .where(build_scope_condition(scope, ClockEntry), ClockEntry.user_id == User.id)
        .where(IS_ENTRY_COUNTED)
        .correlate(User)
        .limit(1)
    )
    previous_id = first_counted_id.where(at < month_start).order_by(at.desc()).scalar_subquery()
    next_id = first_counted_id.where(at >= month_end).order_by(at).scalar_subquery()
    conditions_in_time_order = [
        col(ClockEntry.id).in_(select(previous_id).where(col(User.id).in_(user_ids))),
        col(ClockEntry.user_id).in_(user_ids) & (at >= month_start) & (at < month_end),
        col(ClockEntry.id).in_(select(next_id).where(col(User.id).in_(user_ids))),
    ]

    entries_by_user = defaultdict(list)
    for condition in conditions_in_time_order:
        statement = select_in_scope(scope, ClockEntry).where(condition).order_by(at)
        for entry in await session.exec(statement):
            entries_by_user[entry.user_id].append(entry)
    return entries_by_user


def _build_timesheet(
    scope: ClinicScope, employee: Employee, entries: list[ClockEntry], month: date
) -> TimesheetRead:
    days = [day for day in _build_days(entries, scope.timezone) if day.date.replace(day=1) == month]
    return TimesheetRead(
        user_id=employee.user_id,
        user_name=employee.name,
        worked_minutes=sum(day.worked_minutes for day in days),
        worked_day_count=sum(day.worked_minutes > 0 for day in days),
        flagged_shift_count=sum(shift.flag is not None for day in days for shift in day.shifts),
        rejected_entry_count=sum(not entry.accepted for day in days for entry in day.entries),
        days=days,
        can_correct=scope.is_manager,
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
        entries_by_date[entry_date].append(ClockEntryRead.model_validate(entry))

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
