"""Avatars and jobs through the API, with the real engine and the sample artwork."""

import io
import re

import pytest
from PIL import ExifTags, Image, ImageOps

from dev.sample_files import SAMPLES_DIRECTORY, load_sample_array, read_sample_bytes
from twirl.catalog.tests.factories import ProductFactory
from twirl.media.services import store_data
from twirl.media.tests.samples import encode_image, upload_file
from twirl.tryon.models import StoredAnalysis

BLOCKED_MESSAGE = "This image can't be used for try-on."


def add_avatar(client, content):
    client.put("/me/photo-consent")
    body = {"name": "Me", "mediaId": upload_file(client, content).json()["id"], "isSelf": True}
    return client.get(f"/avatars/{client.post('/avatars', body).json()['id']}").json()


@pytest.fixture
def finished_job(api_client, run_job):
    avatar = add_avatar(api_client, read_sample_bytes(SAMPLES_DIRECTORY / "people" / "figure_1.svg"))
    product = ProductFactory(cutout__image=Image.fromarray(load_sample_array("products/jumper_green.svg")))
    return run_job(avatarId=avatar["id"], productIds=[product.id])


def test_result_shows_the_green_jumper_on_the_chest(api_client, finished_job):
    result = Image.open(io.BytesIO(api_client.get(finished_job["resultUrl"]).content))

    red, green, blue = result.getpixel((384, 340))
    assert green > max(red, blue) + 10


def test_avatar_and_product_with_unreadable_analyses_of_an_earlier_version_render(finished_job, run_job):
    for analysis in StoredAnalysis.objects.all():
        analysis.key = re.sub(r":\d+", ":0", analysis.key, count=1)
        analysis.data = store_data(io.BytesIO(b"earlier format"), owner_id=analysis.source.owner_id)
        analysis.save()

    job = run_job(avatarId=finished_job["avatarId"], productIds=finished_job["productIds"])

    assert job["status"] == "done"


def test_deleting_avatars_deletes_their_photos_analyses_and_results(api_client, finished_job, settings, user):
    for avatar in user.avatars.all():
        api_client.delete(f"/avatars/{avatar.id}")

    assert list((settings.MEDIA_ROOT / "users" / str(user.id)).iterdir()) == []


@pytest.mark.parametrize(("size", "expected_reason"), [((300, 511), "too_small"), ((600, 800), "no_person")])
def test_unusable_avatar_photo_is_rejected_with_its_reason(api_client, size, expected_reason):
    avatar = add_avatar(api_client, encode_image(Image.new("RGB", size, "white")))

    assert (avatar["status"], avatar["rejectionReason"]) == ("rejected", expected_reason)


def test_photo_stored_sideways_is_accepted_at_its_upright_height(api_client):
    figure = Image.fromarray(load_sample_array("people/figure_1.svg"))
    sideways = ImageOps.fit(figure, (480, 800)).rotate(90, expand=True)
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert add_avatar(api_client, encode_image(sideways, exif=exif))["status"] == "ready"


def test_explicit_avatar_photo_is_rejected(api_client, monkeypatch):
    monkeypatch.setattr("vision.content_check.compute_explicit_score", lambda image: 0.99)

    assert add_avatar(api_client, encode_image())["rejectionMessage"] == BLOCKED_MESSAGE


def test_explicit_garment_photo_blocks_the_job(finished_job, run_job, monkeypatch):
    monkeypatch.setattr("vision.content_check.compute_explicit_score", lambda image: 0.99)

    job = run_job(avatarId=finished_job["avatarId"])

    assert (job["status"], job["error"]) == ("blocked", BLOCKED_MESSAGE)


def test_avatar_flagged_in_the_admin_blocks_the_job(admin_client, avatar, run_job):
    admin_client.post("/admin/tryon/avatar/", {"action": "flag_avatar_photos", "_selected_action": [avatar.id]})

    job = run_job()

    assert (job["status"], job["error"]) == ("blocked", BLOCKED_MESSAGE)
