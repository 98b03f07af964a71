from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import generics
from rest_framework.response import Response
from rest_framework.views import APIView

from twirl.accounts.authentication import UserRequest
from twirl.core.validation import validate_body
from twirl.wardrobe.models import Outfit
from twirl.wardrobe.selectors import list_outfits
from twirl.wardrobe.serializers.outfits import (
    OutfitCreateSerializer,
    OutfitSerializer,
    OutfitUpdateSerializer,
    WearChangeSerializer,
    WearSerializer,
)
from twirl.wardrobe.services.outfits import create_outfit, delete_outfit, update_outfit
from twirl.wardrobe.services.wears import set_outfit_worn


@extend_schema_view(get=extend_schema(operation_id="listOutfits"))
class OutfitListView(generics.ListAPIView):
    request: UserRequest
    queryset = Outfit.objects.none()
    serializer_class = OutfitSerializer

    def get_queryset(self) -> QuerySet[Outfit]:
        return list_outfits(self.request.user)

    @extend_schema(operation_id="createOutfit", request=OutfitCreateSerializer, responses={201: OutfitSerializer})
    def post(self, request: UserRequest) -> Response:
        outfit = create_outfit(user=request.user, **validate_body(OutfitCreateSerializer, request))
        return Response(OutfitSerializer(outfit).data, status=201)


class OutfitDetailView(APIView):
    @extend_schema(operation_id="updateOutfit", request=OutfitUpdateSerializer, responses=OutfitSerializer)
    def patch(self, request: UserRequest, pk: UUID) -> Response:
        changes = validate_body(OutfitUpdateSerializer, request)
        return Response(OutfitSerializer(update_outfit(user=request.user, outfit_id=pk, **changes)).data)

    @extend_schema(operation_id="deleteOutfit", responses={204: None})
    def delete(self, request: UserRequest, pk: UUID) -> Response:
        delete_outfit(user=request.user, outfit_id=pk)
        return Response(status=204)


class OutfitWearView(APIView):
    @extend_schema(operation_id="setOutfitWorn", request=WearSerializer, responses=WearChangeSerializer)
    def put(self, request: UserRequest, pk: UUID) -> Response:
        change = set_outfit_worn(user=request.user, outfit_id=pk, **validate_body(WearSerializer, request))
        return Response(WearChangeSerializer(change).data)
