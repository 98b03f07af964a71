from argparse import ArgumentParser
from typing import Any

import psycopg
import redis
from django.conf import settings
from django.core.management import BaseCommand, CommandError, call_command
from django.db import connection
from psycopg import sql

from twirl.catalog.models import Store


class Command(BaseCommand):
    help = "Create the database if it is absent, migrate it, and load the sample data once."
    requires_system_checks = []

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--reset", action="store_true", help="drop the database first")

    def handle(self, *args: Any, **options: Any) -> None:
        check_redis()
        create_database(reset=options["reset"])
        call_command("migrate", verbosity=0)
        if not Store.objects.exists():
            call_command("load_sample_data")


def check_redis() -> None:
    try:
        redis.Redis.from_url(settings.REDIS_URL, socket_connect_timeout=3).ping()
    except redis.RedisError as error:
        raise CommandError(f"Redis does not answer at REDIS_URL: {error}") from error


def create_database(*, reset: bool) -> None:
    parameters: dict[str, Any] = connection.get_connection_params()
    name = parameters["dbname"]
    parameters |= {"dbname": "postgres", "connect_timeout": 3}
    try:
        server = psycopg.connect(**parameters, autocommit=True)
    except psycopg.OperationalError as error:
        raise CommandError(f"PostgreSQL does not answer at DATABASE_URL: {str(error).splitlines()[0]}") from error
    with server:
        if reset:
            server.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(name)))
        if not server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            server.execute(
                sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0").format(sql.Identifier(name))
            )
