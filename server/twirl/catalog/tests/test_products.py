from base64 import b64encode
from datetime import timedelta

import pytest
from django.utils import timezone

from twirl.catalog.tests.factories import ProductFactory, VariantFactory
from twirl.core.tests.clients import count_queries


def list_titles(client, path="/products", **query):
    return [product["title"] for product in client.get(path, query).json()["results"]]


def test_only_active_products_of_verified_stores_are_listed(api_client):
    ProductFactory(title="Listed")
    ProductFactory(is_active=False)
    ProductFactory(store__verified=False)

    assert list_titles(api_client) == ["Listed"]


@pytest.mark.parametrize(
    ("query", "expected_titles"),
    [
        ({"category": "dress"}, {"Crêpe dress"}),
        ({"gender": "men"}, {"Overcoat", "T-shirt"}),
        ({"season": "summer"}, {"Crêpe dress", "T-shirt"}),
        ({"priceMin": 5000, "priceMax": 9000}, {"Crêpe dress"}),
        ({"query": "CREPE"}, {"Crêpe dress"}),
        ({"query": "dr"}, {"Crêpe dress"}),
    ],
)
def test_filter_selects_matching_products(api_client, query, expected_titles):
    ProductFactory(title="Crêpe dress", category="dress", gender="women", season="summer", price_minor=9000)
    ProductFactory(title="Overcoat", category="outerwear", gender="men", season="winter", price_minor=19000)
    ProductFactory(title="T-shirt", category="top", gender="unisex", season="all", price_minor=2500)

    assert set(list_titles(api_client, **query)) == expected_titles


def test_default_order_pages_by_brand_match_then_price_match(api_client):
    api_client.patch("/me", {"brands": ["Solenne"], "priceMax": 6000})
    ProductFactory(title="Both", brand="Solenne", price_minor=5000)
    ProductFactory(title="Brand", brand="Solenne", price_minor=9000)
    ProductFactory(title="Price", price_minor=5000)
    ProductFactory(title="Neither", price_minor=9000)

    cursor = api_client.get("/products", {"limit": 1}).json()["nextCursor"]

    assert list_titles(api_client, limit=1) == ["Both"]
    assert list_titles(api_client, cursor=cursor) == ["Brand", "Price", "Neither"]


def test_default_order_pages_through_products_of_equal_age(api_client):
    products = ProductFactory.create_batch(5, created_at=timezone.now())
    page = api_client.get("/products", {"limit": 2}).json()
    results = page["results"]

    while page["nextCursor"]:
        page = api_client.get("/products", {"limit": 2, "cursor": page["nextCursor"]}).json()
        results += page["results"]

    assert sorted(result["id"] for result in results) == sorted(str(product.id) for product in products)


@pytest.mark.parametrize("position", [b"p=soon", b"p=0001-01-02"])
def test_default_order_rejects_an_invalid_cursor(api_client, position):
    assert api_client.get("/products", {"cursor": b64encode(position).decode()}).status_code == 404


def test_products_sort_by_price(api_client):
    ProductFactory(title="Cheap", price_minor=1000)
    ProductFactory(title="Expensive", price_minor=9000)

    assert list_titles(api_client, sort="price_low") == ["Cheap", "Expensive"]


def test_product_lists_its_sizes_in_display_order(api_client):
    product = VariantFactory(size="L", stock=0, index=1).product
    VariantFactory(product=product, size="S", stock=2, index=0)

    variants = api_client.get(f"/products/{product.id}").json()["variants"]

    assert [(variant["size"], variant["stock"]) for variant in variants] == [("S", 2), ("L", 0)]


def test_product_image_is_served_without_a_token(anonymous_client):
    assert anonymous_client.get(f"/products/{ProductFactory().id}/cutout").status_code == 200


def test_drops_are_the_live_and_upcoming_ones(api_client):
    for title, day_offset in [("Upcoming", 2), ("Live", -1), ("Past", -8)]:
        ProductFactory(title=title, is_drop=True, drop_starts_at=timezone.now() + timedelta(days=day_offset))

    assert list_titles(api_client, "/drops") == ["Live", "Upcoming"]


@pytest.mark.parametrize("path", ["/products", "/drops"])
def test_query_count_is_independent_of_product_count(api_client, path):
    drop_fields = {"product__is_drop": True, "product__drop_starts_at": timezone.now()}
    VariantFactory(**drop_fields)
    expected = count_queries(lambda: api_client.get(path))
    VariantFactory.create_batch(3, **drop_fields)

    assert count_queries(lambda: api_client.get(path)) == expected


@pytest.mark.parametrize("code", ["036000291452", "0036000291452"])
def test_upc_and_ean_forms_of_a_barcode_find_the_same_product(api_client, code):
    product = ProductFactory(barcode="00036000291452")

    assert api_client.get(f"/barcode/{code}").json()["id"] == str(product.id)


@pytest.mark.parametrize(
    ("upc_e", "upc_a"),
    [
        ("04252614", "042100005264"),
        ("01234531", "012300000451"),
        ("01234543", "012340000053"),
        # Also a valid EAN-8.
        ("01234565", "012345000065"),
    ],
)
def test_upc_e_finds_the_product_with_its_upc_a(api_client, upc_e, upc_a):
    product = ProductFactory(barcode=f"00{upc_a}")

    assert api_client.get(f"/barcode/{upc_e}").json()["id"] == str(product.id)


def test_ean_8_that_is_also_a_valid_upc_e_finds_its_product(api_client):
    product = ProductFactory(barcode="00000001234565")

    assert api_client.get("/barcode/01234565").json()["id"] == str(product.id)


@pytest.mark.parametrize("code", ["4006381333931", "not-a-barcode", "0"])
def test_unknown_barcode_is_not_found(api_client, code):
    ProductFactory(barcode="")

    assert api_client.get(f"/barcode/{code}").status_code == 404
