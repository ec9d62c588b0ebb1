"""The slots that can be booked, by day."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.clinics.models import Professional
from prontia.clock import get_day_end, get_day_start, get_today
from prontia.patients.models import Patient
from prontia.queries import get_row
from prontia.scheduling.intervals import Interval
from prontia.scheduling.models import Appointment
from prontia.scheduling.offering import get_offered_service
from prontia.scheduling.rules import PATIENT_BOOKING_WINDOW_DAYS, get_last_bookable_date
from prontia.scheduling.schedule import Schedule, load_schedule
from prontia.scheduling.schemas import (
    AvailabilityQuery,
    AvailabilityRead,
    DayAvailability,
    SlotCriteria,
    SlotQuery,
    SlotRead,
)
from prontia.scope import ClinicScope

SEARCH_BATCH_DAYS = 14


@dataclass(frozen=True)
class SlotSearch:
    """A request's SlotCriteria, after the rows that they name are loaded and checked."""

    professional: Professional
    duration: timedelta
    patient_id: UUID | None
    ignored_appointment_id: UUID | None


async def list_slots(session: AsyncSession, scope: ClinicScope, query: SlotQuery) -> list[SlotRead]:
    search = await _resolve_criteria(session, scope, query)
    [day] = await _load_days(session, scope, search, query.date, day_count=1)
    return day.slots


async def get_availability(
    session: AsyncSession, scope: ClinicScope, query: AvailabilityQuery
) -> AvailabilityRead:
    """Return one page of days. Pages are `query.day_count` days long, counted from today."""
    search = await _resolve_criteria(session, scope, query)
    today = get_today(scope.timezone)
    page_length = timedelta(days=query.day_count)
    start_date = query.start_date
    if start_date is None:
        first_free_date = await _find_first_free_date(session, scope, search, today) or today
        start_date = first_free_date - (first_free_date - today) % page_length
    has_next_page = start_date + page_length <= get_last_bookable_date(scope)
    return AvailabilityRead(
        days=list(await _load_days(session, scope, search, start_date, query.day_count)),
        previous_start_date=max(start_date - page_length, today) if start_date > today else None,
        next_start_date=start_date + page_length if has_next_page else None,
    )


async def _resolve_criteria(
    session: AsyncSession, scope: ClinicScope, criteria: SlotCriteria
) -> SlotSearch:
    professional = await get_row(session, scope, Professional, criteria.professional_id)
    service = await get_offered_service(session, professional, criteria.service_id)
    duration = timedelta(minutes=service.duration_minutes)
    patient_id = scope.patient_id
    if criteria.appointment_id is not None:
        appointment = await get_row(session, scope, Appointment, criteria.appointment_id)
        duration = appointment.end - appointment.start
        patient_id = appointment.patient_id
    elif scope.is_staff and criteria.patient_id is not None:
        patient_id = (await get_row(session, scope, Patient, criteria.patient_id)).id
    return SlotSearch(professional, duration, patient_id, criteria.appointment_id)


async def _find_first_free_date(
    session: AsyncSession, scope: ClinicScope, search: SlotSearch, today: date
) -> date | None:
    for day_offset in range(0, PATIENT_BOOKING_WINDOW_DAYS + 1, SEARCH_BATCH_DAYS):
        start_date = today + timedelta(days=day_offset)
        for day in await _load_days(session, scope, search, start_date, SEARCH_BATCH_DAYS):
            if day.slots:
                return day.date
    return None


async def _load_days(
    session: AsyncSession, scope: ClinicScope, search: SlotSearch, start_date: date, day_count: int
) -> Iterator[DayAvailability]:
    dates = [start_date + timedelta(days=day_offset) for day_offset in range(day_count)]
    schedule = await load_schedule(
        session,
        search.professional,
        scope.timezone,
        Interval(get_day_start(dates[0], scope.timezone), get_day_end(dates[-1], scope.timezone)),
        patient_id=search.patient_id,
        ignored_appointment_id=search.ignored_appointment_id,
    )
    return (_build_day(scope, schedule, local_date, search.duration) for local_date in dates)


def _build_day(
    scope: ClinicScope, schedule: Schedule, local_date: date, duration: timedelta
) -> DayAvailability:
    is_open = local_date <= get_last_bookable_date(scope) and schedule.is_working_day(local_date)
    slots = schedule.list_slots(local_date, duration) if is_open else []
    return DayAvailability(
        date=local_date,
        is_working_day=is_open,
        slots=[SlotRead(start=slot.start, end=slot.end) for slot in slots],
    )
