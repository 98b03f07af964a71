from django.contrib import admin
from django.forms import ModelForm
from django.http import HttpRequest

from twirl.accounts.admin_login import ThrottledAdminLoginForm
from twirl.accounts.models import User
from twirl.accounts.services.sessions import revoke_tokens

admin.site.login_form = ThrottledAdminLoginForm


@admin.register(User)
class UserAdmin(admin.ModelAdmin):
    list_display = ["handle", "display_name", "is_active", "is_staff", "created_at"]
    list_filter = ["is_active", "is_staff"]
    search_fields = ["=handle", "=email"]
    readonly_fields = ["email", "handle", "display_name", "created_at", "deleted_at"]
    fields = [*readonly_fields, "is_active", "is_staff", "groups"]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: User | None = None) -> bool:
        # Account deletion has retention rules that a plain row deletion would bypass.
        return False

    def save_model(self, request: HttpRequest, obj: User, form: ModelForm, change: bool) -> None:
        super().save_model(request, obj, form, change)
        if not obj.is_active:
            revoke_tokens(obj.device_tokens.all())
