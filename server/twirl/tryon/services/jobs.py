"""A job's life cycle. A transition requires an unfinished job, so duplicate or late tasks have no effect."""

import secrets
from collections.abc import Sequence
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone
from PIL import Image

from twirl.accounts.models import User
from twirl.accounts.realtime import emit_to_users
from twirl.looks.models import Look
from twirl.looks.selectors import list_visible_looks
from twirl.looks.services.interactions import record_try_on
from twirl.media.services import store_image
from twirl.tryon.errors import TIMEOUT_MESSAGE, AvatarNotReadyError
from twirl.tryon.events import TRYON_UPDATE
from twirl.tryon.limits import JOB_TIMEOUT
from twirl.tryon.models import UNFINISHED_STATUSES, AvatarStatus, TryOnItem, TryOnJob, TryOnStage, TryOnStatus
from twirl.tryon.selectors import prefetch_job_details
from twirl.tryon.services.quota import charge_quota, refund_quota
from twirl.tryon.services.selection import PhotoSelection, build_items


@transaction.atomic
def create_job(
    *,
    user: User,
    avatar_id: UUID,
    pose: str,
    background: str,
    lighting: str,
    product_ids: Sequence[UUID] = (),
    garment_ids: Sequence[UUID] = (),
    photos: Sequence[PhotoSelection] = (),
    look_id: UUID | None = None,
    seed: int | None = None,
) -> TryOnJob:
    items = build_items(user, product_ids, garment_ids, photos)
    avatar = get_object_or_404(user.avatars, id=avatar_id)
    if avatar.status != AvatarStatus.READY:
        raise AvatarNotReadyError
    job = TryOnJob.objects.create(
        user=user,
        avatar=avatar,
        look=_find_source_look(user, look_id, product_ids) if look_id else None,
        pose=pose,
        background=background,
        lighting=lighting,
        seed=secrets.randbits(31) if seed is None else seed,
    )
    charge_quota(job)
    for item in items:
        item.job = job
    TryOnItem.objects.bulk_create(items)
    return job


def set_stage(*, job: TryOnJob, stage: str) -> None:
    """Store and emit the progress of `job`. It runs inside the render, so it does not reload the job."""
    job.status, job.stage, job.updated_at = TryOnStatus.RUNNING, stage, timezone.now()
    unfinished_jobs = TryOnJob.objects.filter(id=job.id, status__in=UNFINISHED_STATUSES)
    if unfinished_jobs.update(status=job.status, stage=job.stage, updated_at=job.updated_at):
        emit_to_users(TRYON_UPDATE, job, [job.user_id])


@transaction.atomic
def complete_job(*, job_id: UUID, image: Image.Image) -> None:
    fail_overdue_jobs(TryOnJob.objects.filter(id=job_id))
    if job := _lock_unfinished_job(job_id):
        job.result = store_image(image, owner_id=job.user_id, is_ai_generated=True)
        job.status = TryOnStatus.DONE
        job.stage = TryOnStage.DONE
        _save_and_emit(job)
        if job.look_id:
            record_try_on(look_id=job.look_id, user=job.user)


@transaction.atomic
def fail_job(*, job_id: UUID, message: str, status: str = TryOnStatus.FAILED) -> None:
    """End the job without a result, and refund it."""
    if job := _lock_unfinished_job(job_id):
        job.status = status
        job.error = message
        _save_and_emit(job)
        refund_quota(job)


def fail_overdue_jobs(jobs: QuerySet[TryOnJob]) -> None:
    for job in jobs.filter(status__in=UNFINISHED_STATUSES, created_at__lt=timezone.now() - JOB_TIMEOUT):
        fail_job(job_id=job.id, message=TIMEOUT_MESSAGE)


def _find_source_look(user: User, look_id: UUID, product_ids: Sequence[UUID]) -> Look | None:
    """Return the look, unless the user has since replaced all of its products or can no longer see it."""
    return list_visible_looks(user).filter(id=look_id, tags__product_id__in=product_ids).first()


def _lock_unfinished_job(job_id: UUID) -> TryOnJob | None:
    jobs = TryOnJob.objects.select_for_update(of=["self"]).filter(id=job_id, status__in=UNFINISHED_STATUSES)
    return prefetch_job_details(jobs).first()


def _save_and_emit(job: TryOnJob) -> None:
    job.save()
    emit_to_users(TRYON_UPDATE, job, [job.user_id])
