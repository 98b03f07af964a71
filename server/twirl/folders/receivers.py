from typing import Any

from django.db.models import Q
from django.db.models.signals import post_save, pre_delete
from django.dispatch import receiver

from twirl.accounts.models import Block, User
from twirl.folders.models import FolderMember
from twirl.folders.services.folders import end_membership, leave_all_folders


@receiver(pre_delete, sender=User)
def transfer_folders(instance: User, **kwargs: Any) -> None:
    leave_all_folders(user=instance)


@receiver(post_save, sender=Block)
def end_blocked_memberships(instance: Block, **kwargs: Any) -> None:
    """Remove each of the two users from the folders that the other owns."""
    memberships = FolderMember.objects.filter(
        Q(user=instance.blocked, folder__owner=instance.blocker)
        | Q(user=instance.blocker, folder__owner=instance.blocked)
    )
    for membership in memberships.order_by("folder_id"):
        end_membership(membership=membership)
