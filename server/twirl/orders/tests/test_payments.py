from datetime import timedelta

import pytest
from django.utils import timezone

from dev.fake_payments.cards import DECLINED_CARD
from twirl.catalog.models import Variant
from twirl.orders.models import Checkout, Order, Reservation
from twirl.orders.tasks import delete_expired_order_data, reconcile_checkouts
from twirl.orders.tests.factories import CartLineFactory
from twirl.orders.tests.fake_payments import post_webhook, start_checkout


@pytest.fixture
def checkout(api_client, variant, fake_payments):
    return start_checkout(api_client).json()


@pytest.fixture
def paid_event(checkout, fake_payments):
    """The undelivered webhook of a successful payment."""
    fake_payments.submit_card(checkout["paymentUrl"])
    return fake_payments.events.pop()


def test_payment_turns_the_reservation_into_a_sale(paid_event):
    post_webhook(paid_event)

    assert (Order.objects.get().status, Variant.objects.get().stock, Reservation.objects.count()) == ("paid", 4, 0)


def test_repeated_webhook_deducts_stock_once(paid_event):
    post_webhook(paid_event)
    post_webhook(paid_event)

    assert Variant.objects.get().stock == 4


def test_payment_empties_the_cart(paid_event, user):
    post_webhook(paid_event)

    assert user.cart_lines.count() == 0


def test_units_added_while_paying_stay_in_the_cart(paid_event, user):
    user.cart_lines.update(qty=3)

    post_webhook(paid_event)

    assert user.cart_lines.get().qty == 2


def test_payment_is_emitted_to_the_shopper(paid_event, checkout, user, fake_emitter):
    post_webhook(paid_event)

    assert fake_emitter.list_payloads("order:tracking", user) == [
        {"id": str(Order.objects.get().id), "checkoutId": checkout["id"], "status": "paid"}
    ]


def test_confirmation_mail_keeps_a_title_as_text(api_client, user, fake_payments, mailoutbox):
    CartLineFactory(user=user, qty=2, variant__product__title="<b>Tom & Jo's</b> coat")

    fake_payments.buy_cart(api_client)

    assert "<b>Tom & Jo's</b> coat (M): €100.00" in mailoutbox[0].body
    assert mailoutbox[0].content_subtype == "plain"


def test_webhook_with_a_wrong_signature_changes_nothing(paid_event):
    response = post_webhook(paid_event, secret="whsec_other")

    assert (response.status_code, Order.objects.get().status) == (400, "pending_payment")


def test_completed_but_unpaid_session_does_not_confirm_the_order(paid_event):
    paid_event["data"]["object"]["payment_status"] = "unpaid"

    post_webhook(paid_event)

    assert Order.objects.get().status == "pending_payment"


@pytest.mark.parametrize("metadata", [{}, {"checkout_id": "1042"}])
def test_payment_that_twirl_did_not_start_is_acknowledged(paid_event, metadata):
    paid_event["data"]["object"]["metadata"] = metadata

    assert post_webhook(paid_event).status_code == 204


def test_decline_keeps_the_checkout_open_with_its_message(checkout, fake_payments):
    fake_payments.submit_card(checkout["paymentUrl"], DECLINED_CARD)

    fake_payments.deliver_webhooks()

    assert Checkout.objects.values_list("status", "decline_message").get() == ("open", "Your card was declined.")


def test_closing_reports_a_decline_whose_webhook_was_lost(api_client, checkout, fake_payments):
    fake_payments.submit_card(checkout["paymentUrl"], DECLINED_CARD)

    assert api_client.post(f"/checkout/{checkout['id']}/close").json()["declineMessage"] == "Your card was declined."


def test_decline_that_arrives_after_the_payment_is_ignored(checkout, fake_payments):
    fake_payments.submit_card(checkout["paymentUrl"], DECLINED_CARD)
    fake_payments.submit_card(checkout["paymentUrl"])
    fake_payments.events.reverse()

    fake_payments.deliver_webhooks()

    assert Checkout.objects.values_list("status", "decline_message").get() == ("paid", "")


def test_return_page_settles_the_payment_before_its_webhook(anonymous_client, checkout, paid_event):
    anonymous_client.get(f"/checkout/{checkout['id']}/return")

    assert Order.objects.get().status == "paid"


def test_return_page_does_not_confirm_an_unpaid_order(anonymous_client, checkout):
    anonymous_client.get(f"/checkout/{checkout['id']}/return")

    assert Order.objects.get().status == "pending_payment"


def test_return_page_opens_the_app_while_the_payment_service_is_down(anonymous_client, checkout, fake_payments):
    with fake_payments.refuse_requests():
        response = anonymous_client.get(f"/checkout/{checkout['id']}/return")

    assert 'content="0; url=twirl://payment-return"' in response.text


def test_reconciliation_settles_a_payment_whose_webhook_was_lost(paid_event, time_machine):
    time_machine.move_to(timezone.now() + timedelta(minutes=2))

    reconcile_checkouts()

    assert Order.objects.get().status == "paid"


@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(29, 1), (32, 0)])
def test_reservation_lasts_as_long_as_the_page(checkout, time_machine, elapsed_minutes, expected_count):
    time_machine.move_to(timezone.now() + timedelta(minutes=elapsed_minutes))

    reconcile_checkouts()

    assert Reservation.objects.count() == expected_count


def test_unpaid_checkout_is_deleted_after_30_days(api_client, checkout, fake_payments, time_machine):
    fake_payments.buy_cart(api_client)
    time_machine.move_to(timezone.now() + timedelta(days=31))

    delete_expired_order_data()

    assert list(Order.objects.values_list("status", flat=True)) == ["paid"]
