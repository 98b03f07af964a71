import pytest

from twirl.accounts.tests.factories import UserFactory
from twirl.media.models import Media
from twirl.media.tests.factories import UploadFactory


def test_preferences_are_saved(api_client):
    preferences = {"styles": ["boho", "classic", "sporty"], "brands": ["Norda"], "priceMin": 2000, "priceMax": 9000}

    api_client.patch("/me", preferences)

    assert api_client.get("/me").json().items() >= preferences.items()


def test_handle_is_normalised(api_client):
    assert api_client.patch("/me", {"handle": " @Ines.Wears "}).json()["handle"] == "ines.wears"


def test_taken_handle_is_refused(api_client):
    UserFactory(handle="ines")

    assert api_client.patch("/me", {"handle": "Ines"}).json()["fields"] == {"handle": "That username is taken."}


@pytest.mark.parametrize(
    ("changes", "invalid_field"),
    [
        ({"handle": "two words"}, "handle"),
        ({"styles": ["boho", "boho", "classic"]}, "styles"),
        ({"brands": [f"Brand {index}" for index in range(11)]}, "brands"),
        ({"priceMin": 9000, "priceMax": 2000}, "priceMax"),
    ],
)
def test_invalid_change_names_its_field(api_client, changes, invalid_field):
    assert list(api_client.patch("/me", changes).json()["fields"]) == [invalid_field]


def test_email_cannot_be_changed(api_client, user):
    assert api_client.patch("/me", {"email": "other@example.com"}).json()["email"] == user.email


def test_new_profile_photo_deletes_the_previous_one(api_client, user):
    first, second = UploadFactory(owner=user), UploadFactory(owner=user)
    api_client.patch("/me", {"avatarMediaId": first.id})

    api_client.patch("/me", {"avatarMediaId": second.id})

    assert list(Media.objects.all()) == [second]


def test_another_users_upload_cannot_become_the_profile_photo(api_client):
    upload = UploadFactory(owner=UserFactory())

    assert api_client.patch("/me", {"avatarMediaId": upload.id}).status_code == 404
