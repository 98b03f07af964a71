from uuid import UUID

from django.http import HttpResponseBase
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from twirl.accounts.authentication import UserRequest
from twirl.accounts.serializers import MeSerializer
from twirl.core.task_queue import enqueue_on_commit
from twirl.core.validation import validate_body
from twirl.media.responses import build_media_response, media_schema
from twirl.tryon.serializers.avatars import AvatarCreateSerializer, AvatarSerializer
from twirl.tryon.services.avatars import create_avatar, delete_avatar, record_photo_consent, withdraw_photo_consent
from twirl.tryon.tasks import analyze_avatar


class PhotoConsentView(APIView):
    @extend_schema(operation_id="givePhotoConsent", request=None, responses=MeSerializer)
    def put(self, request: UserRequest) -> Response:
        record_photo_consent(user=request.user)
        return Response(MeSerializer(request.user).data)

    @extend_schema(operation_id="withdrawPhotoConsent", responses={200: MeSerializer})
    def delete(self, request: UserRequest) -> Response:
        """Withdraw the consent, which deletes every avatar and try-on result."""
        withdraw_photo_consent(user=request.user)
        return Response(MeSerializer(request.user).data)


class AvatarListView(APIView):
    @extend_schema(operation_id="listAvatars", responses=AvatarSerializer(many=True))
    def get(self, request: UserRequest) -> Response:
        return Response(AvatarSerializer(request.user.avatars.order_by("created_at"), many=True).data)

    @extend_schema(operation_id="createAvatar", request=AvatarCreateSerializer, responses={201: AvatarSerializer})
    def post(self, request: UserRequest) -> Response:
        avatar = create_avatar(user=request.user, **validate_body(AvatarCreateSerializer, request))
        enqueue_on_commit(analyze_avatar, str(avatar.id))
        return Response(AvatarSerializer(avatar).data, status=201)


class AvatarDetailView(APIView):
    @extend_schema(operation_id="getAvatar", responses=AvatarSerializer)
    def get(self, request: UserRequest, pk: UUID) -> Response:
        return Response(AvatarSerializer(get_object_or_404(request.user.avatars, id=pk)).data)

    @extend_schema(operation_id="renameAvatar", request=AvatarSerializer, responses=AvatarSerializer)
    def patch(self, request: UserRequest, pk: UUID) -> Response:
        request.user.avatars.filter(id=pk).update(**validate_body(AvatarSerializer, request, partial=True))
        return self.get(request, pk)

    @extend_schema(operation_id="deleteAvatar", responses={204: None})
    def delete(self, request: UserRequest, pk: UUID) -> Response:
        delete_avatar(avatar=get_object_or_404(request.user.avatars.select_for_update(), id=pk))
        return Response(status=204)


class AvatarPhotoView(APIView):
    @media_schema
    @extend_schema(operation_id="getAvatarPhoto")
    def get(self, request: UserRequest, pk: UUID) -> HttpResponseBase:
        return build_media_response(request, get_object_or_404(request.user.avatars, id=pk).photo)


class AvatarFramedPhotoView(APIView):
    @media_schema
    @extend_schema(operation_id="getAvatarFramedPhoto")
    def get(self, request: UserRequest, pk: UUID) -> HttpResponseBase:
        return build_media_response(request, get_object_or_404(request.user.avatars, id=pk).framed_photo)
