"""The step from a cart to pending orders whose units are reserved."""

from collections import defaultdict

from django.db import transaction
from django.utils import timezone

from twirl.accounts.models import User
from twirl.catalog.models import Product, Store
from twirl.core.money import format_price
from twirl.orders import errors
from twirl.orders.choices import CheckoutStatus
from twirl.orders.models import Checkout, Order, OrderLine, Reservation
from twirl.orders.payment_gateway import MAX_PAYMENT_MINOR, MIN_PAYMENT_MINOR
from twirl.orders.selectors import CartItem, count_purchased_units, find_attributed_look_ids, list_cart_items
from twirl.orders.services.cart import lock_cart
from twirl.orders.services.stock import lock_variants

MAX_DROP_UNITS_PER_USER = 2


@transaction.atomic
def reserve_cart(*, user: User, address: dict[str, str], expected_total_minor: int, app_return_url: str) -> Checkout:
    """Create an open checkout with one pending order per store, or raise the reason why the cart cannot be bought."""
    lock_cart(user.id)
    if user.checkouts.filter(status=CheckoutStatus.OPEN).exists():
        raise errors.CheckoutInProgressError
    lock_variants(user.cart_lines.values_list("variant_id", flat=True))
    # Read after the lock, so that the stock reflects every reservation made by the lock's previous holder.
    items = list_cart_items(user)
    _validate_items(user, items)
    total_minor = sum(item.total_minor for item in items)
    _validate_total(total_minor, expected_total_minor)

    checkout = Checkout.objects.create(user=user, total_minor=total_minor, app_return_url=app_return_url)
    Reservation.objects.bulk_create(
        Reservation(checkout=checkout, variant=item.variant, qty=item.qty) for item in items
    )
    items_by_store: dict[Store, list[CartItem]] = defaultdict(list)
    for item in items:
        items_by_store[item.product.store].append(item)
    for store, store_items in items_by_store.items():
        order = checkout.orders.create(
            user=user,
            store=store,
            address=address,
            return_days=store.return_days,
            total_minor=sum(item.total_minor for item in store_items),
        )
        _create_lines(order, user, store_items)
    return checkout


def _validate_items(user: User, items: list[CartItem]) -> None:
    if not items:
        raise errors.CartEmptyError
    for item in items:
        if not item.is_available:
            raise errors.ProductUnavailableError(f"{item.product.title} is no longer available.")
        if item.product.is_drop:
            _validate_drop(user, item.product, sum(other.qty for other in items if other.product == item.product))
        if item.stock == 0:
            raise errors.SizeSoldOutError
        if item.stock < item.qty:
            raise errors.InsufficientStockError(f"{item.product.title} has only {item.stock} left in your size.")


def _validate_drop(user: User, product: Product, qty: int) -> None:
    if product.drop_starts_at and product.drop_starts_at > timezone.now():
        raise errors.DropNotStartedError(f"{product.title} hasn't dropped yet.")
    if qty + count_purchased_units(user, product.id) > MAX_DROP_UNITS_PER_USER:
        raise errors.DropLimitError(f"{product.title} is limited to {MAX_DROP_UNITS_PER_USER} per person.")


def _validate_total(total_minor: int, expected_total_minor: int) -> None:
    if total_minor != expected_total_minor:
        raise errors.PriceChangedError(
            f"Your total has changed from {format_price(expected_total_minor)} to {format_price(total_minor)}."
        )
    if not MIN_PAYMENT_MINOR <= total_minor <= MAX_PAYMENT_MINOR:
        raise errors.TotalOutOfRangeError(
            f"A card payment must be between {format_price(MIN_PAYMENT_MINOR)} and {format_price(MAX_PAYMENT_MINOR)}."
        )


def _create_lines(order: Order, user: User, items: list[CartItem]) -> None:
    look_ids = find_attributed_look_ids(user, [item.product.id for item in items])
    OrderLine.objects.bulk_create(
        OrderLine(
            order=order,
            product=item.product,
            variant=item.variant,
            title=item.product.title,
            size=item.variant.size,
            qty=item.qty,
            unit_price_minor=item.product.price_minor,
            attributed_look_id=look_ids.get(item.product.id),
        )
        for item in items
    )
