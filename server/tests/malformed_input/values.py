"""Malformed and boundary values, by the JSON Schema type or format of the field they replace."""

import json
from base64 import urlsafe_b64encode

from hypothesis import strategies

from tests.support.documents import draw_signature

IMAGE = draw_signature()
NIL_UUID = "00000000-0000-0000-0000-000000000000"

WRONG_TYPES = [None, True, "", 0, [], {}, [None], json.loads("[" * 200 + "]" * 200)]
TEXTS = [
    "\x00",
    "a\x00b",
    "\ud800",
    " ",
    "%_\\",
    "<b>&",
    "{0}",
    "a\r\nb",
    "\u0301",
    "🦷",
    "a" * 20_000,
]
NUMBERS = [-1, 0, 0.001, 2**15, 2**31, 2**63, 10**400, 1e308, float("nan"), float("-inf")]
DECIMALS = ["NaN", "sNaN", "Infinity", "-0", "1e999999", "0e-999999", "99999999.99", "0.005"]
DATES = ["0001-01-01", "1900-01-01", "2199-12-31", "9999-12-31", "2027-02-30", "9999-12", "1900-01"]
INSTANTS = [
    f"{date}T00:00:00{offset}" for date in DATES for offset in ("Z", "+23:59", "-23:59", "")
]
CURSORS = [
    urlsafe_b64encode(json.dumps([value, NIL_UUID]).encode()).decode()
    for value in ["\x00", "\ud800", None, 2**63, "9999-12-31", "0001-01-01T00:00:00+23:59"]
]

_VALUES_BY_KIND = {
    "cursor": CURSORS + TEXTS,
    "uuid": [NIL_UUID, "\x00"],
    "date": DATES,
    "date-time": INSTANTS,
    "integer": NUMBERS,
    "number": NUMBERS + DECIMALS,
    "string": TEXTS + DATES[-2:],
    "array": [[value] for value in NUMBERS + TEXTS] + [[1] * 5_000],
    "object": [{text: text} for text in TEXTS],
}


def build_strategy(kind):
    if kind == "file":
        return strategies.integers(0, len(IMAGE)).map(lambda length: IMAGE[:length])
    return strategies.sampled_from(_VALUES_BY_KIND.get(kind, []) + WRONG_TYPES)
