from dataclasses import dataclass

from django.db.models import Q, QuerySet, Sum

from twirl.accounts.models import User
from twirl.earnings.models import Commission, CommissionStatus, WithdrawalStatus


@dataclass(frozen=True)
class Balance:
    pending_minor: int
    available_minor: int
    withdrawn_minor: int


def get_balance(creator: User) -> Balance:
    """Sum the creator's records. No balance is stored, so none can disagree with them."""
    withdrawals = creator.withdrawals.exclude(status=WithdrawalStatus.REJECTED)
    withdrawn_minor = withdrawals.aggregate(total=Sum("amount_minor", default=0))["total"]
    earned = creator.commissions.aggregate(
        pending=Sum("amount_minor", filter=Q(status=CommissionStatus.PENDING), default=0),
        available=Sum("amount_minor", filter=Q(status=CommissionStatus.AVAILABLE), default=0),
    )
    return Balance(earned["pending"], earned["available"] - withdrawn_minor, withdrawn_minor)


def list_commissions(creator: User) -> QuerySet[Commission]:
    return creator.commissions.select_related("line__order", "line__product")
