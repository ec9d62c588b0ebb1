from datetime import date
from decimal import Decimal
from itertools import pairwise

import pytest
from hypothesis import given
from hypothesis import strategies as st

from prontia.billing.errors import InstallmentTooSmallError
from prontia.billing.installments import build_installments
from prontia.billing.schemas import InstallmentTerms
from tests.support.properties import SEEDED_SETTINGS

totals = st.decimals("0.60", "99999999.99", places=2)
installment_counts = st.integers(1, 60)


def split_total(total, installment_count, first_due_date=date(2027, 1, 31)):
    terms = InstallmentTerms(installment_count=installment_count, first_due_date=first_due_date)
    return build_installments(Decimal(total), terms)


def test_remainder_goes_to_the_first_installments():
    amounts = [str(installment.amount) for installment in split_total("559.30", 3)]

    assert amounts == ["186.44", "186.43", "186.43"]


def test_due_day_is_restored_after_a_shorter_month():
    due_dates = [str(installment.due_date) for installment in split_total("300.00", 3)]

    assert due_dates == ["2027-01-31", "2027-02-28", "2027-03-31"]


@pytest.mark.parametrize(("total", "installment_count"), [("0.00", 1), ("0.02", 3)])
def test_installment_below_one_cent_is_rejected(total, installment_count):
    with pytest.raises(InstallmentTooSmallError):
        split_total(total, installment_count)


@SEEDED_SETTINGS
@given(totals, installment_counts)
def test_installments_sum_to_the_total(total, installment_count):
    amounts = [installment.amount for installment in split_total(total, installment_count)]

    assert (sum(amounts), len(amounts)) == (total, installment_count)


@SEEDED_SETTINGS
@given(totals, installment_counts)
def test_installments_differ_by_at_most_one_cent(total, installment_count):
    amounts = [installment.amount for installment in split_total(total, installment_count)]

    assert max(amounts) - min(amounts) <= Decimal("0.01")


@SEEDED_SETTINGS
@given(st.dates(date(2020, 1, 1), date(2100, 1, 1)))
def test_installments_fall_in_consecutive_months(first_due_date):
    due_dates = [installment.due_date for installment in split_total("60.00", 60, first_due_date)]

    assert {(later.month - earlier.month) % 12 for earlier, later in pairwise(due_dates)} == {1}
