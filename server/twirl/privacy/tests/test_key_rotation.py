from io import StringIO

import pytest
from django.core.management import CommandError, call_command
from tink import TinkError

from twirl.earnings.bank_accounts import read_bank_account
from twirl.earnings.tests.factories import IBAN, WithdrawalFactory
from twirl.media.files import delete_pending_files, read_file
from twirl.media.models import Media
from twirl.media.tests.factories import MediaFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def deploy_steps(settings):
    def deploy(*steps):
        for step in steps:
            settings.ENCRYPTION_KEYSET = call_command("rotate_keyset", step, stdout=StringIO())

    return deploy


def read_both_sizes(media):
    media.refresh_from_db()
    return read_file(media.file_name), read_file(media.thumbnail_name)


def test_new_keyset_does_not_decrypt_existing_files(settings):
    media = MediaFactory()

    settings.ENCRYPTION_KEYSET = call_command("create_keyset", stdout=StringIO())

    with pytest.raises(TinkError):
        read_file(media.file_name)


@pytest.mark.parametrize("steps", [["add"], ["add", "promote"], ["add", "promote", "finish"]], ids="-".join)
def test_files_stay_readable_at_every_step(deploy_steps, steps):
    media = MediaFactory()
    expected = read_both_sizes(media)

    deploy_steps(*steps)

    assert read_both_sizes(media) == expected


def test_process_that_is_one_step_behind_reads_new_files(deploy_steps, settings):
    deploy_steps("add")
    previous_keyset = settings.ENCRYPTION_KEYSET
    deploy_steps("promote")
    media = MediaFactory()

    settings.ENCRYPTION_KEYSET = previous_keyset

    assert len(read_file(media.file_name)) == media.byte_count


def test_previous_key_does_not_decrypt_rotated_files(deploy_steps, settings):
    media = MediaFactory()
    previous_keyset = settings.ENCRYPTION_KEYSET
    deploy_steps("add", "promote", "finish")

    settings.ENCRYPTION_KEYSET = previous_keyset

    with pytest.raises(TinkError):
        read_both_sizes(media)


def test_files_under_the_previous_key_are_deleted(deploy_steps, settings):
    media = MediaFactory()

    deploy_steps("add", "promote", "finish")
    delete_pending_files()

    assert not (settings.MEDIA_ROOT / media.file_name).exists()


def test_bank_account_is_readable_after_rotation(deploy_steps):
    withdrawal = WithdrawalFactory()

    deploy_steps("add", "promote", "finish")

    withdrawal.refresh_from_db()
    assert read_bank_account(withdrawal).iban == IBAN


def test_finish_is_refused_before_promotion(deploy_steps):
    with pytest.raises(CommandError, match="not primary"):
        deploy_steps("add", "finish")


def test_finish_is_refused_while_a_video_awaits_transcoding(deploy_steps):
    Media.objects.filter(id=MediaFactory().id).update(kind="video", status="processing")

    with pytest.raises(CommandError, match="status=processing"):
        deploy_steps("add", "promote", "finish")
