from typing import Any

from dev.management.order_command import OrderCommand
from twirl.orders.models import Order
from twirl.orders.services.returns import confirm_return


class Command(OrderCommand):
    help = "Confirm an order's open return. The worker then refunds it."

    def change_order(self, order: Order, options: dict[str, Any]) -> Order:
        return confirm_return(order=order)
