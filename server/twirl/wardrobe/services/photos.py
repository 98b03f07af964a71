from uuid import UUID

from django.db import transaction

from twirl.accounts.models import User
from twirl.core.task_queue import enqueue_on_commit
from twirl.media.services import claim_upload
from twirl.wardrobe.models import GarmentPhoto
from twirl.wardrobe.services.idempotency import create_once, lock_wardrobe
from twirl.wardrobe.tasks import detect_garment_photo


@transaction.atomic
def create_garment_photo(*, user: User, id: UUID, media_id: UUID) -> GarmentPhoto:
    """Claim the upload `media_id` and start its detection."""

    def create_photo() -> None:
        GarmentPhoto.objects.create(id=id, user=user, original=claim_upload(media_id, owner_id=user.id))
        enqueue_on_commit(detect_garment_photo, str(id))

    lock_wardrobe(user.id)
    return create_once(user.garment_photos.all(), id, create_photo)
