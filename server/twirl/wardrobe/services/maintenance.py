from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from twirl.wardrobe.models import GarmentPhoto
from twirl.wardrobe.selectors import list_pending_photos
from twirl.wardrobe.services.idempotency import lock_wardrobe

DETECTION_RETRY_DELAY = timedelta(minutes=1)
# A device can lose its connection between uploading a photo and sending the garment that uses it.
UNSAVED_PHOTO_LIFETIME = timedelta(days=14)


@transaction.atomic
def claim_overdue_photo_ids() -> list[UUID]:
    """Return the ids of the pending photos whose task may have been lost, and restart their retry delay."""
    now = timezone.now()
    overdue_photos = list_pending_photos().filter(enqueued_at__lt=now - DETECTION_RETRY_DELAY)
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
