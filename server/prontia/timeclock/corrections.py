"""A manager's corrections. An entry is added or voided, and never edited or deleted."""

from uuid import UUID, uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.audit.models import AuditAction, AuditEntity
from prontia.audit.service import record_event
from prontia.clock import get_now
from prontia.idempotency import find_repeated_row, hash_request
from prontia.queries import lock_row
from prontia.scope import ClinicScope
from prontia.timeclock.employees import get_employee
from prontia.timeclock.entries import (
    MIN_ENTRY_INTERVAL,
    find_last_counted_entry,
    lock_user_entries,
    select_user_entries,
)
from prontia.timeclock.errors import (
    ClockEntryInFutureError,
    ClockEntryNotCountedError,
    ClockEntryTooCloseError,
    ShiftNotConfirmableError,
)
from prontia.timeclock.models import IS_ENTRY_COUNTED, ClockEntry
from prontia.timeclock.schemas import ClockCorrectionCreate
from prontia.timeclock.shifts import ShiftFlag, build_shifts


async def add_entry(
    session: AsyncSession, scope: ClinicScope, request: ClockCorrectionCreate
) -> ClockEntry:
    """Alternation is not checked, because a forgotten break is corrected one entry at a time."""
    request_hash = hash_request(scope, request)
    if repeated := await find_repeated_row(session, ClockEntry, request, request_hash):
        return repeated
    employee = await get_employee(session, scope, request.user_id)
    if request.at > get_now():
        raise ClockEntryInFutureError("at")

    await lock_user_entries(session, scope, employee.user_id)
    statement = select_user_entries(scope, employee.user_id).where(
        IS_ENTRY_COUNTED,
        ClockEntry.at > request.at - MIN_ENTRY_INTERVAL,
        ClockEntry.at < request.at + MIN_ENTRY_INTERVAL,
    )
    if (await session.exec(statement)).first():
        raise ClockEntryTooCloseError("at")

    entry = ClockEntry(
        id=request.id or uuid4(),
        request_hash=request_hash,
        clinic_id=scope.clinic_id,
        user_id=employee.user_id,
        kind=request.kind,
        at=request.at,
        accepted=True,
        added_by_name=scope.user_name,
        add_reason=request.reason,
    )
    session.add(entry)
    record_event(session, scope, AuditAction.CREATED, AuditEntity.CLOCK_ENTRY, entry.id)
    return entry


async def void_entry(
    session: AsyncSession, scope: ClinicScope, entry_id: UUID, reason: str
) -> ClockEntry:
    entry = await lock_row(session, scope, ClockEntry, entry_id)
    if (entry.voided_by_name, entry.void_reason) == (scope.user_name, reason):
        return entry
    if not entry.is_counted:
        raise ClockEntryNotCountedError
    entry.voided_at = get_now()
    entry.voided_by_name = scope.user_name
    entry.void_reason = reason
    record_event(session, scope, AuditAction.VOIDED, AuditEntity.CLOCK_ENTRY, entry.id)
    return entry


async def confirm_shift(session: AsyncSession, scope: ClinicScope, entry_id: UUID) -> ClockEntry:
    """Count the hours of the long shift whose clock-out is `entry_id`."""
    entry = await lock_row(session, scope, ClockEntry, entry_id)
    previous_entry = await find_last_counted_entry(session, scope, entry.user_id, before=entry.at)
    if previous_entry is None or not entry.is_counted:
        raise ShiftNotConfirmableError
    shift = build_shifts([previous_entry, entry])[-1]
    if shift.is_confirmed:
        return entry
    if shift.flag is not ShiftFlag.TOO_LONG:
        raise ShiftNotConfirmableError
    entry.confirmed_shift_start = shift.start
    record_event(session, scope, AuditAction.CONFIRMED, AuditEntity.CLOCK_ENTRY, entry.id)
    return entry
