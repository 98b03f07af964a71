"""Paging through a ranking that Redis keeps, so that no look repeats while scores change.

A ranking is an append-only list of look ids that grows one batch at a time. It grants no access: each page is read
through filter_visible_looks.
"""

import logging
import uuid
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from django.core.cache import cache
from django.utils import timezone
from redis import RedisError

from twirl.accounts.models import User
from twirl.core.locks import acquire_transaction_lock
from twirl.feed.candidates import FeedQuery
from twirl.feed.errors import FeedCursorExpiredError
from twirl.feed.ranking import rank_looks
from twirl.feed.taste import exclude_dismissed_looks
from twirl.looks.cards import load_look_cards
from twirl.looks.models import Look

logger = logging.getLogger(__name__)

RANKING_BATCH_SIZE = 24
RANKING_IDLE_TIMEOUT = timedelta(minutes=30)


class FeedCursor(NamedTuple):
    ranking_id: str
    offset: int


@dataclass
class Ranking:
    query: FeedQuery
    started_at: datetime = field(default_factory=timezone.now)
    look_ids: list[UUID] = field(default_factory=list)
    is_complete: bool = False


@dataclass(frozen=True)
class FeedPage:
    results: list[Look]
    next_cursor: FeedCursor | None


def get_feed_page(viewer: User, query: FeedQuery, *, cursor: FeedCursor | None, limit: int) -> FeedPage:
    """Return the page at `cursor`, or the first page of a new ranking for `query`."""
    ranking_id, offset = cursor or FeedCursor(uuid.uuid4().hex, 0)
    cache_key = f"feed:{viewer.id}:{ranking_id}"
    ranking = _load_ranking(cache_key) if cursor else Ranking(query)

    looks: list[Look] = []
    while len(looks) < limit and _has_more(ranking, offset):
        if offset >= len(ranking.look_ids):
            offset = len(ranking.look_ids)
            _extend_ranking(ranking, viewer)
        look_ids = ranking.look_ids[offset : offset + limit - len(looks)]
        looks += load_look_cards(viewer, exclude_dismissed_looks(viewer, look_ids))
        offset += len(look_ids)

    _save_ranking(cache_key, ranking)
    return FeedPage(looks, FeedCursor(ranking_id, offset) if _has_more(ranking, offset) else None)


def _has_more(ranking: Ranking, offset: int) -> bool:
    return offset < len(ranking.look_ids) or not ranking.is_complete


def _extend_ranking(ranking: Ranking, viewer: User) -> None:
    batch = rank_looks(
        viewer, ranking.query, now=ranking.started_at, excluded_ids=ranking.look_ids, limit=RANKING_BATCH_SIZE
    )
    ranking.look_ids += batch
    ranking.is_complete = len(batch) < RANKING_BATCH_SIZE


def _load_ranking(cache_key: str) -> Ranking:
    # A request and its retry could otherwise append different batches.
    acquire_transaction_lock(cache_key)
    ranking = cache.get(cache_key)
    if ranking is None:
        raise FeedCursorExpiredError
    return ranking


def _save_ranking(cache_key: str, ranking: Ranking) -> None:
    try:
        cache.set(cache_key, ranking, RANKING_IDLE_TIMEOUT.seconds)
    except RedisError:
        # The page is still correct; only its cursor is lost.
        logger.exception("could not save ranking %s", cache_key)
