import pytest

from twirl.accounts.models import Follow
from twirl.accounts.tests.factories import BlockFactory, FollowFactory, UserFactory
from twirl.core.tests.clients import count_queries, create_client


def list_handles(response):
    return [user["handle"] for user in response.json()["results"]]


@pytest.mark.parametrize(
    ("visibility", "expected_status"),
    [
        ({}, "following"),
        ({"profile_visibility": "followers"}, "requested"),
        ({"profile_visibility": "private"}, "requested"),
        ({"wardrobe_visibility": "followers"}, "requested"),
    ],
)
def test_follow_needs_approval_when_it_would_grant_access(api_client, visibility, expected_status):
    UserFactory(handle="noor", **visibility)

    assert api_client.put("/users/noor/follow").json()["followStatus"] == expected_status


def test_repeated_follow_counts_once(api_client):
    UserFactory(handle="noor")
    api_client.put("/users/noor/follow")

    assert api_client.put("/users/noor/follow").json()["followerCount"] == 1


def test_follower_count_omits_suspended_user(api_client):
    FollowFactory(followee__handle="noor", follower__is_active=False)

    assert api_client.get("/users/noor").json()["followerCount"] == 0


def test_following_count_omits_suspended_user(api_client):
    FollowFactory(follower__handle="noor", followee__is_active=False)

    assert api_client.get("/users/noor").json()["followingCount"] == 0


def test_user_cannot_follow_themselves(api_client, user):
    assert api_client.put(f"/users/{user.handle}/follow").json()["code"] == "own_account"


def test_unfollow_removes_the_follow(api_client, user):
    FollowFactory(follower=user, followee__handle="noor")

    assert api_client.delete("/users/noor/follow").json()["followStatus"] == "none"


def test_pending_request_reveals_nothing_of_a_followers_only_profile(api_client, user):
    followee = UserFactory(handle="noor", bio="Lisbon", profile_visibility="followers", wardrobe_visibility="followers")
    FollowFactory(follower=user, followee=followee, is_approved=False)

    profile = api_client.get("/users/noor").json()

    assert (profile["canViewProfile"], profile["canViewWardrobe"], profile["bio"]) == (False, False, "")


def test_approval_grants_access_to_a_followers_only_profile(api_client, user):
    followee = UserFactory(handle="noor", profile_visibility="followers")
    FollowFactory(follower=user, followee=followee, is_approved=False)

    create_client(followee).put(f"/me/followers/{user.handle}")

    assert api_client.get("/users/noor").json()["canViewProfile"] is True


def test_owner_can_remove_a_follower(api_client, user):
    FollowFactory(follower__handle="noor", followee=user)

    api_client.delete("/me/followers/noor")

    assert not Follow.objects.exists()


def test_followers_and_requests_are_listed_separately(api_client, user):
    FollowFactory(follower__handle="noor", followee=user)
    FollowFactory(follower__handle="mara", followee=user, is_approved=False)

    assert list_handles(api_client.get(f"/users/{user.handle}/followers")) == ["noor"]
    assert list_handles(api_client.get("/me/follow-requests")) == ["mara"]


def test_following_list_pages_newest_first_without_repeats(api_client, user):
    for handle in ["noor", "mara", "jonas"]:
        FollowFactory(followee=FollowFactory(follower=user, followee__handle=handle).followee)

    first_page = api_client.get(f"/users/{user.handle}/following", {"limit": 2})
    second_page = api_client.get(f"/users/{user.handle}/following", {"cursor": first_page.json()["nextCursor"]})

    assert list_handles(first_page) + list_handles(second_page) == ["jonas", "mara", "noor"]


def test_follower_list_of_a_private_profile_is_not_found(api_client):
    UserFactory(handle="noor", profile_visibility="private")

    assert api_client.get("/users/noor/followers").status_code == 404


def test_follower_list_query_count_is_independent_of_row_count(api_client, user):
    FollowFactory(followee=user)
    expected = count_queries(lambda: api_client.get(f"/users/{user.handle}/followers"))
    FollowFactory.create_batch(5, followee=user)

    assert count_queries(lambda: api_client.get(f"/users/{user.handle}/followers")) == expected


def test_block_ends_follows_in_both_directions(api_client, user):
    other = UserFactory(handle="noor")
    FollowFactory(follower=user, followee=other)
    FollowFactory(follower=other, followee=user)

    api_client.put("/me/blocks/noor")

    assert not Follow.objects.exists()


def test_blocked_user_cannot_follow(api_client, user):
    BlockFactory(blocker__handle="noor", blocked=user)

    assert api_client.put("/users/noor/follow").status_code == 404


def test_unblock_removes_the_user_from_the_block_list(api_client, user):
    BlockFactory(blocker=user, blocked__handle="noor")
    BlockFactory(blocker=user, blocked__handle="mara")

    api_client.delete("/me/blocks/noor")

    assert list_handles(api_client.get("/me/blocks")) == ["mara"]
