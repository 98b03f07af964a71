"""The order of a feed."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from operator import attrgetter
from uuid import UUID

from twirl.accounts.models import User
from twirl.accounts.selectors import select_followee_ids
from twirl.feed.candidates import ORDERINGS, Candidate, FeedQuery, filter_entries, select_candidates
from twirl.feed.models import FeedSort
from twirl.feed.taste import get_style_affinities
from twirl.looks.engagement import compute_decayed_count

STYLE_WEIGHT = 0.5
ENGAGEMENT_WEIGHT = 0.3
FOLLOW_WEIGHT = 0.2
# The decayed count of likes and try-ons at which the engagement term reaches 0.5.
HALF_SATURATION_COUNT = 20


@dataclass(frozen=True)
class Scorer:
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


def rank_looks(
    viewer: User, query: FeedQuery, *, now: datetime, excluded_ids: Collection[UUID], limit: int
) -> list[UUID]:
    """Return the ids of the best `limit` looks posted until `now`. The caller omits hidden and dismissed ones."""
    followee_ids = set(select_followee_ids(viewer).values_list("followee_id", flat=True))
    entries = filter_entries(query, posted_until=now, excluded_ids=excluded_ids)
    candidates = select_candidates(entries, query, author_ids=followee_ids | {viewer.id}, limit=limit)
    if query.sort == FeedSort.FOR_YOU:
        candidates.sort(
            key=Scorer(viewer, get_style_affinities(viewer), followee_ids, now).compute_sort_key, reverse=True
        )
    else:
        candidates.sort(key=attrgetter(*(field.removeprefix("-") for field in ORDERINGS[query.sort])), reverse=True)
    return [candidate.look_id for candidate in candidates[:limit]]
