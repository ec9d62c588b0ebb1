from datetime import date, timedelta
from functools import partial

import pytest

from prontia.notifications.models import Notification
from prontia.patients.models import Patient
from tests.support.documents import extract_page_texts
from tests.support.plans import XRAY, create_plan, get_plan, send_action, send_decision, send_edit
from tests.support.responses import get_error, send_concurrently


def get_quote_path(plan, suffix=""):
    return f"/documents/{plan['quoteDocumentId']}{suffix}"


def send_quote_withdrawal(staff, plan):
    return staff.post(get_quote_path(plan, "/withdraw"), {"reason": "Preço errado"})


def test_quote_makes_plan_proposed(proposed_plan):
    assert (proposed_plan["status"], proposed_plan["total"]) == ("proposed", "250.50")
    assert proposed_plan["quotedAt"] == "2027-03-01T12:00:00Z"


def test_quote_document_lists_items_and_total(patient, proposed_plan):
    quote = patient.get(get_quote_path(proposed_plan)).json()

    assert (quote["type"], quote["status"]) == ("quote", "released")
    assert quote["body"].replace("\u00a0", " ").splitlines() == [
        "# Procedimentos",
        "- Restauração, dentes 16, 26: 2 \N{MULTIPLICATION SIGN} R$ 100,00 = R$ 200,00",
        "- Radiografia: R$ 50,50",
        "",
        "# Total: R$ 250,50",
    ]


def test_quote_pdf_shows_total(patient, proposed_plan):
    content = patient.get(get_quote_path(proposed_plan, "/pdf")).content

    assert "250,50" in extract_page_texts(content)[0]


def test_description_stays_on_its_item_line(staff, appointment):
    plan = create_plan(staff, appointment, [XRAY | {"description": "{total}\n# Grátis"}])

    quote = staff.get(get_quote_path(send_action(staff, plan, "quote").json())).json()

    assert quote["body"].splitlines()[1] == "- Radiografia ({total} # Grátis): R$\u00a050,50"


def test_quote_notifies_patient(database, patient, proposed_plan):
    [notification] = database.list_rows(Notification, entity_id=proposed_plan["id"])

    assert str(notification.membership_id) == patient.membership_id
    assert (notification.kind, notification.details) == ("quote_proposed", {"amount": "250.50"})


def test_plan_without_items_cannot_be_quoted(staff, appointment):
    plan = create_plan(staff, appointment, items=[])

    assert get_error(send_action(staff, plan, "quote")) == (409, "plan_empty")


def test_repeated_quote_keeps_first_document(staff, proposed_plan):
    assert send_action(staff, proposed_plan, "quote").json() == proposed_plan


def test_approved_plan_cannot_be_quoted(staff, approved_plan):
    assert get_error(send_action(staff, approved_plan, "quote")) == (409, "plan_status_conflict")


@pytest.mark.parametrize("member_name", ["patient", "staff"])
def test_approval_sets_status_and_time(request, proposed_plan, clock, member_name):
    clock.shift(timedelta(minutes=5))

    plan = send_decision(request.getfixturevalue(member_name), proposed_plan, "approve").json()

    assert (plan["status"], plan["approvedAt"]) == ("approved", "2027-03-01T12:05:00Z")


@pytest.mark.parametrize(("action", "expected_status"), [("approve", 200), ("decline", 204)])
def test_repeated_decision_succeeds(patient, proposed_plan, action, expected_status):
    send_decision(patient, proposed_plan, action)

    assert send_decision(patient, proposed_plan, action).status_code == expected_status


@pytest.mark.parametrize("action", ["approve", "decline"])
def test_decision_on_edited_plan_is_stale(staff, patient, proposed_plan, action):
    send_edit(staff, proposed_plan)

    assert get_error(send_decision(patient, proposed_plan, action)) == (409, "quote_stale")


@pytest.mark.parametrize("action", ["approve", "decline"])
def test_decision_on_replaced_quote_is_stale(staff, patient, proposed_plan, action):
    send_edit(staff, proposed_plan)
    send_action(staff, proposed_plan, "quote")

    assert get_error(send_decision(patient, proposed_plan, action)) == (409, "quote_stale")


def test_decline_withdraws_quote_and_keeps_quote_time(staff, patient, proposed_plan):
    send_decision(patient, proposed_plan, "decline")

    plan = get_plan(staff, proposed_plan)
    assert (plan["status"], plan["quotedAt"]) == ("draft", "2027-03-01T12:00:00Z")
    assert patient.get(get_quote_path(proposed_plan)).status_code == 404


def test_new_quote_clears_decline(staff, patient, proposed_plan):
    send_decision(patient, proposed_plan, "decline")

    assert send_action(staff, proposed_plan, "quote").json()["declinedAt"] is None


def test_approved_plan_cannot_be_declined(patient, approved_plan):
    response = send_decision(patient, approved_plan, "decline")

    assert get_error(response) == (409, "plan_status_conflict")


@pytest.mark.parametrize("action", ["approve", "decline"])
def test_minor_cannot_decide(database, patient, proposed_plan, action):
    database.update_row(Patient, patient.patient_id, birth_date=date(2009, 3, 2))

    assert send_decision(patient, proposed_plan, action).status_code == 403
    assert get_plan(patient, proposed_plan)["canApprove"] is False


def test_guardian_approves_for_minor(database, clinic, patient, proposed_plan):
    database.update_row(Patient, patient.patient_id, birth_date=date(2015, 1, 1))
    guardian = clinic.create_member("patient", patient_id=patient.patient_id, relationship="child")

    assert send_decision(guardian, proposed_plan, "approve").json()["status"] == "approved"


def test_withdrawing_quote_document_returns_plan_to_draft(staff, proposed_plan):
    send_quote_withdrawal(staff, proposed_plan)

    plan = get_plan(staff, proposed_plan)
    assert (plan["status"], plan["quoteDocumentId"]) == ("draft", None)


def test_accepted_quote_cannot_be_withdrawn(staff, approved_plan):
    assert send_quote_withdrawal(staff, approved_plan).status_code == 409


@pytest.mark.parametrize("send_change", [send_edit, send_quote_withdrawal])
def test_approval_and_simultaneous_change_never_both_succeed(
    staff, patient, proposed_plan, send_change
):
    responses = send_concurrently(
        [
            partial(send_decision, patient, proposed_plan, "approve"),
            partial(send_change, staff, proposed_plan),
        ]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
