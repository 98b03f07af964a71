"""Text with markup, a line break and a leading `=` stays text wherever the server writes it."""

import csv
import io
import re

import pytest
from django.apps import apps
from django.contrib import admin
from django.contrib.admin.templatetags.admin_urls import admin_urlname
from django.urls import reverse
from django.utils.html import escape

from twirl.accounts.models import User
from twirl.catalog.models import Product, Store
from twirl.core.tests.clients import create_client
from twirl.earnings.bank_accounts import BankAccount, attach_bank_account
from twirl.earnings.tests.factories import IBAN
from twirl.looks.models import Look, LookComment
from twirl.moderation.models import Report
from twirl.orders.models import Order, OrderLine
from twirl.orders.tests.factories import ADDRESS

MARKUP = '"><img src=x onerror=alert(1)>'
TEXT = f"=1+1{MARKUP}\nBcc: a@example.com"


@pytest.fixture(autouse=True)
def replace_user_text(account):
    User.objects.update(display_name=TEXT, bio=TEXT)
    Store.objects.update(name=TEXT, return_address=TEXT)
    Product.objects.update(title=TEXT, brand=TEXT, description=TEXT)
    Look.objects.update(caption=TEXT)
    LookComment.objects.update(body=TEXT)
    Order.objects.update(address=ADDRESS | {"name": TEXT}, carrier=TEXT)
    OrderLine.objects.update(title=TEXT, size=TEXT)
    Report.objects.update(details=TEXT, reported_text=TEXT)
    attach_bank_account(account.withdrawal, BankAccount(TEXT, IBAN))
    account.withdrawal.save()


@pytest.fixture
def order_mail(account, fake_payments, mailoutbox):
    create_client(account.user).post(f"/orders/{account.paid_order.id}/cancel")
    return mailoutbox[0]


@pytest.fixture
def settlement_response(admin_client, account):
    action = {"action": "export_settlement", "_selected_action": account.product.store_id}
    return admin_client.post("/admin/earnings/storesettlement/", action)


def list_admin_paths():
    """Yield the list page of each model in the admin, and the page of one row."""
    for model in filter(admin.site.is_registered, apps.get_models()):
        yield reverse(admin_urlname(model._meta, "changelist"))
        if row := model.objects.first():
            yield reverse(admin_urlname(model._meta, "change"), args=[row.pk])


def test_share_pages_escape_markup(anonymous_client, account):
    paths = [f"/share/looks/{account.look.id}", f"/share/products/{account.product.id}", "/share/users/quist"]

    pages = [anonymous_client.get(path).text for path in paths]

    assert [(escape(MARKUP) in page, "<img src=x" in page) for page in pages] == [(True, False)] * 3


def test_admin_pages_escape_markup(admin_client):
    responses = {path: admin_client.get(path) for path in list_admin_paths()}

    assert {response.status_code for response in responses.values()} == {200}
    assert escape(MARKUP) in responses["/admin/moderation/report/"].text
    assert [path for path, response in responses.items() if "<img src=x" in response.text] == []


def test_mail_is_plain_text(order_mail):
    assert (order_mail.message().get_content_type(), TEXT in order_mail.body) == ("text/plain", True)


def test_line_break_adds_no_mail_header(order_mail):
    assert (order_mail.recipients(), order_mail.message()["Bcc"]) == (["quist@example.com"], None)


def test_settlement_cell_is_not_a_formula(settlement_response):
    first_row = next(csv.DictReader(io.StringIO(settlement_response.content.decode("utf-8-sig"))))

    assert (first_row["title"], first_row["size"]) == (f"'{TEXT}", f"'{TEXT}")


def test_store_name_adds_nothing_to_the_download_header(settlement_response):
    assert re.fullmatch(r'attachment; filename="[\w.-]+"', settlement_response["Content-Disposition"])
