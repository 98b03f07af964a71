"""Socket.IO through a real ASGI server on loopback, and the real Redis."""

import socket
import threading

import pytest
import socketio
import uvicorn

from config.asgi import create_application
from twirl.accounts.services.sessions import issue_token, revoke_tokens
from twirl.accounts.tests.factories import UserFactory
from twirl.notifications.services import send_notification

TIMEOUT_SECONDS = 20


@pytest.fixture
def connect_socket(transactional_db):
    """Return a function that opens a client with the given token."""
    listener = socket.create_server(("127.0.0.1", 0))
    server = uvicorn.Server(uvicorn.Config(create_application(), log_config=None, lifespan="off"))
    thread = threading.Thread(target=server.run, args=([listener],))
    thread.start()
    clients = []

    def connect(token):
        client = socketio.SimpleClient(reconnection=False)
        clients.append(client)
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        client.connect(url, auth={"token": token}, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS)
        return client

    yield connect
    for client in clients:
        client.disconnect()
    server.should_exit = True
    thread.join()


def notify_user(user, title):
    send_notification(user=user, kind="order", idempotency_key=title, title=title)


def test_connection_with_an_unknown_token_is_refused(connect_socket):
    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket("unknown")


def test_socket_receives_only_its_users_events(connect_socket, user):
    other_user = UserFactory()
    connect_socket(issue_token(user=other_user))
    client = connect_socket(issue_token(user=user))

    notify_user(other_user, "For someone else")
    notify_user(user, "For you")

    event_name, notification = client.receive(TIMEOUT_SECONDS)
    assert (event_name, notification["payload"]["title"]) == ("notification:new", "For you")


def test_revoking_a_token_closes_its_socket(connect_socket, user):
    disconnected = threading.Event()
    connect_socket(issue_token(user=user)).client.on("disconnect", lambda reason: disconnected.set())

    revoke_tokens(user.device_tokens.all())

    assert disconnected.wait(TIMEOUT_SECONDS)
