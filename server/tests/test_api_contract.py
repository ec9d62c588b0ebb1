"""The names and conventions that clinic systems and operators' scripts depend on."""

import pytest

from prontia.patient_import.service import import_patients
from tests.support.billing import create_title
from tests.support.clinic import create_clinic
from tests.support.patients import create_patient
from tests.support.responses import get_error

STABLE_FIELDS = {
    "AnamnesisRead": "id templateId patientId answers status submittedAt questions",
    "AppointmentRead": (
        "id clinicId patientId professionalId start end service status checkInCode checkedInAt "
        "confirmedAt"
    ),
    "AuthResponse": "accessToken refreshToken user memberships",
    "ClockEntryRead": (
        "id userId clinicId kind at lat lng accuracyM distanceM accepted rejectionReason"
    ),
    "DocumentRead": (
        "id clinicId patientId type title body status issuerId createdBy releasedAt withdrawnAt "
        "signatures"
    ),
    "ErrorResponse": "code detail",
    "IssuerRead": "id clinicId legalName taxId",
    "MembershipRead": "id userId clinicId clinicName role patientId active",
    "PatientRead": "id clinicId name birthDate phone email taxId",
    "PlanItemRead": "id planId procedure teeth description qty unitPrice",
    "PlanRead": "id appointmentId patientId status quoteDocumentId items total",
    "ProfessionalRead": "id clinicId name specialty",
    "Question": "id text kind required options",
    "SignatureRead": "id documentId signerUserId imagePath signedAt lat lng accuracyM",
    "TitleRead": (
        "id clinicId patientId description amount dueDate status slipLine paidAt balance pixPayload"
    ),
    "UserRead": "id login displayName locale biometricEnabled",
}


@pytest.mark.parametrize("schema_name", STABLE_FIELDS)
def test_response_schema_keeps_its_stable_fields(client, schema_name):
    properties = client.app.openapi()["components"]["schemas"][schema_name]["properties"]

    assert set(STABLE_FIELDS[schema_name].split()) - set(properties) == set()


def test_page_has_50_items_by_default(database, clinic, staff):
    content = "\n".join(["Nome", *(f"Ana {number}" for number in range(51))]).encode()
    database.run_operation(import_patients, clinic.actor, content, "pacientes.csv")

    assert len(staff.get("/patients").json()["items"]) == 50


@pytest.mark.parametrize(("limit", "expected"), [(500, (200, None)), (501, (422, "invalid_input"))])
def test_page_limit_is_at_most_500(staff, limit, expected):
    assert get_error(staff.get("/patients", params={"limit": limit})) == expected


@pytest.mark.parametrize("timezone", ["Pacific/Kiritimati", "Pacific/Pago_Pago"])
def test_calendar_dates_do_not_shift_with_the_clinic_zone(database, timezone):
    staff = create_clinic(database, timezone=timezone).create_member("staff")
    patient = create_patient(staff, birthDate="1984-03-01")

    title = create_title(staff, patient["id"], dueDate="2027-04-01")

    assert (patient["birthDate"], title["dueDate"]) == ("1984-03-01", "2027-04-01")


def test_health_succeeds_while_the_database_answers(client):
    assert client.get("/health").status_code == 200
