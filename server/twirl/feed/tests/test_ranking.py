import random
from datetime import UTC, datetime, timedelta

import pytest

from twirl.accounts.models import Style
from twirl.accounts.tests.factories import FollowFactory, UserFactory
from twirl.core.tests.clients import create_client
from twirl.feed.tests.feed_client import list_captions
from twirl.looks.engagement import compute_log_engagement
from twirl.looks.services.interactions import record_try_on
from twirl.looks.services.likes import like_look
from twirl.looks.tests.factories import LookFactory, TagFactory

NOW = datetime(2027, 5, 13, 12, tzinfo=UTC)
CHOSEN_STYLES = ["boho", "classic", "sporty"]


@pytest.fixture
def user(db):
    return UserFactory(styles=CHOSEN_STYLES, brands=["Solenne"], price_min=2_000, price_max=8_000)


@pytest.fixture
def event_ages_by_look(user, time_machine):
    """Create 40 looks with random likes and try-ons. Return the age in hours of each look's events."""
    generator = random.Random(5)
    authors = UserFactory.create_batch(4)
    FollowFactory(follower=user, followee=authors[0])
    ages_by_look = {}
    for _ in range(40):
        style = generator.choice([*Style.values, None])
        look = LookFactory(author=generator.choice(authors), style=style, created_at=NOW - timedelta(days=10))
        ages_by_look[look] = [generator.uniform(0, 200) for _ in range(generator.choice([1, 1, 2, 3, 8]))]
        for index, age in enumerate(ages_by_look[look]):
            time_machine.move_to(NOW - timedelta(hours=age), tick=False)
            if index == 0:
                like_look(look=look, user=look.author)
            else:
                record_try_on(look_id=look.id, user=look.author)
    time_machine.move_to(NOW, tick=False)
    return ages_by_look


def compute_engagement(ages_in_hours):
    decayed_count = sum(0.5 ** (age / 48) for age in ages_in_hours)
    return decayed_count / (decayed_count + 20)


def test_for_you_order_equals_direct_computation_of_score(api_client, user, event_ages_by_look):
    followee = user.outgoing_follows.get().followee
    scores = {
        look.caption: 0.5 * (look.style in CHOSEN_STYLES)
        + 0.3 * compute_engagement(ages)
        + 0.2 * (look.author == followee)
        for look, ages in event_ages_by_look.items()
    }

    assert list_captions(api_client) == sorted(scores, key=scores.get, reverse=True)


def test_trending_order_uses_only_engagement(api_client, event_ages_by_look):
    scores = {look.caption: compute_engagement(ages) for look, ages in event_ages_by_look.items()}

    assert list_captions(api_client, sort="trending") == sorted(scores, key=scores.get, reverse=True)


@pytest.mark.parametrize(("try_on_count", "expected"), [(39, "Followed"), (41, "Popular")])
def test_forty_recent_events_weigh_as_much_as_follow(api_client, user, try_on_count, expected):
    FollowFactory(follower=user, followee=LookFactory(caption="Followed").author)
    look = LookFactory(caption="Popular")
    for _ in range(try_on_count):
        record_try_on(look_id=look.id, user=look.author)

    assert list_captions(api_client)[0] == expected


@pytest.mark.parametrize(("decayed_count", "expected_index"), [(6, 5), (7, 0)])
def test_followed_look_competes_with_a_full_batch_of_popular_looks(
    api_client, user, time_machine, decayed_count, expected_index
):
    time_machine.move_to(NOW, tick=False)
    LookFactory.create_batch(5, style="boho", log_engagement=compute_log_engagement(180, NOW))
    look = LookFactory(caption="Followed", style="boho", log_engagement=compute_log_engagement(decayed_count, NOW))
    FollowFactory(follower=user, followee=look.author)

    assert list_captions(api_client).index("Followed") == expected_index


def test_followers_only_look_is_ordered_among_a_full_batch_of_public_looks(api_client, user):
    LookFactory.create_batch(4)
    FollowFactory(follower=user, followee=LookFactory(caption="Followed", visibility="followers").author)
    LookFactory.create_batch(2)

    assert list_captions(api_client, sort="newest").index("Followed") == 2


def test_brand_then_price_range_break_ties(api_client):
    TagFactory(look__caption="Brand", product__brand="Solenne", product__price_minor=50_000)
    TagFactory(look__caption="Price", product__price_minor=5_000)
    TagFactory(look__caption="Neither", product__price_minor=50_000)

    assert list_captions(api_client) == ["Brand", "Price", "Neither"]


def test_followed_look_precedes_a_full_batch_of_own_looks(api_client, user):
    FollowFactory(follower=user, followee=LookFactory(caption="Followed", style="boho").author)
    LookFactory.create_batch(5, author=user, style="boho")

    assert list_captions(api_client)[0] == "Followed"


def test_price_range_can_end_at_the_largest_integer(db):
    TagFactory(look__caption="Listed")

    assert list_captions(create_client(UserFactory(price_max=2**31 - 1))) == ["Listed"]


def test_newest_sort_orders_by_posting_time(api_client):
    for caption, style in [("Oldest", "boho"), ("Middle", None), ("Newest", "romantic")]:
        LookFactory(caption=caption, style=style)

    assert list_captions(api_client, sort="newest") == ["Newest", "Middle", "Oldest"]


def test_most_tried_on_sort_orders_by_count(api_client):
    for count, style in [(5, "boho"), (90, "romantic"), (12, "boho")]:
        LookFactory(caption=str(count), style=style, try_on_count=count)

    assert list_captions(api_client, sort="most_tried_on") == ["90", "12", "5"]


def test_first_page_of_new_account_matches_its_styles(db):
    for style in Style.values:
        LookFactory.create_batch(4, style=style)

    cards = create_client(UserFactory(styles=CHOSEN_STYLES)).get("/feed").json()["results"]

    assert {card["style"] for card in cards} == {"boho", "classic", "sporty"}
