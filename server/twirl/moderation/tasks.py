from datetime import timedelta

from celery import shared_task

from twirl.accounts.models import User
from twirl.core.task_queue import periodic_task

CHECK_RETRY_INTERVAL = timedelta(minutes=2)


@shared_task(soft_time_limit=CHECK_RETRY_INTERVAL.seconds)
def check_profile_photo(user_id: str) -> None:
    # Imported here so that the API process does not load the classifier's runtime.
    from twirl.moderation.photo_checks import run_photo_check

    user = User.objects.select_related("profile_photo").filter(id=user_id, is_photo_check_pending=True).first()
    if user and user.profile_photo:
        run_photo_check(photo=user.profile_photo)


@periodic_task(CHECK_RETRY_INTERVAL)
def enqueue_pending_photo_checks() -> None:
    for user_id in User.objects.filter(is_photo_check_pending=True).values_list("id", flat=True):
        check_profile_photo.delay(str(user_id))
