"""The development Celery worker: every queue, with the beat scheduler embedded."""

import os

from dev.processes import PRELOAD_ENGINE_OPTION

WORKER_OPTIONS = [
    "--concurrency=2",
    PRELOAD_ENGINE_OPTION,
    "--beat",
    "--scheduler=celery.beat.Scheduler",
    "--without-gossip",
    "--without-mingle",
]

if __name__ == "__main__":
    os.environ.setdefault("DJANGO_SETTINGS_MODULE", "dev.settings")
    # Imported here because the module selects the production settings when the variable is unset.
    from config.celery import app

    app.worker_main(["--quiet", "worker", *WORKER_OPTIONS])
