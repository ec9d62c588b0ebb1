"""The job that offers freed time to the waiting list."""

from datetime import datetime, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from prontia.clinics.models import Clinic, Professional, Service
from prontia.clock import get_day_end, get_day_start, get_local_date, get_now
from prontia.notifications.models import NotificationKind
from prontia.scheduling.intervals import Interval
from prontia.scheduling.models import Appointment
from prontia.scheduling.rules import PATIENT_BOOKING_WINDOW_DAYS
from prontia.scheduling.schedule import load_schedule
from prontia.waitlist.conditions import IS_ENTRY_OPEN, ReplacedAppointment, join_entry_details
from prontia.waitlist.events import notify_offer
from prontia.waitlist.models import DayPeriod, FreedInterval, OfferStatus, SlotOffer, WaitlistEntry
from prontia.waitlist.offers import close_unavailable_offers

# A patient needs this long to see an offer and reach the clinic.
MIN_LEAD_TIME = timedelta(hours=1)
AFTERNOON_START_HOUR = 12
EVENING_START_HOUR = 18


class Candidate(NamedTuple):
    entry: WaitlistEntry
    professional: Professional
    service: Service
    replaced_appointment: Appointment | None


async def offer_freed_slots(session: AsyncSession) -> None:
    await close_unavailable_offers(session)
    await session.commit()
    statement = select(FreedInterval).limit(1).with_for_update(skip_locked=True)
    while freed := (await session.exec(statement)).first():
        clinic = await session.get_one(Clinic, freed.clinic_id)
        for candidate in await _list_candidates(session, freed):
            slots = await _list_matching_slots(session, candidate, freed, ZoneInfo(clinic.timezone))
            if slots:
                await _create_offer(session, candidate, slots[0])
        await session.delete(freed)
        await session.commit()


async def _list_candidates(session: AsyncSession, freed: FreedInterval) -> list[Candidate]:
    statement = join_entry_details(
        Select(WaitlistEntry, Professional, Service, ReplacedAppointment).select_from(WaitlistEntry)
    ).where(WaitlistEntry.clinic_id == freed.clinic_id, IS_ENTRY_OPEN)
    if freed.professional_id is not None:
        statement = statement.where(WaitlistEntry.professional_id == freed.professional_id)
    # Nobody is offered the time that they have just given up.
    statement = statement.where(col(WaitlistEntry.patient_id).is_distinct_from(freed.patient_id))
    return [Candidate(*row) for row in await session.exec(statement)]


async def _list_matching_slots(
    session: AsyncSession, candidate: Candidate, freed: FreedInterval, timezone: ZoneInfo
) -> list[Interval]:
    entry, professional, service, replaced = candidate
    duration = timedelta(minutes=service.duration_minutes)
    earliest_start = get_now() + MIN_LEAD_TIME
    latest_start = get_now() + timedelta(days=PATIENT_BOOKING_WINDOW_DAYS)
    if replaced is not None:
        duration, latest_start = replaced.end - replaced.start, min(replaced.start, latest_start)

    first_date = get_local_date(max(freed.start, earliest_start), timezone)
    last_date = get_local_date(min(freed.end, latest_start), timezone)
    schedule = await load_schedule(
        session,
        professional,
        timezone,
        Interval(get_day_start(first_date, timezone), get_day_end(last_date, timezone)),
        patient_id=entry.patient_id,
        ignored_appointment_id=entry.appointment_id,
    )
    return [
        slot
        for day_offset in range((last_date - first_date).days + 1)
        for slot in schedule.list_slots(first_date + timedelta(days=day_offset), duration)
        if earliest_start <= slot.start < latest_start
        and slot.overlaps(Interval(freed.start, freed.end))
        and _is_preferred(entry, slot.start.astimezone(timezone))
    ]


def _is_preferred(entry: WaitlistEntry, local_start: datetime) -> bool:
    is_preferred_day = not entry.weekdays or local_start.isoweekday() in entry.weekdays
    return is_preferred_day and (not entry.periods or _get_period(local_start) in entry.periods)


def _get_period(local_start: datetime) -> DayPeriod:
    if local_start.hour < AFTERNOON_START_HOUR:
        return DayPeriod.MORNING
    return DayPeriod.AFTERNOON if local_start.hour < EVENING_START_HOUR else DayPeriod.EVENING


async def _create_offer(session: AsyncSession, candidate: Candidate, slot: Interval) -> None:
    """Do nothing if the patient already has, or has declined, an offer of `slot`."""
    entry = candidate.entry
    earlier_offers = select(SlotOffer.id).where(
        SlotOffer.entry_id == entry.id,
        SlotOffer.start == slot.start,
        SlotOffer.status != OfferStatus.CLOSED,
    )
    if (await session.exec(earlier_offers)).first() is not None:
        return
    offer = SlotOffer(
        clinic_id=entry.clinic_id,
        entry_id=entry.id,
        patient_id=entry.patient_id,
        start=slot.start,
        end=slot.end,
    )
    session.add(offer)
    await notify_offer(session, offer, candidate.professional.name, NotificationKind.SLOT_OFFERED)
