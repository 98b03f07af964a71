import random
from argparse import ArgumentParser
from typing import Any

from django.core.management import BaseCommand
from django.db import transaction

from dev.sample_data.wardrobe import build_garment, generate_item_refs, get_relative_date
from twirl.accounts.models import User
from twirl.catalog.models import Product
from twirl.wardrobe.models import Garment, Outfit, OutfitItem
from twirl.wardrobe.services.outfits import build_items


class Command(BaseCommand):
    help = "Give an account a large wardrobe made from the catalogue, for the wardrobe benchmark."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("email")
        parser.add_argument("--garment-count", type=int, default=2500)
        parser.add_argument("--outfit-count", type=int, default=4500)

    @transaction.atomic
    def handle(self, *args: Any, email: str, garment_count: int, outfit_count: int, **options: Any) -> None:
        user = User.objects.get(email=email)
        generator = random.Random(0)
        products = generator.choices(list(Product.objects.order_by("sku")), k=garment_count)
        garments = Garment.objects.bulk_create(build_garment(user, product, generator) for product in products)
        outfits = Outfit.objects.bulk_create(
            Outfit(user=user, name=f"Outfit {index}", dates=[get_relative_date(30 - index)])
            for index in range(outfit_count)
        )
        outfit_items = generate_item_refs(garments)
        OutfitItem.objects.bulk_create(item for outfit in outfits for item in build_items(outfit, next(outfit_items)))
