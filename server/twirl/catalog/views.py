from uuid import UUID

from django.db.models import QuerySet
from django.http import Http404, HttpResponseBase
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import generics
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from twirl.accounts.authentication import UserRequest
from twirl.catalog.barcodes import parse_barcode
from twirl.catalog.filters import ProductFilter
from twirl.catalog.models import Product, ProductImage
from twirl.catalog.pagination import ProductPagination
from twirl.catalog.selectors import list_available_products, list_drops, list_sorted_products
from twirl.catalog.serializers import ProductQuerySerializer, ProductSerializer, ProductSummarySerializer
from twirl.core.validation import validate_query
from twirl.core.views import PublicAPIView
from twirl.media.responses import CachePolicy, build_media_response, media_schema


@extend_schema_view(get=extend_schema(operation_id="listProducts", parameters=[ProductQuerySerializer]))
class ProductListView(generics.ListAPIView):
    request: UserRequest
    queryset = Product.objects.none()
    serializer_class = ProductSummarySerializer
    filterset_class = ProductFilter
    pagination_class = ProductPagination

    def get_queryset(self) -> QuerySet[Product]:
        return list_sorted_products(self.request.user, **validate_query(ProductQuerySerializer, self.request))


@extend_schema_view(get=extend_schema(operation_id="listDrops", tags=["products"]))
class DropListView(generics.ListAPIView):
    serializer_class = ProductSerializer

    def get_queryset(self) -> QuerySet[Product]:
        return list_drops().select_related("store").prefetch_related("variants", "images")


@extend_schema_view(get=extend_schema(operation_id="getProduct"))
class ProductDetailView(generics.RetrieveAPIView):
    queryset = list_available_products().select_related("store")
    serializer_class = ProductSerializer


class BarcodeView(APIView):
    @extend_schema(operation_id="getProductByBarcode", tags=["products"], responses=ProductSerializer)
    def get(self, request: Request, code: str) -> Response:
        product = list_available_products().filter(barcode__in=parse_barcode(code)).select_related("store").first()
        if product is None:
            raise Http404
        return Response(ProductSerializer(product).data)


class ProductCutoutView(PublicAPIView):
    @media_schema
    @extend_schema(operation_id="getProductCutout")
    def get(self, request: Request, pk: UUID) -> HttpResponseBase:
        # Orders and wardrobes keep showing a product after it has left the shop.
        product = get_object_or_404(Product.objects.select_related("cutout"), id=pk)
        return build_media_response(request, product.cutout, CachePolicy.PUBLIC)


class ProductImageView(PublicAPIView):
    @media_schema
    @extend_schema(operation_id="getProductImage", tags=["products"])
    def get(self, request: Request, pk: UUID) -> HttpResponseBase:
        image = get_object_or_404(ProductImage.objects.select_related("media"), id=pk)
        return build_media_response(request, image.media, CachePolicy.PUBLIC)
