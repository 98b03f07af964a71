from dataclasses import replace

import cv2
import numpy as np
import pytest
from scipy.ndimage import binary_fill_holes

from vision.garment.analysis import analyze_garment
from vision.garment.attributes import Closure, Neckline
from vision.garment.neckline import find_neck_opening
from vision.garment.shoulders import Shoulders
from vision.tests import garment_drawings as drawings
from vision.tests.sample_analyses import load_avatar, load_garment
from vision.warp.bodice import warp_bodice


def measure_closed_jacket_gaps():
    """Return the width of the gap between the fronts, per chest width, from the chest to just above the hem."""
    bodice = analyze_garment(drawings.draw_jacket(), "outerwear").bodice
    warped = warp_bodice(bodice, load_avatar("figure_2").body.shape, ease=0.02, closure=Closure.CLOSED)
    left_x, right_x = warped.torso.armpits[:, 0].astype(int) - warped.front.box.left
    top_y = int(np.mean([warped.torso.armpits, warped.torso.shoulder_points], axis=(0, 1))[1]) - warped.front.box.top
    margin = (right_x - left_x) // 4
    alpha = warped.front.alpha[top_y : int(warped.torso.side_end_y) - warped.front.box.top]
    return (1 - alpha[:, left_x + margin : right_x - margin]).sum(axis=1) / (right_x - left_x)


def test_closed_coat_shows_the_top_on_the_chest():
    assert measure_closed_jacket_gaps()[0] > 0.1


def test_closed_coat_has_no_gap_from_the_waist_down():
    gaps = measure_closed_jacket_gaps()

    assert np.max(gaps[len(gaps) // 2 :]) < 0.005


def test_wavy_fastening_hangs_straight():
    bodice = analyze_garment(drawings.draw_jacket(), "outerwear").bodice
    waves = 8 * np.sin(bodice.front_edges[..., 1:] / 20) * (1, 0)
    bodice = replace(bodice, front_edges=bodice.front_edges + waves)

    warped = warp_bodice(bodice, load_avatar("figure_2").body.shape, ease=0.02, closure=Closure.OPEN)

    rows = np.arange(int(warped.torso.armpits[:, 1].max()) + 10, int(warped.torso.side_end_y)) - warped.front.box.top
    centres = [np.flatnonzero(binary_fill_holes(row) & ~row).mean() for row in warped.front.alpha[rows] > 0.5]
    assert np.std(centres - np.polyval(np.polyfit(rows, centres, 2), rows)) < 1


def test_closed_coat_with_lapels_is_not_parted():
    bodice, shape = load_garment("trench_beige", "outerwear").bodice, load_avatar("figure_2").body.shape

    alone, over_top = (warp_bodice(bodice, shape, ease=0.02, closure=closure) for closure in (None, Closure.CLOSED))

    np.testing.assert_array_equal(over_top.front.pixels, alone.front.pixels)


def test_blazer_has_wider_shoulders_than_a_top_of_the_same_cut():
    blazer, shape = load_garment("blazer_navy", "outerwear").bodice, load_avatar("figure_2").body.shape

    blazer_width, top_width = (
        np.ptp(warp_bodice(bodice, shape, ease=0.02).torso.shoulder_points[:, 0])
        for bodice in (blazer, replace(blazer, front_edges=None))
    )

    assert blazer_width > top_width


def test_neck_opening_of_a_bomber_jacket_reaches_its_zip():
    lining = np.zeros((drawings.SIZE, drawings.SIZE), np.float32)
    cv2.ellipse(lining, (350, 42), (48, 70), 0, 0, 180, (0.85,), cv2.FILLED)
    cutout = drawings.convert_to_cutout(drawings.draw_jacket())
    shoulders = Shoulders(np.array([(195.0, 102), (505, 102)]), slope=0.4, centre_x=350, half_width=150)
    neck = np.array([(302.0, 42), (350, 95), (398, 42)])

    opening = find_neck_opening(cutout, lining, shoulders, Neckline.CREW, neck, is_outerwear=True)

    assert opening.bottom[1] == pytest.approx(112, abs=6)
