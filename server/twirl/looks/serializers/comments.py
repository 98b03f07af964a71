"""Serializers for every subclass of BaseComment."""

from rest_framework import serializers

from twirl.accounts.serializers import UserSummarySerializer
from twirl.looks.models import MAX_COMMENT_LENGTH


class CommentSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    author = UserSummarySerializer()
    body = serializers.CharField()
    is_edited = serializers.BooleanField()
    created_at = serializers.DateTimeField()


class CommentUpdateSerializer(serializers.Serializer):
    body = serializers.CharField(
        max_length=MAX_COMMENT_LENGTH,
        error_messages={
            "blank": "Write a comment first.",
            "max_length": f"A comment can have up to {MAX_COMMENT_LENGTH} characters.",
        },
    )


class CommentCreateSerializer(CommentUpdateSerializer):
    id = serializers.UUIDField(required=False, help_text="Client-generated, so that a retry adds no second comment.")
