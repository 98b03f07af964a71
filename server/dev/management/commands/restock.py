from argparse import ArgumentParser
from typing import Any

from django.core.management import BaseCommand

from dev.store_events import get_product_by_sku, update_product


class Command(BaseCommand):
    help = "Set the stock of one size of a product."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("sku")
        parser.add_argument("size")
        parser.add_argument("stock", type=int)

    def handle(self, *args: Any, **options: Any) -> None:
        variant = {"size": options["size"], "stock": options["stock"]}
        update_product(get_product_by_sku(options["sku"]), variants=[variant])
