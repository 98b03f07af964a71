"""When analyses are computed. The analysers are mocks; test_engine_integration.py has the real ones."""

from types import SimpleNamespace
from unittest.mock import Mock
from uuid import uuid4

import numpy as np
import pytest
from django.core.management import CommandError, call_command

from twirl.catalog.tests.factories import ProductFactory
from twirl.core.tests.clients import run_commit_hooks
from twirl.store_feed.tests.clients import create_store_client, post_products
from twirl.tryon.models import StoredAnalysis
from twirl.tryon.tests.factories import AvatarFactory
from twirl.wardrobe.services.detection import run_detection
from twirl.wardrobe.tests.factories import GarmentFactory, GarmentPhotoFactory
from vision.detection.detect import GarmentDetection
from vision.errors import RejectionReason, UnusablePhotoError

PIXELS = np.zeros((32, 24, 3), np.uint8)


@pytest.fixture(autouse=True)
def analyzers(db, monkeypatch):
    analysis = SimpleNamespace(to_bytes=lambda: b"analysis", framed_photo=PIXELS)
    analyzers = SimpleNamespace(avatar=Mock(return_value=analysis), garment=Mock(return_value=analysis))
    monkeypatch.setattr("vision.avatar.analysis.analyze_avatar", analyzers.avatar)
    monkeypatch.setattr("vision.garment.analysis.analyze_garment", analyzers.garment)
    monkeypatch.setattr("vision.avatar.analysis.AvatarAnalysis.from_bytes", Mock())
    monkeypatch.setattr("vision.garment.analysis.GarmentAnalysis.from_bytes", Mock())
    monkeypatch.setattr("vision.content_check.compute_explicit_score", lambda image: 0.0)
    monkeypatch.setattr("twirl.tryon.services.analyses.cut_out_garment", Mock())
    monkeypatch.setattr("twirl.tryon.services.rendering.render_tryon", Mock(return_value=PIXELS))
    set_analysis_versions(monkeypatch, 1)
    return analyzers


def set_analysis_versions(monkeypatch, version):
    monkeypatch.setattr("vision.avatar.analysis.ANALYSIS_VERSION", version)
    monkeypatch.setattr("vision.garment.analysis.ANALYSIS_VERSION", version)


def list_keys(photo):
    return sorted(StoredAnalysis.objects.filter(source=photo).values_list("key", flat=True))


def post_garment(client, photo, category="top"):
    return client.post("/wardrobe", {"id": uuid4(), "photoId": photo.id, "category": category}).json()


def test_saved_garment_is_analysed(api_client, user):
    photo = GarmentPhotoFactory(user=user)

    post_garment(api_client, photo)

    assert list_keys(photo.cutout) == ["garment:1:top:{}"]


def test_first_job_with_a_saved_garment_analyses_nothing(api_client, user, run_job, analyzers):
    garment = post_garment(api_client, GarmentPhotoFactory(user=user))
    analyzers.garment.reset_mock()

    job = run_job(productIds=[], garmentIds=[garment["id"]])

    assert (job["status"], analyzers.garment.call_count) == ("done", 0)


def test_garment_saved_before_detection_is_analysed_only_from_its_cutout(api_client, user, monkeypatch):
    detection = GarmentDetection(np.zeros((8, 6, 4), np.uint8), category="top", colour=None, season=None, brand=None)
    monkeypatch.setattr("twirl.wardrobe.services.detection.detect_garment", Mock(return_value=detection))
    photo = GarmentPhotoFactory(user=user, status="pending", cutout=None)
    post_garment(api_client, photo)

    with run_commit_hooks():
        run_detection(photo_id=photo.id)

    photo.refresh_from_db()
    assert StoredAnalysis.objects.get().source == photo.cutout


def test_garment_is_analysed_in_its_new_category(api_client, user):
    garment = GarmentFactory(user=user, category="top")

    api_client.patch(f"/wardrobe/{garment.id}", {"category": "dress"})

    assert list_keys(garment.photo.cutout) == ["garment:1:dress:{}"]


def test_garment_is_analysed_from_its_new_photo(api_client, user):
    photo = GarmentPhotoFactory(user=user)

    api_client.patch(f"/wardrobe/{GarmentFactory(user=user).id}", {"photoId": photo.id})

    assert list_keys(photo.cutout) == ["garment:1:top:{}"]


def test_bag_is_not_analysed(api_client, user, analyzers):
    post_garment(api_client, GarmentPhotoFactory(user=user), category="bag")

    analyzers.garment.assert_not_called()


def test_garment_that_cannot_be_tried_on_is_still_saved(api_client, user, analyzers):
    analyzers.garment.side_effect = UnusablePhotoError(RejectionReason.GARMENT_NOT_FLAT, "symmetry")

    assert post_garment(api_client, GarmentPhotoFactory(user=user))["category"] == "top"


def test_purchased_garment_is_rendered_with_its_stores_overrides(user, run_job):
    product = ProductFactory(tryon_overrides={"length": "crop"})

    run_job(productIds=[], garmentIds=[GarmentFactory(user=user, product=product).id])

    assert list_keys(product.cutout) == ['garment:1:top:{"length": "crop"}']


def test_scanned_garment_in_another_category_keeps_the_products_analysis(user, run_job):
    product = ProductFactory(category="top")
    run_job(productIds=[product.id])

    run_job(productIds=[], garmentIds=[GarmentFactory(user=user, product=product, category="dress").id])

    assert list_keys(product.cutout) == ["garment:1:dress:{}", "garment:1:top:{}"]


@pytest.mark.parametrize(
    ("changes", "expected_keys"),
    [
        ({"category": "dress"}, ["garment:1:dress:{}"]),
        ({"tryonOverrides": {"length": "crop"}}, ['garment:1:top:{"length": "crop"}']),
        ({"priceMinor": 900}, []),
    ],
)
def test_feed_analyses_a_product_whose_category_or_overrides_changed(changes, expected_keys):
    product = ProductFactory(category="top")

    post_products(create_store_client(product.store), {"sku": product.sku, **changes})

    assert list_keys(product.cutout) == expected_keys


def test_job_replaces_the_analyses_of_an_earlier_version(run_job, monkeypatch):
    run_job()
    set_analysis_versions(monkeypatch, 10)

    run_job()

    assert sorted(StoredAnalysis.objects.values_list("key", flat=True)) == ["avatar:10:", "garment:10:top:{}"]


def test_new_avatar_analysis_replaces_the_framed_photo(avatar, run_job):
    assert avatar.framed_photo_id.hex[:8] not in run_job()["avatar"]["framedPhotoUrl"]


def test_refresh_command_recomputes_avatars_products_and_garments(monkeypatch):
    photos = [AvatarFactory().photo, ProductFactory().cutout, GarmentFactory().photo.cutout]
    call_command("refresh_analyses")
    set_analysis_versions(monkeypatch, 2)

    call_command("refresh_analyses")

    assert [list_keys(photo) for photo in photos] == [["avatar:2:"], ["garment:2:top:{}"], ["garment:2:top:{}"]]


def test_repeated_refresh_command_skips_current_analyses(analyzers):
    ProductFactory()

    call_command("refresh_analyses")
    call_command("refresh_analyses")

    assert analyzers.garment.call_count == 1


def test_refresh_command_continues_after_a_failure(analyzers):
    AvatarFactory()
    product = ProductFactory()
    analyzers.avatar.side_effect = ValueError

    with pytest.raises(CommandError, match="1 analyses failed"):
        call_command("refresh_analyses")

    assert list_keys(product.cutout) == ["garment:1:top:{}"]
