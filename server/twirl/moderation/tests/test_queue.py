import pytest
from django.contrib.auth.models import Permission

from twirl.accounts.services.follows import follow_user
from twirl.accounts.tests.factories import UserFactory
from twirl.core.tests.clients import create_client, run_commit_hooks
from twirl.looks.tests.factories import LookCommentFactory, LookFactory
from twirl.media.tests.factories import MediaFactory
from twirl.moderation.models import Report
from twirl.moderation.services import create_report

QUEUE_PATH = "/admin/moderation/report/"


def report_target(target_type, target):
    reporter = UserFactory()
    create_report(reporter=reporter, target_type=target_type, target_id=target.id, reason="spam")
    return Report.objects.get(reporter=reporter)


def run_action(client, action, report):
    with run_commit_hooks():
        client.post(QUEUE_PATH, {"action": action, "_selected_action": report.id})
    report.refresh_from_db()


@pytest.fixture
def look(user):
    return LookFactory(author=user)


@pytest.fixture
def report(look):
    return report_target("look", look)


def test_queue_lists_open_reports_first(admin_client, report):
    later_report = report_target("look", LookFactory())
    run_action(admin_client, "dismiss_reports", report)

    assert list(admin_client.get(QUEUE_PATH).context["cl"].result_list) == [later_report, report]


def test_removed_look_is_hidden(admin_client, report, look):
    run_action(admin_client, "remove_content", report)

    assert create_client(report.reporter).get(f"/looks/{look.id}").status_code == 404


def test_removed_comment_is_hidden(admin_client, api_client, look):
    run_action(admin_client, "remove_content", report_target("look_comment", LookCommentFactory(look=look)))

    assert api_client.get(f"/looks/{look.id}/comments").json()["results"] == []


def test_removed_profile_is_reset(admin_client):
    author = UserFactory(bio="Buy followers", profile_photo=MediaFactory())

    run_action(admin_client, "remove_content", report_target("user", author))

    author.refresh_from_db()
    assert (author.display_name, author.bio, author.profile_photo) == ("Twirl member", "", None)


def test_removed_handle_leaves_other_users_inboxes(admin_client, api_client, user):
    author = UserFactory(handle="buy.followers")
    follow_user(follower=author, followee=user)

    run_action(admin_client, "remove_content", report_target("user", author))

    assert "buy.followers" not in api_client.get("/notifications").text


def test_reporter_is_told_the_outcome(admin_client, report):
    run_action(admin_client, "remove_content", report)

    assert "has been removed" in report.reporter.notifications.get().payload["body"]


def test_author_is_told_the_reason_but_not_the_reporter(admin_client, api_client, report):
    run_action(admin_client, "remove_content", report)

    inbox = api_client.get("/notifications").text
    assert "broke our rule against spam or scams" in inbox
    assert report.reporter.handle not in inbox


def test_dismissal_tells_only_the_reporter(admin_client, report, user):
    run_action(admin_client, "dismiss_reports", report)

    assert (report.reporter.notifications.count(), user.notifications.count()) == (1, 0)


def test_suspension_ends_the_sessions(admin_client, api_client, report):
    run_action(admin_client, "suspend_accounts", report)

    assert api_client.get("/me").status_code == 401


def test_suspended_user_is_told_by_mail(admin_client, report, user, mailoutbox):
    run_action(admin_client, "suspend_accounts", report)

    assert [(mail.to, mail.subject) for mail in mailoutbox] == [([user.email], "Your Twirl account has been suspended")]


def test_decision_resolves_every_report_of_the_target(admin_client, report, look):
    report_target("look", look)

    run_action(admin_client, "remove_content", report)

    assert list(Report.objects.values_list("status", flat=True)) == ["content_removed", "content_removed"]


def test_resolved_report_is_not_decided_again(admin_client, report):
    run_action(admin_client, "dismiss_reports", report)

    run_action(admin_client, "suspend_accounts", report)

    assert (report.status, report.reported_user.is_active) == ("dismissed", True)


def test_report_of_deleted_content_can_be_resolved(admin_client, report, look):
    look.delete()

    run_action(admin_client, "suspend_accounts", report)

    assert report.status == "account_suspended"


def test_staff_who_can_only_view_cannot_decide(client, report):
    staff_user = UserFactory(is_staff=True)
    staff_user.user_permissions.add(Permission.objects.get(codename="view_report"))
    client.force_login(staff_user)

    run_action(client, "remove_content", report)

    assert report.status == "open"


def test_moderator_sees_the_reported_photo(admin_client, report, look):
    media_path = f"{QUEUE_PATH}{report.id}/media/{look.media_items.get().media_id}"

    assert media_path in admin_client.get(f"{QUEUE_PATH}{report.id}/change/").text
    assert admin_client.get(media_path)["Content-Type"] == "image/jpeg"


def test_moderator_sees_no_other_photo_of_the_author(admin_client, report, user):
    assert admin_client.get(f"{QUEUE_PATH}{report.id}/media/{MediaFactory(owner=user).id}").status_code == 404


def test_other_staff_do_not_see_the_reported_photo(client, report, look):
    client.force_login(UserFactory(is_staff=True))

    assert client.get(f"{QUEUE_PATH}{report.id}/media/{look.media_items.get().media_id}").status_code == 403


def test_deactivation_on_the_user_page_revokes_the_tokens(admin_client, api_client, user):
    admin_client.post(f"/admin/accounts/user/{user.id}/change/", {"is_active": False})

    assert user.device_tokens.count() == 0
