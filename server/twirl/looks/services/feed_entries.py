"""Maintenance of FeedEntry and Hashtag, which are derived from looks, their authors and their tagged products."""

from collections import Counter
from collections.abc import Iterable
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db import transaction
from django.db.models import Exists, OuterRef, Q, QuerySet

from twirl.accounts.models import User, Visibility
from twirl.core.locks import acquire_transaction_lock
from twirl.looks.models import FeedEntry, Hashtag, Look, LookStatus, PriceBand, Tag
from twirl.looks.selectors import filter_public_looks, list_available_tags

PRICE_BAND_CONDITIONS = {
    PriceBand.UNDER_50: Q(product__price_minor__lt=5_000),
    PriceBand.FROM_50_TO_100: Q(product__price_minor__gte=5_000, product__price_minor__lt=10_000),
    PriceBand.FROM_100_TO_200: Q(product__price_minor__gte=10_000, product__price_minor__lte=20_000),
    PriceBand.OVER_200: Q(product__price_minor__gt=20_000),
}


@transaction.atomic
def rebuild_feed_entries(*, look: Look) -> None:
    _lock_author_entries(look.author_id)
    previous_counts = _count_public_hashtags(look.feed_entries.all())
    look.feed_entries.all().delete()
    if look.status == LookStatus.PUBLISHED and look.visibility != Visibility.PRIVATE:
        _create_entries(look)
    _update_hashtag_counts(previous_counts, _count_public_hashtags(look.feed_entries.all()))


@transaction.atomic
def delete_feed_entries(*, look: Look) -> None:
    _lock_author_entries(look.author_id)
    _update_hashtag_counts(_count_public_hashtags(look.feed_entries.all()), Counter())
    look.feed_entries.all().delete()


def update_entry_engagement(*, look: Look) -> None:
    look.feed_entries.update(log_engagement=look.log_engagement, try_on_count=look.try_on_count)


@transaction.atomic
def update_entry_visibility(*, author: User) -> None:
    """Apply a change of `author`'s profile visibility or active state."""
    _lock_author_entries(author.id)
    entries = FeedEntry.objects.filter(author=author)
    if not entries.exists():
        return
    previous_counts = _count_public_hashtags(entries)
    public_looks = filter_public_looks(author.looks.all())
    entries.filter(is_public=True).exclude(look__in=public_looks).update(is_public=False)
    entries.filter(is_public=False, look__in=public_looks).update(is_public=True)
    _update_hashtag_counts(previous_counts, _count_public_hashtags(entries))


def update_entry_products(*, product_ids: Iterable[UUID]) -> None:
    """Apply a change of the price, brand or availability of products to the looks that tag them."""
    look_ids = Tag.objects.filter(product_id__in=product_ids).values("look_id")
    _copy_product_columns(FeedEntry.objects.filter(look_id__in=look_ids))


def _lock_author_entries(author_id: UUID) -> None:
    """Prevent a look's publication from racing a change of its author's visibility."""
    acquire_transaction_lock(f"feed-entries:{author_id}")


def _create_entries(look: Look) -> None:
    is_public = filter_public_looks(Look.objects.filter(id=look.id)).exists()
    FeedEntry.objects.bulk_create(
        FeedEntry(
            look=look,
            author_id=look.author_id,
            is_public=is_public,
            hashtag=hashtag,
            style=look.style or "",
            occasion=look.occasion or "",
            log_engagement=look.log_engagement,
            try_on_count=look.try_on_count,
            created_at=look.created_at,
        )
        for hashtag in ["", *look.hashtags]
    )
    _copy_product_columns(look.feed_entries.all())


def _copy_product_columns(entries: QuerySet[FeedEntry]) -> None:
    tags = list_available_tags().filter(look_id=OuterRef("look_id")).order_by()
    entries.update(
        brands=ArraySubquery(tags.values("product__brand")),
        prices_minor=ArraySubquery(tags.values("product__price_minor")),
        **{f"has_price_{band}": Exists(tags.filter(condition)) for band, condition in PRICE_BAND_CONDITIONS.items()},
    )


def _count_public_hashtags(entries: QuerySet[FeedEntry]) -> Counter[str]:
    return Counter(entries.filter(is_public=True).exclude(hashtag="").values_list("hashtag", flat=True))


def _update_hashtag_counts(previous_counts: Counter[str], current_counts: Counter[str]) -> None:
    changed_names = (previous_counts - current_counts) | (current_counts - previous_counts)
    # Locking in name order prevents a deadlock between two looks that share hashtags.
    for name in sorted(changed_names):
        hashtag, _ = Hashtag.objects.select_for_update().get_or_create(name=name)
        hashtag.look_count += current_counts[name] - previous_counts[name]
        if hashtag.look_count > 0:
            hashtag.save()
        else:
            hashtag.delete()
