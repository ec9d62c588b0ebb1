import pytest

from tests.support.documents import create_draft, issue_document, send_signature


@pytest.fixture
def draft(staff, patient):
    return create_draft(staff, patient)


@pytest.fixture
def contract(staff, patient):
    return issue_document(staff, patient)


@pytest.fixture
def signed_contract(patient, contract):
    return send_signature(patient, contract).raise_for_status().json()


@pytest.fixture
def guardian(clinic, patient):
    return clinic.create_member(
        "patient", name="Clara Ribeiro", patient_id=patient.patient_id, relationship="child"
    )
