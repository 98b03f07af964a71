import cv2
import numpy as np
import pytest

from vision.errors import UnusablePhotoError
from vision.garment.crotch import paint_crotch, paint_gap_wedge
from vision.garment.cutout import Cutout, convert_to_layer, create_cutout, remove_hanger_hook
from vision.garment.waistband import remove_back_waistband

BLUE = (40, 70, 140, 255)
DARK_BLUE = (25, 45, 95, 255)
RED = (220, 20, 20, 255)


def draw_skirt():
    image = np.zeros((600, 500, 4), np.uint8)
    return cv2.fillPoly(image, [np.array([(100, 50), (400, 50), (450, 580), (50, 580)])], BLUE)


def draw_open_skirt(inside_colour, sag_pixels):
    columns = np.arange(100, 401)
    front_edge = np.column_stack([columns, 50 + sag_pixels * (1 - ((columns - 250) / 150) ** 2)])
    return cv2.fillPoly(draw_skirt(), [front_edge.astype(np.int32)], inside_colour)


def convert_to_cutout(image):
    return create_cutout(convert_to_layer(image))


def count_pixels(cutout: Cutout, colour):
    return np.count_nonzero(cutout.mask & (np.abs(255 * cutout.colour - colour[:3]).max(axis=-1) < 10))


@pytest.mark.parametrize("inside_colour", [RED, DARK_BLUE], ids=["lining", "shadow"])
@pytest.mark.parametrize("sag_pixels", [20, 55])
def test_inside_above_a_sagging_front_is_removed(inside_colour, sag_pixels):
    cutout = convert_to_cutout(draw_open_skirt(inside_colour, sag_pixels))

    assert count_pixels(remove_back_waistband(cutout), inside_colour) == 0


def test_sagging_front_is_lifted_to_the_corners():
    cutout = remove_back_waistband(convert_to_cutout(draw_open_skirt(RED, sag_pixels=55)))

    assert cutout.column_tops[260] == pytest.approx(cutout.column_tops[125], abs=4)


def test_contrasting_waistband_is_kept():
    image = draw_skirt()
    image[50:80][image[50:80, :, 3] > 0] = RED
    cutout = convert_to_cutout(image)

    assert count_pixels(remove_back_waistband(cutout), RED) > 0.85 * count_pixels(cutout, RED)


def test_cutout_of_thin_lines_is_refused():
    image = draw_skirt()
    image[:, np.arange(500) % 40 >= 10] = 0

    with pytest.raises(UnusablePhotoError, match="CLIP_RADIUS_PIXELS"):
        remove_back_waistband(convert_to_cutout(image))


def test_background_at_the_top_of_the_leg_gap_is_painted_over():
    cutout = convert_to_cutout(cv2.line(draw_skirt(), (250, 280), (250, 340), RED, 8))

    painted = paint_crotch(cutout, divider=np.array([(262, 0), (262, 600)]), crotch_y=320, hip_width=350)

    assert painted.colour[..., 0].max() < 0.25


def test_wide_wedge_of_background_above_the_leg_gap_is_painted_over():
    image = cv2.fillPoly(draw_skirt(), [np.array([(250, 290), (225, 330), (275, 330)])], RED)

    painted = paint_gap_wedge(convert_to_cutout(image), gap_top=np.array([262, 340]), hip_width=350)

    assert painted.colour[..., 0].max() < 0.3


def test_print_beside_the_top_of_the_leg_gap_is_kept():
    cutout = convert_to_cutout(cv2.circle(draw_skirt(), (285, 315), 8, RED, cv2.FILLED))

    painted = paint_gap_wedge(cutout, gap_top=np.array([262, 340]), hip_width=350)

    np.testing.assert_array_equal(painted.colour, cutout.colour)


@pytest.mark.parametrize(
    ("column", "width", "expected_height"),
    [(250, 30, 531), (130, 8, 531), (130, 30, 581)],
    ids=["central hook", "off-centre wire", "single strap"],
)
def test_hook_is_removed_but_a_single_strap_is_not(column, width, expected_height):
    layer = convert_to_layer(cv2.line(draw_skirt(), (column, 0), (column, 50), BLUE, width)).trim_margins()

    assert remove_hanger_hook(layer).box.shape[0] == expected_height
