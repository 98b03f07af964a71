from functools import lru_cache
from typing import Any

from djangorestframework_camel_case.util import camelize
from rest_framework.renderers import JSONRenderer

MAX_CACHED_KEY_COUNT = 2048


class CamelCaseJSONRenderer(JSONRenderer):
    """Converts each distinct key once. The library's renderer runs a regular expression on every key of every row."""

    def render(self, data: Any, *arguments: Any, **options: Any) -> bytes:
        return super().render(_convert_keys(data), *arguments, **options)


def _convert_keys(data: Any) -> Any:
    if isinstance(data, dict):
        return {_convert_key(key): _convert_keys(value) for key, value in data.items()}
    if isinstance(data, (list, tuple)):
        return [_convert_keys(item) for item in data]
    return data


@lru_cache(MAX_CACHED_KEY_COUNT)
def _convert_key(key: str) -> str:
    [converted_key] = camelize({key: None})
    return converted_key
