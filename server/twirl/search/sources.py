from dataclasses import dataclass
from typing import Any

from django.db.models import QuerySet

from twirl.accounts.models import OnboardingStep, User
from twirl.catalog.models import Product
from twirl.looks.models import Hashtag, Look, LookStatus


@dataclass(frozen=True)
class SearchSource:
    """One searchable table. `rows` has no join, so that its query plan is predictable."""

    rows: QuerySet[Any]
    # An indexed ordering that starts with the rows to prefer when a term is too common to read every match.
    ordering: tuple[str, ...] = ("-created_at",)
    # Handles and hashtags run words together, so they match on any substring. Other text matches on word stems.
    is_compound: bool = False

    def select_sample(self, row_count: int) -> QuerySet[Any]:
        return self.rows.order_by(*self.ordering)[:row_count]


USERS = SearchSource(
    User.objects.filter(is_active=True).exclude(onboarding_step=OnboardingStep.PROFILE), is_compound=True
)
LOOKS = SearchSource(Look.objects.filter(status=LookStatus.PUBLISHED))
PRODUCTS = SearchSource(Product.objects.filter(is_active=True))
HASHTAGS = SearchSource(Hashtag.objects.all(), ordering=("-look_count", "name"), is_compound=True)
