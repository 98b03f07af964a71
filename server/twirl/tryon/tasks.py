"""The tasks import the engine in their bodies, so that the API process never loads it."""

from contextlib import suppress
from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from twirl.catalog.models import Product
from twirl.core.task_queue import periodic_task
from twirl.media.tasks import UNATTACHED_UPLOAD_LIFETIME
from twirl.tryon.limits import AVATAR_ANALYSIS_TIMEOUT, JOB_TIMEOUT
from twirl.tryon.models import UNFINISHED_STATUSES, Avatar, AvatarStatus, DailyUsage, TryOnJob, TryOnPhoto
from twirl.tryon.selectors import prefetch_job_details
from twirl.tryon.services.avatars import reject_avatar
from twirl.tryon.services.jobs import fail_overdue_jobs
from vision.errors import UnusablePhotoError

# Work without progress for this long is assumed to be lost by the broker or a worker.
STALL_INTERVAL = timedelta(seconds=20)


@shared_task(soft_time_limit=JOB_TIMEOUT.seconds)
def render_job(job_id: str) -> None:
    from twirl.tryon.services.rendering import process_job

    jobs = TryOnJob.objects.filter(id=job_id, status__in=UNFINISHED_STATUSES)
    fail_overdue_jobs(jobs)
    if job := prefetch_job_details(jobs).first():
        process_job(job)


@shared_task(soft_time_limit=JOB_TIMEOUT.seconds)
def analyze_avatar(avatar_id: str) -> None:
    from twirl.tryon.services.rendering import process_avatar

    if avatar := Avatar.objects.filter(id=avatar_id, status=AvatarStatus.PENDING).first():
        process_avatar(avatar)


@shared_task(soft_time_limit=JOB_TIMEOUT.seconds)
def analyze_product(product_id: str) -> None:
    """Store a product's analysis ahead of its first try-on, which would otherwise compute it."""
    from twirl.tryon.services.analyses import load_garment_analysis

    product = Product.objects.filter(id=product_id).first()
    if product and product.cutout:
        # The first job with this product reports the reason to its user.
        with suppress(UnusablePhotoError):
            load_garment_analysis(product.cutout, product.category, product.tryon_overrides)


@periodic_task(timedelta(seconds=5))
def recover_stalled_jobs() -> None:
    fail_overdue_jobs(TryOnJob.objects.all())
    now = timezone.now()
    for job in TryOnJob.objects.filter(status__in=UNFINISHED_STATUSES, updated_at__lt=now - STALL_INTERVAL):
        TryOnJob.objects.filter(id=job.id).update(updated_at=now)
        render_job.delay(str(job.id))


@periodic_task(STALL_INTERVAL)
def recover_stalled_avatars() -> None:
    now = timezone.now()
    for avatar in Avatar.objects.filter(status=AvatarStatus.PENDING, created_at__lt=now - STALL_INTERVAL):
        if avatar.created_at < now - AVATAR_ANALYSIS_TIMEOUT:
            reject_avatar(avatar_id=avatar.id, reason=None)
        else:
            analyze_avatar.delay(str(avatar.id))


@periodic_task(timedelta(hours=1))
def delete_unused_photos() -> None:
    TryOnPhoto.objects.filter(items=None, created_at__lt=timezone.now() - UNATTACHED_UPLOAD_LIFETIME).delete()


@periodic_task(timedelta(hours=1))
def delete_past_usage() -> None:
    DailyUsage.objects.filter(date__lt=timezone.now().date()).delete()
