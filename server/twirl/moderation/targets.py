"""The things that can be reported: a look, a comment or a profile."""

from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from twirl.accounts.models import User, generate_handle
from twirl.accounts.services.profile import update_profile
from twirl.folders.models import FolderComment
from twirl.folders.selectors import list_items
from twirl.looks.models import BaseComment, Look, LookComment
from twirl.looks.selectors import filter_visible_comments, list_visible_looks
from twirl.looks.services.comments import hide_comment
from twirl.looks.services.looks import hide_look
from twirl.media.models import Media
from twirl.moderation.models import Report, ReportTargetType
from twirl.notifications.models import Notification

Target = Look | BaseComment | User

TARGET_MODELS: dict[str, type[Look | LookComment | FolderComment | User]] = {
    ReportTargetType.LOOK: Look,
    ReportTargetType.LOOK_COMMENT: LookComment,
    ReportTargetType.FOLDER_COMMENT: FolderComment,
    ReportTargetType.USER: User,
}


def get_reportable_target(reporter: User, target_type: str, target_id: UUID) -> Target:
    """Return the target, or raise Http404 if `reporter` cannot see it."""
    return get_object_or_404(_list_reportable_targets(reporter, target_type), id=target_id)


def find_target(report: Report) -> Target | None:
    return TARGET_MODELS[report.target_type].objects.filter(id=report.target_id).first()


def get_author(target: Target) -> User:
    return target if isinstance(target, User) else target.author


def get_text(target: Target) -> str:
    if isinstance(target, User):
        return f"@{target.handle}\n{target.display_name}\n{target.bio}".strip()
    return target.caption if isinstance(target, Look) else target.body


def list_media(target: Target | None) -> QuerySet[Media]:
    if isinstance(target, Look):
        return Media.objects.filter(id__in=target.media_items.values("media_id"))
    if isinstance(target, User) and target.profile_photo_id:
        return Media.objects.filter(id=target.profile_photo_id)
    return Media.objects.none()


def remove_content(target: Target) -> None:
    """Hide a look or a comment, or reset everything that a profile shows."""
    if isinstance(target, User):
        changes = {"handle": generate_handle(), "display_name": "Twirl member", "bio": "", "avatar_media_id": None}
        update_profile(user=target, changes=changes)
        # Their titles quote the previous handle.
        Notification.objects.filter(actor=target).delete()
    elif isinstance(target, Look):
        hide_look(look=target)
    else:
        hide_comment(comment=target)


def _list_reportable_targets(reporter: User, target_type: str) -> QuerySet[Any]:
    if target_type == ReportTargetType.LOOK:
        return list_visible_looks(reporter)
    if target_type == ReportTargetType.LOOK_COMMENT:
        return filter_visible_comments(LookComment.objects.filter(look__in=list_visible_looks(reporter)), reporter)
    if target_type == ReportTargetType.FOLDER_COMMENT:
        return filter_visible_comments(FolderComment.objects.filter(item__in=list_items(reporter)), reporter)
    # Blocks do not apply here, or a user could avoid a report by blocking its reporter.
    return User.objects.filter(is_active=True)
