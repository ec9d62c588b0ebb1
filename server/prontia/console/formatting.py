"""Display formats that only the console uses."""

from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from babel.dates import get_day_names

from prontia.i18n import Locale, format_date, format_instant


def format_initials(name: str) -> str:
    """Return the first letters of the first and last names, skipping a title such as 'Dra.'."""
    words = [word for word in name.split() if not word.endswith(".")] or [name]
    return "".join(word[0] for word in words[:1] + words[1:][-1:]).upper()


def format_weekday(iso_weekday: int, locale: Locale) -> str:
    return str(get_day_names(locale=locale)[iso_weekday - 1]).capitalize()


def format_period(start: datetime, end: datetime, timezone: ZoneInfo, locale: Locale) -> str:
    """Show whole days as dates only. `end` is exclusive."""
    start, end = start.astimezone(timezone), end.astimezone(timezone)
    if start.time() == end.time() == time.min:
        dates = sorted({start.date(), end.date() - timedelta(days=1)})
        return " – ".join(format_date(local_date, locale) for local_date in dates)
    if start.date() == end.date():
        return f"{format_instant(start, timezone, locale)}–{end:%H:%M}"
    return f"{format_instant(start, timezone, locale)} – {format_instant(end, timezone, locale)}"
