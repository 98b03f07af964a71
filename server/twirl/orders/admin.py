"""Orders are accounting records: the back office reads them, and changes them only through the services."""

from collections.abc import Callable
from typing import Any

from django.contrib import admin, messages
from django.db.models import QuerySet
from django.http import HttpRequest

from twirl.core.admin import ReadOnlyAdmin
from twirl.core.money import format_price
from twirl.orders.addresses import format_address
from twirl.orders.choices import RefundStatus
from twirl.orders.errors import ConflictError
from twirl.orders.models import Order, OrderLine, OrderReturn, Refund, TrackingEvent
from twirl.orders.services.cancellation import cancel_order_as_store
from twirl.orders.services.refunds import retry_refund
from twirl.orders.services.returns import confirm_return


@admin.display(description="amount", ordering="amount_minor")
def format_amount(record: Any) -> str:
    return format_price(record.amount_minor)


class RecordAdmin(ReadOnlyAdmin):
    """An action that declares the `operate` permission requires the model's change permission."""

    def has_operate_permission(self, request: HttpRequest) -> bool:
        return request.user.has_perm(f"{self.opts.app_label}.change_{self.opts.model_name}")

    def apply_service(
        self, request: HttpRequest, records: QuerySet, service: Callable[[Any], object], *, outcome: str
    ) -> None:
        """Call `service` on each record, and log and report `outcome` or the reason for a refusal."""
        for record in records:
            try:
                service(record)
            except ConflictError as error:
                self.message_user(request, f"{record}: {error.detail}", messages.ERROR)
            else:
                self.log_change(request, record, outcome)
                self.message_user(request, f"{record}: {outcome}")


class RecordInline(admin.TabularInline):
    def has_view_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        # Part of the parent's read-only page, whose own permission applies.
        return True


class OrderLineInline(RecordInline):
    model = OrderLine
    fields = readonly_fields = ("title", "size", "qty", "format_total", "refunded_qty")

    @admin.display(description="total")
    def format_total(self, line: OrderLine) -> str:
        return format_price(line.total_minor)


class TrackingEventInline(RecordInline):
    model = TrackingEvent
    fields = readonly_fields = ("at", "status", "note")


class OrderReturnInline(RecordInline):
    model = OrderReturn
    fields = readonly_fields = ("created_at", "status", "reason", "format_items")

    @admin.display(description="items")
    def format_items(self, order_return: OrderReturn) -> str:
        return ", ".join(map(str, order_return.items.all()))


@admin.register(Order)
class OrderAdmin(RecordAdmin):
    list_display = ["number", "store", "user", "status", "format_total", "paid_at"]
    list_filter = ["status", "store"]
    list_select_related = ["store", "user"]
    search_fields = ["=number", "=user__email", "=checkout__payment_ref"]
    ordering = ["-created_at"]
    fields = readonly_fields = (
        "number",
        "store",
        "user",
        "status",
        "format_total",
        "get_payment_ref",
        "format_delivery_address",
        "carrier",
        "tracking_number",
        "paid_at",
        "delivered_at",
        "return_days",
    )
    inlines = [OrderLineInline, TrackingEventInline, OrderReturnInline]
    actions = ["cancel_orders", "confirm_returns"]

    @admin.display(description="total", ordering="total_minor")
    def format_total(self, order: Order) -> str:
        return format_price(order.total_minor)

    @admin.display(description="payment")
    def get_payment_ref(self, order: Order) -> str:
        return order.checkout.payment_ref

    @admin.display(description="address")
    def format_delivery_address(self, order: Order) -> str:
        return format_address(order.address, separator=", ")

    @admin.action(description="Cancel and refund selected orders", permissions=["operate"])
    def cancel_orders(self, request: HttpRequest, orders: QuerySet[Order]) -> None:
        note = "The store couldn't send this order"
        self.apply_service(
            request, orders, lambda order: cancel_order_as_store(order=order, note=note), outcome="Cancelled."
        )

    @admin.action(description="Confirm and refund selected orders' returns", permissions=["operate"])
    def confirm_returns(self, request: HttpRequest, orders: QuerySet[Order]) -> None:
        self.apply_service(request, orders, lambda order: confirm_return(order=order), outcome="Return confirmed.")


@admin.register(Refund)
class RefundAdmin(RecordAdmin):
    list_display = ["order", format_amount, "status", "attempt_number", "payment_ref", "created_at"]
    list_filter = ["status"]
    search_fields = ["=order__number", "=payment_ref"]
    ordering = ["-created_at"]
    actions = ["retry_refunds"]

    @admin.action(description="Retry selected failed refunds", permissions=["operate"])
    def retry_refunds(self, request: HttpRequest, refunds: QuerySet[Refund]) -> None:
        failed_refunds = refunds.filter(status=RefundStatus.FAILED)
        self.apply_service(request, failed_refunds, lambda refund: retry_refund(refund=refund), outcome="Retried.")
