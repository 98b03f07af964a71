from typing import Any, TypedDict
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from twirl.accounts.models import User
from twirl.catalog.models import Product
from twirl.wardrobe.errors import OutfitItemNotFoundError, PlanNotFoundError
from twirl.wardrobe.models import Outfit, OutfitItem, OutfitItemType
from twirl.wardrobe.selectors import list_outfits
from twirl.wardrobe.services.idempotency import create_once, lock_wardrobe


class ItemRef(TypedDict):
    type: OutfitItemType
    id: UUID
    x: float
    y: float
    size: float
    rotation: float


@transaction.atomic
def create_outfit(*, user: User, id: UUID, item_refs: list[ItemRef], **fields: Any) -> Outfit:
    def create_row() -> None:
        _check_plan_owner(user, fields.get("plan_id"))
        _replace_items(Outfit.objects.create(id=id, user=user, **fields), item_refs)

    lock_wardrobe(user.id)
    return create_once(list_outfits(user), id, create_row)


@transaction.atomic
def update_outfit(*, user: User, outfit_id: UUID, item_refs: list[ItemRef] | None = None, **changes: Any) -> Outfit:
    lock_wardrobe(user.id)
    outfit = get_object_or_404(user.outfits, id=outfit_id)
    _check_plan_owner(user, changes.get("plan_id"))
    user.outfits.filter(id=outfit_id).update(**changes)
    if item_refs is not None:
        _replace_items(outfit, item_refs)
    return list_outfits(user).get(id=outfit_id)


@transaction.atomic
def delete_outfit(*, user: User, outfit_id: UUID) -> None:
    lock_wardrobe(user.id)
    get_object_or_404(user.outfits, id=outfit_id).delete()


def build_items(outfit: Outfit, item_refs: list[ItemRef]) -> list[OutfitItem]:
    return [
        OutfitItem(
            outfit=outfit,
            index=index,
            garment_id=ref["id"] if ref["type"] == OutfitItemType.GARMENT else None,
            product_id=ref["id"] if ref["type"] == OutfitItemType.PRODUCT else None,
            x=ref["x"],
            y=ref["y"],
            size=ref["size"],
            rotation=ref["rotation"],
        )
        for index, ref in enumerate(item_refs)
    ]


def _check_plan_owner(user: User, plan_id: UUID | None) -> None:
    if plan_id and not user.plans.filter(id=plan_id).exists():
        raise PlanNotFoundError


def _check_item_refs(user: User, item_refs: list[ItemRef]) -> None:
    garment_ids = [ref["id"] for ref in item_refs if ref["type"] == OutfitItemType.GARMENT]
    product_ids = [ref["id"] for ref in item_refs if ref["type"] == OutfitItemType.PRODUCT]
    # A product that has left the shop is accepted, so that its outfits can still be edited and duplicated.
    product_count = Product.objects.filter(id__in=product_ids, store__verified=True).count()
    if user.garments.filter(id__in=garment_ids).count() + product_count != len(item_refs):
        raise OutfitItemNotFoundError


def _replace_items(outfit: Outfit, item_refs: list[ItemRef]) -> None:
    _check_item_refs(outfit.user, item_refs)
    outfit.items.all().delete()
    OutfitItem.objects.bulk_create(build_items(outfit, item_refs))
