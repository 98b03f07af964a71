import re

import pytest

from twirl.catalog.models import Product, Variant
from twirl.catalog.tests.factories import ProductFactory
from twirl.core.tests.clients import count_queries
from twirl.looks.tests.factories import TagFactory
from twirl.orders.services.cancellation import cancel_order_as_shopper
from twirl.orders.tests.factories import OrderLineFactory
from twirl.store_feed.tests.clients import PRODUCT, post_products


def get_stock_by_size():
    return dict(Variant.objects.values_list("size", "stock"))


def test_new_product_appears_in_the_shop(store_client, api_client):
    post_products(store_client, PRODUCT)

    assert [product["title"] for product in api_client.get("/products").json()["results"]] == ["Wool coat"]


def test_repeated_feed_updates_instead_of_duplicating(store_client):
    post_products(store_client, PRODUCT)

    assert post_products(store_client, PRODUCT).json() == {"createdCount": 0, "updatedCount": 1, "variantCount": 2}


def test_upc_e_barcode_is_stored_expanded(store_client):
    post_products(store_client, PRODUCT | {"barcode": "04252614"})

    assert Product.objects.get().barcode == "00042100005264"


def test_partial_update_keeps_omitted_values(store_client):
    post_products(store_client, PRODUCT)

    post_products(store_client, {"sku": "COAT-1", "variants": [{"size": "M", "stock": 3}]})

    assert (Product.objects.get().price_minor, get_stock_by_size()) == (18900, {"S": 4, "M": 3})


def test_size_with_a_no_break_space_updates_the_same_variant(store_client):
    post_products(store_client, PRODUCT | {"variants": [{"size": "One size", "stock": 4}]})

    post_products(store_client, {"sku": "COAT-1", "variants": [{"size": "One\u00a0size", "stock": 0}]})

    assert get_stock_by_size() == {"One size": 0}


def test_reduction_sets_the_crossed_out_price(store_client):
    post_products(store_client, PRODUCT)

    post_products(store_client, {"sku": "COAT-1", "priceMinor": 14900})

    assert Product.objects.get().previous_price_minor == 18900


def test_reduction_moves_a_look_to_its_new_price_band(store_client, api_client):
    post_products(store_client, PRODUCT)
    TagFactory(look__caption="Reduced", product=Product.objects.get())

    post_products(store_client, {"sku": "COAT-1", "priceMinor": 4900})

    looks = api_client.get("/feed", {"priceBand": "under_50"}).json()["results"]
    assert [look["caption"] for look in looks] == ["Reduced"]


def test_start_time_makes_the_product_a_drop(store_client):
    post_products(store_client, PRODUCT | {"dropStartsAt": "2099-03-01T18:00+01:00"})

    assert Product.objects.get().is_drop is True


def test_unshipped_units_are_not_offered_again(store_client, store):
    post_products(store_client, PRODUCT)
    OrderLineFactory(order__store=store, variant=Variant.objects.get(size="S"), qty=3)

    post_products(store_client, PRODUCT)

    assert get_stock_by_size()["S"] == 1


def test_same_sku_in_another_store_is_untouched(store_client):
    other_product = ProductFactory(sku="COAT-1", title="Other coat")

    post_products(store_client, PRODUCT)

    other_product.refresh_from_db()
    assert other_product.title == "Other coat"


def test_store_lists_only_its_own_products(store_client, store):
    ProductFactory(store=store, sku="OWN")
    ProductFactory()

    assert [product["sku"] for product in store_client.get("/store/products").json()["results"]] == ["OWN"]


@pytest.mark.parametrize(
    ("invalid_fields", "expected_path"),
    [
        ({"priceMinor": 0}, "products.1.priceMinor"),
        ({"barcode": "036000291453"}, "products.1.barcode"),
        ({"variants": []}, "products.1.variants"),
        ({"variants": [{"size": "S", "stock": -1}]}, "products.1.variants.0.stock"),
        ({"dropStartsAt": "2099-03-01T18:00"}, "products.1.dropStartsAt"),
        ({"tryonOverrides": {"neckline": "square"}}, "products.1.tryonOverrides"),
        ({"price": 49.9}, "products.1"),
        ({"sku": "COAT-1"}, "products"),
    ],
)
def test_invalid_feed_names_the_field_and_changes_nothing(store_client, invalid_fields, expected_path):
    response = post_products(store_client, PRODUCT, PRODUCT | {"sku": "COAT-2"} | invalid_fields)

    assert list(response.json()["fields"]) == [expected_path]
    assert not Product.objects.exists()


def test_feed_above_100000_variants_is_refused(store_client):
    assert post_products(store_client, PRODUCT | {"variants": [{}] * 100_001}).json()["code"] == "feed_too_large"


def test_query_count_is_independent_of_product_count(store_client):
    expected = count_queries(lambda: post_products(store_client, PRODUCT))
    products = [PRODUCT | {"sku": f"NEW-{index}"} for index in range(20)]

    assert count_queries(lambda: post_products(store_client, *products)) == expected


def test_key_issued_in_the_admin_authenticates(admin_client, anonymous_client, store):
    response = admin_client.post("/admin/store_feed/storekey/add/", {"store": store.id}, follow=True)
    key = re.search(r"twirl_store_[\w-]+", response.text).group()

    assert anonymous_client.get("/store/products", headers={"Authorization": f"Bearer {key}"}).status_code == 200


def test_shoppers_token_is_not_a_store_key(api_client):
    assert api_client.get("/store/products").status_code == 401


def test_cancellation_frees_only_the_units_that_the_store_reported(store_client, store):
    post_products(store_client, PRODUCT)
    line = OrderLineFactory(order__store=store, variant=Variant.objects.get(size="S"), qty=3)
    post_products(store_client, {"sku": "COAT-1", "variants": [{"size": "S", "stock": 1}]})

    cancel_order_as_shopper(order=line.order)

    assert get_stock_by_size()["S"] == 1
