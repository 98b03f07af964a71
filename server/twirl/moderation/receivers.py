from typing import Any

from django.dispatch import receiver

from twirl.accounts.models import User
from twirl.accounts.signals import profile_photo_changed
from twirl.core.task_queue import enqueue_on_commit
from twirl.moderation.tasks import check_profile_photo


@receiver(profile_photo_changed)
def enqueue_photo_check(user: User, **kwargs: Any) -> None:
    enqueue_on_commit(check_profile_photo, str(user.id))
