"""Changes to stock. Variants are always locked in primary-key order, so concurrent carts cannot deadlock."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from twirl.catalog.models import Variant
from twirl.orders.models import OrderLine


def lock_variants(variant_ids: Iterable[UUID]) -> dict[UUID, Variant]:
    variants = Variant.objects.select_for_update(no_key=True).filter(id__in=list(variant_ids)).order_by("id")
    return {variant.id: variant for variant in variants}


def deduct_stock(lines: Sequence[OrderLine]) -> None:
    variants = lock_variants(line.variant_id for line in lines)
    for line in lines:
        variant = variants[line.variant_id]
        line.deducted_qty = min(line.qty, variant.stock)
        line.save(update_fields=["deducted_qty"])
        variant.stock -= line.deducted_qty
        variant.save(update_fields=["stock"])


def restore_stock(lines: Sequence[OrderLine]) -> None:
    variants = lock_variants(line.variant_id for line in lines)
    for line in lines:
        variant = variants[line.variant_id]
        missing_qty = min(variant.shortfall, line.deducted_qty)
        variant.shortfall -= missing_qty
        variant.stock += line.deducted_qty - missing_qty
        variant.save(update_fields=["stock", "shortfall"])
