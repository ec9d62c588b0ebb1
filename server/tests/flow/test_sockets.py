import asyncio
from contextlib import ExitStack

import pytest
from fastapi import WebSocket

from prontia.accounts.models import Membership, User
from prontia.config import get_settings
from prontia.flow import broadcaster, sockets
from prontia.scheduling.models import Appointment
from tests.support.appointments import book_appointment
from tests.support.flow import build_socket_credentials, send_status


@pytest.fixture
def open_socket(client):
    with ExitStack() as stack:
        yield lambda: stack.enter_context(client.websocket_connect("/ws/flow"))


@pytest.fixture
def open_subscription(open_socket):
    def open_for_member(member):
        socket = open_socket()
        socket.send_json(build_socket_credentials(member))
        assert socket.receive_json() == {"type": "ready"}
        return socket

    return open_for_member


@pytest.fixture
def revalidated_socket(open_subscription, staff, monkeypatch):
    monkeypatch.setattr(sockets, "REVALIDATION_INTERVAL_SECONDS", 0.01)
    return open_subscription(staff)


def receive_closure(socket):
    frame = socket.receive()
    return frame.get("code"), frame.get("reason")


def test_booking_is_delivered_as_the_api_returns_it(open_subscription, clinic, patient, staff):
    socket = open_subscription(staff)

    appointment = book_appointment(patient, clinic)

    assert socket.receive_json() == {
        "type": "appointment_changed",
        "appointment": staff.get(f"/appointments/{appointment['id']}").json(),
    }


def test_each_role_receives_its_allowed_statuses(
    open_subscription, clinic, patient, staff, manager
):
    staff_socket, manager_socket = open_subscription(staff), open_subscription(manager)

    book_appointment(staff, clinic, patientId=patient.patient_id, isWalkIn=True)

    staff_event, manager_event = staff_socket.receive_json(), manager_socket.receive_json()
    assert staff_event["appointment"]["allowedStatuses"] == ["in_room", "finished"]
    assert manager_event["appointment"]["allowedStatuses"] == ["scheduled", "in_room", "finished"]


def test_ping_is_answered(open_subscription, staff):
    socket = open_subscription(staff)

    socket.send_json({"type": "ping"})

    assert socket.receive_json() == {"type": "pong"}


def test_patient_is_rejected(open_socket, patient):
    socket = open_socket()

    socket.send_json(build_socket_credentials(patient))

    assert receive_closure(socket) == (4403, "forbidden")


def test_unrelated_member_is_rejected(open_socket, clinic, unrelated_member):
    socket = open_socket()

    socket.send_json(build_socket_credentials(unrelated_member) | {"clinicId": clinic.id})

    assert socket.receive()["code"] == 4403


def test_refresh_token_is_rejected(open_socket, staff):
    socket = open_socket()

    socket.send_json(build_socket_credentials(staff) | {"accessToken": staff.refresh_token})

    assert receive_closure(socket) == (4401, "unauthenticated")


def test_membership_id_selects_the_staff_membership(open_socket, clinic, staff):
    clinic.add_membership(staff, "patient")
    socket = open_socket()

    socket.send_json(build_socket_credentials(staff) | {"membershipId": staff.membership_id})

    assert socket.receive_json() == {"type": "ready"}


@pytest.mark.parametrize("frame", [{"text": "hello"}, {"text": "{}"}, {"bytes": b"\x00"}])
def test_malformed_credentials_are_rejected(open_socket, frame):
    socket = open_socket()

    socket.send({"type": "websocket.receive"} | frame)

    assert receive_closure(socket) == (4422, "invalid_input")


def test_socket_without_credentials_times_out(open_socket, monkeypatch):
    monkeypatch.setattr(sockets, "CREDENTIALS_TIMEOUT_SECONDS", 0.01)

    assert receive_closure(open_socket()) == (4401, "unauthenticated")


def test_blocking_closes_socket(database, staff, revalidated_socket):
    database.update_row(User, staff.user_id, is_blocked=True)

    assert receive_closure(revalidated_socket) == (4403, "account_blocked")


def test_deactivation_closes_socket(database, staff, revalidated_socket):
    database.update_row(Membership, staff.membership_id, active=False)

    assert receive_closure(revalidated_socket) == (4403, "membership_inactive")


def test_logout_closes_socket(staff, revalidated_socket):
    staff.post("/auth/logout", {"refreshToken": staff.refresh_token})

    assert receive_closure(revalidated_socket) == (4401, "unauthenticated")


def test_sockets_hold_no_pooled_connection(open_subscription, clinic, patient, staff):
    appointment = book_appointment(patient, clinic)
    for _ in range(get_settings().database_pool_size + 1):
        open_subscription(staff)

    assert send_status(staff, appointment, "checked_in").status_code == 200


def test_stalled_client_is_closed_without_delaying_another(
    client, database, open_subscription, clinic, patient, staff, monkeypatch
):
    send_text = WebSocket.send_text

    async def send_and_stall(websocket, text):
        await send_text(websocket, text)
        if "stalled" in websocket.query_params:
            await asyncio.Event().wait()

    monkeypatch.setattr(WebSocket, "send_text", send_and_stall)
    monkeypatch.setattr(broadcaster, "MAX_QUEUED_MESSAGES", 1)
    socket = open_subscription(staff)
    with client.websocket_connect("/ws/flow?stalled=true") as stalled_socket:
        stalled_socket.send_json(build_socket_credentials(staff))
        stalled_socket.receive_json()
        appointment = book_appointment(patient, clinic)
        socket.receive_json()

        database.update_row(Appointment, appointment["id"], status="checked_in")

        assert socket.receive_json()["appointment"]["status"] == "checked_in"
        assert receive_closure(stalled_socket) == (1013, "queue_overflow")
