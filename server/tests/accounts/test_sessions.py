from datetime import timedelta

import pytest
import time_machine
from sqlalchemy.exc import OperationalError

from leadlight.accounts.models import SessionSocket, UserSession
from leadlight.accounts.sessions import SESSION_LIFETIME
from leadlight.accounts.sockets import send_heartbeats
from leadlight.accounts.tasks import delete_expired_sessions
from leadlight.clock import get_current_time
from leadlight.extensions import socketio
from tests.support.api_client import create_client, get_error_code
from tests.support.database import count_rows, load_all


@pytest.fixture
def connect_socket(app):
    return lambda token: socketio.test_client(app, auth={"token": token})


def travel_past_session_expiry():
    return time_machine.travel(get_current_time() + SESSION_LIFETIME + timedelta(seconds=1))


def get_received_names(socket):
    return [event["name"] for event in socket.get_received()]


def test_expired_session_is_refused(client):
    with travel_past_session_expiry():
        response = client.get("/me")

    assert (response.status_code, get_error_code(response)) == (401, "session_expired")


def test_expired_sessions_are_deleted(client):
    with travel_past_session_expiry():
        delete_expired_sessions()

    assert count_rows(UserSession) == 0


def test_sign_out_revokes_the_token(client):
    client.post("/auth/sign-out")

    assert client.get("/me").status_code == 401


def test_sign_out_keeps_the_session_of_another_device(client, owner):
    other_device = create_client(owner)

    client.post("/auth/sign-out")

    assert other_device.get("/me").status_code == 200


def test_sign_out_disconnects_the_socket(client, connect_socket):
    socket = connect_socket(client.token)

    client.post("/auth/sign-out")

    assert not socket.is_connected()


@pytest.mark.parametrize("token", ["nonsense", None, 7])
def test_socket_without_a_valid_token_is_refused(connect_socket, token):
    assert not connect_socket(token).is_connected()


def test_socket_is_refused_while_the_database_is_down(client, connect_socket, monkeypatch):
    def raise_outage(token):
        raise OperationalError("SELECT", None, OSError())

    monkeypatch.setattr("leadlight.accounts.sockets.find_caller", raise_outage)

    assert not connect_socket(client.token).is_connected()


def test_socket_receives_the_current_revision_on_connect(client, connect_socket):
    client.patch("/workspace", json={"name": "Renamed"})

    [event] = connect_socket(client.token).get_received()

    assert (event["name"], event["args"]) == ("sync.heartbeat", [{"revision": 1}])


def test_socket_receives_only_the_events_of_its_workspace(client, other_client, connect_socket):
    own_socket, other_socket = connect_socket(client.token), connect_socket(other_client.token)

    client.patch("/workspace", json={"name": "Renamed"})

    assert "workspace.updated" in get_received_names(own_socket)
    assert "workspace.updated" not in get_received_names(other_socket)


def test_heartbeat_disconnects_a_socket_whose_session_expired(client, connect_socket):
    socket = connect_socket(client.token)
    [row] = load_all(SessionSocket)

    with travel_past_session_expiry():
        send_heartbeats({row.socket_id: row.session_id})

    assert not socket.is_connected()
