"""Sign-in without a code, for the sample accounts and the end-to-end tests."""

from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from twirl.accounts.serializers import SessionSerializer
from twirl.accounts.services.sessions import create_session
from twirl.core.validation import validate_body
from twirl.core.views import PublicAPIView


class DevLoginSerializer(serializers.Serializer):
    # The server is reachable from the local network, so a developer's own account still needs its code.
    email = serializers.RegexField(r"^[a-z0-9._+-]+@example\.com$")


@extend_schema(exclude=True)
class DevLoginView(PublicAPIView):
    def post(self, request: Request) -> Response:
        session = create_session(**validate_body(DevLoginSerializer, request))
        return Response(SessionSerializer(session).data)
