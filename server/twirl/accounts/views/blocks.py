from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import generics
from rest_framework.response import Response
from rest_framework.views import APIView

from twirl.accounts.authentication import UserRequest
from twirl.accounts.models import User
from twirl.accounts.serializers import UserSummarySerializer
from twirl.accounts.services.follows import block_user


@extend_schema_view(get=extend_schema(operation_id="listBlockedUsers"))
class BlockListView(generics.ListAPIView):
    request: UserRequest
    queryset = User.objects.none()
    serializer_class = UserSummarySerializer

    def get_queryset(self) -> QuerySet[User]:
        return User.objects.filter(incoming_blocks__blocker=self.request.user, is_active=True).order_by("handle")


class BlockView(APIView):
    @extend_schema(operation_id="blockUser", request=None, responses={204: None})
    def put(self, request: UserRequest, handle: str) -> Response:
        block_user(blocker=request.user, blocked=get_object_or_404(User, handle=handle, is_active=True))
        return Response(status=204)

    @extend_schema(operation_id="unblockUser", responses={204: None})
    def delete(self, request: UserRequest, handle: str) -> Response:
        request.user.outgoing_blocks.filter(blocked__handle=handle).delete()
        return Response(status=204)
