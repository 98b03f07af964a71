from unittest.mock import Mock

import pytest

from twirl.orders.tests.fake_payments import run_fake_payments
from twirl.privacy.tests.full_account import create_full_account


@pytest.fixture
def account(db):
    return create_full_account("quist")


@pytest.fixture
def fake_payments(settings):
    with run_fake_payments() as fake:
        yield fake


@pytest.fixture
def isolate_api(monkeypatch, fake_payments, fake_emitter, mailoutbox):
    """Keep every effect of a request in this process. Tasks are discarded, so no image URL is downloaded."""
    monkeypatch.setattr("celery.app.task.Task.apply_async", lambda *arguments, **options: None)
    monkeypatch.setattr("twirl.store_feed.downloads.resolve_host", Mock(side_effect=AssertionError("image download")))


@pytest.fixture
def disable_rate_limits(monkeypatch):
    monkeypatch.setattr("rest_framework.throttling.SimpleRateThrottle.allow_request", lambda *arguments: True)
