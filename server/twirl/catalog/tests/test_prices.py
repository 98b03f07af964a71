from datetime import timedelta

import pytest

from twirl.catalog.prices import expire_price_history, record_price_changes
from twirl.catalog.tests.factories import ProductFactory


@pytest.fixture
def product(db, time_machine):
    time_machine.move_to("2027-01-01")
    return ProductFactory(price_minor=10000)


def change_price(product, price_minor):
    old_prices = {product.id: product.price_minor}
    product.price_minor = price_minor
    product.save()
    record_price_changes(old_prices)
    product.refresh_from_db()


def test_reduction_crosses_out_the_old_price(product):
    change_price(product, 8000)

    assert product.previous_price_minor == 10000


def test_increase_before_a_reduction_does_not_raise_the_crossed_out_price(product):
    change_price(product, 15000)
    change_price(product, 9000)

    assert product.previous_price_minor == 10000


def test_price_above_the_30_day_low_is_not_a_reduction(product):
    change_price(product, 15000)
    change_price(product, 12000)

    assert product.previous_price_minor is None


def test_price_that_ended_over_30_days_ago_is_ignored(product, time_machine):
    change_price(product, 15000)
    time_machine.shift(timedelta(days=31))

    change_price(product, 12000)

    assert product.previous_price_minor == 15000


def test_reduction_becomes_the_regular_price_after_30_days(product, time_machine):
    change_price(product, 8000)
    time_machine.shift(timedelta(days=31))

    expire_price_history()

    product.refresh_from_db()
    assert product.previous_price_minor is None
