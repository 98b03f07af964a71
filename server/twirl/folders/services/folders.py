import secrets
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from twirl.accounts.models import User
from twirl.core.locks import acquire_transaction_lock
from twirl.folders.errors import FolderLimitError, MemberLimitError, OwnerRequiredError
from twirl.folders.models import MAX_FOLDERS_PER_USER, MAX_MEMBERS_PER_FOLDER, Folder, FolderMember, Vote
from twirl.folders.selectors import get_folder, list_invitable_folders
from twirl.folders.services.activity import emit_folder_update, notify_member
from twirl.notifications.models import Notification

INVITE_CODE_BYTE_COUNT = 16


def lock_folder(folder_id: UUID) -> None:
    """Serialise the writes to one folder. Check membership after this call, so that no write follows a removal."""
    acquire_transaction_lock(f"folder:{folder_id}")


@transaction.atomic
def create_folder(*, owner: User, name: str) -> Folder:
    folder = Folder.objects.create(owner=owner, name=name)
    _add_member(folder, owner)
    return folder


@transaction.atomic
def rename_folder(*, folder_id: UUID, actor: User, name: str) -> None:
    folder = _lock_owned_folder(folder_id, actor)
    folder.name = name
    _save_folder(folder)


@transaction.atomic
def delete_folder(*, folder_id: UUID, actor: User) -> None:
    folder = _lock_owned_folder(folder_id, actor)
    emit_folder_update(folder)
    Notification.objects.filter(user__folder_memberships__folder=folder, payload__link=folder.link).delete()
    folder.delete()


@transaction.atomic
def create_invite(*, folder_id: UUID, actor: User) -> None:
    folder = _lock_owned_folder(folder_id, actor)
    folder.invite_code = folder.invite_code or secrets.token_hex(INVITE_CODE_BYTE_COUNT)
    _save_folder(folder)


@transaction.atomic
def revoke_invite(*, folder_id: UUID, actor: User) -> None:
    folder = _lock_owned_folder(folder_id, actor)
    folder.invite_code = None
    _save_folder(folder)


@transaction.atomic
def accept_invite(*, invite_code: str, user: User) -> Folder:
    folders = list_invitable_folders(user).filter(invite_code=invite_code)
    lock_folder(get_object_or_404(folders).id)
    # The link may have been revoked while this transaction waited for the lock.
    folder = get_object_or_404(folders)
    if not folder.members.filter(user=user).exists():
        _add_member(folder, user)
        key = f"folder-member:{folder.id}:{user.id}"
        notify_member(member=folder.owner, folder=folder, actor=user, action="joined", idempotency_key=key)
    return folder


@transaction.atomic
def remove_member(*, folder_id: UUID, actor: User, user_id: UUID) -> None:
    """Let `actor` leave, or remove another member. A removal revokes the link, which would readmit them."""
    if user_id != actor.id:
        revoke_invite(folder_id=folder_id, actor=actor)
    end_membership(membership=get_object_or_404(FolderMember, folder_id=folder_id, user_id=user_id))


@transaction.atomic
def leave_all_folders(*, user: User) -> None:
    for membership in user.folder_memberships.order_by("folder_id"):
        end_membership(membership=membership)


@transaction.atomic
def end_membership(*, membership: FolderMember) -> None:
    """Keep the member's items and comments. An owner's folder passes to its earliest member, or is deleted."""
    lock_folder(membership.folder_id)
    folder = Folder.objects.filter(members=membership).first()
    if folder is None:
        return
    emit_folder_update(folder)
    Vote.objects.filter(item__folder=folder, user_id=membership.user_id).delete()
    Notification.objects.filter(user_id=membership.user_id, payload__link=folder.link).delete()
    membership.delete()
    if folder.owner_id != membership.user_id:
        return
    if successor := folder.members.order_by("-user__is_active", "created_at").first():
        folder.owner_id = successor.user_id
        folder.save()
    else:
        folder.delete()


def _lock_owned_folder(folder_id: UUID, actor: User) -> Folder:
    lock_folder(folder_id)
    folder = get_folder(actor, folder_id)
    if folder.owner_id != actor.id:
        raise OwnerRequiredError
    return folder


def _save_folder(folder: Folder) -> None:
    folder.save()
    emit_folder_update(folder)


def _add_member(folder: Folder, user: User) -> None:
    acquire_transaction_lock(f"folder-memberships:{user.id}")
    if user.folder_memberships.count() >= MAX_FOLDERS_PER_USER:
        raise FolderLimitError
    if folder.members.count() >= MAX_MEMBERS_PER_FOLDER:
        raise MemberLimitError
    folder.members.create(user=user)
    emit_folder_update(folder)
