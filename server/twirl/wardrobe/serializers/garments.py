from typing import Any

from rest_framework import serializers

from twirl.media.responses import build_media_url
from twirl.media.serializers import MediaUrlField
from twirl.wardrobe.models import MAX_TAG_LENGTH, Garment, GarmentPhoto

MAX_TAG_COUNT = 20
MAX_PRICE_MINOR = 100_000_000


def build_garment_image_url(garment: Garment, *, thumbnail: bool = False) -> str:
    """Return the URL of the garment's image. It changes with the photo, and when detection adds a cut-out."""
    version_id = (garment.photo.cutout_id or garment.photo.original_id) if garment.photo else garment.id
    return build_media_url(f"/wardrobe/{garment.id}/image", version_id, thumbnail=thumbnail)


class GarmentSummarySerializer(serializers.ModelSerializer):
    """The fields that a viewer other than the owner can see."""

    title = serializers.CharField()
    photo_url = serializers.SerializerMethodField()
    thumbnail_url = serializers.SerializerMethodField()

    class Meta:
        model = Garment
        fields = ["id", "product_id", "title", "brand", "category", "colour", "season", "photo_url", "thumbnail_url"]

    def get_photo_url(self, garment: Garment) -> str:
        return build_garment_image_url(garment)

    def get_thumbnail_url(self, garment: Garment) -> str:
        return build_garment_image_url(garment, thumbnail=True)


class GarmentSerializer(GarmentSummarySerializer):
    is_detecting = serializers.SerializerMethodField()

    class Meta:
        model = Garment
        fields = [
            *GarmentSummarySerializer.Meta.fields,
            "name",
            "source",
            "price_minor",
            "tags",
            "wear_count",
            "last_worn_at",
            "is_detecting",
            "created_at",
        ]

    def get_is_detecting(self, garment: Garment) -> bool:
        return garment.photo is not None and garment.photo.is_detecting


class GarmentUpdateSerializer(serializers.ModelSerializer):
    photo_id = serializers.UUIDField(required=False)
    price_minor = serializers.IntegerField(min_value=0, max_value=MAX_PRICE_MINOR, allow_null=True, required=False)
    tags = serializers.ListField(
        child=serializers.CharField(max_length=MAX_TAG_LENGTH), max_length=MAX_TAG_COUNT, required=False
    )

    class Meta:
        model = Garment
        fields = ["photo_id", "name", "brand", "category", "colour", "season", "price_minor", "tags"]

    def validate_tags(self, tags: list[str]) -> list[str]:
        return list(dict.fromkeys(tag.lower()[:MAX_TAG_LENGTH] for tag in tags))


class GarmentCreateSerializer(GarmentUpdateSerializer):
    id = serializers.UUIDField()
    product_id = serializers.UUIDField(required=False)

    class Meta:
        model = Garment
        fields = ["id", "product_id", *GarmentUpdateSerializer.Meta.fields]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("photo_id" in attrs) == ("product_id" in attrs):
            raise serializers.ValidationError({"photo_id": "Add a photo or scan a barcode."})
        return attrs


class GarmentPhotoCreateSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    media_id = serializers.UUIDField()


class GarmentPhotoSerializer(serializers.ModelSerializer):
    cutout_url = MediaUrlField("/wardrobe/photos/{id}/cutout", "cutout_id", allow_null=True)
    thumbnail_url = MediaUrlField("/wardrobe/photos/{id}/cutout", "cutout_id", thumbnail=True, allow_null=True)

    class Meta:
        model = GarmentPhoto
        fields = [
            "id",
            "status",
            "is_detecting",
            "reason",
            "cutout_url",
            "thumbnail_url",
            "category",
            "colour",
            "season",
            "brand",
        ]
