from uuid import UUID

from django.http import HttpResponseBase
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.views import APIView

from twirl.accounts.authentication import UserRequest
from twirl.accounts.selectors import VIEWER_ID
from twirl.core.compiled_queries import ID_TYPE, CompiledQuery, Parameter
from twirl.core.views import PublicAPIView
from twirl.looks.models import Look, LookMedia
from twirl.looks.selectors import filter_public_looks, list_visible_looks
from twirl.media.models import Media
from twirl.media.responses import CachePolicy, build_media_response, media_schema

VISIBLE_MEDIA = CompiledQuery(
    Media.objects.filter(
        id__in=list_visible_looks(VIEWER_ID)
        .filter(media_items=Parameter("item_id", ID_TYPE))
        .values("media_items__media")
    )
)


class LookMediaView(APIView):
    @media_schema
    @extend_schema(operation_id="getLookMedia", tags=["looks"])
    def get(self, request: UserRequest, pk: UUID) -> HttpResponseBase:
        media_list = VISIBLE_MEDIA.fetch_objects(viewer_id=request.user.id, item_id=pk)
        return build_media_response(request, next(iter(media_list), None), CachePolicy.PRIVATE)


class LookPreviewView(PublicAPIView):
    @media_schema
    @extend_schema(operation_id="getLookPreview")
    def get(self, request: Request, pk: UUID) -> HttpResponseBase:
        """The cover of a public look, for link previews. With `size=list` it is an image for a video too."""
        covers = LookMedia.objects.filter(look__in=filter_public_looks(Look.objects.filter(id=pk)), index=0)
        return build_media_response(request, get_object_or_404(covers.select_related("media")).media)
