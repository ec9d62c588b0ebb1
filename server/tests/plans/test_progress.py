from functools import partial
from uuid import uuid4

import pytest

from prontia.audit.models import AuditEvent
from tests.support.plans import (
    approve_plan,
    create_plan,
    get_plan,
    send_action,
    send_completion,
    send_decision,
    send_edit,
)
from tests.support.responses import get_error, get_item_values, send_concurrently


def list_procedure_documents(patient):
    return patient.get("/documents", params={"type": "procedure"})


def list_tooth_procedures(member, patient):
    return member.get(f"/patients/{patient.patient_id}/teeth")


def test_first_completed_item_starts_plan(staff, approved_plan):
    plan = send_completion(staff, approved_plan, 0).json()

    assert (plan["status"], plan["completedItemCount"]) == ("in_progress", 1)


def test_simultaneous_completion_of_all_items_finishes_plan(staff, approved_plan):
    send_concurrently([partial(send_completion, staff, approved_plan, index) for index in (0, 1)])

    assert get_plan(staff, approved_plan)["status"] == "done"


def test_completion_creates_one_procedure_document(staff, patient, approved_plan):
    send_completion(staff, approved_plan, 0)
    send_completion(staff, approved_plan, 0)

    assert get_item_values(list_procedure_documents(patient), "title") == ["Restauração"]


def test_procedure_document_names_date_and_teeth(staff, patient, approved_plan):
    send_completion(staff, approved_plan, 0)

    [document_id] = get_item_values(list_procedure_documents(patient), "id")
    assert patient.get(f"/documents/{document_id}").json()["body"].splitlines() == [
        "Realizado em 1 de março de 2027, como parte do plano “Restauração”.",
        "- Restauração, dentes 16, 26",
        "- Quantidade: 2",
    ]


@pytest.mark.parametrize("plan_name", ["draft_plan", "proposed_plan"])
def test_item_of_unapproved_plan_cannot_be_completed(request, staff, plan_name):
    response = send_completion(staff, request.getfixturevalue(plan_name), 0)

    assert get_error(response) == (409, "plan_status_conflict")


def test_item_of_cancelled_plan_cannot_be_completed(staff, approved_plan):
    send_action(staff, approved_plan, "cancel")

    assert get_error(send_completion(staff, approved_plan, 0)) == (409, "plan_status_conflict")


def test_unknown_item_is_not_found(staff, approved_plan):
    response = send_action(staff, approved_plan, f"items/{uuid4()}/complete")

    assert get_error(response) == (404, "not_found")


def test_cancelling_proposed_plan_withdraws_quote(staff, patient, proposed_plan):
    assert send_action(staff, proposed_plan, "cancel").json()["status"] == "cancelled"
    assert patient.get(f"/documents/{proposed_plan['quoteDocumentId']}").status_code == 404


def test_repeated_cancel_succeeds(staff, approved_plan):
    send_action(staff, approved_plan, "cancel")

    assert send_action(staff, approved_plan, "cancel").status_code == 200


def test_cancelled_plan_cannot_be_approved_again(staff, patient, approved_plan):
    send_action(staff, approved_plan, "cancel")

    response = send_decision(patient, approved_plan, "approve")

    assert get_error(response) == (409, "plan_status_conflict")


def test_done_plan_cannot_be_cancelled(staff, approved_plan):
    send_completion(staff, approved_plan, 0)
    send_completion(staff, approved_plan, 1)

    assert get_error(send_action(staff, approved_plan, "cancel")) == (409, "plan_status_conflict")


def test_each_change_is_audited(database, staff, patient, proposed_plan):
    send_decision(patient, proposed_plan, "decline")
    plan = approve_plan(staff, send_edit(staff, proposed_plan).json())
    send_completion(staff, plan, 0)

    events = database.list_rows(AuditEvent, entity_id=plan["id"])

    assert {(event.action, event.user_name) for event in events} == {
        ("created", "Paula Nunes"),
        ("quoted", "Paula Nunes"),
        ("declined", "Ana Ribeiro"),
        ("updated", "Paula Nunes"),
        ("approved", "Paula Nunes"),
        ("item_completed", "Paula Nunes"),
    }


def test_tooth_history_lists_pending_work_first(staff, patient, appointment, approved_plan):
    send_completion(staff, approved_plan, 0)
    create_plan(staff, appointment)

    response = list_tooth_procedures(staff, patient)

    assert get_item_values(response, "completedAt") == [None, "2027-03-01T12:00:00Z"]
    assert get_item_values(response, "teeth") == [[16, 26], [16, 26]]


def test_tooth_history_keeps_only_completed_work_of_cancelled_plans(
    staff, patient, approved_plan, draft_plan
):
    send_completion(staff, approved_plan, 0)
    send_action(staff, approved_plan, "cancel")
    send_action(staff, draft_plan, "cancel")

    assert get_item_values(list_tooth_procedures(staff, patient), "planId") == [approved_plan["id"]]


def test_unrelated_member_reads_no_tooth_history(unrelated_member, patient, approved_plan):
    assert list_tooth_procedures(unrelated_member, patient).status_code in (403, 404)
