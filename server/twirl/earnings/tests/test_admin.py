from datetime import UTC, datetime

import pytest
from django.contrib.auth.models import Permission

from twirl.accounts.tests.factories import UserFactory
from twirl.earnings.models import Withdrawal
from twirl.earnings.tests.factories import CommissionFactory, WithdrawalFactory
from twirl.orders.services.cancellation import cancel_order_as_store
from twirl.orders.services.refunds import create_refund
from twirl.orders.tests.factories import OrderLineFactory

PRINTED_IBAN = "DE89 3704 0044 0532 0130 00"


@pytest.fixture
def line(db):
    """Two €50.00 coats, paid on 31 January 2027, with €10.00 of commission."""
    line = OrderLineFactory(
        qty=2,
        title="Coat",
        variant__product__sku="C-1",
        order__number="4F7K2M9Q",
        order__paid_at=datetime(2027, 1, 31, 23, 59, tzinfo=UTC),
    )
    CommissionFactory(line=line, amount_minor=1000, status="pending")
    return line


def export_rows(admin_client, store, start_date="2027-01-01", end_date="2027-01-31"):
    body = {"action": "export_settlement", "_selected_action": store.id, "start_date": start_date, "end_date": end_date}
    return admin_client.post("/admin/earnings/storesettlement/", body).content.decode("utf-8-sig").splitlines()


def test_settlement_lists_the_stores_sales_less_commission(admin_client, line):
    OrderLineFactory(order__paid_at=line.order.paid_at)

    assert export_rows(admin_client, line.order.store) == [
        "date,type,order,sku,title,size,qty,amount_eur,commission_eur,payable_eur",
        "2027-01-31,sale,4F7K2M9Q,C-1,Coat,M,2,100.00,10.00,90.00",
        ",total,,,,,,100.00,10.00,90.00",
    ]


def test_refund_is_settled_in_its_own_period(admin_client, line):
    cancel_order_as_store(order=line.order, note="")
    line.order.refunds.update(created_at=datetime(2027, 2, 1, tzinfo=UTC))

    assert export_rows(admin_client, line.order.store, "2027-02-01", "2027-02-28")[1:] == [
        "2027-02-01,refund,4F7K2M9Q,C-1,Coat,M,2,-100.00,-10.00,-90.00",
        ",total,,,,,,-100.00,-10.00,-90.00",
    ]


def test_refund_of_one_unit_leaves_the_sale_row_unchanged(admin_client, line):
    create_refund(line.order, {line: 1})
    line.order.refunds.update(created_at=datetime(2027, 2, 1, tzinfo=UTC))

    assert export_rows(admin_client, line.order.store, end_date="2027-02-01")[1:3] == [
        "2027-01-31,sale,4F7K2M9Q,C-1,Coat,M,2,100.00,10.00,90.00",
        "2027-02-01,refund,4F7K2M9Q,C-1,Coat,M,1,-50.00,-5.00,-45.00",
    ]


def test_settlement_keeps_a_formula_as_text(admin_client, line):
    line.order.lines.update(title="=1+1")

    assert ",'=1+1," in export_rows(admin_client, line.order.store, start_date="")[1]


def test_commission_list_names_the_order(admin_client, line):
    assert "4F7K2M9Q" in admin_client.get("/admin/earnings/commission/").text


@pytest.mark.parametrize(("action", "expected"), [("pay_withdrawals", "paid"), ("reject_withdrawals", "rejected")])
def test_staff_settle_a_withdrawal(admin_client, action, expected):
    admin_client.post("/admin/earnings/withdrawal/", {"action": action, "_selected_action": WithdrawalFactory().id})

    assert Withdrawal.objects.get().status == expected


@pytest.mark.parametrize(("permission", "expected"), [("change_withdrawal", True), ("view_withdrawal", False)])
def test_only_staff_who_pay_see_the_full_iban(client, db, permission, expected):
    staff = UserFactory(is_staff=True)
    staff.user_permissions.add(Permission.objects.get(codename=permission))
    client.force_login(staff)

    page = client.get(f"/admin/earnings/withdrawal/{WithdrawalFactory().id}/change/")

    assert (page.status_code, PRINTED_IBAN in page.text) == (200, expected)
