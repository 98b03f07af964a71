"""The order's statuses and the transitions between them. The caller holds the lock from `lock_order`."""

from datetime import datetime
from uuid import UUID

from django.utils import timezone

from twirl.accounts.realtime import emit_to_users
from twirl.orders.choices import OrderStatus
from twirl.orders.errors import InvalidTransitionError
from twirl.orders.events import ORDER_TRACKING
from twirl.orders.models import Order

TRANSITIONS: dict[str, set[OrderStatus]] = {
    OrderStatus.PENDING_PAYMENT: {OrderStatus.PAID, OrderStatus.CANCELLED},
    OrderStatus.PAID: {OrderStatus.SHIPPED, OrderStatus.CANCELLED},
    OrderStatus.SHIPPED: {OrderStatus.DELIVERED, OrderStatus.CANCELLED},
    OrderStatus.DELIVERED: {OrderStatus.RETURN_REQUESTED},
    OrderStatus.RETURN_REQUESTED: {OrderStatus.RETURNED, OrderStatus.DELIVERED},
    # After a partial return, the remaining lines can be returned until the window closes.
    OrderStatus.RETURNED: {OrderStatus.REFUNDED, OrderStatus.RETURN_REQUESTED},
    OrderStatus.REFUNDED: {OrderStatus.RETURN_REQUESTED},
    OrderStatus.CANCELLED: set(),
}
UNDELIVERED_STATUSES = {OrderStatus.PENDING_PAYMENT, OrderStatus.PAID, OrderStatus.SHIPPED}


def lock_order(order_id: UUID) -> Order:
    return Order.objects.select_for_update(no_key=True).get(id=order_id)


def can_transition(order: Order, status: OrderStatus) -> bool:
    return status in TRANSITIONS[order.status]


def transition_order(
    order: Order, status: OrderStatus, *, tracking_status: str = "", note: str = "", at: datetime | None = None
) -> None:
    """Move `order` to `status` and add a timeline event, named `tracking_status` if that differs from `status`."""
    if not can_transition(order, status):
        raise InvalidTransitionError
    order.status = status
    add_tracking_event(order, tracking_status or status, note=note, at=at)
    if order.user_id is None:
        erase_delivery_details(order)


def add_tracking_event(order: Order, status: str, *, note: str = "", at: datetime | None = None) -> None:
    """Extend the timeline and save `order`, whose `updated_at` tells its store that something changed."""
    order.tracking_events.create(status=status, note=note, at=at or timezone.now())
    order.save()
    emit_order_update(order)


def emit_order_update(order: Order) -> None:
    if order.user_id:
        emit_to_users(ORDER_TRACKING, order, [order.user_id])


def erase_delivery_details(order: Order) -> None:
    """Erase what identifies the recipient, unless the store still needs it to deliver."""
    if order.status in UNDELIVERED_STATUSES:
        return
    order.address = None
    order.tracking_number = order.tracking_url = ""
    order.save()
    order.tracking_events.update(note="")
