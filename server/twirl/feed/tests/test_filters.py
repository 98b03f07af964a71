import pytest

from twirl.accounts.tests.factories import BlockFactory, FollowFactory
from twirl.feed.tests.feed_client import list_captions
from twirl.looks.tests.factories import LookFactory, TagFactory


@pytest.mark.parametrize(
    ("fields", "query"),
    [
        ({"style": "boho"}, {"style": "boho"}),
        ({"occasion": "work"}, {"occasion": "work"}),
        ({"hashtags": ["denim", "layers"]}, {"hashtag": "#Layers"}),
    ],
)
def test_filter_keeps_only_matching_looks(api_client, user, fields, query):
    LookFactory(caption="Match", **fields)
    FollowFactory(follower=user, followee=LookFactory(style="sporty", occasion="party", hashtags=["denim"]).author)

    assert list_captions(api_client, **query) == ["Match"]


@pytest.mark.parametrize(
    ("price_band", "expected"),
    [
        ("under_50", ["4999"]),
        ("from_50_to_100", ["5000"]),
        ("from_100_to_200", ["20000", "10000"]),
        ("over_200", ["20001"]),
    ],
)
def test_price_band_boundaries(api_client, price_band, expected):
    for price in [4_999, 5_000, 10_000, 20_000, 20_001]:
        TagFactory(look__caption=str(price), product__price_minor=price)

    assert list_captions(api_client, priceBand=price_band) == expected


def test_look_matches_price_band_of_any_tagged_product(api_client):
    look = TagFactory(look__caption="Mixed", product__price_minor=90_000).look
    TagFactory(look=look, product__price_minor=1_000)

    assert list_captions(api_client, priceBand="under_50") == ["Mixed"]


def test_price_change_moves_look_to_new_band(api_client):
    product = TagFactory(look__caption="Reduced", product__price_minor=6_000).product

    product.price_minor = 4_000
    product.save()

    assert list_captions(api_client, priceBand="under_50") == ["Reduced"]


def test_filters_combine(api_client):
    matching_fields = {
        "look__style": "boho",
        "look__occasion": "work",
        "look__hashtags": ["linen"],
        "product__price_minor": 100,
    }
    TagFactory(look__caption="Match", **matching_fields)
    for name, value in zip(matching_fields, ["sporty", "party", [], 90_000], strict=True):
        TagFactory(**matching_fields | {name: value})

    assert list_captions(api_client, style="boho", occasion="work", hashtag="linen", priceBand="under_50") == ["Match"]


@pytest.mark.parametrize("field_name", ["visibility", "author__profile_visibility"])
def test_followers_only_look_reaches_only_followers(api_client, user, field_name):
    FollowFactory(follower=user, followee=LookFactory(caption="Followed", **{field_name: "followers"}).author)
    LookFactory(**{field_name: "followers"})

    assert list_captions(api_client) == ["Followed"]


def test_profile_that_becomes_public_enters_feed(api_client):
    author = LookFactory(caption="Now public", author__profile_visibility="private").author

    author.profile_visibility = "public"
    author.save()

    assert list_captions(api_client) == ["Now public"]


def test_page_is_filled_past_blocked_creators_looks(api_client, user):
    LookFactory(caption="Visible")
    LookFactory.create_batch(9, author=BlockFactory(blocker=user).blocked)

    cards = api_client.get("/feed", {"limit": 1}).json()["results"]

    assert [card["caption"] for card in cards] == ["Visible"]


def test_own_pending_look_is_not_in_feed(api_client, user):
    LookFactory(author=user, status="pending")

    assert list_captions(api_client) == []
