from uuid import UUID

from django.db import transaction
from django.utils import timezone
from PIL import Image

from twirl.accounts.models import User
from twirl.media.services import claim_upload, store_image
from twirl.tryon.errors import AvatarLimitError, PhotoConsentRequiredError
from twirl.tryon.limits import MAX_AVATAR_COUNT
from twirl.tryon.models import Avatar, AvatarStatus
from vision.errors import RejectionReason


def record_photo_consent(*, user: User) -> None:
    user.photo_consent_at = user.photo_consent_at or timezone.now()
    user.save(update_fields=["photo_consent_at"])


@transaction.atomic
def withdraw_photo_consent(*, user: User) -> None:
    """Clear the consent, and delete everything that was processed under it."""
    user.photo_consent_at = None
    user.save(update_fields=["photo_consent_at"])
    for avatar in user.avatars.select_for_update():
        delete_avatar(avatar=avatar)


@transaction.atomic
def create_avatar(*, user: User, name: str, media_id: UUID, is_self: bool, consent_given: bool = False) -> Avatar:
    """Create a pending avatar. It replaces the user's rejected ones, so that they do not count towards the limit."""
    user = User.objects.select_for_update(no_key=True).get(id=user.id)
    if user.photo_consent_at is None:
        raise PhotoConsentRequiredError
    user.avatars.filter(status=AvatarStatus.REJECTED).delete()
    if user.avatars.count() >= MAX_AVATAR_COUNT:
        raise AvatarLimitError
    photo = claim_upload(media_id, owner_id=user.id)
    return Avatar.objects.create(user=user, name=name, photo=photo, is_self=is_self, consent_given=consent_given)


@transaction.atomic
def replace_framed_photo(*, avatar_id: UUID, image: Image.Image) -> None:
    if avatar := Avatar.objects.select_for_update(no_key=True).filter(id=avatar_id).first():
        if avatar.framed_photo:
            avatar.framed_photo.delete()
        avatar.framed_photo = store_image(image, owner_id=avatar.user_id)
        avatar.save()


def accept_avatar(*, avatar_id: UUID) -> None:
    Avatar.objects.filter(id=avatar_id, status=AvatarStatus.PENDING).update(status=AvatarStatus.READY)


def reject_avatar(*, avatar_id: UUID, reason: RejectionReason | None) -> None:
    pending_avatars = Avatar.objects.filter(id=avatar_id, status=AvatarStatus.PENDING)
    pending_avatars.update(status=AvatarStatus.REJECTED, rejection_reason=reason)


@transaction.atomic
def delete_avatar(*, avatar: Avatar) -> None:
    """Delete a locked `avatar` with its photos, analysis and results."""
    # The lock makes a job that is completing commit first, so that its result is seen and deleted.
    for job in avatar.jobs.select_for_update():
        job.delete()
    avatar.delete()
