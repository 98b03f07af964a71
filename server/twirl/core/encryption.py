"""Encryption at rest with Tink's streaming AEAD. ENCRYPTION_KEYSET is a base64 Tink keyset."""

import base64
import io
import shutil
from functools import cache
from typing import IO, Any, BinaryIO

import tink
from django.conf import settings
from tink import secret_key_access, streaming_aead

streaming_aead.register()

KEY_TEMPLATE = streaming_aead.streaming_aead_key_templates.AES256_GCM_HKDF_4KB


class _UnclosableWriter(io.RawIOBase):
    """Tink closes its destination, but the caller still has to read the ciphertext from it."""

    def __init__(self, destination: IO[bytes]) -> None:
        self.destination = destination

    def writable(self) -> bool:
        return True

    def write(self, data: Any) -> int:
        return self.destination.write(data)


def encrypt_stream(source: IO[bytes], destination: IO[bytes], *, context: str) -> None:
    """Encrypt `source` into `destination`. Decryption requires the same `context`."""
    writer = _UnclosableWriter(destination)
    with _load_cipher(settings.ENCRYPTION_KEYSET).new_encrypting_stream(writer, context.encode()) as stream:
        shutil.copyfileobj(source, stream)


def open_decrypting_stream(ciphertext: IO[bytes], *, context: str) -> BinaryIO:
    """Return a forward-only reader of the plaintext. Closing it closes `ciphertext`."""
    return _load_cipher(settings.ENCRYPTION_KEYSET).new_decrypting_stream(ciphertext, context.encode())


def encrypt_bytes(plaintext: bytes, *, context: str) -> bytes:
    ciphertext = io.BytesIO()
    encrypt_stream(io.BytesIO(plaintext), ciphertext, context=context)
    return ciphertext.getvalue()


def decrypt_bytes(ciphertext: bytes, *, context: str) -> bytes:
    with open_decrypting_stream(io.BytesIO(ciphertext), context=context) as stream:
        return stream.read()


@cache
def _load_cipher(keyset: str) -> streaming_aead.StreamingAead:
    handle = tink.proto_keyset_format.parse(base64.b64decode(keyset), secret_key_access.TOKEN)
    return handle.primitive(streaming_aead.StreamingAead)
