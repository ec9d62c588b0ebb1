import pytest
from pydantic import ValidationError

from prontia.clinics.models import Clinic
from prontia.documents.models import DocumentTemplate
from prontia.documents.placeholders import Placeholder
from prontia.documents.schemas import DocumentTemplateInput
from prontia.documents.templates import preview_template, save_template
from prontia.patients.models import Patient
from tests.support.clinic import create_clinic
from tests.support.documents import fetch_document, get_issuer_id, send_release
from tests.support.responses import get_error, get_item_values


def store_template(clinic, body, template_id=None, **overrides):
    template_input = DocumentTemplateInput(type="contract", title="Modelo", body=body, **overrides)
    return clinic.database.run_operation(save_template, clinic.actor, template_input, template_id)


def send_from_template(staff, patient, template, **overrides):
    request = {
        "patientId": patient.patient_id,
        "type": "contract",
        "templateId": str(template.id),
        "issuerId": get_issuer_id(staff),
    }
    return staff.post("/documents", request | overrides)


@pytest.mark.parametrize(
    ("body", "expected_body"),
    [
        ("{{patient_name}}", "Ana Ribeiro"),
        ("{{ clinic_name }}", "Clínica Aurora"),
        ("{{issuer_name}}, {{issuer_tax_id}}", "Aurora Odontologia Ltda., 12.ABC.345/01DE-35"),
        ("{{date}}", "1 de março de 2027"),
        ("{patient_name} {% if x %} $date", "{patient_name} {% if x %} $date"),
    ],
)
def test_placeholders_are_filled(clinic, staff, patient, body, expected_body):
    response = send_from_template(staff, patient, store_template(clinic, body))

    assert response.json()["body"] == expected_body


def test_value_is_not_filled_again(database, clinic, staff, patient):
    database.update_row(Patient, patient.patient_id, name=r"{{date}} \1")
    draft = send_from_template(staff, patient, store_template(clinic, "{{patient_name}}")).json()

    assert send_release(staff, draft).json()["body"] == r"{{date}} \1"


def test_missing_values_are_named_and_block_release(clinic, staff, patient):
    template = store_template(clinic, "{{patient_cpf}} {{plan_total}}")
    draft = send_from_template(staff, patient, template).json()

    response = send_release(staff, draft)

    assert draft["missingValues"] == ["patient_cpf", "plan_total"]
    assert get_error(response) == (409, "document_values_missing")


def test_draft_takes_a_value_that_is_added_later(database, clinic, staff, patient):
    draft = send_from_template(staff, patient, store_template(clinic, "{{patient_cpf}}")).json()
    database.update_row(Patient, patient.patient_id, tax_id="52998224725")

    assert send_release(staff, draft).json()["body"] == "529.982.247-25"


def test_template_edit_changes_no_existing_document(clinic, staff, patient):
    template = store_template(clinic, "Texto original")
    document = send_from_template(staff, patient, template).json()

    store_template(clinic, "Texto novo", template.id)

    assert fetch_document(staff, document)["body"] == "Texto original"
    assert send_from_template(staff, patient, template).json()["body"] == "Texto novo"


@pytest.mark.parametrize(
    ("document_type", "body"),
    [("contract", "{{7 * 7}}"), ("contract", "{{patient.name}}"), ("consent", "{{issuer_name}}")],
)
def test_unknown_placeholder_is_rejected(document_type, body):
    with pytest.raises(ValidationError, match="is not a placeholder"):
        DocumentTemplateInput(type=document_type, title="Modelo", body=body)


def test_deactivated_template_is_unavailable(clinic, staff, patient):
    template = store_template(clinic, "Texto", active=False)

    assert "Modelo" not in get_item_values(staff.get("/document-templates"), "title")
    assert get_error(send_from_template(staff, patient, template)) == (404, "not_found")


def test_template_of_another_type_is_rejected(clinic, staff, patient):
    response = send_from_template(staff, patient, store_template(clinic, "Texto"), type="consent")

    assert (response.status_code, response.json()["field"]) == (422, "templateId")


def test_template_of_another_clinic_is_rejected(other_clinic, staff, patient):
    response = send_from_template(staff, patient, store_template(other_clinic, "Texto"))

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("placeholder", Placeholder)
def test_preview_fills_every_placeholder(database, clinic, placeholder):
    [clinic_row] = database.list_rows(Clinic, id=clinic.id)

    assert "{{" not in preview_template(clinic_row, "{{" + placeholder + "}}")


@pytest.mark.parametrize(
    ("platform", "locale", "expected_title"),
    [
        ("dental", "pt", "Contrato de serviços odontológicos"),
        ("medical", "en", "Consent to medical care"),
        ("medical", "es", "Contrato de servicios médicos"),
    ],
)
def test_new_clinic_has_starter_templates(database, platform, locale, expected_title):
    clinic = create_clinic(database, platform=platform, locale=locale)

    templates = database.list_rows(DocumentTemplate, clinic_id=clinic.id)

    assert sorted(item.type for item in templates) == ["consent", "consent", "contract", "contract"]
    assert expected_title in [template.title for template in templates]


def test_template_with_plan_placeholders_requires_a_plan(staff):
    templates = staff.get("/document-templates").json()["items"]

    titles = [template["title"] for template in templates if template["requiresPlan"]]
    assert titles == ["Contrato de plano de tratamento"]
