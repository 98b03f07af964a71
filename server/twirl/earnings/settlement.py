"""What Twirl owes a store, as a ledger. A refund is its own row, so an exported period never changes afterwards."""

import csv
import io
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal

from django.db.models import F, Sum
from django.db.models.functions import Coalesce

from twirl.catalog.models import Store
from twirl.orders.models import OrderLine, RefundItem

COLUMNS = ["date", "type", "order", "sku", "title", "size", "qty", "amount_eur", "commission_eur", "payable_eur"]
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "\n")


@dataclass(frozen=True)
class LedgerEntry:
    at: datetime
    type: str
    line: OrderLine
    qty: int
    amount_minor: int
    commission_minor: int


def list_ledger_entries(store: Store, *, start_date: date, end_date: date) -> list[LedgerEntry]:
    """Return the sales and refunds from `start_date` to `end_date` inclusive, in UTC, oldest first."""
    period = (start_date, end_date)
    return sorted(_list_sales(store, period) + _list_refunds(store, period), key=lambda entry: entry.at)


def build_settlement_csv(store: Store, *, start_date: date, end_date: date) -> str:
    entries = list_ledger_entries(store, start_date=start_date, end_date=end_date)
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow(COLUMNS)
    for entry in entries:
        line = entry.line
        item = [_escape_formula(text) for text in [line.product.sku, line.title, line.size]]
        amounts = _format_amounts(entry.amount_minor, entry.commission_minor)
        writer.writerow([entry.at.date(), entry.type, line.order.number, *item, entry.qty, *amounts])
    totals = _format_amounts(
        sum(entry.amount_minor for entry in entries), sum(entry.commission_minor for entry in entries)
    )
    writer.writerow(["", "total", "", "", "", "", "", *totals])
    return output.getvalue()


def _list_sales(store: Store, period: tuple[date, date]) -> list[LedgerEntry]:
    lines = OrderLine.objects.filter(order__store=store, order__paid_at__date__range=period).annotate(
        paid_at=F("order__paid_at"), commission_minor=Sum("commissions__amount_minor", default=0)
    )
    return [
        LedgerEntry(line.paid_at, "sale", line, line.qty, line.total_minor, line.commission_minor)
        for line in lines.select_related("order", "product")
    ]


def _list_refunds(store: Store, period: tuple[date, date]) -> list[LedgerEntry]:
    items = RefundItem.objects.filter(line__order__store=store, refund__created_at__date__range=period).annotate(
        total_minor=F("line__unit_price_minor") * F("qty"), commission_minor=Coalesce("commission__amount_minor", 0)
    )
    return [
        LedgerEntry(item.refund.created_at, "refund", item.line, item.qty, -item.total_minor, -item.commission_minor)
        for item in items.select_related("refund", "line__order", "line__product")
    ]


def _format_amounts(amount_minor: int, commission_minor: int) -> list[Decimal]:
    return [Decimal(minor).scaleb(-2) for minor in [amount_minor, commission_minor, amount_minor - commission_minor]]


def _escape_formula(text: str) -> str:
    return f"'{text}" if text.startswith(FORMULA_PREFIXES) else text
