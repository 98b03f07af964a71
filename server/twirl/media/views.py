from typing import cast
from uuid import UUID

from django.http import HttpResponseBase
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from twirl.core.validation import validate_body
from twirl.media.models import Media, MediaType
from twirl.media.responses import build_media_response, media_schema
from twirl.media.serializers import MediaSerializer, UploadSerializer
from twirl.media.services import upload_photo


class UploadView(APIView):
    parser_classes = [MultiPartParser]

    @extend_schema(operation_id="uploadMedia", request=UploadSerializer, responses={201: MediaSerializer})
    def post(self, request: Request) -> Response:
        upload = validate_body(UploadSerializer, request)
        media = upload_photo(upload["file"], owner_id=cast(UUID, request.user.pk))
        return Response(MediaSerializer(media).data, status=201)


class UploadedFileView(APIView):
    @media_schema
    @extend_schema(operation_id="getUploadedFile")
    def get(self, request: Request, pk: UUID) -> HttpResponseBase:
        uploads = Media.objects.filter(owner_id=request.user.pk, kind__in=MediaType.values)
        return build_media_response(request, get_object_or_404(uploads, id=pk))
