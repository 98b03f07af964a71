from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from twirl.core.task_queue import periodic_task
from twirl.looks.models import Look, LookStatus

CHECK_RETRY_INTERVAL = timedelta(minutes=2)


@shared_task
def check_look_media(look_id: str) -> None:
    # Imported here so that the API process does not load the classifier's runtime.
    from twirl.looks.services import publication

    publication.check_look_media(look_id=look_id)


@periodic_task(CHECK_RETRY_INTERVAL)
def enqueue_overdue_look_checks() -> None:
    overdue_looks = Look.objects.filter(status=LookStatus.PENDING, created_at__lt=timezone.now() - CHECK_RETRY_INTERVAL)
    for look_id in overdue_looks.values_list("id", flat=True):
        check_look_media.delay(str(look_id))
