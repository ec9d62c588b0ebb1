from uuid import uuid4

import pytest

from prontia.documents.models import DocumentTemplate, DocumentType
from tests.support.plans import get_plan, send_action
from tests.support.responses import get_error, get_item_values


@pytest.fixture
def contract_request(database, clinic, staff):
    template = database.insert_row(
        DocumentTemplate(
            clinic_id=clinic.id,
            type=DocumentType.CONTRACT,
            title="Contrato",
            body="{{patient_name}}\n{{plan_items}}\nTotal: {{plan_total}}",
        )
    )
    [issuer_id] = get_item_values(staff.get("/issuers"), "id")
    return {"id": str(uuid4()), "templateId": str(template.id), "issuerId": issuer_id}


@pytest.fixture
def contract(staff, approved_plan, contract_request):
    return send_action(staff, approved_plan, "contract", contract_request).json()


def test_contract_is_filled_with_items_and_total(staff, contract):
    released = staff.post(f"/documents/{contract['id']}/release").json()

    assert released["body"].replace("\u00a0", " ").splitlines() == [
        "Ana Ribeiro",
        "- Restauração, dentes 16, 26: 2 \N{MULTIPLICATION SIGN} R$ 100,00 = R$ 200,00",
        "- Radiografia: R$ 50,50",
        "Total: R$ 250,50",
    ]


def test_repeated_request_returns_same_draft(staff, approved_plan, contract_request, contract):
    assert send_action(staff, approved_plan, "contract", contract_request).json() == contract


def test_unapproved_plan_has_no_contract(staff, proposed_plan, contract_request):
    response = send_action(staff, proposed_plan, "contract", contract_request)

    assert get_error(response) == (409, "plan_status_conflict")


def test_draft_contract_is_linked_for_staff_only(staff, patient, approved_plan, contract):
    assert get_plan(staff, approved_plan)["contractDocumentId"] == contract["id"]
    assert get_plan(patient, approved_plan)["contractDocumentId"] is None


def test_released_contract_is_linked_for_patient(staff, patient, approved_plan, contract):
    staff.post(f"/documents/{contract['id']}/release")

    assert get_plan(patient, approved_plan)["contractStatus"] == "pending_signature"


def test_deleting_draft_contract_unlinks_it(staff, approved_plan, contract):
    staff.delete(f"/documents/{contract['id']}")

    assert get_plan(staff, approved_plan)["contractDocumentId"] is None
