import hashlib

from twirl.accounts.models import DeviceToken


def hash_token(token: str) -> str:
    # A token has 256 random bits, so an unsalted fast hash is sufficient.
    return hashlib.sha256(token.encode()).hexdigest()


def find_device_token(token: str) -> DeviceToken | None:
    return DeviceToken.objects.select_related("user").filter(token_hash=hash_token(token), user__is_active=True).first()
