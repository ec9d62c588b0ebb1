"""The server's clock, and conversions between instants and clinic dates."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def get_now() -> datetime:
    return datetime.now(UTC)


def get_local_date(instant: datetime, timezone: ZoneInfo) -> date:
    return instant.astimezone(timezone).date()


def get_today(timezone: ZoneInfo) -> date:
    return get_local_date(get_now(), timezone)


def get_instant(local_date: date, local_time: time, timezone: ZoneInfo) -> datetime:
    """Return the instant in UTC, where arithmetic is unaffected by daylight saving time."""
    return datetime.combine(local_date, local_time, timezone).astimezone(UTC)


def get_day_start(local_date: date, timezone: ZoneInfo) -> datetime:
    return get_instant(local_date, time.min, timezone)


def get_day_end(local_date: date, timezone: ZoneInfo) -> datetime:
    """Return the exclusive end of `local_date`."""
    return get_day_start(local_date + timedelta(days=1), timezone)
