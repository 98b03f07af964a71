from argparse import ArgumentParser
from typing import Any

from dev.management.order_command import OrderCommand
from dev.purchases import deliver_order
from twirl.orders.models import Order

MAX_DAYS_AGO = 365


class Command(OrderCommand):
    help = "Deliver a paid or shipped order."

    def add_arguments(self, parser: ArgumentParser) -> None:
        super().add_arguments(parser)
        parser.add_argument(
            "--days-ago",
            type=int,
            default=0,
            choices=range(MAX_DAYS_AGO + 1),
            metavar="N",
            help="date the delivery N days in the past",
        )

    def change_order(self, order: Order, options: dict[str, Any]) -> Order:
        return deliver_order(order, days_ago=options["days_ago"])
