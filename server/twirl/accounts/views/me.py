from uuid import UUID

from django.db.models import Q
from django.http import HttpResponseBase
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from twirl.accounts.authentication import UserRequest
from twirl.accounts.selectors import list_reachable_users
from twirl.accounts.serializers import MeSerializer
from twirl.accounts.services.profile import update_profile
from twirl.core.validation import validate_body
from twirl.media.responses import CachePolicy, build_media_response, media_schema


class MeView(APIView):
    @extend_schema(operation_id="getMe", responses=MeSerializer)
    def get(self, request: UserRequest) -> Response:
        return Response(MeSerializer(request.user).data)

    @extend_schema(operation_id="updateMe", request=MeSerializer, responses=MeSerializer)
    def patch(self, request: UserRequest) -> Response:
        user = update_profile(user=request.user, changes=validate_body(MeSerializer, request, partial=True))
        return Response(MeSerializer(user).data)


class ProfilePhotoView(APIView):
    @media_schema
    @extend_schema(operation_id="getProfilePhoto", tags=["users"])
    def get(self, request: UserRequest, pk: UUID) -> HttpResponseBase:
        users = list_reachable_users(request.user).filter(Q(is_photo_check_pending=False) | Q(id=request.user.id))
        user = get_object_or_404(users.select_related("profile_photo"), id=pk)
        return build_media_response(request, user.profile_photo, CachePolicy.PRIVATE)
