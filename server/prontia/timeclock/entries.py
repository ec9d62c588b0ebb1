"""Clocking in and out, and the caller's state today."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from prontia.clinics.models import Clinic
from prontia.clock import get_day_start, get_now, get_today
from prontia.database import acquire_lock
from prontia.geo import compute_distance_m
from prontia.idempotency import find_repeated_row, hash_request
from prontia.pagination import PageQuery, SortKey, fetch_page
from prontia.queries import select_in_scope
from prontia.schemas import Instant, Page
from prontia.scope import Actor, ClinicScope
from prontia.timeclock.models import IS_ENTRY_COUNTED, ClockEntry, ClockKind, RejectionReason
from prontia.timeclock.schemas import (
    ClockAreaRead,
    ClockEntryCreate,
    ClockEntryRead,
    ClockStatusRead,
)
from prontia.timeclock.shifts import Shift, ShiftFlag, build_shifts

MAX_ACCURACY_M = 100
MIN_ENTRY_INTERVAL = timedelta(minutes=1)

_SORT_KEY = SortKey(ClockEntry, "at", Instant)


def select_user_entries(actor: Actor, user_id: UUID) -> SelectOfScalar[ClockEntry]:
    return select_in_scope(actor, ClockEntry).where(ClockEntry.user_id == user_id)


async def lock_user_entries(session: AsyncSession, actor: Actor, user_id: UUID) -> None:
    await acquire_lock(session, f"clock:{actor.clinic_id}:{user_id}")


async def find_last_counted_entry(
    session: AsyncSession, actor: Actor, user_id: UUID, *, before: datetime | None = None
) -> ClockEntry | None:
    statement = select_user_entries(actor, user_id).where(IS_ENTRY_COUNTED)
    if before is not None:
        statement = statement.where(ClockEntry.at < before)
    return (await session.exec(statement.order_by(col(ClockEntry.at).desc()).limit(1))).first()


async def create_entry(
    session: AsyncSession, scope: ClinicScope, request: ClockEntryCreate
) -> ClockEntry:
    """Return a rejected entry instead of raising, because it must be stored too."""
    request_hash = hash_request(scope, request)
    if repeated := await find_repeated_row(session, ClockEntry, request, request_hash):
        return repeated

    await lock_user_entries(session, scope, scope.user_id)
    last_entry = await find_last_counted_entry(session, scope, scope.user_id)
    area = await _get_area(session, scope)
    distance_m = compute_distance_m(request.lat, request.lng, area.lat, area.lng)
    rejection_reason = _find_rejection_reason(request, distance_m, area, last_entry)
    entry = ClockEntry(
        id=request.id or uuid4(),
        request_hash=request_hash,
        clinic_id=scope.clinic_id,
        user_id=scope.user_id,
        kind=request.kind,
        at=get_now(),
        lat=request.lat,
        lng=request.lng,
        accuracy_m=request.accuracy_m,
        distance_m=distance_m,
        accepted=rejection_reason is None,
        rejection_reason=rejection_reason,
    )
    session.add(entry)
    return entry


async def list_todays_entries(
    session: AsyncSession, scope: ClinicScope, query: PageQuery
) -> Page[ClockEntryRead]:
    statement = _select_todays_entries(scope)
    page = await fetch_page(session, statement, _SORT_KEY, query, descending=True)
    items = [ClockEntryRead.from_row(entry) for entry in page.rows]
    return Page(items=items, next_cursor=page.next_cursor)


async def get_status(session: AsyncSession, scope: ClinicScope) -> ClockStatusRead:
    last_entry = await find_last_counted_entry(session, scope, scope.user_id)
    statement = _select_todays_entries(scope).where(IS_ENTRY_COUNTED).order_by(col(ClockEntry.at))
    counted_entries = await session.exec(statement)
    todays_shifts = build_shifts(counted_entries)
    return ClockStatusRead(
        next_kind=_get_next_kind(last_entry),
        last_counted_at=last_entry.at if last_entry else None,
        is_clock_out_overdue=(
            last_entry is not None
            and Shift([last_entry], is_latest=True).flag is ShiftFlag.MISSING_OUT
        ),
        completed_minutes=sum(shift.worked_minutes for shift in todays_shifts),
        area=await _get_area(session, scope),
        entries=(await list_todays_entries(session, scope, PageQuery())).items,
    )


def _select_todays_entries(scope: ClinicScope) -> SelectOfScalar[ClockEntry]:
    day_start = get_day_start(get_today(scope.timezone), scope.timezone)
    return select_user_entries(scope, scope.user_id).where(ClockEntry.at >= day_start)


async def _get_area(session: AsyncSession, scope: ClinicScope) -> ClockAreaRead:
    clinic = await session.get_one(Clinic, scope.clinic_id)
    return ClockAreaRead(
        lat=clinic.lat,
        lng=clinic.lng,
        radius_m=clinic.clock_radius_m,
        max_accuracy_m=MAX_ACCURACY_M,
    )


def _get_next_kind(last_entry: ClockEntry | None) -> ClockKind:
    return ClockKind.OUT if last_entry and last_entry.kind is ClockKind.IN else ClockKind.IN


def _find_rejection_reason(
    request: ClockEntryCreate, distance_m: float, area: ClockAreaRead, last_entry: ClockEntry | None
) -> RejectionReason | None:
    if distance_m > area.radius_m:
        return RejectionReason.OUTSIDE_RADIUS
    if request.accuracy_m > area.max_accuracy_m:
        return RejectionReason.LOW_ACCURACY
    if last_entry and get_now() - last_entry.at < MIN_ENTRY_INTERVAL:
        return RejectionReason.DUPLICATE
    if request.kind is not _get_next_kind(last_entry):
        return RejectionReason.WRONG_KIND
    return None
