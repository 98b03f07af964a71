"""Notifications and mail about an order. An anonymised order has no recipient."""

from django.template.loader import render_to_string

from twirl.accounts.models import NotificationKind
from twirl.catalog.serializers import build_product_thumbnail_url
from twirl.core.money import format_price
from twirl.notifications.services import send_notification
from twirl.orders.addresses import format_address
from twirl.orders.models import Order
from twirl.orders.quantities import QtyByLine, compute_total_minor
from twirl.orders.services.mail import queue_mail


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
        image_url=build_product_thumbnail_url(first_line.product) if first_line else None,
    )


def mail_shopper(order: Order, quantities: QtyByLine, *, subject: str, template: str) -> None:
    """Queue a mail that lists `quantities` with their prices."""
    if order.user is None:
        return
    context = {
        "order": order,
        "address": format_address(order.address, separator="\n"),
        "lines": [(line, qty, format_price(line.unit_price_minor * qty)) for line, qty in quantities.items()],
        "total": format_price(compute_total_minor(quantities)),
    }
    body = render_to_string(f"orders/mail/{template}.txt", context)
    queue_mail(user=order.user, subject=subject, body=body)
