"""Selection of the few entries among which the top of a feed must lie.

Among looks of one style whose creators are all followed, or all not followed, the score rises with engagement alone.
The top N by score are therefore within the top N public entries of each style, plus the top N followed ones.
"""

from dataclasses import dataclass
from functools import cache
from typing import Any, NamedTuple
from uuid import UUID

from django.db.models import BooleanField, Case, DateTimeField, Exists, F, OuterRef, Q, QuerySet, When
from django.db.models.lookups import Exact, IsNull

from twirl.accounts.models import Style, User, Visibility
from twirl.accounts.selectors import VIEWER_ID, select_followee_ids
from twirl.core.compiled_queries import ID_LIST_TYPE, TEXT_TYPE, CompiledQuery, EqualsAny, Parameter
from twirl.feed.models import FeedSort
from twirl.feed.score import build_score_annotations
from twirl.looks.models import FeedEntry, PriceBand

# The values that order each feed, all descending.
SORT_KEYS: dict[str, list[str]] = {
    FeedSort.FOR_YOU: ["score", "has_preferred_brand", "has_preferred_price", "created_at"],
    FeedSort.TRENDING: ["log_engagement", "created_at"],
    FeedSort.NEWEST: ["created_at"],
    FeedSort.MOST_TRIED_ON: ["try_on_count", "created_at"],
}
# The order of one style's public entries. Each has an index on FeedEntry.
PUBLIC_KEYS = SORT_KEYS | {FeedSort.FOR_YOU: SORT_KEYS[FeedSort.TRENDING]}
# The order of followed entries. Each needs only the columns of the index by author.
FOLLOWED_KEYS = SORT_KEYS | {FeedSort.FOR_YOU: ["score", "log_engagement", "created_at"]}
# A look without a style has an empty one in FeedEntry.
ENTRY_STYLES = [*Style.values, ""]
PRICE_BAND = Parameter("price_band", TEXT_TYPE)
PRICE_BAND_CASES = [When(Exact(PRICE_BAND, band), then=f"has_price_{band}") for band in PriceBand.values]
FILTER_CONDITIONS = {
    "style": Q(style=Parameter("style", TEXT_TYPE)),
    "occasion": Q(occasion=Parameter("occasion", TEXT_TYPE)),
    # PostgreSQL reduces this to the band's column before it chooses an index.
    "price_band": Q(Case(*PRICE_BAND_CASES, output_field=BooleanField())),
}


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

    @property
    def filter_names(self) -> tuple[str, ...]:
        return tuple(name for name in FILTER_CONDITIONS if getattr(self, name))


class Candidate(NamedTuple):
    sort_key: list[Any]
    look_id: UUID


class CandidateQueries(NamedTuple):
    public: CompiledQuery[FeedEntry]
    # By the viewer and the creators whom they follow. It also takes `lower_bound`: the least value of the first of
    # PUBLIC_KEYS, or None.
    followed: CompiledQuery[FeedEntry]


@cache
def compile_candidate_queries(sort: str, filter_names: tuple[str, ...], limit: int) -> CandidateQueries:
    """Return queries that take FeedQuery's fields, `viewer_id`, `posted_until`, `excluded_ids` and those of a score."""
    entries = FeedEntry.objects.filter(
        *(FILTER_CONDITIONS[name] for name in filter_names),
        hashtag=Parameter("hashtag", TEXT_TYPE),
        created_at__lte=Parameter("posted_until", DateTimeField()),
    ).exclude(EqualsAny(F("look_id"), Parameter("excluded_ids", ID_LIST_TYPE)))
    return CandidateQueries(
        public=CompiledQuery(_select_public_rows(entries.filter(is_public=True), sort, filter_names, limit)),
        followed=CompiledQuery(_select_followed_rows(entries, sort, limit)),
    )


def fetch_candidates(query: CompiledQuery[FeedEntry], **arguments: Any) -> list[Candidate]:
    return [Candidate(sort_key, look_id) for look_id, *sort_key in query.fetch_rows(**arguments)]


def _select_public_rows(entries: QuerySet[FeedEntry], sort: str, filter_names: tuple[str, ...], limit: int) -> QuerySet:
    if sort == FeedSort.FOR_YOU:
        entry_ids = _limit_each_style(_sort_entries(entries, PUBLIC_KEYS[sort]).values("id"), filter_names, limit)
        return _select_rows(FeedEntry.objects.filter(id__in=entry_ids), sort)[:limit]
    rows = _limit_each_style(_select_rows(entries, sort), filter_names, limit)
    # PostgreSQL merges the sorted branches, and so reads few rows of each.
    return rows if "style" in filter_names else rows.order_by(*_build_ordering(SORT_KEYS[sort]))[:limit]


def _limit_each_style(rows: QuerySet, filter_names: tuple[str, ...], limit: int) -> QuerySet:
    if "style" in filter_names:
        return rows[:limit]
    first_branch, *other_branches = (rows.filter(style=style)[:limit] for style in ENTRY_STYLES)
    return first_branch.union(*other_branches, all=True)


def _select_followed_rows(entries: QuerySet[FeedEntry], sort: str, limit: int) -> QuerySet:
    is_private = Exists(User.objects.filter(id=OuterRef("followee_id"), profile_visibility=Visibility.PRIVATE))
    followee_ids = select_followee_ids(VIEWER_ID).exclude(is_private)
    author_ids = followee_ids.union(User.objects.filter(id=VIEWER_ID).values("id"), all=True)
    column: Any = FeedEntry._meta.get_field(PUBLIC_KEYS[sort][0])
    lower_bound = Parameter("lower_bound", column)
    is_within_bound = Q(IsNull(lower_bound, True)) | Q(**{f"{column.name}__gte": lower_bound})
    followed_entries = entries.filter(is_within_bound, author_id__in=author_ids)
    entry_ids = _sort_entries(followed_entries, FOLLOWED_KEYS[sort]).values("id")[:limit]
    return _select_rows(FeedEntry.objects.filter(id__in=entry_ids), sort)


def _select_rows(entries: QuerySet[FeedEntry], sort: str) -> QuerySet:
    return _sort_entries(entries, SORT_KEYS[sort]).values_list("look_id", *SORT_KEYS[sort])


def _sort_entries(entries: QuerySet[FeedEntry], keys: list[str]) -> QuerySet[FeedEntry]:
    annotations = {name: value for name, value in build_score_annotations().items() if name in keys}
    return entries.annotate(**annotations).order_by(*_build_ordering(keys))


def _build_ordering(keys: list[str]) -> list[str]:
    return [f"-{key}" for key in keys]
