"""Runs the fake payment server on every interface, so that a phone on the same network reaches its card page."""

from contextlib import suppress

from dev import settings
from dev.fake_payments.account import FakeStripeAccount
from dev.fake_payments.server import FakePaymentServer
from dev.fake_payments.webhooks import WebhookSender

if __name__ == "__main__":
    webhooks = WebhookSender(f"http://127.0.0.1:{settings.API_PORT}/webhooks/stripe", settings.STRIPE_WEBHOOK_SECRET)
    account = FakeStripeAccount(publish_event=webhooks.send_in_background)
    server = FakePaymentServer(("0.0.0.0", settings.FAKE_PAYMENT_PORT), account, settings.STRIPE_SECRET_KEY)
    with server, suppress(KeyboardInterrupt):
        server.serve_forever()
