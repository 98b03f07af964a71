from pathlib import Path

from django.template import Context, Engine

from dev.fake_payments.account import Resource
from dev.fake_payments.cards import TEST_CARDS
from twirl.core.money import format_price

TEMPLATE_ENGINE = Engine(dirs=[str(Path(__file__).parent)])


def render_card_page(session: Resource, *, decline_message: str = "") -> str:
    items = session.get("line_items", {}).get("data", [])
    values = {
        "session": session,
        "items": [item | {"price": format_price(item["amount_total"])} for item in items],
        "total": format_price(session.get("amount_total", 0)),
        "cards": TEST_CARDS,
        "decline_message": decline_message,
    }
    return TEMPLATE_ENGINE.get_template("card_page.html").render(Context(values, use_l10n=False))
