from uuid import UUID

from django.contrib import admin
from django.core.exceptions import PermissionDenied
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponseBase
from django.shortcuts import get_object_or_404
from django.urls import URLPattern, path, reverse
from django.utils.html import format_html_join

from twirl.core.admin import ReadOnlyAdmin
from twirl.media.responses import build_media_response
from twirl.moderation.models import Report, ReportStatus
from twirl.moderation.services import resolve_report
from twirl.moderation.targets import find_target, list_media

SUMMARY_FIELDS = ("created_at", "status", "target_type", "reason", "reported_user", "reported_text")


@admin.register(Report)
class ReportAdmin(ReadOnlyAdmin):
    """The moderation queue: open reports come first, oldest first."""

    list_display = [*SUMMARY_FIELDS]
    list_filter = ["status", "reason", "target_type"]
    list_select_related = ["reported_user"]
    search_fields = ["=reported_user__handle", "=reporter__handle"]
    # PostgreSQL sorts nulls first in descending order.
    ordering = ["-resolved_at", "created_at"]
    readonly_fields = fields = (*SUMMARY_FIELDS, "render_media", "reporter", "details", "target_id", "resolved_at")
    actions = ["dismiss_reports", "remove_content", "suspend_accounts"]

    def has_moderate_permission(self, request: HttpRequest) -> bool:
        return request.user.has_perm("moderation.change_report")

    def get_urls(self) -> list[URLPattern]:
        media_view = self.admin_site.admin_view(self.serve_media)
        return [path("<uuid:pk>/media/<uuid:media_id>", media_view, name="report_media"), *super().get_urls()]

    def serve_media(self, request: HttpRequest, pk: UUID, media_id: UUID) -> HttpResponseBase:
        """Serve a file of the reported look or profile. Staff have access to no other user media."""
        if not self.has_view_permission(request):
            raise PermissionDenied
        target = find_target(get_object_or_404(Report, id=pk))
        return build_media_response(request, get_object_or_404(list_media(target), id=media_id))

    @admin.display(description="media")
    def render_media(self, report: Report) -> str:
        urls = [reverse("admin:report_media", args=[report.id, media.id]) for media in list_media(find_target(report))]
        link = '<a href="{0}"><img src="{0}?size=list" alt="Reported media" height="320"></a>'
        return format_html_join(" ", link, ((url,) for url in urls)) or "None"

    @admin.action(description="Dismiss the selected reports", permissions=["moderate"])
    def dismiss_reports(self, request: HttpRequest, reports: QuerySet[Report]) -> None:
        self._resolve_reports(request, reports, ReportStatus.DISMISSED)

    @admin.action(description="Remove the reported content", permissions=["moderate"])
    def remove_content(self, request: HttpRequest, reports: QuerySet[Report]) -> None:
        self._resolve_reports(request, reports, ReportStatus.CONTENT_REMOVED)

    @admin.action(description="Remove the content and suspend its author", permissions=["moderate"])
    def suspend_accounts(self, request: HttpRequest, reports: QuerySet[Report]) -> None:
        self._resolve_reports(request, reports, ReportStatus.ACCOUNT_SUSPENDED)

    def _resolve_reports(self, request: HttpRequest, reports: QuerySet[Report], status: ReportStatus) -> None:
        resolved_reports = [resolved for report in reports for resolved in resolve_report(report=report, status=status)]
        for report in resolved_reports:
            self.log_change(request, report, status.label)
        self.message_user(request, f"Reports resolved: {len(resolved_reports)}.")
