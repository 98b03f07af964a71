"""Expressions that search indexes and search queries share. PostgreSQL uses an index only for an equal expression."""

from django.contrib.postgres.indexes import GinIndex, OpClass
from django.contrib.postgres.search import SearchVector
from django.db.models import Func, TextField, Value
from django.db.models.functions import Concat

TRIGRAM_LENGTH = 3


class SearchText(Func):
    """A text and an optional array of keywords, in lower case, without accents, and with spaces for punctuation."""

    function = "normalize_search_text"
    output_field = TextField()


def join_search_text(first_field: str, second_field: str) -> SearchText:
    return SearchText(Concat(first_field, Value(" "), second_field))


def build_search_vector(text: SearchText) -> SearchVector:
    return SearchVector(text, config="simple")


# Without fastupdate there is no pending list, which every search would have to scan.
def build_full_text_index(text: SearchText, name: str) -> GinIndex:
    return GinIndex(build_search_vector(text), name=name, fastupdate=False)


def build_trigram_index(text: SearchText, name: str) -> GinIndex:
    return GinIndex(OpClass(text, "gin_trgm_ops"), name=name, fastupdate=False)
