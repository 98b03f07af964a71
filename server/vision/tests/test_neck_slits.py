import cv2
import numpy as np

from vision.garment.attributes import Neckline
from vision.garment.cutout import Cutout, convert_to_layer
from vision.garment.landmarks import Landmarks
from vision.garment.neck_lining import enclose_lining_tip
from vision.garment.neck_slit import find_keyhole, find_slit
from vision.garment.neckline import NeckOpening
from vision.raster import fill_polygon
from vision.tests import garment_drawings as drawings

SHAPE = (drawings.SIZE, drawings.SIZE)
UNIT = 150
BOTTOM = np.array([350, 100])
EDGE = np.column_stack([np.linspace(290, 410, 61), 100 - 40 * np.linspace(-1, 1, 61) ** 2])


def draw_lining_tongue(half_width, depth):
    return fill_polygon(np.array([(350 - half_width, 90), (350, 100 + depth), (350 + half_width, 90)]), SHAPE)


def find_halter_keyhole(lining_probability, neck_bottom_y):
    image = drawings.draw_symmetric_polygon([(310, 60), (250, 250), (250, 600)])
    layer = convert_to_layer(cv2.ellipse(image, (350, 180), (15, 60), 0, 0, 360, (0, 0, 0, 0), cv2.FILLED))
    neck = np.array([(315, 60), (350, neck_bottom_y), (385, 60)], float)
    armpits = np.array([(250, 250), (450, 250)], float)
    landmarks = Landmarks(neck, armpits, np.zeros((2, 2, 2)), 0.8, Neckline.SCOOP, has_sleeves=False)
    return find_keyhole(Cutout(layer.colour, layer.alpha), np.full(SHAPE, lining_probability), landmarks)


def test_narrow_tongue_of_lining_is_cut_out_as_a_slit():
    slit = find_slit(draw_lining_tongue(half_width=15, depth=60), BOTTOM, UNIT)

    assert NeckOpening(Neckline.SCOOP, EDGE, slit=slit).create_mask(SHAPE)[130, 350] == 1


def test_wide_tongue_of_lining_is_not_a_slit():
    assert find_slit(draw_lining_tongue(half_width=45, depth=60), BOTTOM, UNIT) is None


def test_tall_hole_below_a_halter_neck_is_a_keyhole():
    keyhole = find_halter_keyhole(lining_probability=0, neck_bottom_y=240)

    np.testing.assert_allclose([keyhole[:, 1].min(), keyhole[:, 1].max()], [120, 240], atol=3)


def test_hole_in_the_back_is_not_a_keyhole():
    assert find_halter_keyhole(lining_probability=0.9, neck_bottom_y=240) is None


def test_hole_below_the_detected_neckline_is_not_a_keyhole():
    assert find_halter_keyhole(lining_probability=0, neck_bottom_y=85) is None


def test_opening_of_a_hood_continues_to_the_tip_of_its_lining():
    edge = enclose_lining_tip(EDGE, draw_lining_tongue(half_width=15, depth=25), UNIT)

    assert 124 < edge[:, 1].max() < 130
