from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import generics
from rest_framework.response import Response
from rest_framework.views import APIView

from twirl.accounts.authentication import UserRequest
from twirl.core.validation import validate_body
from twirl.wardrobe.models import Plan
from twirl.wardrobe.serializers.plans import (
    PackedItemSerializer,
    PlanCreateSerializer,
    PlanSerializer,
    PlanUpdateSerializer,
)
from twirl.wardrobe.services.plans import create_plan, delete_plan, set_item_packed, update_plan


@extend_schema_view(get=extend_schema(operation_id="listPlans"))
class PlanListView(generics.ListAPIView):
    request: UserRequest
    queryset = Plan.objects.none()
    serializer_class = PlanSerializer

    def get_queryset(self) -> QuerySet[Plan]:
        return self.request.user.plans.all()

    @extend_schema(operation_id="createPlan", request=PlanCreateSerializer, responses={201: PlanSerializer})
    def post(self, request: UserRequest) -> Response:
        plan = create_plan(user=request.user, **validate_body(PlanCreateSerializer, request))
        return Response(PlanSerializer(plan).data, status=201)


class PlanDetailView(APIView):
    @extend_schema(operation_id="updatePlan", request=PlanUpdateSerializer, responses=PlanSerializer)
    def patch(self, request: UserRequest, pk: UUID) -> Response:
        changes = validate_body(PlanUpdateSerializer, request, partial=True)
        return Response(PlanSerializer(update_plan(user=request.user, plan_id=pk, **changes)).data)

    @extend_schema(operation_id="deletePlan", responses={204: None})
    def delete(self, request: UserRequest, pk: UUID) -> Response:
        delete_plan(user=request.user, plan_id=pk)
        return Response(status=204)


class PlanPackingView(APIView):
    @extend_schema(operation_id="setItemPacked", request=PackedItemSerializer, responses=PlanSerializer)
    def put(self, request: UserRequest, pk: UUID) -> Response:
        plan = set_item_packed(user=request.user, plan_id=pk, **validate_body(PackedItemSerializer, request))
        return Response(PlanSerializer(plan).data)
