"""Stock and money stay consistent for any order of events, duplicates and lost messages included."""

import uuid
from contextlib import ExitStack, suppress
from datetime import timedelta

import time_machine
from django.db import transaction
from django.db.models import F, Sum
from django.utils import timezone
from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    initialize,
    invariant,
    multiple,
    rule,
    run_state_machine_as_test,
)

from dev.fake_payments.cards import TEST_CARDS
from twirl.accounts.tests.factories import UserFactory
from twirl.catalog.models import Variant
from twirl.catalog.tests.factories import VariantFactory
from twirl.earnings.models import Commission
from twirl.earnings.selectors import get_balance
from twirl.earnings.services.commissions import release_commissions
from twirl.earnings.services.withdrawals import pay_withdrawal, reject_withdrawal, request_withdrawal
from twirl.earnings.tests.factories import IBAN
from twirl.looks.tests.factories import LookFactory, TagFactory
from twirl.orders.choices import ShipmentStatus
from twirl.orders.errors import ConflictError
from twirl.orders.models import Order, OrderLine, Reservation
from twirl.orders.services.attribution import record_attribution
from twirl.orders.services.cancellation import cancel_order_as_shopper
from twirl.orders.services.cart import set_cart_qty
from twirl.orders.services.checkout import close_checkout, refresh_checkout, start_checkout
from twirl.orders.services.fulfilment import record_shipment_event
from twirl.orders.services.returns import confirm_return, reject_return, request_return
from twirl.orders.tasks import reconcile_checkouts, submit_pending_refunds
from twirl.orders.tests.factories import ADDRESS
from twirl.orders.tests.fake_payments import post_webhook, run_fake_payments
from twirl.wardrobe.models import Garment

INITIAL_STOCK = 8
quantities = st.tuples(st.integers(1, 2), st.integers(0, 2), st.integers(0, 2))


def sum_field(queryset, field):
    return queryset.aggregate(total=Sum(field, default=0))["total"]


class ShopMachine(RuleBasedStateMachine):
    """Runs in one transaction that never commits, so every enqueued task is lost and the periodic ones must recover."""

    checkouts = Bundle("checkouts")
    orders = Bundle("orders")
    withdrawals = Bundle("withdrawals")

    def __init__(self, shoppers, variants, look):
        super().__init__()
        self.shoppers, self.variants, self.look = shoppers, variants, look
        self.resources = ExitStack()
        self.resources.enter_context(transaction.atomic())
        self.resources.callback(transaction.set_rollback, True)
        self.clock = self.resources.enter_context(time_machine.travel(timezone.now()))
        self.payments = self.resources.enter_context(run_fake_payments())

    def open_checkout(self, shopper_index, qtys):
        shopper = self.shoppers[shopper_index]
        for variant, qty in zip(self.variants, qtys, strict=True):
            record_attribution(user=shopper, look=self.look, product_id=variant.product_id)
            set_cart_qty(user=shopper, variant=variant, qty=qty)
        return start_checkout(
            user=shopper,
            address=ADDRESS,
            expected_total_minor=sum(line.variant.product.price_minor * line.qty for line in shopper.cart_lines.all()),
            app_return_url="twirl://payment-return",
            build_absolute_uri=lambda path: f"http://127.0.0.1{path}",
        )

    @initialize(target=orders, line_count=st.integers(1, 2))
    def make_earlier_sales(self, line_count):
        """Start with commission that can be withdrawn and with a return that can be decided."""
        self.complete_purchase(0, (2, 0, 0), is_delivered=True)
        self.advance_clock(15 * 24)
        [order] = self.complete_purchase(1, (2, 1, 0), is_delivered=True)
        self.open_return(order, line_count)
        return order

    @rule(target=checkouts, shopper_index=st.integers(0, 1), qtys=quantities)
    def tap_pay(self, shopper_index, qtys):
        with suppress(ConflictError):
            return self.open_checkout(shopper_index, qtys)
        return multiple()

    @rule(target=orders, started=checkouts, card=st.sampled_from(TEST_CARDS[:2]))
    def submit_card(self, started, card):
        self.payments.submit_card(started.payment_url or "", card)
        return multiple(*started.checkout.orders.order_by("store__name"))

    @rule(target=orders, shopper_index=st.integers(0, 1), qtys=quantities, is_delivered=st.booleans())
    def complete_purchase(self, shopper_index, qtys, is_delivered):
        """A shortcut through the rules above, so that short sequences reach returns and withdrawals too."""
        with suppress(ConflictError):
            started = self.open_checkout(shopper_index, qtys)
            self.payments.submit_card(started.payment_url or "")
            orders = list(close_checkout(checkout=started.checkout).orders.order_by("store__name"))
            for order in orders if is_delivered else []:
                record_shipment_event(order=order, status="delivered")
            return multiple(*orders)
        return multiple()

    @rule(started=checkouts, leave_page=st.sampled_from([close_checkout, refresh_checkout]))
    def return_to_app(self, started, leave_page):
        started.checkout.refresh_from_db()
        leave_page(checkout=started.checkout)

    @rule(index=st.integers(0, 20))
    def deliver_any_webhook(self, index):
        if events := self.payments.events:
            assert post_webhook(events[-1 - index % len(events)]).status_code == 204

    @rule(order=orders, status=st.sampled_from(ShipmentStatus.values))
    def post_shipment_event(self, order, status):
        with suppress(ConflictError):
            record_shipment_event(order=order, status=status)

    @rule(order=orders)
    def cancel_order(self, order):
        with suppress(ConflictError):
            cancel_order_as_shopper(order=order)

    @rule(order=orders, line_count=st.integers(1, 2))
    def open_return(self, order, line_count):
        qty_by_line_id = {line.id: 1 for line in order.lines.all()[:line_count]}
        with suppress(ConflictError):
            request_return(order=order, reason="other", qty_by_line_id=qty_by_line_id)

    @rule(is_accepted=st.booleans())
    def decide_returns(self, is_accepted):
        for order in Order.objects.exclude(returns=None):
            with suppress(ConflictError):
                confirm_return(order=order) if is_accepted else reject_return(order=order, note="Worn")

    @rule(order=orders, line_count=st.integers(1, 2))
    def complete_return(self, order, line_count):
        self.post_shipment_event(order, "delivered")
        self.open_return(order, line_count)
        self.decide_returns(is_accepted=True)

    @rule(hours=st.sampled_from([1, 8 * 24, 15 * 24]))
    def advance_clock(self, hours):
        self.clock.shift(timedelta(hours=hours))
        release_commissions()

    @rule(task=st.sampled_from([reconcile_checkouts, submit_pending_refunds]))
    def run_periodic_task(self, task):
        task()

    @rule(target=withdrawals, amount_minor=st.integers(1999, 6000), key=st.integers(0, 3))
    def open_withdrawal(self, amount_minor, key):
        with suppress(ConflictError):
            return request_withdrawal(
                creator=self.look.author,
                idempotency_key=uuid.UUID(int=key),
                amount_minor=amount_minor,
                holder_name="Inês Costa",
                iban=IBAN,
            )
        return multiple()

    @rule(withdrawal=withdrawals, settle=st.sampled_from([pay_withdrawal, reject_withdrawal]))
    def settle_withdrawal(self, withdrawal, settle):
        with suppress(ConflictError):
            settle(withdrawal=withdrawal)

    @invariant()
    def check_that_no_unit_is_sold_twice(self):
        sold_lines = OrderLine.objects.exclude(order__status__in=["pending_payment", "cancelled"])
        for variant in Variant.objects.all():
            assert variant.stock + sum_field(sold_lines.filter(variant=variant), "qty") == INITIAL_STOCK
            assert sum_field(Reservation.objects.filter(variant=variant), "qty") <= variant.stock

    @invariant()
    def check_that_commission_follows_its_line(self):
        assert not Commission.objects.filter(line__order__paid_at=None).exists()
        for line in OrderLine.objects.exclude(order__paid_at=None).prefetch_related("commissions"):
            commissions = line.commissions.all()
            kept_minor = sum(commission.amount_minor for commission in commissions if commission.status != "reversed")
            assert kept_minor == line.unit_price_minor * line.kept_qty // 10
            assert sum(commission.amount_minor for commission in commissions) == line.total_minor // 10

    @invariant()
    def check_that_available_commission_is_final(self):
        for order in Order.objects.filter(lines__commissions__status="available"):
            assert order.return_deadline < timezone.now()
            assert order.status != "return_requested"

    @invariant()
    def check_that_the_balance_is_not_overdrawn(self):
        assert get_balance(self.look.author).available_minor >= 0

    def teardown(self):
        """Once the periodic tasks have caught up, the payment service holds exactly the price of the kept units."""
        with self.resources:
            self.clock.shift(timedelta(hours=1))
            reconcile_checkouts()
            submit_pending_refunds()

            kept_lines = OrderLine.objects.exclude(order__paid_at=None).filter(refunded_qty__lt=F("qty"))
            kept_minor = sum(line.unit_price_minor * line.kept_qty for line in kept_lines)
            assert self.payments.charged_minor - self.payments.refunded_minor == kept_minor
            assert Garment.objects.count() == kept_lines.exclude(order__delivered_at=None).count()
            assert not Order.objects.filter(status__in=["pending_payment", "returned"]).exists()
            assert not Reservation.objects.exists()


def test_stock_and_balances_stay_consistent_for_any_order_of_events(db):
    coat = VariantFactory(stock=INITIAL_STOCK, product__price_minor=24_999, product__store__name="A")
    scarf = VariantFactory(stock=INITIAL_STOCK, product__price_minor=1995, product__store=coat.product.store)
    boots = VariantFactory(stock=INITIAL_STOCK, product__price_minor=11_901, product__store__name="B")
    look = LookFactory()
    for variant in [coat, scarf, boots]:
        TagFactory(look=look, product=variant.product)
    shoppers = UserFactory.create_batch(2)

    run_state_machine_as_test(
        lambda: ShopMachine(shoppers, [coat, scarf, boots], look),
        settings=settings(
            max_examples=15,
            stateful_step_count=25,
            derandomize=True,
            database=None,
            deadline=None,
            suppress_health_check=[HealthCheck.too_slow, HealthCheck.filter_too_much],
        ),
    )
