from datetime import timedelta

import pytest

from tests.support.appointments import book_appointment
from tests.support.console import get_text, list_row_titles, open_next_page


@pytest.fixture(autouse=True)
def events(clock, console, clinic, staff, patient):
    clock.shift(timedelta(minutes=1))
    book_appointment(staff, clinic, patientId=patient.patient_id)
    clock.shift(timedelta(minutes=1))
    console.submit_form(f"services/{clinic.service_id}/active")


def test_event_shows_its_subject_author_and_clinic_time(console):
    text = get_text(console.open_page("audit"))

    assert "Service · Deactivated Limpeza Helena Dias Mar 1, 2027, 09:02" in text


@pytest.mark.parametrize(
    ("params", "expected"),
    [
        ({"entity": "appointment", "query": "", "action": ""}, ["Appointment · Created"]),
        ({"entity": "appointment", "query": "nunes paula"}, ["Appointment · Created"]),
        ({"entity": "appointment", "query": "ribeiro"}, ["Appointment · Created"]),
        ({"entity": "appointment", "query": "helena"}, []),
        ({"action": "membership_added", "query": "paula"}, ["Account · Access given"]),
        ({"action": "deactivated", "endDate": "2027-03-01"}, ["Service · Deactivated"]),
        ({"endDate": "2027-02-28"}, []),
        ({"startDate": "2027-03-02"}, []),
    ],
)
def test_log_can_be_filtered(console, params, expected):
    assert list_row_titles(console.open_page("audit", **params)) == expected


def test_log_is_paged_from_the_latest_event(clock, console):
    clock.shift(timedelta(minutes=1))
    console.submit_form("closures/new", {"reason": "Feriado", "startDate": "2027-03-05"})

    first_page = console.open_page("audit", limit=1)

    assert list_row_titles(first_page) == ["Closure · Created"]
    assert list_row_titles(open_next_page(console, first_page)) == ["Service · Deactivated"]


@pytest.mark.parametrize("name", ["cursor", "startDate", "entity", "query"])
def test_invalid_filter_is_rejected(console, name):
    assert console.open_page("audit", **{name: "x\0"}).status_code == 422
