from uuid import UUID

import django_filters
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import generics
from rest_framework.response import Response
from rest_framework.views import APIView

from twirl.accounts.authentication import UserRequest
from twirl.core.validation import validate_body
from twirl.orders.models import Order
from twirl.orders.selectors import list_user_orders
from twirl.orders.serializers.orders import OrderSerializer, StartReturnSerializer
from twirl.orders.services.cancellation import cancel_order_as_shopper
from twirl.orders.services.returns import request_return


def build_order_response(request: UserRequest, order_id: UUID) -> Response:
    return Response(OrderSerializer(get_object_or_404(list_user_orders(request.user), id=order_id)).data)


class OrderFilter(django_filters.FilterSet):
    checkout_id = django_filters.UUIDFilter()


@extend_schema_view(get=extend_schema(operation_id="listOrders"))
class OrderListView(generics.ListAPIView):
    request: UserRequest
    queryset = Order.objects.none()
    serializer_class = OrderSerializer
    filterset_class = OrderFilter

    def get_queryset(self) -> QuerySet[Order]:
        return list_user_orders(self.request.user)


class OrderView(APIView):
    @extend_schema(operation_id="getOrder", responses=OrderSerializer)
    def get(self, request: UserRequest, pk: UUID) -> Response:
        return build_order_response(request, pk)


class CancelOrderView(APIView):
    @extend_schema(operation_id="cancelOrder", request=None, responses=OrderSerializer)
    def post(self, request: UserRequest, pk: UUID) -> Response:
        cancel_order_as_shopper(order=get_object_or_404(request.user.orders, id=pk))
        return build_order_response(request, pk)


class ReturnView(APIView):
    @extend_schema(operation_id="requestReturn", request=StartReturnSerializer, responses=OrderSerializer)
    def post(self, request: UserRequest, pk: UUID) -> Response:
        order = get_object_or_404(request.user.orders, id=pk)
        request_return(order=order, **validate_body(StartReturnSerializer, request))
        return build_order_response(request, pk)
