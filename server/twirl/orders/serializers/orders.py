from typing import Any
from uuid import UUID

from django.core.validators import URLValidator
from rest_framework import serializers

from twirl.catalog.serializers import ProductSummarySerializer, StoreSerializer
from twirl.orders.choices import OrderStatus, RefundStatus, ReturnReason, ShipmentStatus
from twirl.orders.models import MAX_LINE_QTY, MAX_NOTE_LENGTH, Order, OrderLine, OrderReturn, TrackingEvent
from twirl.orders.serializers.checkout import AddressSerializer
from twirl.orders.services.cart import MAX_CART_LINE_COUNT
from twirl.orders.state_machine import can_transition


class TrackingEventSerializer(serializers.ModelSerializer):
    class Meta:
        model = TrackingEvent
        fields = ["id", "at", "status", "note"]


class ReturnItemSerializer(serializers.Serializer):
    line_id = serializers.UUIDField()
    qty = serializers.IntegerField(min_value=1, max_value=MAX_LINE_QTY)


class OrderReturnSerializer(serializers.ModelSerializer):
    items = ReturnItemSerializer(many=True)

    class Meta:
        model = OrderReturn
        fields = ["id", "status", "reason", "items", "created_at"]


class StoreOrderLineSerializer(serializers.ModelSerializer):
    sku = serializers.CharField(source="product.sku")

    class Meta:
        model = OrderLine
        fields = ["id", "sku", "title", "size", "qty", "unit_price_minor", "total_minor", "refunded_qty"]


class OrderLineSerializer(StoreOrderLineSerializer):
    product = ProductSummarySerializer()

    class Meta:
        model = OrderLine
        fields = [*StoreOrderLineSerializer.Meta.fields, "product", "attributed_look_id"]


class StoreOrderSerializer(serializers.ModelSerializer):
    address = AddressSerializer(allow_null=True)
    lines = StoreOrderLineSerializer(many=True)
    tracking_events = TrackingEventSerializer(many=True)
    tracking_url = serializers.CharField()
    returns = OrderReturnSerializer(many=True)

    class Meta:
        model = Order
        fields = [
            "id",
            "number",
            "status",
            "total_minor",
            "address",
            "lines",
            "carrier",
            "tracking_number",
            "tracking_url",
            "tracking_events",
            "returns",
            "created_at",
            "paid_at",
            "delivered_at",
            "updated_at",
        ]


class OrderSerializer(StoreOrderSerializer):
    store = StoreSerializer()
    lines = OrderLineSerializer(many=True)
    payment_ref = serializers.CharField(source="checkout.payment_ref")
    return_address = serializers.CharField(source="store.return_address")
    return_deadline = serializers.DateTimeField(allow_null=True)
    refunded_minor = serializers.SerializerMethodField()
    can_request_return = serializers.SerializerMethodField()

    class Meta:
        model = Order
        fields = [
            *StoreOrderSerializer.Meta.fields,
            "checkout_id",
            "store",
            "payment_ref",
            "refunded_minor",
            "return_days",
            "return_address",
            "return_deadline",
            "can_request_return",
        ]

    def get_refunded_minor(self, order: Order) -> int:
        return sum(refund.amount_minor for refund in order.refunds.all() if refund.status == RefundStatus.SUCCEEDED)

    def get_can_request_return(self, order: Order) -> bool:
        has_kept_units = any(line.kept_qty for line in order.lines.all())
        return order.is_return_window_open and has_kept_units and can_transition(order, OrderStatus.RETURN_REQUESTED)


class StartReturnSerializer(serializers.Serializer):
    items = serializers.ListField(
        source="qty_by_line_id",
        child=ReturnItemSerializer(),
        min_length=1,
        max_length=MAX_CART_LINE_COUNT,
        required=False,
        help_text="Defaults to every unit that has not been returned.",
    )
    reason = serializers.ChoiceField(ReturnReason.choices, default=ReturnReason.OTHER)

    def validate_items(self, items: list[dict[str, Any]]) -> dict[UUID, int]:
        qty_by_line_id = {item["line_id"]: item["qty"] for item in items}
        if len(qty_by_line_id) < len(items):
            raise serializers.ValidationError("Each item can be in a return once.")
        return qty_by_line_id


class ShipmentEventSerializer(serializers.Serializer):
    status = serializers.ChoiceField(ShipmentStatus.choices)
    at = serializers.DateTimeField(required=False, help_text="Defaults to now.")
    note = serializers.CharField(max_length=MAX_NOTE_LENGTH, allow_blank=True, required=False)
    carrier = serializers.CharField(max_length=60, allow_blank=True, required=False)
    tracking_number = serializers.CharField(max_length=60, allow_blank=True, required=False)
    tracking_url = serializers.CharField(
        max_length=500, allow_blank=True, required=False, validators=[URLValidator(["https"])]
    )
