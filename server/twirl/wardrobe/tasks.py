from datetime import timedelta
from uuid import UUID

from celery import shared_task

from twirl.core.task_queue import enqueue_on_commit, periodic_task
from twirl.wardrobe.services import maintenance


# The third retry is the one that finds MAX_ATTEMPT_COUNT failed attempts and rejects the photo.
@shared_task(autoretry_for=(Exception,), max_retries=3, retry_backoff=True, retry_jitter=False)
def detect_garment_photo(photo_id: str) -> None:
    # Imported here, so that the API process does not load vision.
    from twirl.wardrobe.services.detection import run_detection

    run_detection(photo_id=UUID(photo_id))


@periodic_task(timedelta(seconds=30))
def retry_overdue_detections() -> None:
    for photo_id in maintenance.claim_overdue_photo_ids():
        enqueue_on_commit(detect_garment_photo, str(photo_id))


@periodic_task(timedelta(hours=6))
def delete_unsaved_photos() -> None:
    maintenance.delete_unsaved_photos()
