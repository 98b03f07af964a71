from uuid import uuid4

import pytest

from twirl.catalog.tests.factories import ProductFactory
from twirl.core.tests.clients import count_queries, create_client, run_concurrently
from twirl.media.models import Media
from twirl.wardrobe.models import Garment
from twirl.wardrobe.selectors import get_garment_cutout
from twirl.wardrobe.tests.factories import GarmentFactory, GarmentPhotoFactory, OutfitItemFactory


def build_body(**fields):
    return {"id": uuid4(), "category": "outerwear", **fields}


def test_category_is_the_only_required_detail(api_client, user):
    response = api_client.post("/wardrobe", build_body(photoId=GarmentPhotoFactory(user=user).id))

    assert response.status_code == 201
    assert [response.json()[key] for key in ["source", "colour", "season", "brand"]] == ["photo", None, None, ""]


def test_garment_without_category_is_rejected(api_client, user):
    response = api_client.post("/wardrobe", {"id": uuid4(), "photoId": GarmentPhotoFactory(user=user).id})

    assert list(response.json()["fields"]) == ["category"]


def test_garment_without_photo_or_product_is_rejected(api_client):
    response = api_client.post("/wardrobe", build_body())

    assert response.json()["fields"] == {"photoId": "Add a photo or scan a barcode."}


def test_omitted_field_takes_the_detected_value(api_client, user):
    photo = GarmentPhotoFactory(user=user, colour="red")

    response = api_client.post("/wardrobe", build_body(photoId=photo.id))

    assert response.json()["colour"] == "red"


def test_cleared_field_stays_empty(api_client, user):
    photo = GarmentPhotoFactory(user=user, colour="red")

    response = api_client.post("/wardrobe", build_body(photoId=photo.id, colour=None))

    assert response.json()["colour"] is None


def test_scanned_garment_shows_its_products_cutout(api_client):
    product = ProductFactory()

    api_client.post("/wardrobe", build_body(productId=product.id))

    garment = Garment.objects.get()
    assert (garment.source, get_garment_cutout(garment)) == ("barcode", product.cutout)


@pytest.mark.parametrize("code", ["036000291452", "0036000291452"])
def test_upc_and_ean_forms_of_a_barcode_find_the_same_product(api_client, code):
    product = ProductFactory(barcode="00036000291452")

    assert api_client.get(f"/barcode/{code}").json()["id"] == str(product.id)


def test_retried_request_creates_one_garment(api_client, user):
    body = build_body(photoId=GarmentPhotoFactory(user=user).id)
    api_client.post("/wardrobe", body)

    response = api_client.post("/wardrobe", body)

    assert response.status_code == 201
    assert Garment.objects.count() == 1


def test_simultaneous_retries_create_one_garment(transactional_db, user):
    body = build_body(photoId=GarmentPhotoFactory(user=user).id)

    responses = run_concurrently([lambda: create_client(user).post("/wardrobe", body)] * 3)

    assert [response.status_code for response in responses] == [201, 201, 201]
    assert Garment.objects.count() == 1


def test_id_of_another_users_garment_is_not_found(api_client):
    response = api_client.post("/wardrobe", build_body(id=GarmentFactory().id, productId=ProductFactory().id))

    assert response.status_code == 404


def test_another_users_photo_is_not_found(api_client):
    response = api_client.post("/wardrobe", build_body(photoId=GarmentPhotoFactory().id))

    assert response.status_code == 404


def test_update_changes_only_the_given_fields(api_client, user):
    garment = GarmentFactory(user=user, brand="Norda", colour="white")

    response = api_client.patch(f"/wardrobe/{garment.id}", {"colour": "red"})

    assert (response.json()["colour"], response.json()["brand"]) == ("red", "Norda")


def test_tags_are_lower_case_and_unique(api_client, user):
    response = api_client.patch(f"/wardrobe/{GarmentFactory(user=user).id}", {"tags": ["Work", " work", "Gift"]})

    assert response.json()["tags"] == ["work", "gift"]


def test_replacing_the_photo_deletes_the_previous_files(api_client, user):
    garment = GarmentFactory(user=user)
    photo = GarmentPhotoFactory(user=user)

    api_client.patch(f"/wardrobe/{garment.id}", {"photoId": photo.id})

    assert set(Media.objects.all()) == {photo.original, photo.cutout}


def test_deletion_removes_the_photo_and_cutout(api_client, user):
    api_client.delete(f"/wardrobe/{GarmentFactory(user=user).id}")

    assert Media.objects.count() == 0


def test_deletion_keeps_the_garments_outfits(api_client, user):
    item = OutfitItemFactory(outfit__user=user)

    api_client.delete(f"/wardrobe/{item.garment_id}")

    assert [outfit["itemRefs"] for outfit in api_client.get("/outfits").json()["results"]] == [[]]


@pytest.mark.parametrize("method", ["get", "patch", "delete"])
def test_garment_of_a_public_wardrobe_is_managed_only_by_its_owner(api_client, method):
    garment = GarmentFactory(user__wardrobe_visibility="public")

    assert getattr(api_client, method)(f"/wardrobe/{garment.id}").status_code == 404


def test_list_query_count_is_independent_of_garment_count(api_client, user):
    GarmentFactory(user=user)
    expected = count_queries(lambda: api_client.get("/wardrobe"))
    GarmentFactory.create_batch(3, user=user)
    GarmentFactory(user=user, product=ProductFactory())

    assert count_queries(lambda: api_client.get("/wardrobe")) == expected
