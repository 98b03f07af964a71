"""Wardrobe tables. Each has row-level security policies, which migration 0002_row_security defines."""

from datetime import timedelta

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from twirl.accounts.models import User
from twirl.catalog.models import Product
from twirl.core.models import BaseModel, build_choices
from twirl.media.models import Media, cascade_to_media
from vision.labels import Category, Colour, Season

MAX_TAG_LENGTH = 30
DETECTION_PROGRESS_TIMEOUT = timedelta(minutes=1)


class DetectionStatus(models.TextChoices):
    PENDING = "pending", "Detecting"
    READY = "ready", "Detected"
    REJECTED = "rejected", "Not detected"


class DetectionFailure(models.TextChoices):
    NO_GARMENT = "no_garment"
    FLAGGED_CONTENT = "flagged_content"
    PROCESSING_ERROR = "processing_error"


class GarmentSource(models.TextChoices):
    PHOTO = "photo"
    BARCODE = "barcode"
    PURCHASE = "purchase"


class OutfitItemType(models.TextChoices):
    GARMENT = "garment", "Wardrobe garment"
    PRODUCT = "product", "Shop product"


class PlanKind(models.TextChoices):
    TRIP = "trip"
    EVENT = "event"
    WORK = "work"


class GarmentPhoto(BaseModel):
    """An uploaded photo and what detection found in it. It expires unless a garment is saved with it."""

    user = models.ForeignKey(User, models.CASCADE, related_name="garment_photos")
    original = models.OneToOneField(Media, models.RESTRICT, related_name="+")
    cutout = models.OneToOneField(Media, models.SET_NULL, null=True, related_name="+")
    status = models.CharField(choices=DetectionStatus, default=DetectionStatus.PENDING)
    reason = models.CharField(choices=DetectionFailure, null=True)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    enqueued_at = models.DateTimeField(default=timezone.now)
    category = models.CharField(choices=build_choices(Category), null=True)
    colour = models.CharField(choices=build_choices(Colour), null=True)
    season = models.CharField(choices=build_choices(Season), null=True)
    brand = models.CharField(max_length=80, blank=True)

    class Meta:
        indexes = [models.Index(fields=["enqueued_at"], condition=Q(status="pending"), name="garment_photo_pending")]

    def __str__(self) -> str:
        return f"garment photo {self.id}"

    @property
    def is_detecting(self) -> bool:
        """Whether the app shows progress. An older pending photo is still detected once a worker is available."""
        return self.status == DetectionStatus.PENDING and timezone.now() < self.created_at + DETECTION_PROGRESS_TIMEOUT


class Garment(BaseModel):
    user = models.ForeignKey(User, models.CASCADE, related_name="garments", db_index=False)
    photo = models.OneToOneField(GarmentPhoto, models.CASCADE, null=True, related_name="garment")
    product = models.ForeignKey(Product, models.PROTECT, null=True, related_name="+")
    source = models.CharField(choices=GarmentSource)
    # Not a foreign key, because `orders` is a higher layer.
    order_line_id = models.UUIDField(null=True, unique=True)
    name = models.CharField(max_length=120, blank=True)
    brand = models.CharField(max_length=80, blank=True)
    category = models.CharField(choices=build_choices(Category))
    colour = models.CharField(choices=build_choices(Colour), null=True)
    season = models.CharField(choices=build_choices(Season), null=True)
    price_minor = models.PositiveIntegerField(null=True)
    tags = ArrayField(models.CharField(max_length=MAX_TAG_LENGTH), default=list, blank=True)
    # Both are aggregates of the garment's GarmentWear rows.
    wear_count = models.PositiveIntegerField(default=0)
    last_worn_at = models.DateField(null=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(photo__isnull=False) | Q(product__isnull=False), name="garment_has_image"
            )
        ]
        indexes = [models.Index(fields=["user", "-created_at", "-id"], name="garment_by_user")]

    def __str__(self) -> str:
        return self.title

    @property
    def title(self) -> str:
        noun = "bottoms" if self.category == Category.BOTTOM else self.category
        return self.name or f"{self.colour or ''} {noun}".strip().capitalize()


class Plan(BaseModel):
    user = models.ForeignKey(User, models.CASCADE, related_name="plans")
    kind = models.CharField(choices=PlanKind)
    title = models.CharField(max_length=60)
    start_date = models.DateField()
    end_date = models.DateField()
    # The packing list is the items of the plan's outfits. These garment and product ids are its ticks.
    packed_item_ids = ArrayField(models.UUIDField(), default=list, blank=True)

    class Meta:
        constraints = [models.CheckConstraint(condition=Q(start_date__lte=F("end_date")), name="plan_date_range")]

    def __str__(self) -> str:
        return self.title


class Outfit(BaseModel):
    user = models.ForeignKey(User, models.CASCADE, related_name="outfits", db_index=False)
    name = models.CharField(max_length=60, blank=True)
    plan = models.ForeignKey(Plan, models.SET_NULL, null=True, related_name="outfits")
    dates = ArrayField(models.DateField(), default=list, blank=True)
    worn_dates = ArrayField(models.DateField(), default=list, blank=True)

    class Meta:
        indexes = [models.Index(fields=["user", "-created_at", "-id"], name="outfit_by_user")]

    def __str__(self) -> str:
        return self.name or f"outfit {self.id}"


class OutfitItem(models.Model):
    outfit = models.ForeignKey(Outfit, models.CASCADE, related_name="items")
    garment = models.ForeignKey(Garment, models.CASCADE, null=True, related_name="+")
    product = models.ForeignKey(Product, models.CASCADE, null=True, related_name="+")
    index = models.PositiveSmallIntegerField(help_text="Stacking order, from the back.")
    x = models.FloatField(help_text="Centre, as a fraction of the canvas width.")
    y = models.FloatField(help_text="Centre, as a fraction of the canvas height.")
    size = models.FloatField(help_text="Side of the item's square, as a fraction of the canvas width.")
    rotation = models.FloatField(default=0, help_text="Degrees, clockwise.")

    class Meta:
        ordering = ["index"]
        constraints = [
            models.CheckConstraint(
                condition=Q(garment__isnull=True) ^ Q(product__isnull=True), name="outfit_item_has_one_reference"
            )
        ]

    def __str__(self) -> str:
        return f"item {self.index} of outfit {self.outfit_id}"


class GarmentWear(models.Model):
    """One wear of a garment. It outlives edits to its outfit and the outfit's deletion."""

    garment = models.ForeignKey(Garment, models.CASCADE, related_name="wears", db_index=False)
    outfit = models.ForeignKey(Outfit, models.SET_NULL, null=True, related_name="wears")
    date = models.DateField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["garment", "outfit", "date"], name="garment_wear_unique")]

    def __str__(self) -> str:
        return f"wear of garment {self.garment_id} on {self.date}"


cascade_to_media(GarmentPhoto, "original", "cutout")
