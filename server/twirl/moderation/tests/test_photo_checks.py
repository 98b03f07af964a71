import pytest

from twirl.accounts.services.profile import update_profile
from twirl.accounts.tests.factories import UserFactory
from twirl.core.tests.clients import create_client
from twirl.media.tests.factories import UploadFactory
from twirl.moderation.tasks import check_profile_photo, enqueue_pending_photo_checks


@pytest.fixture
def flag_every_photo(monkeypatch):
    monkeypatch.setattr("vision.content_check.compute_explicit_score", lambda image: 1.0)


def set_unchecked_photo(user):
    """Outside a request nothing commits, so the check is not enqueued."""
    update_profile(user=user, changes={"avatar_media_id": UploadFactory(owner=user).id})


def set_profile_photo(client, user):
    client.patch("/me", {"avatarMediaId": UploadFactory(owner=user).id})


def test_harmless_profile_photo_is_served_to_other_users(api_client, user, monkeypatch):
    monkeypatch.setattr("vision.content_check.compute_explicit_score", lambda image: 0.0)

    set_profile_photo(api_client, user)

    assert create_client(UserFactory()).get(f"/profile-photos/{user.id}").status_code == 200


def test_unchecked_profile_photo_is_served_only_to_its_owner(api_client, user):
    set_unchecked_photo(user)

    clients = [api_client, create_client(UserFactory())]
    assert [client.get(f"/profile-photos/{user.id}").status_code for client in clients] == [200, 404]


def test_passed_check_does_not_publish_a_photo_that_replaced_the_checked_one(user, monkeypatch):
    set_unchecked_photo(user)
    monkeypatch.setattr("twirl.moderation.photo_checks.check_content", lambda image: set_unchecked_photo(user))

    check_profile_photo(user.id)

    assert create_client(UserFactory()).get(f"/profile-photos/{user.id}").status_code == 404


def test_flagged_profile_photo_is_removed(api_client, user, flag_every_photo):
    set_profile_photo(api_client, user)

    assert api_client.get(f"/profile-photos/{user.id}").status_code == 404


def test_owner_is_notified_of_the_removal(api_client, user, flag_every_photo):
    set_profile_photo(api_client, user)

    assert user.notifications.get().payload["title"] == "We removed your profile photo"


def test_check_whose_task_was_lost_is_repeated(api_client, user, flag_every_photo):
    set_unchecked_photo(user)

    enqueue_pending_photo_checks()

    assert api_client.get(f"/profile-photos/{user.id}").status_code == 404
