import django_filters
from django.db.models import Q, QuerySet, Value

from twirl.catalog.models import Gender, Product
from twirl.core.models import build_choices
from twirl.core.search_text import TRIGRAM_LENGTH, SearchText
from vision.labels import Season


class ProductFilter(django_filters.FilterSet):
    gender = django_filters.ChoiceFilter(choices=Gender.choices, method="filter_gender")
    season = django_filters.ChoiceFilter(choices=build_choices(Season), method="filter_season")
    price_min = django_filters.NumberFilter("price_minor", lookup_expr="gte")
    price_max = django_filters.NumberFilter("price_minor", lookup_expr="lte")
    query = django_filters.CharFilter(method="filter_query", max_length=100)

    class Meta:
        model = Product
        fields = ["category", "colour"]

    def filter_gender(self, products: QuerySet[Product], name: str, gender: str) -> QuerySet[Product]:
        includes_unisex = gender in {Gender.WOMEN, Gender.MEN}
        return products.filter(gender__in=[gender, Gender.UNISEX] if includes_unisex else [gender])

    def filter_season(self, products: QuerySet[Product], name: str, season: str) -> QuerySet[Product]:
        return products.filter(season__in=[season, Season.ALL])

    def filter_query(self, products: QuerySet[Product], name: str, query: str) -> QuerySet[Product]:
        condition = Q(search_text__contains=SearchText(Value(query)))
        if len(query) < TRIGRAM_LENGTH:
            # The trigram index finds so short a text only at the start of a word.
            condition = Q(search_text__startswith=SearchText(Value(query)))
            condition |= Q(search_text__contains=SearchText(Value(f" {query}")))
        return products.filter(condition)
