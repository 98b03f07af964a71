from typing import Any

from django.conf import settings
from django.core.management import BaseCommand, CommandError
from django.db import transaction

from dev.sample_data.accounts import load_accounts
from dev.sample_data.catalog import load_catalog
from dev.sample_data.folders import load_folders
from dev.sample_data.looks import load_looks
from dev.sample_data.orders import load_orders
from dev.sample_data.promotions import load_promotions
from dev.sample_data.tryon import load_tryon
from dev.sample_data.wardrobe import load_wardrobe
from dev.sample_files import cache_rasters
from twirl.catalog.models import Store

# In dependency order.
LOADERS = [
    load_accounts,
    load_catalog,
    load_wardrobe,
    load_looks,
    load_folders,
    load_orders,
    load_promotions,
    load_tryon,
]


class Command(BaseCommand):
    help = "Fill an empty database from SAMPLE_DATA_DIRECTORY."

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        directory = settings.SAMPLE_DATA_DIRECTORY
        if not (directory / "products" / "manifest.csv").is_file():
            raise CommandError(f"SAMPLE_DATA_DIRECTORY={directory} has no products/manifest.csv")
        if Store.objects.exists():
            raise CommandError("the database already has data; prepare_database --reset replaces it")
        self.stdout.write(f"Loading sample data from {directory}")
        cache_rasters(directory)
        for load_area in LOADERS:
            load_area(directory)
