"""An API client and a thread runner that reproduce production's transaction behaviour."""

import threading
from concurrent.futures import ThreadPoolExecutor

from asgiref.sync import async_to_sync
from django.db import connection, transaction
from django.test import TestCase
from django.test.utils import CaptureQueriesContext
from rest_framework.test import APIClient

from twirl.accounts.services.sessions import issue_token


def run_commit_hooks():
    """Return a context manager that runs the on-commit callbacks (tasks, socket events) registered inside it."""
    return TestCase.captureOnCommitCallbacks(execute=True)


class CommittingClient(APIClient):
    """Ends each request inside a test's transaction as a commit would: the role resets, then the hooks run."""

    def request(self, **kwargs):
        if not connection.in_atomic_block:
            return super().request(**kwargs)
        with run_commit_hooks():
            response = super().request(**kwargs)
            # When a non-atomic view raises, DRF marks the enclosing test's transaction for rollback.
            transaction.set_rollback(False)
            connection.connection.execute("RESET ROLE")
        return response


def create_client(user=None):
    client = CommittingClient()
    if user is not None:
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {issue_token(user=user)}")
    return client


def run_concurrently(functions):
    """Call each function at the same moment, on its own thread and connection. Requires `transactional_db`."""
    barrier = threading.Barrier(len(functions))

    def call_function(function):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_function, functions))


def count_queries(function):
    with CaptureQueriesContext(connection) as queries:
        function()
    return len(queries)


@async_to_sync
async def read_streamed_body(response):
    return b"".join([chunk async for chunk in response.streaming_content])
