from uuid import UUID

from django.core.signing import BadSignature
from django.db.models import QuerySet
from django.http import Http404, HttpRequest, HttpResponseBase
from django.shortcuts import get_object_or_404
from django.utils import timezone
from django.views.decorators.http import require_safe
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from twirl.accounts.authentication import UserRequest
from twirl.core.task_queue import enqueue_on_commit
from twirl.core.validation import validate_body
from twirl.earnings.selectors import get_balance
from twirl.media.responses import build_media_response, media_schema
from twirl.orders.selectors import list_open_orders
from twirl.privacy.models import DataExport
from twirl.privacy.serializers import AccountDeletionSerializer, DataExportSerializer, DeletionSummarySerializer
from twirl.privacy.services.deletion import close_account
from twirl.privacy.services.exports import create_link_signer, request_export
from twirl.privacy.tasks import build_export, erase_account


def list_unexpired_exports() -> QuerySet[DataExport]:
    return DataExport.objects.filter(user__deleted_at=None, expires_at__gt=timezone.now()).select_related("archive")


def build_archive_response(request: HttpRequest, export: DataExport) -> HttpResponseBase:
    response = build_media_response(request, export.archive)
    response["Content-Disposition"] = 'attachment; filename="twirl-data.zip"'
    return response


class AccountDeletionView(APIView):
    @extend_schema(operation_id="getDeletionSummary", tags=["privacy"], responses=DeletionSummarySerializer)
    def get(self, request: UserRequest) -> Response:
        summary = {"open_orders": list_open_orders(request.user), "balance": get_balance(request.user)}
        return Response(DeletionSummarySerializer(summary).data)

    @extend_schema(
        operation_id="deleteAccount", tags=["privacy"], request=AccountDeletionSerializer, responses={204: None}
    )
    def post(self, request: UserRequest) -> Response:
        validate_body(AccountDeletionSerializer, request)
        close_account(user=request.user)
        enqueue_on_commit(erase_account, str(request.user.id))
        return Response(status=204)


class DataExportView(APIView):
    @extend_schema(operation_id="getDataExport", tags=["privacy"], responses=DataExportSerializer)
    def get(self, request: UserRequest) -> Response:
        return Response(DataExportSerializer(get_object_or_404(list_unexpired_exports(), user=request.user)).data)

    @extend_schema(
        operation_id="requestDataExport", tags=["privacy"], request=None, responses={202: DataExportSerializer}
    )
    def post(self, request: UserRequest) -> Response:
        export, is_new = request_export(user=request.user)
        if is_new:
            enqueue_on_commit(build_export, str(export.id))
        return Response(DataExportSerializer(export).data, status=202)


class DataExportArchiveView(APIView):
    @media_schema
    @extend_schema(operation_id="getDataExportArchive", tags=["privacy"])
    def get(self, request: UserRequest, pk: UUID) -> HttpResponseBase:
        return build_archive_response(request, get_object_or_404(list_unexpired_exports(), id=pk, user=request.user))


@require_safe
def download_mailed_archive(request: HttpRequest, signed_id: str) -> HttpResponseBase:
    """Serve the export of a suspended user, who has no token. Like a sign-in code, the link proves their address."""
    try:
        export_id = create_link_signer().unsign(signed_id)
    except BadSignature as error:
        raise Http404 from error
    return build_archive_response(request, get_object_or_404(list_unexpired_exports(), id=export_id))
