from django.contrib import admin
from django.forms import ModelForm
from django.http import HttpRequest

from twirl.catalog.models import Product, Store, Variant
from twirl.catalog.prices import record_price_changes
from twirl.catalog.signals import product_tryon_input_changed


@admin.register(Store)
class StoreAdmin(admin.ModelAdmin):
    list_display = ["name", "verified", "return_days"]
    list_editable = ["verified"]
    search_fields = ["name"]


class VariantInline(admin.TabularInline):
    model = Variant
    extra = 0
    can_delete = False
    show_change_link = True

    def has_change_permission(self, request: HttpRequest, obj: Product | None = None) -> bool:
        # Saving the product's form must not overwrite stock that was sold while the form was open.
        return False


@admin.register(Variant)
class VariantAdmin(admin.ModelAdmin):
    list_display = fields = ("product", "size", "stock")
    readonly_fields = ["product", "size"]
    search_fields = ["product__title", "=product__sku"]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False


@admin.register(Product)
class ProductAdmin(admin.ModelAdmin):
    list_display = ["title", "store", "sku", "price_minor", "is_active", "is_drop"]
    list_filter = ["store", "category", "is_active", "is_drop"]
    search_fields = ["title", "=sku"]
    # The store feed validates and normalises these.
    readonly_fields = ["barcode", "tryon_overrides"]
    inlines = [VariantInline]

    def save_model(self, request: HttpRequest, obj: Product, form: ModelForm, change: bool) -> None:
        super().save_model(request, obj, form, change)
        if change and "price_minor" in form.changed_data:
            record_price_changes({obj.id: form.initial["price_minor"]})
        if change and "category" in form.changed_data:
            product_tryon_input_changed.send(Product, product_id=obj.id)
