from collections.abc import Iterator
from contextlib import contextmanager
from tempfile import SpooledTemporaryFile
from typing import IO

from botocore.exceptions import BotoCoreError, ClientError
from django.core.files import File
from django.core.files.storage import Storage, storages

from twirl.core.encryption import encrypt_stream, open_decrypting_stream
from twirl.media.errors import StorageUnavailableError

MAX_IN_MEMORY_BYTES = 8 * 1024 * 1024


@contextmanager
def _open_backend() -> Iterator[Storage]:
    try:
        yield storages["ciphertext"]
    except (BotoCoreError, ClientError, OSError) as error:
        raise StorageUnavailableError from error


class EncryptedStorage(Storage):
    """Encrypts each file, bound to its name, into the "ciphertext" storage. Opened files cannot seek."""

    def _save(self, name: str, content: IO[bytes]) -> str:
        with SpooledTemporaryFile(MAX_IN_MEMORY_BYTES) as ciphertext, _open_backend() as backend:
            encrypt_stream(content, ciphertext, context=name)
            ciphertext.seek(0)
            return backend.save(name, File(ciphertext))

    def _open(self, name: str, mode: str = "rb") -> File:
        with _open_backend() as backend:
            return File(open_decrypting_stream(backend.open(name), context=name), name)

    def get_available_name(self, name: str, max_length: int | None = None) -> str:
        # Names are random UUIDs, so an existence check would only add a round trip.
        return name

    def exists(self, name: str) -> bool:
        with _open_backend() as backend:
            return backend.exists(name)

    def delete(self, name: str) -> None:
        with _open_backend() as backend:
            backend.delete(name)

    def listdir(self, path: str) -> tuple[list[str], list[str]]:
        with _open_backend() as backend:
            try:
                return backend.listdir(path)
            except FileNotFoundError:
                # An object store has no directories, and lists an unused prefix as empty.
                return [], []
