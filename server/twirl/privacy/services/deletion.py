"""Account deletion: the request closes the account, and a task then erases it."""

from datetime import timedelta
from uuid import UUID

from django.contrib.admin.models import LogEntry
from django.core.files.storage import default_storage
from django.db import transaction
from django.utils import timezone

from twirl.accounts.models import SignInCode, User
from twirl.accounts.services.sessions import revoke_tokens
from twirl.folders.services.folders import leave_all_folders
from twirl.media.files import get_owner_directory
from twirl.privacy.models import PendingDirectoryDeletion

# Longer than any task runs, so that a task that was writing the user's files has ended.
DIRECTORY_DELETION_DELAY = timedelta(hours=1)


@transaction.atomic
def close_account(*, user: User) -> None:
    """End the user's sessions, sockets and visibility, and transfer their shared folders."""
    user.is_active = False
    user.deleted_at = timezone.now()
    user.save(update_fields=["is_active", "deleted_at"])
    revoke_tokens(user.device_tokens.all())
    leave_all_folders(user=user)


@transaction.atomic
def erase_account(*, user_id: UUID) -> None:
    """Erase a closed account as DATA_RULES declares."""
    user = User.objects.select_for_update().filter(id=user_id, deleted_at__isnull=False).first()
    if user is None:
        return
    # These two identify the user without a foreign key.
    SignInCode.objects.filter(email=user.email).delete()
    LogEntry.objects.filter(object_id=str(user.id)).delete()
    PendingDirectoryDeletion.objects.create(directory=get_owner_directory(user.id))
    user.delete()


def delete_pending_directories() -> None:
    for deletion in PendingDirectoryDeletion.objects.filter(created_at__lt=timezone.now() - DIRECTORY_DELETION_DELAY):
        _, file_names = default_storage.listdir(deletion.directory)
        for file_name in file_names:
            default_storage.delete(f"{deletion.directory}/{file_name}")
        deletion.delete()
