import pytest

from tests.operations import OPENAPI_DOCUMENT, send_request
from twirl.core.tests.clients import run_commit_hooks
from twirl.tryon.models import TryOnJob
from twirl.tryon.services.jobs import set_stage

RECIPIENTS_BY_EVENT = {
    "folder:comment": ["member", "owner"],
    "folder:update": ["member", "owner"],
    "folder:vote": ["member", "owner"],
    "notification:new": ["owner"],
    "order:tracking": ["owner"],
    "push:message": ["owner"],
    "tryon:update": ["owner"],
}


@pytest.fixture
def emit_every_event(clients, users, account):
    for role in users:
        clients[role].put("/notifications/push-token", {"token": role})
    send_request(clients["member"], "createFolderComment", account)
    send_request(clients["member"], "setVote", account)
    send_request(clients["owner"], "renameFolder", account)
    send_request(clients["store"], "addStoreTrackingEvent", account)
    job = send_request(clients["owner"], "createTryOnJob", account).json()
    with run_commit_hooks():
        set_stage(job=TryOnJob.objects.get(id=job["id"]), stage="preparing")


def test_every_event_has_a_row():
    assert set(RECIPIENTS_BY_EVENT) == set(OPENAPI_DOCUMENT["components"]["schemas"]["SocketEvents"]["properties"])


@pytest.mark.usefixtures("emit_every_event")
def test_each_event_reaches_only_its_recipients(users, fake_emitter):
    actual = {
        event_name: [role for role, user in users.items() if fake_emitter.list_payloads(event_name, user)]
        for event_name in RECIPIENTS_BY_EVENT
    }

    assert actual == RECIPIENTS_BY_EVENT
