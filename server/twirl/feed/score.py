"""The "For you" score and its tie-breakers, as expressions on FeedEntry for a CompiledQuery."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any

from django.contrib.postgres.fields import ArrayField, BigIntegerRangeField
from django.db.models import BigIntegerField, Case, CharField, F, FloatField, Q, When
from django.db.models.functions import Cast, Greatest, Power

from twirl.accounts.models import Style, User
from twirl.accounts.selectors import VIEWER_ID, select_followee_ids
from twirl.core.compiled_queries import EqualsAny, Parameter
from twirl.looks.engagement import compute_log_engagement

STYLE_WEIGHT = 0.5
ENGAGEMENT_WEIGHT = 0.3
FOLLOW_WEIGHT = 0.2
# The decayed count of likes and try-ons at which the engagement term reaches 0.5.
HALF_SATURATION_COUNT = 20
# PostgreSQL raises an error when a float underflows to zero.
MIN_DECAY_EXPONENT = -1000.0
# Exceeds the rounding error of a score, so that a lower bound keeps the entries that tie.
SCORE_TOLERANCE = 1e-9


class ContainsAny(EqualsAny):
    """Whether a range contains any element of an array."""

    operator = "@>"


def build_score_annotations() -> dict[str, Any]:
    """Return the expressions whose parameters Scoring.build_arguments supplies."""
    affinity = Case(
        *(When(style=style, then=Parameter(f"{style}_affinity", FloatField())) for style in Style.values), default=0.0
    )
    exponent = F("log_engagement") - Parameter("log_engagement_of_one_event", FloatField())
    decayed_count = Power(2.0, Greatest(exponent, MIN_DECAY_EXPONENT))
    # Equals n / (n + HALF_SATURATION_COUNT), with one evaluation of n.
    engagement = 1 / (1 + HALF_SATURATION_COUNT / decayed_count)
    is_followed = Case(When(author_id__in=select_followee_ids(VIEWER_ID), then=1), default=0)
    # An inclusive range up to the largest integer needs a wider type.
    prices = Cast("prices_minor", ArrayField(BigIntegerField()))
    return {
        "score": STYLE_WEIGHT * affinity
        + ENGAGEMENT_WEIGHT * engagement
        + FOLLOW_WEIGHT * Cast(is_followed, FloatField()),
        "has_preferred_brand": Q(brands__overlap=Parameter("brands", ArrayField(CharField()))),
        "has_preferred_price": ContainsAny(Parameter("price_range", BigIntegerRangeField()), prices),
    }


@dataclass(frozen=True)
class Scoring:
    """The scores of one viewer at one time."""

    viewer: User
    affinities: dict[str, float]
    now: datetime

    def build_arguments(self) -> dict[str, Any]:
        return {
            "log_engagement_of_one_event": compute_log_engagement(1, self.now),
            "brands": self.viewer.brands,
            "price_range": f"[{self.viewer.price_min},{self.viewer.price_max}]",
            **{f"{style}_affinity": self.affinities.get(style, 0) for style in Style.values},
        }

    def compute_min_log_engagement(self, score: float) -> float | None:
        """Return the `log_engagement` that a followed look of the best style needs for `score`, if it needs any."""
        max_other_terms = STYLE_WEIGHT * max(self.affinities.values()) + FOLLOW_WEIGHT
        min_engagement = (score - max_other_terms - SCORE_TOLERANCE) / ENGAGEMENT_WEIGHT
        if min_engagement <= 0:
            return None
        return compute_log_engagement(HALF_SATURATION_COUNT * min_engagement / (1 - min_engagement), self.now)
