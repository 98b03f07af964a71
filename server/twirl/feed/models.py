from django.db import models
from django.db.models import Q

from twirl.accounts.models import Style, User
from twirl.core.models import BaseModel
from twirl.looks.models import Look
from twirl.looks.signals import InteractionKind


class FeedSort(models.TextChoices):
    FOR_YOU = "for_you"
    TRENDING = "trending"
    NEWEST = "newest"
    MOST_TRIED_ON = "most_tried_on"


class StyleAffinity(BaseModel):
    """A learned style match. Without a row it is 1 for a style that the user chose and 0 otherwise."""

    user = models.ForeignKey(User, models.CASCADE, related_name="style_affinities", db_index=False)
    style = models.CharField(choices=Style)
    value = models.FloatField()

    class Meta:
        verbose_name_plural = "style affinities"
        constraints = [
            models.UniqueConstraint(fields=["user", "style"], name="style_affinity_unique"),
            models.CheckConstraint(condition=Q(value__range=(0, 1)), name="style_affinity_range"),
        ]

    def __str__(self) -> str:
        return f"{self.style} affinity of {self.user_id}"


class Interaction(BaseModel):
    """An interaction that has moved the user's affinities. Repeating it with the same look moves them no further."""

    user = models.ForeignKey(User, models.CASCADE, related_name="interactions", db_index=False)
    look = models.ForeignKey(Look, models.CASCADE, related_name="+")
    kind = models.CharField(choices=InteractionKind)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "kind", "look"], name="interaction_unique")]

    def __str__(self) -> str:
        return f"{self.kind} of look {self.look_id}"
