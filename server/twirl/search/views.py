from collections.abc import Callable

from django.db.models import QuerySet
from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema
from rest_framework import generics
from rest_framework.response import Response
from rest_framework.serializers import Serializer
from rest_framework.views import APIView

from twirl.accounts.authentication import UserRequest
from twirl.accounts.models import User
from twirl.accounts.serializers import UserListItemSerializer
from twirl.catalog.serializers import ProductSummarySerializer
from twirl.core.serialization import serialize_instance
from twirl.core.validation import validate_query
from twirl.looks.cards import load_look_cards
from twirl.looks.serializers.cards import LookCardSerializer
from twirl.looks.serializers.hashtags import HashtagSerializer
from twirl.search import selectors
from twirl.search.serializers import BrandListSerializer, BrandQuerySerializer, SearchQuerySerializer, SearchType

SEARCHES: dict[SearchType, tuple[Callable[[User, str], QuerySet], type[Serializer]]] = {
    SearchType.USERS: (selectors.search_users, UserListItemSerializer),
    SearchType.LOOKS: (selectors.search_looks, LookCardSerializer),
    SearchType.PRODUCTS: (selectors.search_products, ProductSummarySerializer),
    SearchType.HASHTAGS: (selectors.search_hashtags, HashtagSerializer),
}
RESULTS_SCHEMA = PolymorphicProxySerializer(
    component_name="SearchResult",
    serializers=[serializer_class for _, serializer_class in SEARCHES.values()],
    resource_type_field_name=None,
    many=True,
)


class SearchView(generics.GenericAPIView):
    filter_backends = []

    @extend_schema(operation_id="listSearchResults", parameters=[SearchQuerySerializer], responses=RESULTS_SCHEMA)
    def get(self, request: UserRequest) -> Response:
        """The best matches of one `type`."""
        parameters = validate_query(SearchQuerySerializer, request)
        search_rows, serializer_class = SEARCHES[parameters["type"]]
        page = self.paginate_queryset(search_rows(request.user, parameters["query"])) or []
        if parameters["type"] == SearchType.LOOKS:
            page = load_look_cards(request.user, [look.id for look in page])
        return self.get_paginated_response([serialize_instance(serializer_class, row) for row in page])


class BrandListView(APIView):
    @extend_schema(
        operation_id="listBrands", tags=["search"], parameters=[BrandQuerySerializer], responses=BrandListSerializer
    )
    def get(self, request: UserRequest) -> Response:
        return Response({"brands": selectors.search_brands(**validate_query(BrandQuerySerializer, request))})
