"""The back office's login form, which limits password guesses."""

from typing import Any

from django.contrib.admin.forms import AdminAuthenticationForm
from django.core.exceptions import ValidationError
from rest_framework.throttling import SimpleRateThrottle

from twirl.core.errors import THROTTLED_MESSAGE


class AdminLoginThrottle(SimpleRateThrottle):
    scope = "admin_login"

    def get_cache_key(self, request: Any, view: Any) -> str:
        return self.cache_format % {"scope": self.scope, "ident": self.get_ident(request)}


class ThrottledAdminLoginForm(AdminAuthenticationForm):
    def clean(self) -> dict[str, Any]:
        # The throttle reads only the request's headers, and no view.
        if not AdminLoginThrottle().allow_request(self.request, None):  # type: ignore[arg-type]
            raise ValidationError(THROTTLED_MESSAGE, code="throttled")
        return super().clean()
