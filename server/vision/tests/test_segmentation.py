import numpy as np
import pytest

from vision.detection.segmentation import crop_image, cut_out_garment
from vision.errors import RejectionReason, UnusablePhotoError
from vision.layer import Box
from vision.tests.garment_photos import create_plain_background, create_striped_bedding, photograph_garment


def create_transparent_image():
    image = np.zeros((100, 100, 4), np.uint8)
    image[20:60, 30:80] = (255, 255, 255, 255)
    return image


@pytest.mark.parametrize(
    ("file_name", "background"),
    [
        pytest.param("jumper_green.svg", create_striped_bedding(), id="patterned background"),
        pytest.param("dress_floral.svg", create_plain_background(240), id="patterned garment"),
        pytest.param("tshirt_white.svg", create_plain_background(255), id="white on white"),
        pytest.param("dress_slip.svg", create_plain_background(244), id="thin straps"),
    ],
)
def test_cutout_has_size_and_area_of_garment(file_name, background):
    photo, expected_mask = photograph_garment(file_name, background)

    mask = cut_out_garment(photo)[..., 3] > 127

    assert mask.shape == pytest.approx(Box.from_mask(expected_mask).shape, rel=0.04)
    assert mask.sum() == pytest.approx(expected_mask.sum(), rel=0.04)


def test_garment_that_reaches_the_frame_is_complete():
    photo, mask = photograph_garment("jeans_blue.svg", create_plain_background(240))

    cutout = cut_out_garment(crop_image(photo, Box.from_mask(mask)))

    assert (cutout[..., 3] > 127).sum() == pytest.approx(mask.sum(), rel=0.04)


def test_hard_shadow_is_removed():
    background = create_plain_background(240)
    _, mask = photograph_garment("jumper_green.svg", background)
    background[np.roll(mask, (12, 16), axis=(0, 1))] = 150
    photo, _ = photograph_garment("jumper_green.svg", background)

    assert (cut_out_garment(photo)[..., 3] > 127).sum() == pytest.approx(mask.sum(), rel=0.02)


def test_white_sole_on_white_is_kept():
    photo, mask = photograph_garment("trainers_running.svg", create_plain_background(250))

    assert (cut_out_garment(photo)[..., 3] > 127).sum() == pytest.approx(mask.sum(), rel=0.04)


def test_outline_has_no_background_fringe():
    photo, _ = photograph_garment("jumper_green.svg", create_plain_background(255))

    cutout = cut_out_garment(photo)

    outline_reds = cutout[(cutout[..., 3] > 0) & (cutout[..., 3] < 255), 0]
    assert np.percentile(outline_reds, 99) < 110


def test_transparent_image_is_cropped_to_its_alpha():
    cutout = cut_out_garment(create_transparent_image())

    assert np.array_equal(cutout, np.full((40, 50, 4), 255))


def test_drop_shadow_of_transparent_image_is_removed():
    image = create_transparent_image()
    image[80:90, 30:80] = (0, 0, 0, 60)

    assert cut_out_garment(image).shape == (40, 50, 4)


def test_opaque_alpha_channel_is_ignored():
    photo, _ = photograph_garment("jeans_blue.svg", create_plain_background(240))
    opaque_photo = np.dstack([photo, np.full(photo.shape[:2], 255, np.uint8)])

    assert np.array_equal(cut_out_garment(opaque_photo), cut_out_garment(photo))


@pytest.mark.parametrize(
    "image",
    [
        pytest.param(create_plain_background(255), id="white"),
        pytest.param(create_plain_background(0), id="black"),
        pytest.param(create_striped_bedding(), id="empty bed"),
        pytest.param(np.zeros((50, 50, 4), np.uint8), id="fully transparent"),
        pytest.param(np.full((1, 1, 3), 128, np.uint8), id="one pixel"),
        pytest.param(np.full((1, 2000, 3), 128, np.uint8), id="one row"),
    ],
)
def test_image_without_garment_is_rejected(image):
    with pytest.raises(UnusablePhotoError) as error:
        cut_out_garment(image)

    assert error.value.reason == RejectionReason.NO_GARMENT
