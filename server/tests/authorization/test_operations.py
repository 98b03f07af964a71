from pathlib import Path

import pytest

from tests.operations import OPERATIONS, roll_back_changes, send_request
from twirl.privacy.rules import DATA_RULES

# Rows of these models can belong to two users, so their ids do not identify the owner's data.
SHARED_MODELS = {"notifications.Notification"}


def load_matrix():
    """Return the expected outcomes by role and operation id."""
    lines = Path(__file__).with_name("matrix.txt").read_text().splitlines()
    (_, *roles), *rows = [line.split() for line in lines if line and not line.startswith("#")]
    return {role: {row[0]: row[index] for row in rows} for index, role in enumerate(roles, start=1)}


MATRIX = load_matrix()


def list_owned_ids(user):
    rules = [rule for rule in DATA_RULES if rule.model_label not in SHARED_MODELS]
    rows = [*user.notifications.all(), *(row for rule in rules for row in rule.select_rows(user))]
    return [str(row.pk).encode() for row in rows if not isinstance(row.pk, int)]


def get_outcome(client, operation_id, account, owned_ids):
    with roll_back_changes():
        response = send_request(client, operation_id, account)
    has_owned_data = not response.streaming and any(owned_id in response.content for owned_id in owned_ids)
    return f"{response.status_code}{'+' if has_owned_data else ''}"


def test_every_operation_has_a_row():
    assert set(MATRIX["owner"]) == set(OPERATIONS)


@pytest.mark.parametrize("role", MATRIX)
def test_role_has_exactly_the_access_in_the_matrix(clients, account, role):
    owned_ids = list_owned_ids(account.user)

    actual = {operation_id: get_outcome(clients[role], operation_id, account, owned_ids) for operation_id in OPERATIONS}

    assert actual == MATRIX[role]
