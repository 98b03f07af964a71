from functools import cache
from typing import Any

from rest_framework.serializers import Serializer


def serialize_instance(serializer_class: type[Serializer], instance: Any) -> dict[str, Any]:
    """Return `serializer_class(instance).data` without building its fields again. The serializer gets no context."""
    return _get_serializer(serializer_class).to_representation(instance)


@cache
def _get_serializer(serializer_class: type[Serializer]) -> Serializer:
    return serializer_class()
