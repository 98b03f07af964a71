import pytest
from django.utils import timezone

from twirl.orders.tests.factories import OrderFactory, OrderLineFactory


@pytest.fixture
def order_with_return(api_client, store, user):
    order = OrderLineFactory(
        order__store=store, order__user=user, order__status="delivered", order__delivered_at=timezone.now()
    ).order
    api_client.post(f"/orders/{order.id}/return")
    return order


@pytest.fixture
def skip_refund_task(monkeypatch):
    monkeypatch.setattr("celery.app.task.Task.delay", lambda *arguments: None)


def test_store_lists_only_its_own_paid_orders(store_client, store):
    order = OrderFactory(store=store)
    OrderFactory(store=store, status="pending_payment", paid_at=None)
    OrderFactory()

    assert [item["id"] for item in store_client.get("/store/orders").json()["results"]] == [str(order.id)]


def test_tracking_event_ships_the_order(store_client, store):
    order = OrderLineFactory(order__store=store).order

    response = store_client.post(f"/store/orders/{order.id}/tracking", {"status": "shipped", "carrier": "CTT"})

    assert (response.json()["status"], response.json()["carrier"]) == ("shipped", "CTT")


def test_another_stores_order_is_not_found(store_client):
    response = store_client.post(f"/store/orders/{OrderFactory().id}/tracking", {"status": "shipped"})

    assert response.status_code == 404


def test_store_cancels_an_unshipped_order(store_client, store, skip_refund_task):
    order = OrderLineFactory(order__store=store).order

    assert store_client.post(f"/store/orders/{order.id}/cancel", {"note": "Damaged"}).json()["status"] == "cancelled"


def test_confirmed_return_marks_the_order_returned(store_client, order_with_return, skip_refund_task):
    assert store_client.post(f"/store/orders/{order_with_return.id}/return/confirm").json()["status"] == "returned"


def test_rejected_return_restores_the_delivered_status(store_client, order_with_return):
    response = store_client.post(f"/store/orders/{order_with_return.id}/return/reject", {"note": "Worn"})

    assert response.json()["status"] == "delivered"


def test_store_refunds_a_lost_parcel_by_cancelling_it(store_client, store, skip_refund_task):
    order = OrderLineFactory(order__store=store, order__status="shipped").order

    store_client.post(f"/store/orders/{order.id}/cancel", {"note": "Lost by the carrier"})

    assert order.refunds.get().amount_minor == 5000
