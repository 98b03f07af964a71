import datetime
from uuid import UUID

from django.utils import timezone
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from twirl.catalog.serializers import ProductSummarySerializer
from twirl.wardrobe.models import Outfit, OutfitItem, OutfitItemType
from twirl.wardrobe.serializers.garments import GarmentSerializer
from twirl.wardrobe.services.outfits import ItemRef

MAX_OUTFIT_ITEM_COUNT = 20
MAX_OUTFIT_DATE_COUNT = 1000
MAX_UTC_OFFSET = datetime.timedelta(hours=14)


class OutfitItemSerializer(serializers.ModelSerializer):
    type = serializers.SerializerMethodField()
    id = serializers.SerializerMethodField()
    product = ProductSummarySerializer(allow_null=True)

    class Meta:
        model = OutfitItem
        fields = ["type", "id", "x", "y", "size", "rotation", "product"]

    @extend_schema_field(serializers.ChoiceField(OutfitItemType.choices))
    def get_type(self, item: OutfitItem) -> str:
        return OutfitItemType.GARMENT if item.garment_id else OutfitItemType.PRODUCT

    @extend_schema_field(serializers.UUIDField)
    def get_id(self, item: OutfitItem) -> UUID | None:
        return item.garment_id or item.product_id


class OutfitSerializer(serializers.ModelSerializer):
    item_refs = OutfitItemSerializer(source="items", many=True)

    class Meta:
        model = Outfit
        fields = ["id", "name", "item_refs", "plan_id", "dates", "worn_dates", "created_at"]


class ItemRefSerializer(serializers.Serializer):
    type = serializers.ChoiceField(OutfitItemType.choices)
    id = serializers.UUIDField()
    x = serializers.FloatField(min_value=0, max_value=1, default=0.5)
    y = serializers.FloatField(min_value=0, max_value=1, default=0.5)
    size = serializers.FloatField(min_value=0.1, max_value=1.5, default=0.5)
    rotation = serializers.FloatField(min_value=-360, max_value=360, default=0)


class OutfitUpdateSerializer(serializers.ModelSerializer):
    # Each field is optional by itself, because `partial=True` would also make the fields of each item optional.
    item_refs = serializers.ListField(child=ItemRefSerializer(), max_length=MAX_OUTFIT_ITEM_COUNT, required=False)
    plan_id = serializers.UUIDField(allow_null=True, required=False)
    dates = serializers.ListField(child=serializers.DateField(), max_length=MAX_OUTFIT_DATE_COUNT, required=False)

    class Meta:
        model = Outfit
        fields = ["name", "item_refs", "plan_id", "dates"]

    def validate_item_refs(self, item_refs: list[ItemRef]) -> list[ItemRef]:
        if len({ref["id"] for ref in item_refs}) < len(item_refs):
            raise serializers.ValidationError("Each piece can be in an outfit once.")
        return item_refs

    def validate_dates(self, dates: list[datetime.date]) -> list[datetime.date]:
        return sorted(set(dates))


class OutfitCreateSerializer(OutfitUpdateSerializer):
    id = serializers.UUIDField()
    item_refs = serializers.ListField(child=ItemRefSerializer(), max_length=MAX_OUTFIT_ITEM_COUNT)

    class Meta:
        model = Outfit
        fields = ["id", *OutfitUpdateSerializer.Meta.fields]


class WearSerializer(serializers.Serializer):
    date = serializers.DateField(help_text="The device's local date.")
    is_worn = serializers.BooleanField()

    def validate_date(self, date: datetime.date) -> datetime.date:
        if date > (timezone.now() + MAX_UTC_OFFSET).date():
            raise serializers.ValidationError("You can't mark a future day as worn.")
        return date


class WearChangeSerializer(serializers.Serializer):
    outfit = OutfitSerializer()
    garments = GarmentSerializer(many=True, help_text="The garments whose wear count the date affects.")
