"""The order of a feed."""

from dataclasses import asdict
from datetime import datetime
from uuid import UUID

from twirl.accounts.models import User
from twirl.feed.candidates import FeedQuery, compile_candidate_queries, fetch_candidates
from twirl.feed.models import FeedSort
from twirl.feed.score import Scoring
from twirl.feed.taste import get_style_affinities


def rank_looks(viewer: User, query: FeedQuery, *, now: datetime, excluded_ids: list[UUID], limit: int) -> list[UUID]:
    """Return the ids of the best `limit` looks posted until `now`. The caller omits hidden and dismissed ones."""
    queries = compile_candidate_queries(query.sort, query.filter_names, limit)
    arguments = asdict(query) | {"viewer_id": viewer.id, "posted_until": now, "excluded_ids": excluded_ids}
    scoring = _build_scoring(viewer, query, now) if query.sort == FeedSort.FOR_YOU else None
    if scoring:
        arguments |= scoring.build_arguments()

    candidates = fetch_candidates(queries.public, **arguments)
    lower_bound = None
    if len(candidates) == limit:
        # Followed creators can have thousands of looks, of which few could displace a public candidate.
        last_value = candidates[-1].sort_key[0]
        lower_bound = scoring.compute_min_log_engagement(last_value) if scoring else last_value
    candidates += fetch_candidates(queries.followed, lower_bound=lower_bound, **arguments)

    distinct_ids = dict.fromkeys(candidate.look_id for candidate in sorted(candidates, reverse=True))
    return list(distinct_ids)[:limit]


def _build_scoring(viewer: User, query: FeedQuery, now: datetime) -> Scoring:
    affinities = {style: value for style, value in get_style_affinities(viewer).items() if style in query.styles}
    return Scoring(viewer, affinities, now)
