from collections.abc import Iterable
from typing import Any
from uuid import UUID

from twirl.catalog.models import Product
from twirl.wardrobe.models import Garment, GarmentSource


def copy_product_fields(product: Product) -> dict[str, Any]:
    return {
        "product": product,
        "name": product.title,
        "brand": product.brand,
        "category": product.category,
        "colour": product.colour,
        "season": product.season,
    }


def create_purchase_garment(*, user_id: UUID, product: Product, order_line_id: UUID, price_minor: int) -> Garment:
    """Return the one garment of `order_line_id`, creating it if necessary. `price_minor` is the unit price paid."""
    garment, _ = Garment.objects.get_or_create(
        order_line_id=order_line_id,
        defaults={
            "user_id": user_id,
            "source": GarmentSource.PURCHASE,
            "price_minor": price_minor,
            **copy_product_fields(product),
        },
    )
    return garment


def delete_purchase_garments(*, order_line_ids: Iterable[UUID]) -> None:
    """Delete the garments of returned lines. A photo that the user gave one of them then expires as unsaved."""
    Garment.objects.filter(order_line_id__in=order_line_ids).delete()
