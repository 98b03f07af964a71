from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import generics
from rest_framework.response import Response
from rest_framework.views import APIView

from twirl.accounts.authentication import UserRequest
from twirl.core.validation import validate_body
from twirl.earnings.models import Commission, Withdrawal
from twirl.earnings.selectors import get_balance, list_commissions
from twirl.earnings.serializers import (
    BalanceSerializer,
    CommissionSerializer,
    NewWithdrawalSerializer,
    WithdrawalSerializer,
)
from twirl.earnings.services.withdrawals import request_withdrawal


class BalanceView(APIView):
    @extend_schema(operation_id="getBalance", responses=BalanceSerializer)
    def get(self, request: UserRequest) -> Response:
        return Response(BalanceSerializer(get_balance(request.user)).data)


@extend_schema_view(get=extend_schema(operation_id="listCommissions"))
class CommissionListView(generics.ListAPIView):
    request: UserRequest
    queryset = Commission.objects.none()
    serializer_class = CommissionSerializer

    def get_queryset(self) -> QuerySet[Commission]:
        return list_commissions(self.request.user)


@extend_schema_view(get=extend_schema(operation_id="listWithdrawals"))
class WithdrawalListView(generics.ListAPIView):
    request: UserRequest
    queryset = Withdrawal.objects.none()
    serializer_class = WithdrawalSerializer

    def get_queryset(self) -> QuerySet[Withdrawal]:
        return self.request.user.withdrawals.all()

    @extend_schema(
        operation_id="requestWithdrawal", request=NewWithdrawalSerializer, responses={201: WithdrawalSerializer}
    )
    def post(self, request: UserRequest) -> Response:
        withdrawal = request_withdrawal(creator=request.user, **validate_body(NewWithdrawalSerializer, request))
        return Response(WithdrawalSerializer(withdrawal).data, status=201)
