from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.utils import timezone

from twirl.accounts.models import User
from twirl.core.task_queue import periodic_task
from twirl.privacy.models import DataExport, DataExportStatus
from twirl.privacy.services import deletion, exports

EXPORT_ATTEMPT_TIMEOUT = timedelta(minutes=30)
EXPORT_TIMEOUT = timedelta(hours=3)


@shared_task
def erase_account(user_id: str) -> None:
    deletion.erase_account(user_id=UUID(user_id))


@periodic_task(timedelta(hours=1))
def erase_closed_accounts() -> None:
    for user_id in User.objects.filter(deleted_at__isnull=False).values_list("id", flat=True):
        erase_account.delay(str(user_id))


@periodic_task(timedelta(hours=1))
def delete_pending_directories() -> None:
    deletion.delete_pending_directories()


@shared_task(soft_time_limit=EXPORT_ATTEMPT_TIMEOUT.seconds)
def build_export(export_id: str) -> None:
    exports.build_export(export_id=UUID(export_id))


@periodic_task(EXPORT_ATTEMPT_TIMEOUT)
def recover_stalled_exports() -> None:
    now = timezone.now()
    unfinished_exports = DataExport.objects.filter(status=DataExportStatus.PREPARING)
    unfinished_exports.filter(created_at__lt=now - EXPORT_TIMEOUT).update(status=DataExportStatus.FAILED)
    for export in unfinished_exports.filter(created_at__lt=now - EXPORT_ATTEMPT_TIMEOUT):
        build_export.delay(str(export.id))


@periodic_task(timedelta(hours=1))
def delete_expired_exports() -> None:
    DataExport.objects.filter(expires_at__lt=timezone.now()).delete()
