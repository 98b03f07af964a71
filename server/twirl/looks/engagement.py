"""Likes and try-ons, decayed with one half-life.

A look stores `log_engagement = log2(sum(2 ** (event_time / HALF_LIFE)))`. That value orders looks by their decayed
count at any later time, so it can be indexed. It is a logarithm because the sum itself overflows a float.
"""

import math
from datetime import datetime, timedelta

import numpy as np

HALF_LIFE = timedelta(hours=48)
# Equivalent to one event at the Unix epoch, whose decayed count underflows to zero.
NO_ENGAGEMENT = 0.0


def add_event(log_engagement: float, event_time: datetime) -> float:
    return float(np.logaddexp2(log_engagement, _count_half_lives(event_time)))


def remove_event(log_engagement: float, event_time: datetime) -> float:
    log_share = min(_count_half_lives(event_time) - log_engagement, 0)
    remaining_share = 1 - 2**log_share
    return log_engagement + math.log2(remaining_share) if remaining_share > 0 else NO_ENGAGEMENT


def compute_log_engagement(decayed_count: float, now: datetime) -> float:
    return math.log2(decayed_count) + _count_half_lives(now)


def _count_half_lives(time: datetime) -> float:
    return time.timestamp() / HALF_LIFE.total_seconds()
