"""Birth dates as spreadsheets save them."""

import re
from datetime import date
from functools import cache

from babel.dates import get_month_names

from prontia.i18n import Locale
from prontia.patient_import.errors import (
    InvalidImportDateError,
    MonthFirstDatesError,
    NumericImportDateError,
)
from prontia.patient_import.text import build_comparison_key
from prontia.patients.service import check_birth_date
from prontia.schemas import MIN_YEAR

_MONTH_COUNT = 12
_OPTIONAL_TIME = r"(?:[ T]\d{1,2}:\d{2}(?::\d{2}(?:\.\d+)?)?)?"
_YEAR_LAST_PATTERN = re.compile(
    rf"(?P<day>\d\d?)[/.-](?P<month>\d\d?)[/.-](?P<year>\d{{4}}|\d\d){_OPTIONAL_TIME}"
)
_YEAR_FIRST_PATTERN = re.compile(
    rf"(?P<year>\d{{4}})[/.-](?P<month>\d\d?)[/.-](?P<day>\d\d?){_OPTIONAL_TIME}"
)
# These two match a comparison key, in which each separator is one space.
_DAY_AND_MONTH_NAME_PATTERN = re.compile(
    r"(?P<day>\d\d?)o? (?:de )?(?P<month>[a-z]+) (?:de )?(?P<year>\d{4}|\d\d)"
)
_MONTH_NAME_AND_DAY_PATTERN = re.compile(r"(?P<month>[a-z]+) (?P<day>\d\d?) (?P<year>\d{4})")


def parse_birth_date(text: str, today: date) -> date:
    """Read a day-first or ISO date. A two-digit year is the latest that is not in the future."""
    # 10384 can be a spreadsheet's serial date, or 01/03/84 without its separators.
    if text.isdecimal():
        raise NumericImportDateError
    match = _match_date(text)
    if match is None:
        raise InvalidImportDateError
    year, month, day = int(match["year"]), _parse_month(match["month"]), int(match["day"])
    if len(match["year"]) == 2:
        is_future = (2000 + year, month, day) > (today.year, today.month, today.day)
        year += 1900 if is_future else 2000
    try:
        birth_date = date(year, month, day)
    except ValueError as error:
        raise InvalidImportDateError from error
    if year < MIN_YEAR:
        raise InvalidImportDateError
    check_birth_date(birth_date, today)
    return birth_date


def check_day_first(texts_by_row_number: dict[int, str]) -> None:
    """Reject a month-first file, in which dates such as 03/04/1990 would be misread silently."""
    day_first_count = 0
    month_first_row_numbers = []
    for row_number, text in texts_by_row_number.items():
        if match := _YEAR_LAST_PATTERN.fullmatch(text):
            if int(match["day"]) > _MONTH_COUNT:
                day_first_count += 1
            elif int(match["month"]) > _MONTH_COUNT:
                month_first_row_numbers.append(row_number)
    # A single such date is a typing error, which its own row reports.
    if len(month_first_row_numbers) > max(day_first_count, 1):
        row_number = month_first_row_numbers[0]
        raise MonthFirstDatesError(row=row_number, value=texts_by_row_number[row_number])


def _match_date(text: str) -> re.Match[str] | None:
    if match := _YEAR_LAST_PATTERN.fullmatch(text) or _YEAR_FIRST_PATTERN.fullmatch(text):
        return match
    key = build_comparison_key(text)
    return _DAY_AND_MONTH_NAME_PATTERN.fullmatch(key) or _MONTH_NAME_AND_DAY_PATTERN.fullmatch(key)


def _parse_month(text: str) -> int:
    month = int(text) if text.isdecimal() else _get_months_by_name().get(text)
    if month is None:
        raise InvalidImportDateError
    return month


@cache
def _get_months_by_name() -> dict[str, int]:
    """Index each locale's month names, and their prefixes of three or more letters."""
    return {
        build_comparison_key(name[:length]): month
        for locale in Locale
        for month, name in get_month_names(locale=locale).items()
        for length in range(3, len(name) + 1)
    }
