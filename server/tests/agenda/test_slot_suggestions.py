import pytest

from tests.support.appointments import book_appointment, create_block
from tests.support.responses import get_error

MORNING_START, AFTERNOON_START = "2027-03-03T11:00:00Z", "2027-03-03T16:00:00Z"


def request_suggestions(member, clinic, **overrides):
    query = {"professionalId": clinic.professional_id, "date": "2027-03-03", "durationMinutes": 240}
    return member.get("/slots/suggestions", params=query | overrides)


def get_starts(response):
    return [slot["start"] for slot in response.json()["slots"]]


def test_slots_have_the_requested_duration(clinic, staff):
    assert request_suggestions(staff, clinic, durationMinutes=300).json() == {
        "date": "2027-03-03",
        "slots": [{"start": "2027-03-03T16:00:00Z", "end": "2027-03-03T21:00:00Z"}],
    }


def test_booked_time_is_not_suggested(clinic, patient, staff):
    book_appointment(patient, clinic)

    assert get_starts(request_suggestions(staff, clinic)) == [AFTERNOON_START]


def test_time_of_the_moved_appointment_is_suggested(clinic, patient, staff):
    appointment = book_appointment(patient, clinic)

    response = request_suggestions(staff, clinic, appointmentId=appointment["id"])

    assert get_starts(response) == [MORNING_START, AFTERNOON_START]


def test_patient_time_with_another_professional_is_not_suggested(clinic, patient, staff):
    book_appointment(patient, clinic, professionalId=clinic.professional_ids[1])

    response = request_suggestions(staff, clinic, patientId=patient.patient_id)

    assert get_starts(response) == [AFTERNOON_START]


def test_date_without_slots_suggests_the_next_free_date(clinic, staff):
    create_block(staff, "2027-03-03T00:00:00-03:00", "2027-03-20T00:00:00-03:00")

    assert request_suggestions(staff, clinic).json()["date"] == "2027-03-20"


def test_duration_that_never_fits_has_no_suggestion(clinic, staff):
    response = request_suggestions(staff, clinic, durationMinutes=301)

    assert response.json() == {"date": "2027-03-03", "slots": []}


@pytest.mark.parametrize(
    ("field", "value"), [("durationMinutes", 0), ("durationMinutes", 721), ("date", "9999-12-31")]
)
def test_out_of_range_value_names_the_field(clinic, staff, field, value):
    response = request_suggestions(staff, clinic, **{field: value})

    assert (response.status_code, response.json()["field"]) == (422, field)


def test_unrelated_member_gets_no_suggestions(clinic, unrelated_member):
    assert request_suggestions(unrelated_member, clinic).status_code in (403, 404)


def test_patient_of_another_clinic_is_not_found(clinic, staff, other_clinic_patient):
    response = request_suggestions(staff, clinic, patientId=other_clinic_patient.patient_id)

    assert get_error(response) == (404, "not_found")
