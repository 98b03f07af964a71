from rest_framework import serializers

from twirl.alerts.models import Alert
from twirl.catalog.serializers import ProductSummarySerializer


class AlertSerializer(serializers.ModelSerializer):
    product_id = serializers.UUIDField()
    variant_id = serializers.UUIDField(
        required=False, allow_null=True, help_text="Back in stock only; null is any size."
    )
    active = serializers.BooleanField(default=True)
    product = ProductSummarySerializer(read_only=True)
    size = serializers.CharField(source="variant.size", read_only=True, allow_null=True)

    class Meta:
        model = Alert
        fields = ["id", "kind", "product_id", "variant_id", "active", "product", "size"]
