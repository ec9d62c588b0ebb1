from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from prontia.scheduling.models import Appointment
from tests.support.appointments import book_appointment, create_block, send_booking
from tests.support.clinic import create_clinic
from tests.support.responses import get_error, get_item_values

AFTERNOON = ["13:00", "14:00", "15:00", "16:00", "17:00"]


def build_criteria(clinic):
    return {"professionalId": clinic.professional_id, "serviceId": clinic.service_id}


def get_slots(member, clinic, date="2027-03-03", **params):
    return member.get("/slots", params=build_criteria(clinic) | {"date": date} | params)


def list_slot_times(member, clinic, **params):
    starts = get_item_values(get_slots(member, clinic, **params), "start")
    timezone = ZoneInfo("America/Sao_Paulo")
    return [f"{datetime.fromisoformat(start).astimezone(timezone):%H:%M}" for start in starts]


def test_slots_fill_each_working_interval_up_to_closing(clinic, patient):
    assert list_slot_times(patient, clinic) == ["08:00", "09:00", "10:00", "11:00", *AFTERNOON]


def test_slot_that_overruns_closing_is_omitted(clinic, patient):
    slot_times = list_slot_times(patient, clinic, serviceId=clinic.service_ids[1])

    assert slot_times[:6] == ["08:00", "08:45", "09:30", "10:15", "11:00", "13:00"]


def test_slots_restart_after_appointment(clinic, patient, other_patient):
    book_appointment(other_patient, clinic, "2027-03-03T08:30:00-03:00")

    assert list_slot_times(patient, clinic) == ["09:30", "10:30", *AFTERNOON]


def test_started_slot_is_omitted(clinic, patient):
    assert list_slot_times(patient, clinic, date="2027-03-01") == ["10:00", "11:00", *AFTERNOON]


def test_clinic_block_removes_slots(clinic, patient, staff):
    create_block(staff, "2027-03-02T00:00:00-03:00", "2027-03-03T12:00:00-03:00")

    assert list_slot_times(patient, clinic) == AFTERNOON


def test_block_of_another_professional_removes_no_slot(clinic, patient, staff):
    start, end = "2027-03-03T08:00:00-03:00", "2027-03-03T12:00:00-03:00"
    create_block(staff, start, end, professionalId=clinic.professional_ids[1])

    assert len(list_slot_times(patient, clinic)) == 9


def test_slot_overlapping_own_appointment_is_omitted(clinic, patient):
    book_appointment(patient, clinic, professionalId=clinic.professional_ids[1])

    assert list_slot_times(patient, clinic) == ["08:00", "09:00", "11:00", *AFTERNOON]


@pytest.mark.parametrize("status", ["cancelled", "no_show"])
def test_inactive_appointment_frees_its_slot(database, clinic, patient, status):
    appointment = book_appointment(patient, clinic)
    database.update_row(Appointment, appointment["id"], status=status)

    assert "10:00" in list_slot_times(patient, clinic)


def test_appointment_being_rescheduled_counts_as_free(clinic, patient):
    appointment = book_appointment(patient, clinic)

    assert "10:00" in list_slot_times(patient, clinic, appointmentId=appointment["id"])


def test_every_listed_slot_can_be_booked(clinic, patient):
    starts = get_item_values(get_slots(patient, clinic, date="2027-03-01"), "start")

    assert [send_booking(patient, clinic, start).status_code for start in starts] == [201] * 7


@pytest.mark.parametrize(("date", "expected_count"), [("2027-08-28", 9), ("2027-08-29", 0)])
def test_patient_sees_slots_up_to_180_days_ahead(clinic, patient, date, expected_count):
    assert len(list_slot_times(patient, clinic, date=date)) == expected_count


@pytest.mark.parametrize(
    ("date", "expected"),
    [("2027-03-13", "2027-03-13T13:00:00Z"), ("2027-03-14", "2027-03-14T12:00:00Z")],
)
def test_slots_follow_daylight_saving_time(database, date, expected):
    clinic = create_clinic(database, timezone="America/New_York")

    response = get_slots(clinic.create_member("patient"), clinic, date)

    assert get_item_values(response, "start")[0] == expected


def test_professional_of_another_clinic_is_not_found(clinic, other_clinic_manager):
    assert get_error(get_slots(other_clinic_manager, clinic)) == (404, "not_found")


def test_appointment_of_another_patient_is_not_found(clinic, patient, other_patient):
    appointment = book_appointment(other_patient, clinic)

    response = get_slots(patient, clinic, appointmentId=appointment["id"])

    assert get_error(response) == (404, "not_found")


def test_availability_opens_on_first_page_with_slot(clinic, patient, staff):
    create_block(staff, "2027-03-01T00:00:00-03:00", "2027-03-23T00:00:00-03:00")

    days = patient.get("/availability", params=build_criteria(clinic)).json()["days"]

    assert [(day["date"], len(day["slots"])) for day in days[:3]] == [
        ("2027-03-21", 0),
        ("2027-03-22", 0),
        ("2027-03-23", 9),
    ]


@pytest.mark.parametrize(
    ("start_date", "expected"),
    [("2027-03-01", (None, "2027-03-06")), ("2027-08-28", ("2027-08-23", None))],
)
def test_availability_pages_stay_in_booking_window(clinic, patient, start_date, expected):
    params = build_criteria(clinic) | {"startDate": start_date}

    availability = patient.get("/availability", params=params).json()

    assert (availability["previousStartDate"], availability["nextStartDate"]) == expected
