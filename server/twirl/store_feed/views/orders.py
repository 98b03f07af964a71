from uuid import UUID

import django_filters
from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import generics
from rest_framework.response import Response

from twirl.core.filters import UtcDateTimeFilter
from twirl.core.validation import validate_body
from twirl.orders.models import Order
from twirl.orders.selectors import list_store_orders
from twirl.orders.serializers.orders import ShipmentEventSerializer, StoreOrderSerializer
from twirl.orders.services.cancellation import cancel_order_as_store
from twirl.orders.services.fulfilment import record_shipment_event
from twirl.orders.services.returns import confirm_return, reject_return
from twirl.store_feed.authentication import StoreAPIView, StoreRequest
from twirl.store_feed.serializers import StoreNoteSerializer


class StoreOrderFilter(django_filters.FilterSet):
    updated_after = UtcDateTimeFilter("updated_at", lookup_expr="gt")

    class Meta:
        model = Order
        fields = ["status"]


class StoreOrderView(StoreAPIView, generics.GenericAPIView):
    queryset = Order.objects.none()
    serializer_class = StoreOrderSerializer

    def get_queryset(self) -> QuerySet[Order]:
        return list_store_orders(self.request.auth)

    def build_order_response(self) -> Response:
        return Response(StoreOrderSerializer(self.get_object()).data)


@extend_schema_view(get=extend_schema(operation_id="listStoreOrders"))
class OrderListView(StoreOrderView, generics.ListAPIView):
    filterset_class = StoreOrderFilter


class OrderDetailView(StoreOrderView):
    @extend_schema(operation_id="getStoreOrder")
    def get(self, request: StoreRequest, pk: UUID) -> Response:
        return self.build_order_response()


class TrackingEventView(StoreOrderView):
    @extend_schema(operation_id="addStoreTrackingEvent", request=ShipmentEventSerializer)
    def post(self, request: StoreRequest, pk: UUID) -> Response:
        record_shipment_event(order=self.get_object(), **validate_body(ShipmentEventSerializer, request))
        return self.build_order_response()


class CancellationView(StoreOrderView):
    @extend_schema(operation_id="cancelStoreOrder", request=StoreNoteSerializer)
    def post(self, request: StoreRequest, pk: UUID) -> Response:
        cancel_order_as_store(order=self.get_object(), **validate_body(StoreNoteSerializer, request))
        return self.build_order_response()


class ReturnConfirmationView(StoreOrderView):
    @extend_schema(operation_id="confirmStoreReturn", request=None)
    def post(self, request: StoreRequest, pk: UUID) -> Response:
        confirm_return(order=self.get_object())
        return self.build_order_response()


class ReturnRejectionView(StoreOrderView):
    @extend_schema(operation_id="rejectStoreReturn", request=StoreNoteSerializer)
    def post(self, request: StoreRequest, pk: UUID) -> Response:
        reject_return(order=self.get_object(), **validate_body(StoreNoteSerializer, request))
        return self.build_order_response()
