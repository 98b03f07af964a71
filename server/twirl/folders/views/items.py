from uuid import UUID

from django.db.models import QuerySet
from django.http import HttpResponseBase
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import generics
from rest_framework.response import Response
from rest_framework.views import APIView

from twirl.accounts.authentication import UserRequest
from twirl.core.validation import validate_body, validate_query
from twirl.folders.models import FolderItem
from twirl.folders.selectors import get_folder, get_item, list_item_cards, list_items
from twirl.folders.serializers import (
    FolderItemCreateSerializer,
    FolderItemQuerySerializer,
    FolderItemSerializer,
    SavedItemQuerySerializer,
    SavedItemSerializer,
    VoteSerializer,
)
from twirl.folders.services.items import add_item, remove_item, set_vote
from twirl.media.responses import CachePolicy, build_media_response, media_schema


def build_item_response(request: UserRequest, item_id: UUID, status: int = 200) -> Response:
    item = get_object_or_404(list_item_cards(request.user), id=item_id)
    return Response(FolderItemSerializer(item).data, status=status)


@extend_schema_view(get=extend_schema(operation_id="listFolderItems", parameters=[FolderItemQuerySerializer]))
class FolderItemListView(generics.ListAPIView):
    request: UserRequest
    queryset = FolderItem.objects.none()
    serializer_class = FolderItemSerializer

    def get_queryset(self) -> QuerySet[FolderItem]:
        viewer = self.request.user
        sort = validate_query(FolderItemQuerySerializer, self.request)["sort"]
        return list_item_cards(viewer, sort).filter(folder=get_folder(viewer, self.kwargs["pk"]))

    @extend_schema(
        operation_id="addFolderItem", request=FolderItemCreateSerializer, responses={201: FolderItemSerializer}
    )
    def post(self, request: UserRequest, pk: UUID) -> Response:
        item = add_item(folder_id=pk, actor=request.user, **validate_body(FolderItemCreateSerializer, request))
        return build_item_response(request, item.id, status=201)


@extend_schema(tags=["folders"])
class SavedItemListView(APIView):
    @extend_schema(
        operation_id="listSavedItems", parameters=[SavedItemQuerySerializer], responses=SavedItemSerializer(many=True)
    )
    def get(self, request: UserRequest) -> Response:
        """The items in the user's folders that refer to one look, product or garment."""
        items = list_items(request.user).filter(**validate_query(SavedItemQuerySerializer, request))
        return Response(SavedItemSerializer(items, many=True).data)


@extend_schema(tags=["folders"])
class FolderItemDetailView(APIView):
    @extend_schema(operation_id="getFolderItem", responses=FolderItemSerializer)
    def get(self, request: UserRequest, pk: UUID) -> Response:
        return build_item_response(request, pk)

    @extend_schema(operation_id="removeFolderItem", responses={204: None})
    def delete(self, request: UserRequest, pk: UUID) -> Response:
        remove_item(item_id=pk, actor=request.user)
        return Response(status=204)


class FolderItemImageView(APIView):
    @media_schema
    @extend_schema(operation_id="getFolderItemImage", tags=["folders"])
    def get(self, request: UserRequest, pk: UUID) -> HttpResponseBase:
        return build_media_response(request, get_item(request.user, pk).garment_image, CachePolicy.PRIVATE)


class VoteView(APIView):
    @extend_schema(operation_id="setVote", tags=["folders"], request=VoteSerializer, responses=FolderItemSerializer)
    def put(self, request: UserRequest, pk: UUID) -> Response:
        set_vote(item_id=pk, voter=request.user, **validate_body(VoteSerializer, request))
        return build_item_response(request, pk)
