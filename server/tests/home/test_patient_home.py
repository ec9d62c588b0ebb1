from tests.support.appointments import book_appointment


def test_next_appointment_is_earliest_upcoming_one(clinic, patient):
    book_appointment(patient, clinic, "2027-03-05T10:00:00-03:00")
    book_appointment(patient, clinic, "2027-03-04T10:00:00-03:00")

    assert patient.get("/home").json()["nextAppointment"]["start"] == "2027-03-04T13:00:00Z"


def test_appointment_of_another_patient_is_not_shown(clinic, patient, other_patient):
    book_appointment(other_patient, clinic)

    assert patient.get("/home").json()["nextAppointment"] is None


def test_booking_defaults_repeat_latest_appointment(clinic, patient):
    book_appointment(patient, clinic, professionalId=clinic.professional_ids[1])

    assert patient.get("/home").json()["bookingDefaults"] == {
        "professionalId": clinic.professional_ids[1],
        "serviceId": clinic.service_id,
    }
