"""Request size limits. Django reads a whole ASGI body before any of its own middleware runs."""

import json
from collections.abc import Awaitable, Callable, Mapping
from typing import Any

from django.conf import settings

Message = Mapping[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]


class BodyTooLargeError(Exception):
    pass


class BodySizeLimitMiddleware:
    """Answers 413 as soon as Content-Length, or the received byte count, exceeds BODY_SIZE_LIMITS."""

    def __init__(self, application: Callable[..., Awaitable[None]]) -> None:
        self.application = application

    async def __call__(self, scope: dict[str, Any], receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return
        limit = next(size for prefix, size in settings.BODY_SIZE_LIMITS.items() if scope["path"].startswith(prefix))
        declared_size = int(dict(scope["headers"]).get(b"content-length", 0))
        received_size = 0

        async def receive_within_limit() -> Message:
            nonlocal received_size
            message = await receive()
            received_size += len(message.get("body", b""))
            if max(declared_size, received_size) > limit:
                raise BodyTooLargeError
            return message

        try:
            await self.application(scope, receive_within_limit, send)
        except BodyTooLargeError:
            await _send_too_large(send, limit)


async def _send_too_large(send: Send, limit: int) -> None:
    message = f"That's too large to send. The limit is {limit // settings.MEGABYTE} MB."
    body = json.dumps({"code": "body_too_large", "message": message}).encode()
    await send({"type": "http.response.start", "status": 413, "headers": [(b"content-type", b"application/json")]})
    await send({"type": "http.response.body", "body": body})
