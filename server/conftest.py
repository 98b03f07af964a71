import uuid

import pytest

from twirl.accounts.tests.factories import UserFactory
from twirl.accounts.tests.fake_emitter import FakeEmitter
from twirl.core.tests.clients import create_client


@pytest.fixture(autouse=True)
def isolate_files_and_cache(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    settings.CACHES = {"default": settings.CACHES["default"] | {"KEY_PREFIX": f"test-{uuid.uuid4().hex}"}}


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def api_client(user):
    """A client that is signed in as `user`."""
    return create_client(user)


@pytest.fixture
def anonymous_client(db):
    return create_client()


@pytest.fixture
def fake_emitter(monkeypatch):
    emitter = FakeEmitter()
    monkeypatch.setattr("twirl.accounts.realtime.get_emitter", lambda: emitter)
    return emitter
