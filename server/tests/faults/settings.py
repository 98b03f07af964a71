"""Settings of the API and worker processes that the fault tests start."""

from dev.settings import *

DEBUG = False
MEDIA_ROOT = env.str("MEDIA_ROOT")
