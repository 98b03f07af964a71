"""Values that random generation rarely produces, each in one field of an otherwise valid request."""

import json
from urllib.parse import urlencode

import pytest

from tests.operations import (
    OPENAPI_DOCUMENT,
    OPERATIONS,
    build_body,
    build_path_parameters,
    build_query,
    roll_back_changes,
)
from twirl.core.tests.clients import create_client
from twirl.store_feed.tests.clients import create_store_client

BOUNDARY_TEXTS = ["a\x00b", "NaN", "1e400", str(2**63), "0001-01-01T00:00:00+23:00", "9999-12-31"]
BOUNDARY_VALUES = [*BOUNDARY_TEXTS, "a\ud800b", None, 2**31, [], {}]

pytestmark = pytest.mark.usefixtures("isolate_api", "disable_rate_limits")


def generate_variants(value):
    """Yield copies of the JSON `value` in which one node is a boundary value."""
    yield from BOUNDARY_VALUES
    if isinstance(value, dict):
        for name, child in value.items():
            yield from (value | {name: variant} for variant in generate_variants(child))
    elif isinstance(value, list):
        yield from ([variant] for variant in generate_variants(value[0]))


@pytest.fixture
def get_status(account):
    """Return a function that sends an operation with the given query and body, and returns the status."""
    user_client, store_client = create_client(account.user), create_store_client(account.product.store)
    user_client.raise_request_exception = store_client.raise_request_exception = False

    def send_operation(operation_id, query, body):
        operation = OPERATIONS[operation_id]
        client = store_client if operation.tag == "store" else user_client
        url = f"{operation.path.format(**build_path_parameters(operation_id, account))}?{urlencode(query)}"
        with roll_back_changes():
            return client.generic(
                operation.method.upper(), url, json.dumps(body), "application/json", headers={"Host": "127.0.0.1"}
            ).status_code

    return send_operation


def test_no_body_value_causes_a_server_error(account, get_status):
    bodies = {operation_id: build_body(operation_id, account) for operation_id in OPERATIONS}

    failures = [
        (operation_id, variant)
        for operation_id, body in bodies.items()
        if body
        for variant in generate_variants(body)
        if get_status(operation_id, {}, variant) >= 500
    ]

    assert failures == []


def test_no_query_value_causes_a_server_error(account, get_status):
    queries = [
        (operation_id, build_query(operation_id, account) | {parameter["name"]: text})
        for operation_id, operation in OPERATIONS.items()
        for parameter in OPENAPI_DOCUMENT["paths"][operation.path][operation.method].get("parameters", [])
        if parameter["in"] == "query"
        for text in BOUNDARY_TEXTS
    ]

    failures = [(operation_id, query) for operation_id, query in queries if get_status(operation_id, query, {}) >= 500]

    assert failures == []
