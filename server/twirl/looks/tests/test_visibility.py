import pytest

from twirl.accounts.tests.factories import BlockFactory, FollowFactory
from twirl.core.tests.clients import count_queries
from twirl.looks.tests.factories import LookFactory, TagFactory
from twirl.media.models import Media

RESTRICTED_LOOK_FIELDS = [
    {"visibility": "private"},
    {"visibility": "followers"},
    {"author__profile_visibility": "private"},
    {"author__profile_visibility": "followers"},
    {"author__is_active": False},
    {"status": "pending"},
    {"status": "rejected"},
    {"status": "hidden"},
]


def list_status_codes(client, look):
    responses = [
        client.get(f"/looks/{look.id}"),
        client.get(f"/look-media/{look.media_items.get().id}"),
        client.get(f"/looks/{look.id}/comments"),
        client.put(f"/looks/{look.id}/like"),
    ]
    return [response.status_code for response in responses]


def test_public_look_is_visible_to_stranger(api_client):
    assert list_status_codes(api_client, LookFactory()) == [200] * 4


@pytest.mark.parametrize("fields", RESTRICTED_LOOK_FIELDS, ids=str)
def test_restricted_look_is_hidden_from_stranger(api_client, fields):
    assert list_status_codes(api_client, LookFactory(**fields)) == [404] * 4


@pytest.mark.parametrize("field_name", ["visibility", "author__profile_visibility"])
@pytest.mark.parametrize(
    ("visibility", "is_approved", "expected"),
    [("followers", True, 200), ("followers", False, 404), ("private", True, 404)],
)
def test_follower_access(api_client, user, field_name, visibility, is_approved, expected):
    look = LookFactory(**{field_name: visibility})
    FollowFactory(follower=user, followee=look.author, is_approved=is_approved)

    assert list_status_codes(api_client, look) == [expected] * 4


@pytest.mark.parametrize(("viewer_role", "author_role"), [("blocker", "blocked"), ("blocked", "blocker")])
def test_block_hides_look_in_both_directions(api_client, user, viewer_role, author_role):
    look = LookFactory()
    BlockFactory(**{viewer_role: user, author_role: look.author})

    assert list_status_codes(api_client, look) == [404] * 4


def test_author_sees_own_unpublished_private_look(api_client, user):
    look = LookFactory(author=user, visibility="private", status="pending")

    assert list_status_codes(api_client, look) == [200] * 4


def test_public_look_has_preview_without_token(anonymous_client):
    assert anonymous_client.get(f"/looks/{LookFactory().id}/preview")["Content-Type"] == "image/jpeg"


@pytest.mark.parametrize("fields", RESTRICTED_LOOK_FIELDS, ids=str)
def test_restricted_look_has_no_preview(anonymous_client, fields):
    assert anonymous_client.get(f"/looks/{LookFactory(**fields).id}/preview").status_code == 404


def test_tag_is_omitted_once_its_product_leaves_shop(api_client):
    look = TagFactory(product__is_active=False).look

    body = api_client.get(f"/looks/{look.id}").json()

    assert (body["tags"], body["itemCount"]) == ([], 0)


def test_profile_lists_only_visible_looks(api_client):
    author = LookFactory(caption="Public").author
    LookFactory(author=author, visibility="followers")
    LookFactory()

    response = api_client.get(f"/users/{author.handle}/looks")

    assert [card["caption"] for card in response.json()["results"]] == ["Public"]


def test_profile_counts_only_visible_looks(api_client):
    author = LookFactory().author
    LookFactory(author=author, visibility="followers")

    assert api_client.get(f"/users/{author.handle}/look-count").json() == {"lookCount": 1}


def test_profile_looks_query_count_is_constant(api_client, user):
    TagFactory(look__author=user)
    expected = count_queries(lambda: api_client.get(f"/users/{user.handle}/looks"))
    TagFactory.create_batch(4, look__author=user)

    assert count_queries(lambda: api_client.get(f"/users/{user.handle}/looks")) == expected


def test_moderator_hides_look_in_admin(admin_client, api_client):
    look = LookFactory()

    admin_client.post("/admin/looks/look/", {"action": "hide_looks", "_selected_action": [look.id]})

    assert api_client.get(f"/looks/{look.id}").status_code == 404


def test_moderator_restores_hidden_look_in_admin(admin_client, api_client):
    look = LookFactory(status="hidden")

    admin_client.post("/admin/looks/look/", {"action": "restore_looks", "_selected_action": [look.id]})

    assert api_client.get(f"/looks/{look.id}").status_code == 200


@pytest.mark.parametrize("media_status", ["processing", "failed"])
def test_restored_look_with_untranscoded_video_is_pending(admin_client, media_status):
    look = LookFactory(status="hidden")
    Media.objects.update(kind="video", status=media_status)

    admin_client.post("/admin/looks/look/", {"action": "restore_looks", "_selected_action": [look.id]})

    look.refresh_from_db()
    assert look.status == "pending"
