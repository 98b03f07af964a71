from typing import Any

from dev.management.order_command import OrderCommand
from twirl.orders.models import Order
from twirl.orders.services.returns import reject_return


class Command(OrderCommand):
    help = "Reject an order's open return."

    def change_order(self, order: Order, options: dict[str, Any]) -> Order:
        return reject_return(order=order, note="The item came back worn and without its tags")
