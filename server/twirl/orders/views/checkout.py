from contextlib import suppress
from uuid import UUID

from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, render
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_GET
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from twirl.accounts.authentication import UserRequest
from twirl.core.validation import validate_body
from twirl.core.views import PublicAPIView
from twirl.orders.errors import PaymentServiceError
from twirl.orders.models import Checkout
from twirl.orders.payment_gateway import parse_webhook
from twirl.orders.selectors import find_last_address
from twirl.orders.serializers.checkout import (
    CheckoutSerializer,
    RememberedAddressSerializer,
    StartCheckoutSerializer,
    StartedCheckoutSerializer,
)
from twirl.orders.services.checkout import close_checkout, refresh_checkout, start_checkout
from twirl.orders.services.webhooks import handle_payment_event


class StartCheckoutView(APIView):
    @extend_schema(
        operation_id="startCheckout", request=StartCheckoutSerializer, responses={201: StartedCheckoutSerializer}
    )
    def post(self, request: UserRequest) -> Response:
        started_checkout = start_checkout(
            user=request.user,
            build_absolute_uri=request.build_absolute_uri,
            **validate_body(StartCheckoutSerializer, request),
        )
        return Response(StartedCheckoutSerializer(started_checkout).data, status=201)


class RememberedAddressView(APIView):
    @extend_schema(operation_id="getRememberedAddress", responses=RememberedAddressSerializer)
    def get(self, request: UserRequest) -> Response:
        return Response(RememberedAddressSerializer({"address": find_last_address(request.user)}).data)


class CloseCheckoutView(APIView):
    @extend_schema(operation_id="closeCheckout", request=None, responses=CheckoutSerializer)
    def post(self, request: UserRequest, pk: UUID) -> Response:
        """Expire the payment page unless it was paid, and return the final status."""
        checkout = close_checkout(checkout=get_object_or_404(request.user.checkouts, id=pk))
        return Response(CheckoutSerializer(checkout).data)


@extend_schema(exclude=True)
class PaymentWebhookView(PublicAPIView):
    throttle_classes = []

    def post(self, request: Request) -> Response:
        handle_payment_event(parse_webhook(request.body, request.headers.get("Stripe-Signature")))
        return Response(status=204)


@never_cache
@require_GET
def show_return_page(request: HttpRequest, pk: UUID) -> HttpResponse:
    """The HTTPS page to which the payment page redirects. It hands the browser back to the app."""
    checkout = get_object_or_404(Checkout, id=pk)
    # The app asks for the result again, so the way back must not depend on the payment service.
    with suppress(PaymentServiceError):
        checkout = refresh_checkout(checkout=checkout)
    return render(request, "orders/payment_return.html", {"checkout": checkout})
