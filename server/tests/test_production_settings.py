"""The production settings, loaded in a process that has none of the development defaults."""

import os
import runpy
import secrets
import subprocess
import sys

import pytest
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured

from twirl.privacy.keysets import create_keyset

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgres://twirl@database.invalid/twirl",
    "DEFAULT_FROM_EMAIL": "hello@twirl.invalid",
    "EMAIL_URL": "smtp+tls://mail.invalid:587",
    "ENCRYPTION_KEYSET": create_keyset(),
    "PUBLIC_URL": "https://twirl.invalid",
    "REDIS_URL": "redis://redis.invalid",
    "S3_ACCESS_KEY_ID": "key-id",
    "S3_BUCKET": "twirl",
    "S3_SECRET_ACCESS_KEY": "secret",
    "SECRET_KEY": secrets.token_urlsafe(50),
    "STRIPE_SECRET_KEY": "sk_test_1",
    "STRIPE_WEBHOOK_SECRET": "whsec_1",
}


def run_python(*arguments, variables=REQUIRED_VARIABLES):
    environment = {"PATH": os.environ["PATH"], **variables}
    return subprocess.run(
        [sys.executable, *arguments], cwd=settings.BASE_DIR, env=environment, capture_output=True, text=True
    )


@pytest.fixture
def load_settings(monkeypatch):
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)
    return lambda: runpy.run_path(str(settings.BASE_DIR / "config" / "settings.py"))


def test_deployment_checks_pass_without_warnings():
    result = run_python("manage.py", "check", "--deploy", "--fail-level=WARNING")

    assert result.returncode == 0, result.stderr


def test_api_imports_nothing_from_dev():
    result = run_python("-c", "import sys, config.asgi, config.urls; print('dev' in sys.modules)")

    assert result.stdout == "False\n", result.stderr


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_variable_is_refused(load_settings, monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ImproperlyConfigured, match=name):
        load_settings()


@pytest.mark.parametrize("name", ["SECRET_KEY", "STRIPE_SECRET_KEY", "STRIPE_WEBHOOK_SECRET"])
def test_empty_secret_is_refused(load_settings, monkeypatch, name):
    monkeypatch.setenv(name, "")

    with pytest.raises(ImproperlyConfigured, match=name):
        load_settings()


def test_plain_http_is_redirected(load_settings, settings, anonymous_client):
    settings.SECURE_SSL_REDIRECT = load_settings()["SECURE_SSL_REDIRECT"]

    assert anonymous_client.get("/me")["Location"] == "https://testserver/me"
