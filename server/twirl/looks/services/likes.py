from django.db import transaction

from twirl.accounts.models import User
from twirl.looks.engagement import NO_ENGAGEMENT, add_event, remove_event
from twirl.looks.models import ENGAGEMENT_FIELDS, Like, Look
from twirl.looks.services.activity import notify_author
from twirl.looks.services.looks import lock_look
from twirl.looks.signals import InteractionKind, interaction_recorded


@transaction.atomic
def like_look(*, look: Look, user: User) -> Look:
    """Like `look` once, and return it with its current counts."""
    look = lock_look(look.id)
    like, is_new = Like.objects.get_or_create(look=look, user=user)
    if is_new:
        look.like_count += 1
        look.log_engagement = add_event(look.log_engagement, like.created_at)
        look.save(update_fields=ENGAGEMENT_FIELDS)
        interaction_recorded.send(Look, look=look, user=user, kind=InteractionKind.LIKE)
        notify_author(look=look, actor=user, action="liked", idempotency_key=f"like:{look.id}:{user.id}")
    return look


@transaction.atomic
def unlike_look(*, look: Look, user: User) -> Look:
    look = lock_look(look.id)
    if like := look.likes.filter(user=user).first():
        like.delete()
        look.like_count -= 1
        has_other_events = look.like_count + look.try_on_count > 0
        look.log_engagement = remove_event(look.log_engagement, like.created_at) if has_other_events else NO_ENGAGEMENT
        look.save(update_fields=ENGAGEMENT_FIELDS)
    return look


@transaction.atomic
def remove_user_likes(*, user: User) -> None:
    """Subtract the likes of a user who is being deleted from other authors' looks."""
    for look in Look.objects.filter(likes__user=user).exclude(author=user).order_by("id"):
        unlike_look(look=look, user=user)
