from typing import Any
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from twirl.accounts.models import User
from twirl.catalog.models import Product
from twirl.catalog.selectors import list_available_products
from twirl.media.errors import UploadUnavailableError
from twirl.wardrobe.models import Garment, GarmentPhoto, GarmentSource
from twirl.wardrobe.selectors import list_garments
from twirl.wardrobe.services.idempotency import create_once, lock_wardrobe
from twirl.wardrobe.signals import garment_tryon_input_changed

DETECTED_FIELDS = ["brand", "colour", "season"]


@transaction.atomic
def create_garment(
    *, user: User, id: UUID, photo_id: UUID | None = None, product_id: UUID | None = None, **fields: Any
) -> Garment:
    """Create a garment from a photo or a scanned product. A detected field absent from `fields` is taken from it."""

    def create_row() -> None:
        garment = Garment(id=id, user=user, **fields)
        origin: GarmentPhoto | Product
        if photo_id:
            garment.source = GarmentSource.PHOTO
            garment.photo = origin = _get_unsaved_photo(user, photo_id)
        else:
            garment.source = GarmentSource.BARCODE
            garment.product = origin = get_object_or_404(list_available_products(), id=product_id)
        for field_name in DETECTED_FIELDS:
            if field_name not in fields:
                setattr(garment, field_name, getattr(origin, field_name))
        garment.save(force_insert=True)
        garment_tryon_input_changed.send(Garment, garment_id=id)

    lock_wardrobe(user.id)
    return create_once(list_garments(user), id, create_row)


@transaction.atomic
def update_garment(*, user: User, garment_id: UUID, photo_id: UUID | None = None, **changes: Any) -> Garment:
    lock_wardrobe(user.id)
    garments = list_garments(user).filter(id=garment_id)
    previous_garment = get_object_or_404(garments)
    garments.update(**changes)
    if photo_id and photo_id != previous_garment.photo_id:
        garments.update(photo=_get_unsaved_photo(user, photo_id))
        if previous_garment.photo:
            previous_garment.photo.delete()
    garment = garments.get()
    if (garment.photo_id, garment.category) != (previous_garment.photo_id, previous_garment.category):
        garment_tryon_input_changed.send(Garment, garment_id=garment_id)
    return garment


@transaction.atomic
def delete_garment(*, user: User, garment_id: UUID) -> None:
    lock_wardrobe(user.id)
    garment = get_object_or_404(list_garments(user), id=garment_id)
    garment.delete()
    if garment.photo:
        garment.photo.delete()


def _get_unsaved_photo(user: User, photo_id: UUID) -> GarmentPhoto:
    photo = user.garment_photos.filter(id=photo_id, garment=None).first()
    if photo is None:
        raise UploadUnavailableError
    return photo
