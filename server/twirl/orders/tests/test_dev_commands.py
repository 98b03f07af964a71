import pytest
from django.core.management import CommandError, call_command

from twirl.orders.models import Order
from twirl.orders.services.returns import request_return


def test_ship_order_takes_the_number_in_any_case(paid_order):
    call_command("ship_order", paid_order.number.lower())

    assert Order.objects.get().status == "shipped"


@pytest.mark.parametrize(("days_ago", "expected"), [(13, True), (15, False)])
def test_deliver_order_backdates_the_return_window(paid_order, days_ago, expected):
    call_command("deliver_order", paid_order.number, days_ago=days_ago)

    assert Order.objects.get().is_return_window_open is expected


@pytest.mark.parametrize(("command", "expected"), [("confirm_return", "returned"), ("reject_return", "delivered")])
def test_command_decides_the_open_return(delivered_order, command, expected):
    request_return(order=delivered_order, reason="damaged")

    call_command(command, delivered_order.number)

    assert Order.objects.get().status == expected


def test_impossible_change_names_the_status(paid_order):
    with pytest.raises(CommandError, match="has status=paid"):
        call_command("confirm_return", paid_order.number)
