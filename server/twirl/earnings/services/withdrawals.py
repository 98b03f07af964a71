from uuid import UUID

from django.db import transaction
from django.utils import timezone

from twirl.accounts.models import NotificationKind, User
from twirl.core.locks import acquire_transaction_lock
from twirl.core.money import format_price
from twirl.earnings.bank_accounts import BankAccount, attach_bank_account
from twirl.earnings.errors import BelowMinimumError, InsufficientBalanceError, WithdrawalSettledError
from twirl.earnings.models import MIN_WITHDRAWAL_MINOR, Withdrawal, WithdrawalStatus
from twirl.earnings.selectors import get_balance
from twirl.notifications.services import send_notification


@transaction.atomic
def request_withdrawal(
    *, creator: User, idempotency_key: UUID, amount_minor: int, holder_name: str, iban: str
) -> Withdrawal:
    """Take `amount_minor` from the available balance. A repeated `idempotency_key` returns the first withdrawal."""
    acquire_transaction_lock(f"balance:{creator.id}")
    if existing := creator.withdrawals.filter(idempotency_key=idempotency_key).first():
        return existing
    available_minor = get_balance(creator).available_minor
    if min(amount_minor, available_minor) < MIN_WITHDRAWAL_MINOR:
        raise BelowMinimumError
    if amount_minor > available_minor:
        raise InsufficientBalanceError(available_minor)
    withdrawal = Withdrawal(creator=creator, idempotency_key=idempotency_key, amount_minor=amount_minor)
    attach_bank_account(withdrawal, BankAccount(holder_name, iban))
    withdrawal.save()
    return withdrawal


def pay_withdrawal(*, withdrawal: Withdrawal) -> None:
    """Record that the back office has made the bank transfer."""
    title = f"{format_price(withdrawal.amount_minor)} is on its way"
    _settle_withdrawal(withdrawal.id, WithdrawalStatus.PAID, title=title, body="We've sent it to your bank account.")


def reject_withdrawal(*, withdrawal: Withdrawal) -> None:
    body = f"{format_price(withdrawal.amount_minor)} is back in your balance. Check your bank details and try again."
    _settle_withdrawal(withdrawal.id, WithdrawalStatus.REJECTED, title="We couldn't pay your withdrawal", body=body)


@transaction.atomic
def _settle_withdrawal(withdrawal_id: UUID, status: WithdrawalStatus, *, title: str, body: str) -> None:
    withdrawal = Withdrawal.objects.select_for_update().get(id=withdrawal_id)
    if withdrawal.status != WithdrawalStatus.REQUESTED:
        raise WithdrawalSettledError
    withdrawal.status = status
    withdrawal.settled_at = timezone.now()
    withdrawal.encrypted_bank_account = None
    if withdrawal.creator is None:
        withdrawal.iban_masked = ""
    else:
        send_notification(
            user=withdrawal.creator,
            kind=NotificationKind.EARNINGS,
            idempotency_key=f"withdrawal:{withdrawal.id}",
            title=title,
            body=body,
            link="/earnings",
        )
    withdrawal.save()
