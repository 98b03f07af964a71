from datetime import timedelta

import pytest
from django.utils import timezone

from twirl.core.tests.clients import count_queries
from twirl.earnings.models import Commission
from twirl.earnings.tasks import release_due_commissions
from twirl.earnings.tests.factories import CommissionFactory
from twirl.looks.tests.factories import LookFactory, TagFactory
from twirl.orders.services.cancellation import cancel_order_as_shopper
from twirl.orders.services.returns import confirm_return, reject_return, request_return
from twirl.orders.tests.factories import CartLineFactory, OrderFactory, OrderLineFactory
from twirl.orders.tests.fake_payments import run_fake_payments


@pytest.fixture
def product(user):
    """A €19.99 product, of which `user` has three in the cart."""
    return CartLineFactory(user=user, qty=3, variant__product__price_minor=1999).variant.product


@pytest.fixture
def order(db):
    """An order that was delivered just now, with a pending commission."""
    order = OrderFactory(status="delivered", delivered_at=timezone.now())
    CommissionFactory(status="pending", line__order=order)
    return order


def open_product(client, product, look):
    return client.post("/attributions", {"lookId": look.id, "productId": product.id})


def buy_cart(client):
    with run_fake_payments() as fake_payments:
        fake_payments.buy_cart(client)


def test_commission_is_ten_percent_of_the_line_rounded_down(api_client, product):
    look = TagFactory(product=product).look
    open_product(api_client, product, look)

    buy_cart(api_client)

    assert Commission.objects.values_list("creator", "amount_minor", "status").get() == (look.author_id, 599, "pending")


def test_only_the_opened_product_earns_commission(api_client, user, product):
    look = TagFactory(product=product).look
    TagFactory(look=look, product=CartLineFactory(user=user).variant.product)
    open_product(api_client, product, look)

    buy_cart(api_client)

    assert Commission.objects.get().line.product == product


def test_last_look_gets_the_commission(api_client, product):
    first_tag, last_tag = TagFactory.create_batch(2, product=product)
    open_product(api_client, product, first_tag.look)
    open_product(api_client, product, last_tag.look)

    buy_cart(api_client)

    assert Commission.objects.get().look == last_tag.look


@pytest.mark.parametrize(("elapsed_hours", "expected_count"), [(167, 1), (169, 0)])
def test_attribution_lasts_seven_days(api_client, product, time_machine, elapsed_hours, expected_count):
    open_product(api_client, product, TagFactory(product=product).look)
    time_machine.move_to(timezone.now() + timedelta(hours=elapsed_hours))

    buy_cart(api_client)

    assert Commission.objects.count() == expected_count


def test_own_look_earns_nothing(api_client, user, product):
    open_product(api_client, product, TagFactory(product=product, look__author=user).look)

    buy_cart(api_client)

    assert Commission.objects.count() == 0


def test_look_that_does_not_tag_the_product_earns_nothing(api_client, product):
    open_product(api_client, product, LookFactory())

    buy_cart(api_client)

    assert Commission.objects.count() == 0


def test_private_look_cannot_be_attributed(api_client, product):
    look = TagFactory(product=product, look__visibility="private").look

    assert open_product(api_client, product, look).status_code == 404


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(13.99, "pending"), (14.01, "available")])
def test_commission_is_released_when_the_return_window_closes(order, time_machine, elapsed_days, expected_status):
    time_machine.move_to(order.delivered_at + timedelta(days=elapsed_days))

    release_due_commissions()

    assert Commission.objects.get().status == expected_status


def test_commission_stays_pending_while_a_return_is_open(order, time_machine):
    request_return(order=order, reason="damaged")
    time_machine.move_to(order.delivered_at + timedelta(days=20))

    release_due_commissions()

    assert Commission.objects.get().status == "pending"


def test_commission_is_released_after_a_rejected_return(order, time_machine):
    request_return(order=order, reason="damaged")
    time_machine.move_to(order.delivered_at + timedelta(days=20))
    reject_return(order=order, note="Worn")

    release_due_commissions()

    assert Commission.objects.get().status == "available"


def test_return_reverses_only_its_lines_commission(order):
    returned = CommissionFactory(status="pending", line__order=order)
    request_return(order=order, reason="damaged", qty_by_line_id={returned.line_id: 1})

    confirm_return(order=order)

    assert Commission.objects.get(status="reversed") == returned


def test_kept_units_earn_what_they_would_have_earned_alone(order):
    line = OrderLineFactory(order=order, qty=3, unit_price_minor=1999)
    CommissionFactory(status="pending", line=line, amount_minor=599)
    request_return(order=order, reason="damaged", qty_by_line_id={line.id: 1})

    confirm_return(order=order)

    assert dict(line.commissions.values_list("status", "amount_minor")) == {"pending": 399, "reversed": 200}


def test_cancellation_reverses_the_commission(db):
    commission = CommissionFactory(status="pending")

    cancel_order_as_shopper(order=commission.line.order)

    assert Commission.objects.get().status == "reversed"


def test_commission_survives_the_deletion_of_its_look_and_buyer(api_client, user):
    commission = CommissionFactory(creator=user, look=LookFactory(author=user))

    commission.look.delete()
    commission.line.order.user.delete()

    assert api_client.get("/earnings").json()["availableMinor"] == 500


def test_list_omits_other_creators_commission(api_client):
    CommissionFactory()

    assert api_client.get("/earnings/commissions").json()["results"] == []


def test_query_count_is_independent_of_commission_count(api_client, user):
    CommissionFactory(creator=user)
    expected = count_queries(lambda: api_client.get("/earnings/commissions"))
    CommissionFactory.create_batch(4, creator=user)

    assert count_queries(lambda: api_client.get("/earnings/commissions")) == expected
