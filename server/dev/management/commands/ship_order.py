from typing import Any

from dev.management.order_command import OrderCommand
from dev.purchases import ship_order
from twirl.orders.models import Order


class Command(OrderCommand):
    help = "Ship a paid order."

    def change_order(self, order: Order, options: dict[str, Any]) -> Order:
        return ship_order(order)
