import pytest

from twirl.accounts.tests.factories import BlockFactory, UserFactory
from twirl.core.tests.clients import run_commit_hooks
from twirl.notifications.services import send_notification


def notify_user(user, title="Shipped", kind="order", actor=None):
    with run_commit_hooks():
        send_notification(user=user, kind=kind, idempotency_key=title, title=title, actor=actor)


def list_titles(client, **query):
    return [item["payload"]["title"] for item in client.get("/notifications", query).json()["results"]]


@pytest.fixture
def register_push_token(api_client):
    api_client.put("/notifications/push-token", {"token": "device"})


def test_repeated_idempotency_key_notifies_once(api_client, user):
    notify_user(user)
    notify_user(user)

    assert list_titles(api_client) == ["Shipped"]


def test_inbox_filters_by_several_kinds(api_client, user):
    for kind in ["order", "drop", "social"]:
        notify_user(user, kind, kind=kind)

    assert list_titles(api_client, kind=["drop", "social"]) == ["social", "drop"]


def test_marking_read_leaves_newer_notifications_unread(api_client, user):
    notify_user(user, "Seen")
    seen_time = api_client.get("/notifications").json()["results"][0]["createdAt"]
    notify_user(user, "Unseen")

    api_client.post("/notifications/read", {"until": seen_time})

    assert api_client.get("/notifications/unread-count").json() == {"unreadCount": 1}


def test_block_hides_the_actors_earlier_notifications(api_client, user):
    actor = UserFactory()
    notify_user(user, "Liked", actor=actor)
    notify_user(user, "Shipped")

    BlockFactory(blocker=user, blocked=actor)

    assert list_titles(api_client) == ["Shipped"]


def test_own_action_sends_no_notification(user):
    notify_user(user, actor=user)

    assert not user.notifications.exists()


def test_registered_device_gets_a_push(user, register_push_token, fake_emitter):
    notify_user(user)

    assert [message["payload"]["title"] for message in fake_emitter.list_payloads("push:message", user)] == ["Shipped"]


def test_unregistered_device_gets_no_push(api_client, user, register_push_token, fake_emitter):
    api_client.delete("/notifications/push-token")

    notify_user(user)

    assert fake_emitter.list_payloads("push:message", user) == []


def test_muted_kind_reaches_the_inbox_without_a_push(user, register_push_token, fake_emitter):
    user.muted_notification_kinds = ["order"]

    notify_user(user)

    assert [event_name for event_name, _, _ in fake_emitter.emissions] == ["notification:new"]


def test_after_accepts_an_offset_beyond_the_range_of_postgresql(api_client):
    response = api_client.get("/notifications", {"after": "2027-01-01T00:00:00+16:35"})

    assert response.status_code == 200
