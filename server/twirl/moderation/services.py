from uuid import UUID

from django.db import transaction
from django.utils import timezone

from twirl.accounts.models import User
from twirl.accounts.services.sessions import revoke_tokens
from twirl.moderation import targets
from twirl.moderation.errors import OwnContentError
from twirl.moderation.models import Report, ReportStatus
from twirl.moderation.notices import notify_reported_user, notify_reporter


@transaction.atomic
def create_report(*, reporter: User, target_type: str, target_id: UUID, reason: str, details: str = "") -> None:
    """Queue a report. While it is open, another one of the same target by the same user has no effect."""
    target = targets.get_reportable_target(reporter, target_type, target_id)
    author = targets.get_author(target)
    if author == reporter:
        raise OwnContentError
    content = {"reported_user": author, "reported_text": targets.get_text(target), "reason": reason, "details": details}
    Report.objects.get_or_create(
        reporter=reporter, target_type=target_type, target_id=target_id, status=ReportStatus.OPEN, defaults=content
    )


@transaction.atomic
def resolve_report(*, report: Report, status: ReportStatus) -> list[Report]:
    """Apply the decision `status` to every open report of `report`'s target, and return those reports."""
    same_target = Report.objects.filter(target_type=report.target_type, target_id=report.target_id)
    open_reports = list(same_target.filter(status=ReportStatus.OPEN).select_for_update().order_by("id"))
    if report not in open_reports:
        return []
    for open_report in open_reports:
        open_report.status = status
        open_report.resolved_at = timezone.now()
        open_report.save()
        notify_reporter(open_report)
    if status != ReportStatus.DISMISSED:
        report.refresh_from_db()
        _apply_measure(report)
        notify_reported_user(report)
    return open_reports


def _apply_measure(report: Report) -> None:
    # A suspension removes the content too, so that it does not return if the account is reinstated.
    if target := targets.find_target(report):
        targets.remove_content(target)
    if report.status == ReportStatus.ACCOUNT_SUSPENDED:
        report.reported_user.is_active = False
        report.reported_user.save(update_fields=["is_active"])
        revoke_tokens(report.reported_user.device_tokens.all())
