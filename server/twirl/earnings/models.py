from django.db import models
from django.db.models import Q

from twirl.accounts.models import User
from twirl.catalog.models import Store
from twirl.core.models import BaseModel
from twirl.core.money import format_price
from twirl.looks.models import Look
from twirl.orders.models import OrderLine, RefundItem

MIN_WITHDRAWAL_MINOR = 2000


class CommissionStatus(models.TextChoices):
    PENDING = "pending"
    AVAILABLE = "available"
    REVERSED = "reversed"


class WithdrawalStatus(models.TextChoices):
    REQUESTED = "requested"
    PAID = "paid"
    REJECTED = "rejected"


class Commission(BaseModel):
    """The commission on `qty` units of a line. A line has one row for its kept units, and one per refund."""

    creator = models.ForeignKey(User, models.SET_NULL, null=True, related_name="commissions", db_index=False)
    line = models.ForeignKey(OrderLine, models.PROTECT, related_name="commissions")
    qty = models.PositiveSmallIntegerField(default=1)
    refund_item = models.OneToOneField(RefundItem, models.PROTECT, null=True, related_name="commission")
    look = models.ForeignKey(Look, models.SET_NULL, null=True, related_name="+")
    amount_minor = models.PositiveIntegerField()
    status = models.CharField(choices=CommissionStatus, default=CommissionStatus.PENDING)

    class Meta:
        indexes = [
            models.Index(fields=["creator", "-created_at"], name="commission_by_creator"),
            models.Index(fields=["created_at"], condition=Q(status="pending"), name="commission_pending"),
        ]
        constraints = [
            models.UniqueConstraint(fields=["line"], condition=~Q(status="reversed"), name="commission_one_per_line")
        ]

    def __str__(self) -> str:
        return f"commission of {format_price(self.amount_minor)}"

    @property
    def sale_minor(self) -> int:
        return self.line.unit_price_minor * self.qty


class Withdrawal(BaseModel):
    creator = models.ForeignKey(User, models.SET_NULL, null=True, related_name="withdrawals", db_index=False)
    idempotency_key = models.UUIDField()
    amount_minor = models.PositiveIntegerField()
    iban_masked = models.CharField("IBAN", blank=True)
    # The holder's name and the IBAN. They are erased when the withdrawal is paid or rejected.
    encrypted_bank_account = models.BinaryField(null=True)
    status = models.CharField(choices=WithdrawalStatus, default=WithdrawalStatus.REQUESTED)
    settled_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["creator", "idempotency_key"], name="withdrawal_unique_key"),
            models.CheckConstraint(condition=Q(amount_minor__gte=MIN_WITHDRAWAL_MINOR), name="withdrawal_minimum"),
        ]

    def __str__(self) -> str:
        return f"withdrawal of {format_price(self.amount_minor)}"

    @property
    def encryption_context(self) -> str:
        return f"withdrawal:{self.id}"


class StoreSettlement(Store):
    """Gives the settlement export its own page and permission in the back office."""

    class Meta:
        proxy = True
