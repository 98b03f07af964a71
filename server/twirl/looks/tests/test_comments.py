import uuid

import pytest

from twirl.accounts.tests.factories import BlockFactory
from twirl.looks.models import LookComment
from twirl.looks.services.comments import comment_on_look, hide_comment
from twirl.looks.tests.factories import LookCommentFactory, LookFactory


def get_comment_path(comment):
    return f"/looks/{comment.look_id}/comments/{comment.id}"


def list_comment_bodies(client, look):
    return [comment["body"] for comment in client.get(f"/looks/{look.id}/comments").json()["results"]]


def test_comments_are_listed_newest_first(api_client):
    look = LookCommentFactory(body="First").look

    api_client.post(f"/looks/{look.id}/comments", {"body": "Second"})

    assert list_comment_bodies(api_client, look) == ["Second", "First"]


@pytest.mark.parametrize("body", ["  ", "a" * 501])
def test_comment_outside_length_limits_is_refused(api_client, body):
    assert api_client.post(f"/looks/{LookFactory().id}/comments", {"body": body}).status_code == 400


def test_comment_on_invisible_look_is_refused(api_client):
    look = LookFactory(visibility="private")

    assert api_client.post(f"/looks/{look.id}/comments", {"body": "Hello"}).status_code == 404


def test_retried_comment_is_added_once(api_client):
    look = LookFactory()
    fields = {"id": uuid.uuid4(), "body": "Lovely"}

    for _ in range(2):
        api_client.post(f"/looks/{look.id}/comments", fields)

    assert list_comment_bodies(api_client, look) == ["Lovely"]


def test_comment_with_id_of_another_users_comment_is_refused(api_client):
    comment = LookCommentFactory()

    response = api_client.post(f"/looks/{comment.look_id}/comments", {"id": comment.id, "body": "Mine"})

    assert response.status_code == 404


def test_comment_notifies_look_author(api_client):
    look = LookFactory()

    api_client.post(f"/looks/{look.id}/comments", {"body": "Lovely"})

    assert look.author.notifications.get().payload["body"] == "Lovely"


def test_hiding_comment_deletes_notification_that_quotes_it(api_client):
    look = LookFactory()
    api_client.post(f"/looks/{look.id}/comments", {"body": "Rude"})

    hide_comment(comment=LookComment.objects.get())

    assert not look.author.notifications.exists()


@pytest.mark.parametrize("fields", [{"is_hidden": True}, {"author__is_active": False}], ids=str)
def test_removed_comment_is_not_listed(api_client, fields):
    assert list_comment_bodies(api_client, LookCommentFactory(**fields).look) == []


def test_blocked_users_comment_is_neither_listed_nor_counted(api_client, user):
    look = LookCommentFactory(body="Kept").look
    BlockFactory(blocker=user, blocked=LookCommentFactory(look=look).author)

    assert list_comment_bodies(api_client, look) == ["Kept"]
    assert api_client.get(f"/looks/{look.id}").json()["commentCount"] == 1


def test_edited_comment_is_marked(api_client, user):
    body = api_client.put(get_comment_path(LookCommentFactory(author=user)), {"body": "Changed"}).json()

    assert (body["body"], body["isEdited"]) == ("Changed", True)


def test_look_author_cannot_edit_another_users_comment(api_client, user):
    comment = LookCommentFactory(look__author=user)

    assert api_client.put(get_comment_path(comment), {"body": "Changed"}).status_code == 404


@pytest.mark.parametrize("field_name", ["author", "look__author"])
def test_comment_author_and_look_author_can_delete_comment(api_client, user, field_name):
    api_client.delete(get_comment_path(LookCommentFactory(**{field_name: user})))

    assert not LookComment.objects.exists()


def test_stranger_cannot_delete_comment(api_client):
    assert api_client.delete(get_comment_path(LookCommentFactory())).status_code == 404


def test_deleting_a_look_deletes_the_notifications_that_quote_its_comments(user):
    look = LookFactory()
    comment_on_look(look=look, author=user, body="Lovely")

    look.delete()

    assert not look.author.notifications.exists()
