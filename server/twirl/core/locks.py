from django.db import connection


def acquire_transaction_lock(key: str) -> None:
    """Serialise the transactions that pass the same `key`, where there is no row to lock."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [key])
