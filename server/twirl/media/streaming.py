"""Streaming of large files with HTTP byte ranges."""

import re
from collections.abc import AsyncIterator
from typing import IO

from asgiref.sync import sync_to_async
from django.core.files.storage import default_storage
from django.http import HttpResponse, HttpResponseBase, StreamingHttpResponse

from twirl.media.models import Media

CHUNK_BYTES = 512 * 1024
SINGLE_RANGE_PATTERN = re.compile(r"bytes=(?:(?P<first>\d{1,15})-(?P<last>\d{1,20})?|-(?P<suffix>\d{1,15}))")


def stream_file(media: Media, range_header: str) -> HttpResponseBase:
    requested_range = _parse_range(range_header, media.byte_count)
    if requested_range is not None and len(requested_range) == 0:
        return HttpResponse(status=416, headers={"Content-Range": f"bytes */{media.byte_count}"})

    byte_range = requested_range or range(media.byte_count)
    response = StreamingHttpResponse(
        _read_range(default_storage.open(media.file_name), byte_range),
        content_type=media.content_type,
        headers={"Accept-Ranges": "bytes", "Content-Length": len(byte_range)},
    )
    if requested_range:
        response.status_code = 206
        response["Content-Range"] = f"bytes {byte_range[0]}-{byte_range[-1]}/{media.byte_count}"
    return response


def _parse_range(range_header: str, byte_count: int) -> range | None:
    """Return the requested offsets. RFC 9110 lets a server ignore a malformed or multipart range, which gives None."""
    match = SINGLE_RANGE_PATTERN.fullmatch(range_header)
    if match is None:
        return None
    if match["suffix"]:
        return range(max(byte_count - int(match["suffix"]), 0), byte_count)
    return range(int(match["first"]), min(int(match["last"] or byte_count) + 1, byte_count))


async def _read_range(file: IO[bytes], byte_range: range) -> AsyncIterator[bytes]:
    """Yield `byte_range` of `file`. A decrypting stream cannot seek, so the bytes before it are read and dropped."""
    read = sync_to_async(file.read, thread_sensitive=False)
    offset = 0
    with file:
        while chunk := await read(min(CHUNK_BYTES, byte_range.stop - offset)):
            yield chunk[max(byte_range.start - offset, 0) :]
            offset += len(chunk)
