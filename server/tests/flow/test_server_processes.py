"""Delivery between two server processes that share the test database."""

from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import text

from prontia.flow.listener import APPLICATION_NAME
from tests.support.appointments import book_appointment
from tests.support.flow import open_server_socket, receive_message, send_status
from tests.support.server import run_server

pytestmark = pytest.mark.real_time

TERMINATE_LISTENERS = text("""
    SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = :application_name
""").bindparams(application_name=APPLICATION_NAME)


@pytest.fixture(scope="module")
def writer_url(database_url):
    with run_server() as url:
        yield url


@pytest.fixture(scope="module")
def reader_url(database_url):
    with run_server() as url:
        yield url


def book_next_week(server_url, member, clinic):
    start = f"{datetime.now(UTC).date() + timedelta(days=7)}T10:00:00-03:00"
    return book_appointment(member.connect_to(server_url), clinic, start)


def test_change_reaches_socket_on_other_process(writer_url, reader_url, clinic, patient, staff):
    with open_server_socket(reader_url, staff) as socket:
        appointment = book_next_week(writer_url, patient, clinic)
        receive_message(socket)

        send_status(staff.connect_to(writer_url), appointment, "checked_in")

        assert receive_message(socket)["appointment"]["status"] == "checked_in"


def test_change_does_not_reach_other_clinic(
    writer_url, reader_url, clinic, patient, staff, other_clinic, other_clinic_patient
):
    with open_server_socket(reader_url, staff) as socket:
        book_next_week(writer_url, other_clinic_patient, other_clinic)
        own_appointment = book_next_week(writer_url, patient, clinic)

        assert receive_message(socket)["appointment"]["id"] == own_appointment["id"]


def test_delivery_resumes_with_ready_after_listener_loses_connection(
    writer_url, reader_url, database, clinic, patient, staff
):
    with open_server_socket(reader_url, staff) as socket:
        database.execute_statement(TERMINATE_LISTENERS)

        assert receive_message(socket) == {"type": "ready"}
        appointment = book_next_week(writer_url, patient, clinic)
        assert receive_message(socket)["appointment"]["id"] == appointment["id"]
