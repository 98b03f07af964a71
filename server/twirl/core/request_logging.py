import logging
import time
import uuid
from collections.abc import Callable

from django.http import HttpRequest, HttpResponse
from structlog.contextvars import bound_contextvars

logger = logging.getLogger(__name__)

Handler = Callable[[HttpRequest], HttpResponse]


def log_requests(get_response: Handler) -> Handler:
    """Give each request an id and log one record. It has the route, because a path or query can be personal data."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        request_id = uuid.uuid4().hex
        start_time = time.perf_counter()
        with bound_contextvars(request_id=request_id):
            response = get_response(request)
            logger.info(
                "request finished",
                extra={
                    "method": request.method,
                    "route": request.resolver_match.route if request.resolver_match else None,
                    "status": response.status_code,
                    "duration_ms": round((time.perf_counter() - start_time) * 1000, 1),
                },
            )
        response["X-Request-ID"] = request_id
        return response

    return handle_request
