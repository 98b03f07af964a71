from typing import Any

from django.core.validators import RegexValidator
from rest_framework import serializers

from twirl.accounts.models import MAX_HANDLE_LENGTH, FollowStatus, Style, User
from twirl.media.serializers import MediaUrlField

MIN_STYLE_COUNT = 3
MAX_BRAND_COUNT = 10


class SignInCodeSerializer(serializers.Serializer):
    email = serializers.EmailField(max_length=254, error_messages={"invalid": "Enter a valid email address."})

    def validate_email(self, email: str) -> str:
        return email.lower()


class VerifyCodeSerializer(SignInCodeSerializer):
    code = serializers.RegexField(r"^[0-9]{6}$", error_messages={"invalid": "Enter the six-digit code."})


class UserSummarySerializer(serializers.ModelSerializer):
    avatar_media_url = MediaUrlField("/profile-photos/{id}", "profile_photo_id", thumbnail=True, allow_null=True)

    class Meta:
        model = User
        fields = ["id", "handle", "display_name", "avatar_media_url"]


class UserListItemSerializer(UserSummarySerializer):
    follow_status = serializers.ChoiceField(FollowStatus.choices)

    class Meta:
        model = User
        fields = [*UserSummarySerializer.Meta.fields, "follow_status"]


class ProfileSerializer(UserListItemSerializer):
    follower_count = serializers.SerializerMethodField()
    following_count = serializers.SerializerMethodField()
    can_view_profile = serializers.BooleanField()
    can_view_wardrobe = serializers.BooleanField()
    bio = serializers.CharField(source="visible_bio")

    class Meta:
        model = User
        fields = [
            *UserListItemSerializer.Meta.fields,
            "bio",
            "profile_visibility",
            "follower_count",
            "following_count",
            "can_view_profile",
            "can_view_wardrobe",
        ]

    def get_follower_count(self, user: User) -> int:
        return user.incoming_follows.filter(is_approved=True, follower__is_active=True).count()

    def get_following_count(self, user: User) -> int:
        return user.outgoing_follows.filter(is_approved=True, followee__is_active=True).count()


class HandleField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        message = f"Use 3 to {MAX_HANDLE_LENGTH} letters, numbers, full stops or underscores."
        pattern = rf"^[a-z0-9_][a-z0-9_.]{{1,{MAX_HANDLE_LENGTH - 2}}}[a-z0-9_]$"
        super().__init__(validators=[RegexValidator(pattern, message)], **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower().removeprefix("@")


class MeSerializer(UserSummarySerializer):
    handle = HandleField()
    avatar_media_id = serializers.UUIDField(write_only=True, allow_null=True, help_text="An id from POST /media.")
    styles = serializers.ListField(child=serializers.ChoiceField(Style.choices), max_length=len(Style))
    brands = serializers.ListField(
        child=serializers.CharField(max_length=80),
        max_length=MAX_BRAND_COUNT,
        error_messages={"max_length": f"Pick up to {MAX_BRAND_COUNT} brands."},
    )

    class Meta:
        model = User
        fields = [
            *UserSummarySerializer.Meta.fields,
            "avatar_media_id",
            "email",
            "bio",
            "profile_visibility",
            "wardrobe_visibility",
            "styles",
            "brands",
            "price_min",
            "price_max",
            "currency",
            "onboarding_step",
            "muted_notification_kinds",
            "photo_consent_at",
            "created_at",
        ]
        read_only_fields = ["email", "photo_consent_at"]

    def validate_styles(self, styles: list[str]) -> list[str]:
        distinct_styles = list(dict.fromkeys(styles))
        if len(distinct_styles) < MIN_STYLE_COUNT:
            raise serializers.ValidationError(f"Pick at least {MIN_STYLE_COUNT} styles.")
        return distinct_styles


class SessionSerializer(serializers.Serializer):
    token = serializers.CharField()
    user = MeSerializer()
