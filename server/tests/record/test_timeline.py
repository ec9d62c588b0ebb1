from datetime import timedelta
from decimal import Decimal
from uuid import UUID

import pytest

from prontia.plans.models import TreatmentPlan
from tests.support.anamnesis import request_anamnesis, store_template
from tests.support.appointments import book_appointment
from tests.support.attachments import upload_attachment
from tests.support.billing import create_title, pay_title
from tests.support.documents import create_draft, issue_document, send_withdrawal
from tests.support.responses import get_error, get_item_values

MINUTE = timedelta(minutes=1)


def fetch_timeline(member, patient, **params):
    return member.get(f"/patients/{patient.patient_id}/timeline", params=params)


@pytest.fixture
def full_record(database, clock, clinic, clinician, patient):
    request_anamnesis(clinician, patient, store_template(clinic))
    appointment = book_appointment(patient, clinic)
    clock.shift(MINUTE)
    create_draft(clinician, patient, "evaluation")
    clock.shift(MINUTE)
    upload_attachment(clinician, patient)
    clock.shift(MINUTE)
    database.insert_row(
        TreatmentPlan(
            clinic_id=UUID(clinic.id),
            appointment_id=UUID(appointment["id"]),
            patient_id=UUID(patient.patient_id),
            professional_id=UUID(clinic.professional_id),
            title="Implante",
            total=Decimal("3000.00"),
        )
    )
    clock.shift(MINUTE)
    pay_title(clinician, create_title(clinician, patient.patient_id))


@pytest.mark.usefixtures("full_record")
def test_timeline_lists_every_kind_latest_first(staff, patient):
    kinds = get_item_values(fetch_timeline(staff, patient), "kind")

    assert kinds == ["appointment", "payment", "plan", "attachments", "document", "anamnesis"]


@pytest.mark.usefixtures("full_record")
def test_cursor_continues_across_kinds(staff, patient):
    cursor = fetch_timeline(staff, patient, limit=4).json()["nextCursor"]

    response = fetch_timeline(staff, patient, cursor=cursor)

    assert get_item_values(response, "kind") == ["document", "anamnesis"]


@pytest.mark.usefixtures("full_record")
def test_timeline_omits_other_patients(staff, other_patient):
    assert fetch_timeline(staff, other_patient).json()["items"] == []


def test_attachments_of_one_day_are_grouped_by_label(staff, patient):
    upload_attachment(staff, patient, label="xray")
    upload_attachment(staff, patient, label="xray")
    upload_attachment(staff, patient, label="before")

    entries = fetch_timeline(staff, patient).json()["items"]

    assert {entry["label"]: entry["imageCount"] for entry in entries} == {"xray": 2, "before": 1}


def test_payment_recorded_later_appears_on_the_day_it_was_paid(staff, patient):
    pay_title(staff, create_title(staff, patient.patient_id), paidAt="2027-02-20")

    [entry] = fetch_timeline(staff, patient).json()["items"]

    assert (entry["amount"], entry["occurredAt"]) == ("250.50", "2027-02-21T02:59:00Z")


def test_withdrawn_document_stays_in_the_record(staff, patient):
    send_withdrawal(staff, issue_document(staff, patient))

    response = fetch_timeline(staff, patient)

    assert get_item_values(response, "isWithdrawn") == [True]


def test_patient_cannot_read_their_timeline(patient):
    assert get_error(fetch_timeline(patient, patient)) == (403, "forbidden")


def test_other_clinic_cannot_read_a_timeline(other_clinic_manager, patient):
    assert get_error(fetch_timeline(other_clinic_manager, patient)) == (404, "not_found")
