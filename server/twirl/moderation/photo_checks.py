"""The content check of a profile photo. For workers only."""

from django.db import transaction

from twirl.media.images import to_rgb_array
from twirl.media.services import load_image
from twirl.moderation.models import PendingPhotoCheck
from twirl.moderation.notices import notify_photo_owner
from vision.content_check import check_content
from vision.errors import UnusablePhotoError


def run_photo_check(*, check: PendingPhotoCheck) -> None:
    """Delete the photo if it is flagged. After any other exception `check` stays pending and is retried."""
    try:
        check_content(to_rgb_array(load_image(check.media)))
    except UnusablePhotoError:
        with transaction.atomic():
            notify_photo_owner(check.media)
            check.media.delete()
    else:
        check.delete()
