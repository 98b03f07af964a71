"""Detection of a garment photo. Only workers import this module, because it imports vision's models."""

from uuid import UUID

import numpy as np
from django.db import transaction
from django.db.models import F
from PIL import Image

from twirl.catalog.selectors import list_available_products
from twirl.media.images import to_rgb_array
from twirl.media.services import load_image, store_image
from twirl.wardrobe.models import DetectionFailure, DetectionStatus, Garment, GarmentPhoto
from twirl.wardrobe.selectors import list_pending_photos
from twirl.wardrobe.services.idempotency import lock_wardrobe
from twirl.wardrobe.signals import garment_tryon_input_changed
from vision.content_check import check_content
from vision.detection.detect import GarmentDetection, detect_garment
from vision.errors import UnusablePhotoError

MAX_ATTEMPT_COUNT = 3


def run_detection(*, photo_id: UUID) -> None:
    """Detect the garment in a pending photo. After an exception the photo stays pending and is retried."""
    photos = list_pending_photos().filter(id=photo_id)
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
    _store_detection(photo, detect_garment(np.array(image), _list_known_brands(photo.user_id)))


def _list_known_brands(user_id: UUID) -> list[str]:
    own_brands = Garment.objects.filter(user_id=user_id).exclude(brand="").values_list("brand", flat=True)
    return sorted(own_brands.union(list_available_products().values_list("brand", flat=True)))


@transaction.atomic
def _store_detection(photo: GarmentPhoto, detection: GarmentDetection) -> None:
    lock_wardrobe(photo.user_id)
    photos = list_pending_photos().filter(id=photo.id)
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
    if garment := garments.first():
        garment_tryon_input_changed.send(Garment, garment_id=garment.id)
