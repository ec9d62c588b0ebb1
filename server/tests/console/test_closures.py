from uuid import uuid4

import pytest

from prontia.scheduling.models import ScheduleBlock
from tests.support.appointments import book_appointment, create_block, send_booking
from tests.support.console import get_field_errors, get_text, list_row_titles

CLOSURE = {"reason": "Feriado", "startDate": "2027-03-03"}


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({}, "Mar 3, 2027"),
        ({"endDate": "2027-03-05"}, "Mar 3, 2027 – Mar 5, 2027"),
        ({"startTime": "08:00", "endTime": "12:00"}, "Mar 3, 2027, 08:00–12:00"),
        ({"startTime": "14:00"}, "Mar 3, 2027, 14:00 – Mar 4, 2027, 00:00"),
    ],
)
def test_closure_is_listed_with_its_period(console, fields, expected):
    response = console.submit_form("closures/new", CLOSURE | fields)

    assert f"Feriado {expected} · Whole clinic" in get_text(response)


def test_closure_prevents_booking(console, clinic, patient):
    console.submit_form("closures/new", CLOSURE | {"professionalId": clinic.professional_id})

    assert send_booking(patient, clinic).status_code == 409


def test_closure_lists_affected_appointments(console, clinic, patient, other_patient):
    book_appointment(patient, clinic, "2027-03-03T17:00:00-03:00")
    book_appointment(other_patient, clinic, "2027-03-04T08:00:00-03:00")

    response = console.submit_form("closures/new", CLOSURE)

    assert list_row_titles(response) == ["Ana Ribeiro"]


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"endDate": "2027-03-02"}, ["endDate"]),
        ({"startTime": "10:00", "endTime": "10:00"}, ["endTime"]),
        ({"startDate": "", "reason": ""}, ["reason", "startDate"]),
    ],
)
def test_invalid_closure_marks_its_fields(console, fields, expected):
    response = console.submit_form("closures/new", CLOSURE | fields)

    assert list(get_field_errors(response)) == expected


def test_resubmitted_form_creates_one_closure(database, console, clinic):
    fields = CLOSURE | {"id": str(uuid4())}
    console.submit_form("closures/new", fields)

    console.submit_form("closures/new", fields)

    assert len(database.list_rows(ScheduleBlock, clinic_id=clinic.id)) == 1


def test_removed_closure_frees_its_time(console, clinic, manager, patient):
    block = create_block(manager, "2027-03-03T08:00:00-03:00", "2027-03-03T18:00:00-03:00")

    console.submit_form(f"closures/{block['id']}/delete")

    assert send_booking(patient, clinic).status_code == 201
