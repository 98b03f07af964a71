import pytest

from twirl.privacy.tests.full_account import create_full_account


@pytest.fixture
def account(db):
    return create_full_account("quist")


@pytest.fixture
def user(account):
    return account.user
