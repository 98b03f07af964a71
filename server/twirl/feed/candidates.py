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

from twirl.accounts.models import Style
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


def select_candidates(
    entries: QuerySet[FeedEntry], query: FeedQuery, *, author_ids: Collection[UUID], limit: int
) -> list[Candidate]:
    """Return the first `limit` public entries of each style, and the first `limit` of each style by `author_ids`."""
    ordering = ORDERINGS[query.sort]
    rows = entries.values_list(*Candidate._fields)
    first_branch, *other_branches = (
        rows.filter(is_public=True, style=style).order_by(*ordering)[:limit]
        for style in ([query.style] if query.style else ENTRY_STYLES)
    )
    public_rows = first_branch.union(*other_branches, all=True) if other_branches else first_branch
    author_rows = (
        entries.filter(author_id__in=author_ids)
        .alias(rank=Window(RowNumber(), partition_by="style", order_by=ordering))
        .filter(rank__lte=limit)
        .values_list(*Candidate._fields)
    )
    candidates = map(Candidate._make, [*public_rows, *author_rows])
    return list({candidate.look_id: candidate for candidate in candidates}.values())
