from typing import Any

from rest_framework.request import Request
from rest_framework.serializers import BaseSerializer


def validate_body(serializer_class: type[BaseSerializer], request: Request, *, partial: bool = False) -> Any:
    """Return the validated request body, or raise the ValidationError that becomes a 400 response."""
    serializer = serializer_class(data=request.data, partial=partial, context={"request": request})
    serializer.is_valid(raise_exception=True)
    return serializer.validated_data


def validate_query(serializer_class: type[BaseSerializer], request: Request) -> Any:
    serializer = serializer_class(data=request.query_params, context={"request": request})
    serializer.is_valid(raise_exception=True)
    return serializer.validated_data
