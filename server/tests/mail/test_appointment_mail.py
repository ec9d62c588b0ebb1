import pytest

from prontia.patients.models import Patient
from tests.support.appointments import book_appointment


@pytest.fixture
def appointment_path(database, clinic, patient, mailbox):
    database.update_row(Patient, patient.patient_id, email=mailbox.address)
    return f"/appointments/{book_appointment(patient, clinic)['id']}"


def test_reschedule_by_staff_is_mailed_in_clinic_time(staff, mailbox, appointment_path):
    staff.post(f"{appointment_path}/reschedule", {"start": "2027-03-04T08:00:00-03:00"})

    [mail] = mailbox.list_mail()
    assert mail.paragraphs == [
        "A consulta de Ana Ribeiro agora é em 04/03/2027, 08:00, com Marina Souza."
    ]


def test_cancellation_by_staff_is_mailed(staff, mailbox, appointment_path):
    staff.post(f"{appointment_path}/cancel")

    assert [mail.subject for mail in mailbox.list_mail()] == ["Consulta cancelada"]


def test_own_cancellation_is_not_mailed(patient, mailbox, appointment_path):
    patient.post(f"{appointment_path}/cancel")

    assert mailbox.list_mail() == []
