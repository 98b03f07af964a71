from datetime import timedelta

from django.db.models import Q, QuerySet
from django.utils import timezone

from twirl.accounts.models import User
from twirl.catalog.models import Product, ProductSort
from twirl.catalog.recommendations import build_recommendation_key

LIVE_DROP_DURATION = timedelta(days=7)
ORDERING_BY_SORT: dict[str, list[str]] = {
    ProductSort.RECOMMENDED: ["-recommendation_key", "-id"],
    ProductSort.NEWEST: ["-created_at", "-id"],
    ProductSort.PRICE_LOW: ["price_minor", "id"],
    ProductSort.PRICE_HIGH: ["-price_minor", "-id"],
}


def build_available_condition(product_field: str = "") -> Q:
    """Match the products that shoppers can see: the active ones of verified stores.

    `product_field` is a foreign key path such as "product"; it is empty for a queryset of products.
    """
    prefix = f"{product_field}__" if product_field else ""
    return Q(**{f"{prefix}is_active": True, f"{prefix}store__verified": True})


def list_available_products() -> QuerySet[Product]:
    return Product.objects.filter(build_available_condition())


def list_sorted_products(viewer: User, sort: str) -> QuerySet[Product]:
    products = list_available_products()
    if sort == ProductSort.RECOMMENDED:
        products = products.annotate(recommendation_key=build_recommendation_key(viewer))
    return products.order_by(*ORDERING_BY_SORT[sort])


def list_drops() -> QuerySet[Product]:
    """Return the live and upcoming drops in order of their start."""
    drops = list_available_products().filter(is_drop=True, drop_starts_at__gt=timezone.now() - LIVE_DROP_DURATION)
    return drops.order_by("drop_starts_at", "id")
