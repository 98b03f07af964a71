import pytest
from django.utils import timezone

from twirl.orders.tests.factories import CartLineFactory, OrderFactory, OrderLineFactory
from twirl.orders.tests.fake_payments import run_fake_payments


@pytest.fixture
def fake_payments(settings):
    with run_fake_payments() as fake:
        yield fake


@pytest.fixture
def variant(user):
    """A size with stock 5 at €50.00, of which `user` has one in the cart."""
    return CartLineFactory(user=user).variant


@pytest.fixture
def paid_order(user):
    """An order of a €50.00 coat and a €30.00 scarf."""
    order = OrderFactory(user=user, total_minor=8000)
    OrderLineFactory(order=order, title="Coat", unit_price_minor=5000)
    OrderLineFactory(order=order, title="Scarf", unit_price_minor=3000)
    return order


@pytest.fixture
def delivered_order(paid_order):
    paid_order.status = "delivered"
    paid_order.delivered_at = timezone.now()
    paid_order.save()
    return paid_order
