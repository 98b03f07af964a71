from dataclasses import replace

import cv2
import numpy as np
import pytest

from vision.garment.analysis import analyze_garment
from vision.garment.attributes import Neckline
from vision.garment.bare_shoulders import has_bare_shoulder
from vision.garment.hem_notches import fill_hem_notches
from vision.garment.landmarks import Landmarks, detect_landmarks
from vision.garment.straps import redraw_thin_straps
from vision.tests import garment_drawings as drawings
from vision.tests.sample_analyses import load_avatar, load_cutout
from vision.warp.bodice import warp_bodice

STRAPLESS_OUTLINE = [(272, 60), (270, 100), (282, 170), (210, 660)]
ONE_SHOULDER_OUTLINE = [(405, 30), (275, 105), (285, 190), (220, 670), (480, 670), (415, 190), (425, 115), (425, 36)]
FULL_SKIRT_OUTLINE = [(320, 60), (285, 68), (275, 150), (292, 240), (100, 510), (170, 585), (260, 622), (350, 630)]
JUMPSUIT_OUTLINE = [(320, 20), (290, 26), (284, 100), (294, 170), (272, 260), (268, 680), (336, 680), (350, 300)]


@pytest.fixture(scope="module")
def shape():
    return load_avatar("figure_2").body.shape


def warp_dress(image, shape):
    return warp_bodice(analyze_garment(image, "dress").bodice, shape, ease=0.01)


def measure_top_depths(front, shape, offsets):
    """Return how far the fabric starts below the neck, in torso lengths, at `offsets` chest widths from the centre."""
    columns = shape.armpits[:, 0].mean() + np.array(offsets) * np.ptp(shape.armpits[:, 0])
    tops = front.box.top + (front.alpha[:, columns.astype(int) - front.box.left] > 0.5).argmax(axis=0)
    return (tops - shape.neck_points[:, 1].mean()) / shape.torso_length


def test_strapless_dress_leaves_both_shoulders_bare(shape):
    front = warp_dress(drawings.draw_symmetric_polygon(STRAPLESS_OUTLINE), shape).front

    assert measure_top_depths(front, shape, [-0.35, 0, 0.35]).min() > 0.15


def test_one_shoulder_dress_covers_one_shoulder(shape):
    front = warp_dress(drawings.draw_polygon(ONE_SHOULDER_OUTLINE), shape).front

    bare_depth, covered_depth = measure_top_depths(front, shape, [-0.35, 0.35])
    assert bare_depth > 0.15
    assert covered_depth < 0.08


def test_flared_skirt_with_a_curved_hem_widens_down_to_its_corners():
    outline = [(320, 20), (290, 26), (280, 110), (292, 180), (150, 600), (240, 650), (350, 665)]

    left_edge, right_edge = analyze_garment(drawings.draw_symmetric_polygon(outline), "dress").bodice.side_edges

    gains = np.diff(right_edge[:, 0] - left_edge[:, 0])
    assert gains[-1] > 0.8 * gains[len(gains) // 2]


def test_straight_legs_of_a_jumpsuit_keep_their_width_at_the_hem():
    image = drawings.draw_symmetric_polygon(JUMPSUIT_OUTLINE)
    cv2.ellipse(image, (350, 20), (28, 24), 0, 0, 180, drawings.SHADED_GREY, cv2.FILLED)

    leg = analyze_garment(image, "dress", {"leg_style": "trousers"}).bottom.tubes[0]

    widths = np.linalg.norm(leg.side_edges[1] - leg.side_edges[0], axis=1)
    assert widths[-3] > 0.85 * widths[-12]


def test_straps_that_start_on_different_colours_match():
    image = drawings.draw_slip_without_straps()
    image[:200, :300, :3] = (200, 0, 0)

    front = analyze_garment(image, "dress").bodice.front

    strap_colours = front.colour[10][front.alpha[10] > 0.9]
    np.testing.assert_allclose(strap_colours[0], strap_colours[-1], atol=0.1)


def test_jumpsuit_is_joined_at_its_waist_seam():
    image = drawings.draw_symmetric_polygon(JUMPSUIT_OUTLINE)
    cv2.ellipse(image, (350, 20), (28, 24), 0, 0, 180, drawings.SHADED_GREY, cv2.FILLED)
    image[156:, :, :3] = (200, 0, 0)

    analysis = analyze_garment(image, "dress", {"leg_style": "trousers"})

    assert drawings.count_red_pixels(analysis.bodice.front) == 0


def test_arc_of_a_spread_skirt_is_nearly_level_when_worn(shape):
    outline = [(320, 60), (280, 68), (265, 170), (275, 240), (90, 540), (170, 595), (260, 622), (350, 630)]

    front = warp_dress(drawings.draw_symmetric_polygon(outline), shape).front

    widths = (front.alpha > 0.5).sum(axis=1)
    hem_depth = np.flatnonzero(widths)[-1] - widths.argmax()
    assert hem_depth < 0.15 * widths.max()


def test_wires_of_a_hanger_above_wide_shoulders_are_not_straps():
    image = drawings.draw_symmetric_polygon([(300, 120), (255, 128), (250, 220), (228, 255), (220, 680)])
    cutout = drawings.convert_to_cutout(drawings.draw_symmetric_crease(image, [(275, 125), (285, 85)]))

    assert redraw_thin_straps(cutout, armpits=np.array([(228, 255), (472, 255)])) is cutout


def test_landmark_model_recognises_a_dress_that_is_cut_below_its_straps():
    image = load_cutout("dress_slip")
    cutout = drawings.convert_to_cutout(image[len(image) // 6 :])

    assert detect_landmarks(cutout).strapless_logit > 0.5


def test_strapless_outline_is_overruled_by_a_certain_landmark_model():
    cutout = drawings.convert_to_cutout(drawings.draw_symmetric_polygon(STRAPLESS_OUTLINE))

    assert not has_bare_shoulder(cutout, replace(detect_landmarks(cutout), strapless_logit=-3))


def test_halter_dress_is_never_strapless():
    cutout = drawings.convert_to_cutout(
        drawings.draw_symmetric_polygon([(330, 20), (275, 130), (285, 220), (210, 660)])
    )
    armpits = np.array([(275, 130), (425, 130)], float)

    assert not has_bare_shoulder(cutout, replace(detect_landmarks(cutout), armpits=armpits, strapless_logit=3))


def test_notch_in_a_hem_is_filled_with_the_border_beside_it():
    image = drawings.draw_symmetric_polygon(STRAPLESS_OUTLINE)
    image[630:, :, :3] = (255, 0, 0)
    image[600:, 300:350] = 0

    cutout = fill_hem_notches(drawings.convert_to_cutout(image))

    assert cutout.mask[650, 325]
    np.testing.assert_allclose(cutout.colour[650, 325], (1, 0, 0), atol=0.05)


def test_long_slit_in_a_hem_stays_open():
    image = drawings.draw_symmetric_polygon(STRAPLESS_OUTLINE)
    image[450:, 300:330] = 0
    cutout = drawings.convert_to_cutout(image)

    assert fill_hem_notches(cutout) is cutout


def test_full_skirt_with_a_deep_arc_does_not_narrow_below_its_corners():
    left_edge, right_edge = analyze_garment(
        drawings.draw_symmetric_polygon(FULL_SKIRT_OUTLINE), "dress"
    ).bodice.side_edges

    assert np.argmax(right_edge[:, 0] - left_edge[:, 0]) == len(left_edge) - 1


def test_bodysuit_ends_at_its_leg_openings():
    outline = [(300, 60), (250, 70), (245, 170), (215, 230), (230, 360), (215, 470), (290, 530), (325, 650)]

    bodice = analyze_garment(drawings.draw_symmetric_polygon(outline), "top").bodice

    assert bodice.front.alpha[-6].sum() > 0.8 * bodice.chest_width


def test_hem_of_a_full_skirt_follows_its_arc_up_to_the_corners():
    front = analyze_garment(drawings.draw_symmetric_polygon(FULL_SKIRT_OUTLINE), "dress").bodice.front

    widths = (front.alpha > 0.5).sum(axis=1)
    assert widths[widths.argmax() + 20] > 0.85 * widths.max()


def test_tapering_bodice_without_a_clear_neck_is_strapless():
    cutout = drawings.convert_to_cutout(drawings.draw_symmetric_polygon([(285, 60), (265, 160), (210, 660)]))
    neck, armpits = np.array([(300, 60), (350, 85), (400, 60)], float), np.array([(265, 160), (435, 160)], float)
    cuffs = np.zeros((2, 2, 2))
    landmarks = Landmarks(neck, armpits, cuffs, confidence=0.8, neckline=Neckline.SCOOP, has_sleeves=False)

    assert has_bare_shoulder(cutout, landmarks)
