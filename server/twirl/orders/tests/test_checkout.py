from datetime import timedelta

import pytest
import requests
from django.utils import timezone

from dev.fake_payments.cards import ACCEPTED_CARD
from twirl.catalog.models import Variant
from twirl.core.tests.clients import create_client
from twirl.orders.models import Order, Reservation
from twirl.orders.tests.factories import ADDRESS, CartLineFactory, CheckoutFactory
from twirl.orders.tests.fake_payments import start_checkout

pytestmark = pytest.mark.usefixtures("fake_payments")


def add_drop_to_cart(user, *, starts_in, qty):
    return CartLineFactory(
        user=user, qty=qty, variant__product__is_drop=True, variant__product__drop_starts_at=timezone.now() + starts_in
    ).variant


def test_cart_is_split_into_one_order_per_store(api_client, user, variant):
    CartLineFactory(user=user, qty=2, variant__product__store=variant.product.store, variant__product__price_minor=1999)
    CartLineFactory(user=user, variant__product__price_minor=12_000)

    start_checkout(api_client)

    assert sorted(user.orders.values_list("total_minor", flat=True)) == [8998, 12_000]


def test_one_payment_covers_all_stores(api_client, user, variant, fake_payments):
    CartLineFactory(user=user, qty=2, variant__product__price_minor=1999)

    fake_payments.buy_cart(api_client)

    assert [intent["amount_received"] for intent in fake_payments.account.intents.values()] == [8998]


def test_reservation_leaves_the_stock_column_unchanged(api_client, variant):
    start_checkout(api_client)

    assert (Reservation.objects.get().qty, Variant.objects.get().stock) == (1, 5)


def test_sold_out_size_blocks_payment(api_client, user, fake_payments):
    CartLineFactory(user=user, variant__stock=0)

    response = start_checkout(api_client)

    assert response.json() == {"code": "size_sold_out", "message": "Size sold out"}
    assert fake_payments.account.sessions == {}


@pytest.mark.parametrize(
    ("line_fields", "expected_code"),
    [
        ({"qty": 3, "variant__stock": 2}, "insufficient_stock"),
        ({"variant__product__is_active": False}, "product_unavailable"),
        ({"variant__product__store__verified": False}, "product_unavailable"),
        ({"variant__product__price_minor": 49}, "total_out_of_range"),
        ({"qty": 5, "variant__product__price_minor": 2_000_000_000}, "total_out_of_range"),
    ],
)
def test_cart_that_cannot_be_bought_is_refused(api_client, user, line_fields, expected_code):
    CartLineFactory(user=user, **line_fields)

    response = start_checkout(api_client)

    assert (response.status_code, response.json()["code"]) == (409, expected_code)


def test_empty_cart_is_refused(api_client):
    assert start_checkout(api_client).json()["code"] == "cart_empty"


def test_changed_price_needs_confirmation(api_client, variant):
    response = start_checkout(api_client, expectedTotalMinor=4500)

    assert response.json() == {"code": "price_changed", "message": "Your total has changed from €45.00 to €50.00."}


def test_drop_cannot_be_bought_early(api_client, user):
    add_drop_to_cart(user, starts_in=timedelta(minutes=5), qty=1)

    assert start_checkout(api_client).json()["code"] == "drop_not_started"


def test_drop_limit_counts_all_sizes(api_client, user):
    variant = add_drop_to_cart(user, starts_in=timedelta(minutes=-5), qty=2)
    CartLineFactory(user=user, variant=Variant.objects.create(product=variant.product, size="L", stock=5))

    assert start_checkout(api_client).json()["code"] == "drop_limit"


def test_drop_limit_counts_earlier_orders(api_client, user, fake_payments):
    variant = add_drop_to_cart(user, starts_in=timedelta(minutes=-5), qty=2)
    fake_payments.buy_cart(api_client)
    CartLineFactory(user=user, variant=variant)

    assert start_checkout(api_client).json()["code"] == "drop_limit"


def test_address_outside_the_eu_is_refused(api_client, variant):
    response = start_checkout(api_client, address=ADDRESS | {"country": "GB"})

    assert response.json()["fields"] == {"address.country": "We deliver to EU countries only."}


def test_address_is_remembered(api_client, variant):
    start_checkout(api_client)

    assert api_client.get("/checkout/address").json() == {"address": ADDRESS}


@pytest.mark.parametrize("url", ["https://example.com/", "javascript:alert(1)", 'twirl://a"b'])
def test_return_url_must_open_the_app(api_client, variant, url):
    assert list(start_checkout(api_client, appReturnUrl=url).json()["fields"]) == ["appReturnUrl"]


def test_page_and_return_url_use_the_host_that_the_phone_called(api_client, variant, fake_payments):
    body = {"address": ADDRESS, "expectedTotalMinor": 5000}

    checkout = api_client.post("/checkout", body, headers={"Host": "laptop.test:8000"}).json()

    [session] = fake_payments.account.sessions.values()
    assert checkout["paymentUrl"].startswith(f"http://laptop.test:{fake_payments.server.server_port}/pay/")
    assert session["success_url"] == f"http://laptop.test:8000/checkout/{checkout['id']}/return"


def test_new_attempt_expires_the_previous_page(api_client, user, fake_payments):
    CartLineFactory(user=user, variant__stock=1)
    start_checkout(api_client)

    start_checkout(api_client)

    assert [session["status"] for session in fake_payments.account.sessions.values()] == ["expired", "open"]


def test_new_attempt_returns_the_previous_one_if_it_was_paid(api_client, variant, fake_payments):
    first_attempt = start_checkout(api_client).json()
    fake_payments.submit_card(first_attempt["paymentUrl"])

    response = start_checkout(api_client)

    assert response.json() == {"id": first_attempt["id"], "paymentUrl": None}


def test_closed_checkout_frees_its_units(api_client, user):
    variant = CartLineFactory(user=user, variant__stock=1).variant
    other_client = create_client(CartLineFactory(variant=variant).user)

    api_client.post(f"/checkout/{start_checkout(api_client).json()['id']}/close")

    assert start_checkout(other_client).status_code == 201


def test_old_page_of_a_closed_checkout_takes_no_payment(api_client, variant, fake_payments):
    checkout = start_checkout(api_client).json()
    api_client.post(f"/checkout/{checkout['id']}/close")

    page = requests.post(checkout["paymentUrl"], {"number": ACCEPTED_CARD.number}, timeout=5)

    assert "This page has expired" in page.text
    assert fake_payments.charged_minor == 0


def test_closing_a_checkout_that_was_just_paid_confirms_it(api_client, variant, fake_payments):
    checkout = start_checkout(api_client).json()
    fake_payments.submit_card(checkout["paymentUrl"])

    response = api_client.post(f"/checkout/{checkout['id']}/close")

    assert (response.json()["status"], Order.objects.get().status) == ("paid", "paid")


def test_another_users_checkout_cannot_be_closed(api_client):
    assert api_client.post(f"/checkout/{CheckoutFactory(status='open').id}/close").status_code == 404
