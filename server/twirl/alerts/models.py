from django.db import models
from django.db.models import Q

from twirl.accounts.models import User
from twirl.catalog.models import Product, Variant
from twirl.core.models import BaseModel


class AlertKind(models.TextChoices):
    PRICE_DROP = "price_drop"
    BACK_IN_STOCK = "back_in_stock"
    DROP = "drop"


class Alert(BaseModel):
    user = models.ForeignKey(User, models.CASCADE, related_name="alerts")
    kind = models.CharField(choices=AlertKind)
    product = models.ForeignKey(Product, models.CASCADE, related_name="+")
    # The size of a back-in-stock alert. Null means any size.
    variant = models.ForeignKey(Variant, models.CASCADE, null=True, related_name="+")
    active = models.BooleanField(default=False)
    # Both are set each time the alert is enabled.
    enabled_at = models.DateTimeField(null=True)
    baseline_price_minor = models.PositiveIntegerField(default=0)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["user", "product", "kind", "variant"], nulls_distinct=False, name="alert_unique"
            )
        ]
        indexes = [models.Index(fields=["kind", "product"], condition=Q(active=True), name="alert_active")]

    def __str__(self) -> str:
        return f"{self.kind} alert {self.id}"
