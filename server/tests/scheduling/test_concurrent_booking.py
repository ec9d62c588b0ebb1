from collections import Counter
from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy.exc import IntegrityError

from prontia.clock import get_now
from prontia.scheduling import service
from prontia.scheduling.models import Appointment
from prontia.scheduling.schemas import AppointmentCreate
from tests.support.appointments import DEFAULT_START, book_appointment, create_block, send_booking
from tests.support.responses import send_concurrently


@pytest.mark.parametrize("column_name", ["professional_id", "patient_id"])
def test_database_rejects_overlap(database, clinic, patient, other_patient, column_name):
    book_appointment(patient, clinic)
    second = book_appointment(other_patient, clinic, professionalId=clinic.professional_ids[1])
    taken_ids = {"professional_id": clinic.professional_id, "patient_id": patient.patient_id}

    with pytest.raises(IntegrityError, match=f"ex_appointment_{column_name}"):
        database.update_row(Appointment, second["id"], **{column_name: taken_ids[column_name]})


def test_clinic_wide_block_lists_an_uncommitted_booking(database, clinic, patient, staff):
    booking = AppointmentCreate(
        professional_id=clinic.professional_id, service_id=clinic.service_id, start=DEFAULT_START
    )
    send_block = partial(create_block, staff, DEFAULT_START, "2027-03-03T12:00:00-03:00")

    block = database.send_before_commit(
        send_block, service.book_appointment, database.load_scope(patient), booking
    )

    assert [item["patientId"] for item in block["affectedAppointments"]] == [patient.patient_id]


@pytest.mark.real_time
def test_one_of_fifty_overlapping_bookings_succeeds_on_two_workers(clinic, server_url):
    date = (get_now() + timedelta(days=3)).date()
    senders = [
        partial(
            send_booking,
            clinic.create_member("patient").connect_to(server_url),
            clinic,
            f"{date}T10:{minute:02}:00-03:00",
        )
        for minute in [0, 10, 20, 30, 40] * 10
    ]

    responses = send_concurrently(senders)

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 49}
