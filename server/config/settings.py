"""Production settings. No secret has a default; docs/deployment.md describes each variable."""

from pathlib import Path
from typing import Any

import environ
from django.core.exceptions import ImproperlyConfigured
from kombu import Queue

from config.logging import build_logging_config

env = environ.Env()


def read_secret(name: str) -> str:
    # Anyone could produce a signature under an empty key.
    if not (value := env.str(name)):
        raise ImproperlyConfigured(f"The {name} environment variable is empty")
    return value


BASE_DIR = Path(__file__).resolve().parent.parent
MEGABYTE = 1024 * 1024

SECRET_KEY = read_secret("SECRET_KEY")
PUBLIC_URL: str = env.str("PUBLIC_URL").rstrip("/")
REDIS_URL: str = env.str("REDIS_URL")
ENCRYPTION_KEYSET: str = env.str("ENCRYPTION_KEYSET")

TWIRL_APPS = [
    "twirl.core",
    "twirl.media",
    "twirl.accounts",
    "twirl.catalog",
    "twirl.notifications",
    "twirl.wardrobe",
    "twirl.looks",
    "twirl.orders",
    "twirl.tryon",
    "twirl.feed",
    "twirl.search",
    "twirl.folders",
    "twirl.earnings",
    "twirl.alerts",
    "twirl.privacy",
    "twirl.moderation",
    "twirl.store_feed",
    "twirl.sharing",
]
INSTALLED_APPS = [
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "django_filters",
    "drf_spectacular",
    "rest_framework",
    *TWIRL_APPS,
]
MIDDLEWARE = [
    "twirl.core.request_logging.log_requests",
    "django.middleware.security.SecurityMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "djangorestframework_camel_case.middleware.CamelCaseMiddleWare",
]
ROOT_URLCONF = "config.urls"
TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
                "django.template.context_processors.request",
            ]
        },
    }
]
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
LANGUAGE_CODE = "en-gb"
TIME_ZONE = "UTC"
LOGGING = build_logging_config(as_json=True)

# HTTPS
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS", default=[env.url("PUBLIC_URL").hostname])
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$", r"^ready$"]
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True

# PostgreSQL and Redis
DATABASES = {"default": env.db_url("DATABASE_URL")}
DATABASES["default"] |= {"ATOMIC_REQUESTS": True, "CONN_HEALTH_CHECKS": True}
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", default=10),
    "timeout": 30,
}
PLANNER_OPTIONS = [
    # Compiling a plan or starting parallel workers takes longer than a request's queries run.
    "-c jit=off",
    "-c max_parallel_workers_per_gather=0",
    # The default of 4 assumes rotating disks, and so prefers table scans to index lookups.
    "-c random_page_cost=1.1",
]
DATABASES["default"]["OPTIONS"].setdefault("options", " ".join(PLANNER_OPTIONS))
REDIS_OPTIONS = {"socket_connect_timeout": 2, "socket_timeout": 2}
CACHES: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "OPTIONS": {**REDIS_OPTIONS, "pool_class": "twirl.core.redis_pool.SharedConnectionPool"},
    }
}

# Celery
CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {"socket_connect_timeout": 2, "max_retries": 0}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_DEFAULT_QUEUE = "default"
# CPU-bound work has its own queues, so that it never delays mail, payments or alerts.
CELERY_TASK_QUEUES = [Queue(name, routing_key=name) for name in ["default", "render", "analysis", "bulk"]]
CELERY_TASK_ROUTES = {
    "twirl.tryon.tasks.render_job": {"queue": "render"},
    "twirl.tryon.tasks.analyze_avatar": {"queue": "analysis"},
    "twirl.wardrobe.tasks.detect_garment_photo": {"queue": "analysis"},
    "twirl.looks.tasks.check_look_media": {"queue": "analysis"},
    "twirl.moderation.tasks.check_profile_photo": {"queue": "analysis"},
    "twirl.media.tasks.transcode_video": {"queue": "bulk"},
    "twirl.privacy.tasks.build_export": {"queue": "bulk"},
    "twirl.store_feed.tasks.download_pending_images": {"queue": "bulk"},
    "twirl.tryon.tasks.analyze_product": {"queue": "bulk"},
    "twirl.tryon.tasks.analyze_wardrobe_garment": {"queue": "bulk"},
}
CELERY_TASK_IGNORE_RESULT = True
# A killed worker's task is redelivered only when both of these are set.
CELERY_TASK_ACKS_LATE = True
CELERY_TASK_REJECT_ON_WORKER_LOST = True
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_WORKER_HIJACK_ROOT_LOGGER = False

# Files. The default storage encrypts, and writes the result to the "ciphertext" storage.
STATIC_URL = "static/"
STATIC_ROOT: Path | None = BASE_DIR / "var" / "static"
STORAGES: dict[str, dict[str, Any]] = {
    "default": {"BACKEND": "twirl.media.storage.EncryptedStorage"},
    "ciphertext": {
        "BACKEND": "twirl.media.s3_storage.StreamingS3Storage",
        "OPTIONS": {
            "bucket_name": env.str("S3_BUCKET"),
            "access_key": env.str("S3_ACCESS_KEY_ID"),
            "secret_key": env.str("S3_SECRET_ACCESS_KEY"),
            "endpoint_url": env.str("S3_ENDPOINT_URL", default=None),
            "region_name": env.str("S3_REGION", default=None),
        },
    },
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}

# Request body limits in bytes. The first matching path prefix applies.
MULTIPART_OVERHEAD = 4096
BODY_SIZE_LIMITS = {"/media": 300 * MEGABYTE + MULTIPART_OVERHEAD, "/store/": 100 * MEGABYTE, "": MEGABYTE}
DATA_UPLOAD_MAX_MEMORY_SIZE = 100 * MEGABYTE

# Mail
vars().update(env.email_url("EMAIL_URL"))
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")
EMAIL_TIMEOUT = 10

# Payments
STRIPE_SECRET_KEY: str = read_secret("STRIPE_SECRET_KEY")
STRIPE_WEBHOOK_SECRET: str = read_secret("STRIPE_WEBHOOK_SECRET")
STRIPE_API_URL: str = env.str("STRIPE_API_URL", default="https://api.stripe.com")
# The payment return page redirects only to these schemes.
APP_URL_SCHEMES = ["twirl"]

# HTTPS links open the app only when the association files name it.
IOS_APP_IDS: list[str] = env.list("IOS_APP_IDS", default=[])
ANDROID_CERTIFICATE_FINGERPRINTS: list[str] = env.list("ANDROID_CERTIFICATE_FINGERPRINTS", default=[])

# API
REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["twirl.accounts.authentication.DeviceTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["djangorestframework_camel_case.parser.CamelCaseJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["twirl.core.renderers.CamelCaseJSONRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "twirl.core.negotiation.IgnoreAcceptHeader",
    "DEFAULT_FILTER_BACKENDS": ["django_filters.rest_framework.DjangoFilterBackend"],
    "DEFAULT_PAGINATION_CLASS": "twirl.core.pagination.CursorPagination",
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_THROTTLE_CLASSES": ["twirl.core.throttling.WriteRateThrottle"],
    "DEFAULT_THROTTLE_RATES": {
        "write": env.str("WRITE_RATE_LIMIT", default="300/min"),
        "sign_in_code": env.str("SIGN_IN_RATE_LIMIT", default="30/hour"),
        "sign_in_verify": env.str("VERIFY_RATE_LIMIT", default="100/hour"),
        "admin_login": env.str("ADMIN_LOGIN_RATE_LIMIT", default="20/hour"),
    },
    "EXCEPTION_HANDLER": "twirl.core.errors.handle_exception",
    "NUM_PROXIES": env.int("PROXY_COUNT", default=1),
    "PAGE_SIZE": 20,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}
SPECTACULAR_SETTINGS = {
    "TITLE": "Twirl API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "PATH_CONVERTER_OVERRIDES": {"handle": {"type": "string", "pattern": "^[A-Za-z0-9_.]+$"}},
    "POSTPROCESSING_HOOKS": [
        "twirl.core.schema.add_socket_events",
        "twirl.core.schema.name_enums_by_class",
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
        "drf_spectacular.hooks.postprocess_schema_enums",
        "twirl.core.schema.require_response_fields",
        "twirl.core.schema.add_error_responses",
    ],
}
