"""Execution of avatar analyses and try-on jobs. For workers only."""

import logging

from celery.exceptions import SoftTimeLimitExceeded
from django.db import OperationalError
from PIL import Image

from twirl.media.errors import StorageUnavailableError
from twirl.tryon.errors import GARMENT_DELETED_MESSAGE, REJECTION_MESSAGES, RENDER_FAILED_MESSAGE
from twirl.tryon.models import Avatar, TryOnItem, TryOnJob, TryOnStage, TryOnStatus
from twirl.tryon.selectors import get_item_media
from twirl.tryon.services.analyses import load_avatar_analysis, load_garment_analysis
from twirl.tryon.services.avatars import accept_avatar, reject_avatar
from twirl.tryon.services.jobs import complete_job, fail_job, set_stage
from vision.errors import RejectionReason, UnusablePhotoError
from vision.garment.analysis import GarmentAnalysis
from vision.presets import Background, Lighting, Pose, RenderOptions
from vision.render.pipeline import render_tryon

logger = logging.getLogger(__name__)


class UnusableItemError(Exception):
    """Its message is text for the user."""


def process_avatar(avatar: Avatar) -> None:
    """Accept or reject `avatar`. During an outage or overload it stays pending, and is retried until its timeout."""
    try:
        load_avatar_analysis(avatar)
    except UnusablePhotoError as error:
        reject_avatar(avatar_id=avatar.id, reason=error.reason)
    except (OperationalError, SoftTimeLimitExceeded, StorageUnavailableError):
        raise
    except Exception:
        # The analysis is deterministic, so a retry would fail again.
        logger.exception("analysis of avatar %s failed", avatar.id)
        reject_avatar(avatar_id=avatar.id, reason=None)
    else:
        accept_avatar(avatar_id=avatar.id)


def process_job(job: TryOnJob) -> None:
    try:
        complete_job(job_id=job.id, image=_render_job(job))
    except UnusableItemError as error:
        fail_job(job_id=job.id, message=str(error))
    except UnusablePhotoError as error:
        status = TryOnStatus.BLOCKED if error.reason == RejectionReason.FLAGGED_CONTENT else TryOnStatus.FAILED
        fail_job(job_id=job.id, message=REJECTION_MESSAGES[error.reason], status=status)
    except OperationalError:
        # The database connection was lost. The job stays unfinished, so recover_stalled_jobs runs it again.
        raise
    except Exception:
        # The user is waiting, so any other failure ends the job now instead of at its timeout.
        logger.exception("try-on job %s failed", job.id)
        fail_job(job_id=job.id, message=RENDER_FAILED_MESSAGE)


def _render_job(job: TryOnJob) -> Image.Image:
    items = job.items.all()
    if not items:
        raise UnusableItemError(GARMENT_DELETED_MESSAGE)
    set_stage(job=job, stage=TryOnStage.PREPARING)
    pixels = render_tryon(
        load_avatar_analysis(job.avatar),
        [_load_item_analysis(item) for item in items],
        RenderOptions(Pose(job.pose), Background(job.background), Lighting(job.lighting), job.seed),
        lambda stage: set_stage(job=job, stage=stage.value),
    )
    return Image.fromarray(pixels)


def _load_item_analysis(item: TryOnItem) -> GarmentAnalysis:
    media = get_item_media(item)
    if media is None:
        raise UnusableItemError(f"{item.title} doesn't have a photo to try on yet.")
    try:
        return load_garment_analysis(item, media)
    except UnusablePhotoError as error:
        if error.reason == RejectionReason.FLAGGED_CONTENT:
            raise
        raise UnusableItemError(f"{item.title}: {REJECTION_MESSAGES[error.reason]}") from error
