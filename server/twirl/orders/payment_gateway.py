"""Every call to Stripe. A failure of any kind becomes PaymentServiceError."""

from collections.abc import Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from datetime import timedelta

import stripe
from django.conf import settings
from django.utils import timezone
from stripe.params.checkout import SessionCreateParams, SessionCreateParamsLineItem

from twirl.core.money import CURRENCY
from twirl.orders.choices import CheckoutStatus, RefundStatus
from twirl.orders.errors import InvalidWebhookError, PaymentServiceError
from twirl.orders.models import Checkout, OrderLine, Refund

# Stripe's limits for one payment in EUR.
MIN_PAYMENT_MINOR = 50
MAX_PAYMENT_MINOR = 99_999_999
# Stripe's minimum is 30 minutes, measured when the request arrives.
PAYMENT_PAGE_LIFETIME = timedelta(minutes=31)
# Both attempts fit within the app's 15 s timeout.
REQUEST_TIMEOUT_SECONDS = 5
MAX_RETRY_COUNT = 1
REFUND_STATUS_BY_STRIPE_STATUS = {
    "succeeded": RefundStatus.SUCCEEDED,
    "failed": RefundStatus.FAILED,
    "canceled": RefundStatus.FAILED,
}


@dataclass(frozen=True)
class PaymentSession:
    id: str
    status: CheckoutStatus
    url: str = ""
    payment_ref: str = ""
    decline_message: str = ""


@dataclass(frozen=True)
class RefundResult:
    payment_ref: str
    status: RefundStatus


def create_session(checkout: Checkout, *, email: str, return_page_url: str) -> PaymentSession:
    parameters: SessionCreateParams = {
        "mode": "payment",
        "origin_context": "mobile_app",
        # A card payment has its result at once, so a completed page is always a paid one.
        "allowed_payment_method_types": ["card"],
        "adaptive_pricing": {"enabled": False},
        "customer_email": email,
        "line_items": [_build_line_item(line) for line in OrderLine.objects.filter(order__checkout=checkout)],
        "metadata": {"checkout_id": str(checkout.id)},
        "payment_intent_data": {"metadata": {"checkout_id": str(checkout.id)}},
        "expires_at": int((timezone.now() + PAYMENT_PAGE_LIFETIME).timestamp()),
        "success_url": return_page_url,
        "cancel_url": return_page_url,
    }
    with _open_client() as client:
        return parse_session(client.v1.checkout.sessions.create(parameters, {"idempotency_key": str(checkout.id)}))


def fetch_session(session_id: str) -> PaymentSession:
    with _open_client() as client:
        return parse_session(client.v1.checkout.sessions.retrieve(session_id, {"expand": ["payment_intent"]}))


def expire_session(session_id: str) -> PaymentSession:
    """Make the page unpayable and return its final state, which is `paid` if the shopper was faster."""
    # Stripe refuses to expire a session that is already complete or expired.
    with _open_client() as client, suppress(stripe.InvalidRequestError):
        client.v1.checkout.sessions.expire(session_id)
    return fetch_session(session_id)


def ensure_refund(refund: Refund) -> RefundResult:
    """Return the state of `refund` at Stripe, creating it there unless an earlier call did."""
    payment_ref = refund.order.checkout.payment_ref
    key = f"{refund.id}:{refund.attempt_number}"
    with _open_client() as client:
        # Stripe keeps an idempotency key for only 24 hours, so the key is also stored as metadata.
        existing_refunds = client.v1.refunds.list({"payment_intent": payment_ref}).auto_paging_iter()
        result = next((existing for existing in existing_refunds if get_metadata(existing, "key") == key), None)
        if result is None:
            result = client.v1.refunds.create(
                {"payment_intent": payment_ref, "amount": refund.amount_minor, "metadata": {"key": key}},
                {"idempotency_key": key},
            )
    return RefundResult(result.id, REFUND_STATUS_BY_STRIPE_STATUS.get(result.status or "", RefundStatus.PENDING))


def parse_webhook(body: bytes, signature: str | None) -> stripe.Event:
    try:
        return stripe.Webhook.construct_event(body, signature, settings.STRIPE_WEBHOOK_SECRET)
    except (ValueError, stripe.SignatureVerificationError):
        raise InvalidWebhookError from None


def parse_session(session: stripe.checkout.Session) -> PaymentSession:
    status = CheckoutStatus.OPEN
    if session.payment_status == "paid":
        status = CheckoutStatus.PAID
    elif session.status == "expired":
        status = CheckoutStatus.EXPIRED
    intent = session.payment_intent
    if isinstance(intent, stripe.PaymentIntent):
        return PaymentSession(session.id, status, session.url or "", intent.id, get_decline_message(intent))
    return PaymentSession(session.id, status, session.url or "", intent or "")


def get_decline_message(intent: stripe.PaymentIntent) -> str:
    return getattr(intent.last_payment_error, "message", None) or ""


def get_metadata(resource: stripe.checkout.Session | stripe.PaymentIntent | stripe.Refund, key: str) -> str | None:
    return getattr(resource.metadata, key, None)


def _build_line_item(line: OrderLine) -> SessionCreateParamsLineItem:
    return {
        "quantity": line.qty,
        "price_data": {
            "currency": CURRENCY.lower(),
            "unit_amount": line.unit_price_minor,
            "product_data": {"name": f"{line.title} ({line.size})"},
        },
    }


@contextmanager
def _open_client() -> Iterator[stripe.StripeClient]:
    http_client = stripe.RequestsClient(timeout=REQUEST_TIMEOUT_SECONDS)
    try:
        yield stripe.StripeClient(
            settings.STRIPE_SECRET_KEY,
            base_addresses={"api": settings.STRIPE_API_URL},
            max_network_retries=MAX_RETRY_COUNT,
            http_client=http_client,
        )
    except stripe.StripeError as error:
        raise PaymentServiceError from error
    finally:
        http_client.close()
