from argparse import ArgumentParser
from typing import Any

from django.core.management import BaseCommand, CommandError
from django.db import transaction

from twirl.orders.errors import InvalidTransitionError
from twirl.orders.models import Order


class OrderCommand(BaseCommand):
    """A command that acts as the store of one order."""

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("number", type=str.upper, help="the order number that the app shows")

    def change_order(self, order: Order, options: dict[str, Any]) -> Order:
        raise NotImplementedError

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        order = Order.objects.filter(number=options["number"]).first()
        if order is None:
            raise CommandError(f"no order has number={options['number']}")
        try:
            order = self.change_order(order, options)
        except InvalidTransitionError as error:
            raise CommandError(f"order {order.number} has status={order.status}: {error.detail}") from error
        self.stdout.write(f"order {order.number} has status={order.status}")
