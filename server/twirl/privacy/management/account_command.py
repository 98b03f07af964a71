from argparse import ArgumentParser

from django.core.management import BaseCommand, CommandError

from twirl.accounts.models import User


class AccountCommand(BaseCommand):
    """A command that acts for a user who cannot sign in, such as a suspended one."""

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("email")

    def get_user(self, email: str) -> User:
        user = User.objects.filter(email=email.lower()).first()
        if user is None:
            raise CommandError(f"no account has email={email}")
        return user
