import uuid
from enum import StrEnum

from django.db import models
from django.utils import timezone


class BaseModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        abstract = True


def build_choices(enum_class: type[StrEnum]) -> list[tuple[str, str]]:
    """Return field choices for one of vision's enums, which cannot derive from Django's TextChoices."""
    return [(member.value, member.value.replace("_", " ").capitalize()) for member in enum_class]
