from rest_framework import serializers

from twirl.accounts.serializers import UserSummarySerializer
from twirl.notifications.models import Notification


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
