"""The fake's state, in memory. Resources have the field names of the types in the `stripe` package."""

import copy
import secrets
import time
from collections.abc import Callable
from typing import Any
from urllib.parse import urlsplit

from dev.fake_payments.cards import Card

Resource = dict[str, Any]

MIN_SESSION_SECONDS = 30 * 60
MAX_SESSION_SECONDS = 24 * 60 * 60
UNKNOWN_SESSION: Resource = {
    "object": "checkout.session",
    "status": "expired",
    "payment_status": "unpaid",
    "payment_intent": None,
    "url": None,
}


class InvalidRequestError(Exception):
    pass


def generate_id(prefix: str) -> str:
    return f"{prefix}_test_{secrets.token_hex(12)}"


class FakeStripeAccount:
    def __init__(self, publish_event: Callable[[Resource], None]) -> None:
        self.publish_event = publish_event
        self.sessions: dict[str, Resource] = {}
        self.intents: dict[str, Resource] = {}
        self.refunds: list[Resource] = []

    def create_session(self, parameters: Resource, page_port: int) -> Resource:
        expires_at = int(parameters["expires_at"])
        if not MIN_SESSION_SECONDS <= expires_at - time.time() <= MAX_SESSION_SECONDS:
            raise InvalidRequestError(f"expires_at={expires_at} is not between 30 minutes and 24 hours from now")
        items = [
            {
                "description": item["price_data"]["product_data"]["name"],
                "quantity": int(item["quantity"]),
                "amount_total": int(item["quantity"]) * int(item["price_data"]["unit_amount"]),
            }
            for item in parameters["line_items"].values()
        ]
        session_id = generate_id("cs")
        # The shopper's device reached the API under this host name, so it reaches the card page under it too.
        page_host = urlsplit(parameters["success_url"]).hostname
        self.sessions[session_id] = parameters | {
            "id": session_id,
            "object": "checkout.session",
            "status": "open",
            "payment_status": "unpaid",
            "payment_intent": None,
            "amount_total": sum(item["amount_total"] for item in items),
            "line_items": {"object": "list", "data": items},
            "expires_at": expires_at,
            "url": f"http://{page_host}:{page_port}/pay/{session_id}",
        }
        return self.sessions[session_id]

    def get_session(self, session_id: str) -> Resource:
        """A session from before the fake's last restart, or from the sample data, counts as expired."""
        session = self.sessions.get(session_id) or UNKNOWN_SESSION | {"id": session_id}
        if session["status"] == "open" and session["expires_at"] <= time.time():
            self._close_session(session, "expired", "checkout.session.expired")
        return session

    def expire_session(self, session_id: str) -> Resource:
        session = self.get_session(session_id)
        if session["status"] != "open":
            raise InvalidRequestError(f"session {session_id} has status {session['status']} and cannot be expired")
        self._close_session(session, "expired", "checkout.session.expired")
        return session

    def pay_session(self, session_id: str, card: Card) -> None:
        """Charge `card` if the session is open. A decline leaves it open."""
        session = self.get_session(session_id)
        if session["status"] != "open":
            return
        session["payment_intent"] = session["payment_intent"] or generate_id("pi")
        intent = self.intents[session["payment_intent"]] = {
            "id": session["payment_intent"],
            "object": "payment_intent",
            "amount_received": 0 if card.decline_message else session["amount_total"],
            "last_payment_error": None,
            "metadata": session["payment_intent_data"]["metadata"],
        }
        if card.decline_message:
            intent["last_payment_error"] = {"type": "card_error", "message": card.decline_message}
            self._publish("payment_intent.payment_failed", intent)
        else:
            session["payment_status"] = "paid"
            self._close_session(session, "complete", "checkout.session.completed")

    def list_refunds(self, intent_id: str) -> list[Resource]:
        return [refund for refund in self.refunds if refund["payment_intent"] == intent_id]

    def create_refund(self, parameters: Resource) -> Resource:
        """A payment from before the fake's last restart, or from the sample data, has no known amount to exceed."""
        amount = int(parameters["amount"])
        intent = self.intents.get(parameters["payment_intent"])
        refunds = self.list_refunds(parameters["payment_intent"])
        refunded_amount = sum(refund["amount"] for refund in refunds if refund["status"] != "failed")
        if amount <= 0 or (intent and refunded_amount + amount > intent["amount_received"]):
            raise InvalidRequestError(f"amount={amount} is not within the payment's unrefunded amount")
        refund = parameters | {"id": generate_id("re"), "object": "refund", "amount": amount, "status": "succeeded"}
        self.refunds.append(refund)
        return refund

    def fail_refund(self, refund: Resource) -> None:
        refund["status"] = "failed"
        self._publish("refund.failed", refund)

    def _close_session(self, session: Resource, status: str, event_type: str) -> None:
        session.update(status=status, url=None)
        self._publish(event_type, session)

    def _publish(self, event_type: str, resource: Resource) -> None:
        data = {"object": copy.deepcopy(resource)}
        self.publish_event({"id": generate_id("evt"), "object": "event", "type": event_type, "data": data})
