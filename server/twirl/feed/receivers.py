from typing import Any

from django.dispatch import receiver

from twirl.accounts.models import User
from twirl.accounts.signals import styles_changed
from twirl.feed.taste import apply_interaction, reset_changed_styles
from twirl.looks.models import Look
from twirl.looks.signals import InteractionKind, interaction_recorded


@receiver(interaction_recorded)
def learn_from_interaction(look: Look, user: User, kind: InteractionKind, **kwargs: Any) -> None:
    apply_interaction(user=user, look=look, kind=kind)


@receiver(styles_changed)
def apply_chosen_styles(user: User, previous_styles: list[str], **kwargs: Any) -> None:
    reset_changed_styles(user=user, previous_styles=previous_styles)
