import uuid

from rest_framework import serializers
from stdnum import iban

from twirl.catalog.serializers import ProductSummarySerializer
from twirl.earnings.models import MIN_WITHDRAWAL_MINOR, Commission, Withdrawal
from twirl.earnings.selectors import Balance
from twirl.orders.serializers.checkout import SingleLineField

# The limit of a SEPA credit transfer's name field.
MAX_HOLDER_NAME_LENGTH = 70
MAX_WITHDRAWAL_MINOR = 100_000_000


class BalanceSerializer(serializers.Serializer):
    pending_minor = serializers.IntegerField()
    available_minor = serializers.IntegerField()
    withdrawn_minor = serializers.IntegerField(help_text="Requested and paid withdrawals.")
    min_withdrawal_minor = serializers.SerializerMethodField()

    def get_min_withdrawal_minor(self, balance: Balance) -> int:
        return MIN_WITHDRAWAL_MINOR


class CommissionSerializer(serializers.ModelSerializer):
    # A creator learns what was sold, never to whom.
    product = ProductSummarySerializer(source="line.product")
    sale_minor = serializers.IntegerField()
    available_at = serializers.DateTimeField(
        source="line.order.return_deadline", allow_null=True, help_text="Null until the order is delivered."
    )
    order_id = serializers.UUIDField(source="line.order_id")
    look_id = serializers.UUIDField(allow_null=True)

    class Meta:
        model = Commission
        fields = [
            "id",
            "order_id",
            "look_id",
            "product",
            "sale_minor",
            "amount_minor",
            "status",
            "available_at",
            "created_at",
        ]


class WithdrawalSerializer(serializers.ModelSerializer):
    class Meta:
        model = Withdrawal
        fields = ["id", "amount_minor", "iban_masked", "status", "created_at", "settled_at"]


class NewWithdrawalSerializer(serializers.Serializer):
    idempotency_key = serializers.UUIDField(default=uuid.uuid4, help_text="Repeat it to retry a request safely.")
    amount_minor = serializers.IntegerField(min_value=0, max_value=MAX_WITHDRAWAL_MINOR)
    holder_name = SingleLineField(max_length=MAX_HOLDER_NAME_LENGTH)
    iban = SingleLineField(max_length=80, help_text="In any case and spacing.")

    def validate_iban(self, value: str) -> str:
        # National checks rely on bank lists that age, and would refuse a new bank's accounts.
        if not value.isascii() or not iban.is_valid(value, check_country=False):
            raise serializers.ValidationError("That IBAN isn't valid. Check it for typos.")
        return iban.compact(value)
