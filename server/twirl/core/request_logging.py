import logging
import time
import uuid
from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from django.db import connection
from django.http import HttpRequest, HttpResponse
from structlog.contextvars import bound_contextvars

logger = logging.getLogger(__name__)

Handler = Callable[[HttpRequest], HttpResponse]


@dataclass
class QueryTimer:
    """A database execute wrapper that counts and times queries."""

    query_count: int = 0
    total_seconds: float = 0

    def __call__(self, execute: Callable[..., Any], *arguments: Any) -> Any:
        start_time = time.perf_counter()
        try:
            return execute(*arguments)
        finally:
            self.query_count += 1
            self.total_seconds += time.perf_counter() - start_time


def log_requests(get_response: Handler) -> Handler:
    """Give each request an id and log one record. It has the route, because a path or query can be personal data."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        request_id = uuid.uuid4().hex
        start_time = time.perf_counter()
        query_timer = QueryTimer()
        with bound_contextvars(request_id=request_id), connection.execute_wrapper(query_timer):
            response = get_response(request)
            logger.info(
                "request finished",
                extra={
                    "method": request.method,
                    "route": request.resolver_match.route if request.resolver_match else None,
                    "status": response.status_code,
                    "duration_ms": round((time.perf_counter() - start_time) * 1000, 1),
                    "query_count": query_timer.query_count,
                    "query_ms": round(query_timer.total_seconds * 1000, 1),
                },
            )
        response["X-Request-ID"] = request_id
        return response

    return handle_request
