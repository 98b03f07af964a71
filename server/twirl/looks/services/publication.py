"""The content check that every look passes before other users can see it."""

from uuid import UUID

from django.db import transaction

from twirl.accounts.models import NotificationKind
from twirl.looks.models import Look, LookMedia, LookStatus
from twirl.media.images import to_rgb_array
from twirl.media.models import Media, MediaKind, MediaStatus
from twirl.media.services import load_image
from twirl.media.video_services import load_video_frames
from twirl.notifications.services import send_notification
from vision.content_check import check_content
from vision.errors import UnusablePhotoError

FAILURE_MESSAGES = {
    LookStatus.REJECTED: "It seems to show something that isn't allowed on Twirl.",
    LookStatus.FAILED: "We couldn't process it. Please try posting it again.",
}


def check_look_media(*, look_id: UUID | str) -> None:
    """Publish or reject a pending look. No row is locked during the check, so its author can still edit it."""
    items = LookMedia.objects.filter(look_id=look_id, look__status=LookStatus.PENDING).select_related("media")
    media_list = [item.media for item in items]
    if not media_list or any(media.status == MediaStatus.PROCESSING for media in media_list):
        return
    save_check_result(look_id, _determine_status(media_list))


def _determine_status(media_list: list[Media]) -> LookStatus:
    if any(media.status == MediaStatus.FAILED for media in media_list):
        return LookStatus.FAILED
    try:
        for media in media_list:
            for image in load_video_frames(media) if media.kind == MediaKind.VIDEO else [load_image(media)]:
                check_content(to_rgb_array(image))
    except UnusablePhotoError:
        return LookStatus.REJECTED
    return LookStatus.PUBLISHED


@transaction.atomic
def save_check_result(look_id: UUID | str, status: LookStatus) -> None:
    look = Look.objects.select_for_update(no_key=True).filter(id=look_id, status=LookStatus.PENDING).first()
    if look is None:
        return
    look.status = status
    look.save()
    if status in FAILURE_MESSAGES:
        send_notification(
            user=look.author,
            kind=NotificationKind.ACCOUNT,
            idempotency_key=f"look-not-published:{look.id}",
            title="Your look wasn't posted",
            body=FAILURE_MESSAGES[status],
            link=f"/looks/{look.id}",
        )
