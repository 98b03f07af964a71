import pytest

from twirl.core.tests.clients import create_client
from twirl.folders.tests.factories import FolderFactory, FolderItemFactory, FolderMemberFactory


@pytest.fixture
def folder(user):
    """A folder that `user` owns."""
    return FolderFactory(owner=user, invite_code="abc123")


@pytest.fixture
def member(folder):
    return FolderMemberFactory(folder=folder, user__handle="noor").user


@pytest.fixture
def member_client(member):
    return create_client(member)


@pytest.fixture
def item(folder):
    return FolderItemFactory(folder=folder)
