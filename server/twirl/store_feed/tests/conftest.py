import pytest

from twirl.catalog.tests.factories import StoreFactory
from twirl.store_feed.tests.clients import create_store_client


@pytest.fixture
def store(db):
    return StoreFactory()


@pytest.fixture
def store_client(store):
    return create_store_client(store)
