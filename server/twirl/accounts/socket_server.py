"""The Socket.IO server. A client connects with `auth: {token}` and only receives events."""

from contextlib import closing
from typing import Any

import socketio
from asgiref.sync import sync_to_async
from django.conf import settings
from django.db import connection

from twirl.accounts.models import SocketConnection
from twirl.accounts.realtime import get_device_room
from twirl.accounts.tokens import find_device_token


def create_socket_server() -> socketio.AsyncServer:
    server = socketio.AsyncServer(
        async_mode="asgi",
        client_manager=socketio.AsyncRedisManager(settings.REDIS_URL),
        # Without long polling, the load balancer needs no sticky routing.
        transports=["websocket"],
        # Authentication uses no cookie, so the origin is irrelevant.
        cors_allowed_origins="*",
    )

    @server.on("connect")
    async def handle_connect(socket_id: str, environ: dict[str, Any], auth: Any = None) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        socket_connection = await _record_connection(socket_id, str(token))
        if socket_connection is None:
            raise socketio.exceptions.ConnectionRefusedError("authentication_failed")
        await server.enter_room(socket_id, get_device_room(socket_connection.device_token_id))

    @server.on("disconnect")
    async def handle_disconnect(socket_id: str, reason: str) -> None:
        await _delete_connection(socket_id)

    return server


# These run outside Django's request cycle, so they return the database connection to the pool themselves.
@sync_to_async
def _record_connection(socket_id: str, token: str) -> SocketConnection | None:
    with closing(connection):
        device_token = find_device_token(token)
        if device_token is None:
            return None
        return SocketConnection.objects.create(socket_id=socket_id, device_token=device_token)


@sync_to_async
def _delete_connection(socket_id: str) -> None:
    with closing(connection):
        SocketConnection.objects.filter(socket_id=socket_id).delete()
