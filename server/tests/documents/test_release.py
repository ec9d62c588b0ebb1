import pytest

from prontia.audit.models import AuditEvent
from prontia.clinics.models import Issuer
from prontia.notifications.models import Notification
from prontia.patients.models import Patient
from tests.support.documents import (
    create_draft,
    fetch_document,
    issue_document,
    send_release,
)
from tests.support.responses import get_error


@pytest.mark.parametrize(
    ("document_type", "expected_status"),
    [
        ("contract", "pending_signature"),
        ("consent", "pending_signature"),
        ("evaluation", "released"),
        ("prescription", "released"),
        ("procedure", "released"),
    ],
)
def test_status_after_release(clinician, patient, document_type, expected_status):
    document = issue_document(clinician, patient, document_type)

    assert (document["status"], document["releasedAt"]) == (expected_status, "2027-03-01T12:00:00Z")


def test_contract_without_issuer_is_not_released(staff, patient):
    draft = create_draft(staff, patient, issuerId=None)

    assert get_error(send_release(staff, draft)) == (409, "issuer_required")


def test_contract_whose_issuer_was_deactivated_is_not_released(database, staff, draft):
    database.update_row(Issuer, draft["issuerId"], active=False)

    assert get_error(send_release(staff, draft)) == (409, "issuer_required")


def test_repeated_release_notifies_the_patient_once(database, staff, patient, contract):
    response = send_release(staff, contract)

    notifications = database.list_rows(Notification, membership_id=patient.membership_id)
    assert response.json() == contract
    assert [notification.kind for notification in notifications] == ["signature_requested"]


def test_released_evaluation_requests_no_signature(database, clinician, patient):
    issue_document(clinician, patient, "evaluation")

    assert database.list_rows(Notification, membership_id=patient.membership_id) == []


def test_later_edits_of_patient_and_issuer_change_nothing(database, staff, patient, contract):
    database.update_row(Patient, patient.patient_id, name="Ana Ribeiro Lopes")
    database.update_row(Issuer, contract["issuerId"], legal_name="Nova Aurora Ltda.")

    assert fetch_document(staff, contract) == contract


def test_content_hash_covers_title_parties_and_body(contract):
    expected_hash = "7efa654eea871fa65d67b783e837322e6684462bb0773573afa312b2ae6183ef"

    assert contract["contentHash"] == expected_hash


def test_each_step_is_audited(database, signed_contract):
    events = database.list_rows(AuditEvent, entity_id=signed_contract["id"])

    assert sorted((event.action, event.user_name) for event in events) == [
        ("created", "Paula Nunes"),
        ("released", "Paula Nunes"),
        ("signed", "Ana Ribeiro"),
    ]
