"""A whole deployment in child processes. The test process shares its database and storage, to create and read data."""

import os
import sys
from contextlib import ExitStack, contextmanager
from types import SimpleNamespace
from unittest.mock import patch

import environ
import httpx
import pytest
from django.conf import settings
from django.core.management import call_command
from django.db import connection

from dev.processes import find_free_port
from tests.faults.processes import TIMEOUT_SECONDS, ServerProcess, create_api, create_redis, run_postgres
from twirl.accounts.services.sessions import issue_token
from twirl.accounts.tests.factories import UserFactory
from twirl.orders.tests.fake_payments import run_fake_payments


def close_database_connections():
    connection.close()
    connection.close_pool()


@contextmanager
def use_database(url):
    close_database_connections()
    with patch.dict(connection.settings_dict, environ.Env.db_url_config(url)):
        try:
            yield
        finally:
            close_database_connections()


def build_environment(deployment):
    return os.environ | {
        "DJANGO_SETTINGS_MODULE": "tests.faults.settings",
        "DATABASE_URL": deployment.postgres.url,
        "REDIS_URL": deployment.redis.url,
        "EMAIL_URL": f"smtp://127.0.0.1:{deployment.smtp_port}",
        "STRIPE_API_URL": settings.STRIPE_API_URL,
        "S3_BUCKET": "",
        "MEDIA_ROOT": str(deployment.media_root),
        "RENDER_PAUSE_PATH": str(deployment.render_pause_path),
    }


@pytest.fixture(scope="module")
def started_deployment(django_db_blocker, tmp_path_factory):
    directory = tmp_path_factory.mktemp("deployment")
    with ExitStack() as stack, django_db_blocker.unblock():
        deployment = SimpleNamespace(
            postgres=stack.enter_context(run_postgres()),
            redis=stack.enter_context(create_redis(directory)),
            payments=stack.enter_context(run_fake_payments()),
            smtp_port=find_free_port(),
            media_root=directory / "media",
            render_pause_path=directory / "pause",
        )
        with use_database(deployment.postgres.url):
            call_command("migrate", verbosity=0)
            options = {"cwd": settings.BASE_DIR, "env": build_environment(deployment)}
            worker = ServerProcess([sys.executable, "-m", "tests.faults.worker"], **options)
            deployment.worker = stack.enter_context(worker)
            deployment.api = stack.enter_context(create_api(**options))
            yield deployment


@pytest.fixture
def deployment(started_deployment, settings):
    """The deployment with every server running except SMTP, whatever state the previous test left."""
    settings.MEDIA_ROOT = started_deployment.media_root
    started_deployment.render_pause_path.unlink(missing_ok=True)
    for server in [started_deployment.postgres, started_deployment.redis, started_deployment.worker]:
        server.start()
    return started_deployment


@pytest.fixture
def user(deployment):
    return UserFactory()


@pytest.fixture
def api_client(deployment, user):
    headers = {"Authorization": f"Bearer {issue_token(user=user)}", "Connection": "close"}
    with httpx.Client(base_url=deployment.api.url, headers=headers, timeout=TIMEOUT_SECONDS, trust_env=False) as client:
        yield client
