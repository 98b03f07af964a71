"""Values for ENCRYPTION_KEYSET. The primary key encrypts, and every key decrypts."""

import base64

import tink
from tink import secret_key_access
from tink.proto.tink_pb2 import Keyset

from twirl.core.encryption import KEY_TEMPLATE


def create_keyset() -> str:
    serialized_keyset = tink.proto_keyset_format.serialize(
        tink.new_keyset_handle(KEY_TEMPLATE), secret_key_access.TOKEN
    )
    return base64.b64encode(serialized_keyset).decode()


def add_key(encoded_keyset: str) -> str:
    keyset = _decode_keyset(encoded_keyset)
    keyset.key.extend(_decode_keyset(create_keyset()).key)
    return _encode_keyset(keyset)


def promote_newest_key(encoded_keyset: str) -> str:
    keyset = _decode_keyset(encoded_keyset)
    keyset.primary_key_id = keyset.key[-1].key_id
    return _encode_keyset(keyset)


def is_newest_key_primary(encoded_keyset: str) -> bool:
    keyset = _decode_keyset(encoded_keyset)
    return keyset.primary_key_id == keyset.key[-1].key_id


def remove_older_keys(encoded_keyset: str) -> str:
    keyset = _decode_keyset(encoded_keyset)
    del keyset.key[:-1]
    return _encode_keyset(keyset)


def _decode_keyset(encoded_keyset: str) -> Keyset:
    return Keyset.FromString(base64.b64decode(encoded_keyset))


def _encode_keyset(keyset: Keyset) -> str:
    return base64.b64encode(keyset.SerializeToString()).decode()
