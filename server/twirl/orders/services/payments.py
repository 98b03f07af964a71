"""The effects of a payment's result. Webhooks, the return page and reconciliation all arrive here, in any order."""

from uuid import UUID

from django.db import transaction
from django.utils import timezone

from twirl.looks.services.interactions import record_purchase
from twirl.orders.choices import CheckoutStatus, OrderStatus
from twirl.orders.models import Checkout, Order, OrderLine
from twirl.orders.payment_gateway import PaymentSession
from twirl.orders.quantities import get_kept_quantities
from twirl.orders.services.cart import remove_purchased_units
from twirl.orders.services.messages import mail_shopper, notify_shopper
from twirl.orders.services.refunds import create_refund
from twirl.orders.services.stock import deduct_stock
from twirl.orders.signals import order_paid
from twirl.orders.state_machine import emit_order_update, transition_order


@transaction.atomic
def apply_payment_session(*, checkout_id: UUID, session: PaymentSession) -> Checkout:
    checkout = _lock_checkout(checkout_id)
    if checkout.status == CheckoutStatus.OPEN:
        if session.status == CheckoutStatus.PAID:
            _mark_paid(checkout, session.payment_ref)
        elif session.status == CheckoutStatus.EXPIRED:
            checkout.decline_message = session.decline_message or checkout.decline_message
            _mark_expired(checkout)
    elif session.status == CheckoutStatus.PAID and not checkout.payment_ref:
        _refund_late_payment(checkout, session.payment_ref)
    return checkout


@transaction.atomic
def expire_unpublished_checkout(*, checkout_id: UUID) -> Checkout:
    """Expire the checkout if no shopper has received its URL. A page may exist, but nobody can open it."""
    checkout = _lock_checkout(checkout_id)
    if checkout.status == CheckoutStatus.OPEN and not checkout.session_id:
        _mark_expired(checkout)
    return checkout


@transaction.atomic
def record_decline(*, checkout_id: UUID, message: str) -> None:
    """Keep the message for the app. The page stays open for another card, and so do the reservations."""
    checkout = _lock_checkout(checkout_id)
    if checkout.status != CheckoutStatus.OPEN:
        return
    checkout.decline_message = message
    checkout.save()
    for order in checkout.orders.all():
        emit_order_update(order)


def _lock_checkout(checkout_id: UUID) -> Checkout:
    return Checkout.objects.select_for_update(no_key=True).get(id=checkout_id)


def _lock_orders(checkout: Checkout) -> list[Order]:
    return list(checkout.orders.select_for_update(no_key=True).order_by("id"))


def _mark_paid(checkout: Checkout, payment_ref: str) -> None:
    lines = list(OrderLine.objects.filter(order__checkout=checkout))
    # The cart is locked before the variants, as in reserve_cart.
    if checkout.user_id:
        remove_purchased_units(user_id=checkout.user_id, lines=lines)
    deduct_stock(lines)
    checkout.reservations.all().delete()
    checkout.status = CheckoutStatus.PAID
    checkout.payment_ref = payment_ref
    checkout.decline_message = ""
    checkout.save()
    for order in _lock_orders(checkout):
        _mark_order_paid(order)


def _mark_order_paid(order: Order) -> None:
    order.paid_at = timezone.now()
    transition_order(order, OrderStatus.PAID, at=order.paid_at)
    order_paid.send(Order, order=order)
    quantities = get_kept_quantities(order)
    notify_shopper(order, title="Order confirmed", body=f"{order.store.name} is getting order {order.number} ready.")
    mail_shopper(order, quantities, subject=f"Your Twirl order {order.number} is confirmed", template="order_confirmed")
    if order.user:
        for look_id in {line.attributed_look_id for line in quantities if line.attributed_look_id}:
            record_purchase(look_id=look_id, user=order.user)


def _mark_expired(checkout: Checkout) -> None:
    checkout.reservations.all().delete()
    checkout.status = CheckoutStatus.EXPIRED
    checkout.save()
    for order in _lock_orders(checkout):
        transition_order(order, OrderStatus.CANCELLED)


def _refund_late_payment(checkout: Checkout, payment_ref: str) -> None:
    """Return a payment for an expired checkout, whose units may have been sold to someone else."""
    checkout.payment_ref = payment_ref
    checkout.save()
    for order in _lock_orders(checkout):
        order.paid_at = timezone.now()
        order.save()
        create_refund(order, get_kept_quantities(order))
