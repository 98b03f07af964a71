from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from twirl.accounts.authentication import UserRequest
from twirl.core.validation import validate_body
from twirl.moderation.serializers import ReportSerializer
from twirl.moderation.services import create_report


class ReportView(APIView):
    @extend_schema(operation_id="createReport", request=ReportSerializer, responses={204: None})
    def post(self, request: UserRequest) -> Response:
        create_report(reporter=request.user, **validate_body(ReportSerializer, request))
        return Response(status=204)
