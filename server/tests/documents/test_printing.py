import pytest

from prontia.clinics.models import Clinic
from tests.support.documents import (
    AT_CLINIC,
    extract_page_texts,
    issue_document,
    send_signature,
    send_withdrawal,
)


def fetch_page_texts(member, document):
    return extract_page_texts(member.get(f"/documents/{document['id']}/pdf").content)


def test_pdf_has_letterhead_parties_and_body(patient, contract):
    assert fetch_page_texts(patient, contract) == [
        "Clínica Aurora Tratamento ortodôntico Paciente Ana Ribeiro "
        "Emitente Aurora Odontologia Ltda. · 12.ABC.345/01DE-35 Data 1 de março de 2027 "
        "1. Objeto Aparelho fixo. Página 1 de 1"
    ]


def test_signed_pdf_ends_with_the_evidence_page(staff, patient, contract):
    send_signature(staff, contract, **AT_CLINIC)
    send_signature(patient, contract)

    evidence = fetch_page_texts(patient, contract)[-1]

    assert "Assinado por Paula Nunes Em nome de Aurora Odontologia Ltda." in evidence
    assert "Assinado por Ana Ribeiro" in evidence
    assert "Data e hora 01/03/2027, 09:00:00 (UTC-0300)" in evidence
    assert f"SHA-256 do conteúdo {contract['contentHash']}" in evidence


@pytest.mark.parametrize(
    ("locale", "location", "expected_text"),
    [
        ("en", {}, "Place Location not provided"),
        ("en", {"lat": -22.9, "lng": -43.2}, "Place -22.90000, -43.20000"),
        ("en", AT_CLINIC, "Place At the clinic"),
        ("es", AT_CLINIC, "Lugar En la clínica"),
    ],
)
def test_evidence_names_the_location(
    database, clinic, patient, contract, locale, location, expected_text
):
    database.update_row(Clinic, clinic.id, locale=locale)
    send_signature(patient, contract, **location)

    assert expected_text in fetch_page_texts(patient, contract)[-1]


def test_evidence_includes_the_time_of_the_device(patient, contract):
    send_signature(patient, contract, time="2020-01-01T10:00:00-03:00")

    assert "Relógio do aparelho 01/01/2020, 10:00:00" in fetch_page_texts(patient, contract)[-1]


def test_prescription_ends_with_a_line_for_the_prescriber(clinician, patient):
    medicines = [{"name": "Amoxicilina", "dose": "500 mg", "directions": "A cada 8 horas."}]
    document = issue_document(clinician, patient, "prescription", body=None, medicines=medicines)

    [page_text] = fetch_page_texts(patient, document)

    assert "1. Amoxicilina · 500 mg A cada 8 horas. Marina Souza CRO-SP 12345" in page_text


def test_evaluation_lists_its_vital_signs(clinician, patient):
    document = issue_document(clinician, patient, "evaluation", vitalSigns={"temperatureC": 36.5})

    assert "Temperatura 36,5 °C" in fetch_page_texts(patient, document)[0]


def test_draft_is_watermarked(staff, draft):
    assert "RASCUNHO" in fetch_page_texts(staff, draft)[0]


def test_withdrawn_document_is_watermarked(staff, contract):
    send_withdrawal(staff, contract)

    assert "RETIRADO" in fetch_page_texts(staff, contract)[0]


def test_title_is_encoded_in_the_file_name(staff, patient):
    document = issue_document(staff, patient, title='../Ação"; x=1')

    response = patient.get(f"/documents/{document['id']}/pdf")

    assert response.headers["content-disposition"] == (
        "inline; filename*=UTF-8''..%2FA%C3%A7%C3%A3o%22%3B%20x%3D1.pdf"
    )
