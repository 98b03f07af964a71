"""Rewriting of everything encrypted at rest with the keyset's primary key. It is safe to interrupt and repeat."""

from uuid import UUID

from django.db import transaction

from twirl.earnings.bank_accounts import attach_bank_account, read_bank_account
from twirl.earnings.models import Withdrawal
from twirl.media.files import copy_file
from twirl.media.models import Media, MediaStatus, PendingFileDeletion


def reencrypt_stored_data() -> None:
    for media_id in Media.objects.exclude(status=MediaStatus.PROCESSING).values_list("id", flat=True).iterator():
        _reencrypt_media(media_id)
    for withdrawal_id in Withdrawal.objects.exclude(encrypted_bank_account=None).values_list("id", flat=True):
        _reencrypt_bank_account(withdrawal_id)


@transaction.atomic
def _reencrypt_media(media_id: UUID) -> None:
    media = Media.objects.select_for_update(no_key=True).filter(id=media_id).first()
    if media is None:
        return
    # A copy gets a new name, so that a failed write cannot damage the only readable file.
    for field_name in ["file_name", "thumbnail_name"]:
        if previous_name := getattr(media, field_name):
            setattr(media, field_name, copy_file(previous_name, owner_id=media.owner_id))
            PendingFileDeletion.objects.create(file_name=previous_name)
    media.save()


@transaction.atomic
def _reencrypt_bank_account(withdrawal_id: UUID) -> None:
    withdrawal = Withdrawal.objects.select_for_update().get(id=withdrawal_id)
    if account := read_bank_account(withdrawal):
        attach_bank_account(withdrawal, account)
        withdrawal.save(update_fields=["encrypted_bank_account"])
