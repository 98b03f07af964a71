"""Bulk upsert of a validated feed. The query count depends on the batch size, not on the row count."""

from collections import defaultdict
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db import transaction

from twirl.catalog.models import Product, ProductImage, Store, Variant
from twirl.catalog.prices import record_price_changes
from twirl.catalog.signals import product_tryon_input_changed, products_imported
from twirl.core.task_queue import enqueue_on_commit
from twirl.orders.selectors import count_unshipped_units
from twirl.store_feed.locks import lock_store_catalog
from twirl.store_feed.serializers import FeedProductSerializer, ProductFeedSerializer
from twirl.store_feed.tasks import download_pending_images

BATCH_SIZE = 2000
PRODUCT_FIELDS = [name for name in FeedProductSerializer.Meta.fields if name not in {"sku", "variants", "image_urls"}]

ProductEntry = dict[str, Any]


@dataclass(frozen=True)
class ImportSummary:
    created_count: int
    updated_count: int
    variant_count: int


@transaction.atomic
def import_feed(*, store: Store, feed: Any) -> ImportSummary:
    """Validate `feed` with ProductFeedSerializer, then apply all of it."""
    lock_store_catalog(store.id)
    existing_products = {product.sku: product for product in store.products.all()}
    serializer = ProductFeedSerializer(data=feed, context={"existing_skus": existing_products.keys()})
    serializer.is_valid(raise_exception=True)
    entries = {
        existing_products.get(entry["sku"]) or Product(store=store, sku=entry["sku"]): entry
        for entry in serializer.validated_data["products"]
    }

    changed_product_ids = _save_products(entries)
    _save_variants(store, entries)
    _save_images(entries)
    products_imported.send(Product, store_id=store.id, changed_product_ids=changed_product_ids)

    updated_count = sum(product.sku in existing_products for product in entries)
    variant_count = sum(len(entry.get("variants", [])) for entry in entries.values())
    return ImportSummary(len(entries) - updated_count, updated_count, variant_count)


def _save_products(entries: dict[Product, ProductEntry]) -> list[UUID]:
    """Write the new and changed products, and return their ids."""
    changed_products = []
    old_prices = {}
    for product, entry in entries.items():
        changes = {
            name: entry[name] for name in PRODUCT_FIELDS if name in entry and entry[name] != getattr(product, name)
        }
        if "price_minor" in changes and product.price_minor is not None:
            old_prices[product.id] = product.price_minor
        if "drop_starts_at" in changes:
            changes["is_drop"] = changes["drop_starts_at"] is not None
        if product.cutout_id and changes.keys() & {"category", "tryon_overrides"}:
            product_tryon_input_changed.send(Product, product_id=product.id)
        for name, value in changes.items():
            setattr(product, name, value)
        if changes:
            changed_products.append(product)
    Product.objects.bulk_create(
        changed_products,
        BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=[*PRODUCT_FIELDS, "is_drop"],
    )
    record_price_changes(old_prices)
    return [product.id for product in changed_products]


def _save_variants(store: Store, entries: dict[Product, ProductEntry]) -> None:
    # Checkout locks variants in the same order. With the locks held, no payment changes the unshipped count.
    locked_variants = Variant.objects.filter(product__in=entries).order_by("id").select_for_update(no_key=True)
    variants_by_product: dict[UUID, dict[str, Variant]] = defaultdict(dict)
    for variant in locked_variants:
        variants_by_product[variant.product_id][variant.size] = variant
    unshipped_units = count_unshipped_units(store)

    changed_variants = []
    for product, entry in entries.items():
        variants = variants_by_product[product.id]
        for row in entry.get("variants", []):
            variant = variants.setdefault(row["size"], Variant(product=product, size=row["size"], index=len(variants)))
            # The feed counts the units on the store's shelves, of which the unshipped ones are already sold.
            unsold_count = row["stock"] - unshipped_units.get(variant.id, 0)
            stock, shortfall = max(0, unsold_count), max(0, -unsold_count)
            if (stock, shortfall) != (variant.stock, variant.shortfall):
                variant.stock, variant.shortfall = stock, shortfall
                changed_variants.append(variant)
    Variant.objects.bulk_create(
        changed_variants, BATCH_SIZE, update_conflicts=True, unique_fields=["id"], update_fields=["stock", "shortfall"]
    )


def _save_images(entries: dict[Product, ProductEntry]) -> None:
    """Keep each image whose URL and index are unchanged and whose download has not failed. Replace the others."""
    urls_by_product = {product.id: entry["image_urls"] for product, entry in entries.items() if "image_urls" in entry}
    missing_keys = {
        (product_id, index, url) for product_id, urls in urls_by_product.items() for index, url in enumerate(urls)
    }
    outdated_ids = []
    for image in ProductImage.objects.filter(product_id__in=urls_by_product):
        key = (image.product_id, image.index, image.source_url)
        if key in missing_keys and not image.download_error:
            missing_keys.remove(key)
        else:
            outdated_ids.append(image.id)
    ProductImage.objects.filter(id__in=outdated_ids).delete()
    ProductImage.objects.bulk_create(
        (ProductImage(product_id=product_id, index=index, source_url=url) for product_id, index, url in missing_keys),
        BATCH_SIZE,
    )
    if missing_keys:
        enqueue_on_commit(download_pending_images)
