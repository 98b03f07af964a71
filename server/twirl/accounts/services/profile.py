from typing import Any
from uuid import UUID

from django.db import IntegrityError, transaction
from rest_framework.exceptions import ValidationError

from twirl.accounts.models import User
from twirl.accounts.signals import handle_changed, profile_photo_changed, styles_changed
from twirl.media.services import claim_upload


@transaction.atomic
def update_profile(*, user: User, changes: dict[str, Any]) -> User:
    user = User.objects.select_for_update(no_key=True).get(id=user.id)
    previous_handle, previous_styles, previous_photo_id = user.handle, user.styles, user.profile_photo_id
    for field_name, value in changes.items():
        if field_name == "avatar_media_id":
            _replace_profile_photo(user, value)
        else:
            setattr(user, field_name, value)
    if user.price_min > user.price_max:
        raise ValidationError({"price_max": "The highest price can't be below the lowest."})
    try:
        user.save()
    except IntegrityError as error:
        raise ValidationError({"handle": "That username is taken."}) from error
    if user.handle != previous_handle:
        handle_changed.send(User, user=user, previous_handle=previous_handle)
    if user.styles != previous_styles:
        styles_changed.send(User, user=user, previous_styles=previous_styles)
    if user.profile_photo_id not in {None, previous_photo_id}:
        profile_photo_changed.send(User, user=user)
    return user


def _replace_profile_photo(user: User, media_id: UUID | None) -> None:
    if media_id == user.profile_photo_id:
        return
    if user.profile_photo:
        user.profile_photo.delete()
    user.profile_photo = claim_upload(media_id, owner_id=user.id) if media_id else None
    user.is_photo_check_pending = media_id is not None
