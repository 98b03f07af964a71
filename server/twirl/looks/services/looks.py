from collections.abc import Sequence
from typing import Any, NotRequired, TypedDict
from uuid import UUID

from django.db import transaction
from django.http import Http404
from django.shortcuts import get_object_or_404
from rest_framework.exceptions import ValidationError

from twirl.accounts.models import User
from twirl.catalog.selectors import list_available_products
from twirl.core.locks import acquire_transaction_lock
from twirl.core.task_queue import enqueue_on_commit
from twirl.looks.errors import ProductUnavailableError
from twirl.looks.models import Look, LookMedia, LookStatus, Tag
from twirl.looks.selectors import list_available_tags
from twirl.looks.tasks import check_look_media
from twirl.media.models import MediaStatus
from twirl.media.services import claim_upload


class TagInput(TypedDict):
    media_index: int
    x: float
    y: float
    product_id: UUID
    garment_id: NotRequired[UUID | None]
    is_similar: NotRequired[bool]


@transaction.atomic
def create_look(
    *, author: User, look_id: UUID, media_ids: Sequence[UUID], tags: Sequence[TagInput] = (), **fields: Any
) -> Look:
    """Create a pending look, which a worker publishes. A repeated `look_id` returns the existing look."""
    acquire_transaction_lock(f"look:{look_id}")
    if existing_look := Look.objects.filter(id=look_id).first():
        if existing_look.author_id != author.id:
            raise Http404
        return existing_look

    look = Look.objects.create(id=look_id, author=author, **fields)
    LookMedia.objects.bulk_create(
        LookMedia(look=look, index=index, media=claim_upload(media_id, owner_id=author.id, kind=look.media_type))
        for index, media_id in enumerate(media_ids)
    )
    _replace_tags(look, tags)
    enqueue_on_commit(check_look_media, str(look.id))
    return look


@transaction.atomic
def update_look(*, look: Look, tags: Sequence[TagInput] | None = None, **changes: Any) -> None:
    look = lock_look(look.id)
    if tags is not None:
        _replace_tags(look, tags)
    for field_name, value in changes.items():
        setattr(look, field_name, value)
    look.save()


def hide_look(*, look: Look) -> None:
    """Hide `look` from everyone but its author."""
    update_look(look=look, status=LookStatus.HIDDEN)


def restore_look(*, look: Look) -> None:
    """Publish a look that a moderator hid or that the content check flagged in error.

    A look whose video is not transcoded becomes pending instead, and the periodic check publishes or fails it.
    """
    if look.status in {LookStatus.HIDDEN, LookStatus.REJECTED}:
        is_ready = not look.media_items.exclude(media__status=MediaStatus.READY).exists()
        update_look(look=look, status=LookStatus.PUBLISHED if is_ready else LookStatus.PENDING)


@transaction.atomic
def delete_look(*, look: Look) -> None:
    lock_look(look.id).delete()


def lock_look(look_id: UUID) -> Look:
    return get_object_or_404(Look.objects.select_for_update(no_key=True), id=look_id)


def _replace_tags(look: Look, tags: Sequence[TagInput]) -> None:
    media_count = look.media_items.count()
    if any(tag["media_index"] >= media_count for tag in tags):
        raise ValidationError({"tags": "A tag is on a photo that isn't in this look."})
    product_ids = {tag["product_id"] for tag in tags}
    if list_available_products().filter(id__in=product_ids).count() < len(product_ids):
        raise ProductUnavailableError
    # The author was not shown the tags of withdrawn products, so those are kept.
    list_available_tags().filter(look=look).delete()
    Tag.objects.bulk_create(_build_tag(look, tag) for tag in tags)


def _build_tag(look: Look, tag_input: TagInput) -> Tag:
    tag = Tag(look=look, **tag_input)
    if tag.garment_id:
        garment = get_object_or_404(look.author.garments, id=tag.garment_id)
        tag.is_similar = garment.product_id != tag.product_id
    return tag
