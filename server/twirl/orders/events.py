from rest_framework import serializers

from twirl.core.socket_events import register_socket_event
from twirl.orders.models import Order


class OrderUpdateSerializer(serializers.ModelSerializer):
    class Meta:
        model = Order
        fields = ["id", "checkout_id", "status"]


ORDER_TRACKING = register_socket_event("order:tracking", OrderUpdateSerializer)
