import random
from collections.abc import Iterator
from datetime import date, timedelta
from itertools import cycle
from pathlib import Path
from uuid import uuid4

from django.utils import timezone

from dev.sample_data.accounts import SAMPLE_USERS, get_sample_user
from twirl.accounts.models import User
from twirl.catalog.models import Gender, Product
from twirl.wardrobe.models import Garment, GarmentSource, OutfitItemType, Plan, PlanKind
from twirl.wardrobe.services.outfits import ItemRef, create_outfit
from twirl.wardrobe.services.purchases import copy_product_fields
from twirl.wardrobe.services.wears import set_outfit_worn

# Nobody owns an accessory, so that the Missing tab has a gap.
GARMENT_COUNTS = {"top": 6, "bottom": 5, "dress": 3, "outerwear": 4, "shoes": 3, "bag": 2}
TAG_CHOICES = [[], [], ["work"], ["weekend"], ["favourite", "work"]]
# Centre x, centre y and size on the canvas.
PLACEMENTS = {
    "outerwear": (0.3, 0.27, 0.56),
    "bottom": (0.72, 0.68, 0.62),
    "dress": (0.71, 0.5, 0.84),
    "top": (0.72, 0.24, 0.46),
    "bag": (0.19, 0.63, 0.28),
    "shoes": (0.29, 0.85, 0.32),
}
# Kind, title, and the first and last day relative to today.
PLANS = [(PlanKind.TRIP, "Lisbon weekend", 6, 8), (PlanKind.WORK, "Client week", 10, 13)]
DAY_OFFSETS_BY_OUTFIT = {
    "Slow Sunday": [-27, -13, -6],
    "Office": [-32, -25, -18, -11, -4, 10],
    "Market morning": [-21, -7, 8],
    "Coffee with Noor": [-9, -2],
    "Travel day": [-30, 6],
    "Dinner in Alfama": [7],
    "Studio visit": [-16, -5, 3],
    "Gallery day": [-14, 0],
}


def load_wardrobe(directory: Path) -> None:
    """Give each sample user garments from the catalogue, and the two test logins outfits and plans."""
    for index, sample_user in enumerate(SAMPLE_USERS):
        user = get_sample_user(sample_user.name)
        generator = random.Random(sample_user.name)
        products = Product.objects.filter(gender__in=[sample_user.gender, Gender.UNISEX]).order_by("sku")
        garments = []
        for category, garment_count in GARMENT_COUNTS.items():
            candidates = [product for product in products if product.category == category]
            generator.shuffle(candidates)
            garments += [build_garment(user, product, generator) for product in candidates[:garment_count]]
        Garment.objects.bulk_create(garments)
        if index < 2:
            create_calendar(user, garments)


def build_garment(user: User, product: Product, generator: random.Random) -> Garment:
    return Garment(
        user=user,
        source=GarmentSource.BARCODE,
        price_minor=product.price_minor,
        tags=generator.choice(TAG_CHOICES),
        created_at=timezone.now() - timedelta(days=generator.uniform(40, 300)),
        **copy_product_fields(product),
    )


def generate_item_refs(garments: list[Garment]) -> Iterator[list[ItemRef]]:
    """Yield the items of one outfit after another, using each category's garments in turn."""
    garment_cycles = {
        category: cycle([garment for garment in garments if garment.category == category])
        for category in {garment.category for garment in garments}
    }
    for is_dress_outfit in cycle([False, False, "dress" in garment_cycles]):
        omitted_categories = {"top", "bottom"} if is_dress_outfit else {"dress"}
        yield [
            ItemRef(type=OutfitItemType.GARMENT, id=next(garment_cycles[category]).id, x=x, y=y, size=size, rotation=0)
            for category, (x, y, size) in PLACEMENTS.items()
            if category in garment_cycles and category not in omitted_categories
        ]


def get_relative_date(day_offset: int) -> date:
    return timezone.localdate() + timedelta(days=day_offset)


def create_calendar(user: User, garments: list[Garment]) -> None:
    outfit_items = generate_item_refs(garments)
    for kind, title, first_day, last_day in PLANS:
        Plan.objects.create(
            user=user,
            kind=kind,
            title=title,
            start_date=get_relative_date(first_day),
            end_date=get_relative_date(last_day),
        )
    for name, day_offsets in DAY_OFFSETS_BY_OUTFIT.items():
        dates = [get_relative_date(day_offset) for day_offset in day_offsets]
        plan = user.plans.filter(start_date__lte=dates[-1], end_date__gte=dates[-1]).first()
        outfit = create_outfit(user=user, id=uuid4(), name=name, dates=dates, plan=plan, item_refs=next(outfit_items))
        for worn_date in dates:
            if worn_date < timezone.localdate():
                set_outfit_worn(user=user, outfit_id=outfit.id, date=worn_date, is_worn=True)
