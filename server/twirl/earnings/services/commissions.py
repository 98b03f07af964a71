from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import DateTimeField, ExpressionWrapper, F
from django.utils import timezone

from twirl.accounts.models import NotificationKind
from twirl.catalog.serializers import build_product_thumbnail_url
from twirl.core.money import format_price
from twirl.earnings.models import Commission, CommissionStatus
from twirl.notifications.services import send_notification
from twirl.orders.choices import OrderStatus
from twirl.orders.models import Order, OrderLine, Refund
from twirl.orders.state_machine import lock_order

COMMISSION_PERCENT = 10


def create_commissions(*, order: Order) -> None:
    """Credit the author of each line's attributed look."""
    for line in order.lines.select_related("attributed_look__author", "product"):
        look = line.attributed_look
        amount_minor = _compute_commission_minor(line, line.qty)
        if look and amount_minor:
            commission = line.commissions.create(
                creator=look.author, look=look, qty=line.qty, amount_minor=amount_minor
            )
            body = f"{line.title} earns you {format_price(amount_minor)} once its return window closes."
            _notify_creator(commission, title="Your look made a sale", body=body)


def reverse_commissions(*, refund: Refund) -> None:
    """Reverse the commission on the refunded units. The kept units earn what they would have earned alone."""
    for item in refund.items.select_related("line"):
        line = item.line
        for commission in line.commissions.exclude(status=CommissionStatus.REVERSED):
            kept_minor = _compute_commission_minor(line, line.kept_qty)
            line.commissions.filter(id=commission.id).update(
                status=CommissionStatus.REVERSED,
                refund_item=item,
                qty=item.qty,
                amount_minor=commission.amount_minor - kept_minor,
            )
            if kept_minor:
                line.commissions.create(
                    creator_id=commission.creator_id,
                    look_id=commission.look_id,
                    created_at=commission.created_at,
                    qty=line.kept_qty,
                    amount_minor=kept_minor,
                )


def release_commissions() -> None:
    """Make available the commission on every order whose return window has closed with no return open."""
    return_deadline = F("line__order__delivered_at") + F("line__order__return_days") * timedelta(days=1)
    due_commissions = Commission.objects.alias(
        return_deadline=ExpressionWrapper(return_deadline, DateTimeField())
    ).filter(status=CommissionStatus.PENDING, return_deadline__lt=timezone.now())
    for order_id in set(due_commissions.values_list("line__order_id", flat=True)):
        _release_order_commissions(order_id)


def _compute_commission_minor(line: OrderLine, qty: int) -> int:
    """Return COMMISSION_PERCENT of the price of `qty` units, rounded down."""
    return line.unit_price_minor * qty * COMMISSION_PERCENT // 100


@transaction.atomic
def _release_order_commissions(order_id: UUID) -> None:
    # The lock waits for a return that was requested in the window's last moment.
    if lock_order(order_id).status == OrderStatus.RETURN_REQUESTED:
        return
    for commission in Commission.objects.filter(line__order_id=order_id, status=CommissionStatus.PENDING):
        commission.status = CommissionStatus.AVAILABLE
        commission.save(update_fields=["status"])
        title = f"{format_price(commission.amount_minor)} is now available"
        _notify_creator(commission, title=title, body=f"Your commission on {commission.line.title} has cleared.")


def _notify_creator(commission: Commission, *, title: str, body: str) -> None:
    if commission.creator is None:
        return
    send_notification(
        user=commission.creator,
        kind=NotificationKind.EARNINGS,
        idempotency_key=f"commission:{commission.id}:{commission.status}",
        title=title,
        body=body,
        link="/earnings",
        image_url=build_product_thumbnail_url(commission.line.product),
    )
