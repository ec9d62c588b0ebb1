import pytest

from tests.support.billing import SLIP_DIGITS, SLIP_LINE, create_title, pay_title, send_slip
from tests.support.responses import get_error

# The due factor and the amount are both 0.
BLANK_SLIP_LINE = "00190.00009 01149.718601 68524.522114 1 00000000000000"


@pytest.fixture
def matching_title(staff, patient):
    return create_title(staff, patient.patient_id, amount="1026.56")


def test_slip_is_stored_as_digits(staff, matching_title):
    assert send_slip(staff, matching_title, f" {SLIP_LINE}\n").json()["slipLine"] == SLIP_DIGITS


def test_slip_for_another_amount_is_rejected_with_both_amounts(staff, title):
    response = send_slip(staff, title)

    assert get_error(response) == (422, "slip_amount_mismatch")
    assert response.json()["values"] == {"amount": "1026.56", "balance": "250.50"}


def test_slip_without_an_amount_matches_any_balance(staff, title):
    assert send_slip(staff, title, BLANK_SLIP_LINE).status_code == 200


@pytest.mark.parametrize(
    ("slip_line", "code"),
    [
        ("", "slip_length"),
        (SLIP_DIGITS[:-1], "slip_length"),
        (SLIP_DIGITS.replace("0", "O"), "slip_length"),
        (SLIP_DIGITS.replace("2", "\N{SUPERSCRIPT TWO}"), "slip_length"),
        (SLIP_DIGITS[:-1] + "7", "slip_check_digit"),
        ("836200000005 667800481000 180975657313 001589636081", "slip_is_utility_bill"),
    ],
)
def test_invalid_slip_line_is_rejected_with_the_field_name(staff, title, slip_line, code):
    response = send_slip(staff, title, slip_line)

    assert (*get_error(response), response.json()["field"]) == (422, code, "slipLine")


def test_paid_title_accepts_no_slip(staff, matching_title):
    pay_title(staff, matching_title)

    assert get_error(send_slip(staff, matching_title)) == (409, "title_not_open")


@pytest.mark.parametrize(
    ("slip_line", "expected"),
    [
        (SLIP_LINE, {"amount": "1026.56", "dueDate": "2025-02-22", "matchesBalance": False}),
        (BLANK_SLIP_LINE, {"amount": None, "dueDate": None, "matchesBalance": True}),
    ],
)
def test_preview_decodes_the_line(staff, title, slip_line, expected):
    response = staff.get(f"/titles/{title['id']}/slip/preview", params={"slipLine": slip_line})

    assert response.json() == {"bankCode": "001"} | expected


@pytest.mark.parametrize(("amount", "needs_new_slip"), [("26.56", True), ("1026.56", False)])
def test_payment_clears_the_slip(staff, matching_title, amount, needs_new_slip):
    send_slip(staff, matching_title)

    title = pay_title(staff, matching_title, amount=amount)

    assert (title["slipLine"], title["needsNewSlip"]) == (None, needs_new_slip)


def test_registering_a_slip_resets_needs_new_slip(staff, matching_title):
    send_slip(staff, matching_title)
    pay_title(staff, matching_title, amount="26.56")

    assert send_slip(staff, matching_title, BLANK_SLIP_LINE).json()["needsNewSlip"] is False


def test_cancelled_title_has_no_slip_or_pix_payload(staff, matching_title):
    send_slip(staff, matching_title)

    title = staff.post(f"/titles/{matching_title['id']}/cancel").json()

    assert (title["slipLine"], title["pixPayload"]) == (None, None)
