import pytest

from twirl.accounts.tests.factories import UserFactory
from twirl.feed.taste import get_style_affinities
from twirl.feed.tests.feed_client import list_captions
from twirl.looks.services.interactions import record_purchase, record_save, record_try_on
from twirl.looks.tests.factories import LookFactory


@pytest.fixture
def user(db):
    return UserFactory(styles=["classic", "minimalist", "sporty"])


@pytest.mark.parametrize(
    ("record_interaction", "expected"), [(record_save, 0.15), (record_try_on, 0.2), (record_purchase, 0.35)]
)
def test_interaction_raises_affinity(user, record_interaction, expected):
    record_interaction(look_id=LookFactory(style="boho").id, user=user)

    assert get_style_affinities(user)["boho"] == pytest.approx(expected)


def test_toggling_like_raises_affinity_once(api_client, user):
    look = LookFactory(style="boho")

    for send_request in [api_client.put, api_client.delete, api_client.put]:
        send_request(f"/looks/{look.id}/like")

    assert get_style_affinities(user)["boho"] == pytest.approx(0.1)


@pytest.mark.parametrize(("saved_style", "other_style"), [("boho", "romantic"), ("classic", "sporty")])
def test_feed_ranks_saved_style_above_equal_one(api_client, user, saved_style, other_style):
    look = LookFactory(caption="Saved style", style=saved_style)
    LookFactory(caption="Other style", style=other_style)

    record_save(look_id=look.id, user=user)

    assert list_captions(api_client) == ["Saved style", "Other style"]


def test_not_interested_lowers_affinity(api_client, user):
    api_client.put(f"/looks/{LookFactory(style='classic').id}/not-interested")

    assert get_style_affinities(user)["classic"] == pytest.approx(0.8)


def test_not_interested_removes_look_from_feed(api_client):
    api_client.put(f"/looks/{LookFactory(style=None).id}/not-interested")

    assert list_captions(api_client) == []


def test_undo_reverses_not_interested(api_client, user):
    path = f"/looks/{LookFactory(caption='Back', style='classic').id}/not-interested"
    api_client.put(path)

    api_client.delete(path)

    assert get_style_affinities(user)["classic"] == pytest.approx(1)
    assert list_captions(api_client) == ["Back"]


def test_newly_chosen_style_overrides_learned_affinity(api_client, user):
    record_save(look_id=LookFactory(style="boho").id, user=user)

    api_client.patch("/me", {"styles": ["boho", "minimalist", "sporty"]})

    user.refresh_from_db()
    affinities = get_style_affinities(user)
    assert (affinities["boho"], affinities["classic"]) == (1, 0)
