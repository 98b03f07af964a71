"""Each search applies the viewer's visibility to the candidates, and orders them best first."""

from datetime import timedelta
from uuid import UUID

from django.contrib.postgres.search import TrigramSimilarity, TrigramStrictWordSimilarity
from django.core.cache import cache
from django.db.models import Case, Count, Expression, F, IntegerField, Q, QuerySet, Value, When
from django.db.models.functions import Cast
from django.utils.text import slugify

from twirl.accounts.models import User
from twirl.accounts.profiles import list_users_with_follow_status
from twirl.catalog.models import Product
from twirl.catalog.selectors import list_available_products
from twirl.core.compiled_queries import ID_LIST_TYPE, EqualsAny
from twirl.looks.models import Hashtag, Look
from twirl.looks.selectors import list_visible_looks
from twirl.search.candidates import find_candidate_ids
from twirl.search.sources import HASHTAGS, LOOKS, PRODUCTS, USERS
from twirl.search.terms import parse_terms

# Ranks are integers, because a cursor must reproduce them exactly.
RANK_SCALE = 1000
EXACT_MATCH_RANK = 2**31 - 1
MAX_BRAND_RESULT_COUNT = 60
BRAND_CACHE_TIMEOUT = timedelta(minutes=5)


def search_users(viewer: User, query: str) -> QuerySet[User]:
    terms = parse_terms(query)
    is_exact = Q(handle=query.lower().removeprefix("@"))
    user_ids = find_candidate_ids(USERS, terms, [USERS]).union(USERS.rows.filter(is_exact).values_list("id", flat=True))
    rank = Case(When(is_exact, then=EXACT_MATCH_RANK), default=_build_similarity_rank(terms))
    return (
        list_users_with_follow_status(viewer)
        .filter(_build_id_condition(user_ids))
        .annotate(rank=rank)
        .order_by("-rank", "handle")
    )


def search_looks(viewer: User, query: str) -> QuerySet[Look]:
    # A trigram index of captions is too slow, so rare words are corrected from hashtags and product names.
    look_ids = find_candidate_ids(LOOKS, parse_terms(query), [HASHTAGS, PRODUCTS])
    looks = list_visible_looks(viewer).filter(_build_id_condition(look_ids))
    return looks.only("log_engagement").order_by("-log_engagement", "-created_at", "pk")


def search_products(viewer: User, query: str) -> QuerySet[Product]:
    terms = parse_terms(query)
    products = list_available_products().filter(_build_id_condition(find_candidate_ids(PRODUCTS, terms, [PRODUCTS])))
    return products.annotate(rank=_build_similarity_rank(terms)).order_by("-rank", "-created_at", "pk")


def search_hashtags(viewer: User, query: str) -> QuerySet[Hashtag]:
    exact_name = query.lower().removeprefix("#")
    names = find_candidate_ids(HASHTAGS, parse_terms(query), [HASHTAGS]) | {exact_name}
    rank = Case(When(name=exact_name, then=EXACT_MATCH_RANK), default="look_count")
    return Hashtag.objects.filter(name__in=names).annotate(rank=rank).order_by("-rank", "name")


def search_brands(query: str) -> list[str]:
    """Return the brands on sale whose name contains `query`, those with the most products first."""
    brands = cache.get_or_set("brands", _list_brands, BRAND_CACHE_TIMEOUT.seconds) or []
    slug = _slugify_brand(query)
    return [name for name, brand_slug in brands if slug in brand_slug][:MAX_BRAND_RESULT_COUNT]


def _list_brands() -> list[tuple[str, str]]:
    brands = list_available_products().values("brand").annotate(product_count=Count("id"))
    names = brands.order_by("-product_count", "brand").values_list("brand", flat=True)
    return [(name, _slugify_brand(name)) for name in names]


def _slugify_brand(name: str) -> str:
    # A name in a non-Latin script has an empty slug.
    return slugify(name) or name.casefold()


def _build_id_condition(ids: set[UUID]) -> EqualsAny:
    """Pass `ids` as one array. With `id__in`, each is prepared as a parameter of its own."""
    return EqualsAny(F("id"), Value(list(ids), ID_LIST_TYPE))


def _build_similarity_rank(terms: list[str]) -> Expression:
    """Rank whole-word matches first, and among them the shorter texts."""
    phrase = " ".join(terms)
    similarity = TrigramStrictWordSimilarity(phrase, "search_text") + TrigramSimilarity("search_text", phrase)
    return Cast(similarity * RANK_SCALE, IntegerField())
