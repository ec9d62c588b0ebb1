"""The slots that can be booked, by day."""

from datetime import date, timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.clinics.models import Professional
from prontia.clock import get_day_end, get_day_start, get_today
from prontia.patients.models import Patient
from prontia.queries import get_row
from prontia.scheduling.intervals import Interval
from prontia.scheduling.models import Appointment
from prontia.scheduling.offering import get_offered_service
from prontia.scheduling.rules import PATIENT_BOOKING_WINDOW_DAYS, get_last_bookable_date
from prontia.scheduling.schedule import load_schedule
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


async def list_slots(session: AsyncSession, scope: ClinicScope, query: SlotQuery) -> list[SlotRead]:
    days = await _list_days(session, scope, query, query.date, day_count=1)
    return days[0].slots


async def get_availability(
    session: AsyncSession, scope: ClinicScope, query: AvailabilityQuery
) -> AvailabilityRead:
    """Return one page of days. Pages are `query.day_count` days long, counted from today."""
    today = get_today(scope.timezone)
    page_length = timedelta(days=query.day_count)
    start_date = query.start_date
    if start_date is None:
        first_free_date = await _find_first_free_date(session, scope, query, today) or today
        start_date = first_free_date - (first_free_date - today) % page_length
    has_next_page = start_date + page_length <= get_last_bookable_date(scope)
    return AvailabilityRead(
        days=await _list_days(session, scope, query, start_date, query.day_count),
        previous_start_date=max(start_date - page_length, today) if start_date > today else None,
        next_start_date=start_date + page_length if has_next_page else None,
    )


async def _find_first_free_date(
    session: AsyncSession, scope: ClinicScope, criteria: SlotCriteria, today: date
) -> date | None:
    for day_offset in range(0, PATIENT_BOOKING_WINDOW_DAYS + 1, SEARCH_BATCH_DAYS):
        start_date = today + timedelta(days=day_offset)
        for day in await _list_days(session, scope, criteria, start_date, SEARCH_BATCH_DAYS):
            if day.slots:
                return day.date
    return None


async def _list_days(
    session: AsyncSession,
    scope: ClinicScope,
    criteria: SlotCriteria,
    start_date: date,
    day_count: int,
) -> list[DayAvailability]:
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

    dates = [start_date + timedelta(days=day_offset) for day_offset in range(day_count)]
    schedule = await load_schedule(
        session,
        professional,
        scope.timezone,
        Interval(get_day_start(dates[0], scope.timezone), get_day_end(dates[-1], scope.timezone)),
        patient_id=patient_id,
        ignored_appointment_id=criteria.appointment_id,
    )
    last_bookable_date = get_last_bookable_date(scope)
    days = []
    for local_date in dates:
        is_open = local_date <= last_bookable_date and schedule.is_working_day(local_date)
        slots = schedule.list_slots(local_date, duration) if is_open else []
        days.append(
            DayAvailability(
                date=local_date,
                is_working_day=is_open,
                slots=[SlotRead(start=slot.start, end=slot.end) for slot in slots],
            )
        )
    return days
