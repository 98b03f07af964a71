import json
from datetime import timedelta
from io import BytesIO
from pathlib import PurePosixPath
from zipfile import ZipFile

import pytest
from django.core.files.storage import default_storage
from django.core.management import call_command
from django.utils import timezone

from twirl.core.tests.clients import read_streamed_body, run_commit_hooks
from twirl.media.files import read_file
from twirl.privacy.rules import DATA_RULES, Export
from twirl.privacy.services.deletion import close_account
from twirl.privacy.services.exports import request_export
from twirl.privacy.tasks import delete_expired_exports, recover_stalled_exports


def download_archive(client):
    client.post("/me/export")
    return ZipFile(BytesIO(read_streamed_body(client.get(client.get("/me/export").json()["downloadUrl"]))))


def read_all_json(archive):
    return "".join(archive.read(name).decode() for name in archive.namelist() if name.endswith(".json"))


@pytest.fixture
def archive(api_client):
    return download_archive(api_client)


@pytest.fixture
def mailed_url(user, mailoutbox):
    """The download link that `user` is mailed while their account is suspended."""
    user.is_active = False
    user.save()
    with run_commit_hooks():
        call_command("export_account", user.email)
    return mailoutbox[0].body.splitlines()[-1]


def test_archive_has_the_rows_of_every_exported_rule(archive):
    file_names = [f"{rule.export.name}.json" for rule in DATA_RULES if isinstance(rule.export, Export)]

    assert [name for name in file_names if json.loads(archive.read(name)) == []] == []


def test_archive_has_every_stored_file(archive, user):
    media_ids = {PurePosixPath(name).stem for name in archive.namelist() if name.startswith("media/")}

    assert media_ids == {str(media.id) for media in user.media.exclude(content_type="application/zip")}


def test_archived_photo_is_decrypted(archive, account):
    photo = account.avatar.photo

    assert archive.read(f"media/{photo.id}.jpg") == read_file(photo.file_name)


def test_archive_has_no_credential(archive, account):
    credentials = ["password", "_hash", "quist-push-token", account.folder.invite_code]

    assert [text for text in credentials if text in read_all_json(archive)] == []


def test_archive_has_no_email_address_of_another_user(archive):
    assert read_all_json(archive).count("@example.com") == 1


def test_user_text_is_exported_unchanged(api_client):
    bio = '=HYPERLINK("x")\n</script>'
    api_client.patch("/me", {"bio": bio})

    [profile] = json.loads(download_archive(api_client).read("profile.json"))

    assert profile["bio"] == bio


def test_user_is_notified_when_the_export_is_ready(archive, user):
    assert user.notifications.get(kind="account").payload["link"] == "/my-data"


def test_repeated_request_returns_the_export_in_preparation(api_client, user):
    export, _ = request_export(user=user)

    assert api_client.post("/me/export").json()["id"] == str(export.id)


def test_second_export_within_an_hour_is_refused(archive, api_client):
    assert api_client.post("/me/export").json()["code"] == "export_too_recent"


def test_expired_export_cannot_be_downloaded(api_client, account, time_machine):
    time_machine.move_to(account.export.expires_at + timedelta(seconds=1))

    assert api_client.get(f"/me/export/{account.export.id}/archive").status_code == 404


def test_expired_archive_is_deleted_from_storage(account, time_machine):
    time_machine.move_to(account.export.expires_at + timedelta(seconds=1))

    with run_commit_hooks():
        delete_expired_exports()

    assert not default_storage.exists(account.export.archive.file_name)


@pytest.mark.parametrize(("delay_hours", "expected_status"), [(1, "ready"), (4, "failed")])
def test_export_whose_task_was_lost_does_not_stay_pending(api_client, user, time_machine, delay_hours, expected_status):
    request_export(user=user)
    time_machine.move_to(timezone.now() + timedelta(hours=delay_hours))

    recover_stalled_exports()

    assert api_client.get("/me/export").json()["status"] == expected_status


def test_suspended_user_downloads_the_archive_from_the_mailed_link(client, user, mailed_url):
    archive = ZipFile(BytesIO(read_streamed_body(client.get(mailed_url))))

    assert json.loads(archive.read("profile.json"))[0]["email"] == user.email


def test_mailed_link_with_a_changed_signature_is_not_found(client, mailed_url):
    assert client.get(f"{mailed_url}A").status_code == 404


def test_mailed_link_expires_with_its_export(client, mailed_url, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=8))

    assert client.get(mailed_url).status_code == 404


def test_mailed_link_ends_when_the_account_is_closed(client, user, mailed_url):
    close_account(user=user)

    assert client.get(mailed_url).status_code == 404
