"""The HTTP API and Socket.IO as one ASGI application."""

import gc
import os
from importlib import import_module

import socketio
from django.conf import settings
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")


def create_application() -> socketio.ASGIApp:
    django_application = get_asgi_application()
    # These modules import models, which requires the app registry that get_asgi_application loads.
    from twirl.accounts.socket_server import create_socket_server
    from twirl.core.body_limit import BodySizeLimitMiddleware

    # The first request would otherwise import every view.
    import_module(settings.ROOT_URLCONF)
    # A full collection pauses all requests, so it must not traverse the imported modules.
    gc.freeze()
    return socketio.ASGIApp(create_socket_server(), BodySizeLimitMiddleware(django_application))


application = create_application()
