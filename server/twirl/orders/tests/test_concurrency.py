from collections import Counter
from functools import partial

import pytest

from twirl.accounts.tests.factories import UserFactory
from twirl.catalog.models import Variant
from twirl.catalog.tests.factories import VariantFactory
from twirl.core.tests.clients import create_client, run_concurrently
from twirl.earnings.models import Commission
from twirl.looks.tests.factories import TagFactory
from twirl.orders.models import Checkout, Order, Reservation, TrackingEvent
from twirl.orders.tests.factories import ADDRESS, CartLineFactory
from twirl.orders.tests.fake_payments import post_webhook, start_checkout

pytestmark = pytest.mark.django_db(transaction=True)


def prepare_checkout(user, total_minor=5000):
    return partial(create_client(user).post, "/checkout", {"address": ADDRESS, "expectedTotalMinor": total_minor})


def count_outcomes(responses):
    return Counter(response.json().get("code", "started") for response in responses)


def test_last_unit_goes_to_one_of_two_shoppers(fake_payments):
    lines = CartLineFactory.create_batch(2, variant=VariantFactory(stock=1))

    responses = run_concurrently([prepare_checkout(line.user) for line in lines])

    assert count_outcomes(responses) == {"started": 1, "size_sold_out": 1}


def test_200_checkouts_for_10_units_sell_exactly_10(fake_payments):
    lines = CartLineFactory.create_batch(200, variant=VariantFactory(stock=10))

    responses = run_concurrently([prepare_checkout(line.user) for line in lines])
    for session in fake_payments.account.sessions.values():
        fake_payments.submit_card(session["url"])
    run_concurrently([partial(post_webhook, event) for event in fake_payments.events])

    assert count_outcomes(responses) == {"started": 10, "size_sold_out": 190}
    assert Counter(Order.objects.values_list("status", flat=True)) == {"paid": 10}
    assert (Variant.objects.get().stock, fake_payments.charged_minor) == (0, 50_000)


def test_carts_filled_in_opposite_order_do_not_deadlock(fake_payments):
    variants = VariantFactory.create_batch(3, stock=8)
    users = UserFactory.create_batch(8)
    for user in users:
        variants.reverse()
        for variant in variants:
            CartLineFactory(user=user, variant=variant)

    responses = run_concurrently([prepare_checkout(user, 15_000) for user in users])

    assert count_outcomes(responses) == {"started": 8}


def test_simultaneous_attempts_by_one_user_hold_one_reservation(user, variant, fake_payments):
    responses = run_concurrently([prepare_checkout(user) for _ in range(4)])

    assert set(count_outcomes(responses)) <= {"started", "checkout_in_progress"}
    assert Reservation.objects.get().checkout == Checkout.objects.get(status="open")


def test_three_webhooks_racing_the_return_page_settle_once(api_client, user, variant, fake_payments):
    tag = TagFactory(product=variant.product)
    api_client.post("/attributions", {"lookId": tag.look_id, "productId": tag.product_id})
    checkout = start_checkout(api_client).json()
    fake_payments.submit_card(checkout["paymentUrl"])
    send_webhook = partial(post_webhook, fake_payments.events[0])
    open_return_page = partial(create_client().get, f"/checkout/{checkout['id']}/return")

    responses = run_concurrently([send_webhook, send_webhook, send_webhook, open_return_page])

    assert [response.status_code for response in responses] == [204, 204, 204, 200]
    assert (TrackingEvent.objects.count(), Commission.objects.count(), user.notifications.count()) == (1, 1, 1)


def test_simultaneous_cancellations_refund_once(user, paid_order, fake_payments):
    run_concurrently([partial(create_client(user).post, f"/orders/{paid_order.id}/cancel") for _ in range(3)])

    assert fake_payments.refunded_minor == 8000
