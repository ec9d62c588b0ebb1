"""Free slots for staff, who choose any duration instead of a service's own."""

from datetime import date, timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.agenda.schemas import SlotSuggestionQuery, SlotSuggestionsRead
from prontia.clinics.models import Professional
from prontia.clock import get_day_end, get_day_start
from prontia.patients.models import Patient
from prontia.queries import get_row
from prontia.scheduling.intervals import Interval
from prontia.scheduling.schedule import load_schedule
from prontia.scheduling.schemas import SlotRead
from prontia.scope import ClinicScope

SEARCH_WEEK_COUNT = 8


async def suggest_slots(
    session: AsyncSession, scope: ClinicScope, query: SlotSuggestionQuery
) -> SlotSuggestionsRead:
    professional = await get_row(session, scope, Professional, query.professional_id)
    if query.patient_id is not None:
        await get_row(session, scope, Patient, query.patient_id)
    timezone = scope.timezone
    duration = timedelta(minutes=query.duration_minutes)

    for week_index in range(SEARCH_WEEK_COUNT):
        dates = _list_week_dates(query.date + timedelta(weeks=week_index))
        schedule = await load_schedule(
            session,
            professional,
            timezone,
            Interval(get_day_start(dates[0], timezone), get_day_end(dates[-1], timezone)),
            patient_id=query.patient_id,
            ignored_appointment_id=query.appointment_id,
        )
        for local_date in dates:
            if intervals := schedule.list_slots(local_date, duration):
                slots = [SlotRead(start=start, end=end) for start, end in intervals]
                return SlotSuggestionsRead(date=local_date, slots=slots)
    return SlotSuggestionsRead(date=query.date, slots=[])


def _list_week_dates(start_date: date) -> list[date]:
    return [start_date + timedelta(days=day_offset) for day_offset in range(7)]
