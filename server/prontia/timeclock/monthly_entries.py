"""A month's entries, and the nearest counted one on each side for the shifts that cross it."""

from collections import defaultdict
from datetime import date
from typing import Any
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import bindparam, union_all
from sqlalchemy.orm import aliased
from sqlmodel import and_, col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from prontia.accounts.models import User
from prontia.clock import get_day_start
from prontia.queries import bind_any_id
from prontia.scope import ClinicScope
from prontia.timeclock.models import IS_ENTRY_COUNTED, ClockEntry
from prontia.timeclock.shifts import PartialEntry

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
_PART_CONDITIONS = [
    col(ClockEntry.id).in_(select(_PREVIOUS_ID).where(User.id == bind_any_id("user_ids"))),
    and_(ClockEntry.user_id == bind_any_id("user_ids"), ~_IS_BEFORE_MONTH, ~_IS_AFTER_MONTH),
    col(ClockEntry.id).in_(select(_NEXT_ID).where(User.id == bind_any_id("user_ids"))),
]
_PROJECTION = select(ClockEntry, IS_ENTRY_COUNTED.label("is_counted")).where(_IS_IN_CLINIC)
_ROWS = union_all(*map(_PROJECTION.where, _PART_CONDITIONS)).subquery()

_ENTRIES = select(aliased(ClockEntry, _ROWS)).order_by(_ROWS.c.at)
_PARTIAL_ENTRIES: Select[Any] = Select(*_ROWS.c[PartialEntry._fields]).order_by(_ROWS.c.at)


async def load_entries(
    session: AsyncSession, scope: ClinicScope, user_ids: list[UUID], month: date
) -> defaultdict[UUID, list[ClockEntry]]:
    entries_by_user = defaultdict(list)
    for entry in await session.exec(_ENTRIES, params=_build_params(scope, user_ids, month)):
        entries_by_user[entry.user_id].append(entry)
    return entries_by_user


async def load_partial_entries(
    session: AsyncSession, scope: ClinicScope, user_ids: list[UUID], month: date
) -> defaultdict[UUID, list[PartialEntry]]:
    result = await session.exec(_PARTIAL_ENTRIES, params=_build_params(scope, user_ids, month))
    entries_by_user = defaultdict(list)
    for entry in map(PartialEntry._make, result.all()):
        entries_by_user[entry.user_id].append(entry)
    return entries_by_user


def _build_params(scope: ClinicScope, user_ids: list[UUID], month: date) -> dict[str, object]:
    return {
        "clinic_id": scope.clinic_id,
        "user_ids": user_ids,
        "month_start": get_day_start(month, scope.timezone),
        "month_end": get_day_start(month + relativedelta(months=1), scope.timezone),
    }
