from dataclasses import replace

import cv2
import numpy as np
import pytest

from vision.garment.analysis import analyze_garment
from vision.garment.attributes import Closure
from vision.layer import composite_layers
from vision.tests import garment_drawings as drawings
from vision.tests.sample_analyses import load_avatar, load_garment
from vision.warp.bodice import warp_bodice


def measure_hem_gap(bodice):
    return np.ptp(bodice.front_edges[:, -1, 0]) / bodice.chest_width


def measure_worn_cuff_per_elbow_width(image):
    sleeve = warp_bodice(analyze_garment(image, "top").bodice, load_avatar("figure_2").body.shape, ease=0.01).sleeves[0]
    widths = (sleeve.alpha > 0.5).sum(axis=1)
    widths = widths[widths > 0]
    return widths[int(0.88 * len(widths))] / widths[len(widths) // 2]


@pytest.mark.parametrize("zip_colour", [drawings.CREASE_GREY, (240, 240, 240, 255)])
def test_turned_jacket_opens_along_its_zip(zip_colour):
    image = cv2.line(drawings.draw_jacket(), (395, 72), (395, 558), zip_colour, 3)

    bodice = analyze_garment(image, "outerwear").bodice

    offsets = bodice.front_edges[:, 32:, 0].mean(axis=0) - bodice.armpits[:, 0].mean()
    assert offsets / bodice.chest_width == pytest.approx(0.15, abs=0.02)


def test_pair_of_panel_seams_is_not_a_zip():
    image = drawings.draw_symmetric_crease(drawings.draw_jacket(), [(295, 72), (295, 558)])

    bodice = analyze_garment(image, "outerwear").bodice

    assert abs(bodice.neckline_bottom[0] - bodice.armpits[:, 0].mean()) < 0.05 * bodice.chest_width


def test_fronts_of_a_biker_jacket_stay_straight():
    assert measure_hem_gap(load_garment("jacket_biker", "outerwear").bodice) < 0.03


def test_fronts_of_a_blazer_curve_apart():
    assert measure_hem_gap(load_garment("blazer_navy", "outerwear").bodice) > 0.25


def test_long_dress_with_sleeves_against_the_body_ends_below_the_knee():
    image = drawings.draw_symmetric_polygon(
        [(315, 20), (262, 40), (238, 130), (225, 480), (262, 484), (272, 440), (268, 680)]
    )
    cv2.ellipse(image, (350, 20), (34, 26), 0, 0, 180, drawings.SHADED_GREY, cv2.FILLED)
    drawings.draw_symmetric_crease(image, [(275, 130), (272, 440)])

    assert analyze_garment(image, "dress", {"leg_style": "skirt"}).attributes.length == "midi"


def test_cap_sleeves_are_kept():
    image = drawings.draw_symmetric_polygon([(285, 60), (200, 88), (150, 160), (192, 235), (186, 560)])

    assert analyze_garment(image, "top").attributes.sleeve_length == "short"


def test_flared_cuff_stays_wider_than_the_elbow():
    outline = [(292, 70), (195, 102), (120, 300), (15, 480), (140, 530), (180, 320), (200, 250), (200, 560)]

    assert measure_worn_cuff_per_elbow_width(drawings.draw_symmetric_polygon(outline)) > 1.1


def test_straight_sleeve_narrows_to_the_wrist():
    assert measure_worn_cuff_per_elbow_width(drawings.draw_jacket()) < 0.95


def test_wide_straight_sleeve_does_not_narrow_to_the_wrist():
    outline = [(292, 70), (195, 102), (140, 170), (15, 480), (140, 530), (200, 280), (200, 560)]

    assert measure_worn_cuff_per_elbow_width(drawings.draw_symmetric_polygon(outline)) > 1


def test_line_that_starts_beside_the_neck_is_not_a_zip():
    image = cv2.line(drawings.draw_jacket(), (422, 80), (422, 558), drawings.CREASE_GREY, 3)

    bodice = analyze_garment(image, "outerwear").bodice

    assert abs(bodice.front_edges[:, -1, 0].mean() - bodice.armpits[:, 0].mean()) < 0.1 * bodice.chest_width


def test_opening_a_jacket_leaves_no_gap_in_its_collar():
    bodice = analyze_garment(drawings.draw_jacket(), "outerwear").bodice
    bodice = replace(bodice, front_edges=bodice.front_edges + np.array([[[-15, 0]], [[15, 0]]]))
    shape = load_avatar("figure_2").body.shape

    closed, opened = (warp_bodice(bodice, shape, ease=0.01, closure=closure) for closure in (None, Closure.OPEN))

    collar_box = replace(closed.front.box, bottom=int(closed.torso.neck_points[:, 1].min()))
    closed_alpha, open_alpha = (
        composite_layers([warped.back, warped.front]).crop_to(collar_box).alpha for warped in (closed, opened)
    )
    assert (closed_alpha - open_alpha).max() < 0.1
