from tests.support.appointments import book_appointment, create_block, send_booking
from tests.support.responses import get_error, get_item_values

START, END = "2027-03-03T08:00:00-03:00", "2027-03-03T12:00:00-03:00"
PERIOD = {"startDate": "2027-03-03", "endDate": "2027-03-03"}


def test_block_lists_affected_appointments_without_cancelling(clinic, patient, staff):
    appointment = book_appointment(patient, clinic)
    book_appointment(patient, clinic, "2027-03-03T13:00:00-03:00")

    [affected] = create_block(staff, START, END)["affectedAppointments"]

    assert (affected["id"], affected["status"]) == (appointment["id"], "scheduled")


def test_staff_cannot_book_blocked_time(clinic, patient, staff):
    create_block(staff, START, END)

    response = send_booking(staff, clinic, patientId=patient.patient_id)

    assert get_error(response) == (409, "time_blocked")


def test_deleted_block_frees_its_time(clinic, patient, staff):
    block = create_block(staff, START, END)

    staff.delete(f"/blocks/{block['id']}")

    assert send_booking(patient, clinic).status_code == 201


def test_patient_cannot_list_blocks(patient):
    assert get_error(patient.get("/blocks", params=PERIOD)) == (403, "forbidden")


def test_other_clinic_lists_no_block(staff, other_clinic_manager):
    create_block(staff, START, END)

    assert other_clinic_manager.get("/blocks", params=PERIOD).json()["items"] == []


def test_other_clinic_cannot_delete_block(staff, other_clinic_manager):
    block = create_block(staff, START, END)

    response = other_clinic_manager.delete(f"/blocks/{block['id']}")

    assert get_error(response) == (404, "not_found")
    assert get_item_values(staff.get("/blocks", params=PERIOD), "id") == [block["id"]]


def test_other_clinic_cannot_block_professional(clinic, other_clinic_manager):
    request = {"start": START, "end": END, "reason": "x", "professionalId": clinic.professional_id}

    assert get_error(other_clinic_manager.post("/blocks", request)) == (404, "not_found")
