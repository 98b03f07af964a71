from twirl.accounts.models import NotificationKind, User
from twirl.looks.models import Look
from twirl.looks.serializers.cards import build_look_thumbnail_url
from twirl.notifications.services import send_notification


def notify_author(*, look: Look, actor: User, action: str, idempotency_key: str, body: str = "") -> None:
    """Notify the author of `look`. `action` completes the title, such as "liked"."""
    send_notification(
        user=look.author,
        actor=actor,
        kind=NotificationKind.SOCIAL,
        idempotency_key=idempotency_key,
        title=f"{actor.handle} {action} your look",
        body=body,
        link=f"/looks/{look.id}",
        image_url=build_look_thumbnail_url(look.media_items.get(index=0)),
    )
