import numpy as np
import pytest

from vision.garment.cutout import Cutout
from vision.garment.sleeve_light import match_sleeve_light

COLUMNS = np.broadcast_to(np.arange(400), (200, 400))
SLEEVE_REGIONS = [COLUMNS < 100, COLUMNS >= 300]
FRONT_COLOUR = (0.8, 0.8, 0.8)
SHADED_COLOUR = (0.6, 0.58, 0.55)


def measure_corrected_left_colour(left_colour, right_colour):
    colour = np.full((*COLUMNS.shape, 3), FRONT_COLOUR, np.float32)
    colour[SLEEVE_REGIONS[0]], colour[SLEEVE_REGIONS[1]] = left_colour, right_colour
    return match_sleeve_light(Cutout(colour, np.ones(COLUMNS.shape, np.float32)), SLEEVE_REGIONS).colour[100, 40]


def test_sleeve_in_shade_gets_the_light_of_the_other_one():
    assert measure_corrected_left_colour(SHADED_COLOUR, FRONT_COLOUR) == pytest.approx(FRONT_COLOUR, abs=0.01)


def test_two_darker_sleeves_keep_their_colour():
    assert measure_corrected_left_colour(SHADED_COLOUR, SHADED_COLOUR) == pytest.approx(SHADED_COLOUR, abs=0.01)


def test_sleeve_of_another_fabric_keeps_its_colour():
    pink = (0.8, 0.55, 0.6)

    assert measure_corrected_left_colour(pink, FRONT_COLOUR) == pytest.approx(pink, abs=0.01)


def test_print_on_the_front_does_not_tint_a_shaded_sleeve():
    colour = np.full((*COLUMNS.shape, 3), FRONT_COLOUR, np.float32)
    colour[SLEEVE_REGIONS[0]], colour[:, 170:230] = 0.7, (0.7, 0.7, 0.9)

    corrected = match_sleeve_light(Cutout(colour, np.ones(COLUMNS.shape, np.float32)), SLEEVE_REGIONS)

    assert np.ptp(corrected.colour[100, 40]) < 0.01
