from typing import Any

from django.dispatch import receiver

from twirl.accounts.signals import profile_photo_changed
from twirl.core.task_queue import enqueue_on_commit
from twirl.media.models import Media
from twirl.moderation.models import PendingPhotoCheck
from twirl.moderation.tasks import check_profile_photo


@receiver(profile_photo_changed)
def enqueue_photo_check(photo: Media, **kwargs: Any) -> None:
    check = PendingPhotoCheck.objects.create(media=photo)
    enqueue_on_commit(check_profile_photo, str(check.id))
