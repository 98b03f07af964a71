"""Development settings: the production settings with local defaults, plain HTTP and files on disk."""

import os

API_PORT = int(os.environ.get("API_PORT", "8000"))
FAKE_PAYMENT_PORT = int(os.environ.get("FAKE_PAYMENT_PORT", "8001"))

ENVIRONMENT_DEFAULTS = {
    "DATABASE_URL": "postgres://localhost/twirl",
    "REDIS_URL": "redis://localhost:6379/0",
    "SECRET_KEY": "development-only",
    "PUBLIC_URL": f"http://localhost:{API_PORT}",
    "PROXY_COUNT": "0",
    "ENCRYPTION_KEYSET": (
        "CMHj3YAFEnoKbgo9dHlwZS5nb29nbGVhcGlzLmNvbS9nb29nbGUuY3J5cHRvLnRpbmsuQWVzR2NtSGtkZlN0cmVhbW"
        "luZ0tleRIrEgcIgCAQIBgDGiCR9J4wAjM4kWhCCG8joyH0GJ4gyPHXivhs9TLJJH674BgBEAEYwePdgAUgAw=="
    ),
    "S3_BUCKET": "",
    "S3_ACCESS_KEY_ID": "",
    "S3_SECRET_ACCESS_KEY": "",
    "EMAIL_URL": "consolemail://",
    "DEFAULT_FROM_EMAIL": "Twirl <hello@example.com>",
    "STRIPE_SECRET_KEY": "sk_test_development",
    "STRIPE_WEBHOOK_SECRET": "whsec_development",
    "STRIPE_API_URL": f"http://127.0.0.1:{FAKE_PAYMENT_PORT}",
}
os.environ.update(ENVIRONMENT_DEFAULTS | os.environ)

from config.logging import build_logging_config
from config.settings import *

DEBUG = True
ALLOWED_HOSTS = ["*"]
SECURE_SSL_REDIRECT = SESSION_COOKIE_SECURE = CSRF_COOKIE_SECURE = False
ROOT_URLCONF = "dev.urls"
LOGGING = build_logging_config(as_json=False)
STATIC_ROOT = None
# The browser preview closes its payment popup, which this header would detach from it.
SECURE_CROSS_ORIGIN_OPENER_POLICY = None
# Expo Go and the browser preview.
APP_URL_SCHEMES += ["exp", "http"]

# The browser preview is served from another port.
INSTALLED_APPS += ["corsheaders", "dev"]
MIDDLEWARE.insert(0, "corsheaders.middleware.CorsMiddleware")
CORS_ALLOW_ALL_ORIGINS = True

if not env.str("S3_BUCKET"):
    MEDIA_ROOT = BASE_DIR / "var" / "media" / DATABASES["default"]["NAME"]
    STORAGES["ciphertext"] = {"BACKEND": "django.core.files.storage.FileSystemStorage"}

# A relative path starts at the repository root.
SAMPLE_DATA_DIRECTORY = BASE_DIR.parent / env.str("SAMPLE_DATA_DIRECTORY", default="server/dev/samples")
