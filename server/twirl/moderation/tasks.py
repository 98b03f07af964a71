from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from twirl.core.task_queue import periodic_task
from twirl.moderation.models import PendingPhotoCheck

CHECK_RETRY_INTERVAL = timedelta(minutes=2)


@shared_task(soft_time_limit=CHECK_RETRY_INTERVAL.seconds)
def check_profile_photo(check_id: str) -> None:
    # Imported here so that the API process does not load the classifier's runtime.
    from twirl.moderation.photo_checks import run_photo_check

    if check := PendingPhotoCheck.objects.select_related("media__owner").filter(id=check_id).first():
        run_photo_check(check=check)


@periodic_task(CHECK_RETRY_INTERVAL)
def enqueue_overdue_photo_checks() -> None:
    overdue_checks = PendingPhotoCheck.objects.filter(created_at__lt=timezone.now() - CHECK_RETRY_INTERVAL)
    for check_id in overdue_checks.values_list("id", flat=True):
        check_profile_photo.delay(str(check_id))
