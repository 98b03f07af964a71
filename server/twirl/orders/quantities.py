"""The units of an order that a mail, a return or a refund concerns."""

from collections.abc import Iterable

from twirl.orders.models import LineItem, Order, OrderLine

QtyByLine = dict[OrderLine, int]


def get_kept_quantities(order: Order) -> QtyByLine:
    """Return the units that have not been refunded."""
    return {line: line.kept_qty for line in order.lines.all() if line.kept_qty}


def get_item_quantities(items: Iterable[LineItem]) -> QtyByLine:
    return {item.line: item.qty for item in items}


def compute_total_minor(quantities: QtyByLine) -> int:
    return sum(line.unit_price_minor * qty for line, qty in quantities.items())
