from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from twirl.accounts.authentication import UserRequest
from twirl.catalog.models import Variant
from twirl.core.validation import validate_body
from twirl.looks.selectors import list_visible_looks
from twirl.orders.selectors import list_cart_items
from twirl.orders.serializers.cart import AttributionSerializer, CartEditSerializer, CartSerializer
from twirl.orders.services.attribution import record_attribution
from twirl.orders.services.cart import set_cart_qty


class CartView(APIView):
    @extend_schema(operation_id="getCart", responses=CartSerializer)
    def get(self, request: UserRequest) -> Response:
        return Response(CartSerializer({"lines": list_cart_items(request.user)}).data)

    @extend_schema(operation_id="setCartLine", request=CartEditSerializer, responses=CartSerializer)
    def post(self, request: UserRequest) -> Response:
        edit = validate_body(CartEditSerializer, request)
        set_cart_qty(user=request.user, variant=get_object_or_404(Variant, id=edit["variant_id"]), qty=edit["qty"])
        return self.get(request)


class AttributionView(APIView):
    @extend_schema(
        operation_id="recordAttribution", tags=["cart"], request=AttributionSerializer, responses={204: None}
    )
    def post(self, request: UserRequest) -> Response:
        body = validate_body(AttributionSerializer, request)
        look = get_object_or_404(list_visible_looks(request.user), id=body["look_id"])
        record_attribution(user=request.user, look=look, product_id=body["product_id"])
        return Response(status=204)
