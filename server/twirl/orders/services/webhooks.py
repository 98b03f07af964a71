from typing import Any
from uuid import UUID

import stripe

from twirl.orders.models import Checkout
from twirl.orders.payment_gateway import get_decline_message, get_metadata, parse_session
from twirl.orders.services.payments import apply_payment_session, record_decline
from twirl.orders.services.refunds import record_refund_failure


def handle_payment_event(event: stripe.Event) -> None:
    """Apply a verified event. Other event types, and payments that Twirl did not start, are ignored."""
    resource: Any = event.data.object
    match event.type:
        case "checkout.session.completed" | "checkout.session.expired":
            if checkout := _find_checkout(resource):
                apply_payment_session(checkout_id=checkout.id, session=parse_session(resource))
        case "payment_intent.payment_failed":
            if checkout := _find_checkout(resource):
                record_decline(checkout_id=checkout.id, message=get_decline_message(resource))
        case "refund.failed":
            record_refund_failure(payment_ref=resource.id)


def _find_checkout(resource: stripe.checkout.Session | stripe.PaymentIntent) -> Checkout | None:
    try:
        return Checkout.objects.filter(id=UUID(get_metadata(resource, "checkout_id") or "")).first()
    except ValueError:
        # Another integration on the same Stripe account can use this key for its own ids.
        return None
