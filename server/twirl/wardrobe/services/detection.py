"""The worker's side of a garment photo: cut-out, detected fields, retries and expiry."""

from datetime import timedelta
from typing import Any
from uuid import UUID

import numpy as np
from django.db import transaction
from django.db.models import F, QuerySet
from django.utils import timezone
from PIL import Image

from twirl.catalog.selectors import list_available_products
from twirl.media.images import to_rgb_array
from twirl.media.services import load_image, store_image
from twirl.wardrobe.models import DetectionFailure, DetectionStatus, Garment, GarmentPhoto
from twirl.wardrobe.services.idempotency import lock_wardrobe
from vision.content_check import check_content
from vision.errors import UnusablePhotoError

MAX_ATTEMPT_COUNT = 3
DETECTION_RETRY_DELAY = timedelta(minutes=1)
UNSAVED_PHOTO_LIFETIME = timedelta(days=1)


def run_detection(*, photo_id: UUID) -> None:
    """Detect the garment in a pending photo. After an exception the photo stays pending and is retried."""
    photos = _list_pending_photos().filter(id=photo_id)
    photo = photos.select_related("original").first()
    if photo is None:
        return
    if photo.attempt_count >= MAX_ATTEMPT_COUNT:
        photos.update(status=DetectionStatus.REJECTED, reason=DetectionFailure.PROCESSING_ERROR)
        return
    # Counted first, so that a photo that crashes the worker is not retried forever.
    photos.update(attempt_count=F("attempt_count") + 1)
    image = load_image(photo.original)
    try:
        check_content(to_rgb_array(image))
    except UnusablePhotoError:
        photos.update(status=DetectionStatus.REJECTED, reason=DetectionFailure.FLAGGED_CONTENT)
        return
    from vision.detection.detect import detect_garment

    _store_detection(photo, detect_garment(np.array(image), _list_known_brands(photo.user_id)))


@transaction.atomic
def claim_overdue_photo_ids() -> list[UUID]:
    """Return the ids of the pending photos whose task may have been lost, and restart their retry delay."""
    now = timezone.now()
    overdue_photos = _list_pending_photos().filter(enqueued_at__lt=now - DETECTION_RETRY_DELAY)
    photo_ids = list(overdue_photos.select_for_update(skip_locked=True).values_list("id", flat=True))
    GarmentPhoto.objects.filter(id__in=photo_ids).update(enqueued_at=now)
    return photo_ids


def delete_unsaved_photos() -> None:
    expired_photos = GarmentPhoto.objects.filter(garment=None, created_at__lt=timezone.now() - UNSAVED_PHOTO_LIFETIME)
    for user_id in expired_photos.values_list("user_id", flat=True).distinct():
        # The lock keeps the deletion from cascading to a garment that is being saved with one of the photos.
        with transaction.atomic():
            lock_wardrobe(user_id)
            expired_photos.filter(user_id=user_id).delete()


def _list_pending_photos() -> QuerySet[GarmentPhoto]:
    return GarmentPhoto.objects.filter(status=DetectionStatus.PENDING)


def _list_known_brands(user_id: UUID) -> list[str]:
    own_brands = Garment.objects.filter(user_id=user_id).exclude(brand="").values_list("brand", flat=True)
    return sorted(own_brands.union(list_available_products().values_list("brand", flat=True)))


@transaction.atomic
def _store_detection(photo: GarmentPhoto, detection: Any) -> None:
    lock_wardrobe(photo.user_id)
    photos = _list_pending_photos().filter(id=photo.id)
    if not photos.exists():
        return
    if detection.cutout is None and detection.category is None:
        photos.update(status=DetectionStatus.REJECTED, reason=DetectionFailure.NO_GARMENT)
        return
    if detection.cutout is not None:
        photos.update(cutout=store_image(Image.fromarray(detection.cutout), owner_id=photo.user_id))
    brand = detection.brand or ""
    photos.update(
        status=DetectionStatus.READY,
        category=detection.category,
        colour=detection.colour,
        season=detection.season,
        brand=brand,
    )
    # A garment that was saved in the meantime keeps every value that the user entered.
    garments = Garment.objects.filter(photo=photo)
    garments.filter(colour=None).update(colour=detection.colour)
    garments.filter(season=None).update(season=detection.season)
    garments.filter(brand="").update(brand=brand)
