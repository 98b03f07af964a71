"""Selection of the few entries among which the top of a feed must lie.

Among looks of one style whose creators are all followed, or all not followed, the score rises with engagement alone.
The top N by score are therefore within the top N public entries of each style, plus the top N followed ones.
"""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from django.db.models import QuerySet, Window
from django.db.models.functions import RowNumber

from twirl.accounts.models import Style, User, Visibility
from twirl.accounts.selectors import select_followee_ids
from twirl.feed.models import FeedSort
from twirl.looks.models import FeedEntry

# Each ordering has an index on FeedEntry.
ORDERINGS: dict[str, list[str]] = {
    FeedSort.FOR_YOU: ["-log_engagement", "-created_at"],
    FeedSort.TRENDING: ["-log_engagement", "-created_at"],
    FeedSort.NEWEST: ["-created_at"],
    FeedSort.MOST_TRIED_ON: ["-try_on_count", "-created_at"],
}
# A look without a style has an empty one in FeedEntry.
ENTRY_STYLES = [*Style.values, ""]


@dataclass(frozen=True)
class FeedQuery:
    """An empty filter matches every look."""

    sort: str = FeedSort.FOR_YOU
    style: str = ""
    price_band: str = ""
    hashtag: str = ""
    occasion: str = ""

    @property
    def styles(self) -> list[str]:
        return [self.style] if self.style else ENTRY_STYLES


class Candidate(NamedTuple):
    """Columns of FeedEntry."""

    look_id: UUID
    author_id: UUID
    style: str
    log_engagement: float
    try_on_count: int
    created_at: datetime
    brands: list[str]
    prices_minor: list[int]


def filter_entries(query: FeedQuery, *, posted_until: datetime, excluded_ids: Collection[UUID]) -> QuerySet[FeedEntry]:
    entries = FeedEntry.objects.filter(hashtag=query.hashtag, created_at__lte=posted_until)
    if query.style:
        entries = entries.filter(style=query.style)
    if query.occasion:
        entries = entries.filter(occasion=query.occasion)
    if query.price_band:
        entries = entries.filter(**{f"has_price_{query.price_band}": True})
    return entries.exclude(look_id__in=excluded_ids)


def select_public_candidates(entries: QuerySet[FeedEntry], query: FeedQuery, *, limit: int) -> list[Candidate]:
    """Return the first `limit` public entries: of each style for "For you", and of all styles for the other sorts."""
    ordering = ORDERINGS[query.sort]
    public_ids = entries.filter(is_public=True).order_by(*ordering).values("id")
    first_branch, *other_branches = (public_ids.filter(style=style)[:limit] for style in query.styles)
    entry_ids = first_branch.union(*other_branches, all=True) if other_branches else first_branch
    rows = FeedEntry.objects.filter(id__in=entry_ids).order_by(*ordering)
    return _load_candidates(rows if query.sort == FeedSort.FOR_YOU else rows[:limit])


def select_followed_candidates(
    entries: QuerySet[FeedEntry], query: FeedQuery, *, viewer: User, limit: int
) -> list[Candidate]:
    """Return the first `limit` entries of each style by `viewer` and the creators whom they follow."""
    followee_ids = select_followee_ids(viewer).exclude(followee__profile_visibility=Visibility.PRIVATE)
    author_ids = followee_ids.union(User.objects.filter(id=viewer.id).values("id"), all=True)
    rank = Window(RowNumber(), partition_by="style", order_by=ORDERINGS[query.sort])
    return _load_candidates(entries.filter(author_id__in=author_ids).alias(rank=rank).filter(rank__lte=limit))


def _load_candidates(entries: QuerySet[FeedEntry]) -> list[Candidate]:
    return [Candidate(*row) for row in entries.values_list(*Candidate._fields)]
