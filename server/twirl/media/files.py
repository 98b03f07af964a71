"""Stored files, by name."""

import uuid
from typing import IO
from uuid import UUID

from django.core.files import File
from django.core.files.storage import default_storage
from django.db.models import QuerySet

from twirl.media.models import PendingFileDeletion


def get_owner_directory(owner_id: UUID | None) -> str:
    """Return the storage prefix of all of a user's files. Catalogue files have no owner."""
    return f"users/{owner_id}" if owner_id else "catalog"


def save_file(content: IO[bytes], *, owner_id: UUID | None) -> str:
    return default_storage.save(f"{get_owner_directory(owner_id)}/{uuid.uuid4().hex}", File(content))


def copy_file(file_name: str, *, owner_id: UUID | None) -> str:
    with default_storage.open(file_name) as source:
        return save_file(source, owner_id=owner_id)


def read_file(file_name: str) -> bytes:
    with default_storage.open(file_name) as file:
        return file.read()


def delete_pending_files() -> None:
    delete_files(PendingFileDeletion.objects.all())


def delete_files(deletions: QuerySet[PendingFileDeletion]) -> None:
    for deletion in deletions.iterator():
        default_storage.delete(deletion.file_name)
        deletion.delete()
