"""The content check of a profile photo. For workers only."""

from django.db import transaction

from twirl.accounts.models import User
from twirl.accounts.services.profile import update_profile
from twirl.media.images import to_rgb_array
from twirl.media.models import Media
from twirl.media.services import load_image
from twirl.moderation.notices import notify_photo_owner
from vision.content_check import check_content
from vision.errors import UnusablePhotoError


def run_photo_check(*, photo: Media) -> None:
    """Publish `photo`, or delete it if it is flagged. After any other exception it stays pending and is retried."""
    # Empty if the photo is replaced during the check.
    owners = User.objects.filter(profile_photo=photo)
    try:
        check_content(to_rgb_array(load_image(photo)))
    except UnusablePhotoError:
        with transaction.atomic():
            if owner := owners.select_for_update(no_key=True).first():
                notify_photo_owner(owner)
                update_profile(user=owner, changes={"avatar_media_id": None})
    else:
        owners.update(is_photo_check_pending=False)
