"""Writes to any subclass of BaseComment."""

import uuid
from typing import Any
from uuid import UUID

from django.db import IntegrityError, transaction
from django.db.models import Manager
from django.http import Http404

from twirl.accounts.models import User
from twirl.looks.models import BaseComment, Look, LookComment
from twirl.looks.selectors import CommentT
from twirl.looks.services.activity import notify_author
from twirl.notifications.models import Notification


def create_comment(
    comments: Manager[CommentT], *, author: User, body: str, comment_id: UUID | None = None
) -> tuple[CommentT, bool]:
    """Add a comment through a target's related manager, once per `comment_id`. Return it and whether it is new."""
    lookup: dict[str, Any] = {"id": comment_id or uuid.uuid4(), "author": author}
    try:
        return comments.get_or_create(**lookup, defaults={"body": body})
    except IntegrityError as error:
        # `comment_id` belongs to another author or another target.
        raise Http404 from error


@transaction.atomic
def comment_on_look(*, look: Look, author: User, body: str, comment_id: UUID | None = None) -> LookComment:
    comment, is_new = create_comment(look.comments, author=author, body=body, comment_id=comment_id)
    if is_new:
        key = build_notification_key(comment)
        notify_author(look=look, actor=author, action="commented on", idempotency_key=key, body=body)
    return comment


@transaction.atomic
def edit_comment(*, comment: BaseComment, body: str) -> None:
    if body != comment.body:
        comment.body = body
        comment.is_edited = True
        comment.save(update_fields=["body", "is_edited"])
        delete_comment_notifications(comment)


@transaction.atomic
def hide_comment(*, comment: BaseComment) -> None:
    comment.is_hidden = True
    comment.save(update_fields=["is_hidden"])
    delete_comment_notifications(comment)


def build_notification_key(comment: BaseComment) -> str:
    """Return the idempotency key of the notifications that quote `comment`. They are deleted with its text."""
    return f"comment:{comment.id}"


def delete_comment_notifications(comment: BaseComment) -> None:
    Notification.objects.filter(actor_id=comment.author_id, idempotency_key=build_notification_key(comment)).delete()
