from collections import Counter
from datetime import datetime
from typing import Any

from django.core.validators import URLValidator
from django.db import models
from django.utils import timezone
from rest_framework import serializers

from twirl.catalog.barcodes import parse_barcode
from twirl.catalog.models import Product, ProductImage, Variant
from twirl.catalog.serializers import ProductSummarySerializer, VariantSerializer
from twirl.orders.models import MAX_NOTE_LENGTH
from twirl.store_feed.downloads import DownloadError, check_image_url
from twirl.store_feed.errors import MAX_ROW_COUNT, FeedTooLargeError
from twirl.store_feed.text import normalize_text
from vision.garment.attributes import parse_overrides

MIN_PRICE_MINOR = 50
MAX_PRICE_MINOR = 9_999_999
MAX_STOCK = 1_000_000
MAX_IMAGE_COUNT = 10
NEW_PRODUCT_FIELDS = ["title", "brand", "category", "gender", "season", "price_minor", "variants"]


def check_distinct(values: list[str], name: str) -> None:
    if duplicates := [value for value, count in Counter(values).items() if count > 1]:
        raise serializers.ValidationError(f'The {name} "{duplicates[0]}" occurs more than once.')


class OffsetDateTimeField(serializers.DateTimeField):
    def enforce_timezone(self, value: datetime) -> datetime:
        if timezone.is_naive(value):
            raise serializers.ValidationError("Include the UTC offset, as in 2027-03-01T18:00+01:00.")
        return super().enforce_timezone(value)


class NormalizedCharField(serializers.CharField):
    def to_internal_value(self, data: str) -> str:
        return normalize_text(super().to_internal_value(data))


class FeedEntrySerializer(serializers.ModelSerializer):
    serializer_field_mapping = {
        **serializers.ModelSerializer.serializer_field_mapping,
        models.CharField: NormalizedCharField,
    }

    def to_internal_value(self, data: Any) -> Any:
        entry = super().to_internal_value(data)
        # Omitted fields are kept, so ignoring a misspelt one would report an update that did not happen.
        if unknown_names := sorted(data.keys() - self.fields.keys()):
            raise serializers.ValidationError({"non_field_errors": [f'The field "{unknown_names[0]}" is unknown.']})
        return entry


class FeedVariantSerializer(FeedEntrySerializer):
    class Meta:
        model = Variant
        fields = ["size", "stock"]
        extra_kwargs = {"stock": {"max_value": MAX_STOCK}}


class FeedProductSerializer(FeedEntrySerializer):
    """A new product needs title, brand, category, gender, season, priceMinor and variants. Omitted fields are kept."""

    price_minor = serializers.IntegerField(
        min_value=MIN_PRICE_MINOR,
        max_value=MAX_PRICE_MINOR,
        required=False,
        error_messages=dict.fromkeys(["min_value", "max_value"], "A price is between €0.50 and €99,999.99."),
    )
    barcode = serializers.CharField(required=False, allow_blank=True, max_length=40)
    drop_starts_at = OffsetDateTimeField(required=False, allow_null=True, help_text="Makes the product a drop.")
    tryon_overrides = serializers.DictField(child=serializers.CharField(), required=False)
    image_urls = serializers.ListField(
        child=serializers.CharField(max_length=2000, validators=[URLValidator(["http", "https"])]),
        max_length=MAX_IMAGE_COUNT,
        required=False,
    )
    variants = FeedVariantSerializer(many=True, required=False)

    class Meta:
        model = Product
        fields = [
            "sku",
            *NEW_PRODUCT_FIELDS,
            "description",
            "colour",
            "barcode",
            "image_urls",
            "is_active",
            "drop_starts_at",
            "tryon_overrides",
        ]
        extra_kwargs = {"description": {"max_length": 5000}} | {
            name: {"required": False} for name in NEW_PRODUCT_FIELDS
        }

    def validate_barcode(self, code: str) -> str:
        if not code:
            return ""
        gtins = parse_barcode(code)
        if not gtins:
            raise serializers.ValidationError(f'"{code}" is not an EAN or UPC with a valid check digit.')
        return gtins[0]

    def validate_tryon_overrides(self, overrides: dict[str, str]) -> dict[str, str]:
        try:
            parse_overrides(overrides)
        except ValueError as error:
            raise serializers.ValidationError(str(error)) from error
        return overrides

    def validate_image_urls(self, urls: list[str]) -> list[str]:
        try:
            for url in urls:
                check_image_url(url)
        except DownloadError as error:
            raise serializers.ValidationError(str(error)) from error
        return urls

    def validate_variants(self, variants: list[dict[str, Any]]) -> list[dict[str, Any]]:
        check_distinct([variant["size"] for variant in variants], "size")
        return variants

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        missing_names = [name for name in NEW_PRODUCT_FIELDS if not attrs.get(name)]
        if missing_names and attrs["sku"] not in self.context["existing_skus"]:
            raise serializers.ValidationError(dict.fromkeys(missing_names, "A new product needs this value."))
        return attrs


class ProductFeedSerializer(serializers.Serializer):
    """Requires the context value `existing_skus`."""

    products = FeedProductSerializer(many=True, allow_empty=False)

    def to_internal_value(self, data: Any) -> Any:
        # Counted before validation, which would take seconds for an oversized feed.
        match data:
            case {"products": list(products)} if sum(map(self._count_rows, products)) > MAX_ROW_COUNT:
                raise FeedTooLargeError
        return super().to_internal_value(data)

    def validate_products(self, products: list[dict[str, Any]]) -> list[dict[str, Any]]:
        check_distinct([product["sku"] for product in products], "sku")
        return products

    @staticmethod
    def _count_rows(product: Any) -> int:
        match product:
            case {"variants": [_, *other_variants]}:
                return 1 + len(other_variants)
        return 1


class CsvFeedSerializer(serializers.Serializer):
    file = serializers.FileField()


class ImportSummarySerializer(serializers.Serializer):
    created_count = serializers.IntegerField()
    updated_count = serializers.IntegerField()
    variant_count = serializers.IntegerField()


class StoreImageSerializer(serializers.ModelSerializer):
    is_downloaded = serializers.SerializerMethodField()

    class Meta:
        model = ProductImage
        fields = ["source_url", "is_downloaded", "download_error"]

    def get_is_downloaded(self, image: ProductImage) -> bool:
        return image.media_id is not None


class StoreProductSerializer(ProductSummarySerializer):
    variants = VariantSerializer(many=True)
    images = StoreImageSerializer(many=True)

    class Meta:
        model = Product
        fields = [
            *ProductSummarySerializer.Meta.fields,
            "sku",
            "description",
            "barcode",
            "is_active",
            "variants",
            "images",
        ]


class StoreNoteSerializer(serializers.Serializer):
    note = serializers.CharField(max_length=MAX_NOTE_LENGTH, help_text="The reason, which the shopper reads.")
