from django.db import models
from django.db.models import Q
from django.utils import timezone

from twirl.core.models import BaseModel, build_choices
from twirl.core.money import CURRENCY
from twirl.core.search_text import (
    build_full_text_index,
    build_search_text_field,
    build_search_vector_field,
    build_trigram_index,
    join_search_text,
)
from twirl.media.models import Media, cascade_to_media
from vision.labels import Category, Colour, Season

PRODUCT_SEARCH_TEXT = join_search_text("title", "brand")


class Gender(models.TextChoices):
    WOMEN = "women"
    MEN = "men"
    UNISEX = "unisex"
    KIDS = "kids"


class ProductSort(models.TextChoices):
    RECOMMENDED = "recommended"
    NEWEST = "newest"
    PRICE_LOW = "price_low"
    PRICE_HIGH = "price_high"


class Store(BaseModel):
    name = models.CharField(max_length=80)
    verified = models.BooleanField(default=False)
    return_days = models.PositiveSmallIntegerField(default=14)
    return_address = models.TextField()

    class Meta:
        constraints = [models.CheckConstraint(condition=Q(return_days__gte=14), name="store_minimum_return_days")]

    def __str__(self) -> str:
        return self.name


class Product(BaseModel):
    store = models.ForeignKey(Store, models.PROTECT, related_name="products")
    sku = models.CharField(max_length=64, help_text="The store's own identifier.")
    title = models.CharField(max_length=120)
    description = models.TextField(blank=True)
    brand = models.CharField(max_length=80)
    category = models.CharField(choices=build_choices(Category))
    gender = models.CharField(choices=Gender)
    season = models.CharField(choices=build_choices(Season))
    colour = models.CharField(choices=build_choices(Colour), null=True, blank=True)
    price_minor = models.PositiveIntegerField()
    previous_price_minor = models.PositiveIntegerField(null=True, editable=False)
    currency = models.CharField(default=CURRENCY, editable=False)
    barcode = models.CharField(max_length=14, blank=True, db_index=True, help_text="GTIN, zero-padded to 14 digits.")
    is_active = models.BooleanField(default=True)
    is_drop = models.BooleanField(default=False)
    drop_starts_at = models.DateTimeField(null=True, blank=True)
    # The first image with its background removed, for tiles and try-on.
    cutout = models.OneToOneField(Media, models.SET_NULL, null=True, editable=False, related_name="+")
    tryon_overrides = models.JSONField(default=dict, blank=True, help_text="Replaces detected garment attributes.")
    search_text = build_search_text_field(PRODUCT_SEARCH_TEXT)
    search_vector = build_search_vector_field(PRODUCT_SEARCH_TEXT)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["store", "sku"], name="product_unique_sku"),
            models.CheckConstraint(
                condition=Q(is_drop=False) | Q(drop_starts_at__isnull=False), name="product_drop_has_start"
            ),
        ]
        indexes = [
            models.Index(fields=["-created_at"], name="product_search_sample"),
            models.Index(fields=["price_minor", "id"], name="product_by_price"),
            models.Index(fields=["brand"], name="product_by_brand"),
            models.Index(fields=["drop_starts_at"], condition=Q(is_drop=True), name="product_drops"),
            build_full_text_index("product_search_words"),
            build_trigram_index("product_search_trigrams"),
        ]

    def __str__(self) -> str:
        return self.title


class ProductImage(BaseModel):
    product = models.ForeignKey(Product, models.CASCADE, related_name="images")
    index = models.PositiveSmallIntegerField()
    source_url = models.URLField(max_length=2000, blank=True)
    # Null until source_url has been downloaded.
    media = models.OneToOneField(Media, models.SET_NULL, null=True, editable=False, related_name="+")
    download_started_at = models.DateTimeField(null=True, editable=False)
    download_error = models.CharField(blank=True, editable=False)

    class Meta:
        ordering = ["index"]
        indexes = [
            models.Index(
                fields=["created_at"], condition=Q(media=None, download_error=""), name="product_image_pending"
            )
        ]

    def __str__(self) -> str:
        return f"image {self.index} of product {self.product_id}"


class Variant(BaseModel):
    product = models.ForeignKey(Product, models.CASCADE, related_name="variants")
    size = models.CharField(max_length=20)
    stock = models.PositiveIntegerField()
    # The sold, unshipped units beyond those that the store last reported. Cancelling them frees no stock.
    shortfall = models.PositiveIntegerField(default=0, editable=False)
    index = models.PositiveSmallIntegerField(default=0, help_text="Display order among the product's sizes.")

    class Meta:
        ordering = ["index"]
        constraints = [models.UniqueConstraint(fields=["product", "size"], name="variant_unique_size")]

    def __str__(self) -> str:
        return self.size


class PastPrice(models.Model):
    product = models.ForeignKey(Product, models.CASCADE, related_name="past_prices")
    price_minor = models.PositiveIntegerField()
    ended_at = models.DateTimeField(default=timezone.now, db_index=True)

    def __str__(self) -> str:
        return f"{self.price_minor} until {self.ended_at}"


cascade_to_media(Product, "cutout")
cascade_to_media(ProductImage, "media")
