from unittest.mock import Mock

import pytest

from twirl.accounts.tests.factories import BlockFactory
from twirl.looks.tests.factories import LookFactory
from twirl.media.responses import CachePolicy, build_media_response
from twirl.media.tests.factories import MediaFactory


@pytest.mark.parametrize(("cache_policy", "expected_read_count"), [(CachePolicy.PRIVATE, 1), (CachePolicy.NONE, 2)])
def test_thumbnail_is_cached_only_if_its_policy_allows(db, rf, monkeypatch, cache_policy, expected_read_count):
    media = MediaFactory()
    mock_read_file = Mock(return_value=b"image")
    monkeypatch.setattr("twirl.media.responses.read_file", mock_read_file)

    for _ in range(2):
        build_media_response(rf.get("/?size=list"), media, cache_policy)

    assert mock_read_file.call_count == expected_read_count


def test_cached_thumbnail_is_refused_after_a_block(api_client, user):
    look = LookFactory()
    url = f"/look-media/{look.media_items.get().id}?size=list"
    first_response = api_client.get(url)

    BlockFactory(blocker=look.author, blocked=user)

    assert (first_response.status_code, api_client.get(url).status_code) == (200, 404)
