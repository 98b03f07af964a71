from datetime import timedelta

import pytest
from django.forms import model_to_dict
from django.utils import timezone

from dev.store_events import update_product
from twirl.alerts.tasks import fire_drop_alerts, fire_missed_alerts
from twirl.catalog.models import Variant
from twirl.catalog.tests.factories import ProductFactory, VariantFactory
from twirl.core.tests.clients import run_commit_hooks, run_concurrently


def set_alert(client, kind, product, **fields):
    return client.post("/alerts", {"kind": kind, "productId": product.id, **fields})


def send_feed(product, **fields):
    with run_commit_hooks():
        update_product(product, **fields)


def list_bodies(user):
    return [notification.payload["body"] for notification in user.notifications.order_by("created_at")]


@pytest.fixture
def product(db):
    return ProductFactory(title="Linen shirt", price_minor=10000)


@pytest.fixture
def sold_out_variant(api_client, product):
    """A size with no stock, on which `user` has an alert."""
    variant = VariantFactory(product=product, size="M", stock=0)
    set_alert(api_client, "back_in_stock", product, variantId=variant.id)
    return variant


@pytest.mark.parametrize(
    ("new_price", "expected_bodies"), [(9501, []), (9500, ["Linen shirt is now €95.00, down from €100.00."])]
)
def test_price_alert_fires_at_five_percent(api_client, user, product, new_price, expected_bodies):
    set_alert(api_client, "price_drop", product)

    send_feed(product, price_minor=new_price)

    assert list_bodies(user) == expected_bodies


def test_small_reductions_add_up_from_the_price_when_the_alert_was_set(api_client, user, product):
    set_alert(api_client, "price_drop", product)

    send_feed(product, price_minor=9700)
    send_feed(product, price_minor=9400)

    assert list_bodies(user) == ["Linen shirt is now €94.00, down from €100.00."]


def test_re_enabled_price_alert_fires_from_the_new_price(api_client, user, product):
    set_alert(api_client, "price_drop", product)
    send_feed(product, price_minor=9000)
    set_alert(api_client, "price_drop", product)

    send_feed(product, price_minor=8000)

    assert list_bodies(user)[1:] == ["Linen shirt is now €80.00, down from €90.00."]


def test_disabled_alert_does_not_fire(api_client, user, product):
    set_alert(api_client, "price_drop", product)
    set_alert(api_client, "price_drop", product, active=False)

    send_feed(product, price_minor=5000)

    assert list_bodies(user) == []


def test_price_change_in_the_admin_fires_the_alert(api_client, admin_client, user, product):
    set_alert(api_client, "price_drop", product)
    form = {name: value for name, value in model_to_dict(product).items() if value}
    form |= {"price_minor": 8000, "variants-TOTAL_FORMS": 0, "variants-INITIAL_FORMS": 0}

    with run_commit_hooks():
        admin_client.post(f"/admin/catalog/product/{product.id}/change/", form)

    assert list_bodies(user) == ["Linen shirt is now €80.00, down from €100.00."]


def test_stock_alert_fires_once(user, product, sold_out_variant):
    for stock in [3, 0, 5]:
        send_feed(product, variants=[{"size": "M", "stock": stock}])

    assert list_bodies(user) == ["Linen shirt is available again in size M."]


def test_fired_alert_is_inactive(api_client, product, sold_out_variant):
    send_feed(product, variants=[{"size": "M", "stock": 3}])

    assert api_client.get("/alerts", {"productId": product.id}).json()["results"][0]["active"] is False


def test_stock_of_another_size_does_not_fire_the_alert(user, product, sold_out_variant):
    send_feed(product, variants=[{"size": "L", "stock": 3}])

    assert list_bodies(user) == []


def test_stock_alert_without_a_size_fires_for_any_size(api_client, user, product):
    set_alert(api_client, "back_in_stock", product)

    send_feed(product, variants=[{"size": "L", "stock": 3}])

    assert list_bodies(user) == ["Linen shirt is available again."]


def test_restock_in_the_admin_fires_the_alert(admin_client, user, sold_out_variant):
    with run_commit_hooks():
        admin_client.post(f"/admin/catalog/variant/{sold_out_variant.id}/change/", {"stock": 3})

    assert list_bodies(user) == ["Linen shirt is available again in size M."]


def test_concurrent_workers_send_one_notification(transactional_db, user, sold_out_variant):
    Variant.objects.update(stock=3)

    run_concurrently([fire_missed_alerts] * 3)

    assert user.notifications.count() == 1


@pytest.mark.parametrize(("minutes_until_start", "expected_count"), [(16, 0), (15, 1)])
def test_drop_alert_fires_15_minutes_before_the_start(api_client, user, minutes_until_start, expected_count):
    drop = ProductFactory(is_drop=True, drop_starts_at=timezone.now() + timedelta(minutes=minutes_until_start))
    set_alert(api_client, "drop", drop)

    fire_drop_alerts()

    assert user.notifications.count() == expected_count


@pytest.mark.parametrize("kind", ["back_in_stock", "drop"])
def test_alert_for_a_product_that_is_already_on_sale_is_refused(api_client, kind):
    assert set_alert(api_client, kind, VariantFactory(stock=1).product).json()["code"] == "alert_not_applicable"
