"""Settings for pytest: the development settings, with Celery tasks run in the calling process."""

from dev.settings import *

CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
SAMPLE_DATA_DIRECTORY = BASE_DIR / "dev" / "samples"
