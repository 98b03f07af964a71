import secrets
from dataclasses import dataclass

from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.db.models import QuerySet

from twirl.accounts.errors import AccountInactiveError
from twirl.accounts.models import DeviceToken, SocketConnection, User
from twirl.accounts.realtime import disconnect_sockets
from twirl.accounts.tokens import hash_token


@dataclass(frozen=True)
class Session:
    token: str
    user: User


@transaction.atomic
def create_session(*, email: str) -> Session:
    """Sign in the owner of a verified `email`, creating the account on first use."""
    user, _ = User.objects.get_or_create(email=email, defaults={"password": make_password(None)})
    if not user.is_active:
        raise AccountInactiveError
    return Session(issue_token(user=user), user)


def issue_token(*, user: User) -> str:
    token = secrets.token_urlsafe(32)
    DeviceToken.objects.create(user=user, token_hash=hash_token(token))
    return token


@transaction.atomic
def revoke_tokens(device_tokens: QuerySet[DeviceToken]) -> None:
    """Delete `device_tokens` and close their sockets."""
    connections = SocketConnection.objects.filter(device_token__in=device_tokens)
    disconnect_sockets(list(connections.values_list("socket_id", flat=True)))
    device_tokens.delete()
