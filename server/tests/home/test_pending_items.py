import pytest

from tests.support.anamnesis import REQUIRED_ANSWERS, request_anamnesis, store_template
from tests.support.appointments import book_appointment
from tests.support.billing import create_title, pay_title
from tests.support.documents import create_draft, issue_document, send_signature, send_withdrawal
from tests.support.plans import approve_plan, create_plan, send_action
from tests.support.responses import get_item_values


def list_pending_values(member, kind, field):
    return [item[field] for item in member.get("/home").json()["pendingItems"][kind]]


def list_pending_kinds(pending_items):
    return [kind for kind, items in pending_items.items() if items]


@pytest.fixture
def item_of_each_kind(clinic, staff, patient):
    send_action(staff, create_plan(staff, book_appointment(patient, clinic)), "quote")
    issue_document(staff, patient)
    create_title(staff, patient.patient_id, dueDate="2027-02-28")


def test_only_a_document_that_awaits_a_signature_is_pending(staff, patient):
    contract = issue_document(staff, patient)
    create_draft(staff, patient)
    issue_document(staff, patient, "evaluation")
    send_signature(patient, issue_document(staff, patient))
    send_withdrawal(staff, issue_document(staff, patient))

    assert list_pending_values(patient, "documents", "id") == [contract["id"]]


def test_only_an_unsubmitted_anamnesis_is_pending(clinic, staff, patient):
    request_anamnesis(staff, patient, store_template(clinic, name="Cirurgia"))
    path = request_anamnesis(staff, patient, store_template(clinic))
    patient.post(f"{path}/submit", {"answers": REQUIRED_ANSWERS})

    assert list_pending_values(patient, "anamneses", "title") == ["Cirurgia"]


def test_details_of_a_yes_are_not_a_further_answer(clinic, staff, patient):
    path = request_anamnesis(staff, patient, store_template(clinic))
    patient.put(path, {"answers": {"allergy": True, "allergy_details": "Látex"}})

    assert list_pending_values(patient, "anamneses", "answeredCount") == [1]


def test_only_a_proposed_plan_is_pending(clinic, staff, patient):
    appointment = book_appointment(patient, clinic)
    create_plan(staff, appointment)
    approve_plan(staff, create_plan(staff, appointment))
    send_action(staff, create_plan(staff, appointment, title="Implante"), "quote")

    assert list_pending_values(patient, "quotes", "title") == ["Implante"]


def test_only_an_overdue_balance_is_pending(staff, patient):
    create_title(staff, patient.patient_id, dueDate="2027-03-01")
    pay_title(staff, create_title(staff, patient.patient_id, dueDate="2027-02-28"))
    pay_title(staff, create_title(staff, patient.patient_id, dueDate="2027-02-28"), amount="200.00")

    assert list_pending_values(patient, "overdueTitles", "balance") == ["50.50"]


@pytest.mark.usefixtures("item_of_each_kind")
def test_other_patient_has_nothing_pending(other_patient):
    assert list_pending_kinds(other_patient.get("/home").json()["pendingItems"]) == []


@pytest.mark.usefixtures("item_of_each_kind")
def test_family_lists_each_item_under_its_patient(clinic, patient, other_patient):
    clinic.add_membership(other_patient, "patient", patient_id=patient.patient_id)

    own_items, dependant_items = get_item_values(other_patient.get("/family"), "pendingItems")

    assert list_pending_kinds(own_items) == []
    assert list_pending_kinds(dependant_items) == [
        "documents",
        "anamneses",
        "quotes",
        "overdueTitles",
    ]
