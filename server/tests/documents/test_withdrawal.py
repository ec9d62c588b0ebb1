import pytest

from prontia.documents.models import Document
from tests.support.clock import NOW
from tests.support.documents import (
    AT_CLINIC,
    issue_document,
    send_release,
    send_signature,
    send_withdrawal,
)
from tests.support.responses import get_error


def test_withdrawn_document_stays_in_the_record_with_its_status(staff, patient, contract):
    send_withdrawal(staff, contract)

    [document] = staff.get("/documents", params={"patientId": patient.patient_id}).json()["items"]

    assert (document["status"], document["withdrawnAt"], document["withdrawalReason"]) == (
        "pending_signature",
        "2027-03-01T12:00:00Z",
        "Valor incorreto",
    )


def test_withdrawal_requires_a_reason(staff, contract):
    assert get_error(send_withdrawal(staff, contract, " ")) == (422, "invalid_input")


def test_repeated_withdrawal_keeps_the_first_reason(staff, contract):
    send_withdrawal(staff, contract)

    assert send_withdrawal(staff, contract, "Outro").json()["withdrawalReason"] == "Valor incorreto"


@pytest.mark.parametrize("path", ["/documents/{id}", "/documents/{id}/pdf", "{image_path}"])
def test_patient_cannot_read_a_withdrawn_document(staff, patient, contract, path):
    [signature] = send_signature(staff, contract, **AT_CLINIC).json()["signatures"]
    send_withdrawal(staff, contract)

    response = patient.get(path.format(id=contract["id"], image_path=signature["imagePath"]))

    assert get_error(response) == (404, "not_found")


def test_patient_cannot_sign_a_withdrawn_document(staff, patient, contract):
    send_withdrawal(staff, contract)

    assert get_error(send_signature(patient, contract)) == (404, "not_found")


def test_withdrawn_document_is_not_listed_for_the_patient(staff, patient, contract):
    send_withdrawal(staff, contract)

    assert patient.get("/documents").json()["items"] == []


def test_withdrawn_document_awaits_no_signature(staff, contract):
    send_withdrawal(staff, contract)

    assert staff.get("/documents", params={"status": "pending_signature"}).json()["items"] == []


def test_withdrawn_draft_is_not_released(staff, draft):
    send_withdrawal(staff, draft)

    assert get_error(send_release(staff, draft)) == (409, "document_withdrawn")


def test_accepted_quote_is_not_withdrawn(database, staff, patient):
    quote = issue_document(staff, patient, "quote")
    database.update_row(Document, quote["id"], accepted_at=NOW)

    assert get_error(send_withdrawal(staff, quote)) == (409, "document_not_withdrawable")
