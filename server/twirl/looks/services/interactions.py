"""What users do with a look. Each interaction also reaches the feed, which learns the user's taste from it."""

from uuid import UUID

from django.db import transaction
from django.utils import timezone

from twirl.accounts.models import User
from twirl.looks.engagement import add_event
from twirl.looks.models import ENGAGEMENT_FIELDS, Look
from twirl.looks.signals import InteractionKind, interaction_recorded


@transaction.atomic
def record_try_on(*, look_id: UUID, user: User) -> None:
    """Count one successful try-on. The look may have been deleted since the job began."""
    look = Look.objects.select_for_update(no_key=True).filter(id=look_id).first()
    if look is None:
        return
    look.try_on_count += 1
    look.log_engagement = add_event(look.log_engagement, timezone.now())
    look.save(update_fields=ENGAGEMENT_FIELDS)
    interaction_recorded.send(Look, look=look, user=user, kind=InteractionKind.TRY_ON)


def record_save(*, look_id: UUID, user: User) -> None:
    _send_interaction(look_id, user, InteractionKind.SAVE)


def record_purchase(*, look_id: UUID, user: User) -> None:
    _send_interaction(look_id, user, InteractionKind.PURCHASE)


def _send_interaction(look_id: UUID, user: User, kind: InteractionKind) -> None:
    if look := Look.objects.filter(id=look_id).first():
        interaction_recorded.send(Look, look=look, user=user, kind=kind)
