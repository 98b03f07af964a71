import json
import logging
import threading
from dataclasses import dataclass

import requests
import stripe

from dev.fake_payments.account import Resource

logger = logging.getLogger(__name__)

TIMEOUT_SECONDS = 30


@dataclass(frozen=True)
class WebhookSender:
    url: str
    secret: str

    def send_in_background(self, event: Resource) -> None:
        threading.Thread(target=self._send, args=[event], daemon=True).start()

    def _send(self, event: Resource) -> None:
        """Send `event` once. The API's reconciliation covers a delivery that fails."""
        body = json.dumps(event)
        signature = stripe.WebhookSignature.generate_signature_header(body, self.secret)
        headers = {"Content-Type": "application/json", "Stripe-Signature": signature}
        try:
            requests.post(self.url, body, headers=headers, timeout=TIMEOUT_SECONDS).raise_for_status()
        except requests.RequestException as error:
            logger.warning("webhook %s was not delivered: %s", event["type"], error)
