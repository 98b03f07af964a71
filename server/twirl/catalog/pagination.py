from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from rest_framework.exceptions import NotFound
from rest_framework.pagination import Cursor

from twirl.accounts.authentication import UserRequest
from twirl.catalog.models import Product, ProductSort
from twirl.catalog.recommendations import list_recommended_ids
from twirl.catalog.selectors import ORDERING_BY_SORT
from twirl.core.pagination import CursorPagination

FIRST_PAGE_CURSOR = Cursor(offset=0, reverse=False, position=None)


class ProductPagination(CursorPagination):
    """Finds a recommended page's products tier by tier, so that the catalogue is not sorted for each request."""

    def paginate_queryset(self, queryset: QuerySet, request: Any, view: Any = None) -> list[Any] | None:
        if list(queryset.query.order_by) == ORDERING_BY_SORT[ProductSort.RECOMMENDED]:
            queryset = queryset.filter(id__in=self._list_page_ids(queryset, request))
        return super().paginate_queryset(queryset, request, view)

    def _list_page_ids(self, products: QuerySet[Product], request: UserRequest) -> list[UUID]:
        cursor = self.decode_cursor(request) or FIRST_PAGE_CURSOR
        # The row after the page tells whether there is a next one.
        limit = cursor.offset + (self.get_page_size(request) or 0) + 1
        try:
            key = datetime.fromisoformat(str(cursor.position)).astimezone(UTC) if cursor.position else None
            return list_recommended_ids(products, request.user, below_key=key, limit=limit)
        except (OverflowError, ValueError) as error:
            raise NotFound(self.invalid_cursor_message) from error
