from typing import Any

from django.db import models
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from twirl.media.models import Media, MediaType
from twirl.media.responses import build_media_url


@extend_schema_field(OpenApiTypes.STR)
class MediaUrlField(serializers.Field):
    """The URL of the file in the instance's `media_id_field`. `{id}` in `path` is the instance's primary key."""

    def __init__(self, path: str, media_id_field: str, *, thumbnail: bool = False, **kwargs: Any) -> None:
        super().__init__(source="*", read_only=True, **kwargs)
        self.path = path
        self.media_id_field = media_id_field
        self.thumbnail = thumbnail

    def to_representation(self, value: models.Model) -> str | None:
        media_id = getattr(value, self.media_id_field)
        return media_id and build_media_url(self.path.format(id=value.pk), media_id, thumbnail=self.thumbnail)


class UploadSerializer(serializers.Serializer):
    file = serializers.FileField()
    type = serializers.ChoiceField(MediaType.choices, default=MediaType.PHOTO)


class MediaSerializer(serializers.ModelSerializer):
    url = MediaUrlField("/media/{id}", "id")
    thumbnail_url = MediaUrlField("/media/{id}", "id", thumbnail=True)

    class Meta:
        model = Media
        fields = ["id", "url", "thumbnail_url", "width", "height", "is_ai_generated"]
