"""Conversion of every exception to the API's error body, `{code, message, fields?}`."""

import logging
from collections.abc import Iterator
from typing import Any

from django.core.exceptions import PermissionDenied
from django.db import OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from redis import RedisError
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.views import exception_handler

logger = logging.getLogger(__name__)

NOT_FOUND_MESSAGE = "We couldn't find that. It may have been removed."
THROTTLED_MESSAGE = "Too many attempts. Please try again later."


class ServiceUnavailableError(exceptions.APIException):
    status_code = 503
    default_code = "service_unavailable"
    default_detail = "Twirl is having a problem. Please try again in a moment."


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    error = _to_api_exception(exception)
    response = exception_handler(error, context)
    if response is not None and isinstance(error, exceptions.APIException):
        if error.status_code >= 500:
            logger.error("request failed with status %d", error.status_code, exc_info=exception)
        response.data = build_error_body(error)
    return response


def build_error_body(error: exceptions.APIException) -> dict[str, Any]:
    if isinstance(error, exceptions.ValidationError):
        # A message can quote the input, which JSON allows to hold a lone surrogate that UTF-8 cannot encode.
        messages = {path: text.encode(errors="replace").decode() for path, text in flatten_messages(error.detail)}
        fields = {path: message for path, message in messages.items() if path}
        return {"code": "invalid", "message": next(iter(messages.values())), "fields": fields}
    return {"code": error.get_codes(), "message": str(error.detail)}


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "not_found", "message": NOT_FOUND_MESSAGE}, status=404)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"code": "server_error", "message": ServiceUnavailableError.default_detail}, status=500)


def _to_api_exception(exception: Exception) -> Exception:
    """Replace a framework exception with one whose message is written for the app's users."""
    match exception:
        case Http404():
            return exceptions.NotFound(NOT_FOUND_MESSAGE)
        case PermissionDenied():
            return exceptions.PermissionDenied()
        case OperationalError() | RedisError():
            return ServiceUnavailableError()
        case exceptions.Throttled():
            exception.detail = exceptions.ErrorDetail(THROTTLED_MESSAGE, "throttled")
    return exception


def flatten_messages(detail: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, str]]:
    """Yield the dotted path and the first message of each invalid field. Non-field errors have an empty path."""
    if isinstance(detail, dict):
        for key, value in detail.items():
            yield from flatten_messages(value, path if key == "non_field_errors" else (*path, str(key)))
    elif isinstance(detail, str):
        yield ".".join(path), str(detail)
    elif detail and isinstance(detail[0], str):
        yield ".".join(path), str(detail[0])
    else:
        yield from flatten_messages(dict(enumerate(detail)), path)
