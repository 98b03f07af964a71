from django.contrib import admin
from django.forms import ModelForm
from django.http import HttpRequest

from twirl.store_feed.keys import issue_key
from twirl.store_feed.models import StoreKey


@admin.register(StoreKey)
class StoreKeyAdmin(admin.ModelAdmin):
    list_display = ["last_characters", "store", "created_at"]
    list_filter = ["store"]

    def has_change_permission(self, request: HttpRequest, obj: StoreKey | None = None) -> bool:
        return False

    def save_model(self, request: HttpRequest, obj: StoreKey, form: ModelForm, change: bool) -> None:
        self.message_user(request, f"Copy this key now, because it is not shown again: {issue_key(obj)}")
