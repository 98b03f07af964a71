import io
import logging
from collections.abc import Iterator
from tempfile import NamedTemporaryFile, TemporaryFile
from typing import IO
from uuid import UUID

import av
from celery.exceptions import SoftTimeLimitExceeded
from django.db import transaction
from PIL import Image

from twirl.media.files import read_file, save_file
from twirl.media.images import encode_list_size
from twirl.media.models import Media, MediaKind, MediaStatus, PendingFileDeletion
from twirl.media.signals import video_processed
from twirl.media.videos import copy_without_metadata, sample_frames, transcode_to_h264

logger = logging.getLogger(__name__)

FRAME_SAMPLE_INTERVAL_SECONDS = 2


def upload_video(file: IO[bytes], *, owner_id: UUID) -> Media:
    """Store `file` without its metadata, and its poster. It is served only after `transcode_video`."""
    with TemporaryFile() as copy:
        poster = copy_without_metadata(file, copy)
        copy.seek(0)
        return Media.objects.create(
            owner_id=owner_id,
            kind=MediaKind.VIDEO,
            status=MediaStatus.PROCESSING,
            content_type="video/mp4",
            file_name=save_file(copy, owner_id=owner_id),
            thumbnail_name=save_file(io.BytesIO(encode_list_size(poster)), owner_id=owner_id),
            byte_count=copy.tell(),
            width=poster.width,
            height=poster.height,
            is_attached=False,
        )


def transcode_video(*, media_id: UUID | str) -> None:
    """Replace an uploaded video with its H.264 version. No row is locked meanwhile, so a look can claim it."""
    pending_media = Media.objects.filter(id=media_id, status=MediaStatus.PROCESSING)
    media = pending_media.first()
    if media is None:
        return
    with NamedTemporaryFile() as output:
        try:
            transcode_to_h264(io.BytesIO(read_file(media.file_name)), output.name)
            status = MediaStatus.READY
        except (av.FFmpegError, SoftTimeLimitExceeded, ValueError):
            logger.exception("transcoding of media %s failed", media_id)
            status = MediaStatus.FAILED
        with transaction.atomic():
            if locked_media := pending_media.select_for_update().first():
                _replace_file(locked_media, output, status)


def load_video_frames(media: Media) -> Iterator[Image.Image]:
    return sample_frames(io.BytesIO(read_file(media.file_name)), FRAME_SAMPLE_INTERVAL_SECONDS)


def _replace_file(media: Media, content: IO[bytes], status: MediaStatus) -> None:
    PendingFileDeletion.objects.create(file_name=media.file_name)
    media.file_name = save_file(content, owner_id=media.owner_id)
    media.byte_count = content.tell()
    media.status = status
    media.save()
    video_processed.send(Media, media=media)
