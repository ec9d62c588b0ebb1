from datetime import timedelta

import pytest

from tests.support.documents import (
    AT_CLINIC,
    create_draft,
    fetch_document,
    get_issuer_id,
    issue_document,
    send_document,
    send_signature,
)
from tests.support.responses import get_error, get_item_values

READ_PATHS = ["/documents/{id}", "/documents/{id}/pdf", "{image_path}"]
STAFF_ACTIONS = [("PATCH", ""), ("DELETE", ""), ("POST", "/release"), ("POST", "/withdraw")]


def format_path(path, document):
    return path.format(id=document["id"], image_path=document["signatures"][0]["imagePath"])


def test_pages_run_from_the_latest_document(staff, patient, clock):
    create_draft(staff, patient, title="Primeiro")
    clock.shift(timedelta(minutes=1))
    create_draft(staff, patient, title="Segundo")

    first_page = staff.get("/documents", params={"limit": 1})
    second_page = staff.get("/documents", params={"cursor": first_page.json()["nextCursor"]})

    assert get_item_values(first_page, "title") == ["Segundo"]
    assert get_item_values(second_page, "title") == ["Primeiro"]


def test_list_filters_by_several_types(staff, patient, draft):
    create_draft(staff, patient, "consent")
    create_draft(staff, patient, "evaluation")

    response = staff.get("/documents", params={"type": ["contract", "consent"]})

    assert sorted(get_item_values(response, "type")) == ["consent", "contract"]


def test_list_item_is_the_whole_document(patient, signed_contract):
    assert patient.get("/documents").json()["items"] == [signed_contract]


@pytest.mark.parametrize("params", [{}, {"status": "draft"}])
def test_draft_is_not_listed_for_the_patient(patient, draft, params):
    assert patient.get("/documents", params=params).json()["items"] == []


@pytest.mark.parametrize("path", READ_PATHS)
def test_patient_cannot_read_a_draft(staff, patient, draft, path):
    signed_draft = send_signature(staff, draft, **AT_CLINIC).json()

    assert get_error(patient.get(format_path(path, signed_draft))) == (404, "not_found")


def test_patient_cannot_sign_a_draft(patient, draft):
    assert get_error(send_signature(patient, draft)) == (404, "not_found")


def test_patient_cannot_write_a_document(patient):
    assert get_error(send_document(patient, patient, "evaluation")) == (403, "forbidden")


@pytest.mark.parametrize("path", READ_PATHS)
def test_unrelated_member_reads_nothing(unrelated_member, signed_contract, path):
    assert get_error(unrelated_member.get(format_path(path, signed_contract))) == (404, "not_found")


def test_unrelated_member_lists_nothing(unrelated_member, patient, contract):
    response = unrelated_member.get("/documents", params={"patientId": patient.patient_id})

    assert response.json()["items"] == []


def test_unrelated_member_cannot_sign(unrelated_member, contract):
    assert get_error(send_signature(unrelated_member, contract, **AT_CLINIC)) == (404, "not_found")


@pytest.mark.parametrize(("method", "suffix"), STAFF_ACTIONS)
def test_unrelated_member_changes_nothing(staff, unrelated_member, draft, method, suffix):
    request = {"title": "Outro", "reason": "Outro"}

    response = unrelated_member.send_request(method, f"/documents/{draft['id']}{suffix}", request)

    assert response.status_code in (403, 404)
    assert fetch_document(staff, draft) == draft


def test_image_is_not_served_through_another_document(staff, other_patient, signed_contract):
    own_contract = issue_document(staff, other_patient)
    signature_id = signed_contract["signatures"][0]["id"]

    response = other_patient.get(f"/documents/{own_contract['id']}/signatures/{signature_id}/image")

    assert get_error(response) == (404, "not_found")


def test_patient_of_another_clinic_is_rejected(staff, other_clinic_patient):
    assert get_error(send_document(staff, other_clinic_patient, "consent")) == (404, "not_found")


def test_issuer_of_another_clinic_is_rejected(staff, patient, other_clinic_manager):
    issuer_id = get_issuer_id(other_clinic_manager)

    response = send_document(staff, patient, "contract", issuerId=issuer_id)

    assert get_error(response) == (404, "not_found")
