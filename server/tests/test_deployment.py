"""The production settings, with two API processes, two workers and an S3-compatible server."""

import httpx
import pytest
import socketio
from django.db import connection

from benchmarks.tryon.jobs import prepare_job, receive_finished_job
from dev.deployment import build_database_url, build_request_headers, run_deployment
from twirl.accounts.services.sessions import issue_token

TIMEOUT_SECONDS = 120


@pytest.fixture
def deployment(transactional_db, tmp_path):
    with run_deployment(build_database_url(connection.settings_dict["NAME"]), tmp_path) as deployment:
        yield deployment


def create_client(api_url, token):
    return httpx.Client(
        base_url=api_url, headers=build_request_headers(token), timeout=TIMEOUT_SECONDS, trust_env=False
    )


def test_tryon_requested_through_one_process_is_delivered_by_the_other(deployment, user):
    token = issue_token(user=user)
    first_url, second_url = deployment.api_urls
    with (
        create_client(first_url, token) as first_client,
        create_client(second_url, token) as second_client,
        socketio.SimpleClient() as second_socket,
    ):
        second_socket.connect(second_url, auth={"token": token}, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS)
        body = prepare_job(first_client, garment_count=1)

        requested_job = first_client.post("/tryon", json=body).raise_for_status().json()
        finished_job = receive_finished_job(second_socket)

        assert (finished_job["id"], finished_job["status"]) == (requested_job["id"], "done")
        assert second_client.get(finished_job["resultUrl"]).headers["Content-Type"] == "image/jpeg"
