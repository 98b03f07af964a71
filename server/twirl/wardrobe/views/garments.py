from uuid import UUID

from django.db.models import QuerySet
from django.http import HttpResponseBase
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import generics
from rest_framework.response import Response
from rest_framework.views import APIView

from twirl.accounts.authentication import UserRequest
from twirl.core.validation import validate_body
from twirl.media.responses import CachePolicy, build_media_response, media_schema
from twirl.wardrobe.models import Garment
from twirl.wardrobe.selectors import get_garment_cutout, list_garments, list_visible_garments, list_wardrobe_owners
from twirl.wardrobe.serializers.garments import (
    GarmentCreateSerializer,
    GarmentPhotoCreateSerializer,
    GarmentPhotoSerializer,
    GarmentSerializer,
    GarmentSummarySerializer,
    GarmentUpdateSerializer,
)
from twirl.wardrobe.services.garments import create_garment, delete_garment, update_garment
from twirl.wardrobe.services.photos import create_garment_photo


@extend_schema_view(get=extend_schema(operation_id="listGarments"))
class GarmentListView(generics.ListAPIView):
    request: UserRequest
    queryset = Garment.objects.none()
    serializer_class = GarmentSerializer

    def get_queryset(self) -> QuerySet[Garment]:
        return list_garments(self.request.user)

    @extend_schema(operation_id="createGarment", request=GarmentCreateSerializer, responses={201: GarmentSerializer})
    def post(self, request: UserRequest) -> Response:
        garment = create_garment(user=request.user, **validate_body(GarmentCreateSerializer, request))
        return Response(GarmentSerializer(garment).data, status=201)


class GarmentDetailView(APIView):
    @extend_schema(operation_id="getGarment", responses=GarmentSerializer)
    def get(self, request: UserRequest, pk: UUID) -> Response:
        return Response(GarmentSerializer(get_object_or_404(list_garments(request.user), id=pk)).data)

    @extend_schema(operation_id="updateGarment", request=GarmentUpdateSerializer, responses=GarmentSerializer)
    def patch(self, request: UserRequest, pk: UUID) -> Response:
        changes = validate_body(GarmentUpdateSerializer, request, partial=True)
        return Response(GarmentSerializer(update_garment(user=request.user, garment_id=pk, **changes)).data)

    @extend_schema(operation_id="deleteGarment", responses={204: None})
    def delete(self, request: UserRequest, pk: UUID) -> Response:
        delete_garment(user=request.user, garment_id=pk)
        return Response(status=204)


class GarmentImageView(APIView):
    @media_schema
    @extend_schema(operation_id="getGarmentImage")
    def get(self, request: UserRequest, pk: UUID) -> HttpResponseBase:
        garment = get_object_or_404(list_visible_garments(request.user).select_related("photo__cutout"), id=pk)
        # Another user's image is not cached, so that a change of visibility takes effect at once.
        cache_policy = CachePolicy.PRIVATE if garment.user_id == request.user.id else CachePolicy.NONE
        return build_media_response(request, get_garment_cutout(garment), cache_policy)


@extend_schema_view(get=extend_schema(operation_id="listUserGarments", tags=["wardrobe"]))
class UserGarmentListView(generics.ListAPIView):
    """Another user's wardrobe. It answers 404 unless their wardrobe visibility admits the viewer."""

    request: UserRequest
    queryset = Garment.objects.none()
    serializer_class = GarmentSummarySerializer

    def get_queryset(self) -> QuerySet[Garment]:
        owner = get_object_or_404(list_wardrobe_owners(self.request.user), handle=self.kwargs["handle"])
        return list_visible_garments(self.request.user).filter(user=owner)


class GarmentPhotoListView(APIView):
    @extend_schema(
        operation_id="createGarmentPhoto", request=GarmentPhotoCreateSerializer, responses={201: GarmentPhotoSerializer}
    )
    def post(self, request: UserRequest) -> Response:
        photo = create_garment_photo(user=request.user, **validate_body(GarmentPhotoCreateSerializer, request))
        return Response(GarmentPhotoSerializer(photo).data, status=201)


class GarmentPhotoDetailView(APIView):
    @extend_schema(operation_id="getGarmentPhoto", responses=GarmentPhotoSerializer)
    def get(self, request: UserRequest, pk: UUID) -> Response:
        return Response(GarmentPhotoSerializer(get_object_or_404(request.user.garment_photos, id=pk)).data)


class GarmentPhotoCutoutView(APIView):
    @media_schema
    @extend_schema(operation_id="getGarmentPhotoCutout")
    def get(self, request: UserRequest, pk: UUID) -> HttpResponseBase:
        photo = get_object_or_404(request.user.garment_photos.select_related("cutout"), id=pk)
        return build_media_response(request, photo.cutout, CachePolicy.PRIVATE)
