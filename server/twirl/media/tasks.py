from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from twirl.core.task_queue import periodic_task
from twirl.media import files, video_services
from twirl.media.models import Media, MediaStatus, PendingFileDeletion

UNATTACHED_UPLOAD_LIFETIME = timedelta(days=1)
TRANSCODE_TIMEOUT = timedelta(minutes=10)
TRANSCODE_RETRY_PERIOD = timedelta(hours=6)


@shared_task
def delete_files(deletion_ids: list[int]) -> None:
    files.delete_files(PendingFileDeletion.objects.filter(id__in=deletion_ids))


@periodic_task(timedelta(minutes=10))
def delete_pending_files() -> None:
    files.delete_pending_files()


@periodic_task(timedelta(hours=1))
def delete_unattached_uploads() -> None:
    Media.objects.filter(is_attached=False, created_at__lt=timezone.now() - UNATTACHED_UPLOAD_LIFETIME).delete()


@shared_task(soft_time_limit=TRANSCODE_TIMEOUT.seconds)
def transcode_video(media_id: str) -> None:
    video_services.transcode_video(media_id=media_id)


@periodic_task(TRANSCODE_TIMEOUT)
def enqueue_overdue_transcodes() -> None:
    videos = Media.objects.filter(status=MediaStatus.PROCESSING)
    videos.filter(created_at__lt=timezone.now() - TRANSCODE_RETRY_PERIOD).update(status=MediaStatus.FAILED)
    for media in videos.filter(created_at__lt=timezone.now() - TRANSCODE_TIMEOUT):
        transcode_video.delay(str(media.id))
