import io
from datetime import timedelta

import pytest
from django.utils import timezone
from PIL import Image

from twirl.accounts.tests.factories import UserFactory
from twirl.catalog.tests.factories import ProductFactory
from twirl.core.tests.clients import count_queries, create_client, run_concurrently
from twirl.looks.tests.factories import TagFactory
from twirl.tryon.models import TryOnJob
from twirl.tryon.services.jobs import fail_job, set_stage
from twirl.tryon.tasks import recover_stalled_jobs, render_job
from twirl.tryon.tests.factories import TryOnJobFactory
from twirl.wardrobe.tests.factories import GarmentFactory
from vision.errors import RejectionReason, RenderCheckError, UnusablePhotoError

pytestmark = pytest.mark.usefixtures("mock_engine")


def get_remaining_quota(client):
    return client.get("/tryon/quota").json()["remaining"]


def test_each_stage_is_emitted_to_the_owner(post_job, fake_emitter, user):
    post_job()

    stages = [payload["stage"] for payload in fake_emitter.list_payloads("tryon:update", user)]
    assert stages == ["preparing", "posing", "warping", "shading", "lighting", "done"]


def test_result_is_marked_as_an_ai_composite(api_client, run_job):
    result = Image.open(io.BytesIO(api_client.get(run_job()["resultUrl"]).content))

    assert b"compositeWithTrainedAlgorithmicMedia" in result.info["xmp"]


def test_result_is_not_served_to_another_user(run_job):
    assert create_client(UserFactory()).get(run_job()["resultUrl"]).status_code == 404


def test_twenty_first_job_of_a_day_is_refused(post_job, drop_enqueued_tasks):
    assert [post_job().status_code for _ in range(21)] == [201] * 20 + [429]


def test_quota_resets_at_utc_midnight(api_client, post_job, time_machine):
    time_machine.move_to("2027-05-13T23:59:00Z")
    post_job()

    time_machine.move_to("2027-05-14T00:00:00Z")

    assert get_remaining_quota(api_client) == 20


def test_deleting_a_result_does_not_refund_it(api_client, run_job):
    api_client.delete(f"/tryon/{run_job()['id']}")

    assert get_remaining_quota(api_client) == 19


def test_failed_render_check_fails_the_job_and_refunds_it(api_client, run_job, mock_engine):
    mock_engine.render_tryon.side_effect = RenderCheckError("coverage")

    assert run_job()["status"] == "failed"
    assert get_remaining_quota(api_client) == 20


def test_unusable_garment_photo_says_how_to_retake_it(run_job, mock_engine):
    mock_engine.load_garment_analysis.side_effect = UnusablePhotoError(RejectionReason.GARMENT_NOT_FLAT, "symmetry")

    job = run_job(productIds=[ProductFactory(title="Linen shirt").id])

    assert job["error"] == "Linen shirt: Spread the garment out flat, front side up, and retake the photo from above."


def test_job_queued_for_over_90_seconds_fails_and_is_refunded(api_client, post_job, drop_enqueued_tasks, time_machine):
    time_machine.move_to("2027-05-13T12:00:00Z")
    job_id = post_job().json()["id"]

    time_machine.shift(91)

    assert api_client.get(f"/tryon/{job_id}").json()["status"] == "failed"
    assert get_remaining_quota(api_client) == 20


def test_late_task_does_not_render_a_timed_out_job(post_job, drop_enqueued_tasks, mock_engine, time_machine):
    job_id = post_job().json()["id"]
    time_machine.move_to(timezone.now() + timedelta(seconds=91))

    render_job(job_id)

    mock_engine.render_tryon.assert_not_called()


def test_late_stage_does_not_reopen_a_failed_job(post_job, drop_enqueued_tasks):
    job = TryOnJob.objects.get(id=post_job().json()["id"])
    fail_job(job_id=job.id, message="Timed out")

    set_stage(job=job, stage="warping")

    assert TryOnJob.objects.get().status == "failed"


def test_job_fails_when_its_only_garment_was_deleted(post_job, drop_enqueued_tasks, user):
    garment = GarmentFactory(user=user)
    job_id = post_job(productIds=[], garmentIds=[garment.id]).json()["id"]
    garment.delete()

    render_job(job_id)

    assert TryOnJob.objects.get().error == "This garment is no longer in your wardrobe."


def test_job_whose_task_was_lost_is_rendered_by_the_periodic_task(post_job, drop_enqueued_tasks, time_machine):
    post_job()
    time_machine.move_to(timezone.now() + timedelta(seconds=25))

    recover_stalled_jobs()

    assert TryOnJob.objects.get().status == "done"


def test_redelivered_task_raises_the_looks_count_once(post_job):
    tag = TagFactory()
    job_id = post_job(productIds=[tag.product_id], lookId=tag.look_id).json()["id"]

    render_job(job_id)

    tag.look.refresh_from_db()
    assert tag.look.try_on_count == 1


def test_failed_job_does_not_raise_the_looks_count(post_job, mock_engine):
    tag = TagFactory()
    mock_engine.render_tryon.side_effect = RenderCheckError("coverage")

    post_job(productIds=[tag.product_id], lookId=tag.look_id)

    tag.look.refresh_from_db()
    assert tag.look.try_on_count == 0


def test_look_that_tags_none_of_the_products_is_not_credited(run_job):
    assert run_job(lookId=TagFactory().look_id)["lookId"] is None


def test_history_query_count_is_independent_of_job_count(api_client, post_job):
    post_job()
    expected = count_queries(lambda: api_client.get("/tryon"))
    post_job()
    post_job()

    assert count_queries(lambda: api_client.get("/tryon")) == expected


def test_result_of_own_avatar_is_copied_to_an_ai_labelled_upload(api_client, user):
    job = TryOnJobFactory(user=user)

    assert api_client.post(f"/tryon/{job.id}/upload").json()["isAiGenerated"] is True


def test_result_of_a_friends_avatar_cannot_be_posted(api_client, user):
    job = TryOnJobFactory(user=user, avatar__is_self=False, avatar__consent_given=True)

    assert api_client.post(f"/tryon/{job.id}/upload").status_code == 404


def test_concurrent_requests_cannot_exceed_the_quota(transactional_db, post_job, drop_enqueued_tasks, user):
    user.tryon_usage.create(date=timezone.now().date(), job_count=19)

    responses = run_concurrently([post_job] * 3)

    assert sorted(response.status_code for response in responses) == [201, 429, 429]
