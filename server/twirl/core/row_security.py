"""The PostgreSQL role to which row-level security policies apply. Table owners and superusers bypass them."""

from uuid import UUID

from django.db import connection

RESTRICTED_ROLE = "twirl_shopper"


def restrict_transaction_to_user(user_id: UUID) -> None:
    """Run the rest of the current transaction as RESTRICTED_ROLE, with `current_user_id()` returning `user_id`."""
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT set_config('role', %s, true), set_config('twirl.user_id', %s, true)",
            [RESTRICTED_ROLE, str(user_id)],
        )
