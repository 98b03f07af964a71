from collections.abc import Iterable
from uuid import UUID

from django.db import transaction
from django.db.models import F

from twirl.accounts.models import User
from twirl.catalog.models import Variant
from twirl.catalog.selectors import list_available_products
from twirl.core.locks import acquire_transaction_lock
from twirl.orders.errors import CartFullError, ProductUnavailableError
from twirl.orders.models import CartLine, OrderLine

# A payment page takes at most 100 lines.
MAX_CART_LINE_COUNT = 50


def lock_cart(user_id: UUID) -> None:
    acquire_transaction_lock(f"cart:{user_id}")


@transaction.atomic
def set_cart_qty(*, user: User, variant: Variant, qty: int) -> None:
    """Set an absolute quantity, so that a replayed edit changes nothing. Zero removes the line.

    Stock is not checked: an edit made offline must survive, and payment checks it anyway.
    """
    lock_cart(user.id)
    line = user.cart_lines.filter(variant=variant)
    if qty == 0:
        line.delete()
    elif not line.update(qty=qty):
        _add_line(user, variant, qty)


def remove_purchased_units(*, user_id: UUID, lines: Iterable[OrderLine]) -> None:
    """Subtract `lines` from the cart. Whatever was added while the payment page was open stays."""
    lock_cart(user_id)
    for line in lines:
        cart_lines = CartLine.objects.filter(user_id=user_id, variant_id=line.variant_id)
        cart_lines.filter(qty__lte=line.qty).delete()
        cart_lines.update(qty=F("qty") - line.qty)


def _add_line(user: User, variant: Variant, qty: int) -> None:
    if not list_available_products().filter(id=variant.product_id).exists():
        raise ProductUnavailableError
    if user.cart_lines.count() >= MAX_CART_LINE_COUNT:
        raise CartFullError
    user.cart_lines.create(variant=variant, qty=qty)
