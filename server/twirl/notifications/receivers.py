from typing import Any

from django.dispatch import receiver

from twirl.accounts.models import Follow, NotificationKind, User
from twirl.accounts.serializers import UserSummarySerializer
from twirl.accounts.signals import follow_approved, follow_created, handle_changed
from twirl.notifications.models import Notification
from twirl.notifications.services import send_notification


@receiver(follow_created)
def notify_followee(follow: Follow, **kwargs: Any) -> None:
    if follow.is_approved:
        _notify_user(follow.followee, follow.follower, "follow", "started following you")
    else:
        _notify_user(follow.followee, follow.follower, "follow-request", "asked to follow you", "/follow-requests")


@receiver(follow_approved)
def notify_follower(follow: Follow, **kwargs: Any) -> None:
    _notify_user(follow.follower, follow.followee, "follow-approval", "accepted your follow request")


@receiver(handle_changed)
def update_profile_links(user: User, previous_handle: str, **kwargs: Any) -> None:
    """Another user can take `previous_handle`, and a link to it would then open that user's profile."""
    notifications = list(Notification.objects.filter(actor=user, payload__link=_build_profile_link(previous_handle)))
    for notification in notifications:
        title = user.handle + notification.payload["title"].removeprefix(previous_handle)
        notification.payload |= {"title": title, "link": _build_profile_link(user.handle)}
    Notification.objects.bulk_update(notifications, ["payload"])


def _build_profile_link(handle: str) -> str:
    return f"/users/{handle}"


def _notify_user(user: User, actor: User, event_name: str, action: str, link: str | None = None) -> None:
    # The key names the actor, not the follow, so that following again sends nothing.
    send_notification(
        user=user,
        actor=actor,
        kind=NotificationKind.SOCIAL,
        idempotency_key=f"{event_name}:{actor.id}",
        title=f"{actor.handle} {action}",
        link=link or _build_profile_link(actor.handle),
        image_url=UserSummarySerializer(actor).data["avatar_media_url"],
    )
