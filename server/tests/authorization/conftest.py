import pytest

from twirl.accounts.tests.factories import BlockFactory, FollowFactory, UserFactory
from twirl.catalog.tests.factories import StoreFactory
from twirl.core.tests.clients import create_client
from twirl.folders.services.folders import end_membership
from twirl.folders.tests.factories import FolderMemberFactory
from twirl.store_feed.tests.clients import create_store_client


@pytest.fixture
def users(account, isolate_api):
    """The signed-in roles of matrix.txt, by name."""
    owner = account.user
    owner.profile_visibility = owner.wardrobe_visibility = "followers"
    owner.save()
    # The follow stays, so that the block alone has to deny access.
    blocked_user = FollowFactory(followee=owner).follower
    FolderMemberFactory(folder=account.folder, user=blocked_user)
    BlockFactory(blocker=owner, blocked=blocked_user)
    removed_membership = FolderMemberFactory(folder=account.folder)
    end_membership(membership=removed_membership)
    return {
        "stranger": UserFactory(),
        "follower": FollowFactory(followee=owner).follower,
        "blocked": blocked_user,
        "member": account.friend,
        "removed_member": removed_membership.user,
        "owner": owner,
    }


@pytest.fixture
def clients(account, users):
    return {role: create_client(user) for role, user in users.items()} | {
        "anonymous": create_client(),
        "store": create_store_client(account.product.store),
        "other_store": create_store_client(StoreFactory()),
    }
