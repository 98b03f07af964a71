import asyncio

import httpx
from django.core.asgi import get_asgi_application

from twirl.core.body_limit import BodySizeLimitMiddleware

CHUNK = bytes(512 * 1024)


def post_unbounded_body(path, headers=None):
    """Return the response, and the number of chunks that the server read before it answered."""
    chunk_count = 0

    async def generate_chunks():
        nonlocal chunk_count
        while chunk_count < 10:
            chunk_count += 1
            yield CHUNK

    transport = httpx.ASGITransport(BodySizeLimitMiddleware(get_asgi_application()))
    client = httpx.AsyncClient(transport=transport, base_url="http://testserver")
    return asyncio.run(client.post(path, content=generate_chunks(), headers=headers)), chunk_count


def test_declared_length_above_the_limit_is_refused_at_the_first_chunk():
    response, chunk_count = post_unbounded_body("/media", {"Content-Length": str(301 * 1024 * 1024)})

    assert response.json()["message"] == "That's too large to send. The limit is 300 MB."
    assert chunk_count == 1


def test_chunked_body_is_refused_when_it_passes_the_limit():
    response, chunk_count = post_unbounded_body("/auth/code")

    assert (response.status_code, chunk_count) == (413, 3)
