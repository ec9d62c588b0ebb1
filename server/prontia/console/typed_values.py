"""Conversion between the text that people type and the values that the schemas take."""

import re
from collections.abc import Iterable
from datetime import time

from prontia.clinics.schemas import WorkingInterval, sort_intervals
from prontia.console.errors import InvalidAmountError

# A lone separator before three digits ("1.234") matches none of these: it is ambiguous.
_AMOUNT_PATTERNS = [
    re.compile(r"(?P<units>[0-9]+)([.,](?P<cents>[0-9]{0,2}))?"),
    re.compile(r"(?P<units>[0-9]{1,3}(\.[0-9]{3})+),(?P<cents>[0-9]{0,2})"),
    re.compile(r"(?P<units>[0-9]{1,3}(,[0-9]{3})+)\.(?P<cents>[0-9]{0,2})"),
]
_TIME = r"([0-9]{1,2})(?:[:.h]([0-9]{2}))?h?"
_INTERVAL_PATTERN = re.compile(rf"{_TIME}(?:-|–|a|as|às|to){_TIME}")
_INTERVAL_SEPARATOR = re.compile(r"[,;/]| (?:and|e|y) ")


def parse_amount(text: str) -> str:
    """Return the decimal string of an amount such as '50,50' or 'R$ 1.234,56'."""
    number = re.sub(r"R\$|\s", "", text, flags=re.IGNORECASE)
    for pattern in _AMOUNT_PATTERNS:
        if match := pattern.fullmatch(number):
            return f"{re.sub('[.,]', '', match['units'])}.{match['cents'] or 0}"
    raise InvalidAmountError


def parse_coordinate(text: str) -> str:
    return text.replace(",", ".").replace("\N{MINUS SIGN}", "-")


def parse_working_day(weekday: int, text: str) -> list[WorkingInterval]:
    """Read '08:00-12:00, 13:00-18:00' or '8h às 12h e 13h30 às 18h', or raise ValueError."""
    intervals = []
    for part in filter(str.strip, _INTERVAL_SEPARATOR.split(text.lower())):
        match = _INTERVAL_PATTERN.fullmatch("".join(part.split()))
        if match is None:
            raise ValueError(f"{part!r} is not an interval such as '08:00-12:00'")
        start_hour, start_minute, end_hour, end_minute = map(int, match.groups(default="0"))
        start, end = time(start_hour, start_minute), time(end_hour, end_minute)
        intervals.append(WorkingInterval(weekday=weekday, start=start, end=end))
    return sort_intervals(intervals)


def format_working_day(weekday: int, intervals: Iterable[WorkingInterval]) -> str:
    return ", ".join(
        f"{interval.start:%H:%M}–{interval.end:%H:%M}"
        for interval in intervals
        if interval.weekday == weekday
    )
