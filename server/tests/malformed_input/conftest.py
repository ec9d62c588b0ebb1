"""A fixture for each kind of id, named as the parameters that take it."""

import pytest

from tests.support.appointments import book_appointment
from tests.support.attachments import upload_attachment
from tests.support.billing import create_title
from tests.support.documents import create_draft, get_issuer_id
from tests.support.plans import approve_plan, create_plan
from tests.support.timeclock import send_clock_entry


@pytest.fixture
def patient_id(patient):
    return patient.patient_id


@pytest.fixture
def user_id(manager):
    return manager.user_id


@pytest.fixture
def professional_id(clinic):
    return clinic.professional_id


@pytest.fixture
def service_id(clinic):
    return clinic.service_id


@pytest.fixture
def issuer_id(manager):
    return get_issuer_id(manager)


@pytest.fixture
def appointment_id(clinic, patient):
    return book_appointment(patient, clinic)["id"]


@pytest.fixture
def response_id(manager, patient_id):
    return manager.post("/anamnesis", {"patientId": patient_id}).json()["id"]


@pytest.fixture
def document_id(manager, patient):
    return create_draft(manager, patient)["id"]


@pytest.fixture
def attachment_id(manager, patient):
    return upload_attachment(manager, patient)["id"]


@pytest.fixture
def title_id(manager, patient_id):
    return create_title(manager, patient_id)["id"]


@pytest.fixture
def payment_id(manager, title_id):
    request = {"amount": "1.00", "paymentMethod": "cash"}
    return manager.post(f"/titles/{title_id}/payments", request).json()["payments"][0]["id"]


@pytest.fixture
def plan_id(manager, appointment_id):
    plan = create_plan(manager, {"id": appointment_id})
    approve_plan(manager, plan)
    return plan["id"]


@pytest.fixture
def entry_id(manager):
    return send_clock_entry(manager).json()["id"]
