from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import generics
from rest_framework.response import Response
from rest_framework.views import APIView

from twirl.accounts.authentication import UserRequest
from twirl.core.validation import validate_body
from twirl.folders.cards import prefetch_folder_cards
from twirl.folders.models import Folder
from twirl.folders.selectors import get_folder, get_invite, list_folders
from twirl.folders.serializers import FolderInviteSerializer, FolderSerializer
from twirl.folders.services import folders


def build_folder_response(request: UserRequest, folder_id: UUID, status: int = 200) -> Response:
    folder = get_folder(request.user, folder_id)
    prefetch_folder_cards(request.user, [folder])
    return Response(FolderSerializer(folder).data, status=status)


@extend_schema_view(get=extend_schema(operation_id="listFolders"))
class FolderListView(generics.ListAPIView):
    request: UserRequest
    queryset = Folder.objects.none()
    serializer_class = FolderSerializer

    def get_queryset(self) -> QuerySet[Folder]:
        return list_folders(self.request.user).order_by("-updated_at", "-pk")

    def paginate_queryset(self, queryset: Any) -> list[Any]:
        page = super().paginate_queryset(queryset) or []
        prefetch_folder_cards(self.request.user, page)
        return page

    @extend_schema(operation_id="createFolder", responses={201: FolderSerializer})
    def post(self, request: UserRequest) -> Response:
        folder = folders.create_folder(owner=request.user, **validate_body(FolderSerializer, request))
        return build_folder_response(request, folder.id, status=201)


class FolderDetailView(APIView):
    @extend_schema(operation_id="getFolder", responses=FolderSerializer)
    def get(self, request: UserRequest, pk: UUID) -> Response:
        return build_folder_response(request, pk)

    @extend_schema(operation_id="renameFolder", request=FolderSerializer, responses=FolderSerializer)
    def put(self, request: UserRequest, pk: UUID) -> Response:
        folders.rename_folder(folder_id=pk, actor=request.user, **validate_body(FolderSerializer, request))
        return build_folder_response(request, pk)

    @extend_schema(operation_id="deleteFolder", responses={204: None})
    def delete(self, request: UserRequest, pk: UUID) -> Response:
        folders.delete_folder(folder_id=pk, actor=request.user)
        return Response(status=204)


class FolderInviteView(APIView):
    @extend_schema(operation_id="createFolderInvite", request=None, responses=FolderSerializer)
    def put(self, request: UserRequest, pk: UUID) -> Response:
        folders.create_invite(folder_id=pk, actor=request.user)
        return build_folder_response(request, pk)

    @extend_schema(operation_id="revokeFolderInvite", responses={200: FolderSerializer})
    def delete(self, request: UserRequest, pk: UUID) -> Response:
        folders.revoke_invite(folder_id=pk, actor=request.user)
        return build_folder_response(request, pk)


class FolderMemberView(APIView):
    @extend_schema(operation_id="removeFolderMember", responses={204: None})
    def delete(self, request: UserRequest, pk: UUID, user_id: UUID) -> Response:
        """Leave the folder, or as its owner remove a member and revoke the invite link."""
        folders.remove_member(folder_id=pk, actor=request.user, user_id=user_id)
        return Response(status=204)


@extend_schema(tags=["folders"])
class InviteView(APIView):
    @extend_schema(operation_id="getInvite", responses=FolderInviteSerializer)
    def get(self, request: UserRequest, code: str) -> Response:
        return Response(FolderInviteSerializer(get_invite(request.user, code)).data)

    @extend_schema(operation_id="acceptInvite", request=None, responses=FolderSerializer)
    def post(self, request: UserRequest, code: str) -> Response:
        return build_folder_response(request, folders.accept_invite(invite_code=code, user=request.user).id)
