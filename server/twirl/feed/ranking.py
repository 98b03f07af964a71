"""The order of a feed."""

import heapq
from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db.models import Q

from twirl.accounts.models import User
from twirl.accounts.selectors import select_followee_ids
from twirl.feed.candidates import (
    ORDERINGS,
    Candidate,
    FeedQuery,
    filter_entries,
    select_followed_candidates,
    select_public_candidates,
)
from twirl.feed.models import FeedSort
from twirl.feed.taste import get_style_affinities
from twirl.looks.engagement import compute_decayed_count, compute_log_engagement

STYLE_WEIGHT = 0.5
ENGAGEMENT_WEIGHT = 0.3
FOLLOW_WEIGHT = 0.2
# The decayed count of likes and try-ons at which the engagement term reaches 0.5.
HALF_SATURATION_COUNT = 20
# Exceeds the rounding error of a score, so that a lower bound keeps the entries that tie.
SCORE_TOLERANCE = 1e-9


@dataclass(frozen=True)
class ScoreOrder:
    """The "For you" order of one viewer at one time."""

    viewer: User
    affinities: dict[str, float]
    followee_ids: set[UUID]
    now: datetime

    def compute_score(self, candidate: Candidate) -> float:
        decayed_count = compute_decayed_count(candidate.log_engagement, self.now)
        return (
            STYLE_WEIGHT * self.affinities.get(candidate.style, 0)
            + ENGAGEMENT_WEIGHT * decayed_count / (decayed_count + HALF_SATURATION_COUNT)
            + FOLLOW_WEIGHT * (candidate.author_id in self.followee_ids)
        )

    def compute_sort_key(self, candidate: Candidate) -> tuple[float, bool, bool, datetime]:
        viewer = self.viewer
        has_preferred_brand = any(brand in viewer.brands for brand in candidate.brands)
        has_preferred_price = any(viewer.price_min <= price <= viewer.price_max for price in candidate.prices_minor)
        return self.compute_score(candidate), has_preferred_brand, has_preferred_price, candidate.created_at

    def build_lower_bound(self, candidate: Candidate) -> Q:
        """Match the entries that could reach `candidate`'s score if they had the best style and a followed creator."""
        max_other_terms = STYLE_WEIGHT * max(self.affinities.values()) + FOLLOW_WEIGHT
        min_engagement = (self.compute_score(candidate) - max_other_terms - SCORE_TOLERANCE) / ENGAGEMENT_WEIGHT
        if min_engagement <= 0:
            return Q()
        min_decayed_count = HALF_SATURATION_COUNT * min_engagement / (1 - min_engagement)
        return Q(log_engagement__gte=compute_log_engagement(min_decayed_count, self.now))


@dataclass(frozen=True)
class ColumnOrder:
    """The descending order of columns of FeedEntry."""

    columns: list[str]

    def compute_sort_key(self, candidate: Candidate) -> tuple[Any, ...]:
        return tuple(getattr(candidate, column) for column in self.columns)

    def build_lower_bound(self, candidate: Candidate) -> Q:
        """Match the entries that could precede `candidate`."""
        return Q(**{f"{self.columns[0]}__gte": getattr(candidate, self.columns[0])})


def rank_looks(
    viewer: User, query: FeedQuery, *, now: datetime, excluded_ids: Collection[UUID], limit: int
) -> list[UUID]:
    """Return the ids of the best `limit` looks posted until `now`. The caller omits hidden and dismissed ones."""
    order = _build_order(viewer, query, now)
    entries = filter_entries(query, posted_until=now, excluded_ids=excluded_ids)
    top = heapq.nlargest(limit, select_public_candidates(entries, query, limit=limit), order.compute_sort_key)
    if len(top) == limit:
        # Followed creators can have thousands of looks, of which few could displace a public candidate.
        entries = entries.filter(order.build_lower_bound(top[-1]))
    candidates = [*top, *select_followed_candidates(entries, query, viewer=viewer, limit=limit)]
    distinct_candidates = {candidate.look_id: candidate for candidate in candidates}.values()
    return [candidate.look_id for candidate in heapq.nlargest(limit, distinct_candidates, order.compute_sort_key)]


def _build_order(viewer: User, query: FeedQuery, now: datetime) -> ScoreOrder | ColumnOrder:
    if query.sort != FeedSort.FOR_YOU:
        return ColumnOrder([field.removeprefix("-") for field in ORDERINGS[query.sort]])
    affinities = {style: value for style, value in get_style_affinities(viewer).items() if style in query.styles}
    followee_ids = set(select_followee_ids(viewer).values_list("followee_id", flat=True))
    return ScoreOrder(viewer, affinities, followee_ids, now)
