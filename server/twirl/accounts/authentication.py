from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from twirl.accounts.models import DeviceToken, User
from twirl.accounts.tokens import find_device_token
from twirl.core.row_security import restrict_transaction_to_user


class UserRequest(Request):
    """Type annotation for a request that passed DeviceTokenAuthentication and IsAuthenticated."""

    user: User
    auth: DeviceToken


class DeviceTokenAuthentication(TokenAuthentication):
    """Authenticates `Authorization: Bearer TOKEN` and enables row-level security for the rest of the request."""

    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, DeviceToken]:
        device_token = find_device_token(key)
        if device_token is None:
            raise AuthenticationFailed("Your session has ended. Please sign in again.")
        restrict_transaction_to_user(device_token.user_id)
        return device_token.user, device_token
