from datetime import timedelta

from django.utils import timezone

from twirl.core.task_queue import periodic_task
from twirl.media import files
from twirl.media.models import Media

UNATTACHED_UPLOAD_LIFETIME = timedelta(days=1)


@periodic_task(timedelta(minutes=10))
def delete_pending_files() -> None:
    files.delete_pending_files()


@periodic_task(timedelta(hours=1))
def delete_unattached_uploads() -> None:
    Media.objects.filter(is_attached=False, created_at__lt=timezone.now() - UNATTACHED_UPLOAD_LIFETIME).delete()
