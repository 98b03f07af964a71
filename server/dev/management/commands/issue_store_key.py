from argparse import ArgumentParser
from typing import Any

from django.core.management import BaseCommand

from twirl.catalog.models import Store
from twirl.store_feed.keys import issue_key
from twirl.store_feed.models import StoreKey


class Command(BaseCommand):
    help = "Print a new feed key for a store, which is created and verified if it is absent."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("store_name")

    def handle(self, *args: Any, **options: Any) -> None:
        store, _ = Store.objects.get_or_create(name=options["store_name"], defaults={"verified": True})
        self.stdout.write(issue_key(StoreKey(store=store)))
