import cv2
import numpy as np

from vision.garment.analysis import analyze_garment
from vision.garment.cutaway import find_cutaway
from vision.garment.cutout import Cutout
from vision.tests import garment_drawings as drawings
from vision.tests.sample_analyses import load_garment

PINK = (210, 120, 120, 255)


def sample_opacity(bodice, height):
    """Return the front's opacity between its edges, `height` chest widths above the hem."""
    row = bodice.hem_y - height * bodice.chest_width
    centres = bodice.front_edges.mean(axis=0)
    column = np.interp(row, centres[:, 1], centres[:, 0])
    return bodice.front.alpha[int(row) - bodice.front.box.top, int(column) - bodice.front.box.left]


def test_lining_between_the_rounded_fronts_of_a_blazer_is_removed():
    assert sample_opacity(load_garment("blazer_navy", "outerwear").bodice, height=0.3) == 0


def test_jacket_with_lapels_and_a_straight_hem_has_no_cutaway():
    assert sample_opacity(load_garment("jacket_biker", "outerwear").bodice, height=0.1) == 1


def test_back_that_is_barely_shorter_than_the_fronts_has_a_cutaway():
    alpha = np.zeros((400, 300), np.float32)
    alpha[20:380, 50:250], alpha[375:, 130:170] = 1, 0
    fastening = np.array([(150.0, 150.0), (150.0, 375.0)])

    assert find_cutaway(Cutout(np.ones((400, 300, 3), np.float32), alpha), fastening, unit=100) is not None


def test_longer_back_of_a_jacket_is_removed():
    image = cv2.ellipse(drawings.draw_jacket(), (350, 560), (145, 45), 0, 0, 180, PINK, cv2.FILLED)
    cv2.line(image, (203, 560), (497, 560), drawings.CREASE_GREY, 3)

    assert drawings.count_red_pixels(analyze_garment(image, "outerwear").bodice.front) == 0
