"""The columns that searches read. PostgreSQL generates them, so no write has to maintain them."""

from django.contrib.postgres.indexes import GinIndex
from django.contrib.postgres.search import SearchVector, SearchVectorField
from django.db.models import Func, GeneratedField, TextField, Value
from django.db.models.functions import Concat

TRIGRAM_LENGTH = 3


class SearchText(Func):
    """A text and an optional array of keywords, in lower case, without accents, and with spaces for punctuation."""

    function = "normalize_search_text"
    output_field = TextField()


def join_search_text(first_field: str, second_field: str) -> SearchText:
    return SearchText(Concat(first_field, Value(" "), second_field))


def build_search_text_field(text: SearchText) -> GeneratedField:
    return GeneratedField(expression=text, output_field=TextField(), db_persist=True)


def build_search_vector_field(text: SearchText) -> GeneratedField:
    vector = SearchVector(text, config="simple")
    return GeneratedField(expression=vector, output_field=SearchVectorField(), db_persist=True)


# Without fastupdate there is no pending list, which every search would have to scan.
def build_full_text_index(name: str) -> GinIndex:
    return GinIndex(fields=["search_vector"], name=name, fastupdate=False)


def build_trigram_index(name: str) -> GinIndex:
    return GinIndex(fields=["search_text"], opclasses=["gin_trgm_ops"], name=name, fastupdate=False)
