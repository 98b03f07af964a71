from twirl.looks.models import Hashtag
from twirl.looks.tests.factories import LookFactory


def list_hashtag_counts(client, **query):
    return [(hashtag["name"], hashtag["lookCount"]) for hashtag in client.get("/hashtags", query).json()["results"]]


def test_hashtags_are_listed_most_used_first(api_client):
    LookFactory(hashtags=["denim", "layers"])
    LookFactory(hashtags=["layers"])

    assert list_hashtag_counts(api_client) == [("layers", 2), ("denim", 1)]


def test_hashtags_are_filtered_by_prefix(api_client):
    LookFactory(hashtags=["denim", "layers"])

    assert list_hashtag_counts(api_client, prefix="#De") == [("denim", 1)]


def test_hashtag_of_non_public_look_is_not_listed(api_client):
    LookFactory(hashtags=["secret"], visibility="followers")

    assert list_hashtag_counts(api_client) == []


def test_edit_moves_hashtag_counts(api_client, user):
    look = LookFactory(author=user, hashtags=["denim", "layers"])

    api_client.patch(f"/looks/{look.id}", {"hashtags": ["layers", "wool"]})

    assert list_hashtag_counts(api_client) == [("layers", 1), ("wool", 1)]


def test_private_profile_withdraws_its_hashtags(api_client, user):
    LookFactory.create_batch(2, author=user, hashtags=["denim"])

    api_client.patch("/me", {"profileVisibility": "private"})

    assert list_hashtag_counts(api_client) == []


def test_deleting_user_deletes_hashtags_that_only_they_used(api_client, user):
    api_client.put(f"/looks/{LookFactory(author=user, hashtags=['denim']).id}/like")

    user.delete()

    assert not Hashtag.objects.exists()
