from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from twirl.core.task_queue import periodic_task
from twirl.looks.models import Look, LookStatus

CHECK_RETRY_INTERVAL = timedelta(minutes=2)
PUBLICATION_TIMEOUT = timedelta(hours=6)


@shared_task(soft_time_limit=CHECK_RETRY_INTERVAL.seconds)
def check_look_media(look_id: str) -> None:
    # Imported here so that the API process does not load the classifier's runtime.
    from twirl.looks.services import publication

    if Look.objects.filter(id=look_id, created_at__lt=timezone.now() - PUBLICATION_TIMEOUT).exists():
        publication.save_check_result(look_id, LookStatus.FAILED)
    else:
        publication.check_look_media(look_id=look_id)


@periodic_task(CHECK_RETRY_INTERVAL)
def enqueue_overdue_look_checks() -> None:
    overdue_looks = Look.objects.filter(status=LookStatus.PENDING, created_at__lt=timezone.now() - CHECK_RETRY_INTERVAL)
    for look_id in overdue_looks.values_list("id", flat=True):
        check_look_media.delay(str(look_id))
