from uuid import uuid4

import pytest

from tests.support.plans import FILLING, XRAY, create_plan, get_plan, send_edit, send_plan
from tests.support.responses import get_error, get_item_values


def test_new_plan_is_a_draft_with_its_total(draft_plan):
    assert (draft_plan["status"], draft_plan["total"]) == ("draft", "250.50")
    assert [item["subtotal"] for item in draft_plan["items"]] == ["200.00", "50.50"]


def test_total_has_no_floating_point_error(staff, appointment):
    items = [XRAY | {"qty": 3, "unitPrice": 0.1}, XRAY | {"qty": 7, "unitPrice": "79.9"}]

    assert create_plan(staff, appointment, items)["total"] == "559.60"


@pytest.mark.parametrize(
    ("fields", "expected_title"),
    [
        ({"title": "Reabilitação"}, "Reabilitação"),
        ({}, "Restauração"),
        ({"items": []}, "Plano de tratamento"),
    ],
)
def test_title_is_optional(staff, appointment, fields, expected_title):
    assert create_plan(staff, appointment, **fields)["title"] == expected_title


def test_teeth_are_sorted_without_duplicates(staff, appointment):
    plan = create_plan(staff, appointment, [FILLING | {"teeth": [48, 11, 48]}])

    assert plan["items"][0]["teeth"] == [11, 48]


@pytest.mark.parametrize("tooth", [10, 19, 20, 29, 30, 39, 40, 49, 55])
def test_number_outside_fdi_chart_is_rejected(staff, appointment, tooth):
    response = send_plan(staff, appointment, [XRAY, FILLING | {"teeth": [tooth]}])

    assert get_error(response) == (422, "invalid_tooth")
    assert response.json()["field"] == "items.1.teeth"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("qty", 0),
        ("qty", 1.5),
        ("qty", 10_000),
        ("unitPrice", "-1.00"),
        ("unitPrice", "1.005"),
        ("unitPrice", "NaN"),
        ("procedure", " "),
        ("description", "a\x00"),
    ],
)
def test_invalid_item_names_its_field(staff, appointment, field, value):
    response = send_plan(staff, appointment, [FILLING | {field: value}])

    assert (response.status_code, response.json()["field"]) == (422, f"items.0.{field}")


@pytest.mark.parametrize(("item_count", "expected_status"), [(200, 201), (201, 422)])
def test_plan_holds_at_most_200_items(staff, appointment, item_count, expected_status):
    assert send_plan(staff, appointment, [XRAY] * item_count).status_code == expected_status


def test_total_above_limit_is_rejected(staff, appointment):
    response = send_plan(staff, appointment, [FILLING | {"unitPrice": "99999999.99"}])

    assert get_error(response) == (422, "plan_total_too_large")


def test_repeated_create_stores_one_plan(staff, appointment):
    request_id = str(uuid4())
    first_plan = create_plan(staff, appointment, id=request_id)

    assert create_plan(staff, appointment, id=request_id) == first_plan
    assert get_item_values(staff.get("/plans"), "id") == [request_id]


def test_same_id_with_other_items_is_a_conflict(staff, appointment):
    plan = create_plan(staff, appointment, id=str(uuid4()))

    assert get_error(send_plan(staff, appointment, [XRAY], id=plan["id"])) == (409, "id_conflict")


def test_edit_replaces_items_and_total(staff, draft_plan):
    edited_plan = send_edit(staff, draft_plan).json()

    assert [item["procedure"] for item in edited_plan["items"]] == ["Radiografia"]
    assert edited_plan["total"] == "50.50"


def test_edit_withdraws_quote_and_returns_to_draft(staff, patient, proposed_plan):
    edited_plan = send_edit(staff, proposed_plan).json()

    assert (edited_plan["status"], edited_plan["quoteDocumentId"]) == ("draft", None)
    assert patient.get(f"/documents/{proposed_plan['quoteDocumentId']}").status_code == 404


def test_edit_without_changes_keeps_quote(staff, proposed_plan):
    send_edit(staff, proposed_plan, [FILLING, XRAY])

    assert get_plan(staff, proposed_plan) == proposed_plan


def test_approved_plan_cannot_be_edited(staff, approved_plan):
    assert get_error(send_edit(staff, approved_plan)) == (409, "plan_status_conflict")
