from collections.abc import Iterator
from datetime import date, datetime, time, timedelta
from itertools import cycle
from math import degrees

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.database.demo.context import DemoClinic
from prontia.clock import get_instant
from prontia.geo import EARTH_RADIUS_M
from prontia.scope import ClinicScope
from prontia.timeclock.models import ClockEntry, ClockKind, RejectionReason

HISTORY_DAYS = 70
LAST_WORKING_WEEKDAY = 5
WORKDAY_TIMES = [time(8), time(12), time(13), time(17)]
REJECTION_RATE = 0.08


async def load_clock_entries(session: AsyncSession, demo: DemoClinic) -> None:
    """Only the clinician is clocked in, so the other logins can try the clock-in."""
    for login, scope in demo.scopes_by_login.items():
        if not scope.is_staff:
            continue
        instants = [
            get_instant(workday, local_time, demo.timezone)
            + timedelta(minutes=demo.random.randint(-9, 9))
            for workday in _list_past_workdays(demo)
            for local_time in WORKDAY_TIMES
        ]
        if login == "paula.nunes":
            _delay_clock_out(instants)
        if scope is demo.clinician_scope:
            instants.append(demo.now - timedelta(hours=2, minutes=21))
        session.add_all(_generate_entries(demo, scope, instants))


def _list_past_workdays(demo: DemoClinic) -> list[date]:
    dates = [demo.today + timedelta(days=offset) for offset in range(-HISTORY_DAYS, 0)]
    return [local_date for local_date in dates if local_date.isoweekday() <= LAST_WORKING_WEEKDAY]


def _delay_clock_out(instants: list[datetime]) -> None:
    """Move one evening's clock-out to the next morning, which flags the shift as too long."""
    last_morning_index = -len(WORKDAY_TIMES)
    instants[last_morning_index - 1] = instants[last_morning_index] - timedelta(minutes=2)


def _generate_entries(
    demo: DemoClinic, scope: ClinicScope, instants: list[datetime]
) -> Iterator[ClockEntry]:
    for at, kind in zip(instants, cycle(ClockKind)):
        if kind is ClockKind.IN and demo.random.random() < REJECTION_RATE:
            yield _build_entry(demo, scope, kind, at - timedelta(minutes=6), distance_m=400)
        yield _build_entry(demo, scope, kind, at, distance_m=demo.random.randint(8, 60))


def _build_entry(
    demo: DemoClinic, scope: ClinicScope, kind: ClockKind, at: datetime, distance_m: int
) -> ClockEntry:
    is_inside = distance_m <= demo.clinic.clock_radius_m
    return ClockEntry(
        clinic_id=demo.clinic.id,
        created_at=at,
        user_id=scope.user_id,
        kind=kind,
        at=at,
        lat=demo.clinic.lat + degrees(distance_m / EARTH_RADIUS_M),
        lng=demo.clinic.lng,
        accuracy_m=demo.random.randint(6, 25),
        distance_m=distance_m,
        accepted=is_inside,
        rejection_reason=None if is_inside else RejectionReason.OUTSIDE_RADIUS,
    )
