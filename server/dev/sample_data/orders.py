"""Orders in each status, commission and withdrawals. The real services run with the clock set back."""

import uuid
from collections.abc import Callable, Iterator
from datetime import timedelta
from itertools import count, cycle
from pathlib import Path

import time_machine
from django.db.models import Exists, F, OuterRef, Q, QuerySet
from django.utils import timezone

from dev.fake_payments.account import generate_id
from dev.purchases import buy_products, deliver_order, reserve_products, ship_order
from dev.sample_data.accounts import get_sample_user
from twirl.accounts.models import NotificationKind, User
from twirl.catalog.models import Gender, Product, Store, Variant
from twirl.catalog.selectors import list_available_products
from twirl.earnings.models import MIN_WITHDRAWAL_MINOR, Withdrawal
from twirl.earnings.selectors import get_balance
from twirl.earnings.services.commissions import release_commissions
from twirl.earnings.services.withdrawals import pay_withdrawal, reject_withdrawal, request_withdrawal
from twirl.looks.models import Look, Tag
from twirl.notifications.models import Notification
from twirl.orders.choices import RefundStatus, ReturnReason, ShipmentStatus
from twirl.orders.models import Order, OrderLine, PendingMail
from twirl.orders.payment_gateway import RefundResult
from twirl.orders.services.cancellation import cancel_order_as_shopper
from twirl.orders.services.fulfilment import record_shipment_event
from twirl.orders.services.refunds import apply_refund_result
from twirl.orders.services.returns import confirm_return, request_return
from vision.labels import Category

Step = Callable[[Order], object]

SAMPLE_IBAN = "PT50000201231234567890154"
CLEARED_COMMISSION_MINOR = 12_000
STEP_INTERVAL = timedelta(hours=21, minutes=38)
UNREAD_NOTIFICATION_AGE = timedelta(days=1)


def load_orders(directory: Path) -> None:
    user = get_sample_user("ines")
    add_earnings(user)
    add_purchases(user)
    PendingMail.objects.all().delete()
    Notification.objects.filter(
        kind__in=[NotificationKind.ORDER, NotificationKind.EARNINGS],
        created_at__lt=timezone.now() - UNREAD_NOTIFICATION_AGE,
    ).update(read_at=F("created_at"))


def add_purchases(user: User) -> None:
    baskets = generate_baskets(user)
    delivery: list[Step] = [ship_order, send_out_for_delivery, deliver_order]
    histories: list[tuple[int, list[Step]]] = [
        (34, delivery),
        (24, [*delivery, return_first_line, accept_return, complete_refund]),
        (17, [cancel_order, complete_refund]),
        (12, [*delivery, return_first_line, accept_return, fail_refund]),
        (8, [*delivery, return_first_line]),
        (5, delivery),
        (2, [ship_order, send_out_for_delivery]),
        (1, []),
    ]
    for days_ago, steps in histories:
        replay_order(user, next(baskets), steps, days_ago=days_ago)
    # Fills the cart too. Like any unpaid order, this one expires.
    reserve_products(user, list(rank_products(user)[:2]))


def add_earnings(creator: User) -> None:
    buyers = cycle(get_sample_user(name) for name in ["noor", "mara", "giulia", "jonas", "marco"])
    tags = Tag.objects.filter(look__author=creator, product__in=list_stocked_products())
    sale_indexes = count()

    def add_sale(steps: list[Step], days_ago: float) -> None:
        tag = tags.order_by("product__sku")[next(sale_indexes) % tags.count()]
        replay_order(next(buyers), [tag.product], steps, days_ago=days_ago, look=tag.look)

    ages_in_days = count(36)
    while get_balance(creator).available_minor < CLEARED_COMMISSION_MINOR:
        add_sale([ship_order, deliver_order], next(ages_in_days))
        release_commissions()
    # These cleared weeks ago, but their notifications carry today's date.
    creator.notifications.filter(kind=NotificationKind.EARNINGS).delete()
    add_sale([cancel_order, complete_refund], 9)
    add_sale([ship_order, deliver_order], 4)
    add_sale([], 0.1)

    with travel_back(days=19):
        reject_withdrawal(withdrawal=withdraw_amount(creator, 4500))
    with travel_back(days=16):
        pay_withdrawal(withdrawal=withdraw_amount(creator, 4500))
    with travel_back(days=1):
        withdraw_amount(creator, MIN_WITHDRAWAL_MINOR)


def replay_order(
    user: User, products: list[Product], steps: list[Step], *, days_ago: float, look: Look | None = None
) -> None:
    with travel_back(days=days_ago) as clock:
        [order] = buy_products(user, products, look=look)
        for apply_step in steps:
            clock.shift(STEP_INTERVAL)
            apply_step(order)


def generate_baskets(user: User) -> Iterator[list[Product]]:
    """Yield one to three products of one store at a time."""
    for store, size in zip(cycle(Store.objects.filter(verified=True).order_by("name")), cycle([2, 2, 1, 1, 1, 2, 3])):
        yield list(rank_products(user).filter(store=store)[:size])


def rank_products(user: User) -> QuerySet[Product]:
    """Return the stocked products, with women's and unisex ones that are new to `user` first."""
    is_owned = Exists(user.garments.filter(product=OuterRef("id")))
    # A delivered accessory would close the only gap in the Missing tab.
    is_unsuitable = Q(gender__in=[Gender.MEN, Gender.KIDS]) | Q(category=Category.ACCESSORY)
    is_ordered = Exists(OrderLine.objects.filter(order__user=user, product=OuterRef("id")))
    products = list_stocked_products().alias(is_unsuitable=is_unsuitable)
    return products.order_by(is_owned, "is_unsuitable", is_ordered, "created_at")


def list_stocked_products() -> QuerySet[Product]:
    return list_available_products().filter(
        Exists(Variant.objects.filter(product=OuterRef("id"), stock__gt=1)), is_drop=False
    )


def travel_back(*, days: float) -> time_machine.travel:
    return time_machine.travel(timezone.now() - timedelta(days=days))


def send_out_for_delivery(order: Order) -> None:
    record_shipment_event(order=order, status=ShipmentStatus.OUT_FOR_DELIVERY)


def cancel_order(order: Order) -> None:
    cancel_order_as_shopper(order=order)


def return_first_line(order: Order) -> None:
    request_return(order=order, reason=ReturnReason.TOO_SMALL, qty_by_line_id={order.lines.all()[0].id: 1})


def accept_return(order: Order) -> None:
    confirm_return(order=order)


def complete_refund(order: Order) -> None:
    apply_refund_result(refund=order.refunds.get(), result=RefundResult(generate_id("re"), RefundStatus.SUCCEEDED))


def fail_refund(order: Order) -> None:
    """Keeps the order `returned` until the refund is retried in the back office."""
    order.refunds.update(status=RefundStatus.FAILED)


def withdraw_amount(creator: User, amount_minor: int) -> Withdrawal:
    return request_withdrawal(
        creator=creator,
        idempotency_key=uuid.uuid4(),
        amount_minor=amount_minor,
        holder_name=creator.display_name,
        iban=SAMPLE_IBAN,
    )
