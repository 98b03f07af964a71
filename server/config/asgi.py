"""The HTTP API and Socket.IO as one ASGI application."""

import gc
import os
from importlib import import_module

import django
import socketio
from django.conf import settings

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# With the default of 700, every request triggers collections that traverse and promote its live objects.
GC_ALLOCATION_THRESHOLD = 10_000


def create_application() -> socketio.ASGIApp:
    django.setup(set_prefix=False)
    # These modules import models, which requires the app registry that django.setup loads.
    from twirl.accounts.socket_server import create_socket_server
    from twirl.core.asgi_handler import SyncChainASGIHandler
    from twirl.core.body_limit import BodySizeLimitMiddleware

    # The first request would otherwise import every view.
    import_module(settings.ROOT_URLCONF)
    # A full collection pauses all requests, so it must not traverse the imported modules.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    return socketio.ASGIApp(create_socket_server(), BodySizeLimitMiddleware(SyncChainASGIHandler()))


application = create_application()
