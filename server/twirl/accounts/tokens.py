import hashlib
from typing import Any

from django.db import DEFAULT_DB_ALIAS
from django.db.models import F

from twirl.accounts.models import DeviceToken, User
from twirl.core.compiled_queries import TEXT_TYPE, CompiledQuery, Parameter

USER_BY_TOKEN: CompiledQuery[Any] = CompiledQuery(
    User.objects.filter(is_active=True, device_tokens__token_hash=Parameter("token_hash", TEXT_TYPE)).annotate(
        device_token_id=F("device_tokens__id")
    )
)


def hash_token(token: str) -> str:
    # A token has 256 random bits, so an unsalted fast hash is sufficient.
    return hashlib.sha256(token.encode()).hexdigest()


def find_device_token(token: str) -> DeviceToken | None:
    users = USER_BY_TOKEN.fetch_objects(token_hash=hash_token(token))
    if not users:
        return None
    # The token's other fields are deferred.
    device_token = DeviceToken.from_db(DEFAULT_DB_ALIAS, ["id"], [users[0].device_token_id])
    device_token.user = users[0]
    return device_token
