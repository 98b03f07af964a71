from datetime import timedelta
from functools import partial

import pytest
from celery.exceptions import SoftTimeLimitExceeded
from django.utils import timezone

from twirl.accounts.tests.factories import UserFactory
from twirl.core.tests.clients import create_client, run_concurrently
from twirl.media.errors import StorageUnavailableError
from twirl.media.tests.factories import UploadFactory
from twirl.tryon.tasks import analyze_avatar, recover_stalled_avatars
from twirl.tryon.tests.factories import AvatarFactory, TryOnJobFactory

pytestmark = pytest.mark.usefixtures("drop_enqueued_tasks")


@pytest.fixture
def user(db):
    return UserFactory(photo_consent_at=timezone.now())


def post_avatar(user, **fields):
    body = {"name": "Me", "mediaId": UploadFactory(owner=user).id, "isSelf": True}
    return create_client(user).post("/avatars", body | fields)


def test_avatar_requires_recorded_photo_consent(db):
    assert post_avatar(UserFactory()).json()["code"] == "photo_consent_required"


def test_avatar_is_pending_after_consent_is_given(db):
    new_user = UserFactory()
    create_client(new_user).put("/me/photo-consent")

    assert post_avatar(new_user).json()["status"] == "pending"


def test_withdrawing_consent_deletes_every_body_photo(api_client, user):
    TryOnJobFactory(user=user)

    api_client.delete("/me/photo-consent")

    assert not user.media.exists()


@pytest.mark.parametrize(("consent_given", "expected_status"), [(False, 400), (True, 201)])
def test_avatar_of_another_person_requires_their_consent(user, consent_given, expected_status):
    assert post_avatar(user, isSelf=False, consentGiven=consent_given).status_code == expected_status


def test_sixth_avatar_is_refused(user):
    AvatarFactory.create_batch(5, user=user)

    assert post_avatar(user).json()["code"] == "avatar_limit"


def test_rejected_avatar_does_not_count_towards_the_limit(user):
    AvatarFactory.create_batch(4, user=user)
    AvatarFactory(user=user, status="rejected")

    assert post_avatar(user).status_code == 201


def test_concurrent_requests_cannot_exceed_the_avatar_limit(transactional_db, user):
    AvatarFactory.create_batch(4, user=user)

    responses = run_concurrently([partial(post_avatar, user)] * 3)

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


def test_rename_changes_only_the_name(api_client, avatar):
    renamed = api_client.patch(f"/avatars/{avatar.id}", {"name": "Summer", "isSelf": False}).json()

    assert (renamed["name"], renamed["isSelf"]) == ("Summer", True)


def test_photo_is_served_only_to_the_owner(api_client, anonymous_client, avatar):
    clients = [api_client, create_client(UserFactory()), anonymous_client]

    assert [client.get(f"/avatars/{avatar.id}/photo").status_code for client in clients] == [200, 404, 401]


def test_photo_is_never_cached(api_client, avatar):
    assert api_client.get(f"/avatars/{avatar.id}/photo")["Cache-Control"] == "no-store"


def test_avatar_pending_for_ten_minutes_is_rejected(api_client, user):
    avatar = AvatarFactory(user=user, status="pending", created_at=timezone.now() - timedelta(minutes=11))

    recover_stalled_avatars()

    message = api_client.get(f"/avatars/{avatar.id}").json()["rejectionMessage"]
    assert message == "We couldn't check this photo. Please try again."


def test_avatar_is_rejected_as_soon_as_its_analysis_crashes(user, mock_engine):
    avatar = AvatarFactory(user=user, status="pending")
    mock_engine.load_avatar_analysis.side_effect = ValueError

    analyze_avatar(avatar.id)

    assert user.avatars.get().status == "rejected"


@pytest.mark.parametrize("error_class", [SoftTimeLimitExceeded, StorageUnavailableError])
def test_avatar_stays_pending_after_a_failure_that_its_photo_did_not_cause(user, mock_engine, error_class):
    avatar = AvatarFactory(user=user, status="pending")
    mock_engine.load_avatar_analysis.side_effect = error_class

    with pytest.raises(error_class):
        analyze_avatar(avatar.id)

    assert user.avatars.get().status == "pending"
