from uuid import uuid4

import pytest

from prontia.clinics.models import Issuer
from tests.support.documents import (
    create_draft,
    fetch_document,
    get_issuer_id,
    send_document,
)
from tests.support.responses import get_error, get_item_values

MEDICINE = {"name": "Amoxicilina", "dose": "500 mg", "directions": "A cada 8 horas, por 7 dias."}


@pytest.mark.parametrize(
    "document_type", ["procedure", "prescription", "evaluation", "contract", "consent"]
)
def test_title_and_body_create_a_draft(clinician, patient, document_type):
    response = send_document(clinician, patient, document_type)

    assert (response.status_code, response.json()["status"]) == (201, "draft")


def test_prescription_requires_a_professional(manager, patient):
    response = send_document(manager, patient, "prescription")

    assert get_error(response) == (403, "prescriber_required")


def test_prescription_with_medicines_needs_no_body(clinician, patient):
    document = create_draft(clinician, patient, "prescription", body=None, medicines=[MEDICINE])

    assert (document["body"], document["medicines"]) == ("", [MEDICINE])


def test_evaluation_stores_vital_signs(clinician, patient):
    document = create_draft(clinician, patient, "evaluation", vitalSigns={"temperatureC": 36.5})

    assert fetch_document(clinician, document)["vitalSigns"]["temperatureC"] == 36.5


@pytest.mark.parametrize(
    ("document_type", "overrides", "field"),
    [
        ("evaluation", {"title": None}, "title"),
        ("evaluation", {"body": None}, "body"),
        ("evaluation", {"body": "a\x00b"}, "body"),
        ("evaluation", {"vitalSigns": {"temperatureC": 365}}, "vitalSigns.temperatureC"),
        ("evaluation", {"medicines": [MEDICINE]}, "medicines"),
        ("consent", {"vitalSigns": {"weightKg": 70}}, "vitalSigns"),
        ("prescription", {"body": None, "medicines": []}, "body"),
        ("prescription", {"medicines": [MEDICINE | {"dose": " "}]}, "medicines.0.dose"),
        ("prescription", {"medicines": [MEDICINE] * 31}, "medicines"),
    ],
)
def test_invalid_content_names_the_field(clinician, patient, document_type, overrides, field):
    response = send_document(clinician, patient, document_type, **overrides)

    assert (response.status_code, response.json()["field"]) == (422, field)


def test_deactivated_issuer_is_rejected(database, staff, patient):
    issuer_id = get_issuer_id(staff)
    database.update_row(Issuer, issuer_id, active=False)

    response = send_document(staff, patient, "contract", issuerId=issuer_id)

    assert get_error(response) == (404, "not_found")


def test_repeated_create_stores_one_document(staff, patient):
    document_id = str(uuid4())
    create_draft(staff, patient, id=document_id)

    create_draft(staff, patient, id=document_id)

    assert get_item_values(staff.get("/documents"), "id") == [document_id]


def test_same_id_with_other_content_is_rejected(staff, patient, draft):
    response = send_document(staff, patient, "consent", id=draft["id"])

    assert get_error(response) == (409, "id_conflict")


def test_edit_keeps_omitted_fields(staff, draft):
    response = staff.patch(f"/documents/{draft['id']}", {"title": "Clareamento"})

    assert response.json() == draft | {"title": "Clareamento"}


def test_edit_cannot_empty_the_title(staff, draft):
    response = staff.patch(f"/documents/{draft['id']}", {"title": None})

    assert get_error(response) == (422, "invalid_input")
    assert fetch_document(staff, draft) == draft


def test_deleted_draft_is_gone(staff, draft):
    staff.delete(f"/documents/{draft['id']}")

    assert staff.get("/documents").json()["items"] == []


@pytest.mark.parametrize(
    ("method", "suffix"), [("PATCH", ""), ("DELETE", ""), ("POST", "/release")]
)
def test_only_the_author_controls_a_clinical_draft(clinician, manager, patient, method, suffix):
    evaluation = create_draft(clinician, patient, "evaluation")

    response = manager.send_request(method, f"/documents/{evaluation['id']}{suffix}", {})

    assert get_error(response) == (403, "not_document_author")
