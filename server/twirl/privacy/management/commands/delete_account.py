from typing import Any

from twirl.privacy.management.account_command import AccountCommand
from twirl.privacy.services.deletion import close_account, erase_account


class Command(AccountCommand):
    help = "Delete an account at the request of a user who cannot sign in, such as a suspended one."

    def handle(self, email: str, **options: Any) -> None:
        user = self.get_user(email)
        close_account(user=user)
        erase_account(user_id=user.id)
