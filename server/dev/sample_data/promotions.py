"""Drops, reductions and sold-out sizes, and the test login's alerts on them."""

from datetime import timedelta
from pathlib import Path

from django.utils import timezone
from PIL import Image

from dev.sample_data.accounts import get_sample_user
from dev.sample_data.catalog import CLOTHING_SIZES
from dev.store_events import update_product
from twirl.accounts.models import User
from twirl.alerts.firing import fire_due_alerts
from twirl.alerts.models import Alert, AlertKind
from twirl.alerts.services import set_alert
from twirl.catalog.images import store_product_image
from twirl.catalog.models import Gender, Product, ProductImage
from twirl.media.services import load_image
from vision.labels import TRYON_CATEGORIES, Category, Colour

# Title, category, the colour of the sample that it is a colourway of, and the time until it starts.
DROPS = [
    ("The Riviera dress", Category.DRESS, Colour.GREEN, timedelta(hours=5)),
    ("The Courtside jacket", Category.OUTERWEAR, Colour.GREEN, timedelta(days=2)),
    ("The Lavender jacket", Category.OUTERWEAR, Colour.BLUE, timedelta(hours=-3)),
]
DROP_UNITS_PER_SIZE = 3
MAX_PROMOTED_PRICE_MINOR = 19_000


def load_promotions(directory: Path) -> None:
    regular_products = list(
        Product.objects.filter(category__in=TRYON_CATEGORIES, price_minor__lte=MAX_PROMOTED_PRICE_MINOR)
        .exclude(gender=Gender.KIDS)
        .order_by("-price_minor", "sku")
    )
    for title, category, colour, start_offset in DROPS:
        original = Product.objects.filter(category=category, colour=colour).earliest("sku")
        create_drop(original, title, start_offset)

    ines = get_sample_user("ines")
    reduce_prices(regular_products[0::7], ines)
    sell_out_sizes(regular_products[1::4], ines)
    fire_due_alerts(Alert.objects.filter(user=ines))


def create_drop(original: Product, title: str, start_offset: timedelta) -> None:
    """Create a colourway of `original`. The samples themselves stay on sale, because looks tag them."""
    drop = Product.objects.create(
        store=original.store,
        sku=f"{original.sku}_drop",
        title=title,
        description="A numbered edition in a colour that will not be made again.",
        brand=original.store.name,
        category=original.category,
        gender=original.gender,
        season=original.season,
        price_minor=original.price_minor,
        is_drop=True,
        drop_starts_at=timezone.now().replace(minute=0, second=0, microsecond=0) + start_offset,
    )
    # The shop lists the newest first, and should not open with products that cannot be bought yet.
    Product.objects.filter(id=drop.id).update(created_at=original.created_at + timedelta(milliseconds=1))
    for index, size in enumerate(CLOTHING_SIZES):
        drop.variants.create(size=size, index=index, stock=DROP_UNITS_PER_SIZE)
    if original.cutout:
        red, green, blue, alpha = load_image(original.cutout).convert("RGBA").split()
        recoloured_image = Image.merge("RGBA", (green, red, blue, alpha))
        store_product_image(product_image=ProductImage(product=drop, index=0), image=recoloured_image)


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
