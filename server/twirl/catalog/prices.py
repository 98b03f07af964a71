"""The crossed-out price: the lowest price of the 30 days before a reduction, as EU price law requires."""

from collections.abc import Mapping
from datetime import timedelta
from uuid import UUID

from django.db.models import Min, OuterRef, Subquery
from django.utils import timezone

from twirl.catalog.models import PastPrice, Product

PRICE_HISTORY_WINDOW = timedelta(days=30)


def record_price_changes(old_prices: Mapping[UUID, int]) -> None:
    """Record the prices that have just been replaced, by product id, and update `previous_price_minor`."""
    PastPrice.objects.bulk_create(
        PastPrice(product_id=product_id, price_minor=price) for product_id, price in old_prices.items()
    )
    lowest_price_if_higher = (
        PastPrice.objects.filter(product=OuterRef("id"), ended_at__gt=timezone.now() - PRICE_HISTORY_WINDOW)
        .values("product")
        .annotate(lowest_price=Min("price_minor"))
        .filter(lowest_price__gt=OuterRef("price_minor"))
        .values("lowest_price")
    )
    Product.objects.filter(id__in=old_prices).update(previous_price_minor=Subquery(lowest_price_if_higher))


def expire_price_history() -> None:
    """Delete prices older than the window. A reduction that old has become the regular price."""
    PastPrice.objects.filter(ended_at__lte=timezone.now() - PRICE_HISTORY_WINDOW).delete()
    Product.objects.filter(previous_price_minor__isnull=False, past_prices=None).update(previous_price_minor=None)
