from django.contrib import admin
from django.http import HttpRequest

from twirl.accounts.models import User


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
