from argparse import ArgumentParser
from typing import Any

from django.core.management import BaseCommand

from dev.store_events import get_product_by_sku, update_product
from twirl.store_feed.csv_values import parse_price


class Command(BaseCommand):
    help = "Set the price of a product."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("sku")
        parser.add_argument("price", type=parse_price, help="in euros")

    def handle(self, *args: Any, **options: Any) -> None:
        update_product(get_product_by_sku(options["sku"]), price_minor=options["price"])
