from typing import Any

from django.db.models.signals import pre_delete
from django.dispatch import receiver

from twirl.accounts.models import User
from twirl.earnings.models import WithdrawalStatus
from twirl.earnings.services.commissions import create_commissions, reverse_commissions
from twirl.orders.models import Order, Refund
from twirl.orders.signals import order_paid, refund_created


@receiver(order_paid)
def handle_order_paid(order: Order, **kwargs: Any) -> None:
    create_commissions(order=order)


@receiver(refund_created)
def handle_refund_created(refund: Refund, **kwargs: Any) -> None:
    reverse_commissions(refund=refund)


@receiver(pre_delete, sender=User)
def anonymize_withdrawals(instance: User, **kwargs: Any) -> None:
    """A requested withdrawal is still owed, so it keeps its bank account until it is settled."""
    instance.withdrawals.exclude(status=WithdrawalStatus.REQUESTED).update(iban_masked="")
