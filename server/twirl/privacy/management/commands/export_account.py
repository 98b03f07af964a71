from typing import Any

from twirl.privacy.management.account_command import AccountCommand
from twirl.privacy.models import DataExport
from twirl.privacy.services.exports import build_export, request_export


class Command(AccountCommand):
    help = "Build a user's data export. A suspended user gets its download link by mail."

    def handle(self, email: str, **options: Any) -> None:
        user = self.get_user(email)
        # MIN_EXPORT_INTERVAL does not apply to an operator.
        DataExport.objects.filter(user=user).delete()
        export, _ = request_export(user=user)
        build_export(export_id=export.id)
