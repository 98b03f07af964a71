from uuid import UUID

from django.db.models import Q, QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import generics
from rest_framework.response import Response
from rest_framework.views import APIView

from twirl.accounts.authentication import UserRequest
from twirl.core.validation import validate_body
from twirl.looks.models import Look, LookComment
from twirl.looks.selectors import filter_visible_comments, list_visible_looks
from twirl.looks.serializers.comments import CommentCreateSerializer, CommentSerializer, CommentUpdateSerializer
from twirl.looks.services.comments import comment_on_look, edit_comment


@extend_schema_view(get=extend_schema(operation_id="listLookComments"))
class LookCommentListView(generics.ListAPIView):
    request: UserRequest
    queryset = LookComment.objects.none()
    serializer_class = CommentSerializer

    def get_look(self) -> Look:
        return get_object_or_404(list_visible_looks(self.request.user), id=self.kwargs["pk"])

    def get_queryset(self) -> QuerySet[LookComment]:
        return filter_visible_comments(self.get_look().comments.all(), self.request.user)

    @extend_schema(
        operation_id="createLookComment", request=CommentCreateSerializer, responses={201: CommentSerializer}
    )
    def post(self, request: UserRequest, pk: UUID) -> Response:
        look = self.get_look()
        fields = validate_body(CommentCreateSerializer, request)
        comment = comment_on_look(look=look, author=request.user, body=fields["body"], comment_id=fields.get("id"))
        return Response(CommentSerializer(comment).data, status=201)


class LookCommentDetailView(APIView):
    @extend_schema(operation_id="updateLookComment", request=CommentUpdateSerializer, responses=CommentSerializer)
    def put(self, request: UserRequest, pk: UUID, comment_id: UUID) -> Response:
        comment = get_object_or_404(LookComment, id=comment_id, look_id=pk, author=request.user, is_hidden=False)
        edit_comment(comment=comment, body=validate_body(CommentUpdateSerializer, request)["body"])
        return Response(CommentSerializer(comment).data)

    @extend_schema(operation_id="deleteLookComment", responses={204: None})
    def delete(self, request: UserRequest, pk: UUID, comment_id: UUID) -> Response:
        """Delete one's own comment, or any comment on one's own look."""
        comments = LookComment.objects.filter(Q(author=request.user) | Q(look__author=request.user))
        get_object_or_404(comments, id=comment_id, look_id=pk).delete()
        return Response(status=204)
