from typing import Any

from rest_framework import serializers

from twirl.accounts.models import Style
from twirl.feed.models import FeedSort
from twirl.feed.pages import FeedCursor
from twirl.looks.models import Occasion, PriceBand
from twirl.looks.serializers.cards import LookCardSerializer
from twirl.looks.serializers.hashtags import HashtagField

DEFAULT_PAGE_SIZE = 12
MAX_PAGE_SIZE = 100


class FeedCursorField(serializers.RegexField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(r"^[0-9a-f]{32}-[0-9]{1,7}$", **kwargs)

    def to_representation(self, value: Any) -> str:
        return f"{value.ranking_id}-{value.offset}"


class FeedQuerySerializer(serializers.Serializer):
    sort = serializers.ChoiceField(FeedSort.choices, default=FeedSort.FOR_YOU.value)
    style = serializers.ChoiceField(Style.choices, required=False)  # type: ignore[assignment]  # Shadows Field.style.
    price_band = serializers.ChoiceField(PriceBand.choices, required=False)
    hashtag = HashtagField(required=False)
    occasion = serializers.ChoiceField(Occasion.choices, required=False)
    cursor = FeedCursorField(required=False, help_text="Continues the ranking that returned it, with its filters.")
    limit = serializers.IntegerField(min_value=1, max_value=MAX_PAGE_SIZE, default=DEFAULT_PAGE_SIZE)

    def validate_cursor(self, cursor: str) -> FeedCursor:
        ranking_id, offset = cursor.split("-")
        return FeedCursor(ranking_id, int(offset))


class FeedPageSerializer(serializers.Serializer):
    results = LookCardSerializer(many=True)
    next_cursor = FeedCursorField(allow_null=True)
