from uuid import uuid4

from twirl.catalog.tests.factories import ProductFactory
from twirl.core.tests.clients import count_queries
from twirl.wardrobe.models import Outfit, OutfitItem
from twirl.wardrobe.tests.factories import GarmentFactory, OutfitFactory, OutfitItemFactory, PlanFactory


def build_body(*garments, **fields):
    return {"id": uuid4(), "itemRefs": [{"type": "garment", "id": garment.id} for garment in garments], **fields}


def test_outfit_keeps_its_items_order_and_placement(api_client, user):
    item_refs = [
        {"type": "product", "id": ProductFactory().id, "x": 0.25, "y": 0.3, "size": 0.4, "rotation": 15},
        {"type": "garment", "id": GarmentFactory(user=user).id, "x": 0.75, "y": 0.6, "size": 0.5, "rotation": 0},
    ]

    response = api_client.post("/outfits", build_body(itemRefs=item_refs))

    actual = [[ref[key] for key in ["type", "x", "y", "size", "rotation"]] for ref in response.json()["itemRefs"]]
    assert actual == [["product", 0.25, 0.3, 0.4, 15], ["garment", 0.75, 0.6, 0.5, 0]]


def test_dates_are_sorted_and_unique(api_client):
    response = api_client.post("/outfits", build_body(dates=["2027-05-14", "2027-05-13", "2027-05-14"]))

    assert response.json()["dates"] == ["2027-05-13", "2027-05-14"]


def test_retried_request_creates_one_outfit(api_client, user):
    body = build_body(GarmentFactory(user=user))
    api_client.post("/outfits", body)

    api_client.post("/outfits", body)

    assert (Outfit.objects.count(), OutfitItem.objects.count()) == (1, 1)


def test_garment_of_another_users_public_wardrobe_is_not_found(api_client):
    response = api_client.post("/outfits", build_body(GarmentFactory(user__wardrobe_visibility="public")))

    assert (response.status_code, response.json()["code"]) == (404, "outfit_item_not_found")


def test_another_users_plan_is_not_found(api_client, user):
    response = api_client.patch(f"/outfits/{OutfitFactory(user=user).id}", {"planId": PlanFactory().id})

    assert (response.status_code, response.json()["code"]) == (404, "plan_not_found")


def test_another_users_outfit_is_not_found(api_client):
    assert api_client.delete(f"/outfits/{OutfitFactory().id}").status_code == 404


def test_repeated_item_is_rejected(api_client, user):
    garment = GarmentFactory(user=user)

    response = api_client.post("/outfits", build_body(garment, garment))

    assert response.json()["fields"] == {"itemRefs": "Each piece can be in an outfit once."}


def test_twenty_first_item_is_rejected(api_client):
    item_refs = [{"type": "product", "id": uuid4()} for _ in range(21)]

    assert api_client.post("/outfits", build_body(itemRefs=item_refs)).status_code == 400


def test_renaming_keeps_the_items(api_client, user):
    outfit = OutfitItemFactory(outfit__user=user).outfit

    response = api_client.patch(f"/outfits/{outfit.id}", {"name": "Rainy day"})

    assert (response.json()["name"], len(response.json()["itemRefs"])) == ("Rainy day", 1)


def test_update_replaces_the_items(api_client, user):
    outfit = OutfitItemFactory(outfit__user=user).outfit
    product = ProductFactory(title="Wool coat")

    response = api_client.patch(f"/outfits/{outfit.id}", {"itemRefs": [{"type": "product", "id": product.id}]})

    assert [ref["product"]["title"] for ref in response.json()["itemRefs"]] == ["Wool coat"]


def test_list_query_count_is_independent_of_outfit_count(api_client, user):
    OutfitItemFactory(outfit__user=user)
    expected = count_queries(lambda: api_client.get("/outfits"))
    OutfitItemFactory.create_batch(3, outfit__user=user, product=ProductFactory())

    assert count_queries(lambda: api_client.get("/outfits")) == expected
