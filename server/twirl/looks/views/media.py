from uuid import UUID

from django.http import HttpResponseBase
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.views import APIView

from twirl.accounts.authentication import UserRequest
from twirl.core.views import PublicAPIView
from twirl.looks.models import Look, LookMedia
from twirl.looks.selectors import filter_public_looks, list_visible_looks
from twirl.media.responses import CachePolicy, build_media_response, media_schema


class LookMediaView(APIView):
    @media_schema
    @extend_schema(operation_id="getLookMedia", tags=["looks"])
    def get(self, request: UserRequest, pk: UUID) -> HttpResponseBase:
        items = LookMedia.objects.filter(look__in=list_visible_looks(request.user)).select_related("media")
        return build_media_response(request, get_object_or_404(items, id=pk).media, CachePolicy.PRIVATE)


class LookPreviewView(PublicAPIView):
    @media_schema
    @extend_schema(operation_id="getLookPreview")
    def get(self, request: Request, pk: UUID) -> HttpResponseBase:
        """The cover of a public look, for link previews. With `size=list` it is an image for a video too."""
        covers = LookMedia.objects.filter(look__in=filter_public_looks(Look.objects.filter(id=pk)), index=0)
        return build_media_response(request, get_object_or_404(covers.select_related("media")).media)
