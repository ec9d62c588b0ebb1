"""Text that the server shows to users: in PDFs, mail and the console."""

from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from zoneinfo import ZoneInfo

from babel import dates, numbers


class Locale(StrEnum):
    PT = "pt"
    EN = "en"
    ES = "es"


_CURRENCY_PREFIXES = {Locale.PT: "R$\u00a0", Locale.EN: "R$", Locale.ES: "R$\u00a0"}
_SHORT_DATE_PATTERNS = {Locale.PT: "dd/MM/y", Locale.EN: "MMM d, y", Locale.ES: "dd/MM/y"}


@dataclass(frozen=True, kw_only=True)
class Message:
    """One text in every language, with `str.format` placeholders."""

    en: str
    pt: str
    es: str

    def translate(self, locale: Locale, **values: object) -> str:
        template: str = getattr(self, locale)
        return template.format(**values)


def format_money(amount: Decimal, locale: Locale) -> str:
    return _CURRENCY_PREFIXES[locale] + numbers.format_decimal(amount, "#,##0.00", locale)


def format_date(calendar_date: date, locale: Locale) -> str:
    return dates.format_date(calendar_date, _SHORT_DATE_PATTERNS[locale], locale)


def format_long_date(calendar_date: date, locale: Locale) -> str:
    return dates.format_date(calendar_date, "long", locale)


def format_instant(instant: datetime, timezone: ZoneInfo, locale: Locale) -> str:
    local_instant = instant.astimezone(timezone)
    return f"{format_date(local_instant.date(), locale)}, {local_instant:%H:%M}"
