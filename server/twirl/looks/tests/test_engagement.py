import uuid
from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from twirl.accounts.tests.factories import UserFactory
from twirl.core.tests.clients import create_client, run_concurrently
from twirl.looks.engagement import compute_log_engagement
from twirl.looks.models import Look
from twirl.looks.services.interactions import record_try_on
from twirl.looks.tests.factories import LookFactory


def get_decayed_count():
    return 2 ** (Look.objects.get().log_engagement - compute_log_engagement(1, timezone.now()))


def test_repeated_like_counts_once(api_client):
    look = LookFactory()
    api_client.put(f"/looks/{look.id}/like")

    assert api_client.put(f"/looks/{look.id}/like").json() == {"likeCount": 1}


def test_liked_look_is_marked_for_its_viewer_only(api_client):
    look = LookFactory()

    api_client.put(f"/looks/{look.id}/like")

    assert api_client.get(f"/looks/{look.id}").json()["isLiked"] is True
    assert create_client(look.author).get(f"/looks/{look.id}").json()["isLiked"] is False


def test_unlike_without_like_changes_nothing(api_client):
    assert api_client.delete(f"/looks/{LookFactory(like_count=3).id}/like").json() == {"likeCount": 3}


def test_concurrent_likes_are_all_counted(transactional_db):
    look = LookFactory()
    clients = [create_client(UserFactory()) for _ in range(4)]

    run_concurrently([partial(client.put, f"/looks/{look.id}/like") for client in clients])

    assert Look.objects.get().like_count == 4


def test_liking_again_after_unlike_notifies_once(api_client):
    look = LookFactory()

    for send_request in [api_client.put, api_client.delete, api_client.put]:
        send_request(f"/looks/{look.id}/like")

    assert look.author.notifications.count() == 1


def test_engagement_halves_in_48_hours(api_client, time_machine):
    api_client.put(f"/looks/{LookFactory().id}/like")

    time_machine.move_to(timezone.now() + timedelta(hours=48))

    assert get_decayed_count() == pytest.approx(0.5, abs=1e-3)


def test_unlike_removes_only_that_likes_engagement(api_client, user, time_machine):
    look = LookFactory()
    api_client.put(f"/looks/{look.id}/like")
    time_machine.move_to(timezone.now() + timedelta(hours=48))
    record_try_on(look_id=look.id, user=user)

    api_client.delete(f"/looks/{look.id}/like")

    assert get_decayed_count() == pytest.approx(1, abs=1e-3)


def test_try_on_raises_count_by_one(user):
    record_try_on(look_id=LookFactory(try_on_count=4).id, user=user)

    assert Look.objects.get().try_on_count == 5


def test_try_on_of_deleted_look_is_ignored(user):
    record_try_on(look_id=uuid.uuid4(), user=user)

    assert not user.interactions.exists()


def test_deleting_user_subtracts_their_likes(api_client, user):
    api_client.put(f"/looks/{LookFactory().id}/like")

    user.delete()

    assert Look.objects.get().like_count == 0
