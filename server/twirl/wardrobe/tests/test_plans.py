from datetime import date
from uuid import uuid4

import pytest

from twirl.wardrobe.models import Plan
from twirl.wardrobe.tests.factories import GarmentFactory, OutfitFactory, OutfitItemFactory, PlanFactory


@pytest.fixture
def plan(user):
    return PlanFactory(user=user, start_date=date(2027, 5, 13), end_date=date(2027, 5, 15))


def set_packed(client, plan, item_id, *, is_packed):
    return client.put(f"/plans/{plan.id}/packing", {"itemId": item_id, "isPacked": is_packed})


def test_retried_request_creates_one_plan(api_client):
    body = {"id": uuid4(), "kind": "trip", "title": "Berlin", "startDate": "2027-10-30", "endDate": "2027-11-02"}
    api_client.post("/plans", body)

    response = api_client.post("/plans", body)

    assert response.status_code == 201
    assert Plan.objects.count() == 1


@pytest.mark.parametrize(
    ("end_date", "expected"),
    [("2027-05-12", "The last day can't be before the first."), ("2027-08-11", "A plan can last up to 90 days.")],
)
def test_invalid_date_range_is_rejected(api_client, plan, end_date, expected):
    response = api_client.patch(f"/plans/{plan.id}", {"endDate": end_date})

    assert response.json()["fields"] == {"endDate": expected}


def test_deletion_keeps_the_plans_outfits_and_their_dates(api_client, user, plan):
    outfit = OutfitFactory(user=user, plan=plan, dates=[date(2027, 5, 13)])

    api_client.delete(f"/plans/{plan.id}")

    outfit.refresh_from_db()
    assert (outfit.plan, outfit.dates) == (None, [date(2027, 5, 13)])


def test_another_users_plan_is_not_found(api_client):
    assert api_client.patch(f"/plans/{PlanFactory().id}", {"title": "Changed"}).status_code == 404


def test_repeated_packing_ticks_the_item_once(api_client, user, plan):
    item = OutfitItemFactory(outfit__user=user, outfit__plan=plan)
    set_packed(api_client, plan, item.garment_id, is_packed=True)

    response = set_packed(api_client, plan, item.garment_id, is_packed=True)

    assert response.json()["packedItemIds"] == [str(item.garment_id)]


def test_unpacking_removes_the_tick(api_client, user):
    item_id = uuid4()
    plan = PlanFactory(user=user, packed_item_ids=[item_id])

    assert set_packed(api_client, plan, item_id, is_packed=False).json()["packedItemIds"] == []


def test_item_outside_the_plans_outfits_cannot_be_packed(api_client, user, plan):
    assert set_packed(api_client, plan, GarmentFactory(user=user).id, is_packed=True).status_code == 404
