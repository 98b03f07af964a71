from collections.abc import Iterable
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from django.db.models import Exists, F, OuterRef, Prefetch, QuerySet, Subquery, Sum
from django.db.models.functions import Coalesce
from django.utils import timezone

from twirl.accounts.models import User
from twirl.catalog.models import Product, Store, Variant
from twirl.catalog.selectors import list_available_products
from twirl.orders.choices import OrderStatus
from twirl.orders.models import Attribution, Order, OrderLine, Reservation

ATTRIBUTION_WINDOW = timedelta(days=7)
OPEN_STATUSES = [OrderStatus.PAID, OrderStatus.SHIPPED, OrderStatus.RETURN_REQUESTED, OrderStatus.RETURNED]


@dataclass(frozen=True)
class CartItem:
    """A cart line with the current state of its product."""

    variant: Variant
    qty: int
    # The variant's stock, less the units that other shoppers are paying for.
    stock: int
    is_available: bool

    @property
    def product(self) -> Product:
        return self.variant.product

    @property
    def total_minor(self) -> int:
        return self.product.price_minor * self.qty


def list_cart_items(user: User) -> list[CartItem]:
    """Return the cart, oldest line first."""
    reservations = Reservation.objects.filter(variant=OuterRef("variant")).exclude(checkout__user=user)
    reserved_qty = reservations.values("variant").annotate(total=Sum("qty")).values("total")
    lines = (
        user.cart_lines.select_related("variant__product__store")
        .annotate(
            reserved_qty=Coalesce(Subquery(reserved_qty), 0),
            is_available=Exists(list_available_products().filter(id=OuterRef("variant__product_id"))),
        )
        .order_by("created_at", "id")
    )
    return [
        CartItem(line.variant, line.qty, max(0, line.variant.stock - line.reserved_qty), line.is_available)
        for line in lines
    ]


def find_attributed_look_ids(user: User, product_ids: Iterable[UUID]) -> dict[UUID, UUID]:
    """Return, by product id, the look through which `user` last opened it within ATTRIBUTION_WINDOW."""
    attributions = Attribution.objects.filter(
        user=user, product_id__in=product_ids, opened_at__gte=timezone.now() - ATTRIBUTION_WINDOW
    )
    return dict(attributions.values_list("product_id", "look_id"))


def find_last_address(user: User) -> dict[str, str] | None:
    return user.orders.order_by("-created_at").values_list("address", flat=True).first()


def list_user_orders(user: User) -> QuerySet[Order]:
    """Return the user's orders, without those of checkouts that expired unpaid."""
    orders = Order.objects.filter(user=user).exclude(status=OrderStatus.CANCELLED, paid_at=None)
    return _prefetch_order_details(orders).order_by("-created_at", "-id")


def list_open_orders(user: User) -> QuerySet[Order]:
    """Return the orders that await a delivery, a return or a refund."""
    return list_user_orders(user).filter(status__in=OPEN_STATUSES)


def list_store_orders(store: Store) -> QuerySet[Order]:
    """Return every order of `store` that was paid, least recently changed first."""
    return _prefetch_order_details(store.orders.exclude(paid_at=None)).order_by("updated_at", "id")


def count_unshipped_units(store: Store) -> dict[UUID, int]:
    """Return, by variant id, the units that are sold but still on the store's shelves."""
    lines = OrderLine.objects.filter(order__store=store, order__status=OrderStatus.PAID)
    return dict(lines.values_list("variant_id").annotate(Sum("qty")))


def count_purchased_units(user: User, product_id: UUID) -> int:
    lines = OrderLine.objects.filter(order__user=user, order__paid_at__isnull=False, product_id=product_id)
    return lines.aggregate(total=Sum(F("qty") - F("refunded_qty"), default=0))["total"]


def _prefetch_order_details(orders: QuerySet[Order]) -> QuerySet[Order]:
    lines = Prefetch("lines", OrderLine.objects.select_related("product"))
    return orders.select_related("store", "checkout").prefetch_related(
        lines, "tracking_events", "refunds", "returns__items"
    )
