import io
from datetime import timedelta

import pytest
from django.core.files.storage import default_storage, storages

from twirl.accounts.tests.factories import UserFactory
from twirl.core.tests.clients import run_commit_hooks
from twirl.media.errors import UploadUnavailableError
from twirl.media.files import read_file
from twirl.media.models import Media, PendingFileDeletion
from twirl.media.services import claim_upload, copy_media, store_data
from twirl.media.tasks import delete_pending_files, delete_unattached_uploads
from twirl.media.tests.factories import MediaFactory, UploadFactory


def test_file_is_encrypted_at_rest(user):
    media = store_data(io.BytesIO(b"private content"), owner_id=user.id)

    with storages["ciphertext"].open(media.file_name) as stored_file:
        assert b"private content" not in stored_file.read()
    assert read_file(media.file_name) == b"private content"


def test_deleting_media_deletes_both_files(db):
    media = MediaFactory()

    with run_commit_hooks():
        media.delete()

    assert not default_storage.exists(media.file_name)
    assert not default_storage.exists(media.thumbnail_name)


def test_deleting_media_leaves_other_pending_files_to_the_periodic_task(db):
    PendingFileDeletion.objects.create(file_name="earlier")

    with run_commit_hooks():
        MediaFactory().delete()

    assert PendingFileDeletion.objects.get().file_name == "earlier"


def test_periodic_task_deletes_the_files_of_a_lost_task(db):
    media = MediaFactory()
    media.delete()

    delete_pending_files()

    assert not default_storage.exists(media.file_name)


def test_copy_outlives_its_source(user):
    source = MediaFactory()
    expected = read_file(source.file_name)
    copy = copy_media(source, owner_id=user.id)

    with run_commit_hooks():
        source.delete()

    assert read_file(copy.file_name) == expected


def test_upload_cannot_be_claimed_twice(user):
    upload = UploadFactory(owner=user)
    claim_upload(upload.id, owner_id=user.id)

    with pytest.raises(UploadUnavailableError):
        claim_upload(upload.id, owner_id=user.id)


def test_upload_cannot_be_claimed_by_another_user(user):
    upload = UploadFactory(owner=user)

    with pytest.raises(UploadUnavailableError):
        claim_upload(upload.id, owner_id=UserFactory().id)


def test_only_unattached_uploads_older_than_a_day_expire(user, time_machine):
    time_machine.move_to("2027-01-01")
    UploadFactory(owner=user)
    attached = MediaFactory(owner=user)
    time_machine.shift(timedelta(hours=25))
    recent = UploadFactory(owner=user)

    delete_unattached_uploads()

    assert set(Media.objects.all()) == {attached, recent}
