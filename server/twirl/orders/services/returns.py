from collections.abc import Collection
from uuid import UUID

from django.db import transaction
from django.http import Http404

from twirl.orders.choices import OrderStatus, ReturnStatus, TrackingStatus
from twirl.orders.errors import InvalidTransitionError, NothingToReturnError, ReturnWindowClosedError
from twirl.orders.models import Order, OrderLine, OrderReturn
from twirl.orders.services.messages import notify_shopper, queue_mail
from twirl.orders.services.refunds import create_refund
from twirl.orders.state_machine import lock_order, transition_order
from twirl.wardrobe.services.purchases import delete_purchase_garments


@transaction.atomic
def request_return(*, order: Order, reason: str, line_ids: Collection[UUID] | None = None) -> Order:
    """Open a return for `line_ids`, or for every line that has not been returned."""
    order = lock_order(order.id)
    lines = _select_returnable_lines(order, line_ids)
    open_return = order.returns.filter(status=ReturnStatus.REQUESTED).first()
    if open_return and set(open_return.lines.all()) == set(lines):
        return order
    if order.delivered_at and not order.is_return_window_open:
        raise ReturnWindowClosedError
    if not lines:
        raise NothingToReturnError
    transition_order(order, OrderStatus.RETURN_REQUESTED)
    order.returns.create(reason=reason).lines.set(lines)
    queue_mail(order, lines, subject=f"Your return for order {order.number}", template="return_requested")
    return order


@transaction.atomic
def confirm_return(*, order: Order) -> Order:
    """The store has the items back. It decides whether to sell them again, so stock does not change."""
    order = lock_order(order.id)
    if order_return := _decide_return(order, ReturnStatus.CONFIRMED):
        transition_order(order, OrderStatus.RETURNED)
        lines = list(order_return.lines.all())
        delete_purchase_garments(order_line_ids=[line.id for line in lines])
        create_refund(order, lines)
    return order


@transaction.atomic
def reject_return(*, order: Order, note: str) -> Order:
    order = lock_order(order.id)
    if order_return := _decide_return(order, ReturnStatus.REJECTED):
        transition_order(order, OrderStatus.DELIVERED, tracking_status=TrackingStatus.RETURN_REJECTED, note=note)
        notify_shopper(order, title=f"{order.store.name} didn't accept your return", body=note)
        subject = f"Your return for order {order.number} wasn't accepted"
        queue_mail(order, list(order_return.lines.all()), subject=subject, template="return_rejected")
    return order


def _select_returnable_lines(order: Order, line_ids: Collection[UUID] | None) -> list[OrderLine]:
    if line_ids is None:
        return list(order.lines.filter(refund=None))
    lines = list(order.lines.filter(id__in=line_ids))
    if len(lines) != len(set(line_ids)):
        raise Http404
    return [line for line in lines if line.refund_id is None]


def _decide_return(order: Order, decision: ReturnStatus) -> OrderReturn | None:
    """Close the latest return with `decision`. Return None if it already has that decision."""
    order_return = order.returns.last()
    if order_return and order_return.status == decision:
        return None
    if order_return is None or order_return.status != ReturnStatus.REQUESTED:
        raise InvalidTransitionError("This order has no open return.")
    order_return.status = decision
    order_return.save()
    return order_return
