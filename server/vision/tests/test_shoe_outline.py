import numpy as np

from vision.avatar.regions import Region
from vision.avatar.shoe_outline import restore_shoe_outlines

SHAPE = (100, 100)
FLOOR_LIGHTNESS = 88
SHOE = np.s_[20:80, 20:80]
NOTCH = np.s_[40:60, 65:80]


def restore_notch(shoe_lightness, shoe_probability):
    """Return the label in a notch that has the floor's colour, and `shoe_probability` from the parser."""
    lab_image, label_map = np.zeros((*SHAPE, 3), np.float32), np.zeros(SHAPE, np.uint8)
    lab_image[..., 0], probabilities = FLOOR_LIGHTNESS, np.zeros(SHAPE, np.float32)
    lab_image[*SHOE, 0], label_map[SHOE], probabilities[SHOE] = shoe_lightness, Region.SHOES, 1
    lab_image[*NOTCH, 0], label_map[NOTCH], probabilities[NOTCH] = FLOOR_LIGHTNESS, Region.BACKGROUND, shoe_probability
    return restore_shoe_outlines(lab_image, label_map, probabilities)[50, 72]


def test_white_shoe_on_a_pale_floor_takes_the_outline_of_the_parser():
    assert restore_notch(shoe_lightness=95, shoe_probability=0.8) == Region.SHOES


def test_pale_floor_under_the_arch_of_a_black_shoe_stays_background():
    assert restore_notch(shoe_lightness=15, shoe_probability=0.8) == Region.BACKGROUND


def test_floor_that_the_parser_excludes_stays_background():
    assert restore_notch(shoe_lightness=95, shoe_probability=0.2) == Region.BACKGROUND
