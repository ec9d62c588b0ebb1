"""The 47-digit line of a bank slip (boleto): validation and decoding."""

import re
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from itertools import cycle

from prontia.billing.errors import SlipCheckDigitError, SlipIsUtilityBillError, SlipLengthError
from prontia.schemas import CENT

DUE_FACTOR_EPOCH = date(1997, 10, 7)
MIN_DUE_FACTOR = 1000
DUE_FACTOR_CYCLE_DAYS = 9000

_FIELD_NAME = "slipLine"


@dataclass(frozen=True)
class Slip:
    line: str
    bank_code: str
    # A slip may leave either of these to the payer.
    amount: Decimal | None
    due_date: date | None

    def matches_balance(self, balance: Decimal) -> bool:
        return self.amount in (None, balance)


def decode_slip(text: str, reference_date: date) -> Slip:
    """Due factors repeat every 9,000 days, so the date nearest `reference_date` is returned."""
    line = re.sub(r"[\s.-]", "", text)
    if re.fullmatch(r"8[0-9]{47}", line):
        raise SlipIsUtilityBillError(_FIELD_NAME)
    if not re.fullmatch(r"[0-9]{47}", line):
        raise SlipLengthError(_FIELD_NAME)
    free_field = line[4:9] + line[10:20] + line[21:31]
    due_factor, cents = int(line[33:37]), int(line[37:])
    if line != encode_slip_line(line[:4], free_field, due_factor, cents):
        raise SlipCheckDigitError(_FIELD_NAME)
    return Slip(
        line=line,
        bank_code=line[:3],
        amount=cents * CENT if cents else None,
        due_date=_decode_due_factor(due_factor, reference_date),
    )


def encode_slip_line(bank_and_currency: str, free_field: str, due_factor: int, cents: int) -> str:
    """Return the line with its four check digits. `free_field` is the bank's own 25 digits."""
    factor_and_cents = f"{due_factor:04}{cents:010}"
    groups = [bank_and_currency + free_field[:5], free_field[5:15], free_field[15:]]
    checked_groups = "".join(f"{group}{_compute_mod10_digit(group)}" for group in groups)
    general_digit = _compute_mod11_digit(bank_and_currency + factor_and_cents + free_field)
    return f"{checked_groups}{general_digit}{factor_and_cents}"


def _decode_due_factor(due_factor: int, reference_date: date) -> date | None:
    if due_factor < MIN_DUE_FACTOR:
        return None
    first_date = DUE_FACTOR_EPOCH + timedelta(days=due_factor)
    cycle_count = round((reference_date - first_date).days / DUE_FACTOR_CYCLE_DAYS)
    return first_date + timedelta(days=max(cycle_count, 0) * DUE_FACTOR_CYCLE_DAYS)


def _compute_mod10_digit(digits: str) -> int:
    products = _multiply_from_right(digits, [2, 1])
    return -sum(product // 10 + product % 10 for product in products) % 10


def _compute_mod11_digit(digits: str) -> int:
    remainder = sum(_multiply_from_right(digits, [2, 3, 4, 5, 6, 7, 8, 9])) % 11
    return 1 if remainder < 2 else 11 - remainder


def _multiply_from_right(digits: str, weights: list[int]) -> list[int]:
    return [int(digit) * weight for digit, weight in zip(reversed(digits), cycle(weights))]
