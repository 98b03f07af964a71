"""HTTP delivery of stored files. The view of the object that holds the file checks permission first."""

from enum import StrEnum
from functools import lru_cache
from uuid import UUID

from django.http import Http404, HttpRequest, HttpResponse, HttpResponseBase
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request

from twirl.media.files import read_file
from twirl.media.models import Media, MediaKind, MediaStatus
from twirl.media.streaming import stream_file

MAX_CACHED_THUMBNAIL_COUNT = 512


class CachePolicy(StrEnum):
    """Cache-Control values. A URL from build_media_url changes whenever its file does."""

    NONE = "no-store"
    PRIVATE = "private, max-age=86400"
    PUBLIC = "public, max-age=31536000, immutable"


media_schema = extend_schema(
    parameters=[OpenApiParameter("size", str, enum=["list"], description="A list-sized WebP, or a video's poster.")],
    responses={(200, "*/*"): OpenApiTypes.BINARY, (206, "*/*"): OpenApiTypes.BINARY},
)


def build_media_url(path: str, media_id: UUID, *, thumbnail: bool = False) -> str:
    """Return the URL, relative to the API's origin, under which the view at `path` serves `media_id`."""
    url = f"{path}?v={media_id.hex[:8]}"
    return f"{url}&size=list" if thumbnail else url


def build_media_response(
    request: HttpRequest | Request, media: Media | None, cache_policy: CachePolicy = CachePolicy.NONE
) -> HttpResponseBase:
    if media is None:
        raise Http404
    response: HttpResponseBase
    if request.GET.get("size") == "list" and media.thumbnail_name:
        is_cacheable = cache_policy != CachePolicy.NONE
        thumbnail = _read_cached_thumbnail(media) if is_cacheable else read_file(media.thumbnail_name)
        response = HttpResponse(thumbnail, content_type="image/webp")
    elif media.kind == MediaKind.PHOTO:
        response = HttpResponse(read_file(media.file_name), content_type=media.content_type)
    elif media.status == MediaStatus.READY:
        response = stream_file(media, request.headers.get("Range", ""))
    else:
        raise Http404
    response["Cache-Control"] = cache_policy.value
    return response


@lru_cache(MAX_CACHED_THUMBNAIL_COUNT)
def _read_cached_thumbnail(media: Media) -> bytes:
    """Avoid a bucket read for the images that every feed shows. The content of a row's thumbnail never changes."""
    return read_file(media.thumbnail_name)
