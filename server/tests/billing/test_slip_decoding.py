from datetime import date, timedelta
from decimal import Decimal
from string import digits

import pytest
from hypothesis import given
from hypothesis import strategies as st

from prontia.billing.errors import SlipCheckDigitError
from prontia.billing.slips import decode_slip, encode_slip_line
from tests.support.billing import SLIP_DIGITS
from tests.support.properties import SEEDED_SETTINGS

FREE_FIELD = "0000001149718606852452211"
REFERENCE_DATE = date(2027, 3, 1)

free_fields = st.text(digits, min_size=25, max_size=25)
cent_amounts = st.integers(1, 9_999_999_999)
slip_lines = st.builds(
    encode_slip_line, st.just("3419"), free_fields, st.integers(1000, 9999), cent_amounts
)


def test_encoding_reproduces_a_known_line():
    assert encode_slip_line("0019", FREE_FIELD, 1000, 102656) == SLIP_DIGITS


@pytest.mark.parametrize(
    ("due_factor", "reference_date", "expected"),
    [
        (9999, date(2025, 3, 1), date(2025, 2, 21)),
        (1000, date(2025, 2, 1), date(2025, 2, 22)),
        (1000, date(2001, 1, 1), date(2000, 7, 3)),
        (1000, date(1900, 1, 1), date(2000, 7, 3)),
        (1000, date(2049, 1, 1), date(2049, 10, 14)),
    ],
)
def test_due_factor_decodes_to_the_nearest_cycle(due_factor, reference_date, expected):
    line = encode_slip_line("0019", FREE_FIELD, due_factor, 100)

    assert decode_slip(line, reference_date).due_date == expected


# With every other digit 0, the weighted sum is twice the free field's last digit.
@pytest.mark.parametrize(("last_digit", "expected"), [("0", "1"), ("6", "1"), ("1", "9")])
def test_general_check_digit_is_1_for_remainders_0_and_1(last_digit, expected):
    assert encode_slip_line("0000", last_digit.zfill(25), 0, 0)[32] == expected


@SEEDED_SETTINGS
@given(
    free_fields,
    cent_amounts,
    st.dates(date(2001, 1, 1), date(2100, 1, 1)),
    st.integers(-4000, 4000),
)
def test_decoding_returns_the_encoded_amount_and_date(free_field, cents, due_date, offset_days):
    due_factor = ((due_date - date(1997, 10, 7)).days - 1000) % 9000 + 1000
    line = encode_slip_line("2379", free_field, due_factor, cents)

    slip = decode_slip(line, due_date + timedelta(days=offset_days))

    assert (slip.bank_code, slip.amount, slip.due_date) == ("237", Decimal(cents) / 100, due_date)


@SEEDED_SETTINGS
@given(slip_lines, st.integers(0, 32), st.integers(1, 9))
def test_error_in_any_of_the_first_33_digits_is_detected(line, index, increment):
    mistyped_line = f"{line[:index]}{(int(line[index]) + increment) % 10}{line[index + 1 :]}"

    with pytest.raises(SlipCheckDigitError):
        decode_slip(mistyped_line, REFERENCE_DATE)
