from django.db import models

from twirl.accounts.models import User
from twirl.core.models import BaseModel
from twirl.media.models import Media, cascade_to_media


class DataExportStatus(models.TextChoices):
    PREPARING = "preparing"
    READY = "ready"
    FAILED = "failed"


class DataExport(BaseModel):
    """A user's latest request for a copy of their data."""

    user = models.OneToOneField(User, models.CASCADE, related_name="+")
    status = models.CharField(choices=DataExportStatus, default=DataExportStatus.PREPARING)
    archive = models.OneToOneField(Media, models.SET_NULL, null=True, related_name="+")
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"data export {self.id}"


class PendingDirectoryDeletion(BaseModel):
    """An erased user's storage directory. It can hold files without a Media row, left by a rolled-back transaction."""

    directory = models.CharField()

    def __str__(self) -> str:
        return self.directory


cascade_to_media(DataExport, "archive")
