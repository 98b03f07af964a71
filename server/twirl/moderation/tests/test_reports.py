import pytest

from twirl.accounts.tests.factories import BlockFactory, UserFactory
from twirl.folders.tests.factories import FolderCommentFactory, FolderMemberFactory
from twirl.looks.tests.factories import LookCommentFactory, LookFactory
from twirl.moderation.models import Report


def post_report(client, target_type, target):
    return client.post("/reports", {"targetType": target_type, "targetId": target.id, "reason": "spam"})


@pytest.mark.parametrize(
    ("target_type", "create_target", "expected_text"),
    [
        ("look", lambda: LookFactory(caption="Buy followers"), "Buy followers"),
        ("look_comment", lambda: LookCommentFactory(body="Buy followers"), "Buy followers"),
        ("user", lambda: UserFactory(handle="spam", display_name="Buy", bio="followers"), "@spam\nBuy\nfollowers"),
    ],
)
def test_report_keeps_a_copy_of_the_text(api_client, target_type, create_target, expected_text):
    post_report(api_client, target_type, create_target())

    assert Report.objects.get().reported_text == expected_text


def test_member_can_report_a_folder_comment(api_client, user):
    comment = FolderCommentFactory()
    FolderMemberFactory(folder=comment.item.folder, user=user)

    post_report(api_client, "folder_comment", comment)

    assert Report.objects.get().reported_user == comment.author


@pytest.mark.parametrize(
    ("target_type", "create_target"),
    [
        ("look", lambda: LookFactory(visibility="private")),
        ("look_comment", lambda: LookCommentFactory(look__visibility="followers")),
        ("folder_comment", FolderCommentFactory),
    ],
)
def test_invisible_content_cannot_be_reported(api_client, target_type, create_target):
    assert post_report(api_client, target_type, create_target()).status_code == 404


def test_user_who_blocked_the_reporter_can_be_reported(api_client, user):
    assert post_report(api_client, "user", BlockFactory(blocked=user).blocker).status_code == 204


def test_own_content_cannot_be_reported(api_client, user):
    assert post_report(api_client, "look", LookFactory(author=user)).json()["code"] == "own_content"


def test_repeated_report_is_queued_once(api_client):
    look = LookFactory()

    statuses = [post_report(api_client, "look", look).status_code for _ in range(2)]

    assert (statuses, Report.objects.count()) == ([204, 204], 1)
