import uuid
from typing import Any

from rest_framework import serializers

from twirl.catalog.serializers import ProductSummarySerializer
from twirl.looks.models import Look, Tag
from twirl.looks.serializers.cards import LookCardSerializer, LookMediaSerializer
from twirl.looks.serializers.hashtags import HashtagField
from twirl.media.models import MediaType

MAX_PHOTO_COUNT = 10
MAX_HASHTAG_COUNT = 10
MAX_TAG_COUNT = 30
MEDIA_LIMIT_MESSAGE = f"A look can have up to {MAX_PHOTO_COUNT} photos or one video."


class TagSerializer(serializers.ModelSerializer):
    product = ProductSummarySerializer()

    class Meta:
        model = Tag
        fields = ["id", "media_index", "x", "y", "product", "garment_id", "is_similar"]


class LookSerializer(LookCardSerializer):
    # Requires a look from get_look_detail.
    media = LookMediaSerializer(source="media_list", many=True)
    tags = TagSerializer(source="tag_list", many=True)
    comment_count = serializers.IntegerField()

    class Meta:
        model = Look
        fields = [*LookCardSerializer.Meta.fields, "hashtags", "occasion", "media", "tags", "comment_count"]
        read_only_fields = fields


class LikeCountSerializer(serializers.ModelSerializer):
    class Meta:
        model = Look
        fields = ["like_count"]


class LookCountSerializer(serializers.Serializer):
    look_count = serializers.IntegerField()


class FractionField(serializers.FloatField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=0, max_value=1, **kwargs)


class TagInputSerializer(serializers.Serializer):
    media_index = serializers.IntegerField(min_value=0, max_value=MAX_PHOTO_COUNT - 1)
    x = FractionField()
    y = FractionField()
    product_id = serializers.UUIDField()
    garment_id = serializers.UUIDField(required=False, allow_null=True)
    is_similar = serializers.BooleanField(required=False, help_text="Derived from the garment, if there is one.")


class LookUpdateSerializer(serializers.ModelSerializer):
    hashtags = serializers.ListField(
        child=HashtagField(),
        required=False,
        max_length=MAX_HASHTAG_COUNT,
        error_messages={"max_length": f"Add up to {MAX_HASHTAG_COUNT} hashtags."},
    )
    tags = serializers.ListField(
        child=TagInputSerializer(),
        required=False,
        max_length=MAX_TAG_COUNT,
        error_messages={"max_length": f"Tag up to {MAX_TAG_COUNT} items."},
    )

    class Meta:
        model = Look
        fields = ["caption", "hashtags", "occasion", "style", "visibility", "tags"]
        extra_kwargs = {"occasion": {"allow_blank": False}, "style": {"allow_blank": False}}

    def validate_hashtags(self, hashtags: list[str]) -> list[str]:
        return list(dict.fromkeys(hashtags))


class LookCreateSerializer(LookUpdateSerializer):
    id = serializers.UUIDField(
        source="look_id", default=uuid.uuid4, help_text="Client-generated, so that a retry posts no second look."
    )
    media_ids = serializers.ListField(
        child=serializers.UUIDField(),
        min_length=1,
        max_length=MAX_PHOTO_COUNT,
        help_text="Ids from POST /media, cover first.",
        error_messages={"min_length": "Add a photo or a video.", "max_length": MEDIA_LIMIT_MESSAGE},
    )

    class Meta(LookUpdateSerializer.Meta):
        fields = ["id", "media_type", "media_ids", *LookUpdateSerializer.Meta.fields]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs.get("media_type") == MediaType.VIDEO and len(attrs["media_ids"]) > 1:
            raise serializers.ValidationError({"media_ids": MEDIA_LIMIT_MESSAGE})
        return attrs
