from datetime import timedelta

import pytest
from django.utils import timezone

from twirl.accounts.services.profile import update_profile
from twirl.media.tests.factories import UploadFactory
from twirl.moderation.tasks import enqueue_overdue_photo_checks


@pytest.fixture
def flag_every_photo(monkeypatch):
    monkeypatch.setattr("vision.content_check.compute_explicit_score", lambda image: 1.0)


def set_profile_photo(client, user):
    client.patch("/me", {"avatarMediaId": UploadFactory(owner=user).id})


def test_harmless_profile_photo_stays(api_client, user, monkeypatch):
    monkeypatch.setattr("vision.content_check.compute_explicit_score", lambda image: 0.0)

    set_profile_photo(api_client, user)

    assert api_client.get(f"/profile-photos/{user.id}").status_code == 200


def test_flagged_profile_photo_is_removed(api_client, user, flag_every_photo):
    set_profile_photo(api_client, user)

    assert api_client.get(f"/profile-photos/{user.id}").status_code == 404


def test_owner_is_notified_of_the_removal(api_client, user, flag_every_photo):
    set_profile_photo(api_client, user)

    assert user.notifications.get().payload["title"] == "We removed your profile photo"


def test_check_whose_task_was_lost_is_repeated(api_client, user, flag_every_photo, time_machine):
    update_profile(user=user, changes={"avatar_media_id": UploadFactory(owner=user).id})
    time_machine.move_to(timezone.now() + timedelta(minutes=3))

    enqueue_overdue_photo_checks()

    assert api_client.get(f"/profile-photos/{user.id}").status_code == 404
