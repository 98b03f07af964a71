"""A user's affinity for each style, in 0..1, and how interactions with looks move it."""

from uuid import UUID

from django.db import transaction
from django.db.models import F

from twirl.accounts.models import Style, User
from twirl.accounts.selectors import VIEWER_ID
from twirl.core.compiled_queries import ID_LIST_TYPE, CompiledQuery, EqualsAny, Parameter
from twirl.core.locks import acquire_transaction_lock
from twirl.feed.models import Interaction, StyleAffinity
from twirl.looks.models import Look
from twirl.looks.signals import InteractionKind

# The fraction of the distance to 1 (to 0 for "Not interested") by which an interaction moves the look's style.
LEARNING_RATES = {
    InteractionKind.LIKE: 0.1,
    InteractionKind.SAVE: 0.15,
    InteractionKind.TRY_ON: 0.2,
    InteractionKind.PURCHASE: 0.35,
    InteractionKind.NOT_INTERESTED: 0.2,
}
# Interest in one style lowers the others at this fraction of the rate, so that the chosen styles do not stay level.
OTHER_STYLE_DECAY_RATIO = 0.1

LEARNED_AFFINITIES = CompiledQuery(StyleAffinity.objects.filter(user=VIEWER_ID).values_list("style", "value"))
DISMISSED_LOOK_IDS = CompiledQuery(
    Interaction.objects.filter(
        EqualsAny(F("look_id"), Parameter("look_ids", ID_LIST_TYPE)),
        user=VIEWER_ID,
        kind=InteractionKind.NOT_INTERESTED,
    ).values_list("look_id")
)


def get_style_affinities(user: User) -> dict[str, float]:
    initial_affinities = {style: float(style in user.styles) for style in Style.values}
    return initial_affinities | dict(LEARNED_AFFINITIES.fetch_rows(viewer_id=user.id))


def exclude_dismissed_looks(user: User, look_ids: list[UUID]) -> list[UUID]:
    """Return `look_ids` without the looks that `user` marked "Not interested"."""
    dismissed_ids = {look_id for [look_id] in DISMISSED_LOOK_IDS.fetch_rows(viewer_id=user.id, look_ids=look_ids)}
    return [look_id for look_id in look_ids if look_id not in dismissed_ids]


@transaction.atomic
def apply_interaction(*, user: User, look: Look, kind: InteractionKind) -> None:
    _lock_taste(user)
    _, is_new = Interaction.objects.get_or_create(user=user, look=look, kind=kind)
    if not is_new or look.style is None:
        return
    rate = LEARNING_RATES[kind]
    affinities = get_style_affinities(user)
    affinity = affinities[look.style]
    if kind == InteractionKind.NOT_INTERESTED:
        _save_affinities(user, {look.style: affinity * (1 - rate)})
    else:
        decayed = {style: value * (1 - rate * OTHER_STYLE_DECAY_RATIO) for style, value in affinities.items()}
        _save_affinities(user, decayed | {look.style: affinity + rate * (1 - affinity)})


@transaction.atomic
def undo_dismissal(*, user: User, look: Look) -> None:
    _lock_taste(user)
    deleted_count, _ = user.interactions.filter(look=look, kind=InteractionKind.NOT_INTERESTED).delete()
    if deleted_count and look.style:
        affinity = get_style_affinities(user)[look.style] / (1 - LEARNING_RATES[InteractionKind.NOT_INTERESTED])
        _save_affinities(user, {look.style: min(affinity, 1)})


def reset_changed_styles(*, user: User, previous_styles: list[str]) -> None:
    """Let a style that the user has just chosen or dropped override what was learned about it."""
    user.style_affinities.filter(style__in=set(previous_styles) ^ set(user.styles)).delete()


def _lock_taste(user: User) -> None:
    acquire_transaction_lock(f"taste:{user.id}")


def _save_affinities(user: User, affinities: dict[str, float]) -> None:
    StyleAffinity.objects.bulk_create(
        [StyleAffinity(user=user, style=style, value=value) for style, value in affinities.items()],
        update_conflicts=True,
        unique_fields=["user", "style"],
        update_fields=["value"],
    )
