import pytest

from tests.support.appointments import book_appointment

CHANGES = [
    ("reschedule", {"start": "2027-03-04T08:00:00-03:00"}, "appointment_rescheduled"),
    ("cancel", None, "appointment_cancelled"),
]


def list_notifications(member, appointment):
    items = member.get("/notifications").json()["items"]
    return [item for item in items if item["entityId"] == appointment["id"]]


def list_kinds(member, appointment):
    return [item["kind"] for item in list_notifications(member, appointment)]


def test_patient_booking_notifies_only_their_professional(clinic, patient, clinician, staff):
    colleague = clinic.create_member("staff", professional_id=clinic.professional_ids[1])

    appointment = book_appointment(patient, clinic)

    assert list_kinds(clinician, appointment) == ["appointment_booked"]
    assert list_kinds(patient, appointment) == []
    assert list_kinds(staff, appointment) == []
    assert list_kinds(colleague, appointment) == []


def test_staff_booking_notifies_only_patient(clinic, patient, clinician, staff):
    appointment = book_appointment(staff, clinic, patientId=patient.patient_id)

    assert list_kinds(patient, appointment) == ["appointment_booked"]
    assert list_kinds(clinician, appointment) == []
    assert list_kinds(staff, appointment) == []


@pytest.mark.parametrize(("action", "body", "expected_kind"), CHANGES)
def test_staff_change_notifies_only_patient(
    clinic, patient, clinician, action, body, expected_kind
):
    appointment = book_appointment(patient, clinic)

    clinician.post(f"/appointments/{appointment['id']}/{action}", body)

    assert list_kinds(patient, appointment) == [expected_kind]
    assert list_kinds(clinician, appointment) == ["appointment_booked"]


@pytest.mark.parametrize(("action", "body", "expected_kind"), CHANGES)
def test_patient_change_notifies_only_professional(
    clinic, patient, clinician, action, body, expected_kind
):
    appointment = book_appointment(clinician, clinic, patientId=patient.patient_id)

    patient.post(f"/appointments/{appointment['id']}/{action}", body)

    assert list_kinds(clinician, appointment) == [expected_kind]
    assert list_kinds(patient, appointment) == ["appointment_booked"]


def test_details_hold_no_service_or_notes(clinic, patient, staff):
    appointment = book_appointment(staff, clinic, patientId=patient.patient_id, notes="Dor no 36")

    [notification] = list_notifications(patient, appointment)

    assert notification["details"] == {
        "start": "2027-03-03T13:00:00+00:00",
        "professionalName": "Marina Souza",
        "patientName": "Ana Ribeiro",
    }
