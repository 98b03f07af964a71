import unicodedata
from typing import Any

from rest_framework import serializers

from twirl.looks.models import MAX_HASHTAG_LENGTH, Hashtag


class HashtagField(serializers.CharField):
    """A hashtag's name: lower case, without the leading #."""

    default_error_messages = {
        "invalid_hashtag": "A hashtag can only have letters, numbers and underscores.",
        "max_length": "A hashtag can have up to {max_length} characters.",
    }

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_HASHTAG_LENGTH, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        name = unicodedata.normalize("NFKC", super().to_internal_value(data)).lower().removeprefix("#")
        # Unicode categories: letters, combining marks, numbers and connector punctuation.
        if not name or not all(unicodedata.category(character).startswith(("L", "M", "N", "Pc")) for character in name):
            self.fail("invalid_hashtag")
        return name


class HashtagSerializer(serializers.ModelSerializer):
    class Meta:
        model = Hashtag
        fields = ["name", "look_count"]


class HashtagQuerySerializer(serializers.Serializer):
    prefix = HashtagField(required=False)
