import logging
from collections.abc import Callable
from typing import Any

from django.core.management.base import BaseCommand, CommandError
from django.db.models import QuerySet

from twirl.catalog.selectors import list_available_products
from twirl.tryon.models import Avatar, AvatarStatus
from twirl.tryon.selectors import list_analyzable_garments
from twirl.tryon.services.analyses import (
    precompute_avatar_analysis,
    precompute_product_analysis,
    precompute_wardrobe_analysis,
)

logger = logging.getLogger(__name__)


class Command(BaseCommand):
    help = (
        "Compute every missing or outdated try-on analysis in this process: avatars, products, then wardrobe "
        "garments, newest first. It is safe to interrupt and repeat."
    )

    def handle(self, **options: Any) -> None:
        failure_count = (
            analyze_rows(Avatar.objects.filter(status=AvatarStatus.READY), precompute_avatar_analysis)
            + analyze_rows(list_available_products(), precompute_product_analysis)
            + analyze_rows(list_analyzable_garments(), precompute_wardrobe_analysis)
        )
        if failure_count:
            raise CommandError(f"{failure_count} analyses failed; the log has their ids and tracebacks")


def analyze_rows(rows: QuerySet[Any], precompute_analysis: Callable[[Any], None]) -> int:
    """Return the number of failures. Each row is read when its turn comes, because a run can take hours."""
    failure_count = 0
    for row_id in rows.order_by("-created_at").values_list("id", flat=True):
        try:
            if row := rows.filter(id=row_id).first():
                precompute_analysis(row)
        except Exception:
            logger.exception("analysis of %s %s failed", rows.model.__name__, row_id)
            failure_count += 1
    return failure_count
