from rest_framework import serializers

from twirl.media.serializers import MediaUrlField
from twirl.orders.serializers.orders import OrderSerializer
from twirl.privacy.models import DataExport


class DataExportSerializer(serializers.ModelSerializer):
    download_url = MediaUrlField("/me/export/{id}/archive", "archive_id", allow_null=True)
    byte_count = serializers.IntegerField(source="archive.byte_count", allow_null=True)

    class Meta:
        model = DataExport
        fields = ["id", "status", "download_url", "byte_count", "created_at", "expires_at"]


class DeletionSummarySerializer(serializers.Serializer):
    open_orders = OrderSerializer(many=True)
    pending_minor = serializers.IntegerField(source="balance.pending_minor")
    available_minor = serializers.IntegerField(source="balance.available_minor")


class AccountDeletionSerializer(serializers.Serializer):
    handle = serializers.CharField(help_text="The account's own handle, as confirmation.")

    def validate_handle(self, handle: str) -> str:
        if handle != self.context["request"].user.handle:
            raise serializers.ValidationError("That isn't your username.")
        return handle
