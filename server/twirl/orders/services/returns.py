from collections.abc import Mapping
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from twirl.orders.choices import OrderStatus, ReturnStatus, TrackingStatus
from twirl.orders.errors import InvalidTransitionError, NothingToReturnError, ReturnWindowClosedError
from twirl.orders.models import Order, OrderReturn
from twirl.orders.quantities import QtyByLine, get_item_quantities, get_kept_quantities
from twirl.orders.services.messages import mail_shopper, notify_shopper
from twirl.orders.services.refunds import create_refund
from twirl.orders.state_machine import lock_order, transition_order
from twirl.wardrobe.services.purchases import delete_purchase_garments


@transaction.atomic
def request_return(*, order: Order, reason: str, qty_by_line_id: Mapping[UUID, int] | None = None) -> Order:
    """Open a return for `qty_by_line_id`, or for every unit that has not been returned."""
    order = lock_order(order.id)
    quantities = get_kept_quantities(order) if qty_by_line_id is None else _resolve_lines(order, qty_by_line_id)
    open_return = order.returns.filter(status=ReturnStatus.REQUESTED).first()
    if open_return and get_item_quantities(open_return.items.all()) == quantities:
        return order
    if order.delivered_at and not order.is_return_window_open:
        raise ReturnWindowClosedError
    if not quantities or any(qty > line.kept_qty for line, qty in quantities.items()):
        raise NothingToReturnError
    transition_order(order, OrderStatus.RETURN_REQUESTED)
    order_return = order.returns.create(reason=reason)
    for line, qty in quantities.items():
        order_return.items.create(line=line, qty=qty)
    mail_shopper(order, quantities, subject=f"Your return for order {order.number}", template="return_requested")
    return order


@transaction.atomic
def confirm_return(*, order: Order) -> Order:
    """The store has the items back. It decides whether to sell them again, so stock does not change."""
    order = lock_order(order.id)
    if order_return := _decide_return(order, ReturnStatus.CONFIRMED):
        transition_order(order, OrderStatus.RETURNED)
        quantities = get_item_quantities(order_return.items.all())
        # A line's garment stays for as long as the shopper keeps one of its units.
        delete_purchase_garments(order_line_ids=[line.id for line, qty in quantities.items() if qty == line.kept_qty])
        create_refund(order, quantities)
    return order


@transaction.atomic
def reject_return(*, order: Order, note: str) -> Order:
    order = lock_order(order.id)
    if order_return := _decide_return(order, ReturnStatus.REJECTED):
        transition_order(order, OrderStatus.DELIVERED, tracking_status=TrackingStatus.RETURN_REJECTED, note=note)
        notify_shopper(order, title=f"{order.store.name} didn't accept your return", body=note)
        subject = f"Your return for order {order.number} wasn't accepted"
        mail_shopper(order, get_item_quantities(order_return.items.all()), subject=subject, template="return_rejected")
    return order


def _resolve_lines(order: Order, qty_by_line_id: Mapping[UUID, int]) -> QtyByLine:
    return {get_object_or_404(order.lines, id=line_id): qty for line_id, qty in qty_by_line_id.items()}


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
