"""Conversion of the user's text to full-text queries."""

from functools import reduce
from operator import and_, or_

from django.contrib.postgres.search import SearchQuery
from django.db import connection

MAX_TERM_COUNT = 6

# The words that each term may be a typo of.
Corrections = dict[str, list[str]]


def parse_terms(text: str) -> list[str]:
    """Split `text` into words, normalised by the function that the indexes use. No term has a quote or a backslash."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT normalize_search_text(%s)", [text])
        return cursor.fetchone()[0].split()[:MAX_TERM_COUNT]


def build_search_query(
    terms: list[str], corrections: Corrections, *, use_prefixes: bool, use_stems: bool
) -> SearchQuery:
    """Require every term: as a word, as its prefix or stem, or as one of its `corrections`."""
    term_queries = []
    for term in terms:
        # A one-letter prefix would read most of the index.
        pattern = f"'{term}':*" if use_prefixes and len(term) > 1 else f"'{term}'"
        patterns = [pattern, *(f"'{word}'" for word in corrections.get(term, []))]
        alternatives = [SearchQuery(" | ".join(patterns), config="simple", search_type="raw")]
        if use_stems:
            alternatives.append(SearchQuery(term, config="english"))
        term_queries.append(reduce(or_, alternatives))
    return reduce(and_, term_queries)


def list_corrections(term: str, vocabulary: set[str]) -> list[str]:
    if term in vocabulary:
        return []
    # One edit of a word of three or more letters leaves its first or its last letter in place.
    words = [word for word in vocabulary if word[0] == term[0] or word[-1] == term[-1]]
    return sorted(word for word in words if is_within_one_edit(term, word))


def is_within_one_edit(first: str, second: str) -> bool:
    """Return whether at most one substitution, deletion, insertion or transposition turns `first` into `second`."""
    if abs(len(first) - len(second)) > 1:
        return False
    while first and second.startswith(first[0]):
        first, second = first[1:], second[1:]
    transposed = first[1:2] + first[:1] + first[2:]
    return first[1:] == second[1:] or first[1:] == second or first == second[1:] or transposed == second
