from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import generics
from rest_framework.response import Response
from rest_framework.views import APIView

from twirl.accounts.authentication import UserRequest
from twirl.accounts.selectors import get_reachable_user
from twirl.core.validation import validate_body, validate_query
from twirl.looks.cards import get_look_detail, load_look_cards
from twirl.looks.models import Hashtag, Look
from twirl.looks.selectors import count_visible_looks, list_visible_looks
from twirl.looks.serializers.cards import LookCardSerializer
from twirl.looks.serializers.hashtags import HashtagQuerySerializer, HashtagSerializer
from twirl.looks.serializers.looks import (
    LikeCountSerializer,
    LookCountSerializer,
    LookCreateSerializer,
    LookSerializer,
    LookUpdateSerializer,
)
from twirl.looks.services.likes import like_look, unlike_look
from twirl.looks.services.looks import create_look, delete_look, update_look


class LookCreateView(APIView):
    @extend_schema(operation_id="createLook", request=LookCreateSerializer, responses={201: LookSerializer})
    def post(self, request: UserRequest) -> Response:
        """Post a look. It is `pending`, and visible only to its author, until its media pass the content check."""
        look = create_look(author=request.user, **validate_body(LookCreateSerializer, request))
        return Response(LookSerializer(get_look_detail(request.user, look.id)).data, status=201)


class LookDetailView(APIView):
    @extend_schema(operation_id="getLook", responses=LookSerializer)
    def get(self, request: UserRequest, pk: UUID) -> Response:
        return Response(LookSerializer(get_look_detail(request.user, pk)).data)

    @extend_schema(operation_id="updateLook", request=LookUpdateSerializer, responses=LookSerializer)
    def patch(self, request: UserRequest, pk: UUID) -> Response:
        look = get_object_or_404(request.user.looks, id=pk)
        # Every field is optional. Partial validation would also accept a tag without its required fields.
        update_look(look=look, **validate_body(LookUpdateSerializer, request))
        return Response(LookSerializer(get_look_detail(request.user, pk)).data)

    @extend_schema(operation_id="deleteLook", responses={204: None})
    def delete(self, request: UserRequest, pk: UUID) -> Response:
        delete_look(look=get_object_or_404(request.user.looks, id=pk))
        return Response(status=204)


class LikeView(APIView):
    @extend_schema(operation_id="likeLook", request=None, responses=LikeCountSerializer)
    def put(self, request: UserRequest, pk: UUID) -> Response:
        look = like_look(look=get_object_or_404(list_visible_looks(request.user), id=pk), user=request.user)
        return Response(LikeCountSerializer(look).data)

    @extend_schema(operation_id="unlikeLook", responses={200: LikeCountSerializer})
    def delete(self, request: UserRequest, pk: UUID) -> Response:
        look = unlike_look(look=get_object_or_404(list_visible_looks(request.user), id=pk), user=request.user)
        return Response(LikeCountSerializer(look).data)


@extend_schema_view(get=extend_schema(operation_id="listUserLooks", tags=["looks"]))
class UserLookListView(generics.ListAPIView):
    request: UserRequest
    queryset = Look.objects.none()
    serializer_class = LookCardSerializer

    def get_queryset(self) -> QuerySet[Look]:
        viewer = self.request.user
        author = get_reachable_user(viewer, self.kwargs["handle"])
        return list_visible_looks(viewer).filter(author=author).only("created_at")

    def paginate_queryset(self, queryset: Any) -> list[Any]:
        return load_look_cards(self.request.user, [look.id for look in super().paginate_queryset(queryset) or []])


class UserLookCountView(APIView):
    @extend_schema(operation_id="countUserLooks", tags=["looks"], responses=LookCountSerializer)
    def get(self, request: UserRequest, handle: str) -> Response:
        look_count = count_visible_looks(get_reachable_user(request.user, handle), request.user)
        return Response(LookCountSerializer({"look_count": look_count}).data)


@extend_schema_view(get=extend_schema(operation_id="listHashtags", tags=["looks"], parameters=[HashtagQuerySerializer]))
class HashtagListView(generics.ListAPIView):
    """The hashtags of public looks, most used first."""

    queryset = Hashtag.objects.order_by("-look_count", "name")
    serializer_class = HashtagSerializer

    def filter_queryset(self, queryset: QuerySet) -> QuerySet:
        return queryset.filter(name__startswith=validate_query(HashtagQuerySerializer, self.request).get("prefix", ""))
