from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from twirl.accounts.authentication import UserRequest
from twirl.core.serialization import serialize_instance
from twirl.core.validation import validate_query
from twirl.feed.candidates import FeedQuery
from twirl.feed.pages import get_feed_page
from twirl.feed.serializers import FeedPageSerializer, FeedQuerySerializer
from twirl.feed.taste import apply_interaction, undo_dismissal
from twirl.looks.selectors import list_visible_looks
from twirl.looks.signals import InteractionKind


class FeedView(APIView):
    @extend_schema(operation_id="getFeed", parameters=[FeedQuerySerializer], responses=FeedPageSerializer)
    def get(self, request: UserRequest) -> Response:
        """A page of looks. A cursor that has been idle for 30 minutes answers 410."""
        parameters = validate_query(FeedQuerySerializer, request)
        cursor, limit = parameters.pop("cursor", None), parameters.pop("limit")
        page = get_feed_page(request.user, FeedQuery(**parameters), cursor=cursor, limit=limit)
        return Response(serialize_instance(FeedPageSerializer, page))


class DismissalView(APIView):
    @extend_schema(operation_id="dismissLook", tags=["feed"], request=None, responses={204: None})
    def put(self, request: UserRequest, pk: UUID) -> Response:
        """Remove a look from the user's feeds, and lower their affinity for its style."""
        look = get_object_or_404(list_visible_looks(request.user), id=pk)
        apply_interaction(user=request.user, look=look, kind=InteractionKind.NOT_INTERESTED)
        return Response(status=204)

    @extend_schema(operation_id="undoLookDismissal", tags=["feed"], responses={204: None})
    def delete(self, request: UserRequest, pk: UUID) -> Response:
        undo_dismissal(user=request.user, look=get_object_or_404(list_visible_looks(request.user), id=pk))
        return Response(status=204)
