"""Amounts are integer cents in one currency, VAT and delivery included."""

CURRENCY = "EUR"


def format_price(amount_minor: int) -> str:
    return f"€{amount_minor / 100:,.2f}"
