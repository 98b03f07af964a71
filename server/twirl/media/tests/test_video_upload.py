import io

import av
import pytest

from twirl.core.tests.clients import read_streamed_body
from twirl.media.files import read_file
from twirl.media.tests.samples import encode_image, encode_video, upload_file
from twirl.media.video_services import load_video_frames, upload_video

LOCATION = "+38.7223-009.1393/"


def upload_and_download(client, content):
    media = upload_file(client, content, name="clip.mov", type="video").json()
    return read_streamed_body(client.get(media["url"]))


@pytest.fixture
def video_url(api_client):
    return upload_file(api_client, encode_video(), type="video").json()["url"]


def test_video_is_transcoded_to_720p_h264(api_client):
    stored = av.open(io.BytesIO(upload_and_download(api_client, encode_video(size=(1920, 1080)))))

    codec = stored.streams.video[0].codec_context
    assert (codec.name, codec.width, codec.height) == ("h264", 1280, 720)


def test_transcoding_keeps_the_duration(api_client):
    stored = av.open(io.BytesIO(upload_and_download(api_client, encode_video(seconds=3, frame_rate=60))))

    assert stored.duration / av.time_base == pytest.approx(3, abs=0.1)


def test_transcoding_keeps_the_audio(api_client):
    stored = av.open(io.BytesIO(upload_and_download(api_client, encode_video(with_audio=True))))

    assert sum(frame.samples for frame in stored.decode(audio=0)) == pytest.approx(48_000, rel=0.1)


def test_rotated_video_is_stored_upright(api_client):
    stored = av.open(io.BytesIO(upload_and_download(api_client, encode_video(rotation=-90))))

    frame = next(stored.decode(video=0)).to_image()
    assert frame.size == (48, 64)
    assert frame.getpixel((24, 8)) == pytest.approx((255, 0, 0), abs=12)


def test_location_is_not_stored_before_transcoding(user):
    content = encode_video(metadata={"location": LOCATION})

    media = upload_video(io.BytesIO(content), owner_id=user.id)

    assert LOCATION.encode() in content
    assert LOCATION.encode() not in read_file(media.file_name)


def test_location_is_not_in_the_transcoded_video(api_client):
    stored = upload_and_download(api_client, encode_video(metadata={"location": LOCATION}))

    assert LOCATION.encode() not in stored


def test_video_of_60_seconds_is_accepted(api_client):
    assert upload_file(api_client, encode_video(seconds=60, frame_rate=1), type="video").status_code == 201


def test_video_over_60_seconds_is_refused(api_client):
    response = upload_file(api_client, encode_video(seconds=62, frame_rate=1), type="video")

    assert response.json()["message"] == "This video is longer than 60 seconds. Trim it and try again."


def test_file_that_is_not_a_video_is_refused(api_client):
    assert upload_file(api_client, encode_image(), type="video").json()["code"] == "unreadable_media"


def test_frames_are_sampled_across_the_whole_video(user):
    media = upload_video(io.BytesIO(encode_video(seconds=5)), owner_id=user.id)

    assert len(list(load_video_frames(media))) == 3


def test_range_of_the_first_two_bytes_answers_206(api_client, video_url):
    whole = read_streamed_body(api_client.get(video_url))

    response = api_client.get(video_url, headers={"Range": "bytes=0-1"})

    assert response.status_code == 206
    assert response["Content-Range"] == f"bytes 0-1/{len(whole)}"
    assert read_streamed_body(response) == whole[:2]


@pytest.mark.parametrize(
    ("range_header", "expected_slice"),
    [("bytes=100-199", slice(100, 200)), ("bytes=100-", slice(100, None)), ("bytes=-50", slice(-50, None))],
)
def test_range_returns_the_requested_bytes(api_client, video_url, range_header, expected_slice):
    whole = read_streamed_body(api_client.get(video_url))

    response = api_client.get(video_url, headers={"Range": range_header})

    assert read_streamed_body(response) == whole[expected_slice]


def test_range_past_the_end_answers_416(api_client, video_url):
    assert api_client.get(video_url, headers={"Range": "bytes=99999999-"}).status_code == 416
