from datetime import timedelta

import pytest

from prontia.scheduling.models import Appointment
from prontia.waitlist.models import Recall
from prontia.waitlist.recalls import delete_fulfilled_recalls
from tests.support.appointments import book_appointment
from tests.support.responses import get_error, get_item_values

RETURN_START = "2027-05-20T10:00:00-03:00"


def send_recall(member, appointment_id, month_count=3):
    return member.put(f"/appointments/{appointment_id}/recall", {"monthCount": month_count})


@pytest.fixture
def appointment_id(database, clinic, patient):
    appointment = book_appointment(patient, clinic, "2027-03-01T10:00:00-03:00")
    database.update_row(Appointment, appointment["id"], status="finished")
    return appointment["id"]


@pytest.fixture
def recall(staff, appointment_id):
    return send_recall(staff, appointment_id).json()


def test_setting_recall_again_replaces_it(staff, appointment_id, recall):
    send_recall(staff, appointment_id, 6)

    assert get_item_values(staff.get("/recalls"), "dueDate") == ["2027-09-01"]


def test_recalls_are_filtered_by_appointment(database, clinic, other_patient, staff, recall):
    other_id = book_appointment(other_patient, clinic, "2027-03-01T14:00:00-03:00")["id"]
    database.update_row(Appointment, other_id, status="finished")
    send_recall(staff, other_id, 6)

    response = staff.get("/recalls", params={"appointmentId": other_id})

    assert get_item_values(response, "dueDate") == ["2027-09-01"]


def test_unfinished_appointment_takes_no_recall(clinic, patient, staff):
    response = send_recall(staff, book_appointment(patient, clinic)["id"])

    assert get_error(response) == (409, "appointment_status_conflict")


@pytest.mark.parametrize(("days", "expected_count"), [(91, 0), (92, 1)])
def test_recall_reaches_patient_home_when_due(patient, recall, clock, days, expected_count):
    clock.shift(timedelta(days=days))

    assert len(patient.log_in().get("/home").json()["pendingItems"]["recalls"]) == expected_count


@pytest.mark.parametrize(
    ("start", "expected_count"), [("2027-03-08T10:00:00-03:00", 1), (RETURN_START, 0)]
)
def test_only_booking_near_due_date_ends_recall(
    clinic, patient, staff, recall, start, expected_count
):
    book_appointment(patient, clinic, start)

    assert len(staff.get("/recalls").json()["items"]) == expected_count


def test_cancelled_return_reopens_recall(clinic, patient, staff, recall):
    appointment = book_appointment(patient, clinic, RETURN_START)

    patient.post(f"/appointments/{appointment['id']}/cancel")

    assert get_item_values(staff.get("/recalls"), "id") == [recall["id"]]


@pytest.mark.parametrize(("status", "expected_count"), [("scheduled", 1), ("finished", 0)])
def test_job_deletes_recall_once_return_is_finished(
    database, clinic, patient, recall, status, expected_count
):
    appointment = book_appointment(patient, clinic, RETURN_START)
    database.update_row(Appointment, appointment["id"], status=status)

    database.run_operation(delete_fulfilled_recalls)

    assert len(database.list_rows(Recall, id=recall["id"])) == expected_count


def test_patient_cannot_list_recalls(patient):
    assert get_error(patient.get("/recalls")) == (403, "forbidden")


def test_other_clinic_cannot_reach_recall(other_clinic_manager, appointment_id, recall):
    assert other_clinic_manager.get("/recalls").json()["items"] == []
    assert send_recall(other_clinic_manager, appointment_id).status_code == 404
    assert other_clinic_manager.delete(f"/recalls/{recall['id']}").status_code == 404
