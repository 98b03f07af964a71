"""Opening and closing payment pages. These call the payment service, so they run outside any transaction."""

from collections.abc import Callable
from dataclasses import dataclass

from twirl.accounts.models import User
from twirl.orders import payment_gateway
from twirl.orders.choices import CheckoutStatus
from twirl.orders.errors import CheckoutInProgressError, PaymentServiceError
from twirl.orders.models import Checkout
from twirl.orders.services.payments import apply_payment_session, expire_unpublished_checkout
from twirl.orders.services.reservations import reserve_cart


@dataclass(frozen=True)
class StartedCheckout:
    checkout: Checkout
    # None when `checkout` is the previous attempt, which turned out to be paid.
    payment_url: str | None


def start_checkout(
    *,
    user: User,
    address: dict[str, str],
    expected_total_minor: int,
    app_return_url: str,
    build_absolute_uri: Callable[[str], str],
) -> StartedCheckout:
    """Expire the user's previous attempt, reserve the cart, and open a payment page for it."""
    previous_checkout = user.checkouts.filter(status=CheckoutStatus.OPEN).first()
    if previous_checkout and close_checkout(checkout=previous_checkout).status == CheckoutStatus.PAID:
        return StartedCheckout(previous_checkout, payment_url=None)

    checkout = reserve_cart(
        user=user, address=address, expected_total_minor=expected_total_minor, app_return_url=app_return_url
    )
    try:
        session = payment_gateway.create_session(
            checkout, email=user.email, return_page_url=build_absolute_uri(f"/checkout/{checkout.id}/return")
        )
    except PaymentServiceError:
        expire_unpublished_checkout(checkout_id=checkout.id)
        raise
    # A concurrent attempt may have released this one's reservations. Its URL must then reach nobody.
    if not Checkout.objects.filter(id=checkout.id, status=CheckoutStatus.OPEN).update(session_id=session.id):
        raise CheckoutInProgressError
    return StartedCheckout(checkout, session.url)


def close_checkout(*, checkout: Checkout) -> Checkout:
    """Expire the payment page, then release its reservations. The result is `paid` if the shopper paid first."""
    checkout = expire_unpublished_checkout(checkout_id=checkout.id)
    if checkout.status != CheckoutStatus.OPEN:
        return checkout
    return apply_payment_session(checkout_id=checkout.id, session=payment_gateway.expire_session(checkout.session_id))


def refresh_checkout(*, checkout: Checkout) -> Checkout:
    """Apply the payment page's current state, in case its webhook is late or lost."""
    if checkout.status != CheckoutStatus.OPEN or not checkout.session_id:
        return checkout
    return apply_payment_session(checkout_id=checkout.id, session=payment_gateway.fetch_session(checkout.session_id))
