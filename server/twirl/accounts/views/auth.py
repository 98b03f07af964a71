from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import ScopedRateThrottle
from rest_framework.views import APIView

from twirl.accounts.authentication import UserRequest
from twirl.accounts.errors import SignInError
from twirl.accounts.models import DeviceToken
from twirl.accounts.serializers import SessionSerializer, SignInCodeSerializer, VerifyCodeSerializer
from twirl.accounts.services.sessions import revoke_tokens
from twirl.accounts.services.sign_in import send_sign_in_code, verify_sign_in_code
from twirl.core.errors import build_error_body
from twirl.core.validation import validate_body
from twirl.core.views import PublicAPIView


class SignInCodeView(PublicAPIView):
    throttle_classes = [ScopedRateThrottle]
    throttle_scope = "sign_in_code"

    @extend_schema(operation_id="requestSignInCode", request=SignInCodeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        send_sign_in_code(**validate_body(SignInCodeSerializer, request))
        return Response(status=204)


class VerifyCodeView(PublicAPIView):
    throttle_classes = [ScopedRateThrottle]
    throttle_scope = "sign_in_verify"

    @extend_schema(operation_id="verifySignInCode", request=VerifyCodeSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        try:
            session = verify_sign_in_code(**validate_body(VerifyCodeSerializer, request))
        except SignInError as error:
            # Raising would roll back the request's transaction, and the attempt count with it.
            return Response(build_error_body(error), status=error.status_code)
        return Response(SessionSerializer(session).data)


class SignOutView(APIView):
    @extend_schema(operation_id="signOut", request=None, responses={204: None})
    def post(self, request: UserRequest) -> Response:
        revoke_tokens(DeviceToken.objects.filter(id=request.auth.id))
        return Response(status=204)
