from typing import Any

from rest_framework import serializers

from twirl.accounts.serializers import UserSummarySerializer
from twirl.looks.models import Look, LookMedia
from twirl.media.responses import build_media_url
from twirl.media.serializers import MediaUrlField

LOOK_MEDIA_PATH = "/look-media/{id}"


def build_look_thumbnail_url(item: LookMedia) -> str:
    return build_media_url(LOOK_MEDIA_PATH.format(id=item.id), item.media_id, thumbnail=True)


class LookMediaSerializer(serializers.ModelSerializer):
    url = MediaUrlField(LOOK_MEDIA_PATH, "media_id")
    thumbnail_url = MediaUrlField(LOOK_MEDIA_PATH, "media_id", thumbnail=True)
    width = serializers.IntegerField()
    height = serializers.IntegerField()
    is_ai_generated = serializers.BooleanField()

    class Meta:
        model = LookMedia
        fields = ["url", "thumbnail_url", "width", "height", "is_ai_generated"]


class LookCoverSerializer(LookMediaSerializer):
    def get_attribute(self, instance: Any) -> LookMedia:
        return instance.media_list[0]


class LookCardSerializer(serializers.ModelSerializer):
    # Requires looks from load_look_cards.
    author = UserSummarySerializer()
    cover = LookCoverSerializer()
    item_count = serializers.IntegerField(help_text="The number of distinct tagged products.")
    is_liked = serializers.BooleanField()
    media_count = serializers.SerializerMethodField()

    class Meta:
        model = Look
        fields = [
            "id",
            "author",
            "caption",
            "style",
            "status",
            "visibility",
            "media_type",
            "media_count",
            "cover",
            "item_count",
            "try_on_count",
            "like_count",
            "is_liked",
            "created_at",
        ]
        read_only_fields = fields

    def get_media_count(self, look: Any) -> int:
        return len(look.media_list)
