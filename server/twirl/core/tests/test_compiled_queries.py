import pytest
from django.db.models import F

from twirl.accounts.models import User
from twirl.accounts.tests.factories import UserFactory
from twirl.core.compiled_queries import ID_LIST_TYPE, TEXT_TYPE, CompiledQuery, EqualsAny, Parameter

pytestmark = pytest.mark.django_db

USERS_BY_BIO = CompiledQuery(User.objects.filter(bio=Parameter("bio", TEXT_TYPE), currency="EUR"))
HANDLES_BY_ID = CompiledQuery(
    User.objects.filter(EqualsAny(F("id"), Parameter("ids", ID_LIST_TYPE))).order_by("handle").values_list("handle")
)


def test_each_execution_uses_its_own_arguments():
    UserFactory(bio="First")
    expected = UserFactory(bio="Second")
    USERS_BY_BIO.fetch_objects(bio="First")

    assert USERS_BY_BIO.fetch_objects(bio="Second") == [expected]


def test_rows_are_not_cached():
    USERS_BY_BIO.fetch_objects(bio="New")
    expected = UserFactory(bio="New")

    assert USERS_BY_BIO.fetch_objects(bio="New") == [expected]


def test_argument_with_sql_syntax_is_a_plain_value():
    UserFactory(bio="Other")
    expected = UserFactory(bio="%s' OR true --")

    assert USERS_BY_BIO.fetch_objects(bio="%s' OR true --") == [expected]


@pytest.mark.parametrize(("id_count", "expected"), [(0, []), (2, [("ana",), ("ben",)])])
def test_array_argument_can_have_any_length(id_count, expected):
    user_ids = [UserFactory(handle=handle).id for handle in ["ana", "ben", "cem"]]

    assert HANDLES_BY_ID.fetch_rows(ids=user_ids[:id_count]) == expected
