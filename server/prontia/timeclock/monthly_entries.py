"""A month's entries, and the nearest counted one on each side for the shifts that cross it."""

from collections import defaultdict
from datetime import date
from typing import Any, TypeVar
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import bindparam
from sqlmodel import and_, col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select, SelectOfScalar

from prontia.accounts.models import User
from prontia.clock import get_day_start
from prontia.queries import bind_any_id
from prontia.scope import ClinicScope
from prontia.timeclock.models import IS_ENTRY_COUNTED, ClockEntry
from prontia.timeclock.shifts import PartialEntry

RowT = TypeVar("RowT")

_AT = col(ClockEntry.at)
_IS_IN_CLINIC = col(ClockEntry.clinic_id) == bindparam("clinic_id")
_IS_BEFORE_MONTH = bindparam("month_start") > _AT
_IS_AFTER_MONTH = bindparam("month_end") <= _AT

_COUNTED_ID = (
    select(ClockEntry.id)
    .where(_IS_IN_CLINIC, ClockEntry.user_id == User.id, IS_ENTRY_COUNTED)
    .correlate(User)
    .limit(1)
)
_PREVIOUS_ID = _COUNTED_ID.where(_IS_BEFORE_MONTH).order_by(_AT.desc()).scalar_subquery()
_NEXT_ID = _COUNTED_ID.where(_IS_AFTER_MONTH).order_by(_AT).scalar_subquery()
_CONDITIONS_IN_TIME_ORDER = [
    col(ClockEntry.id).in_(select(_PREVIOUS_ID).where(User.id == bind_any_id("user_ids"))),
    and_(ClockEntry.user_id == bind_any_id("user_ids"), ~_IS_BEFORE_MONTH, ~_IS_AFTER_MONTH),
    col(ClockEntry.id).in_(select(_NEXT_ID).where(User.id == bind_any_id("user_ids"))),
]

_PARTIAL_ENTRIES: Select[Any] = Select(
    col(ClockEntry.user_id),
    col(ClockEntry.id),
    col(ClockEntry.kind),
    col(ClockEntry.at),
    col(ClockEntry.accepted),
    IS_ENTRY_COUNTED,
    col(ClockEntry.confirmed_shift_start),
)


async def load_entries(
    session: AsyncSession, scope: ClinicScope, user_ids: list[UUID], month: date
) -> defaultdict[UUID, list[ClockEntry]]:
    entries_by_user = defaultdict(list)
    for entry in await _fetch_rows(session, scope, select(ClockEntry), user_ids, month):
        entries_by_user[entry.user_id].append(entry)
    return entries_by_user


async def load_partial_entries(
    session: AsyncSession, scope: ClinicScope, user_ids: list[UUID], month: date
) -> defaultdict[UUID, list[PartialEntry]]:
    entries_by_user = defaultdict(list)
    for user_id, *values in await _fetch_rows(session, scope, _PARTIAL_ENTRIES, user_ids, month):
        entries_by_user[user_id].append(PartialEntry(*values))
    return entries_by_user


async def _fetch_rows(
    session: AsyncSession,
    scope: ClinicScope,
    projection: Select[RowT] | SelectOfScalar[RowT],
    user_ids: list[UUID],
    month: date,
) -> list[RowT]:
    params = {
        "clinic_id": scope.clinic_id,
        "user_ids": user_ids,
        "month_start": get_day_start(month, scope.timezone),
        "month_end": get_day_start(month + relativedelta(months=1), scope.timezone),
    }
    rows: list[RowT] = []
    for condition in _CONDITIONS_IN_TIME_ORDER:
        statement = projection.where(_IS_IN_CLINIC, condition).order_by(_AT)
        rows += (await session.exec(statement, params=params)).all()
    return rows
