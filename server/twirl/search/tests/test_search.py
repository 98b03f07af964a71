import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from twirl.accounts.tests.factories import BlockFactory, FollowFactory, UserFactory
from twirl.catalog.tests.factories import ProductFactory
from twirl.core.tests.clients import count_queries
from twirl.looks.models import Hashtag
from twirl.looks.tests.factories import LookFactory

LABEL_FIELDS = {"users": "handle", "looks": "caption", "products": "title", "hashtags": "name"}


@pytest.fixture
def search_labels(api_client):
    def search_labels(search_type, query):
        results = api_client.get("/search", {"type": search_type, "query": query}).json()["results"]
        return [result[LABEL_FIELDS[search_type]] for result in results]

    return search_labels


@pytest.fixture
def one_row_sample(monkeypatch):
    """Leaves every row but the newest to the indexes, as in a large table."""
    monkeypatch.setattr("twirl.search.candidates.SAMPLE_ROW_COUNT", 1)
    monkeypatch.setattr("twirl.search.candidates.VOCABULARY_ROW_COUNT", 1)


@pytest.mark.parametrize("query", ["in", "@Ines.Wears", "wears", "INÊS", "ines costa", "cotsa", "ears"])
def test_user_is_found_by_handle_or_name(search_labels, query):
    UserFactory(handle="ines.wears", display_name="Inês Costa")

    assert search_labels("users", query) == ["ines.wears"]


@pytest.mark.parametrize("query", ["bik", "JACKETS", "jacket leather", "jaket", "jakcet", "leather jackrt", "elan"])
def test_product_is_found_by_title_or_brand(search_labels, query):
    ProductFactory(title="Leather biker jacket", brand="Élan")
    ProductFactory(title="Wool coat")

    assert search_labels("products", query) == ["Leather biker jacket"]


@pytest.mark.parametrize("query", ["cafe", "lisb", "lisbno", "#layers", "café, in Lisbon!"])
def test_look_is_found_by_caption_or_hashtag(search_labels, query):
    LookFactory(caption="Café morning in Lisbon", hashtags=["layers"])
    LookFactory(caption="Office")

    assert search_labels("looks", query) == ["Café morning in Lisbon"]


@pytest.mark.parametrize("query", ["#st", "style", "street style", "stretstyle"])
def test_hashtag_is_found_by_any_part(search_labels, query):
    LookFactory(hashtags=["streetstyle", "boho"])

    assert search_labels("hashtags", query) == ["streetstyle"]


def test_typo_outside_the_sample_is_corrected_from_the_trigram_index(search_labels, one_row_sample):
    LookFactory(caption="Softest cashmere")
    LookFactory(caption="Office")
    ProductFactory(title="Cashmere jumper")

    assert search_labels("looks", "cashmire") == ["Softest cashmere"]


def test_correct_word_is_not_treated_as_a_typo(search_labels):
    ProductFactory(title="Linen shirt")
    ProductFactory(title="Linen skirt")

    assert search_labels("products", "shirt") == ["Linen shirt"]


def test_whole_word_ranks_above_a_prefix(search_labels):
    ProductFactory(title="Long wool coat")
    ProductFactory(title="Coated jeans")

    assert search_labels("products", "coat") == ["Long wool coat", "Coated jeans"]


def test_exact_handle_ranks_first_when_the_term_is_common(search_labels, one_row_sample, monkeypatch):
    monkeypatch.setattr("twirl.search.candidates.SUFFICIENT_MATCH_COUNT", 1)
    for handle in ["mara", "mara.b", "mara.c"]:
        UserFactory(handle=handle)

    assert search_labels("users", "@mara") == ["mara", "mara.c"]


def test_common_term_yields_its_newest_matches(search_labels, monkeypatch):
    monkeypatch.setattr("twirl.search.candidates.SUFFICIENT_MATCH_COUNT", 2)
    monkeypatch.setattr("twirl.search.candidates.MAX_MATCH_COUNT", 2)
    for caption in ["Oldest coat", "Older coat", "Newest coat"]:
        LookFactory(caption=caption)

    assert search_labels("looks", "coat") == ["Newest coat", "Older coat"]


@pytest.mark.parametrize(
    ("sufficient_count", "expected"), [(1, {"Black coat"}), (2, {"Black coat", "Black coated jeans"})]
)
def test_prefixes_of_several_words_only_supplement_whole_words(
    search_labels, one_row_sample, monkeypatch, sufficient_count, expected
):
    monkeypatch.setattr("twirl.search.candidates.SUFFICIENT_MATCH_COUNT", sufficient_count)
    for caption in ["Black coat", "Black coated jeans", "Office"]:
        LookFactory(caption=caption)

    assert set(search_labels("looks", "black coat")) == expected


def test_hashtags_rank_by_exact_name_then_by_use(search_labels):
    for name, look_count in [("coat", 1), ("coats", 2), ("coatseason", 9)]:
        Hashtag.objects.create(name=name, look_count=look_count)

    assert search_labels("hashtags", "#coat") == ["coat", "coatseason", "coats"]


def test_blocked_inactive_and_unnamed_users_are_not_found(search_labels, user):
    BlockFactory(blocker=user, blocked__handle="noor.a")
    BlockFactory(blocked=user, blocker__handle="noor.b")
    UserFactory(handle="noor", is_active=False)
    UserFactory(handle="noor.c", onboarding_step="profile")

    assert search_labels("users", "noor") == []


def test_only_visible_looks_are_found(search_labels, user):
    LookFactory(caption="Coat, followed", visibility="followers", author=FollowFactory(follower=user).followee)
    LookFactory(caption="Coat, not followed", visibility="followers")
    LookFactory(caption="Coat, private profile", author__profile_visibility="private")
    LookFactory(caption="Coat, blocked", author=BlockFactory(blocker=user).blocked)
    LookFactory(caption="Coat, inactive", author__is_active=False)
    LookFactory(caption="Coat, hidden", status="hidden")

    assert search_labels("looks", "coat") == ["Coat, followed"]


def test_unavailable_products_are_not_found(search_labels):
    ProductFactory(title="Coat", is_active=False)
    ProductFactory(title="Coat", store__verified=False)

    assert search_labels("products", "coat") == []


@pytest.mark.parametrize("search_type", LABEL_FIELDS)
@pytest.mark.parametrize("query", ["##", "%_", "zz' | !b:* \\", "'); --", "🧥🧥", "the and", "＇＼zz", "ʼnʼ"])  # noqa: RUF001 (unaccent maps these to ASCII)
def test_operators_and_symbols_are_plain_text(search_labels, search_type, query):
    assert search_labels(search_type, query) == []


@pytest.mark.parametrize("query", ["a", "a" * 101, "ab\x00"])
def test_invalid_query_is_rejected(api_client, query):
    assert api_client.get("/search", {"type": "users", "query": query}).status_code == 400


def test_pages_hold_each_match_once(api_client):
    ProductFactory.create_batch(3, title="Wool coat")
    parameters = {"type": "products", "query": "coat", "limit": 2}

    first_page = api_client.get("/search", parameters).json()
    second_page = api_client.get("/search", parameters | {"cursor": first_page["nextCursor"]}).json()

    product_ids = [product["id"] for product in first_page["results"] + second_page["results"]]
    assert len(product_ids) == len(set(product_ids)) == 3


@pytest.mark.parametrize("search_type", LABEL_FIELDS)
def test_query_count_is_independent_of_match_count(search_labels, search_type):
    def create_matches(index):
        ProductFactory(title="Coat")
        LookFactory(hashtags=[f"coat{index}"], author__display_name="Coat")

    create_matches(0)
    expected = count_queries(lambda: search_labels(search_type, "coat"))
    create_matches(1)
    create_matches(2)

    assert count_queries(lambda: search_labels(search_type, "coat")) == expected


@pytest.mark.parametrize(
    ("search_type", "index_name"),
    [
        ("users", "user_search_words"),
        ("users", "user_search_trigrams"),
        ("looks", "look_search_words"),
        ("products", "product_search_words"),
        ("products", "product_search_trigrams"),
        ("hashtags", "hashtag_search_words"),
        ("hashtags", "hashtag_search_trigrams"),
    ],
)
def test_search_expression_matches_its_index(search_labels, search_type, index_name):
    with CaptureQueriesContext(connection) as queries:
        search_labels(search_type, "cashmere")
    statements = [query["sql"] for query in queries if query["sql"].startswith("SELECT")]

    with connection.cursor() as cursor:
        cursor.execute("SET LOCAL enable_seqscan = off; SET LOCAL enable_indexscan = off")
        plans = [cursor.execute(f"EXPLAIN {statement}").fetchall() for statement in statements]

    assert index_name in str(plans)
