from twirl.catalog.tests.factories import VariantFactory
from twirl.core.tests.clients import count_queries, create_client
from twirl.orders.tests.factories import CartLineFactory
from twirl.orders.tests.fake_payments import start_checkout


def set_qty(client, variant, qty):
    return client.post("/cart", {"variantId": variant.id, "qty": qty})


def test_replayed_edit_does_not_add_twice(api_client):
    variant = VariantFactory()
    set_qty(api_client, variant, 2)

    response = set_qty(api_client, variant, 2)

    assert [line["qty"] for line in response.json()["lines"]] == [2]


def test_quantity_zero_removes_the_line(api_client, variant):
    assert set_qty(api_client, variant, 0).json() == {"lines": []}


def test_quantity_above_the_limit_is_refused(api_client, variant):
    assert set_qty(api_client, variant, 11).json()["fields"] == {"qty": "You can buy up to 10 of each size."}


def test_product_of_an_unverified_store_cannot_be_added(api_client):
    response = set_qty(api_client, VariantFactory(product__store__verified=False), 1)

    assert response.json()["code"] == "product_unavailable"


def test_full_cart_refuses_another_line(api_client, variant, monkeypatch):
    monkeypatch.setattr("twirl.orders.services.cart.MAX_CART_LINE_COUNT", 1)

    assert set_qty(api_client, VariantFactory(), 1).json()["code"] == "cart_full"


def test_cart_omits_other_users_lines(api_client):
    CartLineFactory()

    assert api_client.get("/cart").json() == {"lines": []}


def test_withdrawn_product_stays_in_the_cart_as_unavailable(api_client, user):
    CartLineFactory(user=user, variant__product__is_active=False)

    assert api_client.get("/cart").json()["lines"][0]["isAvailable"] is False


def test_stock_excludes_only_other_shoppers_reservations(api_client, variant, fake_payments):
    start_checkout(create_client(CartLineFactory(variant=variant, qty=3).user))
    start_checkout(api_client)

    assert api_client.get("/cart").json()["lines"][0]["stock"] == 2


def test_query_count_is_independent_of_line_count(api_client, user, variant):
    expected = count_queries(lambda: api_client.get("/cart"))
    CartLineFactory.create_batch(4, user=user)

    assert count_queries(lambda: api_client.get("/cart")) == expected
