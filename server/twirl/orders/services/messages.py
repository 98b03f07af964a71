"""Notifications and mail about an order. An anonymised order has no recipient."""

import logging
from collections.abc import Sequence

from celery import shared_task
from django.core.mail import send_mail
from django.db import transaction
from django.template.loader import render_to_string

from twirl.accounts.models import NotificationKind
from twirl.catalog.serializers import ProductSummarySerializer
from twirl.core.money import format_price
from twirl.core.task_queue import enqueue_on_commit
from twirl.notifications.services import send_notification
from twirl.orders.addresses import format_address
from twirl.orders.models import Order, OrderLine, PendingMail

logger = logging.getLogger(__name__)


def notify_shopper(order: Order, *, title: str, body: str) -> None:
    """Send one notification for the order's latest tracking event."""
    if order.user is None:
        return
    first_line = order.lines.select_related("product").first()
    send_notification(
        user=order.user,
        kind=NotificationKind.ORDER,
        idempotency_key=f"order:{order.id}:{order.tracking_events.count()}",
        title=title,
        body=body,
        link=f"/orders/{order.id}",
        image_url=ProductSummarySerializer(first_line.product).data["thumbnail_url"] if first_line else None,
    )


def queue_mail(order: Order, lines: Sequence[OrderLine], *, subject: str, template: str) -> None:
    """Store a mail about `lines` in the caller's transaction, so that no SMTP or broker failure can lose it."""
    if order.user is None:
        return
    context = {
        "order": order,
        "address": format_address(order.address, separator="\n"),
        "lines": [(line, format_price(line.total_minor)) for line in lines],
        "total": format_price(sum(line.total_minor for line in lines)),
    }
    body = render_to_string(f"orders/mail/{template}.txt", context)
    mail = PendingMail.objects.create(user=order.user, subject=subject, body=body)
    enqueue_on_commit(send_pending_mail, str(mail.id))


@shared_task
def send_pending_mail(mail_id: str) -> None:
    with transaction.atomic():
        mail = PendingMail.objects.select_for_update(skip_locked=True).filter(id=mail_id).first()
        if mail is None:
            return
        try:
            send_mail(mail.subject, mail.body, None, [mail.user.email])
        except (OSError, ValueError) as error:
            # Only the type is logged, because an SMTP error quotes the recipient's address.
            logger.warning("mail %s was not sent: %s", mail_id, type(error).__name__)
            return
        mail.delete()
