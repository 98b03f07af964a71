from dataclasses import dataclass
from typing import Any

from django.db.models import QuerySet

from twirl.accounts.models import USER_SEARCH_TEXT, OnboardingStep, User
from twirl.catalog.models import PRODUCT_SEARCH_TEXT, Product
from twirl.core.search_text import SearchText, build_search_vector
from twirl.looks.models import HASHTAG_SEARCH_TEXT, LOOK_SEARCH_TEXT, Hashtag, Look, LookStatus


@dataclass(frozen=True)
class SearchSource:
    """One searchable table. `rows` has no join, so that its query plan is predictable."""

    rows: QuerySet[Any]
    text: SearchText
    # An indexed ordering that starts with the rows to prefer when a term is too common to read every match.
    ordering: tuple[str, ...] = ("-created_at",)
    # Handles and hashtags run words together, so they match on any substring. Other text matches on word stems.
    is_compound: bool = False

    def select_rows(self) -> QuerySet[Any]:
        return self.rows.annotate(search_text=self.text).alias(search_vector=build_search_vector(self.text))


USERS = SearchSource(
    User.objects.filter(is_active=True).exclude(onboarding_step=OnboardingStep.PROFILE),
    USER_SEARCH_TEXT,
    is_compound=True,
)
LOOKS = SearchSource(Look.objects.filter(status=LookStatus.PUBLISHED), LOOK_SEARCH_TEXT)
PRODUCTS = SearchSource(Product.objects.filter(is_active=True), PRODUCT_SEARCH_TEXT)
HASHTAGS = SearchSource(Hashtag.objects.all(), HASHTAG_SEARCH_TEXT, ordering=("-look_count", "name"), is_compound=True)
