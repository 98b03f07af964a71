import secrets

from twirl.accounts.tokens import hash_token
from twirl.store_feed.models import StoreKey


def issue_key(store_key: StoreKey) -> str:
    """Save the new `store_key` with a generated secret, and return the secret, of which only a hash is kept."""
    secret = f"twirl_store_{secrets.token_urlsafe(32)}"
    store_key.key_hash = hash_token(secret)
    store_key.last_characters = secret[-4:]
    store_key.save()
    return secret
