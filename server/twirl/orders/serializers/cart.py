from rest_framework import serializers

from twirl.catalog.serializers import ProductSummarySerializer, StoreSerializer
from twirl.orders.models import MAX_LINE_QTY


class CartLineSerializer(serializers.Serializer):
    variant_id = serializers.UUIDField(source="variant.id")
    size = serializers.CharField(source="variant.size")
    qty = serializers.IntegerField()
    stock = serializers.IntegerField(help_text="Without the units that other shoppers are paying for.")
    is_available = serializers.BooleanField(help_text="False once the product has left the shop.")
    product = ProductSummarySerializer()
    store = StoreSerializer(source="product.store")


class CartSerializer(serializers.Serializer):
    lines = CartLineSerializer(many=True)


class CartEditSerializer(serializers.Serializer):
    variant_id = serializers.UUIDField()
    qty = serializers.IntegerField(
        min_value=0,
        max_value=MAX_LINE_QTY,
        help_text="The line's new quantity. Zero removes it.",
        error_messages={"max_value": f"You can buy up to {MAX_LINE_QTY} of each size."},
    )


class AttributionSerializer(serializers.Serializer):
    look_id = serializers.UUIDField()
    product_id = serializers.UUIDField()
