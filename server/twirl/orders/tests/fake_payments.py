"""The fake payment server on a loopback port, with webhooks that the test delivers when it chooses."""

import json
import threading
from contextlib import contextmanager

import stripe
from django.conf import settings
from django.test import override_settings

from dev.fake_payments.account import FakeStripeAccount
from dev.fake_payments.cards import ACCEPTED_CARD
from dev.fake_payments.server import FakePaymentServer, RequestHandler
from twirl.core.tests.clients import create_client
from twirl.orders.tests.factories import ADDRESS


class FaultyRequestHandler(RequestHandler):
    """Carries out the next `server.timeout_count` requests, but answers none of them."""

    def send_body(self, *args):
        if self.server.timeout_count == 0:
            super().send_body(*args)
            return
        self.server.timeout_count -= 1
        # Returns when the client times out and closes the connection.
        self.connection.recv(1)


class FakePayments:
    def __init__(self):
        self.events = []
        self.account = FakeStripeAccount(publish_event=self.events.append)
        self.server = FakePaymentServer(("127.0.0.1", 0), self.account, settings.STRIPE_SECRET_KEY)
        self.server.RequestHandlerClass = FaultyRequestHandler
        self.server.timeout_count = 0

    @property
    def charged_minor(self):
        return sum(intent["amount_received"] for intent in self.account.intents.values())

    @property
    def refunded_minor(self):
        return sum(refund["amount"] for refund in self.account.refunds if refund["status"] == "succeeded")

    def submit_card(self, payment_url, card=ACCEPTED_CARD):
        with self.server.account_lock:
            self.account.pay_session(payment_url.rpartition("/")[2], card)

    def deliver_webhooks(self):
        while self.events:
            assert post_webhook(self.events.pop(0)).status_code == 204

    def buy_cart(self, client):
        self.submit_card(start_checkout(client).json()["paymentUrl"])
        self.deliver_webhooks()

    @contextmanager
    def refuse_requests(self):
        with override_settings(STRIPE_SECRET_KEY="sk_test_revoked"):
            yield


@contextmanager
def run_fake_payments():
    fake = FakePayments()
    threading.Thread(target=fake.server.serve_forever, kwargs={"poll_interval": 0.01}, daemon=True).start()
    try:
        with override_settings(STRIPE_API_URL=f"http://127.0.0.1:{fake.server.server_port}"):
            yield fake
    finally:
        fake.server.shutdown()
        fake.server.server_close()


def post_webhook(event, secret=None):
    body = json.dumps(event)
    signature = stripe.WebhookSignature.generate_signature_header(body, secret or settings.STRIPE_WEBHOOK_SECRET)
    return create_client().post(
        "/webhooks/stripe", body, content_type="application/json", headers={"Stripe-Signature": signature}
    )


def start_checkout(client, **body):
    """Tap Pay with the total that the cart shows now."""
    total_minor = sum(line["product"]["priceMinor"] * line["qty"] for line in client.get("/cart").json()["lines"])
    body = {"address": ADDRESS, "expectedTotalMinor": total_minor} | body
    return client.post("/checkout", body, headers={"Host": "127.0.0.1"})
