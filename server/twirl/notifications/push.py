from collections.abc import Iterable
from typing import Protocol

from twirl.accounts.realtime import emit_to_devices
from twirl.notifications.events import PUSH_MESSAGE
from twirl.notifications.models import Notification, PushToken


class PushService(Protocol):
    def send(self, notification: Notification, push_tokens: Iterable[PushToken]) -> None: ...


class SocketPushService:
    """Sends to each registered device's Socket.IO room; the app presents the message as a local notification."""

    def send(self, notification: Notification, push_tokens: Iterable[PushToken]) -> None:
        emit_to_devices(PUSH_MESSAGE, notification, [push_token.device_token_id for push_token in push_tokens])


push_service: PushService = SocketPushService()
