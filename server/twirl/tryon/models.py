from django.db import models
from django.db.models import Q

from twirl.accounts.models import User
from twirl.catalog.models import Product
from twirl.core.models import BaseModel, build_choices
from twirl.looks.models import Look
from twirl.media.models import Media, cascade_to_media
from twirl.wardrobe.models import Garment
from vision.errors import RejectionReason
from vision.labels import Category
from vision.presets import Background, Lighting, Pose


class AvatarStatus(models.TextChoices):
    PENDING = "pending"
    READY = "ready"
    REJECTED = "rejected"


class TryOnStatus(models.TextChoices):
    QUEUED = "queued"
    RUNNING = "running"
    DONE = "done"
    FAILED = "failed"
    BLOCKED = "blocked"


UNFINISHED_STATUSES = [TryOnStatus.QUEUED, TryOnStatus.RUNNING]


class TryOnStage(models.TextChoices):
    """In execution order. POSING to LIGHTING are the engine's RenderStage values."""

    QUEUED = "queued"
    PREPARING = "preparing"
    POSING = "posing"
    WARPING = "warping"
    SHADING = "shading"
    LIGHTING = "lighting"
    DONE = "done"


class TryOnSource(models.TextChoices):
    PRODUCT = "product"
    GARMENT = "garment"
    PHOTO = "photo"


class Avatar(BaseModel):
    user = models.ForeignKey(User, models.CASCADE, related_name="avatars")
    name = models.CharField(max_length=40)
    photo = models.OneToOneField(Media, models.RESTRICT, related_name="+")
    # The photo in the framing of a result, for comparison with it.
    framed_photo = models.OneToOneField(Media, models.SET_NULL, null=True, related_name="+")
    is_self = models.BooleanField()
    consent_given = models.BooleanField(default=False)
    status = models.CharField(choices=AvatarStatus, default=AvatarStatus.PENDING)
    # Null on a rejected avatar when the analysis itself failed.
    rejection_reason = models.CharField(choices=build_choices(RejectionReason), null=True)

    class Meta:
        constraints = [
            models.CheckConstraint(condition=Q(is_self=True) | Q(consent_given=True), name="avatar_has_consent")
        ]
        indexes = [models.Index(fields=["created_at"], condition=Q(status="pending"), name="avatar_pending")]

    def __str__(self) -> str:
        return f"avatar {self.id}"


class TryOnPhoto(BaseModel):
    """An uploaded garment photo that is not in the wardrobe. Its id is the upload's, so later jobs can reuse it."""

    user = models.ForeignKey(User, models.CASCADE, related_name="tryon_photos")
    media = models.OneToOneField(Media, models.RESTRICT, related_name="+")

    def __str__(self) -> str:
        return f"try-on photo {self.id}"


class TryOnJob(BaseModel):
    user = models.ForeignKey(User, models.CASCADE, related_name="tryon_jobs", db_index=False)
    avatar = models.ForeignKey(Avatar, models.CASCADE, related_name="jobs")
    look = models.ForeignKey(Look, models.SET_NULL, null=True, related_name="+")
    pose = models.CharField(choices=build_choices(Pose))
    background = models.CharField(choices=build_choices(Background))
    lighting = models.CharField(choices=build_choices(Lighting))
    seed = models.PositiveIntegerField()
    status = models.CharField(choices=TryOnStatus, default=TryOnStatus.QUEUED)
    stage = models.CharField(choices=TryOnStage, default=TryOnStage.QUEUED)
    result = models.OneToOneField(Media, models.SET_NULL, null=True, related_name="+")
    error = models.CharField(null=True, help_text="Text for the user.")
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        verbose_name = "try-on job"
        indexes = [
            models.Index(fields=["user", "-created_at"], name="tryon_job_by_user"),
            models.Index(
                fields=["created_at"], condition=Q(status__in=UNFINISHED_STATUSES), name="tryon_job_unfinished"
            ),
        ]

    def __str__(self) -> str:
        return f"try-on job {self.id}"


class TryOnItem(models.Model):
    """One garment of a job. The foreign key that `source` names is the one that is set."""

    job = models.ForeignKey(TryOnJob, models.CASCADE, related_name="items")
    source = models.CharField(choices=TryOnSource)
    category = models.CharField(choices=build_choices(Category))
    product = models.ForeignKey(Product, models.CASCADE, null=True, related_name="+")
    garment = models.ForeignKey(Garment, models.CASCADE, null=True, related_name="+")
    photo = models.ForeignKey(TryOnPhoto, models.CASCADE, null=True, related_name="items")

    class Meta:
        ordering = ["id"]

    def __str__(self) -> str:
        return f"{self.category} of job {self.job_id}"

    @property
    def title(self) -> str:
        titled_source = self.product or self.garment
        return titled_source.title if titled_source else "Your photo"


class DailyUsage(models.Model):
    """A user's job count on one UTC day. It is separate from the jobs, so that deleting one refunds nothing."""

    user = models.ForeignKey(User, models.CASCADE, related_name="tryon_usage")
    date = models.DateField()
    job_count = models.PositiveSmallIntegerField(default=0)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "date"], name="daily_usage_unique")]

    def __str__(self) -> str:
        return f"{self.job_count} jobs on {self.date}"


class StoredAnalysis(models.Model):
    """The engine's analysis of the photo in `source`. `key` holds its format version and parameters."""

    source = models.ForeignKey(Media, models.CASCADE, related_name="+")
    key = models.CharField()
    data = models.OneToOneField(Media, models.RESTRICT, related_name="+")

    class Meta:
        constraints = [models.UniqueConstraint(fields=["source", "key"], name="stored_analysis_unique")]

    def __str__(self) -> str:
        return f"{self.key} of media {self.source_id}"


class PhotoFlag(models.Model):
    """A moderator's decision that a photo cannot be used for try-on."""

    media = models.OneToOneField(Media, models.CASCADE, primary_key=True, related_name="+")

    def __str__(self) -> str:
        return f"flag on media {self.media_id}"


cascade_to_media(Avatar, "photo", "framed_photo")
cascade_to_media(TryOnPhoto, "media")
cascade_to_media(TryOnJob, "result")
cascade_to_media(StoredAnalysis, "data")
