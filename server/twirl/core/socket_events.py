"""Declarations of Socket.IO events. Their payloads become OpenAPI components, from which the app's types come."""

from dataclasses import dataclass

from rest_framework.serializers import Serializer


@dataclass(frozen=True)
class SocketEvent:
    name: str
    serializer_class: type[Serializer]


SOCKET_EVENTS: list[SocketEvent] = []


def register_socket_event(name: str, serializer_class: type[Serializer]) -> SocketEvent:
    event = SocketEvent(name, serializer_class)
    SOCKET_EVENTS.append(event)
    return event
