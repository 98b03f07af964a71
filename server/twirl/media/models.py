from typing import Any

from django.conf import settings
from django.db import models
from django.db.models.signals import post_delete

from twirl.core.models import BaseModel


class MediaKind(models.TextChoices):
    PHOTO = "photo"
    VIDEO = "video"
    DATA = "data"


class MediaType(models.TextChoices):
    """The kinds that a user can upload."""

    PHOTO = "photo"
    VIDEO = "video"


class MediaStatus(models.TextChoices):
    """Only a video is ever not ready: it is transcoded in a worker."""

    PROCESSING = "processing"
    READY = "ready"
    FAILED = "failed"


class Media(BaseModel):
    """One stored file. A photo also has a list-sized copy, and a video a poster, in `thumbnail_name`."""

    owner = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, null=True, related_name="media")
    kind = models.CharField(choices=MediaKind)
    status = models.CharField(choices=MediaStatus, default=MediaStatus.READY)
    content_type = models.CharField()
    file_name = models.CharField()
    thumbnail_name = models.CharField(blank=True)
    byte_count = models.PositiveBigIntegerField()
    width = models.PositiveIntegerField(default=0)
    height = models.PositiveIntegerField(default=0)
    is_ai_generated = models.BooleanField(default=False)
    # False from an upload until an object claims it. Unclaimed uploads expire.
    is_attached = models.BooleanField(default=True)

    class Meta:
        verbose_name_plural = "media"
        indexes = [
            models.Index(fields=["created_at"], condition=models.Q(is_attached=False), name="media_unattached"),
            models.Index(fields=["created_at"], condition=models.Q(status="processing"), name="media_processing"),
        ]

    def __str__(self) -> str:
        return f"{self.kind} {self.id}"


class PendingFileDeletion(models.Model):
    """A stored file whose row is gone. The record outlives a storage failure, so that the deletion is retried."""

    file_name = models.CharField()

    def __str__(self) -> str:
        return self.file_name


def cascade_to_media(model: type[models.Model], *field_names: str) -> None:
    """Delete the Media rows in `field_names` whenever a `model` row is deleted, directly or by a cascade."""

    def delete_linked_media(instance: models.Model, **kwargs: Any) -> None:
        Media.objects.filter(id__in=[getattr(instance, f"{name}_id") for name in field_names]).delete()

    post_delete.connect(delete_linked_media, sender=model, weak=False)
