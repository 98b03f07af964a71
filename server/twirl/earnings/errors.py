from twirl.core.money import format_price
from twirl.earnings.models import MIN_WITHDRAWAL_MINOR
from twirl.orders.errors import ConflictError


class BelowMinimumError(ConflictError):
    default_code = "below_minimum"
    default_detail = f"The minimum withdrawal is {format_price(MIN_WITHDRAWAL_MINOR)}."


class InsufficientBalanceError(ConflictError):
    default_code = "insufficient_balance"

    def __init__(self, available_minor: int) -> None:
        super().__init__(f"You have {format_price(available_minor)} available.")


class WithdrawalSettledError(ConflictError):
    default_code = "withdrawal_settled"
    default_detail = "This withdrawal has already been paid or rejected."
