"""Resolution of the ids in a try-on request to items that can be worn together."""

from collections.abc import Sequence
from typing import TypedDict
from uuid import UUID

from django.shortcuts import get_object_or_404

from twirl.accounts.models import User
from twirl.catalog.selectors import list_available_products
from twirl.media.services import claim_upload
from twirl.tryon.errors import GarmentLimitError, InvalidSelectionError
from twirl.tryon.limits import MAX_GARMENT_COUNT
from twirl.tryon.models import TryOnItem, TryOnPhoto, TryOnSource
from twirl.wardrobe.selectors import list_garments
from vision.labels import TRYON_CATEGORIES, Category


class PhotoSelection(TypedDict):
    media_id: UUID
    category: str


def build_items(
    user: User, product_ids: Sequence[UUID], garment_ids: Sequence[UUID], photos: Sequence[PhotoSelection]
) -> list[TryOnItem]:
    """Return unsaved items without a job."""
    if len(product_ids) + len(garment_ids) + len(photos) > MAX_GARMENT_COUNT:
        raise GarmentLimitError
    items = [
        *(_build_product_item(product_id) for product_id in product_ids),
        *(_build_garment_item(user, garment_id) for garment_id in garment_ids),
        *(_build_photo_item(user, photo) for photo in photos),
    ]
    _check_slots([item.category for item in items])
    return items


def _build_product_item(product_id: UUID) -> TryOnItem:
    product = get_object_or_404(list_available_products(), id=product_id)
    return TryOnItem(source=TryOnSource.PRODUCT, product=product, category=product.category)


def _build_garment_item(user: User, garment_id: UUID) -> TryOnItem:
    garment = get_object_or_404(list_garments(user), id=garment_id)
    return TryOnItem(source=TryOnSource.GARMENT, garment=garment, category=garment.category)


def _build_photo_item(user: User, selection: PhotoSelection) -> TryOnItem:
    photo = user.tryon_photos.filter(id=selection["media_id"]).first()
    if photo is None:
        media = claim_upload(selection["media_id"], owner_id=user.id)
        photo = TryOnPhoto.objects.create(id=media.id, user=user, media=media)
    return TryOnItem(source=TryOnSource.PHOTO, photo=photo, category=selection["category"])


def _check_slots(categories: list[str]) -> None:
    if not categories:
        raise InvalidSelectionError("Choose at least one garment to try on.")
    if not set(categories) <= set(TRYON_CATEGORIES):
        raise InvalidSelectionError("Bags and accessories can't be tried on.")
    if len(set(categories)) < len(categories):
        raise InvalidSelectionError("Choose just one garment of each kind.")
    if Category.DRESS in categories and (Category.TOP in categories or Category.BOTTOM in categories):
        raise InvalidSelectionError("A dress takes the place of both the top and the bottom.")
