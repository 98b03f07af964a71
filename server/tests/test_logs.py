"""What the production formatter writes, with every record that production emits."""

import logging
import re
from unittest.mock import Mock

import pytest
from django.db import IntegrityError, OperationalError, transaction

from config.logging import build_logging_config
from tests.operations import send_request
from twirl.core.tests.clients import create_client
from twirl.earnings.tests.factories import IBAN
from twirl.media.errors import StorageUnavailableError
from twirl.orders.tests.factories import ADDRESS, OrderFactory
from twirl.privacy.services.exports import create_link_signer


@pytest.fixture(autouse=True)
def use_production_format(caplog):
    options = build_logging_config(as_json=True)["formatters"]["structured"]
    previous_formatter = caplog.handler.formatter
    caplog.handler.setFormatter(options.pop("()")(**options))
    caplog.set_level(logging.INFO, "twirl")
    yield
    caplog.handler.setFormatter(previous_formatter)


def find_in_log(caplog, *texts):
    assert caplog.records
    return [text for text in texts if re.search(rf"\b{re.escape(text)}\b", caplog.text)]


def test_sign_in_logs_no_address_code_or_token(anonymous_client, mailoutbox, caplog):
    anonymous_client.post("/auth/code", {"email": "quist@example.com"})
    code = mailoutbox[0].subject[:6]
    token = anonymous_client.post("/auth/verify", {"email": "quist@example.com", "code": code}).json()["token"]
    anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert find_in_log(caplog, "quist", code, token) == []


def test_withdrawal_logs_no_bank_account(account, caplog):
    send_request(create_client(account.user), "requestWithdrawal", account)

    assert find_in_log(caplog, IBAN, "Robin Test") == []


def test_failed_checkout_logs_no_address(account, fake_payments, caplog):
    with fake_payments.refuse_requests():
        send_request(create_client(account.user), "startCheckout", account)

    assert find_in_log(caplog, "PaymentServiceError", ADDRESS["street"], account.user.email) == ["PaymentServiceError"]


def test_server_error_logs_no_invite_code(api_client, monkeypatch, caplog):
    monkeypatch.setattr("twirl.accounts.authentication.find_device_token", Mock(side_effect=OperationalError))

    api_client.get("/invites/abc123")

    assert find_in_log(caplog, "abc123") == []


def test_server_error_logs_no_export_link(account, anonymous_client, monkeypatch, caplog):
    monkeypatch.setattr("twirl.privacy.views.build_archive_response", Mock(side_effect=StorageUnavailableError))
    signed_id = create_link_signer().sign(str(account.export.id))
    anonymous_client.raise_request_exception = False

    anonymous_client.get(f"/exports/{signed_id}")

    assert signed_id not in caplog.text


def test_database_error_logs_no_row(db, caplog):
    with pytest.raises(IntegrityError, match=ADDRESS["street"]) as raised, transaction.atomic():
        OrderFactory(total_minor=-1, address={"street": ADDRESS["street"]})

    logging.getLogger("twirl").error("task failed", exc_info=raised.value)

    assert find_in_log(caplog, ADDRESS["street"]) == []


@pytest.mark.parametrize("text", ["quist@example.com", IBAN, "DE89 3704 0044 0532 0130 00", "Bearer 1zX-k_9"])
def test_exception_text_is_redacted(caplog, text):
    logging.getLogger("twirl").error("task failed", exc_info=ValueError(f"rejected {text}"))

    assert find_in_log(caplog, text) == []
