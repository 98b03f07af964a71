from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import generics
from rest_framework.response import Response
from rest_framework.views import APIView

from twirl.accounts.authentication import UserRequest
from twirl.core.validation import validate_body
from twirl.folders.models import FolderComment
from twirl.folders.selectors import get_item
from twirl.folders.services.comments import comment_on_item, delete_item_comment, edit_item_comment
from twirl.looks.selectors import filter_visible_comments
from twirl.looks.serializers.comments import CommentCreateSerializer, CommentSerializer, CommentUpdateSerializer


@extend_schema(tags=["folders"])
@extend_schema_view(get=extend_schema(operation_id="listFolderComments"))
class FolderCommentListView(generics.ListAPIView):
    request: UserRequest
    queryset = FolderComment.objects.none()
    serializer_class = CommentSerializer

    def get_queryset(self) -> QuerySet[FolderComment]:
        viewer = self.request.user
        return filter_visible_comments(get_item(viewer, self.kwargs["pk"]).comments.all(), viewer)

    @extend_schema(
        operation_id="createFolderComment", request=CommentCreateSerializer, responses={201: CommentSerializer}
    )
    def post(self, request: UserRequest, pk: UUID) -> Response:
        fields = validate_body(CommentCreateSerializer, request)
        comment = comment_on_item(item_id=pk, author=request.user, body=fields["body"], comment_id=fields.get("id"))
        return Response(CommentSerializer(comment).data, status=201)


@extend_schema(tags=["folders"])
class FolderCommentDetailView(APIView):
    @extend_schema(operation_id="updateFolderComment", request=CommentUpdateSerializer, responses=CommentSerializer)
    def put(self, request: UserRequest, pk: UUID, comment_id: UUID) -> Response:
        body = validate_body(CommentUpdateSerializer, request)["body"]
        comment = edit_item_comment(item_id=pk, comment_id=comment_id, author=request.user, body=body)
        return Response(CommentSerializer(comment).data)

    @extend_schema(operation_id="deleteFolderComment", responses={204: None})
    def delete(self, request: UserRequest, pk: UUID, comment_id: UUID) -> Response:
        delete_item_comment(item_id=pk, comment_id=comment_id, actor=request.user)
        return Response(status=204)
