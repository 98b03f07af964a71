"""Emission of Socket.IO events from any process, through Redis.

A socket joins only its device token's room, and recipients are resolved when an event is emitted.
A revoked token or a removed member therefore has no room to leave.
"""

import json
from collections.abc import Iterable
from functools import cache
from typing import Any
from uuid import UUID

import socketio
from django.conf import settings
from django.db import transaction

from twirl.accounts.models import DeviceToken
from twirl.core.renderers import CamelCaseJSONRenderer
from twirl.core.serialization import serialize_instance
from twirl.core.socket_events import SocketEvent


def get_device_room(device_token_id: UUID) -> str:
    return f"device:{device_token_id}"


@cache
def get_emitter() -> socketio.Server:
    manager = socketio.RedisManager(settings.REDIS_URL, write_only=True, redis_options=settings.REDIS_OPTIONS)
    return socketio.Server(client_manager=manager, async_mode="threading")


def emit_to_users(event: SocketEvent, instance: Any, user_ids: Iterable[UUID]) -> None:
    emit_to_devices(event, instance, DeviceToken.objects.filter(user_id__in=user_ids).values_list("id", flat=True))


def emit_to_devices(event: SocketEvent, instance: Any, device_token_ids: Iterable[UUID]) -> None:
    """Serialise `instance` now and emit it on commit. Delivery is best-effort: the app refetches on reconnect."""
    rooms = [get_device_room(device_token_id) for device_token_id in device_token_ids]
    if not rooms:
        # Socket.IO treats an empty recipient list as a broadcast.
        return
    payload = json.loads(CamelCaseJSONRenderer().render(serialize_instance(event.serializer_class, instance)))
    transaction.on_commit(lambda: get_emitter().emit(event.name, payload, to=rooms), robust=True)


def disconnect_sockets(socket_ids: list[str]) -> None:
    def disconnect_all() -> None:
        for socket_id in socket_ids:
            get_emitter().disconnect(socket_id)

    transaction.on_commit(disconnect_all, robust=True)
