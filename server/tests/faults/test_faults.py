"""Each server fails and returns. Nothing that was acknowledged is lost, and no job or order stays unfinished."""

from contextlib import contextmanager
from datetime import timedelta

import pytest
import socketio
from aiosmtpd.controller import Controller
from django.utils import timezone

from tests.faults.conftest import close_database_connections
from tests.faults.processes import TIMEOUT_SECONDS, wait_until
from tests.operations import build_photo
from twirl.accounts.services.sessions import issue_token
from twirl.catalog.tests.factories import ProductFactory
from twirl.orders.models import PendingMail
from twirl.orders.tests.factories import ADDRESS, CartLineFactory
from twirl.orders.tests.test_faults import RecordingSmtpHandler
from twirl.tryon.models import TryOnJob
from twirl.tryon.tests.factories import PRESETS, AvatarFactory


@pytest.fixture
def post_job(api_client, user):
    """Return a function that starts a try-on and returns its id."""
    body = {"avatarId": str(AvatarFactory(user=user).id), "productIds": [str(ProductFactory().id)], **PRESETS}
    return lambda: api_client.post("/tryon", json=body).raise_for_status().json()["id"]


@pytest.fixture
def paused_job_id(deployment, post_job):
    """A job that the worker is in the middle of rendering."""
    deployment.render_pause_path.touch()
    job_id = post_job()
    wait_until(TryOnJob.objects.filter(id=job_id, stage="warping").exists)
    return job_id


@pytest.fixture
def socket_client(deployment, user):
    with socketio.SimpleClient(reconnection=False) as client:
        auth = {"token": issue_token(user=user)}
        client.connect(deployment.api.url, auth=auth, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS)
        yield client


def skip_stall_interval(job_id):
    TryOnJob.objects.filter(id=job_id).update(updated_at=timezone.now() - timedelta(minutes=1))


def wait_for_final_status(api_client, job_id):
    wait_until(TryOnJob.objects.filter(id=job_id).exclude(status__in=["queued", "running"]).exists)
    return api_client.get(f"/tryon/{job_id}").json()["status"]


def restart_postgres(deployment):
    deployment.postgres.restart()
    close_database_connections()


@contextmanager
def fail_storage(deployment):
    """Put a file in the storage directory's place, which makes every read and write fail, also for root."""
    moved_directory = deployment.media_root.rename(deployment.media_root.with_suffix(".moved"))
    deployment.media_root.touch()
    try:
        yield
    finally:
        deployment.media_root.unlink()
        moved_directory.rename(deployment.media_root)


def test_job_of_a_killed_worker_is_finished_by_the_next_one(deployment, api_client, paused_job_id):
    deployment.worker.kill()

    deployment.render_pause_path.unlink()
    skip_stall_interval(paused_job_id)
    deployment.worker.start()

    assert wait_for_final_status(api_client, paused_job_id) == "done"


def test_job_posted_while_redis_is_down_runs_after_it_restarts_empty(deployment, api_client, post_job):
    deployment.redis.kill()
    job_id = post_job()

    deployment.redis.start()
    skip_stall_interval(job_id)

    assert wait_for_final_status(api_client, job_id) == "done"


def test_payment_while_redis_is_down_confirms_the_order_and_keeps_its_mail(deployment, api_client, user):
    CartLineFactory(user=user)
    deployment.redis.kill()

    checkout = api_client.post("/checkout", json={"address": ADDRESS, "expectedTotalMinor": 5000}).json()
    deployment.payments.submit_card(checkout["paymentUrl"])
    api_client.get(f"/checkout/{checkout['id']}/return")

    assert (user.orders.get().status, PendingMail.objects.filter(user=user).count()) == ("paid", 1)


def test_deletion_while_redis_is_down_ends_the_session(deployment, api_client, user):
    deployment.redis.kill()

    response = api_client.post("/me/deletion", json={"handle": user.handle})

    assert (response.status_code, api_client.get("/me").status_code) == (204, 401)


def test_open_socket_receives_events_after_redis_restarts(deployment, api_client, socket_client):
    folder = api_client.post("/folders", json={"name": "Ideas"}).json()
    deployment.redis.restart()
    socket_client.input_buffer.clear()

    def is_rename_delivered():
        # Events that are emitted before the API has resubscribed are not delivered.
        api_client.put(f"/folders/{folder['id']}", json={"name": "Summer"})
        return len(socket_client.input_buffer) > 0

    wait_until(is_rename_delivered)

    assert socket_client.receive(TIMEOUT_SECONDS)[0] == "folder:update"


def test_result_is_available_after_the_socket_drops(deployment, api_client, socket_client, paused_job_id):
    socket_client.client.eio.disconnect(abort=True)

    deployment.render_pause_path.unlink()

    assert wait_for_final_status(api_client, paused_job_id) == "done"


def test_first_request_after_a_postgres_crash_sees_the_last_write(deployment, api_client):
    api_client.patch("/me", json={"bio": "Saved"})

    restart_postgres(deployment)

    assert api_client.get("/me").json()["bio"] == "Saved"


def test_job_survives_a_postgres_crash_during_its_render(deployment, api_client, paused_job_id):
    restart_postgres(deployment)

    deployment.render_pause_path.unlink()
    skip_stall_interval(paused_job_id)

    assert wait_for_final_status(api_client, paused_job_id) == "done"


def test_sign_in_reports_that_smtp_is_down(api_client, user):
    response = api_client.post("/auth/code", json={"email": user.email})

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


def test_delivered_code_stays_valid_when_smtp_fails_to_send_the_next(deployment, api_client, user):
    handler = RecordingSmtpHandler()
    smtp_server = Controller(handler, "127.0.0.1", deployment.smtp_port, ready_timeout=TIMEOUT_SECONDS)
    smtp_server.start()
    api_client.post("/auth/code", json={"email": user.email})
    smtp_server.stop()

    api_client.post("/auth/code", json={"email": user.email})

    response = api_client.post("/auth/verify", json={"email": user.email, "code": handler.subjects[0][:6]})
    assert response.status_code == 200


def test_upload_while_storage_fails_is_refused_without_a_record(deployment, api_client, user):
    deployment.media_root.mkdir(exist_ok=True)

    with fail_storage(deployment):
        response = api_client.post("/media", files={"file": ("photo.png", build_photo().read())})

    assert (response.status_code, response.json()["code"], user.media.count()) == (503, "storage_unavailable", 0)


def test_job_whose_result_cannot_be_stored_fails_and_is_refunded(deployment, api_client, user, paused_job_id):
    with fail_storage(deployment):
        deployment.render_pause_path.unlink()
        status = wait_for_final_status(api_client, paused_job_id)

    assert (status, user.tryon_usage.get().job_count) == ("failed", 0)
