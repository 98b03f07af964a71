from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import DateTimeField, ExpressionWrapper, F
from django.utils import timezone

from twirl.accounts.models import NotificationKind
from twirl.catalog.serializers import ProductSummarySerializer
from twirl.core.money import format_price
from twirl.earnings.models import Commission, CommissionStatus
from twirl.notifications.services import send_notification
from twirl.orders.choices import OrderStatus
from twirl.orders.models import Order, OrderLine
from twirl.orders.state_machine import lock_order

COMMISSION_PERCENT = 10


def create_commissions(*, order: Order) -> None:
    """Credit each attributed line's look with COMMISSION_PERCENT of the line's total, rounded down."""
    for line in order.lines.select_related("attributed_look__author", "product"):
        look = line.attributed_look
        amount_minor = line.total_minor * COMMISSION_PERCENT // 100
        if look and amount_minor:
            commission = Commission.objects.create(creator=look.author, line=line, look=look, amount_minor=amount_minor)
            body = f"{line.title} earns you {format_price(amount_minor)} once its return window closes."
            _notify_creator(commission, title="Your look made a sale", body=body)


def reverse_commissions(*, lines: list[OrderLine]) -> None:
    Commission.objects.filter(line__in=lines).update(status=CommissionStatus.REVERSED)


def release_commissions() -> None:
    """Make available the commission on every order whose return window has closed with no return open."""
    return_deadline = F("line__order__delivered_at") + F("line__order__return_days") * timedelta(days=1)
    due_commissions = Commission.objects.alias(
        return_deadline=ExpressionWrapper(return_deadline, DateTimeField())
    ).filter(status=CommissionStatus.PENDING, return_deadline__lt=timezone.now())
    for order_id in set(due_commissions.values_list("line__order_id", flat=True)):
        _release_order_commissions(order_id)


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
        image_url=ProductSummarySerializer(commission.line.product).data["thumbnail_url"],
    )
