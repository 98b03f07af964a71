from argparse import ArgumentParser
from typing import Any

from django.conf import settings
from django.core.management import BaseCommand, CommandError

from twirl.media.models import Media, MediaStatus
from twirl.privacy import keysets
from twirl.privacy.services.reencryption import reencrypt_stored_data


def finish_rotation(keyset: str) -> str:
    if not keysets.is_newest_key_primary(keyset):
        raise CommandError("the newest key in ENCRYPTION_KEYSET is not primary: deploy the output of `promote` first")
    # Re-encryption skips a video until it is transcoded. One that is uploaded after this check has the newest key.
    if video_count := Media.objects.filter(status=MediaStatus.PROCESSING).count():
        raise CommandError(f"{video_count} videos have status=processing: run `finish` again when they are transcoded")
    reencrypt_stored_data()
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
