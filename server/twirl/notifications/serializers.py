from rest_framework import serializers

from twirl.accounts.serializers import UserSummarySerializer
from twirl.notifications.models import Notification, PushToken


class NotificationPayloadSerializer(serializers.Serializer):
    title = serializers.CharField()
    body = serializers.CharField()
    link = serializers.CharField(allow_null=True, help_text="A deep-link path, such as /orders/ID.")
    image_url = serializers.CharField(allow_null=True)


class NotificationSerializer(serializers.ModelSerializer):
    actor = UserSummarySerializer(allow_null=True)
    payload = NotificationPayloadSerializer()

    class Meta:
        model = Notification
        fields = ["id", "kind", "actor", "payload", "read_at", "created_at"]


class UnreadCountSerializer(serializers.Serializer):
    unread_count = serializers.IntegerField()


class MarkReadSerializer(serializers.Serializer):
    until = serializers.DateTimeField(help_text="The createdAt of the newest notification that the user has seen.")


class PushTokenSerializer(serializers.ModelSerializer):
    class Meta:
        model = PushToken
        fields = ["token"]
