from django.db.models import TextChoices
from rest_framework import serializers

MIN_QUERY_LENGTH = 2
MAX_QUERY_LENGTH = 100


class SearchType(TextChoices):
    USERS = "users"
    LOOKS = "looks"
    PRODUCTS = "products"
    HASHTAGS = "hashtags"


class SearchQuerySerializer(serializers.Serializer):
    query = serializers.CharField(
        min_length=MIN_QUERY_LENGTH,
        max_length=MAX_QUERY_LENGTH,
        error_messages={"min_length": f"Type at least {MIN_QUERY_LENGTH} characters."},
    )
    type = serializers.ChoiceField(SearchType.choices)


class BrandQuerySerializer(serializers.Serializer):
    query = serializers.CharField(max_length=MAX_QUERY_LENGTH, allow_blank=True, default="")


class BrandListSerializer(serializers.Serializer):
    brands = serializers.ListField(child=serializers.CharField())
