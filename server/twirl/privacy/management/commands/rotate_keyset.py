from argparse import ArgumentParser
from typing import Any

from django.conf import settings
from django.core.management import BaseCommand, CommandError
from django.utils import timezone

from twirl.media.models import Media, MediaStatus
from twirl.privacy import keysets
from twirl.privacy.services.reencryption import reencrypt_stored_data


def finish_rotation(keyset: str) -> str:
    if not keysets.is_newest_key_primary(keyset):
        raise CommandError("the newest key in ENCRYPTION_KEYSET is not primary: deploy the output of `promote` first")
    start_time = timezone.now()
    reencrypt_stored_data()
    # Transcoding replaces a video's file, so until then the upload may need an older key.
    if video_count := Media.objects.filter(status=MediaStatus.PROCESSING, created_at__lt=start_time).count():
        raise CommandError(f"{video_count} videos have status=processing: run `finish` again when they are transcoded")
    return keysets.remove_older_keys(keyset)


class Command(BaseCommand):
    help = (
        "Print the next value of ENCRYPTION_KEYSET. Deploy each step's output everywhere before the next step: "
        "`add` appends a key, `promote` makes it primary, and `finish` re-encrypts all data and drops the older keys."
    )

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("step", choices=["add", "promote", "finish"])

    def handle(self, step: str, **options: Any) -> str:
        if step == "add":
            return keysets.add_key(settings.ENCRYPTION_KEYSET)
        if step == "promote":
            return keysets.promote_newest_key(settings.ENCRYPTION_KEYSET)
        return finish_rotation(settings.ENCRYPTION_KEYSET)
