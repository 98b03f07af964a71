"""The development API server. It listens on every interface so that a phone on the same network reaches it."""

import argparse
import os

import uvicorn
from django.conf import settings

if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reload", action="store_true", help="restart when a source file changes")
    arguments = parser.parse_args()

    os.environ.setdefault("DJANGO_SETTINGS_MODULE", "dev.settings")
    uvicorn.run(
        "config.asgi:application",
        host="0.0.0.0",
        port=settings.API_PORT,
        reload=arguments.reload,
        reload_dirs=["config", "dev", "twirl"] if arguments.reload else None,
        log_level="warning",
        lifespan="off",
        timeout_keep_alive=75,
        timeout_graceful_shutdown=2,
    )
