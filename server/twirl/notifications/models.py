from django.db import models
from django.db.models import Q

from twirl.accounts.models import DeviceToken, NotificationKind, User
from twirl.core.models import BaseModel


class Notification(BaseModel):
    user = models.ForeignKey(User, models.CASCADE, related_name="notifications")
    # The user whose action caused the notification, and whom its text names.
    actor = models.ForeignKey(User, models.CASCADE, null=True, related_name="+")
    kind = models.CharField(choices=NotificationKind)
    payload = models.JSONField()
    idempotency_key = models.CharField()
    read_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "idempotency_key"], name="notification_unique_key")]
        indexes = [
            models.Index(fields=["user", "-created_at"], name="notification_by_user"),
            models.Index(fields=["user"], condition=Q(read_at=None), name="notification_unread"),
        ]

    def __str__(self) -> str:
        return f"{self.kind} notification {self.id}"


class PushToken(BaseModel):
    """A device's push registration. It ends with the device's session."""

    device_token = models.OneToOneField(DeviceToken, models.CASCADE, related_name="push_token")
    token = models.CharField(max_length=255)

    def __str__(self) -> str:
        return f"push token {self.id}"
