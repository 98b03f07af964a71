import re

from django.conf import settings
from rest_framework import serializers

from twirl.orders.choices import DeliveryCountry
from twirl.orders.models import Checkout

APP_URL_PATTERN = re.compile(r"(?P<scheme>[a-z]+)://[A-Za-z0-9./:_-]*")
MAX_SAFE_INTEGER = 2**53 - 1


class SingleLineField(serializers.CharField):
    def to_internal_value(self, data: str) -> str:
        return " ".join(super().to_internal_value(data).split())


class AddressSerializer(serializers.Serializer):
    name = SingleLineField(max_length=80)
    street = SingleLineField(max_length=120)
    unit = SingleLineField(max_length=120, allow_blank=True, default="", help_text="Flat, floor or company.")
    postcode = SingleLineField(min_length=3, max_length=12)
    city = SingleLineField(max_length=80)
    country = serializers.ChoiceField(
        DeliveryCountry.choices, error_messages={"invalid_choice": "We deliver to EU countries only."}
    )


class RememberedAddressSerializer(serializers.Serializer):
    address = AddressSerializer(allow_null=True)


class StartCheckoutSerializer(serializers.Serializer):
    address = AddressSerializer()
    expected_total_minor = serializers.IntegerField(
        min_value=0, max_value=MAX_SAFE_INTEGER, help_text="The total that the shopper agreed to."
    )
    app_return_url = serializers.CharField(max_length=200, default="twirl://payment-return")

    def validate_app_return_url(self, url: str) -> str:
        match = APP_URL_PATTERN.fullmatch(url)
        if match is None or match["scheme"] not in settings.APP_URL_SCHEMES:
            raise serializers.ValidationError("This link doesn't open Twirl.")
        return url


class StartedCheckoutSerializer(serializers.Serializer):
    id = serializers.UUIDField(source="checkout.id")
    payment_url = serializers.CharField(
        allow_null=True, help_text="Null when `id` is the previous attempt, which turned out to be paid."
    )


class CheckoutSerializer(serializers.ModelSerializer):
    class Meta:
        model = Checkout
        fields = ["id", "status", "total_minor", "decline_message"]
