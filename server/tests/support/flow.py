import json
from contextlib import contextmanager

from websockets.sync.client import connect

RECEIVE_TIMEOUT_SECONDS = 60


def send_status(member, appointment, status, expected_status="scheduled"):
    request = {"status": status, "expectedStatus": expected_status}
    return member.post(f"/appointments/{appointment['id']}/status", request)


def build_socket_credentials(member):
    return {"accessToken": member.access_token, "clinicId": member.clinic_id}


def receive_message(socket):
    return json.loads(socket.recv(RECEIVE_TIMEOUT_SECONDS))


@contextmanager
def open_server_socket(server_url, member, **options):
    """Yield a socket to a server process, after its `ready` message."""
    with connect(f"{server_url.replace('http', 'ws', 1)}/ws/flow", proxy=None, **options) as socket:
        socket.send(json.dumps(build_socket_credentials(member)))
        assert receive_message(socket) == {"type": "ready"}
        yield socket
