from datetime import UTC, datetime
from typing import Any

from django.core.exceptions import ValidationError
from django_filters import IsoDateTimeFilter
from django_filters.fields import IsoDateTimeField


class UtcDateTimeField(IsoDateTimeField):
    def to_python(self, value: Any) -> datetime | None:
        timestamp = super().to_python(value)
        try:
            return timestamp and timestamp.astimezone(UTC)
        except OverflowError as error:
            raise ValidationError(self.error_messages["invalid"], code="invalid") from error


class UtcDateTimeFilter(IsoDateTimeFilter):
    """ISO 8601 allows a UTC offset of up to 23:59, but PostgreSQL rejects one above 15:59."""

    field_class = UtcDateTimeField
