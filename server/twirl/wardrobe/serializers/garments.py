from rest_framework import serializers

from twirl.media.responses import build_media_url
from twirl.wardrobe.models import Garment


def build_garment_image_url(garment: Garment, *, thumbnail: bool = False) -> str:
    """Return the URL of the garment's image. It changes when detection replaces the photo with a cut-out."""
    cutout_id = garment.photo.cutout_id if garment.photo else None
    return build_media_url(f"/wardrobe/{garment.id}/image", cutout_id or garment.id, thumbnail=thumbnail)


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
