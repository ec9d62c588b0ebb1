from collections import Counter
from functools import partial
from uuid import uuid4

import pytest

from tests.support.plans import (
    XRAY,
    approve_plan,
    create_plan,
    get_plan,
    send_action,
    send_completion,
)
from tests.support.responses import get_error, get_item_values, send_concurrently

TERMS = {"installmentCount": 3, "firstDueDate": "2028-01-31"}


@pytest.fixture
def plan(staff, appointment):
    return approve_plan(staff, create_plan(staff, appointment, [XRAY | {"unitPrice": "559.30"}]))


def send_billing(staff, plan, **fields):
    return send_action(staff, plan, "titles", TERMS | fields)


def send_preview(staff, plan, **fields):
    return staff.get(f"/plans/{plan['id']}/installments", params=TERMS | fields)


@pytest.mark.parametrize("send_request", [send_preview, send_billing])
def test_installments_sum_exactly_and_fall_monthly(staff, plan, send_request):
    response = send_request(staff, plan)

    assert get_item_values(response, "amount") == ["186.44", "186.43", "186.43"]
    assert get_item_values(response, "dueDate") == ["2028-01-31", "2028-02-29", "2028-03-31"]


def test_preview_creates_no_title(staff, plan):
    send_preview(staff, plan)

    assert get_plan(staff, plan)["titles"] == []


@pytest.mark.parametrize("send_request", [send_preview, send_billing])
@pytest.mark.parametrize("installment_count", [0, 61])
def test_installment_count_is_bounded(staff, plan, send_request, installment_count):
    response = send_request(staff, plan, installmentCount=installment_count)

    assert (response.status_code, response.json()["field"]) == (422, "installmentCount")


@pytest.mark.parametrize("plan_name", ["draft_plan", "proposed_plan"])
def test_unapproved_plan_cannot_be_billed(request, staff, plan_name):
    response = send_billing(staff, request.getfixturevalue(plan_name))

    assert get_error(response) == (409, "plan_status_conflict")


def test_done_plan_can_be_billed(staff, plan):
    send_completion(staff, plan, 0)

    assert send_billing(staff, plan).status_code == 201


def test_free_plan_cannot_be_billed(staff, appointment):
    plan = approve_plan(staff, create_plan(staff, appointment, [XRAY | {"unitPrice": "0"}]))

    assert (plan["canBill"], send_billing(staff, plan).status_code) == (False, 422)


def test_second_billing_is_rejected(staff, plan):
    send_billing(staff, plan)

    assert get_error(send_billing(staff, plan)) == (409, "plan_has_titles")
    assert get_plan(staff, plan)["canBill"] is False


def test_repeated_request_returns_stored_titles(staff, plan):
    request_id = str(uuid4())
    title_ids = get_item_values(send_billing(staff, plan, id=request_id), "id")

    assert get_item_values(send_billing(staff, plan, id=request_id), "id") == title_ids


def test_one_of_eight_simultaneous_requests_bills(staff, plan):
    responses = send_concurrently([partial(send_billing, staff, plan)] * 8)

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 7}
    assert len(get_plan(staff, plan)["titles"]) == 3


def test_plan_can_be_billed_again_after_its_titles_are_cancelled(staff, plan):
    [title_id] = get_item_values(send_billing(staff, plan, installmentCount=1), "id")
    staff.post(f"/titles/{title_id}/cancel")

    response = send_billing(staff, plan, installmentCount=2)

    assert get_item_values(response, "amount") == ["279.65", "279.65"]


def test_cancelling_plan_keeps_and_lists_only_titles_with_payments(staff, plan):
    first_id, second_id = get_item_values(send_billing(staff, plan, installmentCount=2), "id")
    staff.post(f"/titles/{first_id}/payments", {"amount": "10.00", "paymentMethod": "pix"})

    cancelled_plan = send_action(staff, plan, "cancel").json()

    assert [title["id"] for title in cancelled_plan["titles"]] == [first_id]
    assert staff.get(f"/titles/{second_id}").json()["status"] == "cancelled"
