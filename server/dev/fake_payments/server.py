import json
import threading
from http import HTTPStatus
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from urllib.parse import parse_qsl, urlsplit

from dev.fake_payments.account import FakeStripeAccount, InvalidRequestError, Resource
from dev.fake_payments.card_page import render_card_page
from dev.fake_payments.cards import find_card


class FakePaymentServer(ThreadingHTTPServer):
    request_queue_size = 128

    def __init__(self, address: tuple[str, int], account: FakeStripeAccount, secret_key: str) -> None:
        super().__init__(address, RequestHandler)
        self.account = account
        self.secret_key = secret_key
        self.account_lock = threading.Lock()
        self.responses_by_idempotency_key: dict[str, str] = {}


class RequestHandler(BaseHTTPRequestHandler):
    server: FakePaymentServer

    def do_GET(self) -> None:
        self.route_request(urlsplit(self.path).query)

    def do_POST(self) -> None:
        self.route_request(self.rfile.read(int(self.headers.get("Content-Length", 0))).decode())

    def log_request(self, code: int | str = "-", size: int | str = "-") -> None:
        """Successful requests are not logged."""

    def route_request(self, form: str) -> None:
        match urlsplit(self.path).path.strip("/").split("/"):
            case ["v1", *path]:
                self.serve_api(path, parse_nested_form(form))
            case ["pay", session_id]:
                self.serve_card_page(session_id, parse_nested_form(form))
            case _:
                self.send_body(HTTPStatus.NOT_FOUND, "Not found", "text/plain")

    def serve_card_page(self, session_id: str, parameters: Resource) -> None:
        card = find_card(parameters.get("number", "")) if self.command == "POST" else None
        with self.server.account_lock:
            if card:
                self.server.account.pay_session(session_id, card)
            session = self.server.account.get_session(session_id)
        if session["status"] == "complete":
            self.send_response(HTTPStatus.SEE_OTHER)
            self.send_header("Location", session["success_url"])
            self.end_headers()
        else:
            page = render_card_page(session, decline_message=card.decline_message if card else "")
            self.send_body(HTTPStatus.OK, page, "text/html")

    def serve_api(self, path: list[str], parameters: Resource) -> None:
        if self.headers.get("Authorization") != f"Bearer {self.server.secret_key}":
            self.send_api_error(HTTPStatus.UNAUTHORIZED, "the API key does not match STRIPE_SECRET_KEY")
            return
        key = self.headers.get("Idempotency-Key", "")
        responses = self.server.responses_by_idempotency_key if key else {}
        try:
            with self.server.account_lock:
                if key not in responses:
                    responses[key] = json.dumps(self.call_api(path, parameters))
        except InvalidRequestError as error:
            self.send_api_error(HTTPStatus.BAD_REQUEST, str(error))
        else:
            self.send_body(HTTPStatus.OK, responses[key], "application/json")

    def call_api(self, path: list[str], parameters: Resource) -> Resource:
        account = self.server.account
        match [self.command, *path]:
            case ["POST", "checkout", "sessions"]:
                return account.create_session(parameters, self.server.server_port)
            case ["GET", "checkout", "sessions", session_id]:
                session = account.get_session(session_id)
                if "payment_intent" in parameters.get("expand", {}).values():
                    return session | {"payment_intent": account.intents.get(session["payment_intent"])}
                return session
            case ["POST", "checkout", "sessions", session_id, "expire"]:
                return account.expire_session(session_id)
            case ["POST", "refunds"]:
                return account.create_refund(parameters)
            case ["GET", "refunds"]:
                return {"object": "list", "has_more": False, "data": account.list_refunds(parameters["payment_intent"])}
        raise InvalidRequestError(f"the fake does not implement {self.command} {self.path}")

    def send_api_error(self, status: HTTPStatus, message: str) -> None:
        body = json.dumps({"error": {"type": "invalid_request_error", "message": message}})
        self.send_body(status, body, "application/json")

    def send_body(self, status: HTTPStatus, body: str, content_type: str) -> None:
        self.send_response(status)
        self.send_header("Content-Type", f"{content_type}; charset=utf-8")
        self.send_header("Cache-Control", "no-store")
        self.end_headers()
        self.wfile.write(body.encode())


def parse_nested_form(form: str) -> Resource:
    """Decode Stripe's form encoding: `a[0][b]=c` becomes `{"a": {"0": {"b": "c"}}}`."""
    root: Resource = {}
    for name, value in parse_qsl(form):
        *parent_keys, key = name.replace("]", "").split("[")
        node = root
        for parent_key in parent_keys:
            node = node.setdefault(parent_key, {})
        node[key] = value
    return root
