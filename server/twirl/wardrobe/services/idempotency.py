from collections.abc import Callable
from typing import TypeVar
from uuid import UUID

from django.db import IntegrityError, transaction
from django.db.models import QuerySet
from django.http import Http404
from psycopg.errors import UniqueViolation

from twirl.core.locks import acquire_transaction_lock
from twirl.core.models import BaseModel

Row = TypeVar("Row", bound=BaseModel)


def lock_wardrobe(user_id: UUID) -> None:
    """Serialise the writes to one user's wardrobe, which several devices and the workers make."""
    acquire_transaction_lock(f"wardrobe:{user_id}")


def create_once(own_rows: QuerySet[Row], row_id: UUID, create_row: Callable[[], object]) -> Row:
    """Return the row of `own_rows` with the client-generated `row_id`, calling `create_row` first if it is absent."""
    if not own_rows.filter(pk=row_id).exists():
        try:
            with transaction.atomic():
                create_row()
        except IntegrityError as error:
            if isinstance(error.__cause__, UniqueViolation):
                # `row_id` is the id of another user's row.
                raise Http404 from error
            raise
    return own_rows.get(pk=row_id)
