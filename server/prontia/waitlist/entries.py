"""Joining and leaving the waiting list."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from prontia.clinics.models import Professional
from prontia.clock import get_now
from prontia.database import acquire_lock
from prontia.errors import InvalidInputError
from prontia.idempotency import find_repeated_row, hash_request
from prontia.pagination import PageQuery, SortKey, fetch_page
from prontia.patients.access import resolve_patient_id
from prontia.queries import build_scope_condition, get_row, lock_row
from prontia.scheduling.errors import AppointmentStatusError
from prontia.scheduling.models import Appointment, AppointmentStatus
from prontia.scheduling.offering import get_offered_service
from prontia.scheduling.rules import PATIENT_BOOKING_WINDOW_DAYS
from prontia.schemas import Instant, Page
from prontia.scope import ClinicScope
from prontia.waitlist.conditions import IS_ENTRY_OPEN, SUBJECT_COLUMNS, join_entry_details
from prontia.waitlist.models import WaitlistEntry
from prontia.waitlist.schemas import WaitlistEntryCreate, WaitlistEntryRead

_SORT_KEY = SortKey(WaitlistEntry, "created_at", Instant)

_ENTRIES = join_entry_details(
    Select(
        *SUBJECT_COLUMNS,
        col(WaitlistEntry.id),
        col(WaitlistEntry.appointment_id),
        col(WaitlistEntry.weekdays),
        col(WaitlistEntry.periods),
        col(WaitlistEntry.created_at),
    ).select_from(WaitlistEntry)
)


async def list_entries(
    session: AsyncSession, scope: ClinicScope, query: PageQuery
) -> Page[WaitlistEntryRead]:
    statement = _ENTRIES.where(build_scope_condition(scope, WaitlistEntry), IS_ENTRY_OPEN)
    page = await fetch_page(session, statement, _SORT_KEY, query)
    items = [WaitlistEntryRead.from_row(row) for row in page.rows]
    return Page(items=items, next_cursor=page.next_cursor)


async def join_waitlist(
    session: AsyncSession, scope: ClinicScope, request: WaitlistEntryCreate
) -> WaitlistEntryRead:
    """Replace the patient's entry for the same professional, service and appointment."""
    patient_id = resolve_patient_id(scope, None)
    request_hash = hash_request(scope, request, patient_id)
    entry = await find_repeated_row(session, WaitlistEntry, request, request_hash)
    if entry is None:
        await _check_request(session, scope, request)
        await acquire_lock(session, f"waitlist:{patient_id}")
        await _close_matching_entries(session, scope, request)
        entry = WaitlistEntry(
            id=request.id or uuid4(),
            request_hash=request_hash,
            clinic_id=scope.clinic_id,
            patient_id=patient_id,
            professional_id=request.professional_id,
            service_id=request.service_id,
            appointment_id=request.appointment_id,
            weekdays=sorted(set(request.weekdays)),
            periods=request.periods,
            expires_at=get_now() + timedelta(days=PATIENT_BOOKING_WINDOW_DAYS),
        )
        session.add(entry)
    row = (await session.exec(_ENTRIES.where(WaitlistEntry.id == entry.id))).one()
    return WaitlistEntryRead.model_validate(row)


async def leave_waitlist(session: AsyncSession, scope: ClinicScope, entry_id: UUID) -> None:
    entry = await lock_row(session, scope, WaitlistEntry, entry_id)
    entry.closed_at = entry.closed_at or get_now()


async def _check_request(
    session: AsyncSession, scope: ClinicScope, request: WaitlistEntryCreate
) -> None:
    professional = await get_row(session, scope, Professional, request.professional_id)
    await get_offered_service(session, professional, request.service_id)
    if request.appointment_id is None:
        return
    appointment = await get_row(session, scope, Appointment, request.appointment_id)
    if appointment.status is not AppointmentStatus.SCHEDULED:
        raise AppointmentStatusError(status=appointment.status)
    if appointment.service_id != request.service_id:
        raise InvalidInputError("serviceId", reason="differs from the appointment's service")


async def _close_matching_entries(
    session: AsyncSession, scope: ClinicScope, request: WaitlistEntryCreate
) -> None:
    statement = update(WaitlistEntry).where(
        build_scope_condition(scope, WaitlistEntry),
        col(WaitlistEntry.professional_id) == request.professional_id,
        col(WaitlistEntry.service_id) == request.service_id,
        col(WaitlistEntry.appointment_id) == request.appointment_id,
        col(WaitlistEntry.closed_at).is_(None),
    )
    await session.exec(statement.values(closed_at=get_now()))
