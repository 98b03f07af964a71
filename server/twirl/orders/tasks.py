"""Periodic tasks that finish whatever a lost webhook, message or connection left pending."""

import logging
from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.utils import timezone

from twirl.core.task_queue import periodic_task
from twirl.orders.choices import CheckoutStatus, RefundStatus
from twirl.orders.errors import PaymentServiceError
from twirl.orders.models import Attribution, Checkout, PendingMail, Refund
from twirl.orders.selectors import ATTRIBUTION_WINDOW
from twirl.orders.services.checkout import refresh_checkout
from twirl.orders.services.mail import send_pending_mail
from twirl.orders.services.payments import expire_unpublished_checkout
from twirl.orders.services.refunds import submit_refund

logger = logging.getLogger(__name__)

# Longer than a request takes to open a payment page.
RECONCILIATION_DELAY = timedelta(minutes=1)
MAIL_RETENTION = timedelta(days=7)
UNPAID_CHECKOUT_RETENTION = timedelta(days=30)


@shared_task
def reconcile_checkout(checkout_id: str) -> None:
    try:
        refresh_checkout(checkout=expire_unpublished_checkout(checkout_id=UUID(checkout_id)))
    except PaymentServiceError:
        logger.exception("payment service did not report the state of checkout %s", checkout_id)


@periodic_task(timedelta(minutes=1))
def reconcile_checkouts() -> None:
    cutoff = timezone.now() - RECONCILIATION_DELAY
    checkouts = Checkout.objects.filter(status=CheckoutStatus.OPEN, created_at__lt=cutoff)
    for checkout_id in checkouts.values_list("id", flat=True):
        reconcile_checkout.delay(str(checkout_id))


@periodic_task(timedelta(minutes=5))
def submit_pending_refunds() -> None:
    for refund_id in Refund.objects.filter(status=RefundStatus.PENDING).values_list("id", flat=True):
        submit_refund.delay(str(refund_id))


@periodic_task(timedelta(minutes=5))
def resend_pending_mail() -> None:
    for mail_id in PendingMail.objects.order_by("created_at").values_list("id", flat=True):
        send_pending_mail.delay(str(mail_id))


@periodic_task(timedelta(hours=1))
def delete_expired_order_data() -> None:
    now = timezone.now()
    Attribution.objects.filter(opened_at__lt=now - ATTRIBUTION_WINDOW).delete()
    PendingMail.objects.filter(created_at__lt=now - MAIL_RETENTION).delete()
    unpaid_checkouts = Checkout.objects.filter(status=CheckoutStatus.EXPIRED, payment_ref="")
    unpaid_checkouts.filter(created_at__lt=now - UNPAID_CHECKOUT_RETENTION).delete()
