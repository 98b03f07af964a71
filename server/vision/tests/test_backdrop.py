import numpy as np
import pytest

from vision.detection.backdrop import add_backdrop_evidence
from vision.detection.margins import is_tight_shop_photo, run_segmenter_with_margin
from vision.detection.segmentation import crop_image
from vision.layer import Box
from vision.raster import resize_image
from vision.tests.garment_photos import PHOTO_SHAPE, create_plain_background, photograph_garment

BACKDROP = (240, 240, 240)
NAVY = (20, 35, 70)
GREY = (130, 130, 130)
GARMENT = np.s_[50:250, 60:200]
UNCERTAIN_LOGIT = 1.5


def create_scene(fabric_colour):
    """Return a photo of a rectangle on a plain backdrop, and the logits of a network that is certain of both."""
    image, logits = np.full((300, 300, 3), BACKDROP, np.uint8), np.full((300, 300), -5, np.float32)
    image[GARMENT], logits[GARMENT] = fabric_colour, 5
    return image, logits


def test_cast_shadow_that_the_network_half_includes_is_background():
    image, logits = create_scene(NAVY)
    image[60:260, 200:220] = GREY
    logits[60:260, 200:220] = -1
    logits[60:160, 200:220] = UNCERTAIN_LOGIT

    assert add_backdrop_evidence(image, logits)[65:155, 202:218].max() < 0


def test_grey_trim_without_a_shadow_beside_it_is_garment():
    image, logits = create_scene(NAVY)
    image[60:260, 200:220] = GREY
    logits[60:260, 200:220] = UNCERTAIN_LOGIT

    assert add_backdrop_evidence(image, logits)[65:255, 202:218].min() > 0


def test_gap_in_a_white_garment_is_background():
    image, logits = create_scene((236, 233, 226))
    image[120:250, 90:104] = BACKDROP
    logits[120:250, 90:104] = UNCERTAIN_LOGIT

    assert add_backdrop_evidence(image, logits)[125:250, 93:101].max() < 0


def test_print_in_the_colour_of_the_backdrop_is_garment():
    image, logits = create_scene(NAVY)
    image[100:150, 100:160] = BACKDROP
    logits[100:150, 100:160] = UNCERTAIN_LOGIT

    assert add_backdrop_evidence(image, logits)[100:150, 100:160].min() > 0


def test_patterned_background_gives_no_evidence():
    image, logits = create_scene(NAVY)
    image[:, np.arange(300) % 20 < 8] = GREY

    assert np.array_equal(add_backdrop_evidence(image, logits), logits)


@pytest.mark.parametrize(("margin", "expected"), [(2, True), (40, False)])
def test_shop_photo_is_tight_if_the_garment_reaches_the_frame(margin, expected):
    photo, mask = photograph_garment("jeans_blue.svg", create_plain_background(BACKDROP))
    frame = Box.from_mask(mask).expand(margin).get_slices(Box(0, 0, *PHOTO_SHAPE[::-1]))

    assert is_tight_shop_photo(photo[frame], mask[frame]) == expected


def test_logits_of_a_pass_with_a_margin_cover_the_photo_alone():
    photo, mask = photograph_garment("jeans_blue.svg", create_plain_background(BACKDROP))
    photo, mask = (crop_image(image, Box.from_mask(mask)) for image in (photo, mask))

    logits = resize_image(run_segmenter_with_margin(photo).mask_logits, mask.shape)

    assert np.mean((logits > 0) == mask) > 0.95
