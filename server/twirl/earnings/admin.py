from datetime import date

from django import forms
from django.contrib import admin, messages
from django.contrib.admin.helpers import ActionForm
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.utils import timezone
from django.utils.text import slugify
from stdnum import iban

from twirl.earnings.bank_accounts import read_bank_account
from twirl.earnings.models import Commission, StoreSettlement, Withdrawal
from twirl.earnings.services.withdrawals import pay_withdrawal, reject_withdrawal
from twirl.earnings.settlement import build_settlement_csv
from twirl.orders.admin import RecordAdmin, format_amount


@admin.register(Commission)
class CommissionAdmin(RecordAdmin):
    list_display = ["created_at", "creator", "line__order", "line", format_amount, "status"]
    list_filter = ["status"]
    list_select_related = ["creator", "line__order"]
    search_fields = ["=creator__handle", "=line__order__number"]
    ordering = ["-created_at"]


@admin.register(Withdrawal)
class WithdrawalAdmin(RecordAdmin):
    list_display = ["created_at", "creator", format_amount, "iban_masked", "status", "settled_at"]
    list_filter = ["status"]
    list_select_related = ["creator"]
    search_fields = ["=creator__handle", "=creator__email"]
    ordering = ["-created_at"]
    actions = ["pay_withdrawals", "reject_withdrawals"]

    def get_fields(self, request: HttpRequest, obj: Withdrawal | None = None) -> tuple[str, ...]:
        """Only staff who can pay a withdrawal see its full bank account."""
        account_field = "format_bank_account" if self.has_operate_permission(request) else "iban_masked"
        return ("creator", account_field, "status", "created_at", "settled_at")

    def get_readonly_fields(self, request: HttpRequest, obj: Withdrawal | None = None) -> tuple[str, ...]:
        return self.get_fields(request, obj)

    @admin.display(description="bank account")
    def format_bank_account(self, withdrawal: Withdrawal) -> str:
        account = read_bank_account(withdrawal)
        return f"{account.holder_name}, {iban.format(account.iban)}" if account else withdrawal.iban_masked

    @admin.action(description="Mark selected withdrawals as paid", permissions=["operate"])
    def pay_withdrawals(self, request: HttpRequest, withdrawals: QuerySet[Withdrawal]) -> None:
        self.apply_service(request, withdrawals, lambda record: pay_withdrawal(withdrawal=record), outcome="Paid.")

    @admin.action(description="Reject selected withdrawals", permissions=["operate"])
    def reject_withdrawals(self, request: HttpRequest, withdrawals: QuerySet[Withdrawal]) -> None:
        self.apply_service(
            request, withdrawals, lambda record: reject_withdrawal(withdrawal=record), outcome="Rejected."
        )


class PeriodForm(forms.Form):
    start_date = forms.DateField(label="From", required=False, widget=forms.DateInput({"type": "date"}))
    end_date = forms.DateField(label="To", required=False, widget=forms.DateInput({"type": "date"}))


class PeriodActionForm(PeriodForm, ActionForm):
    pass


@admin.register(StoreSettlement)
class StoreSettlementAdmin(RecordAdmin):
    list_display = ["name", "verified"]
    list_display_links = None
    search_fields = ["name"]
    ordering = ["name"]
    action_form = PeriodActionForm
    actions = ["export_settlement"]

    @admin.action(description="Export the selected store's settlement as CSV", permissions=["view"])
    def export_settlement(self, request: HttpRequest, stores: QuerySet[StoreSettlement]) -> HttpResponse | None:
        period = PeriodForm(request.POST)
        if len(stores) != 1 or not period.is_valid():
            self.message_user(request, "Select one store and a valid period.", messages.ERROR)
            return None
        end_date = period.cleaned_data["end_date"] or timezone.localdate()
        content = build_settlement_csv(
            stores[0], start_date=period.cleaned_data["start_date"] or date.min, end_date=end_date
        )
        # Spreadsheets need the byte-order mark to recognise UTF-8.
        response = HttpResponse(content.encode("utf-8-sig"), content_type="text/csv; charset=utf-8")
        response["Content-Disposition"] = f'attachment; filename="settlement-{slugify(stores[0].name)}-{end_date}.csv"'
        return response
