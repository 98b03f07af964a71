from typing import cast
from uuid import UUID

from django.http import HttpResponseBase
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from twirl.core.task_queue import enqueue_on_commit
from twirl.core.validation import validate_body
from twirl.media.models import Media, MediaType
from twirl.media.responses import build_media_response, media_schema
from twirl.media.serializers import MediaSerializer, UploadSerializer
from twirl.media.services import upload_photo
from twirl.media.tasks import transcode_video
from twirl.media.video_services import upload_video


class UploadView(APIView):
    parser_classes = [MultiPartParser]

    @extend_schema(operation_id="uploadMedia", request=UploadSerializer, responses={201: MediaSerializer})
    def post(self, request: Request) -> Response:
        upload = validate_body(UploadSerializer, request)
        owner_id = cast(UUID, request.user.pk)
        if upload["type"] == MediaType.VIDEO:
            media = upload_video(upload["file"], owner_id=owner_id)
            enqueue_on_commit(transcode_video, str(media.id))
        else:
            media = upload_photo(upload["file"], owner_id=owner_id)
        return Response(MediaSerializer(media).data, status=201)


class UploadedFileView(APIView):
    @media_schema
    @extend_schema(operation_id="getUploadedFile")
    def get(self, request: Request, pk: UUID) -> HttpResponseBase:
        uploads = Media.objects.filter(owner_id=request.user.pk, kind__in=MediaType.values)
        return build_media_response(request, get_object_or_404(uploads, id=pk))
