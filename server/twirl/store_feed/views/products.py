from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import generics
from rest_framework.parsers import MultiPartParser
from rest_framework.response import Response

from twirl.catalog.models import Product
from twirl.core.validation import validate_body
from twirl.store_feed.authentication import StoreAPIView, StoreRequest
from twirl.store_feed.csv_feed import import_csv_feed
from twirl.store_feed.importing import import_feed
from twirl.store_feed.serializers import (
    CsvFeedSerializer,
    ImportSummarySerializer,
    ProductFeedSerializer,
    StoreProductSerializer,
)


@extend_schema_view(get=extend_schema(operation_id="listStoreProducts"))
class ProductFeedView(StoreAPIView, generics.ListAPIView):
    queryset = Product.objects.none()
    serializer_class = StoreProductSerializer
    filterset_fields = ["sku"]

    def get_queryset(self) -> QuerySet[Product]:
        return self.request.auth.products.prefetch_related("variants", "images").order_by("sku")

    @extend_schema(
        operation_id="importStoreProducts", request=ProductFeedSerializer, responses={200: ImportSummarySerializer}
    )
    def post(self, request: StoreRequest) -> Response:
        return Response(ImportSummarySerializer(import_feed(store=request.auth, feed=request.data)).data)


class CsvFeedView(StoreAPIView):
    parser_classes = [MultiPartParser]

    @extend_schema(operation_id="importStoreProductsCsv", request=CsvFeedSerializer, responses=ImportSummarySerializer)
    def post(self, request: StoreRequest) -> Response:
        content = validate_body(CsvFeedSerializer, request)["file"].read()
        return Response(ImportSummarySerializer(import_csv_feed(store=request.auth, content=content)).data)
