import numpy as np
import pytest

from vision.garment.analysis import analyze_garment
from vision.garment.cutout import Cutout, convert_to_layer
from vision.garment.landmarks import count_quarter_turns, detect_landmarks
from vision.tests import garment_drawings as drawings
from vision.tests.sample_analyses import load_cutout

# A twentieth of the drawn T-shirt's chest.
TOLERANCE_PIXELS = 16


def detect_in_drawing(image):
    layer = convert_to_layer(image)
    return detect_landmarks(Cutout(layer.colour, layer.alpha))


def test_neck_opening_is_located():
    neck = detect_in_drawing(drawings.draw_t_shirt()).neck

    np.testing.assert_allclose(neck, [(288, 60), (350, 106), (412, 60)], atol=TOLERANCE_PIXELS)


def test_armpits_are_located():
    armpits = detect_in_drawing(drawings.draw_t_shirt()).armpits

    np.testing.assert_allclose(armpits, [(195, 235), (505, 235)], atol=TOLERANCE_PIXELS)


def test_cuffs_list_the_outer_corner_first():
    cuffs = detect_in_drawing(drawings.draw_t_shirt()).cuffs

    np.testing.assert_allclose(cuffs, [[(80, 220), (150, 275)], [(620, 220), (550, 275)]], atol=TOLERANCE_PIXELS)


@pytest.mark.parametrize("turn_count", range(4))
def test_quarter_turns_are_counted(turn_count):
    image = np.rot90(load_cutout("shirt_oxford"), -turn_count)

    assert count_quarter_turns(convert_to_layer(image)) == turn_count


def test_gap_between_long_straps_does_not_turn_a_vest_upside_down():
    outline = [(350, 250), (295, 220), (265, 60), (230, 66), (232, 200), (200, 275), (195, 600)]

    bodice = analyze_garment(drawings.draw_symmetric_polygon(outline), "top").bodice

    assert bodice.neckline_bottom[1] - bodice.neck_y > 0.5 * bodice.chest_width
