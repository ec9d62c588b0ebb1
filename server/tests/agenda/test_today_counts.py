from datetime import timedelta

import pytest

from prontia.scheduling.models import Appointment
from tests.support.appointments import book_appointment
from tests.support.documents import create_draft, issue_document, send_signature, send_withdrawal
from tests.support.responses import get_error


def test_only_documents_that_await_a_signature_are_counted(patient, staff):
    issue_document(staff, patient)
    create_draft(staff, patient)
    send_signature(patient, issue_document(staff, patient))
    send_withdrawal(staff, issue_document(staff, patient))

    assert staff.get("/today").json()["pendingSignatureCount"] == 1


@pytest.mark.parametrize(("day_count", "expected_count"), [(30, 0), (31, 1)])
def test_recall_is_counted_from_its_due_date(
    database, clinic, patient, staff, clock, day_count, expected_count
):
    appointment = book_appointment(patient, clinic, "2027-03-01T10:00:00-03:00")
    database.update_row(Appointment, appointment["id"], status="finished")
    staff.put(f"/appointments/{appointment['id']}/recall", {"monthCount": 1})

    clock.shift(timedelta(days=day_count))

    assert staff.log_in().get("/today").json()["dueRecallCount"] == expected_count


def test_other_clinic_counts_nothing(patient, staff, other_clinic_manager):
    issue_document(staff, patient)

    counts = other_clinic_manager.get("/today").json()

    assert counts == {"pendingSignatureCount": 0, "dueRecallCount": 0}


def test_patient_cannot_read_counts(patient):
    assert get_error(patient.get("/today")) == (403, "forbidden")
