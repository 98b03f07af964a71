from django.db import transaction

from twirl.orders.choices import OrderStatus
from twirl.orders.errors import InvalidTransitionError
from twirl.orders.models import Order
from twirl.orders.quantities import get_kept_quantities
from twirl.orders.services.messages import mail_shopper, notify_shopper
from twirl.orders.services.refunds import create_refund
from twirl.orders.services.stock import restore_stock
from twirl.orders.state_machine import lock_order, transition_order


@transaction.atomic
def cancel_order_as_shopper(*, order: Order) -> Order:
    order = lock_order(order.id)
    if order.status != OrderStatus.CANCELLED:
        if order.status == OrderStatus.SHIPPED:
            raise InvalidTransitionError("This order has been shipped. You can return it when it arrives.")
        _cancel_paid_order(order, "You cancelled this order")
        restore_stock(list(order.lines.all()))
    return order


@transaction.atomic
def cancel_order_as_store(*, order: Order, note: str) -> Order:
    """The units do not go back on sale: a store cancels when it lacks them, or when the parcel is lost."""
    order = lock_order(order.id)
    if order.status != OrderStatus.CANCELLED:
        _cancel_paid_order(order, note)
        notify_shopper(order, title=f"{order.store.name} cancelled your order", body="You'll be refunded in full.")
    return order


def _cancel_paid_order(order: Order, note: str) -> None:
    # An unpaid order is cancelled only with its whole checkout, once the payment page has expired.
    if order.status not in {OrderStatus.PAID, OrderStatus.SHIPPED}:
        raise InvalidTransitionError("Only a paid order that hasn't been delivered can be cancelled.")
    transition_order(order, OrderStatus.CANCELLED, note=note)
    quantities = get_kept_quantities(order)
    mail_shopper(order, quantities, subject=f"Your Twirl order {order.number} is cancelled", template="order_cancelled")
    create_refund(order, quantities)
