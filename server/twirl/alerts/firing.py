"""An alert is due by the catalogue's current state, so it fires whichever path changed that state."""

from datetime import timedelta

from django.db import transaction
from django.db.models import Exists, F, OuterRef, Q, QuerySet
from django.utils import timezone

from twirl.accounts.models import NotificationKind
from twirl.alerts.models import Alert, AlertKind
from twirl.catalog.models import Variant
from twirl.catalog.selectors import list_available_products
from twirl.catalog.serializers import build_product_thumbnail_url
from twirl.core.money import format_price
from twirl.notifications.services import send_notification

MIN_PRICE_DROP_PERCENT = 5
DROP_NOTICE_PERIOD = timedelta(minutes=15)


def fire_due_alerts(alerts: QuerySet[Alert]) -> None:
    due_alerts = alerts.filter(_build_due_condition(), active=True, product__in=list_available_products())
    for alert_id in due_alerts.values_list("id", flat=True):
        with transaction.atomic():
            if alert := due_alerts.select_for_update(of=["self"]).filter(id=alert_id).first():
                _fire_alert(alert)


def _build_due_condition() -> Q:
    trigger_price = F("baseline_price_minor") * (100 - MIN_PRICE_DROP_PERCENT) / 100
    has_any_stock = Exists(Variant.objects.filter(product=OuterRef("product"), stock__gt=0))
    return (
        Q(kind=AlertKind.PRICE_DROP, product__price_minor__lte=trigger_price)
        | Q(kind=AlertKind.BACK_IN_STOCK, variant__stock__gt=0)
        | Q(has_any_stock, kind=AlertKind.BACK_IN_STOCK, variant=None)
        | Q(
            kind=AlertKind.DROP, product__is_drop=True, product__drop_starts_at__lte=timezone.now() + DROP_NOTICE_PERIOD
        )
    )


def _fire_alert(alert: Alert) -> None:
    alert.active = False
    alert.save()
    title, body = _describe_alert(alert)
    send_notification(
        user=alert.user,
        kind=NotificationKind(alert.kind),
        idempotency_key=f"alert:{alert.id}:{alert.enabled_at}",
        title=title,
        body=body,
        link=f"/products/{alert.product_id}",
        image_url=build_product_thumbnail_url(alert.product),
    )


def _describe_alert(alert: Alert) -> tuple[str, str]:
    product = alert.product
    if alert.kind == AlertKind.PRICE_DROP:
        price, baseline_price = format_price(product.price_minor), format_price(alert.baseline_price_minor)
        return "Price drop", f"{product.title} is now {price}, down from {baseline_price}."
    if alert.kind == AlertKind.BACK_IN_STOCK:
        size_text = f" in size {alert.variant.size}" if alert.variant else ""
        return "Back in stock", f"{product.title} is available again{size_text}."
    return "Your drop is about to start", f"{product.title} goes on sale within 15 minutes."
