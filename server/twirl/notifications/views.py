import django_filters
from django.db.models import QuerySet
from django.utils import timezone
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import generics
from rest_framework.response import Response
from rest_framework.views import APIView

from twirl.accounts.authentication import UserRequest
from twirl.accounts.models import NotificationKind
from twirl.core.filters import UtcDateTimeFilter
from twirl.core.validation import validate_body
from twirl.notifications.models import Notification, PushToken
from twirl.notifications.selectors import list_notifications
from twirl.notifications.serializers import (
    MarkReadSerializer,
    NotificationSerializer,
    PushTokenSerializer,
    UnreadCountSerializer,
)


class NotificationFilter(django_filters.FilterSet):
    kind = django_filters.MultipleChoiceFilter(choices=NotificationKind.choices, distinct=False)
    unread = django_filters.BooleanFilter("read_at", lookup_expr="isnull")
    after = UtcDateTimeFilter("created_at", lookup_expr="gt")


@extend_schema_view(get=extend_schema(operation_id="listNotifications"))
class NotificationListView(generics.ListAPIView):
    request: UserRequest
    queryset = Notification.objects.none()
    serializer_class = NotificationSerializer
    filterset_class = NotificationFilter

    def get_queryset(self) -> QuerySet[Notification]:
        return list_notifications(self.request.user)


class UnreadCountView(APIView):
    @extend_schema(operation_id="getUnreadNotificationCount", responses=UnreadCountSerializer)
    def get(self, request: UserRequest) -> Response:
        return Response({"unread_count": list_notifications(request.user).filter(read_at=None).count()})


class MarkReadView(APIView):
    @extend_schema(operation_id="markNotificationsRead", request=MarkReadSerializer, responses={204: None})
    def post(self, request: UserRequest) -> Response:
        until = validate_body(MarkReadSerializer, request)["until"]
        request.user.notifications.filter(read_at=None, created_at__lte=until).update(read_at=timezone.now())
        return Response(status=204)


class PushTokenView(APIView):
    @extend_schema(operation_id="registerPushToken", request=PushTokenSerializer, responses={204: None})
    def put(self, request: UserRequest) -> Response:
        fields = validate_body(PushTokenSerializer, request)
        PushToken.objects.update_or_create(device_token=request.auth, defaults=fields)
        return Response(status=204)

    @extend_schema(operation_id="unregisterPushToken", responses={204: None})
    def delete(self, request: UserRequest) -> Response:
        PushToken.objects.filter(device_token=request.auth).delete()
        return Response(status=204)
