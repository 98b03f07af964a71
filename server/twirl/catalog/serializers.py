from rest_framework import serializers

from twirl.catalog.models import Product, ProductSort, Store, Variant
from twirl.media.responses import build_media_url
from twirl.media.serializers import MediaUrlField


class StoreSerializer(serializers.ModelSerializer):
    class Meta:
        model = Store
        fields = ["id", "name", "verified", "return_days"]


class VariantSerializer(serializers.ModelSerializer):
    class Meta:
        model = Variant
        fields = ["id", "size", "stock"]


def create_thumbnail_url_field() -> MediaUrlField:
    return MediaUrlField("/products/{id}/cutout", "cutout_id", thumbnail=True, allow_null=True)


class ProductSummarySerializer(serializers.ModelSerializer):
    # Every field is a column of the product's own row, so a list needs no further query.
    thumbnail_url = create_thumbnail_url_field()

    class Meta:
        model = Product
        fields = [
            "id",
            "store_id",
            "title",
            "brand",
            "category",
            "gender",
            "season",
            "colour",
            "price_minor",
            "previous_price_minor",
            "currency",
            "thumbnail_url",
            "is_drop",
            "drop_starts_at",
        ]


def build_product_thumbnail_url(product: Product) -> str | None:
    return create_thumbnail_url_field().to_representation(product)


class ProductSerializer(ProductSummarySerializer):
    store = StoreSerializer()
    variants = VariantSerializer(many=True)
    cutout_url = MediaUrlField("/products/{id}/cutout", "cutout_id", allow_null=True)
    image_urls = serializers.SerializerMethodField()

    class Meta:
        model = Product
        fields = [
            *ProductSummarySerializer.Meta.fields,
            "description",
            "barcode",
            "store",
            "variants",
            "cutout_url",
            "image_urls",
        ]

    def get_image_urls(self, product: Product) -> list[str]:
        images = product.images.all()
        return [build_media_url(f"/product-images/{image.id}", image.media_id) for image in images if image.media_id]


class ProductQuerySerializer(serializers.Serializer):
    sort = serializers.ChoiceField(ProductSort.choices, default=ProductSort.RECOMMENDED)
