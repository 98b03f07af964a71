from django.db import transaction

from twirl.accounts.models import NotificationKind, User
from twirl.accounts.realtime import emit_to_users
from twirl.accounts.selectors import is_blocked_between
from twirl.notifications.events import NOTIFICATION_NEW
from twirl.notifications.models import Notification, PushToken
from twirl.notifications.push import push_service


@transaction.atomic
def send_notification(
    *,
    user: User,
    kind: NotificationKind,
    idempotency_key: str,
    title: str,
    body: str = "",
    link: str | None = None,
    image_url: str | None = None,
    actor: User | None = None,
) -> None:
    """Add a notification to `user`'s inbox once per `idempotency_key`, and push it unless `kind` is muted."""
    if not user.is_active or actor == user or (actor and is_blocked_between(user.id, actor.id)):
        return
    payload = {"title": title, "body": body, "link": link, "image_url": image_url}
    notification, is_new = Notification.objects.get_or_create(
        user=user, idempotency_key=idempotency_key, defaults={"kind": kind, "actor": actor, "payload": payload}
    )
    if not is_new:
        return
    emit_to_users(NOTIFICATION_NEW, notification, [user.id])
    if kind not in user.muted_notification_kinds:
        push_service.send(notification, PushToken.objects.filter(device_token__user=user))
