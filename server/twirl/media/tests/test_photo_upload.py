import io

from PIL import ExifTags, Image

from twirl.accounts.tests.factories import UserFactory
from twirl.core.tests.clients import create_client
from twirl.media.tests.samples import encode_image, upload_file


def download_image(client, url):
    return Image.open(io.BytesIO(client.get(url).content))


def test_photo_is_served_in_full_and_list_sizes(api_client):
    media = upload_file(api_client, encode_image(Image.new("RGB", (1200, 1600)))).json()

    assert download_image(api_client, media["url"]).size == (1200, 1600)
    assert download_image(api_client, media["thumbnailUrl"]).size == (480, 640)


def test_heic_with_a_jpg_name_is_decoded_by_content(api_client):
    response = upload_file(api_client, encode_image(image_format="HEIF"), name="photo.jpg")

    assert download_image(api_client, response.json()["url"]).size == (64, 48)


def test_transparency_is_kept(api_client):
    source = Image.new("RGBA", (64, 48), (0, 0, 0, 0))
    source.paste("white", (16, 12, 48, 36))

    media = upload_file(api_client, encode_image(source, "PNG")).json()

    stored = download_image(api_client, media["url"])
    assert stored.getpixel((0, 0))[3] == 0
    assert stored.getpixel((32, 24)) == (255, 255, 255, 255)


def test_gps_tags_are_removed_from_both_sizes(api_client):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (38.0, 42.0, 0.0)}

    media = upload_file(api_client, encode_image(exif=exif)).json()

    assert dict(download_image(api_client, media["url"]).getexif()) == {}
    assert dict(download_image(api_client, media["thumbnailUrl"]).getexif()) == {}


def test_unreadable_photo_gets_a_message_that_names_the_formats(api_client):
    response = upload_file(api_client, b"%PDF-1.7")

    assert response.status_code == 400
    assert response.json()["message"] == "We couldn't read this photo. Choose a JPEG, PNG, HEIC or WebP."


def test_large_upload_with_a_revoked_token_answers_401(api_client, user):
    user.device_tokens.all().delete()

    response = upload_file(api_client, bytes(10 * 1024 * 1024))

    assert response.status_code == 401


def test_upload_is_not_served_to_another_user(api_client):
    media = upload_file(api_client, encode_image()).json()

    assert create_client(UserFactory()).get(media["url"]).status_code == 404


def test_photo_is_served_to_an_image_loader_that_accepts_only_images(api_client):
    media = upload_file(api_client, encode_image()).json()

    assert api_client.get(media["url"], headers={"Accept": "image/*"}).status_code == 200
