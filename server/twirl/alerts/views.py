import django_filters
from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import generics
from rest_framework.response import Response

from twirl.accounts.authentication import UserRequest
from twirl.alerts.models import Alert
from twirl.alerts.serializers import AlertSerializer
from twirl.alerts.services import set_alert
from twirl.catalog.selectors import list_available_products
from twirl.core.validation import validate_body


class AlertFilter(django_filters.FilterSet):
    product_id = django_filters.UUIDFilter()

    class Meta:
        model = Alert
        fields = ["kind", "active"]


@extend_schema_view(get=extend_schema(operation_id="listAlerts"))
class AlertListView(generics.ListAPIView):
    request: UserRequest
    queryset = Alert.objects.none()
    serializer_class = AlertSerializer
    filterset_class = AlertFilter

    def get_queryset(self) -> QuerySet[Alert]:
        alerts = Alert.objects.filter(user=self.request.user, product__in=list_available_products())
        return alerts.select_related("product", "variant")

    @extend_schema(operation_id="setAlert", responses={200: AlertSerializer})
    def post(self, request: UserRequest) -> Response:
        return Response(AlertSerializer(set_alert(user=request.user, **validate_body(AlertSerializer, request))).data)
