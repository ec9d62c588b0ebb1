from uuid import uuid4

import pytest

from tests.support.appointments import book_appointment
from tests.support.plans import (
    create_plan,
    get_plan,
    send_action,
    send_completion,
    send_edit,
    send_plan,
)
from tests.support.responses import get_error, get_item_values

STAFF_ACTIONS = ["quote", "cancel", "contract", "titles"]
TERMS = {"installmentCount": 1, "firstDueDate": "2027-04-01"}


def send_valid_action(member, plan, action):
    """The request holds the required fields of every action."""
    quote_document_id = plan["quoteDocumentId"] or str(uuid4())
    request = TERMS | {"quoteDocumentId": quote_document_id, "templateId": str(uuid4())}
    return send_action(member, plan, action, request)


def test_patient_lists_no_draft(patient, draft_plan, proposed_plan, approved_plan):
    assert sorted(get_item_values(patient.get("/plans"), "status")) == ["approved", "proposed"]


def test_patient_cannot_read_draft(patient, draft_plan):
    assert get_plan(patient, draft_plan)["code"] == "not_found"


@pytest.mark.parametrize("action", ["approve", "decline"])
def test_decision_does_not_reveal_draft(patient, draft_plan, action):
    assert get_error(send_valid_action(patient, draft_plan, action)) == (404, "not_found")


def test_patient_sees_cancelled_plan_only_if_it_was_approved(
    staff, patient, draft_plan, approved_plan
):
    send_action(staff, draft_plan, "cancel")
    send_action(staff, approved_plan, "cancel")

    assert get_item_values(patient.get("/plans"), "id") == [approved_plan["id"]]


@pytest.mark.parametrize(
    ("filters", "expected_statuses"),
    [({"isActive": True}, ["approved"]), ({"status": "draft"}, ["draft"])],
)
def test_list_filters_by_status(staff, draft_plan, approved_plan, filters, expected_statuses):
    assert get_item_values(staff.get("/plans", params=filters), "status") == expected_statuses


def test_list_filters_by_patient(clinic, staff, other_patient, draft_plan):
    create_plan(staff, book_appointment(other_patient, clinic, "2027-03-04T10:00:00-03:00"))

    response = staff.get("/plans", params={"patientId": other_patient.patient_id})

    assert get_item_values(response, "patientName") == ["Bruno Costa"]


@pytest.mark.parametrize(
    ("member_name", "plan_name", "expected_flags"),
    [
        ("staff", "draft_plan", {"canEdit", "canQuote", "canCancel"}),
        ("staff", "proposed_plan", {"canEdit", "canApprove", "canCancel"}),
        (
            "staff",
            "approved_plan",
            {"canCompleteItems", "canIssueContract", "canBill", "canCancel"},
        ),
        ("patient", "proposed_plan", {"canApprove"}),
        ("patient", "approved_plan", set()),
    ],
)
def test_response_reports_allowed_actions(request, member_name, plan_name, expected_flags):
    plan = get_plan(request.getfixturevalue(member_name), request.getfixturevalue(plan_name))

    assert {field for field, value in plan.items() if value is True} == expected_flags


@pytest.mark.parametrize("action", STAFF_ACTIONS)
def test_patient_cannot_take_staff_action(patient, approved_plan, action):
    assert get_error(send_valid_action(patient, approved_plan, action)) == (403, "forbidden")


def test_patient_cannot_edit_plan(patient, proposed_plan):
    assert get_error(send_edit(patient, proposed_plan)) == (403, "forbidden")


def test_unrelated_member_reads_nothing(unrelated_member, patient, proposed_plan):
    response = unrelated_member.get("/plans", params={"patientId": patient.patient_id})

    assert response.json()["items"] == []
    assert get_plan(unrelated_member, proposed_plan)["code"] == "not_found"


def test_unrelated_member_cannot_preview_installments(unrelated_member, approved_plan):
    response = unrelated_member.get(f"/plans/{approved_plan['id']}/installments", params=TERMS)

    assert response.status_code in (403, 404)


def test_unrelated_member_cannot_create_plan(unrelated_member, appointment):
    assert send_plan(unrelated_member, appointment).status_code in (403, 404)


def test_unrelated_member_cannot_edit_plan(unrelated_member, proposed_plan):
    assert send_edit(unrelated_member, proposed_plan).status_code in (403, 404)


def test_unrelated_member_cannot_complete_item(unrelated_member, approved_plan):
    assert send_completion(unrelated_member, approved_plan, 0).status_code in (403, 404)


@pytest.mark.parametrize("action", [*STAFF_ACTIONS, "approve", "decline"])
def test_unrelated_member_changes_nothing(staff, unrelated_member, proposed_plan, action):
    response = send_valid_action(unrelated_member, proposed_plan, action)

    assert response.status_code in (403, 404)
    assert get_plan(staff, proposed_plan) == proposed_plan
