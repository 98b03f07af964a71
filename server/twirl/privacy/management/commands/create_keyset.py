from typing import Any

from django.core.management import BaseCommand

from twirl.privacy.keysets import create_keyset


class Command(BaseCommand):
    help = "Print a new value for ENCRYPTION_KEYSET, for a deployment that has stored nothing yet."
    requires_system_checks = []

    def handle(self, **options: Any) -> str:
        return create_keyset()
