"""The ZIP file of one user's data."""

import json
import mimetypes
import shutil
from typing import IO, Any
from zipfile import ZIP_DEFLATED, ZipFile

from django.core.files.storage import default_storage
from django.core.serializers.json import DjangoJSONEncoder
from django.db.models import QuerySet

from twirl.accounts.models import User
from twirl.media.models import Media, MediaStatus
from twirl.privacy.rules import DATA_RULES, Export

README_TEXT = """Your Twirl data

Each JSON file lists one kind of record. Amounts are in euro cents and times are in UTC.
Your photos, videos and try-on analyses are under media/. Each is named after its id in media.json,
which is also how the other records refer to it.
"""


def write_archive(user: User, destination: IO[bytes]) -> None:
    with ZipFile(destination, "w") as archive:
        archive.writestr("README.txt", README_TEXT)
        for rule in DATA_RULES:
            if isinstance(rule.export, Export):
                content = _serialize_rows(rule.select_rows(user), rule.export)
                archive.writestr(f"{rule.export.name}.json", content, ZIP_DEFLATED)
        for media in user.media.filter(status=MediaStatus.READY):
            _add_media(archive, media)


def _serialize_rows(rows: QuerySet[Any], export: Export) -> str:
    fields = rows.model._meta.concrete_fields
    columns = [field.attname for field in fields if field.name not in export.omitted_fields and not field.generated]
    records = list(rows.values(*columns, *export.extra_fields))
    return json.dumps(records, cls=DjangoJSONEncoder, ensure_ascii=False, indent=2)


def _add_media(archive: ZipFile, media: Media) -> None:
    # Python 3.11's table lacks WebP, whose extension is its MIME subtype.
    extension = mimetypes.guess_extension(media.content_type) or f".{media.content_type.partition('/')[2]}"
    with default_storage.open(media.file_name) as source, archive.open(f"media/{media.id}{extension}", "w") as entry:
        shutil.copyfileobj(source, entry)
