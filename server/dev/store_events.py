"""Catalogue changes as a store's feed makes them."""

from typing import Any

from django.core.management import CommandError
from rest_framework.exceptions import ValidationError

from twirl.catalog.models import Product
from twirl.core.errors import build_error_body
from twirl.store_feed.importing import import_feed


def get_product_by_sku(sku: str) -> Product:
    products = Product.objects.filter(sku=sku)
    if len(products) != 1:
        raise CommandError(f"sku {sku!r} matches {len(products)} products, expected 1")
    return products[0]


def update_product(product: Product, **fields: Any) -> None:
    try:
        import_feed(store=product.store, feed={"products": [{"sku": product.sku, **fields}]})
    except ValidationError as error:
        raise CommandError(build_error_body(error)["message"]) from error
