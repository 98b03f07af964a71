from typing import Any

from django.db.models import Q
from django.db.models.signals import post_delete, post_save, pre_delete
from django.dispatch import receiver

from twirl.accounts.models import Block, User
from twirl.folders.models import FolderComment, FolderMember
from twirl.folders.services.folders import end_membership, leave_all_folders
from twirl.looks.services.comments import delete_comment_notifications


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


@receiver(post_delete, sender=FolderComment)
def delete_quotes_of_comment(instance: FolderComment, **kwargs: Any) -> None:
    delete_comment_notifications(instance)
