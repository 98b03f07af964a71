from datetime import timedelta

import pytest
from django.utils import timezone

from twirl.catalog.models import Variant
from twirl.core.tests.clients import count_queries, run_commit_hooks
from twirl.orders.errors import InvalidTransitionError
from twirl.orders.selectors import count_unshipped_units, list_store_orders
from twirl.orders.services.cancellation import cancel_order_as_store
from twirl.orders.services.fulfilment import record_shipment_event
from twirl.orders.tests.factories import OrderFactory, OrderLineFactory
from twirl.orders.tests.fake_payments import start_checkout


def list_timeline(order):
    return list(order.tracking_events.values_list("status", flat=True))


def test_list_omits_abandoned_checkouts(api_client, user, paid_order):
    OrderFactory(user=user, status="cancelled", paid_at=None)

    assert [order["id"] for order in api_client.get("/orders").json()["results"]] == [str(paid_order.id)]


def test_list_can_be_limited_to_one_checkout(api_client, user, paid_order):
    OrderFactory(user=user)

    response = api_client.get("/orders", {"checkoutId": paid_order.checkout_id})

    assert [order["id"] for order in response.json()["results"]] == [str(paid_order.id)]


def test_query_count_is_independent_of_order_count(api_client, user, paid_order):
    expected = count_queries(lambda: api_client.get("/orders"))
    OrderLineFactory.create_batch(4, order__user=user)

    assert count_queries(lambda: api_client.get("/orders")) == expected


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("POST", "/cancel"), ("POST", "/return")])
def test_another_users_order_is_not_found(api_client, method, suffix):
    assert api_client.generic(method, f"/orders/{OrderFactory().id}{suffix}").status_code == 404


def test_store_sees_only_its_own_paid_orders(paid_order):
    OrderFactory()
    OrderFactory(store=paid_order.store, status="pending_payment", paid_at=None)

    assert list(list_store_orders(paid_order.store)) == [paid_order]


def test_unshipped_units_exclude_shipped_orders(db):
    line = OrderLineFactory(qty=2)
    OrderLineFactory(variant=line.variant, qty=3, order__store=line.order.store)
    OrderLineFactory(variant=line.variant, order__store=line.order.store, order__status="shipped")

    assert count_unshipped_units(line.order.store) == {line.variant_id: 5}


def test_repeated_shipment_events_appear_once(paid_order):
    for status in ["shipped", "shipped", "in_transit", "in_transit", "delivered", "delivered"]:
        record_shipment_event(order=paid_order, status=status)

    assert list_timeline(paid_order) == ["shipped", "in_transit", "delivered"]


def test_delivery_implies_shipment(paid_order):
    record_shipment_event(order=paid_order, status="delivered")

    assert list_timeline(paid_order) == ["shipped", "delivered"]


def test_late_shipment_event_does_not_undo_a_delivery(delivered_order):
    assert record_shipment_event(order=delivered_order, status="shipped").status == "delivered"


def test_delivery_cannot_be_dated_before_the_payment(paid_order):
    order = record_shipment_event(order=paid_order, status="delivered", at=timezone.now() - timedelta(days=20))

    assert order.delivered_at == paid_order.paid_at


@pytest.mark.parametrize("fields", [{"status": "pending_payment", "paid_at": None}, {"status": "cancelled"}])
def test_unpaid_or_cancelled_order_cannot_be_shipped(db, fields):
    order = OrderFactory(**fields)

    with pytest.raises(InvalidTransitionError):
        record_shipment_event(order=order, status="shipped")


def test_delivery_creates_one_garment_per_line(paid_order, user):
    paid_order.lines.update(qty=2)

    record_shipment_event(order=paid_order, status="delivered")

    assert sorted(user.garments.values_list("source", "price_minor")) == [("purchase", 3000), ("purchase", 5000)]


def test_cancellation_refunds_in_full(api_client, paid_order, fake_payments):
    api_client.post(f"/orders/{paid_order.id}/cancel")

    actual = api_client.get(f"/orders/{paid_order.id}").json()

    assert (actual["status"], actual["refundedMinor"], fake_payments.refunded_minor) == ("cancelled", 8000, 8000)


def test_repeated_cancellation_restores_stock_once(api_client, user, variant, fake_payments):
    fake_payments.buy_cart(api_client)

    api_client.post(f"/orders/{user.orders.get().id}/cancel")
    api_client.post(f"/orders/{user.orders.get().id}/cancel")

    assert Variant.objects.get().stock == 5


def test_cancellation_does_not_restore_a_unit_that_the_store_withdrew(api_client, user, variant, fake_payments):
    fake_payments.submit_card(start_checkout(api_client).json()["paymentUrl"])
    Variant.objects.update(stock=0)
    fake_payments.deliver_webhooks()

    api_client.post(f"/orders/{user.orders.get().id}/cancel")

    assert Variant.objects.get().stock == 0


def test_stores_cancellation_refunds_without_restoring_stock(api_client, user, variant, fake_payments):
    fake_payments.buy_cart(api_client)

    with run_commit_hooks():
        cancel_order_as_store(order=user.orders.get(), note="Damaged in the warehouse")

    assert (fake_payments.refunded_minor, Variant.objects.get().stock) == (5000, 4)


@pytest.mark.parametrize("status", ["pending_payment", "shipped", "delivered"])
def test_only_a_paid_order_can_be_cancelled(api_client, user, status):
    response = api_client.post(f"/orders/{OrderFactory(user=user, status=status).id}/cancel")

    assert (response.status_code, response.json()["code"]) == (409, "invalid_order_status")
