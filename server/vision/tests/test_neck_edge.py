import cv2
import numpy as np
import pytest

from vision.garment.attributes import Neckline
from vision.garment.cutout import Cutout
from vision.garment.neckline import find_neck_opening
from vision.garment.shoulders import Shoulders

SHAPE = (400, 400)
SHOULDERS = Shoulders(np.array([(60.0, 60), (340, 60)]), slope=0.2, centre_x=200, half_width=140)
TOP_ROW = 40


def draw_half_ellipse(half_width, depth):
    return cv2.ellipse(np.zeros(SHAPE, np.float32), (200, TOP_ROW), (half_width, depth), 0, 0, 180, (1,), cv2.FILLED)


def create_cutout(brightness, gap):
    alpha = (1 - gap) * (np.arange(SHAPE[0])[:, None] >= TOP_ROW)
    return Cutout(np.dstack([brightness] * 3), alpha)


def find_scoop(cutout, lining, half_width, depth):
    neck = np.array([(200 - half_width, TOP_ROW), (200, TOP_ROW + depth), (200 + half_width, TOP_ROW)], float)
    return find_neck_opening(cutout, lining, SHOULDERS, Neckline.SCOOP, neck, is_outerwear=False)


def test_deep_outline_is_the_opening_if_no_edge_lies_below_it():
    cutout = create_cutout(np.full(SHAPE, 0.1, np.float32), gap=draw_half_ellipse(90, 70))

    opening = find_scoop(cutout, np.zeros(SHAPE, np.float32), half_width=90, depth=130)

    assert opening.bottom[1] == pytest.approx(TOP_ROW + 70, abs=5)


def test_narrow_dark_neckband_is_kept():
    band = draw_half_ellipse(73, 68) - draw_half_ellipse(65, 60)
    cutout = create_cutout(0.8 - 0.78 * band, gap=draw_half_ellipse(60, 15))

    opening = find_scoop(cutout, draw_half_ellipse(68, 60), half_width=65, depth=60)

    assert (band * (1 - opening.create_mask(SHAPE))).sum() > 0.4 * band.sum()
