import uuid

from twirl.accounts.tests.factories import BlockFactory, UserFactory
from twirl.folders.tests.factories import FolderCommentFactory


def test_retried_comment_is_added_once(member_client, item):
    body = {"id": uuid.uuid4(), "body": "This one"}

    member_client.post(f"/folder-items/{item.id}/comments", body)
    member_client.post(f"/folder-items/{item.id}/comments", body)

    assert member_client.get(f"/folder-items/{item.id}").json()["commentCount"] == 1


def test_comment_event_has_no_text(api_client, member, member_client, item, fake_emitter):
    api_client.post(f"/folder-items/{item.id}/comments", {"body": "This one"})

    assert fake_emitter.list_payloads("folder:comment", member) == [
        {"id": str(item.id), "folderId": str(item.folder_id)}
    ]


def test_comment_notifies_the_other_members(member_client, user, item):
    member_client.post(f"/folder-items/{item.id}/comments", {"body": "This one"})

    assert user.notifications.get().payload["body"] == "This one"


def test_comments_of_blocked_and_inactive_users_are_hidden(member_client, member, item):
    FolderCommentFactory(item=item, body="Visible")
    FolderCommentFactory(item=item, author=BlockFactory(blocked=member).blocker)
    FolderCommentFactory(item=item, author=UserFactory(is_active=False))

    results = member_client.get(f"/folder-items/{item.id}/comments").json()["results"]

    assert [comment["body"] for comment in results] == ["Visible"]


def test_author_edits_their_comment(api_client, item):
    comment = FolderCommentFactory(item=item)

    response = api_client.put(f"/folder-items/{item.id}/comments/{comment.id}", {"body": "That one"})

    assert response.json()["body"] == "That one"


def test_owner_cannot_edit_a_members_comment(api_client, member, item):
    comment = FolderCommentFactory(item=item, author=member)

    assert api_client.put(f"/folder-items/{item.id}/comments/{comment.id}", {"body": "No"}).status_code == 404


def test_owner_deletes_a_members_comment(api_client, member, item):
    comment = FolderCommentFactory(item=item, author=member)

    api_client.delete(f"/folder-items/{item.id}/comments/{comment.id}")

    assert not item.comments.exists()


def test_member_cannot_delete_the_owners_comment(member_client, item):
    comment = FolderCommentFactory(item=item)

    assert member_client.delete(f"/folder-items/{item.id}/comments/{comment.id}").status_code == 404
