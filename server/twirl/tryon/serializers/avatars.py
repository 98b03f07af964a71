from typing import Any

from rest_framework import serializers

from twirl.media.serializers import MediaUrlField
from twirl.tryon.errors import ANALYSIS_FAILED_MESSAGE, REJECTION_MESSAGES
from twirl.tryon.models import Avatar, AvatarStatus


class AvatarSerializer(serializers.ModelSerializer):
    photo_url = MediaUrlField("/avatars/{id}/photo", "photo_id")
    thumbnail_url = MediaUrlField("/avatars/{id}/photo", "photo_id", thumbnail=True)
    framed_photo_url = MediaUrlField(
        "/avatars/{id}/framed-photo", "framed_photo_id", allow_null=True, help_text="3:4, aligned with its results."
    )
    rejection_message = serializers.SerializerMethodField()

    class Meta:
        model = Avatar
        read_only_fields = ["is_self", "consent_given", "status", "rejection_reason"]
        fields = [
            "id",
            "name",
            *read_only_fields,
            "rejection_message",
            "photo_url",
            "thumbnail_url",
            "framed_photo_url",
            "created_at",
        ]

    def get_rejection_message(self, avatar: Avatar) -> str | None:
        if avatar.status != AvatarStatus.REJECTED:
            return None
        return REJECTION_MESSAGES[avatar.rejection_reason] if avatar.rejection_reason else ANALYSIS_FAILED_MESSAGE


class AvatarCreateSerializer(serializers.ModelSerializer):
    media_id = serializers.UUIDField(help_text="An id from POST /media.")

    class Meta:
        model = Avatar
        fields = ["name", "media_id", "is_self", "consent_given"]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not attrs["is_self"] and not attrs.get("consent_given"):
            raise serializers.ValidationError({"consent_given": "Confirm that this person has agreed to it."})
        return attrs
