"""Celery helpers. PostgreSQL records all pending work, and a periodic task re-enqueues what the broker lost."""

import logging
from collections.abc import Callable
from datetime import timedelta
from typing import Any

from celery import Task, current_app, shared_task
from django.db import transaction
from kombu.exceptions import OperationalError

logger = logging.getLogger(__name__)


def enqueue_on_commit(task: Task, *arguments: Any) -> None:
    """Enqueue `task` after the current transaction. A broker failure is logged and does not fail the request."""

    def enqueue() -> None:
        try:
            task.delay(*arguments)
        except OperationalError:
            logger.exception("broker refused task %s", task.name)

    transaction.on_commit(enqueue)


def periodic_task(interval: timedelta) -> Callable[[Callable[[], None]], Task]:
    """Declare a task without arguments that beat enqueues every `interval`."""

    def register_task(function: Callable[[], None]) -> Task:
        name = f"{function.__module__}.{function.__name__}"
        options = {"expires": interval.total_seconds()}
        current_app.conf.beat_schedule[name] = {"task": name, "schedule": interval, "options": options}
        return shared_task(name=name)(function)

    return register_task
