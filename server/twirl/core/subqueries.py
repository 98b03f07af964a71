from django.db.models import Count, OuterRef, QuerySet, Subquery
from django.db.models.functions import Coalesce

ROW_COUNT = Count("pk")


def count_related(rows: QuerySet, parent_field: str, count: Count = ROW_COUNT) -> Coalesce:
    """Return an annotation with `count` over the `rows` whose `parent_field` is the annotated row."""
    groups = rows.filter(**{parent_field: OuterRef("pk")}).order_by().values(parent_field)
    return Coalesce(Subquery(groups.annotate(row_count=count).values("row_count")), 0)
