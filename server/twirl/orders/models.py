from datetime import datetime, timedelta

from django.db import models
from django.db.models import F, Q
from django.utils import timezone
from django.utils.crypto import get_random_string

from twirl.accounts.models import User
from twirl.catalog.models import Product, Store, Variant
from twirl.core.models import BaseModel
from twirl.looks.models import Look
from twirl.orders.choices import (
    CheckoutStatus,
    OrderStatus,
    RefundStatus,
    ReturnReason,
    ReturnStatus,
    TrackingStatus,
)

MAX_LINE_QTY = 10
MAX_NOTE_LENGTH = 200
# No vowels, and none of the characters that are misread as one another.
ORDER_NUMBER_ALPHABET = "23456789CDFGHJKMNPQRTVWXY"
ORDER_NUMBER_LENGTH = 8


def generate_order_number() -> str:
    return get_random_string(ORDER_NUMBER_LENGTH, ORDER_NUMBER_ALPHABET)


class CartLine(BaseModel):
    user = models.ForeignKey(User, models.CASCADE, related_name="cart_lines", db_index=False)
    variant = models.ForeignKey(Variant, models.CASCADE, related_name="+")
    qty = models.PositiveSmallIntegerField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "variant"], name="cart_line_unique"),
            models.CheckConstraint(condition=Q(qty__range=(1, MAX_LINE_QTY)), name="cart_line_qty_range"),
        ]

    def __str__(self) -> str:
        return f"{self.qty} of variant {self.variant_id}"


class Attribution(BaseModel):
    """The last look through which a user opened a product."""

    user = models.ForeignKey(User, models.CASCADE, related_name="attributions", db_index=False)
    product = models.ForeignKey(Product, models.CASCADE, related_name="+")
    look = models.ForeignKey(Look, models.CASCADE, related_name="+")
    opened_at = models.DateTimeField(db_index=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "product"], name="attribution_unique")]

    def __str__(self) -> str:
        return f"product {self.product_id} opened from look {self.look_id}"


class Checkout(BaseModel):
    """One attempt to pay for a cart: one payment page, and one order per store."""

    user = models.ForeignKey(User, models.SET_NULL, null=True, related_name="checkouts")
    status = models.CharField(choices=CheckoutStatus, default=CheckoutStatus.OPEN)
    total_minor = models.PositiveIntegerField()
    app_return_url = models.CharField(help_text="Where the browser goes when the payment page is done.")
    session_id = models.CharField(blank=True, help_text="Empty while the page's URL has been given to nobody.")
    payment_ref = models.CharField(blank=True, help_text="The PaymentIntent that was charged.")
    decline_message = models.CharField(blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user"], condition=Q(status="open"), name="checkout_one_open_per_user")
        ]

    def __str__(self) -> str:
        return f"checkout {self.id}"


class Reservation(BaseModel):
    """Units that other shoppers cannot buy while a checkout is open."""

    checkout = models.ForeignKey(Checkout, models.CASCADE, related_name="reservations", db_index=False)
    variant = models.ForeignKey(Variant, models.PROTECT, related_name="+")
    qty = models.PositiveSmallIntegerField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["checkout", "variant"], name="reservation_unique")]

    def __str__(self) -> str:
        return f"{self.qty} of variant {self.variant_id}"


class Order(BaseModel):
    """One store's part of a checkout. Only `state_machine.transition_order` changes `status`."""

    number = models.CharField(unique=True, default=generate_order_number)
    checkout = models.ForeignKey(Checkout, models.CASCADE, related_name="orders")
    user = models.ForeignKey(User, models.SET_NULL, null=True, related_name="orders", db_index=False)
    store = models.ForeignKey(Store, models.PROTECT, related_name="orders", db_index=False)
    status = models.CharField(choices=OrderStatus, default=OrderStatus.PENDING_PAYMENT)
    total_minor = models.PositiveIntegerField()
    address = models.JSONField(null=True, help_text="Null once the order is anonymised.")
    return_days = models.PositiveSmallIntegerField(help_text="The store's terms at the time of purchase.")
    carrier = models.CharField(max_length=60, blank=True)
    tracking_number = models.CharField(max_length=60, blank=True)
    tracking_url = models.URLField(max_length=500, blank=True)
    paid_at = models.DateTimeField(null=True)
    delivered_at = models.DateTimeField(null=True)
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        indexes = [
            models.Index(fields=["user", "-created_at"], name="order_by_user"),
            models.Index(fields=["store", "updated_at"], name="order_by_store"),
        ]

    def __str__(self) -> str:
        return self.number

    @property
    def return_deadline(self) -> datetime | None:
        return self.delivered_at + timedelta(days=self.return_days) if self.delivered_at else None

    @property
    def is_return_window_open(self) -> bool:
        return self.return_deadline is not None and timezone.now() <= self.return_deadline


class Refund(BaseModel):
    """Money that is owed to the shopper. The row exists before the payment service is called."""

    order = models.ForeignKey(Order, models.PROTECT, related_name="refunds")
    amount_minor = models.PositiveIntegerField()
    status = models.CharField(choices=RefundStatus, default=RefundStatus.PENDING)
    attempt_number = models.PositiveSmallIntegerField(default=1, help_text="Rises when a failed refund is retried.")
    payment_ref = models.CharField(blank=True, db_index=True)

    class Meta:
        ordering = ["created_at"]
        indexes = [models.Index(fields=["created_at"], condition=Q(status="pending"), name="refund_pending")]

    def __str__(self) -> str:
        return f"refund {self.id}"


class OrderLine(BaseModel):
    """Title, size and price are copies, so later changes to the catalogue do not alter an order."""

    order = models.ForeignKey(Order, models.CASCADE, related_name="lines")
    product = models.ForeignKey(Product, models.PROTECT, related_name="+")
    variant = models.ForeignKey(Variant, models.PROTECT, related_name="+")
    title = models.CharField()
    size = models.CharField()
    qty = models.PositiveSmallIntegerField()
    unit_price_minor = models.PositiveIntegerField()
    # Below qty when the store lowered its stock while the payment page was open.
    deducted_qty = models.PositiveSmallIntegerField(default=0, help_text="The units that payment took from stock.")
    attributed_look = models.ForeignKey(Look, models.SET_NULL, null=True, related_name="+")
    # The sum of the line's RefundItem rows.
    refunded_qty = models.PositiveSmallIntegerField(default=0)

    class Meta:
        ordering = ["created_at", "id"]
        constraints = [models.CheckConstraint(condition=Q(refunded_qty__lte=F("qty")), name="order_line_refund_limit")]

    def __str__(self) -> str:
        return self.title

    @property
    def total_minor(self) -> int:
        return self.unit_price_minor * self.qty

    @property
    def kept_qty(self) -> int:
        return self.qty - self.refunded_qty


class TrackingEvent(BaseModel):
    order = models.ForeignKey(Order, models.CASCADE, related_name="tracking_events")
    at = models.DateTimeField()
    status = models.CharField(choices=TrackingStatus)
    note = models.CharField(max_length=MAX_NOTE_LENGTH, blank=True)

    class Meta:
        ordering = ["at", "created_at"]

    def __str__(self) -> str:
        return self.get_status_display()


class OrderReturn(BaseModel):
    order = models.ForeignKey(Order, models.CASCADE, related_name="returns")
    reason = models.CharField(choices=ReturnReason)
    status = models.CharField(choices=ReturnStatus, default=ReturnStatus.REQUESTED)

    class Meta:
        ordering = ["created_at"]
        constraints = [
            models.UniqueConstraint(fields=["order"], condition=Q(status="requested"), name="return_one_open_per_order")
        ]

    def __str__(self) -> str:
        return f"return {self.id}"


class LineItem(BaseModel):
    """Some or all units of an order line."""

    line = models.ForeignKey(OrderLine, models.PROTECT, related_name="+")
    qty = models.PositiveSmallIntegerField()

    class Meta:
        abstract = True
        ordering = ["created_at", "id"]

    def __str__(self) -> str:
        return f"{self.qty} of {self.line}"


class ReturnItem(LineItem):
    order_return = models.ForeignKey(OrderReturn, models.CASCADE, related_name="items")


class RefundItem(LineItem):
    refund = models.ForeignKey(Refund, models.CASCADE, related_name="items")


class PendingMail(BaseModel):
    """A mail that the SMTP server has not accepted yet."""

    user = models.ForeignKey(User, models.CASCADE, related_name="+")
    subject = models.CharField()
    body = models.TextField()

    def __str__(self) -> str:
        return self.subject
