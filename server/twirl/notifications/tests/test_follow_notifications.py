from twirl.accounts.tests.factories import FollowFactory, UserFactory


def test_following_again_notifies_once(api_client, user):
    followee = UserFactory(handle="noor")

    api_client.put("/users/noor/follow")
    api_client.delete("/users/noor/follow")
    api_client.put("/users/noor/follow")

    assert followee.notifications.get().payload["title"] == f"{user.handle} started following you"


def test_follow_request_links_to_the_request_list(api_client):
    followee = UserFactory(handle="noor", profile_visibility="followers")

    api_client.put("/users/noor/follow")

    assert followee.notifications.get().payload["link"] == "/follow-requests"


def test_approval_notifies_the_follower(api_client, user):
    follower = FollowFactory(follower__handle="noor", followee=user, is_approved=False).follower

    api_client.put("/me/followers/noor")

    assert follower.notifications.get().payload["title"] == f"{user.handle} accepted your follow request"


def test_notification_follows_its_actor_to_a_new_handle(api_client):
    followee = UserFactory(handle="noor")
    api_client.put("/users/noor/follow")

    api_client.patch("/me", {"handle": "renamed"})

    payload = followee.notifications.get().payload
    assert (payload["title"], payload["link"]) == ("renamed started following you", "/users/renamed")
