from itertools import count, cycle
from string import ascii_uppercase, digits

import pytest
from hypothesis import given
from hypothesis import strategies as st

from prontia.tax_ids import InvalidTaxIdError, format_tax_id, normalize_tax_id
from tests.support.properties import SEEDED_SETTINGS


def append_check_digit(text, weights_from_right):
    pairs = zip(reversed(text), weights_from_right, strict=False)
    total = sum((ord(character) - 48) * weight for character, weight in pairs)
    return f"{text}{total * 10 % 11 % 10}"


def build_cpf(base):
    return append_check_digit(append_check_digit(base, count(2)), count(2))


def build_cnpj(base):
    return append_check_digit(append_check_digit(base, cycle(range(2, 10))), cycle(range(2, 10)))


tax_ids = st.one_of(
    st.text(digits, min_size=9, max_size=9).map(build_cpf),
    st.text(digits, min_size=12, max_size=12).map(build_cnpj),
    st.text(digits + ascii_uppercase, min_size=12, max_size=12).map(build_cnpj),
).filter(lambda tax_id: len(set(tax_id)) > 1)


@SEEDED_SETTINGS
@given(tax_ids)
def test_formatting_and_normalizing_round_trip(tax_id):
    assert normalize_tax_id(format_tax_id(tax_id).lower()) == tax_id


@SEEDED_SETTINGS
@given(tax_ids, st.integers(1, 99))
def test_any_other_check_digits_are_rejected(tax_id, increment):
    with pytest.raises(InvalidTaxIdError):
        normalize_tax_id(f"{tax_id[:-2]}{(int(tax_id[-2:]) + increment) % 100:02}")
