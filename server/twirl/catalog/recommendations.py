"""The "recommended" order: brand match, then price match, then recency.

The order depends on the viewer, so no index holds it. Within a tier of equal matches it is the indexed order by age.
"""

from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from django.db.models import Case, Expression, F, Q, QuerySet, Value, When

from twirl.accounts.models import User
from twirl.catalog.models import Product

# Longer than the age of any product, so that recency only orders the products of one tier.
TIER_BONUS = timedelta(days=100 * 365)


class Tier(NamedTuple):
    condition: Q
    bonus: timedelta


def build_recommendation_key(viewer: User) -> Expression:
    """Combine tier and recency into the single value that a cursor holds."""
    return F("created_at") + Case(*(When(tier.condition, then=Value(tier.bonus)) for tier in _list_tiers(viewer)))


def list_recommended_ids(
    products: QuerySet[Product], viewer: User, *, below_key: datetime | None, limit: int
) -> list[UUID]:
    """Return the first `limit` of `products` whose recommendation key is less than `below_key`."""
    product_ids: list[UUID] = []
    for tier in _list_tiers(viewer):
        rows = products.filter(tier.condition).order_by("-created_at", "-id")
        if below_key:
            rows = rows.filter(created_at__lt=below_key - tier.bonus)
        product_ids += rows.values_list("id", flat=True)[: limit - len(product_ids)]
        if len(product_ids) == limit:
            break
    return product_ids


def _list_tiers(viewer: User) -> list[Tier]:
    has_brand = Q(brand__in=viewer.brands)
    has_price = Q(price_minor__range=(viewer.price_min, viewer.price_max))
    return [
        Tier(has_brand & has_price, 3 * TIER_BONUS),
        Tier(has_brand & ~has_price, 2 * TIER_BONUS),
        Tier(~has_brand & has_price, TIER_BONUS),
        Tier(~has_brand & ~has_price, timedelta()),
    ]
