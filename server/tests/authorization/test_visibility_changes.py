"""Each change applies to the next request, media URLs included."""

import pytest

from tests.operations import send_request

LOOK_OPERATIONS = ["getLook", "getLookMedia", "listLookComments"]
WARDROBE_OPERATIONS = ["getGarmentImage"]


def list_statuses(client, operation_ids, account):
    return {send_request(client, operation_id, account).status_code for operation_id in operation_ids}


@pytest.mark.parametrize(
    ("role", "method", "path", "body", "operation_ids"),
    [
        ("stranger", "patch", "/me", {"profileVisibility": "followers"}, LOOK_OPERATIONS),
        ("follower", "patch", "/me", {"profileVisibility": "private"}, LOOK_OPERATIONS),
        ("anonymous", "patch", "/me", {"profileVisibility": "followers"}, ["getLookPreview"]),
        ("follower", "patch", "/me", {"wardrobeVisibility": "private"}, WARDROBE_OPERATIONS),
        ("follower", "patch", "/looks/{look.id}", {"visibility": "private"}, LOOK_OPERATIONS),
        ("stranger", "put", "/me/blocks/{stranger.handle}", {}, [*LOOK_OPERATIONS, *WARDROBE_OPERATIONS]),
    ],
)
def test_restricting_public_content_ends_access(clients, users, account, role, method, path, body, operation_ids):
    clients["owner"].patch("/me", {"profileVisibility": "public", "wardrobeVisibility": "public"})
    assert list_statuses(clients[role], operation_ids, account) == {200}

    getattr(clients["owner"], method)(path.format(look=account.look, **users), body)

    assert list_statuses(clients[role], operation_ids, account) == {404}


def test_removing_a_follower_ends_access(clients, users, account):
    clients["owner"].delete(f"/me/followers/{users['follower'].handle}")

    assert list_statuses(clients["follower"], [*LOOK_OPERATIONS, *WARDROBE_OPERATIONS], account) == {404}
