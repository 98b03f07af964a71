from datetime import timedelta
from tempfile import TemporaryFile
from typing import IO
from uuid import UUID

from django.conf import settings
from django.core.signing import Signer
from django.db import transaction
from django.utils import timezone

from twirl.accounts.models import NotificationKind, User
from twirl.core.locks import acquire_transaction_lock
from twirl.media.services import store_data
from twirl.notifications.services import send_notification
from twirl.orders.services.mail import queue_mail
from twirl.privacy.archive import write_archive
from twirl.privacy.errors import ExportTooRecentError
from twirl.privacy.models import DataExport, DataExportStatus

EXPORT_LIFETIME = timedelta(days=7)
MIN_EXPORT_INTERVAL = timedelta(hours=1)


@transaction.atomic
def request_export(*, user: User) -> tuple[DataExport, bool]:
    """Replace the user's export, unless it is still being prepared. Return it and whether it is new."""
    acquire_transaction_lock(f"data-export:{user.id}")
    now = timezone.now()
    if previous_export := DataExport.objects.filter(user=user).first():
        if previous_export.status == DataExportStatus.PREPARING:
            return previous_export, False
        if previous_export.status == DataExportStatus.READY and previous_export.created_at > now - MIN_EXPORT_INTERVAL:
            raise ExportTooRecentError
        previous_export.delete()
    return DataExport.objects.create(user=user, expires_at=now + EXPORT_LIFETIME), True


def create_link_signer() -> Signer:
    """Return the signer of the export id in a mailed download link."""
    return Signer(salt="data-export", sep=".")


def build_export(*, export_id: UUID) -> None:
    if export := DataExport.objects.filter(id=export_id, status=DataExportStatus.PREPARING).first():
        with TemporaryFile() as archive_file:
            write_archive(export.user, archive_file)
            _complete_export(export_id, archive_file)


@transaction.atomic
def _complete_export(export_id: UUID, archive_file: IO[bytes]) -> None:
    # A duplicate task may have finished first, or the account may have been deleted.
    export = DataExport.objects.select_for_update().filter(id=export_id, status=DataExportStatus.PREPARING).first()
    if export is None:
        return
    export.archive = store_data(archive_file, owner_id=export.user_id, content_type="application/zip")
    export.status = DataExportStatus.READY
    export.save()
    _notify_owner(export)


def _notify_owner(export: DataExport) -> None:
    title = "Your data is ready"
    body = f"You can download it for {EXPORT_LIFETIME.days} days."
    if export.user.is_active:
        send_notification(
            user=export.user,
            kind=NotificationKind.ACCOUNT,
            idempotency_key=f"data-export:{export.id}",
            title=title,
            body=body,
            link="/my-data",
        )
    elif export.user.deleted_at is None:
        url = f"{settings.PUBLIC_URL}/exports/{create_link_signer().sign(str(export.id))}"
        queue_mail(user=export.user, subject=title, body=f"{body} Keep this link private.\n\n{url}")
