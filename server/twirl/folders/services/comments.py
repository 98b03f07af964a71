from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from twirl.accounts.models import User
from twirl.folders.events import FOLDER_COMMENT
from twirl.folders.models import FolderComment
from twirl.folders.services.activity import emit_to_members, notify_item_viewers
from twirl.folders.services.items import lock_item
from twirl.looks.services.comments import build_notification_key, create_comment, edit_comment


@transaction.atomic
def comment_on_item(*, item_id: UUID, author: User, body: str, comment_id: UUID | None = None) -> FolderComment:
    item = lock_item(item_id, author)
    comment, is_new = create_comment(item.comments, author=author, body=body, comment_id=comment_id)
    if is_new:
        emit_to_members(item.folder, FOLDER_COMMENT, item)
        key = build_notification_key(comment)
        notify_item_viewers(item=item, actor=author, action="commented in", idempotency_key=key, body=body)
    return comment


@transaction.atomic
def edit_item_comment(*, item_id: UUID, comment_id: UUID, author: User, body: str) -> FolderComment:
    item = lock_item(item_id, author)
    comment = get_object_or_404(item.comments, id=comment_id, author=author, is_hidden=False)
    edit_comment(comment=comment, body=body)
    emit_to_members(item.folder, FOLDER_COMMENT, item)
    return comment


@transaction.atomic
def delete_item_comment(*, item_id: UUID, comment_id: UUID, actor: User) -> None:
    """Delete `actor`'s own comment, or any comment in a folder that they own."""
    item = lock_item(item_id, actor)
    comments = item.comments.all() if item.folder.owner_id == actor.id else item.comments.filter(author=actor)
    get_object_or_404(comments, id=comment_id).delete()
    emit_to_members(item.folder, FOLDER_COMMENT, item)
