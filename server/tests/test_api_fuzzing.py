"""Schemathesis sends valid and invalid requests to every operation, in this process.

FUZZ_EXAMPLE_COUNT is the most requests per operation, and FUZZ_SEED selects them. `pytest -rP` shows the counts.
"""

import os

import pytest
import schemathesis
from django.core.handlers.wsgi import WSGIHandler
from django.core.signals import request_started
from django.db import close_old_connections
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from tests.operations import OPENAPI_DOCUMENT, OPERATIONS, build_body, build_path_parameters, roll_back_changes
from twirl.accounts.services.sessions import issue_token
from twirl.store_feed.keys import issue_key
from twirl.store_feed.models import StoreKey

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "5"))
SEED = int(os.environ.get("FUZZ_SEED", "1"))
# A status that an operation does not declare must have the error body, so the schema check covers it too.
CHECKS = [not_a_server_error, content_type_conformance, response_schema_conformance]

pytestmark = [
    pytest.mark.usefixtures("isolate_api", "disable_rate_limits"),
    pytest.mark.filterwarnings("ignore:StreamingHttpResponse must consume asynchronous iterators"),
]


@pytest.fixture(scope="module")
def schema():
    return schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)


@pytest.fixture
def application():
    """A WSGI application whose requests all start from the same data."""
    handler = WSGIHandler()

    def handle_request(environ, start_response):
        with roll_back_changes():
            return list(handler(environ, start_response))

    # This receiver would close the connection that holds the test's transaction.
    request_started.disconnect(close_old_connections)
    yield handle_request
    request_started.connect(close_old_connections)


@st.composite
def generate_cases(draw, operation, path_parameters, valid_body):
    """Generate a request. Most refer to existing objects, because a random id only ever reaches a 404."""
    case = draw(operation.as_strategy(generation_mode=draw(st.sampled_from(schemathesis.GenerationMode))))
    if draw(st.sampled_from([True, True, True, False])):
        case.path_parameters = path_parameters
        if valid_body and isinstance(case.body, dict):
            case.body = valid_body | {name: value for name, value in case.body.items() if draw(st.booleans())}
    return case


def fuzz_operation(cases, application, token):
    """Send and check each generated case. Return the response statuses."""
    statuses = []

    @seed(SEED)
    @settings(
        max_examples=EXAMPLE_COUNT,
        phases=[Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(cases)
    def check_case(case):
        response = case.call(app=application, headers={"Authorization": f"Bearer {token}"})
        statuses.append(response.status_code)
        case.validate_response(response, checks=CHECKS)

    check_case()
    return statuses


@pytest.mark.parametrize("tag", sorted({operation.tag for operation in OPERATIONS.values()}))
def test_generated_requests_get_documented_responses(schema, application, account, subtests, tag):
    token = issue_key(StoreKey(store=account.product.store)) if tag == "store" else issue_token(user=account.user)

    for operation_id, operation in OPERATIONS.items():
        if operation.tag == tag:
            cases = generate_cases(
                schema[operation.path][operation.method],
                build_path_parameters(operation_id, account),
                build_body(operation_id, account),
            )
            statuses = []
            with subtests.test(operation_id):
                statuses = fuzz_operation(cases, application, token)
            print(f"{operation_id}: {len(statuses)} requests, statuses {sorted(set(statuses))}")
