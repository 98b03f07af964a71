"""Tracking events from a store. They may repeat, skip a step or arrive out of order."""

from datetime import datetime

from django.db import transaction
from django.utils import timezone

from twirl.orders.choices import OrderStatus, ShipmentStatus
from twirl.orders.errors import InvalidTransitionError
from twirl.orders.models import Order
from twirl.orders.services.messages import notify_shopper
from twirl.orders.state_machine import add_tracking_event, lock_order, transition_order
from twirl.wardrobe.services.purchases import create_purchase_garment


@transaction.atomic
def record_shipment_event(
    *,
    order: Order,
    status: str,
    note: str = "",
    at: datetime | None = None,
    carrier: str = "",
    tracking_number: str = "",
    tracking_url: str = "",
) -> Order:
    """Record a ShipmentStatus. Any of them implies that the order was shipped; after delivery all are ignored."""
    order = lock_order(order.id)
    if order.paid_at is None or order.status == OrderStatus.CANCELLED:
        raise InvalidTransitionError
    if order.delivered_at:
        return order
    # The delivery time starts the return window, so it cannot precede the payment or lie in the future.
    at = min(max(at or timezone.now(), order.paid_at), timezone.now())
    order.carrier = carrier or order.carrier
    order.tracking_number = tracking_number or order.tracking_number
    order.tracking_url = tracking_url or order.tracking_url
    order.save()

    if order.status == OrderStatus.PAID:
        _mark_shipped(order, note if status == ShipmentStatus.SHIPPED else "", at)
    if status == ShipmentStatus.DELIVERED:
        _mark_delivered(order, note, at)
    elif status != ShipmentStatus.SHIPPED:
        _record_progress(order, status, note, at)
    return order


def _mark_shipped(order: Order, note: str, at: datetime) -> None:
    transition_order(order, OrderStatus.SHIPPED, note=note, at=at)
    notify_shopper(order, title="Your order is on its way", body=f"{order.store.name} has sent order {order.number}.")


def _record_progress(order: Order, status: str, note: str, at: datetime) -> None:
    if order.tracking_events.filter(status=status, note=note, at__date=timezone.localdate(at)).exists():
        return
    add_tracking_event(order, status, note=note, at=at)
    if status == ShipmentStatus.OUT_FOR_DELIVERY:
        notify_shopper(order, title="Out for delivery", body=f"Order {order.number} is with the courier.")


def _mark_delivered(order: Order, note: str, at: datetime) -> None:
    order.delivered_at = at
    transition_order(order, OrderStatus.DELIVERED, note=note, at=at)
    if order.user_id is None:
        return
    for line in order.lines.select_related("product"):
        create_purchase_garment(
            user_id=order.user_id, product=line.product, order_line_id=line.id, price_minor=line.unit_price_minor
        )
    notify_shopper(order, title="Your order has arrived", body=f"Order {order.number} is now in your wardrobe.")
