import pytest

from twirl.accounts.tests.factories import UserFactory
from twirl.catalog.tests.factories import ProductFactory
from twirl.media.tests.factories import UploadFactory
from twirl.tryon.tests.factories import AvatarFactory
from twirl.wardrobe.tests.factories import GarmentFactory

pytestmark = pytest.mark.usefixtures("mock_engine")


def create_product_ids(categories):
    return [ProductFactory(category=category).id for category in categories]


def test_products_garments_and_photos_combine_in_one_job(run_job, user):
    job = run_job(
        productIds=create_product_ids(["top", "shoes"]),
        garmentIds=[GarmentFactory(user=user, category="bottom").id],
        photos=[{"mediaId": UploadFactory(owner=user).id, "category": "outerwear"}],
    )

    assert [item["source"] for item in job["items"]] == ["product", "product", "garment", "photo"]


def test_fifth_garment_is_refused(post_job):
    response = post_job(productIds=create_product_ids(["top", "bottom", "outerwear", "shoes", "dress"]))

    assert response.json()["code"] == "garment_limit"


@pytest.mark.parametrize("categories", [[], ["bag"], ["top", "top"], ["dress", "bottom"]])
def test_selection_that_cannot_be_worn_is_refused(post_job, categories):
    assert post_job(productIds=create_product_ids(categories)).json()["code"] == "invalid_selection"


def test_garment_photo_can_be_used_again(post_job, user):
    photos = [{"mediaId": UploadFactory(owner=user).id, "category": "bottom"}]
    post_job(photos=photos)

    assert post_job(photos=photos).status_code == 201


def test_pending_avatar_is_refused(post_job, user):
    assert post_job(avatarId=AvatarFactory(user=user, status="pending").id).json()["code"] == "avatar_not_ready"


def test_another_users_avatar_is_not_found(post_job):
    assert post_job(avatarId=AvatarFactory().id).status_code == 404


def test_another_users_garment_is_not_found(post_job):
    garment = GarmentFactory(user=UserFactory(wardrobe_visibility="public"), category="bottom")

    assert post_job(garmentIds=[garment.id]).status_code == 404


def test_another_users_upload_is_not_found(post_job):
    upload = UploadFactory(owner=UserFactory())

    assert post_job(photos=[{"mediaId": upload.id, "category": "bottom"}]).status_code == 404
