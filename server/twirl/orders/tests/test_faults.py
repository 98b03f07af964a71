"""The payment service and the SMTP server fail. Both run in the test's own process, on loopback."""

import socket
from datetime import timedelta
from email import message_from_bytes

import pytest
from aiosmtpd.controller import Controller
from django.utils import timezone

from twirl.catalog.models import Variant
from twirl.core.tests.clients import run_commit_hooks
from twirl.orders.models import Checkout, Order, Refund, Reservation
from twirl.orders.services.refunds import retry_refund
from twirl.orders.services.reservations import reserve_cart
from twirl.orders.tasks import reconcile_checkouts, resend_pending_mail, submit_pending_refunds
from twirl.orders.tests.factories import ADDRESS
from twirl.orders.tests.fake_payments import start_checkout


class RecordingSmtpHandler:
    def __init__(self):
        self.subjects = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.subjects.append(message_from_bytes(envelope.content)["Subject"])
        return "250 OK"


@pytest.fixture
def smtp_socket(settings):
    """Holds the configured SMTP port without listening on it, so connections are refused."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
        settings.EMAIL_HOST, settings.EMAIL_PORT = bound_socket.getsockname()
        yield bound_socket


@pytest.fixture
def timed_out_response(api_client, variant, fake_payments, monkeypatch):
    """The response to a checkout for which the payment service created the page, but never answered."""
    fake_payments.server.timeout_count = 1
    with monkeypatch.context() as patch:
        patch.setattr("twirl.orders.payment_gateway.REQUEST_TIMEOUT_SECONDS", 0.5)
        patch.setattr("twirl.orders.payment_gateway.MAX_RETRY_COUNT", 0)
        return start_checkout(api_client)


def test_retry_after_a_timeout_returns_the_same_page(api_client, variant, fake_payments, monkeypatch):
    monkeypatch.setattr("twirl.orders.payment_gateway.REQUEST_TIMEOUT_SECONDS", 1)
    fake_payments.server.timeout_count = 1

    response = start_checkout(api_client)

    assert [session["url"] for session in fake_payments.account.sessions.values()] == [response.json()["paymentUrl"]]


def test_timeout_after_page_creation_is_reported(timed_out_response):
    assert (timed_out_response.status_code, timed_out_response.json()["code"]) == (503, "payment_unavailable")


def test_timeout_after_page_creation_leaves_nothing_pending(timed_out_response):
    assert (Order.objects.get().status, Reservation.objects.count()) == ("cancelled", 0)


def test_cart_can_be_bought_after_a_timeout(timed_out_response, api_client, fake_payments):
    fake_payments.buy_cart(api_client)

    assert (fake_payments.charged_minor, Variant.objects.get().stock) == (5000, 4)


def test_payment_on_the_page_of_a_timed_out_attempt_is_refunded(timed_out_response, fake_payments):
    [session] = fake_payments.account.sessions.values()

    fake_payments.submit_card(session["url"])
    fake_payments.deliver_webhooks()

    assert (fake_payments.refunded_minor, Variant.objects.get().stock) == (5000, 5)


def test_checkout_of_a_process_that_died_before_opening_the_page_expires(user, variant, time_machine):
    reserve_cart(user=user, address=ADDRESS, expected_total_minor=5000, app_return_url="twirl://payment-return")
    time_machine.move_to(timezone.now() + timedelta(minutes=2))

    reconcile_checkouts()

    assert Checkout.objects.get().status == "expired"


def test_reservation_is_kept_while_the_page_cannot_be_expired(api_client, variant, fake_payments):
    checkout = start_checkout(api_client).json()

    with fake_payments.refuse_requests():
        response = api_client.post(f"/checkout/{checkout['id']}/close")

    assert (response.status_code, Reservation.objects.count()) == (503, 1)


def test_refund_is_sent_when_the_payment_service_is_back(api_client, paid_order, fake_payments):
    with fake_payments.refuse_requests():
        api_client.post(f"/orders/{paid_order.id}/cancel")

    submit_pending_refunds()

    assert fake_payments.refunded_minor == 8000


def test_refund_whose_result_was_lost_is_not_repeated_after_its_key_expires(api_client, paid_order, fake_payments):
    api_client.post(f"/orders/{paid_order.id}/cancel")
    Refund.objects.update(status="pending", payment_ref="")
    fake_payments.server.responses_by_idempotency_key.clear()

    submit_pending_refunds()

    assert (Refund.objects.get().status, fake_payments.refunded_minor) == ("succeeded", 8000)


def test_refund_that_the_bank_rejects_can_be_retried(api_client, paid_order, fake_payments):
    api_client.post(f"/orders/{paid_order.id}/cancel")
    fake_payments.account.fail_refund(fake_payments.account.refunds[0])
    fake_payments.deliver_webhooks()

    with run_commit_hooks():
        retry_refund(refund=Refund.objects.get())

    assert [refund["status"] for refund in fake_payments.account.refunds] == ["failed", "succeeded"]


def test_order_is_confirmed_while_smtp_is_down(smtp_socket, api_client, variant, fake_payments):
    fake_payments.buy_cart(api_client)

    assert Order.objects.get().status == "paid"


def test_confirmation_mail_is_sent_once_when_smtp_is_back(smtp_socket, api_client, variant, fake_payments):
    fake_payments.buy_cart(api_client)
    handler = RecordingSmtpHandler()
    smtp_server = Controller(handler, *smtp_socket.getsockname())
    smtp_socket.close()
    smtp_server.start()

    resend_pending_mail()
    resend_pending_mail()

    smtp_server.stop()
    assert handler.subjects == [f"Your Twirl order {Order.objects.get().number} is confirmed"]
