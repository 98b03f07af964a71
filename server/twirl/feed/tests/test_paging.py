from unittest.mock import Mock

import pytest
from redis import RedisError

from twirl.accounts.tests.factories import BlockFactory, UserFactory
from twirl.core.tests.clients import count_queries, create_client
from twirl.feed.tests.feed_client import list_captions
from twirl.looks.services.likes import like_look
from twirl.looks.services.looks import delete_look, hide_look, update_look
from twirl.looks.tests.factories import LookFactory, TagFactory


@pytest.mark.parametrize("sort", ["for_you", "trending", "newest", "most_tried_on"])
def test_each_look_appears_once_while_looks_and_likes_are_added(api_client, sort):
    looks = LookFactory.create_batch(11)
    first_page = api_client.get("/feed", {"sort": sort, "limit": 3}).json()
    LookFactory.create_batch(2)
    for look in looks[::2]:
        like_look(look=look, user=look.author)

    later_captions = list_captions(api_client, sort=sort, limit=3, cursor=first_page["nextCursor"])

    captions = [card["caption"] for card in first_page["results"]] + later_captions
    assert sorted(captions) == sorted(look.caption for look in looks)


def test_retried_cursor_returns_same_page(api_client):
    looks = LookFactory.create_batch(10)
    query = {"limit": 4, "cursor": api_client.get("/feed", {"limit": 4}).json()["nextCursor"]}
    expected = api_client.get("/feed", query).json()
    like_look(look=looks[0], user=looks[0].author)

    assert api_client.get("/feed", query).json() == expected


@pytest.mark.parametrize(
    "withdraw_look",
    [
        pytest.param(lambda look, viewer: update_look(look=look, visibility="private"), id="private"),
        pytest.param(lambda look, viewer: hide_look(look=look), id="hidden"),
        pytest.param(lambda look, viewer: delete_look(look=look), id="deleted"),
        pytest.param(lambda look, viewer: BlockFactory(blocker=look.author, blocked=viewer), id="blocked"),
    ],
)
def test_withdrawn_look_leaves_cached_ranking(api_client, user, withdraw_look):
    second_look, _ = LookFactory.create_batch(2)
    cursor = api_client.get("/feed", {"limit": 1}).json()["nextCursor"]

    withdraw_look(second_look, user)

    assert list_captions(api_client, cursor=cursor) == []


def test_unknown_cursor_is_reported_as_expired(api_client):
    response = api_client.get("/feed", {"cursor": f"{'0' * 32}-12"})

    assert (response.status_code, response.json()["code"]) == (410, "feed_cursor_expired")


def test_another_users_cursor_is_reported_as_expired(api_client):
    LookFactory.create_batch(2)
    cursor = api_client.get("/feed", {"limit": 1}).json()["nextCursor"]

    assert create_client(UserFactory()).get("/feed", {"cursor": cursor}).status_code == 410


def test_malformed_cursor_is_refused(api_client):
    assert api_client.get("/feed", {"cursor": "page-2"}).status_code == 400


def test_first_page_loads_while_redis_is_down(api_client, monkeypatch):
    LookFactory(caption="Served")
    monkeypatch.setattr("twirl.feed.pages.cache", Mock(set=Mock(side_effect=RedisError)))

    assert list_captions(api_client) == ["Served"]


def test_query_count_is_constant(api_client):
    TagFactory()
    expected = count_queries(lambda: api_client.get("/feed"))
    TagFactory.create_batch(2)

    assert count_queries(lambda: api_client.get("/feed")) == expected
