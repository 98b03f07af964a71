from functools import cache
from typing import Any

from redis import ConnectionPool


class SharedConnectionPool(ConnectionPool):
    """One pool per process. Under ASGI, Django creates a cache backend, and with it a pool, for each request."""

    @classmethod
    @cache
    def from_url(cls, url: str, **options: Any) -> Any:
        return super().from_url(url, **options)
