"""What the two parties are told about a decision. The reported user never learns who reported them."""

from twirl.accounts.models import NotificationKind, User
from twirl.moderation.models import Report, ReportStatus, ReportTargetType
from twirl.notifications.services import send_notification
from twirl.orders.services.mail import queue_mail

OUTCOME_TEXTS: dict[str, str] = {
    ReportStatus.DISMISSED: "It doesn't break our rules, so it stays. You can still block the account.",
    ReportStatus.CONTENT_REMOVED: "It broke our rules and has been removed. Thank you for telling us.",
    ReportStatus.ACCOUNT_SUSPENDED: "It broke our rules and the account has been suspended. Thank you for telling us.",
}


def notify_reporter(report: Report) -> None:
    send_notification(
        user=report.reporter,
        kind=NotificationKind.ACCOUNT,
        idempotency_key=f"report:{report.id}",
        title=f"We reviewed the {report.get_target_type_display().lower()} you reported",
        body=OUTCOME_TEXTS[report.status],
    )


def notify_reported_user(report: Report) -> None:
    """State the measure and its reason, also by mail, because a suspended user cannot open the inbox."""
    title = _describe_measure(report)
    body = (
        f"After a report, a moderator found that your {report.get_target_type_display().lower()} "
        f"broke our rule against {report.get_reason_display().lower()}."
    )
    send_notification(
        user=report.reported_user,
        kind=NotificationKind.ACCOUNT,
        idempotency_key=f"report:{report.id}",
        title=title,
        body=f"{body} We've emailed you how to appeal.",
    )
    paragraphs = [body, "If you think this is a mistake, reply to this email and we'll look at it again."]
    if report.status == ReportStatus.ACCOUNT_SUSPENDED:
        paragraphs.append("You can also reply to ask for a copy of your data, or to have it deleted.")
    queue_mail(user=report.reported_user, subject=title, body="\n\n".join(paragraphs))


def notify_photo_owner(user: User) -> None:
    send_notification(
        user=user,
        kind=NotificationKind.ACCOUNT,
        idempotency_key=f"profile-photo:{user.profile_photo_id}",
        title="We removed your profile photo",
        body="It seems to show something that isn't allowed on Twirl.",
    )


def _describe_measure(report: Report) -> str:
    if report.status == ReportStatus.ACCOUNT_SUSPENDED:
        return "Your Twirl account has been suspended"
    if report.target_type == ReportTargetType.USER:
        return "We reset your username, name, bio and photo"
    return f"We removed your {report.get_target_type_display().lower()}"
