from uuid import UUID

from rest_framework import serializers

from twirl.catalog.serializers import ProductSummarySerializer, build_product_thumbnail_url
from twirl.core.models import build_choices
from twirl.media.responses import build_media_url
from twirl.media.serializers import MediaUrlField
from twirl.tryon.models import TryOnItem, TryOnJob, TryOnStage
from twirl.tryon.serializers.avatars import AvatarSerializer
from twirl.wardrobe.serializers.garments import build_garment_image_url
from vision.labels import Category


class TryOnItemSerializer(serializers.ModelSerializer):
    id = serializers.SerializerMethodField(help_text="The id of the product, garment or uploaded photo.")
    image_url = serializers.SerializerMethodField()
    product = ProductSummarySerializer(allow_null=True)

    class Meta:
        model = TryOnItem
        fields = ["source", "id", "category", "title", "image_url", "product"]

    def get_id(self, item: TryOnItem) -> str:
        return str(item.product_id or item.garment_id or item.photo_id)

    def get_image_url(self, item: TryOnItem) -> str | None:
        if item.photo_id:
            return build_media_url(f"/media/{item.photo_id}", item.photo_id, thumbnail=True)
        if item.garment:
            return build_garment_image_url(item.garment, thumbnail=True)
        return build_product_thumbnail_url(item.product) if item.product else None


class TryOnJobSerializer(serializers.ModelSerializer):
    avatar = AvatarSerializer()
    items = TryOnItemSerializer(many=True)
    product_ids = serializers.SerializerMethodField()
    progress = serializers.SerializerMethodField(help_text="The share of stages completed, from 0 to 1.")
    result_url = MediaUrlField("/tryon/{id}/result", "result_id", allow_null=True)
    thumbnail_url = MediaUrlField("/tryon/{id}/result", "result_id", thumbnail=True, allow_null=True)

    class Meta:
        model = TryOnJob
        fields = [
            "id",
            "avatar_id",
            "avatar",
            "product_ids",
            "items",
            "look_id",
            "pose",
            "background",
            "lighting",
            "seed",
            "status",
            "stage",
            "progress",
            "result_url",
            "thumbnail_url",
            "error",
            "created_at",
            "updated_at",
        ]

    def get_product_ids(self, job: TryOnJob) -> list[UUID]:
        return [item.product_id for item in job.items.all() if item.product_id]

    def get_progress(self, job: TryOnJob) -> float:
        return TryOnStage.values.index(job.stage) / (len(TryOnStage) - 1)


class TryOnPhotoSerializer(serializers.Serializer):
    media_id = serializers.UUIDField(help_text="An id from POST /media. Later jobs can use it again.")
    category = serializers.ChoiceField(build_choices(Category))


class TryOnCreateSerializer(serializers.ModelSerializer):
    avatar_id = serializers.UUIDField()
    product_ids = serializers.ListField(child=serializers.UUIDField(), required=False)
    garment_ids = serializers.ListField(child=serializers.UUIDField(), required=False)
    photos = TryOnPhotoSerializer(many=True, required=False)
    look_id = serializers.UUIDField(required=False, allow_null=True, help_text="The look that the products came from.")

    class Meta:
        model = TryOnJob
        fields = [
            "avatar_id",
            "product_ids",
            "garment_ids",
            "photos",
            "look_id",
            "pose",
            "background",
            "lighting",
            "seed",
        ]
        extra_kwargs = {"seed": {"required": False, "help_text": "Random by default. Equal seeds give equal images."}}


class TryOnQuotaSerializer(serializers.Serializer):
    limit = serializers.IntegerField()
    remaining = serializers.IntegerField()
    resets_at = serializers.DateTimeField()
