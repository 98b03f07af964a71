import logging

from celery import shared_task
from django.db import transaction
from django.db.models import F

from twirl.core.money import format_price
from twirl.core.task_queue import enqueue_on_commit
from twirl.orders.choices import OrderStatus, RefundStatus, TrackingStatus
from twirl.orders.errors import PaymentServiceError
from twirl.orders.models import Order, Refund
from twirl.orders.payment_gateway import RefundResult, ensure_refund
from twirl.orders.quantities import QtyByLine, compute_total_minor, get_item_quantities
from twirl.orders.services.messages import mail_shopper, notify_shopper
from twirl.orders.signals import refund_created
from twirl.orders.state_machine import add_tracking_event, lock_order, transition_order

logger = logging.getLogger(__name__)


def create_refund(order: Order, quantities: QtyByLine) -> None:
    """Record that the price of `quantities` is owed to the shopper. The caller holds the order's lock."""
    refund = order.refunds.create(amount_minor=compute_total_minor(quantities))
    for line, qty in quantities.items():
        refund.items.create(line=line, qty=qty)
        line.refunded_qty += qty
        line.save(update_fields=["refunded_qty"])
    refund_created.send(Refund, refund=refund)
    enqueue_on_commit(submit_refund, str(refund.id))


@shared_task
def submit_refund(refund_id: str) -> None:
    """Send a pending refund to the payment service, or fetch its result. It stays pending on any failure."""
    refund = Refund.objects.select_related("order__checkout").filter(id=refund_id, status=RefundStatus.PENDING).first()
    if refund is None:
        return
    try:
        # The payment service refuses an amount of zero, which returning a free item produces.
        result = ensure_refund(refund) if refund.amount_minor else RefundResult("", RefundStatus.SUCCEEDED)
    except PaymentServiceError:
        logger.exception("payment service did not accept refund %s", refund_id)
        return
    apply_refund_result(refund=refund, result=result)


@transaction.atomic
def apply_refund_result(*, refund: Refund, result: RefundResult) -> None:
    order = lock_order(refund.order_id)
    attempt = order.refunds.filter(id=refund.id, attempt_number=refund.attempt_number, status=RefundStatus.PENDING)
    if not attempt.update(status=result.status, payment_ref=result.payment_ref):
        return
    if result.status == RefundStatus.SUCCEEDED:
        _complete_refund(order, refund)
    elif result.status == RefundStatus.FAILED:
        logger.error("refund %s failed at the payment service", result.payment_ref)


def record_refund_failure(*, payment_ref: str) -> None:
    """A bank can reject a refund days after it succeeded. The back office then retries it."""
    if Refund.objects.filter(payment_ref=payment_ref).update(status=RefundStatus.FAILED):
        logger.error("refund %s failed at the shopper's bank", payment_ref)


@transaction.atomic
def retry_refund(*, refund: Refund) -> None:
    failed_refund = Refund.objects.filter(id=refund.id, status=RefundStatus.FAILED)
    if failed_refund.update(status=RefundStatus.PENDING, attempt_number=F("attempt_number") + 1, payment_ref=""):
        enqueue_on_commit(submit_refund, str(refund.id))


def _complete_refund(order: Order, refund: Refund) -> None:
    amount = format_price(refund.amount_minor)
    note = f"{amount} to your card"
    is_settled = not order.refunds.exclude(status=RefundStatus.SUCCEEDED).exists()
    if order.status == OrderStatus.RETURNED and is_settled:
        transition_order(order, OrderStatus.REFUNDED, note=note)
    else:
        add_tracking_event(order, TrackingStatus.REFUNDED, note=note)
    notify_shopper(order, title=f"{amount} refunded", body="It can take 5 to 10 days to show on your card.")
    quantities = get_item_quantities(refund.items.all())
    mail_shopper(order, quantities, subject=f"Your refund for order {order.number}", template="refund_sent")
