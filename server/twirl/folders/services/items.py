from typing import Any
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from twirl.accounts.models import User
from twirl.catalog.selectors import list_available_products
from twirl.folders.errors import GarmentNotShareableError, ItemLimitError, OwnerRequiredError
from twirl.folders.events import FOLDER_VOTE
from twirl.folders.models import MAX_ITEMS_PER_FOLDER, FolderItem, FolderRefType
from twirl.folders.selectors import annotate_vote_counts, get_folder, get_item, list_items
from twirl.folders.services.activity import emit_folder_update, emit_to_members, notify_item_viewers, notify_member
from twirl.folders.services.folders import lock_folder
from twirl.looks.selectors import list_visible_looks
from twirl.looks.services.interactions import record_save
from twirl.media.services import copy_media
from twirl.wardrobe.selectors import PASSED_CONTENT_CHECK, get_garment_cutout, list_garments


def lock_item(item_id: UUID, member: User) -> FolderItem:
    """Lock the item's folder, then return the item if `member` can see it."""
    lock_folder(get_object_or_404(FolderItem, id=item_id).folder_id)
    return get_item(member, item_id)


@transaction.atomic
def add_item(*, folder_id: UUID, actor: User, ref_type: str, ref_id: UUID) -> FolderItem:
    """Save a look, a product or one of `actor`'s garments. A repeat returns the existing item."""
    lock_folder(folder_id)
    folder = get_folder(actor, folder_id)
    if existing_item := list_items(actor).filter(folder=folder, ref_id=ref_id).first():
        return existing_item
    if folder.items.count() >= MAX_ITEMS_PER_FOLDER:
        raise ItemLimitError
    target_fields = _resolve_target(actor, ref_type, ref_id)
    item = folder.items.create(added_by=actor, ref_type=ref_type, ref_id=ref_id, **target_fields)
    folder.updated_at = item.created_at
    folder.save()
    if item.look_id:
        record_save(look_id=item.look_id, user=actor)
    emit_folder_update(folder)
    action = "added a look to" if item.look_id else "added a piece to"
    notify_item_viewers(item=item, actor=actor, action=action, idempotency_key=f"folder-item:{folder.id}:{ref_id}")
    return item


@transaction.atomic
def remove_item(*, item_id: UUID, actor: User) -> None:
    item = lock_item(item_id, actor)
    if actor.id not in {item.added_by_id, item.folder.owner_id}:
        raise OwnerRequiredError("Only the folder's owner or the person who added this can remove it.")
    item.delete()
    emit_folder_update(item.folder)


@transaction.atomic
def set_vote(*, item_id: UUID, voter: User, value: int) -> None:
    """Replace `voter`'s vote with `value`, or withdraw it when `value` is 0."""
    item = lock_item(item_id, voter)
    if value == 0:
        item.votes.filter(user=voter).delete()
    else:
        item.votes.update_or_create(user=voter, defaults={"value": value})
    emit_to_members(item.folder, FOLDER_VOTE, annotate_vote_counts(FolderItem.objects.all()).get(id=item.id))
    if value == 1 and item.added_by and list_items(item.added_by).contains(item):
        key = f"folder-vote:{item.id}:{voter.id}"
        notify_member(
            member=item.added_by, folder=item.folder, actor=voter, action="voted for your pick in", idempotency_key=key
        )


def _resolve_target(actor: User, ref_type: str, ref_id: UUID) -> dict[str, Any]:
    """Return the FolderItem fields for the target, or raise Http404 if `actor` has no access to it."""
    if ref_type == FolderRefType.LOOK:
        return {"look": get_object_or_404(list_visible_looks(actor), id=ref_id)}
    if ref_type == FolderRefType.PRODUCT:
        return {"product": get_object_or_404(list_available_products(), id=ref_id)}
    garment = get_object_or_404(list_garments(actor), id=ref_id)
    cutout = get_garment_cutout(garment)
    is_checked = list_garments(actor).filter(PASSED_CONTENT_CHECK, id=ref_id).exists()
    if cutout is None or not is_checked:
        raise GarmentNotShareableError
    return {"garment_title": garment.title, "garment_image": copy_media(cutout, owner_id=actor.id)}
