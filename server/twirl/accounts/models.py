import secrets
from typing import Any, ClassVar

from django.contrib.auth.models import AbstractBaseUser, BaseUserManager, PermissionsMixin
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import F, Q

from twirl.core.models import BaseModel
from twirl.core.money import CURRENCY
from twirl.core.search_text import (
    build_full_text_index,
    build_search_text_field,
    build_search_vector_field,
    build_trigram_index,
    join_search_text,
)
from twirl.media.models import Media

MAX_HANDLE_LENGTH = 24
USER_SEARCH_TEXT = join_search_text("handle", "display_name")


class Visibility(models.TextChoices):
    PUBLIC = "public"
    FOLLOWERS = "followers"
    PRIVATE = "private"


class Style(models.TextChoices):
    MINIMALIST = "minimalist"
    STREETWEAR = "streetwear"
    BOHO = "boho"
    SPORTY = "sporty"
    CLASSIC = "classic"
    ROMANTIC = "romantic"


class OnboardingStep(models.TextChoices):
    PROFILE = "profile"
    STYLES = "styles"
    BRANDS = "brands"
    PRICE = "price"
    AVATAR = "avatar"
    DONE = "done"


class FollowStatus(models.TextChoices):
    NONE = "none"
    REQUESTED = "requested"
    FOLLOWING = "following"


class NotificationKind(models.TextChoices):
    PRICE_DROP = "price_drop"
    BACK_IN_STOCK = "back_in_stock"
    DROP = "drop"
    SOCIAL = "social"
    FOLDER = "folder"
    ORDER = "order"
    EARNINGS = "earnings"
    ACCOUNT = "account"


def generate_handle() -> str:
    """Return a temporary handle, which onboarding replaces. It reveals nothing of the email address."""
    return f"user_{secrets.token_hex(6)}"


class UserManager(BaseUserManager["User"]):
    def create_superuser(self, email: str, password: str, **fields: Any) -> "User":
        user = self.model(
            email=email.lower(), is_staff=True, is_superuser=True, profile_visibility=Visibility.PRIVATE, **fields
        )
        user.set_password(password)
        user.save()
        return user


class User(BaseModel, AbstractBaseUser, PermissionsMixin):
    """A shopper signs in with an emailed code. Only back-office staff have a password."""

    email = models.EmailField(unique=True)
    handle = models.CharField(max_length=MAX_HANDLE_LENGTH, unique=True, default=generate_handle)
    display_name = models.CharField(max_length=60, blank=True)
    bio = models.CharField(max_length=160, blank=True)
    profile_photo = models.OneToOneField(Media, models.SET_NULL, null=True, blank=True, related_name="+")
    # Until the content check has passed, the profile photo is served only to its owner.
    is_photo_check_pending = models.BooleanField(default=False, db_default=False)
    profile_visibility = models.CharField(choices=Visibility, default=Visibility.PUBLIC)
    wardrobe_visibility = models.CharField(choices=Visibility, default=Visibility.PRIVATE)
    styles = ArrayField(models.CharField(choices=Style), default=list, blank=True)
    brands = ArrayField(models.CharField(max_length=80), default=list, blank=True)
    price_min = models.PositiveIntegerField(default=0)
    price_max = models.PositiveIntegerField(default=30_000)
    currency = models.CharField(default=CURRENCY, editable=False)
    onboarding_step = models.CharField(choices=OnboardingStep, default=OnboardingStep.PROFILE)
    muted_notification_kinds = ArrayField(models.CharField(choices=NotificationKind), default=list, blank=True)
    photo_consent_at = models.DateTimeField(null=True, blank=True, help_text="Consent to body-photo processing.")
    is_staff = models.BooleanField(default=False)
    # False for a suspended or deleted account, which cannot sign in and is visible to nobody.
    is_active = models.BooleanField(default=True)
    deleted_at = models.DateTimeField(null=True, blank=True)
    search_text = build_search_text_field(USER_SEARCH_TEXT)
    search_vector = build_search_vector_field(USER_SEARCH_TEXT)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"

    class Meta:
        constraints = [models.CheckConstraint(condition=Q(price_min__lte=F("price_max")), name="user_price_range")]
        indexes = [
            models.Index(fields=["-created_at"], name="user_search_sample"),
            # The feed checks every followee against this, instead of reading their rows.
            models.Index(fields=["id"], condition=Q(profile_visibility="private"), name="user_private_profile"),
            models.Index(fields=["id"], condition=Q(is_photo_check_pending=True), name="user_photo_check_pending"),
            build_full_text_index("user_search_words"),
            build_trigram_index("user_search_trigrams"),
        ]

    def __str__(self) -> str:
        return f"@{self.handle}"


class SignInCode(BaseModel):
    email = models.EmailField(db_index=True)
    code_hash = models.CharField()
    attempt_count = models.PositiveSmallIntegerField(default=0)
    is_used = models.BooleanField(default=False)

    def __str__(self) -> str:
        return f"sign-in code {self.id}"


class DeviceToken(BaseModel):
    """One device's session. Deleting the row revokes it."""

    user = models.ForeignKey(User, models.CASCADE, related_name="device_tokens")
    token_hash = models.CharField(unique=True)

    def __str__(self) -> str:
        return f"device token {self.id}"


class SocketConnection(models.Model):
    """An open Socket.IO connection, recorded so that any process can close it when its token is revoked."""

    socket_id = models.CharField(primary_key=True)
    device_token = models.ForeignKey(DeviceToken, models.CASCADE, related_name="socket_connections")

    def __str__(self) -> str:
        return self.socket_id


class Follow(BaseModel):
    follower = models.ForeignKey(User, models.CASCADE, related_name="outgoing_follows")
    followee = models.ForeignKey(User, models.CASCADE, related_name="incoming_follows")
    # False while the request awaits the followee's approval; such a row grants no access.
    is_approved = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["follower", "followee"], name="follow_unique"),
            models.CheckConstraint(condition=~Q(follower=F("followee")), name="follow_not_self"),
        ]
        indexes = [
            models.Index(fields=["followee", "is_approved", "-created_at"], name="follow_by_followee"),
            # Makes the visibility filter's subquery cheap. The planner otherwise avoids it by scanning all users.
            models.Index(fields=["follower", "followee"], condition=Q(is_approved=True), name="follow_approved"),
        ]

    def __str__(self) -> str:
        return f"{self.follower_id} follows {self.followee_id}"


class Block(BaseModel):
    blocker = models.ForeignKey(User, models.CASCADE, related_name="outgoing_blocks")
    blocked = models.ForeignKey(User, models.CASCADE, related_name="incoming_blocks")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["blocker", "blocked"], name="block_unique"),
            models.CheckConstraint(condition=~Q(blocker=F("blocked")), name="block_not_self"),
        ]

    def __str__(self) -> str:
        return f"{self.blocker_id} blocks {self.blocked_id}"
