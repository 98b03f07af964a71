"""The tasks import the engine in their bodies, so that the API process never loads it."""

from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from twirl.catalog.models import Product
from twirl.core.task_queue import periodic_task
from twirl.media.tasks import UNATTACHED_UPLOAD_LIFETIME
from twirl.tryon.limits import AVATAR_ANALYSIS_TIMEOUT, JOB_TIMEOUT
from twirl.tryon.models import UNFINISHED_STATUSES, Avatar, AvatarStatus, DailyUsage, TryOnJob, TryOnPhoto
from twirl.tryon.selectors import list_analyzable_garments, prefetch_job_details
from twirl.tryon.services.avatars import reject_avatar
from twirl.tryon.services.jobs import fail_overdue_jobs

# Work without progress for this long is assumed to be lost by the broker or a worker.
STALL_INTERVAL = timedelta(seconds=20)

# No attempt count limits these tasks, so a photo that crashes its worker would be redelivered forever.
precomputation_task = shared_task(soft_time_limit=JOB_TIMEOUT.seconds, reject_on_worker_lost=False)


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


@precomputation_task
def analyze_product(product_id: str) -> None:
    from twirl.tryon.services.analyses import precompute_product_analysis

    if product := Product.objects.filter(id=product_id).first():
        precompute_product_analysis(product)


@precomputation_task
def analyze_wardrobe_garment(garment_id: str) -> None:
    from twirl.tryon.services.analyses import precompute_wardrobe_analysis

    if garment := list_analyzable_garments().filter(id=garment_id).first():
        precompute_wardrobe_analysis(garment)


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
