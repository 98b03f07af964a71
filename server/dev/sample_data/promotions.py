"""Drops, reductions and sold-out sizes, and the test login's alerts on them."""

from datetime import timedelta
from pathlib import Path

from django.db.models import Exists, OuterRef
from django.utils import timezone

from dev.sample_data.accounts import get_sample_user
from dev.store_events import update_product
from twirl.accounts.models import User
from twirl.alerts.firing import fire_due_alerts
from twirl.alerts.models import AlertKind
from twirl.alerts.services import set_alert
from twirl.catalog.models import Gender, Product
from twirl.looks.models import Tag
from vision.labels import TRYON_CATEGORIES

DROP_START_OFFSETS = [timedelta(hours=5), timedelta(days=2), timedelta(days=6), timedelta(hours=-3)]


def load_promotions(directory: Path) -> None:
    # Products that no look tags come first, because an upcoming drop cannot be bought.
    products = list(
        Product.objects.filter(category__in=TRYON_CATEGORIES)
        .exclude(gender=Gender.KIDS)
        .order_by(Exists(Tag.objects.filter(product=OuterRef("id"))), "-price_minor", "sku")
    )
    current_hour = timezone.now().replace(minute=0, second=0, microsecond=0)
    for product, offset in zip(products, DROP_START_OFFSETS, strict=False):
        update_product(product, drop_starts_at=current_hour + offset)

    regular_products = products[len(DROP_START_OFFSETS) :]
    ines = get_sample_user("ines")
    reduce_prices(regular_products[0::7], ines)
    sell_out_sizes(regular_products[1::4], ines)
    fire_due_alerts(ines.alerts.all())


def reduce_prices(products: list[Product], alert_user: User) -> None:
    set_alert(user=alert_user, kind=AlertKind.PRICE_DROP, product_id=products[0].id, active=True)
    for product in products:
        update_product(product, price_minor=round(product.price_minor * 3 // 4, -2))


def sell_out_sizes(products: list[Product], alert_user: User) -> None:
    """Sell out each product's largest size, then restock the first."""
    variants = [product.variants.latest("index") for product in products]
    for variant in variants:
        update_product(variant.product, variants=[{"size": variant.size, "stock": 0}])
    restocked = variants[0]
    set_alert(
        user=alert_user,
        kind=AlertKind.BACK_IN_STOCK,
        product_id=restocked.product_id,
        variant_id=restocked.id,
        active=True,
    )
    update_product(restocked.product, variants=[{"size": restocked.size, "stock": 6}])
