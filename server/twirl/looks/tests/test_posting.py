import io
import uuid
from datetime import timedelta

import pytest
from django.utils import timezone

from twirl.accounts.tests.factories import UserFactory
from twirl.catalog.tests.factories import ProductFactory
from twirl.core.tests.clients import create_client, run_commit_hooks
from twirl.looks.models import Look
from twirl.looks.tasks import check_look_media, enqueue_overdue_look_checks
from twirl.looks.tests.factories import LookFactory, TagFactory
from twirl.media.models import Media
from twirl.media.tests.factories import UploadFactory
from twirl.media.tests.samples import encode_video, upload_file
from twirl.media.video_services import transcode_video, upload_video
from twirl.wardrobe.tests.factories import GarmentFactory


@pytest.fixture
def post_look(api_client, user):
    def post(*, photo_count=1, **fields):
        media_ids = [UploadFactory(owner=user).id for _ in range(photo_count)]
        return api_client.post("/looks", {"mediaIds": media_ids, **fields})

    return post


def build_tag(product, **fields):
    return {"mediaIndex": 0, "x": 0.25, "y": 0.75, "productId": product.id, **fields}


def test_look_is_pending_when_posted(post_look):
    assert post_look().json()["status"] == "pending"


def test_look_is_visible_to_others_after_content_check(post_look):
    look_id = post_look(caption="Camel over olive").json()["id"]

    response = create_client(UserFactory()).get(f"/looks/{look_id}")

    assert response.json()["caption"] == "Camel over olive"


def test_look_with_one_flagged_photo_is_rejected(post_look, set_explicit_scores):
    set_explicit_scores([0, 0.99])

    post_look(photo_count=3)

    assert Look.objects.get().status == "rejected"


def test_author_is_notified_of_rejection(post_look, set_explicit_scores, user):
    set_explicit_scores([0.99])

    post_look()

    assert user.notifications.get().payload["title"] == "Your look wasn't posted"


def test_video_with_flagged_later_frame_is_rejected(api_client, post_look, set_explicit_scores):
    media_id = upload_file(api_client, encode_video(seconds=3), type="video").json()["id"]
    set_explicit_scores([0, 0.99])

    post_look(mediaIds=[media_id], mediaType="video")

    assert Look.objects.get().status == "rejected"


def test_video_look_is_published_when_transcoding_ends(post_look, user):
    media = upload_video(io.BytesIO(encode_video()), owner_id=user.id)
    post_look(mediaIds=[media.id], mediaType="video")
    status_before = Look.objects.get().status

    with run_commit_hooks():
        transcode_video(media_id=media.id)

    assert (status_before, Look.objects.get().status) == ("pending", "published")


def test_look_fails_with_its_video(db):
    look = LookFactory(status="pending")
    Media.objects.update(status="failed")

    check_look_media(look.id)

    assert Look.objects.get().status == "failed"


def test_look_video_serves_byte_range(api_client, post_look):
    media_id = upload_file(api_client, encode_video(), type="video").json()["id"]
    video_url = post_look(mediaIds=[media_id], mediaType="video").json()["cover"]["url"]

    response = api_client.get(video_url, headers={"Range": "bytes=0-1"})

    assert response.status_code == 206
    assert response["Content-Range"].startswith("bytes 0-1/")


def test_lost_content_check_is_retried(db):
    LookFactory(status="pending", created_at=timezone.now() - timedelta(minutes=3))

    enqueue_overdue_look_checks()

    assert Look.objects.get().status == "published"


def test_repeated_content_check_does_not_publish_hidden_look(db):
    look = LookFactory(status="hidden")

    check_look_media(look.id)

    assert Look.objects.get().status == "hidden"


def test_retried_post_creates_one_look(post_look, user):
    fields = {"id": uuid.uuid4(), "mediaIds": [UploadFactory(owner=user).id]}
    post_look(**fields)

    response = post_look(**fields)

    assert response.status_code == 201
    assert Look.objects.count() == 1


def test_post_with_id_of_another_users_look_is_refused(post_look):
    assert post_look(id=LookFactory().id).status_code == 404


def test_post_with_another_users_upload_is_refused(post_look):
    response = post_look(mediaIds=[UploadFactory(owner=UserFactory()).id])

    assert response.status_code == 404
    assert not Look.objects.exists()


@pytest.mark.parametrize(
    "fields",
    [{"photo_count": 0}, {"photo_count": 11}, {"photo_count": 2, "mediaType": "video"}],
)
def test_media_count_outside_limits_is_refused(post_look, fields):
    assert list(post_look(**fields).json()["fields"]) == ["mediaIds"]


def test_try_on_result_is_labelled_as_ai_image(post_look, user):
    response = post_look(mediaIds=[UploadFactory(owner=user, is_ai_generated=True).id])

    assert response.json()["cover"]["isAiGenerated"] is True


def test_hashtags_are_normalised(post_look):
    response = post_look(hashtags=["#Layers", "layers", "E\u0301te\u0301"])

    assert response.json()["hashtags"] == ["layers", "été"]


@pytest.mark.parametrize("hashtag", ["#", "two words", "<b>", "a" * 31])
def test_malformed_hashtag_is_refused(post_look, hashtag):
    assert post_look(hashtags=[hashtag]).status_code == 400


def test_tag_keeps_its_position(post_look):
    [tag] = post_look(photo_count=2, tags=[build_tag(ProductFactory(), mediaIndex=1)]).json()["tags"]

    assert (tag["mediaIndex"], tag["x"], tag["y"]) == (1, 0.25, 0.75)


@pytest.mark.parametrize("fields", [{"mediaIndex": 1}, {"x": 1.01}, {"y": "nan"}])
def test_tag_outside_media_is_refused(post_look, fields):
    assert post_look(tags=[build_tag(ProductFactory(), **fields)]).status_code == 400


def test_tag_of_unavailable_product_is_refused(post_look):
    response = post_look(tags=[build_tag(ProductFactory(store__verified=False))])

    assert response.json()["code"] == "product_unavailable"


def test_tag_of_garment_without_product_is_similar(post_look, user):
    garment = GarmentFactory(user=user)

    response = post_look(tags=[build_tag(ProductFactory(), garmentId=garment.id)])

    assert response.json()["tags"][0]["isSimilar"] is True


def test_tag_of_garment_with_its_own_product_is_exact(post_look, user):
    garment = GarmentFactory(user=user, product=ProductFactory())

    response = post_look(tags=[build_tag(garment.product, garmentId=garment.id)])

    assert response.json()["tags"][0]["isSimilar"] is False


def test_tag_of_another_users_garment_is_refused(post_look):
    garment = GarmentFactory(user__wardrobe_visibility="public")

    assert post_look(tags=[build_tag(ProductFactory(), garmentId=garment.id)]).status_code == 404


def test_edit_leaves_omitted_fields_unchanged(api_client, user):
    look = TagFactory(look__author=user, look__visibility="private", look__hashtags=["coats"]).look

    body = api_client.patch(f"/looks/{look.id}", {"caption": "New"}).json()

    assert (body["caption"], body["visibility"], body["hashtags"], body["itemCount"]) == (
        "New",
        "private",
        ["coats"],
        1,
    )


def test_edit_replaces_tags(api_client, user):
    look = TagFactory(look__author=user).look

    response = api_client.patch(f"/looks/{look.id}", {"tags": [build_tag(ProductFactory(title="Boots"))]})

    assert [tag["product"]["title"] for tag in response.json()["tags"]] == ["Boots"]


@pytest.mark.parametrize("method", ["patch", "delete"])
def test_only_author_changes_look(api_client, method):
    assert getattr(api_client, method)(f"/looks/{LookFactory().id}").status_code == 404


def test_deleting_look_deletes_its_media(api_client, user):
    api_client.delete(f"/looks/{LookFactory(author=user).id}")

    assert not Media.objects.exists()


def test_edit_keeps_the_tag_of_a_withdrawn_product(api_client, user):
    tag = TagFactory(look__author=user, product__is_active=False)

    response = api_client.patch(f"/looks/{tag.look_id}", {"caption": "Edited", "tags": []})

    assert (response.status_code, list(tag.look.tags.all())) == (200, [tag])


def test_look_that_is_still_pending_after_six_hours_fails(db):
    look = LookFactory(status="pending", created_at=timezone.now() - timedelta(hours=7))

    enqueue_overdue_look_checks()

    look.refresh_from_db()
    assert look.status == "failed"
