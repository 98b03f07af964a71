from copy import deepcopy

import numpy as np
import pytest

from vision.avatar.clothing_labels import repair_clothing_labels
from vision.avatar.colour_model import convert_to_lab
from vision.avatar.figure import Figure
from vision.avatar.landmarks import Joint
from vision.avatar.regions import Region
from vision.layer import CANVAS
from vision.tests.sample_subjects import load_framed_person

FLOOR = (225, 225, 225)
WHITE = (245, 245, 245)
BLACK = (20, 22, 26)
GREY = (110, 110, 115)
BROWN = (120, 70, 40)
# Rows and columns, which suit the landmarks of figure_1.
TOP = np.s_[240:460, 300:470]
PELVIS = np.s_[460:600, 300:470]
TROUSER_LEG = np.s_[760:890, 305:350]
SHOE = np.s_[890:950, 300:355]


def repair_labels(*parts, is_one_piece=False, knee_offset=(0, 0)):
    """Each part is an index, a colour and a Region, drawn over those before it."""
    photo, label_map = np.full((*CANVAS.shape, 3), FLOOR, np.uint8), np.zeros(CANVAS.shape, np.uint8)
    for index, colour, region in parts:
        photo[index], label_map[index] = colour, region
    landmarks = deepcopy(load_framed_person("figure_1").landmarks)
    landmarks.points[list(Joint.KNEE.value)] += knee_offset
    figure = Figure(convert_to_lab(photo), label_map > 0, landmarks)
    return repair_clothing_labels(figure, label_map, is_one_piece)[1]


@pytest.mark.parametrize(("shoe_colour", "expected"), [(BLACK, True), (BROWN, False)])
def test_notched_black_hem_is_levelled_only_above_a_black_shoe(shoe_colour, expected):
    notch = np.s_[875:890, 322:332]

    label_map = repair_labels(
        (TROUSER_LEG, BLACK, Region.LOWER), (SHOE, shoe_colour, Region.SHOES), (notch, shoe_colour, Region.SHOES)
    )

    assert (np.ptp((label_map[TROUSER_LEG] == Region.LOWER).sum(axis=0)) <= 2) == expected


@pytest.mark.parametrize(("shoe_colour", "expected"), [(BLACK, Region.SHOES), (WHITE, Region.LOWER)])
def test_tongue_on_a_black_hem_is_removed_only_above_a_black_shoe(shoe_colour, expected):
    tongue = np.s_[890:908, 320:335]

    label_map = repair_labels(
        (TROUSER_LEG, BLACK, Region.LOWER), (SHOE, shoe_colour, Region.SHOES), (tongue, BLACK, Region.LOWER)
    )

    assert label_map[900, 327] == expected


def test_hem_of_a_raised_leg_keeps_its_labels():
    tongue = np.s_[890:908, 320:335]

    label_map = repair_labels(
        (TROUSER_LEG, BLACK, Region.LOWER),
        (SHOE, BLACK, Region.SHOES),
        (tongue, BLACK, Region.LOWER),
        knee_offset=(-150, 150),
    )

    assert label_map[900, 327] == Region.LOWER


@pytest.mark.parametrize(("is_one_piece", "expected"), [(False, Region.UPPER), (True, Region.LOWER)])
def test_jacket_in_the_colour_of_the_trousers_ends_at_its_shadow(is_one_piece, expected):
    shadow, notch = np.s_[460:463, 300:470], np.s_[442:460, 340:400]

    label_map = repair_labels(
        (TOP, GREY, Region.UPPER),
        (PELVIS, GREY, Region.LOWER),
        (shadow, BLACK, Region.LOWER),
        (notch, GREY, Region.LOWER),
        is_one_piece=is_one_piece,
    )

    assert label_map[452, 370] == expected


def test_white_collar_that_was_taken_for_the_backdrop_is_part_of_the_top():
    label_map = repair_labels((TOP, BLACK, Region.UPPER), (np.s_[250:270, 360:375], FLOOR, Region.BACKGROUND))

    assert label_map[260, 367] == Region.UPPER


def test_gap_between_an_arm_and_the_waist_stays_open():
    label_map = repair_labels((TOP, BLACK, Region.UPPER), (np.s_[360:420, 305:315], FLOOR, Region.BACKGROUND))

    assert label_map[390, 310] == Region.BACKGROUND
