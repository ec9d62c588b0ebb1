"""The readable part of an audit event's details."""

from datetime import datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

from prontia.console.messages.audit import DETAIL_VALUES
from prontia.console.messages.memberships import ROLES
from prontia.i18n import Locale, format_instant, format_money


def list_detail_texts(details: dict[str, str], timezone: ZoneInfo, locale: Locale) -> list[str]:
    """Leave out the entries, such as ids, that would tell a manager nothing."""
    texts = []
    for key, value in details.items():
        if key in ("name", "key", "template", "documentTemplate", "createdCount", "fileName"):
            texts.append(value)
        elif key == "amount":
            texts.append(format_money(Decimal(value), locale))
        elif key == "start":
            texts.append(format_instant(datetime.fromisoformat(value), timezone, locale))
        elif key == "role":
            texts.append(ROLES[value].translate(locale))
        elif key in ("status", "type") and value in DETAIL_VALUES:
            texts.append(DETAIL_VALUES[value].translate(locale))
    return texts
