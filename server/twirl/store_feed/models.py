from django.db import models

from twirl.catalog.models import Store
from twirl.core.models import BaseModel


class StoreKey(BaseModel):
    """A store's credential for the feed. Deleting the row revokes it."""

    store = models.ForeignKey(Store, models.CASCADE, related_name="keys")
    key_hash = models.CharField(unique=True, editable=False)
    last_characters = models.CharField(editable=False)

    def __str__(self) -> str:
        return f"key ending in {self.last_characters}"
