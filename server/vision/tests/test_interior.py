import cv2
import numpy as np
import pytest

from vision.garment.analysis import analyze_garment
from vision.garment.attributes import Neckline
from vision.garment.cutout import Cutout
from vision.garment.interior import Interior
from vision.garment.landmarks import Landmarks
from vision.garment.neck_lining import (
    create_lining_scorer,
    discount_neckband,
    enclose_lining_rim,
    extend_deep_opening,
    locate_lining_bottom,
)
from vision.garment.neckline import NeckOpening
from vision.garment.parted_fronts import close_fronts, find_front_gap
from vision.garment.tags import remove_tags
from vision.raster import blur_image, fill_polygon
from vision.tests import garment_drawings as drawings

SHAPE = (400, 300)
UNIT = 100
NECK = np.array([(110.0, 20.0), (150.0, 70.0), (190.0, 20.0)])
LANDMARKS = Landmarks(NECK, np.array([(50.0, 120.0), (250.0, 120.0)]), np.zeros((2, 2, 2)), 1.0, Neckline.COLLAR, True)
OPEN_FRONT = [(110, 20), (135, 80), (130, 380), (170, 380), (165, 80), (190, 20)]
DEEP_V = [(110, 20), (150, 170), (190, 20)]
EMPTY_MASK = np.zeros(SHAPE, np.float32)


def draw_mask(points):
    return fill_polygon(np.array(points, float), SHAPE)


def draw_cutout(red_mask):
    """Return a grey rectangle that is red within `red_mask`."""
    colour = 0.4 + red_mask[..., None] * np.array([0.6, -0.4, -0.4], np.float32)
    return Cutout(colour, draw_mask([(50, 20), (250, 20), (250, 380), (50, 380)]))


def count_red_pixels_below(cutout, row):
    return np.count_nonzero((cutout.colour[row:, :, 0] > 0.7) & cutout.mask[row:])


def close_open_front(cutout, lining):
    gap = find_front_gap(cutout, lining, LANDMARKS, is_outerwear=True)
    return close_fronts(cutout, Interior(lining, EMPTY_MASK), gap, LANDMARKS)


def test_lining_of_a_jacket_that_lies_open_is_removed():
    gap = [(305, 42), (330, 130), (312, 330), (325, 560), (385, 560), (392, 330), (372, 130), (395, 42)]
    lining = fill_polygon(np.array(gap, float), (drawings.SIZE, drawings.SIZE))
    image = drawings.draw_jacket()
    is_lining = lining > 0.5
    image[is_lining, :3] = 60 * blur_image(lining, 10)[is_lining, None]

    front = analyze_garment(image, "outerwear").bodice.front

    assert np.count_nonzero((front.alpha > 0.9) & (front.colour[..., 0] < 0.25)) < 0.03 * is_lining.sum()


def test_closed_fronts_hide_the_lining():
    lining = draw_mask(OPEN_FRONT)

    closed, _, _ = close_open_front(draw_cutout(lining), lining)

    assert count_red_pixels_below(closed, 100) == 0


def test_closed_fronts_meet_in_the_middle_of_the_gap():
    lining = draw_mask(np.array(OPEN_FRONT) + np.array([12, 0]))

    _, _, seam = close_open_front(draw_cutout(lining), lining)

    np.testing.assert_allclose(seam[:, 0], 162, atol=2)


def test_closing_keeps_a_button_on_the_edge_of_a_front():
    lining = draw_mask(OPEN_FRONT)
    button = draw_mask([(116, 200), (126, 200), (126, 210), (116, 210)])

    closed, _, _ = close_open_front(draw_cutout(button), lining)

    assert count_red_pixels_below(closed, 100) >= 100


def draw_buttons():
    buttons = EMPTY_MASK.copy()
    for centre_y in range(120, 360, 50):
        cv2.circle(buttons, (150, centre_y), 4, (1,), cv2.FILLED)
    return buttons


def test_placket_that_is_taken_for_lining_is_not_a_gap():
    buttons = draw_buttons()
    lining = draw_mask([(138, 20), (162, 20), (162, 380), (138, 380)]) * (1 - buttons)

    assert find_front_gap(draw_cutout(buttons), lining, LANDMARKS, is_outerwear=True) is None


def test_break_in_the_detected_gap_is_bridged():
    lining = draw_mask(OPEN_FRONT)
    broken = lining.copy()
    broken[240:270] = 0

    closed, _, _ = close_open_front(draw_cutout(lining), broken)

    assert count_red_pixels_below(closed, 100) == 0


def test_uncertain_lining_beside_a_gap_is_hidden_too():
    lining = draw_mask(OPEN_FRONT)
    half_detected = lining * np.where(np.arange(SHAPE[1]) < 150, 1, 0.3).astype(np.float32)

    closed, _, _ = close_open_front(draw_cutout(lining), half_detected)

    assert count_red_pixels_below(closed, 200) == 0


def test_narrow_strip_of_an_unzipped_jacket_is_a_gap():
    lining = np.maximum(draw_mask(NECK), draw_mask([(140, 50), (160, 50), (150, 230)]))

    assert find_front_gap(draw_cutout(lining), lining, LANDMARKS, is_outerwear=True) is not None


def test_inside_of_a_longer_back_is_not_a_gap():
    lining = draw_mask(NECK) + draw_mask([(90, 380), (110, 350), (190, 350), (210, 380)])

    assert find_front_gap(draw_cutout(lining), lining, LANDMARKS, is_outerwear=False) is None


def test_deep_v_of_a_buttoned_blazer_is_not_a_gap():
    lining = draw_mask(DEEP_V)

    assert find_front_gap(draw_cutout(lining), lining, LANDMARKS, is_outerwear=True) is None


def test_lining_bottom_is_found_below_a_shallow_landmark():
    lining = draw_mask(DEEP_V)

    bottom = locate_lining_bottom(draw_cutout(lining), lining, NECK, UNIT)

    assert bottom == pytest.approx((150, 165), abs=8)


def test_curve_along_the_lining_has_the_least_error():
    lining = draw_mask(NECK)
    offsets = np.linspace(-1, 1, 41)
    curves = np.array(
        [np.column_stack([150 + 40 * offsets, 20 + depth * (1 - abs(offsets))]) for depth in (30, 50, 70)]
    )

    errors = create_lining_scorer(draw_cutout(lining), lining, NECK, UNIT)(curves)

    assert errors.argmin() == 1


def test_likely_lining_in_the_middle_of_a_crew_neck_counts_as_its_neckband():
    lining = discount_neckband(np.full(SHAPE, 0.8, np.float32), Neckline.CREW, NECK)

    assert lining[50, [110, 150]] == pytest.approx((0.8, 0.4))


def test_deep_v_between_the_landmarks_is_lining_even_if_undetected():
    lining = extend_deep_opening(EMPTY_MASK, np.array(DEEP_V, float), UNIT)

    assert lining[100, 150] > 0.5


def test_opening_is_widened_past_a_rim_of_lining():
    angles = np.linspace(np.pi, 0, 81)
    semicircle = np.column_stack([np.cos(angles), np.sin(angles)])
    edge, lining = NECK[::2].mean(axis=0) + 40 * semicircle, draw_mask(NECK[::2].mean(axis=0) + 50 * semicircle)

    widened = enclose_lining_rim(edge, lining, UNIT)

    assert widened[40] == pytest.approx((150, 70), abs=2)


@pytest.mark.parametrize(("left_x", "is_removed"), [(140, True), (200, False)])
def test_tilted_card_is_a_tag_only_near_the_centre(left_x, is_removed):
    card = draw_mask(np.array([(0, 120), (20, 117), (26, 157), (6, 160)]) + np.array([left_x, 0]))

    result = remove_tags(draw_cutout(card), Interior(EMPTY_MASK, card), NeckOpening(Neckline.CREW, NECK), UNIT)

    assert (count_red_pixels_below(result, 0) == 0) == is_removed
