import pytest

from twirl.orders.models import Order
from twirl.orders.services.cancellation import cancel_order_as_store
from twirl.orders.services.returns import request_return


def run_action(admin_client, action, order):
    return admin_client.post("/admin/orders/order/", {"action": action, "_selected_action": [order.id]}, follow=True)


@pytest.mark.parametrize("model_name", ["order", "refund"])
def test_list_is_searchable_by_order_number(admin_client, paid_order, model_name):
    cancel_order_as_store(order=paid_order, note="")

    assert "€80.00" in admin_client.get(f"/admin/orders/{model_name}/", {"q": paid_order.number}).text


def test_order_page_shows_a_title_as_text(admin_client, delivered_order):
    delivered_order.lines.update(title="<b>Coat</b>")
    request_return(order=delivered_order, reason="damaged")

    page = admin_client.get(f"/admin/orders/order/{delivered_order.id}/change/").text

    assert "&lt;b&gt;Coat&lt;/b&gt;" in page
    assert "<b>Coat</b>" not in page


def test_staff_can_cancel_a_paid_order(admin_client, paid_order):
    run_action(admin_client, "cancel_orders", paid_order)

    assert Order.objects.get().status == "cancelled"


def test_refused_action_shows_its_reason(admin_client, delivered_order):
    assert "This order has no open return." in run_action(admin_client, "confirm_returns", delivered_order).text


def test_order_cannot_be_deleted(admin_client, paid_order):
    assert admin_client.post(f"/admin/orders/order/{paid_order.id}/delete/", {"post": "yes"}).status_code == 403
