from datetime import timedelta
from unittest.mock import Mock
from uuid import uuid4

import numpy as np
import pytest
from django.utils.timezone import now

from twirl.catalog.tests.factories import ProductFactory
from twirl.core.tests.clients import run_commit_hooks
from twirl.media.models import Media
from twirl.media.tests.factories import UploadFactory
from twirl.wardrobe import tasks
from twirl.wardrobe.models import GarmentPhoto
from twirl.wardrobe.services.detection import run_detection
from twirl.wardrobe.tests.factories import GarmentFactory, GarmentPhotoFactory
from vision.detection.detect import GarmentDetection

RED_JACKET = GarmentDetection(
    cutout=np.full((8, 6, 4), 200, np.uint8), category="outerwear", colour="red", season="autumn", brand="Norda"
)
NOTHING = GarmentDetection(cutout=None, category=None, colour=None, season=None, brand=None)


@pytest.fixture(autouse=True)
def mock_detector(monkeypatch):
    detector = Mock(return_value=RED_JACKET)
    monkeypatch.setattr("twirl.wardrobe.services.detection.detect_garment", detector)
    monkeypatch.setattr("vision.content_check.compute_explicit_score", lambda image: 0.0)
    return detector


@pytest.fixture
def photo(user):
    return GarmentPhotoFactory(user=user, status="pending", cutout=None)


def read_outcome(photo):
    photo.refresh_from_db()
    return photo.status, photo.reason


def test_uploaded_photo_reports_the_detected_fields(api_client, user):
    photo_id = uuid4()
    api_client.post("/wardrobe/photos", {"id": photo_id, "mediaId": UploadFactory(owner=user).id})

    body = api_client.get(f"/wardrobe/photos/{photo_id}").json()

    actual = [body[key] for key in ["status", "category", "colour", "season", "brand"]]
    assert actual == ["ready", "outerwear", "red", "autumn", "Norda"]


def test_upload_that_is_repeated_after_a_lost_response_creates_one_photo(api_client, user):
    photo_id = uuid4()
    api_client.post("/wardrobe/photos", {"id": photo_id, "mediaId": UploadFactory(owner=user).id})

    response = api_client.post("/wardrobe/photos", {"id": photo_id, "mediaId": UploadFactory(owner=user).id})

    assert response.status_code == 201
    assert GarmentPhoto.objects.count() == 1


def test_another_users_upload_is_not_found(api_client):
    upload = UploadFactory(owner=GarmentFactory().user)

    assert api_client.post("/wardrobe/photos", {"id": uuid4(), "mediaId": upload.id}).status_code == 404


@pytest.mark.parametrize("path", ["/wardrobe/photos/{}", "/wardrobe/photos/{}/cutout"])
def test_another_users_photo_is_not_found(api_client, path):
    garment = GarmentFactory(user__wardrobe_visibility="public")

    assert api_client.get(path.format(garment.photo_id)).status_code == 404


def test_colour_that_was_edited_before_detection_stays(user, photo):
    garment = GarmentFactory(user=user, photo=photo, colour="pink")

    run_detection(photo_id=photo.id)

    garment.refresh_from_db()
    assert garment.colour == "pink"


def test_late_detection_fills_the_empty_fields_of_a_saved_garment(user, photo):
    garment = GarmentFactory(user=user, photo=photo, colour=None, season=None)

    run_detection(photo_id=photo.id)

    garment.refresh_from_db()
    assert (garment.colour, garment.season, garment.brand) == ("red", "autumn", "Norda")


def test_image_url_changes_when_the_cutout_arrives(api_client, user, photo):
    garment = GarmentFactory(user=user, photo=photo)
    previous_url = api_client.get(f"/wardrobe/{garment.id}").json()["thumbnailUrl"]

    run_detection(photo_id=photo.id)

    assert api_client.get(f"/wardrobe/{garment.id}").json()["thumbnailUrl"] != previous_url


def test_known_brands_are_the_catalogues_and_the_users_own(user, photo, mock_detector):
    ProductFactory(brand="Norda")
    GarmentFactory(user=user, brand="Atelier Rua")
    GarmentFactory(brand="Another user's brand")

    run_detection(photo_id=photo.id)

    assert mock_detector.call_args.args[1] == ["Atelier Rua", "Norda"]


def test_photo_without_a_garment_is_rejected(photo, mock_detector):
    mock_detector.return_value = NOTHING

    run_detection(photo_id=photo.id)

    assert read_outcome(photo) == ("rejected", "no_garment")


def test_flagged_photo_is_rejected(photo, monkeypatch):
    monkeypatch.setattr("vision.content_check.compute_explicit_score", lambda image: 1.0)

    run_detection(photo_id=photo.id)

    assert read_outcome(photo) == ("rejected", "flagged_content")


def test_garment_is_saved_with_its_plain_photo_after_failed_detection(api_client, user):
    photo = GarmentPhotoFactory(user=user, status="rejected", reason="no_garment", cutout=None)

    garment = api_client.post("/wardrobe", {"id": uuid4(), "photoId": photo.id, "category": "bag"}).json()

    assert api_client.get(garment["photoUrl"])["Content-Type"] == "image/jpeg"


def test_photo_that_is_deleted_during_detection_leaves_no_file(photo, mock_detector):
    mock_detector.side_effect = lambda image, brands: photo.delete() and RED_JACKET

    run_detection(photo_id=photo.id)

    assert Media.objects.count() == 0


@pytest.mark.parametrize(("age_seconds", "expected"), [(30, "pending"), (90, "ready")])
def test_lost_task_is_enqueued_again_after_a_minute(db, age_seconds, expected):
    photo = GarmentPhotoFactory(status="pending", cutout=None, enqueued_at=now() - timedelta(seconds=age_seconds))

    with run_commit_hooks():
        tasks.retry_overdue_detections()

    assert read_outcome(photo) == (expected, None)


def test_photo_is_rejected_after_three_crashes_without_waiting_for_beat(photo, mock_detector, settings):
    settings.CELERY_TASK_EAGER_PROPAGATES = False
    mock_detector.side_effect = RuntimeError

    tasks.detect_garment_photo.delay(str(photo.id))

    assert (read_outcome(photo), mock_detector.call_count) == (("rejected", "processing_error"), 3)


@pytest.mark.parametrize(("age_seconds", "expected"), [(0, True), (61, False)])
def test_progress_of_a_pending_photo_ends_after_a_minute(api_client, user, age_seconds, expected):
    photo = GarmentPhotoFactory(user=user, status="pending", created_at=now() - timedelta(seconds=age_seconds))

    assert api_client.get(f"/wardrobe/photos/{photo.id}").json()["isDetecting"] is expected


def test_only_old_photos_without_a_garment_expire(db):
    created_at = now() - timedelta(days=15)
    GarmentPhotoFactory(created_at=created_at)
    expected = {GarmentFactory(photo__created_at=created_at).photo, GarmentPhotoFactory()}

    tasks.delete_unsaved_photos()

    assert set(GarmentPhoto.objects.all()) == expected
