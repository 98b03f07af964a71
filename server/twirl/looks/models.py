from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q

from twirl.accounts.models import Style, User, Visibility
from twirl.catalog.models import Product
from twirl.core.models import BaseModel
from twirl.core.search_text import (
    SearchText,
    build_full_text_index,
    build_search_text_field,
    build_search_vector_field,
    build_trigram_index,
)
from twirl.looks.engagement import NO_ENGAGEMENT
from twirl.media.models import Media, MediaType, cascade_to_media
from twirl.wardrobe.models import Garment

MAX_CAPTION_LENGTH = 1000
MAX_COMMENT_LENGTH = 500
MAX_HASHTAG_LENGTH = 30
LOOK_SEARCH_TEXT = SearchText("caption", "hashtags")
HASHTAG_SEARCH_TEXT = SearchText("name")
# The fields of Look that a like or a try-on changes.
ENGAGEMENT_FIELDS = frozenset(["like_count", "try_on_count", "log_engagement"])


class Occasion(models.TextChoices):
    EVERYDAY = "everyday"
    WORK = "work"
    WEEKEND = "weekend"
    DATE = "date"
    PARTY = "party"
    WEDDING = "wedding"
    HOLIDAY = "holiday"
    WORKOUT = "workout"


class PriceBand(models.TextChoices):
    UNDER_50 = "under_50"
    FROM_50_TO_100 = "from_50_to_100"
    FROM_100_TO_200 = "from_100_to_200"
    OVER_200 = "over_200"


class LookStatus(models.TextChoices):
    """Only the author sees a look that is not published."""

    PENDING = "pending"  # Awaits transcoding or the content check.
    PUBLISHED = "published"
    REJECTED = "rejected"  # Flagged by the content check.
    FAILED = "failed"  # The video could not be transcoded.
    HIDDEN = "hidden"  # Hidden by a moderator.


class Look(BaseModel):
    """Change a look with `save()`, not `update()`: a post_save receiver rewrites its feed entries."""

    author = models.ForeignKey(User, models.CASCADE, related_name="looks", db_index=False)
    caption = models.CharField(max_length=MAX_CAPTION_LENGTH, blank=True)
    hashtags = ArrayField(models.CharField(max_length=MAX_HASHTAG_LENGTH), default=list, blank=True)
    occasion = models.CharField(choices=Occasion, null=True, blank=True)
    style = models.CharField(choices=Style, null=True, blank=True)
    visibility = models.CharField(choices=Visibility, default=Visibility.PUBLIC)
    status = models.CharField(choices=LookStatus, default=LookStatus.PENDING)
    media_type = models.CharField(choices=MediaType, default=MediaType.PHOTO)
    like_count = models.PositiveIntegerField(default=0, editable=False)
    try_on_count = models.PositiveIntegerField(default=0, editable=False)
    log_engagement = models.FloatField(default=NO_ENGAGEMENT, editable=False)
    search_vector = build_search_vector_field(LOOK_SEARCH_TEXT)

    class Meta:
        indexes = [
            models.Index(fields=["author", "-created_at"], name="look_by_author"),
            models.Index(fields=["created_at"], condition=Q(status="pending"), name="look_pending"),
            models.Index(fields=["-created_at"], name="look_search_sample"),
            build_full_text_index("look_search_words"),
        ]

    def __str__(self) -> str:
        return f"look {self.id}"


class LookMedia(BaseModel):
    look = models.ForeignKey(Look, models.CASCADE, related_name="media_items", db_index=False)
    index = models.PositiveSmallIntegerField()
    media = models.OneToOneField(Media, models.RESTRICT, related_name="+")

    class Meta:
        ordering = ["index"]
        verbose_name_plural = "look media"
        constraints = [models.UniqueConstraint(fields=["look", "index"], name="look_media_unique_index")]

    def __str__(self) -> str:
        return f"media {self.index} of look {self.look_id}"


class Tag(BaseModel):
    look = models.ForeignKey(Look, models.CASCADE, related_name="tags")
    media_index = models.PositiveSmallIntegerField(default=0)
    x = models.FloatField(help_text="Fraction of the media's width, from the left.")
    y = models.FloatField(help_text="Fraction of the media's height, from the top.")
    product = models.ForeignKey(Product, models.CASCADE, related_name="tags")
    garment = models.ForeignKey(Garment, models.SET_NULL, null=True, blank=True, related_name="+")
    is_similar = models.BooleanField(default=False, help_text="The product only resembles the garment worn.")

    class Meta:
        ordering = ["media_index", "y"]
        constraints = [models.CheckConstraint(condition=Q(x__range=(0, 1), y__range=(0, 1)), name="tag_within_media")]

    def __str__(self) -> str:
        return f"tag of product {self.product_id}"


class Like(BaseModel):
    look = models.ForeignKey(Look, models.CASCADE, related_name="likes")
    user = models.ForeignKey(User, models.CASCADE, related_name="likes", db_index=False)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "look"], name="like_unique")]

    def __str__(self) -> str:
        return f"{self.user_id} likes {self.look_id}"


class BaseComment(BaseModel):
    """A comment on any target. A subclass adds the foreign key to its target."""

    author = models.ForeignKey(User, models.CASCADE, related_name="+")
    body = models.CharField(max_length=MAX_COMMENT_LENGTH)
    is_edited = models.BooleanField(default=False)
    is_hidden = models.BooleanField(default=False, help_text="Hidden by a moderator.")

    class Meta:
        abstract = True

    def __str__(self) -> str:
        return f"comment {self.id}"


class LookComment(BaseComment):
    look = models.ForeignKey(Look, models.CASCADE, related_name="comments", db_index=False)

    class Meta:
        indexes = [models.Index(fields=["look", "-created_at"], name="look_comment_by_look")]


class Hashtag(models.Model):
    """A hashtag in public use. The row exists only while `look_count` is positive."""

    name = models.CharField(max_length=MAX_HASHTAG_LENGTH, primary_key=True)
    look_count = models.IntegerField(default=0, help_text="The number of public looks that carry it.")
    search_text = build_search_text_field(HASHTAG_SEARCH_TEXT)
    search_vector = build_search_vector_field(HASHTAG_SEARCH_TEXT)

    class Meta:
        indexes = [
            models.Index(fields=["-look_count", "name"], name="hashtag_by_look_count"),
            build_full_text_index("hashtag_search_words"),
            build_trigram_index("hashtag_search_trigrams"),
        ]

    def __str__(self) -> str:
        return f"#{self.name}"


# At the end of an index, these let PostgreSQL apply the remaining filters without reading the table.
FILTER_COLUMNS = ["occasion", *(f"has_price_{band}" for band in PriceBand.values)]


def _build_feed_index(name: str, *ordering: str) -> models.Index:
    return models.Index(fields=["hashtag", "style", *ordering, *FILTER_COLUMNS], condition=Q(is_public=True), name=name)


class FeedEntry(models.Model):
    """A published look's sort and filter keys: one row with an empty `hashtag`, and one for each of its hashtags."""

    look = models.ForeignKey(Look, models.CASCADE, related_name="feed_entries")
    author = models.ForeignKey(User, models.CASCADE, related_name="+", db_index=False)
    is_public = models.BooleanField()
    hashtag = models.CharField(blank=True)
    style = models.CharField(blank=True)
    occasion = models.CharField(blank=True)
    has_price_under_50 = models.BooleanField(default=False)
    has_price_from_50_to_100 = models.BooleanField(default=False)
    has_price_from_100_to_200 = models.BooleanField(default=False)
    has_price_over_200 = models.BooleanField(default=False)
    brands = ArrayField(models.CharField(), default=list)
    prices_minor = ArrayField(models.PositiveIntegerField(), default=list)
    log_engagement = models.FloatField()
    try_on_count = models.PositiveIntegerField()
    created_at = models.DateTimeField()

    class Meta:
        verbose_name_plural = "feed entries"
        indexes = [
            _build_feed_index("feed_entry_trending", "-log_engagement", "-created_at"),
            _build_feed_index("feed_entry_newest", "-created_at"),
            _build_feed_index("feed_entry_most_tried_on", "-try_on_count", "-created_at"),
            models.Index(
                fields=["author", "hashtag", "log_engagement", "created_at", "try_on_count", "style", *FILTER_COLUMNS],
                include=["id", "look"],
                name="feed_entry_by_author",
            ),
        ]

    def __str__(self) -> str:
        return f"feed entry of look {self.look_id}"


cascade_to_media(LookMedia, "media")
