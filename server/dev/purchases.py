"""Purchases that skip the payment page, for the sample data and the end-to-end tests."""

from collections.abc import Sequence
from datetime import timedelta

from django.db.models import F
from django.utils import timezone

from dev.fake_payments.account import generate_id
from twirl.accounts.models import User
from twirl.catalog.models import Product
from twirl.earnings.services.commissions import release_commissions
from twirl.looks.models import Look
from twirl.orders.choices import CheckoutStatus, OrderStatus, ShipmentStatus
from twirl.orders.models import Checkout, Order
from twirl.orders.payment_gateway import PaymentSession
from twirl.orders.selectors import list_cart_items
from twirl.orders.services.attribution import record_attribution
from twirl.orders.services.cart import set_cart_qty
from twirl.orders.services.fulfilment import record_shipment_event
from twirl.orders.services.payments import apply_payment_session
from twirl.orders.services.reservations import reserve_cart

ADDRESS = {"street": "Rua das Flores 12", "unit": "", "postcode": "1200-195", "city": "Lisbon", "country": "PT"}


def reserve_products(user: User, products: Sequence[Product], *, look: Look | None = None) -> Checkout:
    """Add each product's best-stocked size to the cart, as opened from `look`, and reserve the cart."""
    for product in products:
        set_cart_qty(user=user, variant=product.variants.latest("stock"), qty=1)
        if look:
            record_attribution(user=user, look=look, product_id=product.id)
    return reserve_cart(
        user=user,
        address=ADDRESS | {"name": user.display_name},
        expected_total_minor=sum(item.total_minor for item in list_cart_items(user)),
        app_return_url="twirl://payment-return",
    )


def buy_products(user: User, products: Sequence[Product], *, look: Look | None = None) -> list[Order]:
    checkout = reserve_products(user, products, look=look)
    session = PaymentSession(generate_id("cs"), CheckoutStatus.PAID, payment_ref=generate_id("pi"))
    return list(apply_payment_session(checkout_id=checkout.id, session=session).orders.all())


def ship_order(order: Order) -> Order:
    return record_shipment_event(
        order=order,
        status=ShipmentStatus.SHIPPED,
        note="Left the warehouse",
        carrier="Europarcel",
        tracking_number=f"EP{order.id.int % 10**9:09d}",
    )


def deliver_order(order: Order, *, days_ago: int = 0) -> Order:
    """Deliver `order`, after moving its history `days_ago` into the past, and release any commission that is due."""
    age = timedelta(days=days_ago)
    undelivered_order = Order.objects.filter(id=order.id, status__in=[OrderStatus.PAID, OrderStatus.SHIPPED])
    if undelivered_order.update(created_at=F("created_at") - age, paid_at=F("paid_at") - age):
        order.tracking_events.update(at=F("at") - age)
    order = record_shipment_event(order=order, status=ShipmentStatus.DELIVERED, at=timezone.now() - age)
    release_commissions()
    return order
