from argparse import ArgumentParser
from typing import Any

from django.core.management import BaseCommand, CommandError

from twirl.accounts.models import User
from twirl.privacy.services.deletion import close_account, erase_account


class Command(BaseCommand):
    help = "Delete an account at the request of a user who cannot sign in, such as a suspended one."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("email")

    def handle(self, email: str, **options: Any) -> None:
        user = User.objects.filter(email=email.lower()).first()
        if user is None:
            raise CommandError(f"no account has email={email}")
        close_account(user=user)
        erase_account(user_id=user.id)
