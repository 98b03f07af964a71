import pytest

from twirl.accounts.tests.factories import UserFactory
from twirl.core.tests.clients import create_client
from twirl.core.throttling import WriteRateThrottle


@pytest.fixture(autouse=True)
def reach_write_limit(api_client, monkeypatch):
    monkeypatch.setitem(WriteRateThrottle.THROTTLE_RATES, "write", "1/hour")
    api_client.patch("/me", {"bio": "First"})


def test_write_over_the_limit_is_refused(api_client):
    response = api_client.post("/folders", {"name": "Ideas"})

    assert (response.status_code, response.json()["code"]) == (429, "throttled")


def test_reads_are_not_limited(api_client):
    assert api_client.get("/me").status_code == 200


def test_limit_is_per_user():
    assert create_client(UserFactory()).post("/folders", {"name": "Ideas"}).status_code == 201
