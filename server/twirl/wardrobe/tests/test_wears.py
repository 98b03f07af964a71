from datetime import UTC, date, datetime

import pytest

from twirl.core.tests.clients import create_client, run_concurrently
from twirl.wardrobe.tests.factories import OutfitItemFactory


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    time_machine.move_to(datetime(2027, 5, 20, 11, 30, tzinfo=UTC))


@pytest.fixture
def item(user):
    return OutfitItemFactory(outfit__user=user)


def set_worn(client, item, day, *, is_worn=True):
    return client.put(f"/outfits/{item.outfit_id}/wear", {"date": day, "isWorn": is_worn})


def read_wear_totals(item):
    item.garment.refresh_from_db()
    return item.garment.wear_count, item.garment.last_worn_at


def test_marking_returns_the_outfit_and_its_updated_garments(api_client, item):
    body = set_worn(api_client, item, "2027-05-13").json()

    assert body["outfit"]["wornDates"] == ["2027-05-13"]
    assert [(garment["wearCount"], garment["lastWornAt"]) for garment in body["garments"]] == [(1, "2027-05-13")]


def test_repeated_mark_counts_once(api_client, item):
    set_worn(api_client, item, "2027-05-13")

    set_worn(api_client, item, "2027-05-13")

    assert read_wear_totals(item) == (1, date(2027, 5, 13))


def test_simultaneous_marks_count_once(transactional_db, user, item):
    run_concurrently([lambda: set_worn(create_client(user), item, "2027-05-13")] * 3)

    assert read_wear_totals(item) == (1, date(2027, 5, 13))


def test_marking_an_earlier_date_keeps_the_last_worn_date(api_client, item):
    set_worn(api_client, item, "2027-05-13")

    set_worn(api_client, item, "2027-05-01")

    assert read_wear_totals(item) == (2, date(2027, 5, 13))


def test_unmarking_restores_the_previous_totals(api_client, item):
    set_worn(api_client, item, "2027-05-01")
    set_worn(api_client, item, "2027-05-13")

    set_worn(api_client, item, "2027-05-13", is_worn=False)

    assert read_wear_totals(item) == (1, date(2027, 5, 1))


def test_unmarking_applies_to_a_garment_that_has_left_the_outfit(api_client, item):
    set_worn(api_client, item, "2027-05-13")
    api_client.patch(f"/outfits/{item.outfit_id}", {"itemRefs": []})

    set_worn(api_client, item, "2027-05-13", is_worn=False)

    assert read_wear_totals(item) == (0, None)


def test_wears_outlive_their_outfit(api_client, user, item):
    set_worn(api_client, item, "2027-05-13")
    api_client.delete(f"/outfits/{item.outfit_id}")

    set_worn(api_client, OutfitItemFactory(outfit__user=user, garment=item.garment), "2027-05-01")

    assert read_wear_totals(item) == (2, date(2027, 5, 13))


def test_local_date_at_half_past_midnight_in_utc_plus_13_is_accepted(api_client, item):
    set_worn(api_client, item, "2027-05-21")

    assert read_wear_totals(item) == (1, date(2027, 5, 21))


def test_date_that_has_begun_nowhere_is_rejected(api_client, item):
    response = set_worn(api_client, item, "2027-05-22")

    assert response.json()["fields"] == {"date": "You can't mark a future day as worn."}
