from collections import Counter
from functools import partial
from uuid import uuid4

import pytest

from prontia.audit.models import AuditEvent
from tests.support.billing import get_title, pay_title, send_payment, send_reversal
from tests.support.responses import get_error, send_concurrently


def test_full_payment_marks_the_title_paid_today(staff, title):
    paid_title = pay_title(staff, title)

    assert (paid_title["status"], paid_title["paidAt"]) == ("paid", "2027-03-01")


def test_partial_payment_reduces_the_balance(staff, title):
    result = pay_title(staff, title, amount="200.00")

    assert (result["status"], result["balance"], result["paidAt"]) == ("open", "50.50", None)


def test_title_is_paid_on_its_latest_payment_date(staff, title):
    pay_title(staff, title, amount="200.00", paidAt="2027-02-20")

    assert pay_title(staff, title, amount="50.50", paidAt="2027-02-10")["paidAt"] == "2027-02-20"


def test_interest_leaves_the_balance_unchanged(staff, title):
    result = pay_title(staff, title, amount="200.00", interestAmount="12.30")

    assert (result["balance"], result["payments"][0]["interestAmount"]) == ("50.50", "12.30")


def test_payment_records_who_received_it(payment):
    assert payment["receivedByName"] == "Paula Nunes"


@pytest.mark.parametrize(
    ("field", "value", "code"),
    [
        ("amount", "250.51", "payment_exceeds_balance"),
        ("amount", "0.00", "invalid_input"),
        ("interestAmount", "-1.00", "invalid_input"),
        ("paidAt", "2027-03-02", "payment_date_in_future"),
        ("paymentMethod", "cheque", "invalid_input"),
    ],
)
def test_invalid_payment_is_rejected_with_the_field_name(staff, title, field, value, code):
    response = send_payment(staff, title, **{field: value})

    assert (*get_error(response), response.json()["field"]) == (422, code, field)


@pytest.mark.usefixtures("payment")
def test_paid_title_accepts_no_payment(staff, title):
    assert get_error(send_payment(staff, title)) == (409, "title_not_open")


def test_cancelled_title_accepts_no_payment(staff, title):
    staff.post(f"/titles/{title['id']}/cancel")

    assert get_error(send_payment(staff, title)) == (409, "title_not_open")


def test_concurrent_copies_of_a_request_record_one_payment(staff, title):
    responses = send_concurrently([partial(send_payment, staff, title, id=str(uuid4()))] * 5)

    assert [response.status_code for response in responses] == [201] * 5
    assert len(get_title(staff, title)["payments"]) == 1


def test_payment_id_cannot_be_reused_for_another_amount(staff, title):
    payment_id = str(uuid4())
    pay_title(staff, title, id=payment_id, amount="10.00")

    response = send_payment(staff, title, id=payment_id, amount="20.00")

    assert get_error(response) == (409, "id_conflict")


def test_concurrent_payments_never_exceed_the_balance(staff, title):
    responses = send_concurrently([partial(send_payment, staff, title, amount="100.00")] * 10)

    assert Counter(response.status_code for response in responses) == {201: 2, 422: 8}
    assert get_title(staff, title)["balance"] == "50.50"


def test_reversal_reopens_the_title(manager, payment):
    title = send_reversal(manager, payment).json()

    assert (title["status"], title["balance"], title["paidAt"]) == ("open", "250.50", None)


def test_concurrent_reversals_restore_the_amount_once(manager, title):
    [payment] = pay_title(manager, title, amount="50.00")["payments"]
    pay_title(manager, title, amount="200.00")

    responses = send_concurrently([partial(send_reversal, manager, payment)] * 4)

    assert [response.json()["balance"] for response in responses] == ["50.50"] * 4


def test_payment_reversed_by_another_manager_is_a_conflict(clinic, manager, payment):
    send_reversal(clinic.create_member("manager"), payment)

    assert get_error(send_reversal(manager, payment)) == (409, "payment_reversed")


def test_reversal_requires_a_manager(staff, payment):
    assert payment["canReverse"] is False
    assert get_error(send_reversal(staff, payment)) == (403, "forbidden")


def test_reversal_requires_a_reason(manager, payment):
    assert get_error(send_reversal(manager, payment, reason=" ")) == (422, "invalid_input")


def test_reversal_reason_is_hidden_from_the_patient(manager, patient, title, payment):
    send_reversal(manager, payment, reason="Cheque devolvido")

    assert get_title(manager, title)["payments"][0]["reversalReason"] == "Cheque devolvido"
    assert "reversalReason" not in get_title(patient, title)["payments"][0]


def test_payment_and_reversal_are_audited(database, manager, payment):
    send_reversal(manager, payment)

    events = database.list_rows(AuditEvent, entity_id=payment["id"])
    assert {(event.action, event.user_name) for event in events} == {
        ("created", "Paula Nunes"),
        ("reversed", "Helena Dias"),
    }
