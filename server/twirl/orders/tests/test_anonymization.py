from twirl.core.tests.clients import run_commit_hooks
from twirl.orders.models import Order, TrackingEvent
from twirl.orders.services.fulfilment import record_shipment_event
from twirl.orders.services.returns import confirm_return, request_return
from twirl.orders.tests.factories import ADDRESS
from twirl.orders.tests.fake_payments import start_checkout


def test_delivered_order_survives_its_user_without_an_address(user, delivered_order):
    user.delete()

    assert Order.objects.values_list("user", "address", "total_minor").get() == (None, None, 8000)


def test_tracking_details_are_erased_with_the_user(user, paid_order):
    record_shipment_event(order=paid_order, status="delivered", note="Left with Ana next door", tracking_number="RR1PT")

    user.delete()

    assert (Order.objects.get().tracking_number, TrackingEvent.objects.exclude(note="").count()) == ("", 0)


def test_order_in_transit_keeps_its_address(user, paid_order):
    record_shipment_event(order=paid_order, status="shipped")

    user.delete()

    assert Order.objects.get().address == ADDRESS


def test_delivery_erases_a_deleted_users_address(user, paid_order):
    user.delete()

    record_shipment_event(order=paid_order, status="delivered")

    assert Order.objects.get().address is None


def test_payment_that_completes_after_the_deletion_is_fulfilled(api_client, user, variant, fake_payments):
    fake_payments.submit_card(start_checkout(api_client).json()["paymentUrl"])
    user.delete()

    fake_payments.deliver_webhooks()

    assert Order.objects.values_list("status", "address").get() == ("paid", ADDRESS)


def test_deleted_users_open_return_is_still_refunded(user, delivered_order, fake_payments):
    request_return(order=delivered_order, reason="damaged")
    user.delete()

    with run_commit_hooks():
        confirm_return(order=delivered_order)

    assert fake_payments.refunded_minor == 8000
