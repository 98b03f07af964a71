from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from twirl.accounts.models import User
from twirl.alerts.errors import AlertNotApplicableError
from twirl.alerts.models import Alert, AlertKind
from twirl.catalog.selectors import list_available_products


@transaction.atomic
def set_alert(*, user: User, kind: str, product_id: UUID, active: bool, variant_id: UUID | None = None) -> Alert:
    """Enable or disable an alert. Enabling one that is already active keeps its baseline price."""
    product = get_object_or_404(list_available_products(), id=product_id)
    has_variant = variant_id and kind == AlertKind.BACK_IN_STOCK
    variant = get_object_or_404(product.variants, id=variant_id) if has_variant else None
    alert, _ = Alert.objects.select_for_update().get_or_create(user=user, kind=kind, product=product, variant=variant)
    if active and not alert.active:
        _check_applicable(alert)
        alert.enabled_at = timezone.now()
        alert.baseline_price_minor = product.price_minor
    alert.active = active
    alert.save()
    return alert


def _check_applicable(alert: Alert) -> None:
    product = alert.product
    variants = [alert.variant] if alert.variant else product.variants.all()
    if alert.kind == AlertKind.BACK_IN_STOCK and any(variant.stock for variant in variants):
        raise AlertNotApplicableError("Good news: this is in stock now.")
    is_upcoming_drop = product.is_drop and product.drop_starts_at and product.drop_starts_at > timezone.now()
    if alert.kind == AlertKind.DROP and not is_upcoming_drop:
        raise AlertNotApplicableError("This is already on sale.")
