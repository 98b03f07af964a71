from typing import Any

from django.contrib.auth.models import AnonymousUser
from drf_spectacular.authentication import TokenScheme
from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.views import APIView

from twirl.accounts.tokens import hash_token
from twirl.catalog.models import Store
from twirl.core.throttling import WriteRateThrottle


class StoreRequest(Request):
    """Type annotation for a request that passed StoreKeyAuthentication and HasStoreKey."""

    auth: Store


class StoreKeyAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[AnonymousUser, Store]:
        store = Store.objects.filter(keys__key_hash=hash_token(key)).first()
        if store is None:
            raise AuthenticationFailed("The store key is unknown or revoked.")
        return AnonymousUser(), store


class StoreKeyScheme(TokenScheme):
    target_class = "twirl.store_feed.authentication.StoreKeyAuthentication"
    name = "storeKey"
    priority = 0


class HasStoreKey(BasePermission):
    def has_permission(self, request: Request, view: APIView) -> bool:
        return isinstance(request.auth, Store)


class StoreWriteRateThrottle(WriteRateThrottle):
    def get_ident(self, request: Any) -> str:
        return str(request.auth.id)


class StoreAPIView(APIView):
    request: StoreRequest
    authentication_classes = [StoreKeyAuthentication]
    permission_classes = [HasStoreKey]
    throttle_classes = [StoreWriteRateThrottle]
