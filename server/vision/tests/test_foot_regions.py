import numpy as np
import pytest

from vision.avatar.colour_model import convert_to_lab
from vision.avatar.feet import find_feet
from vision.avatar.figure import Figure
from vision.avatar.landmarks import Joint, Landmarks
from vision.avatar.regions import Region
from vision.layer import CANVAS, Box
from vision.raster import fill_polygon

DENIM = (40, 70, 140)
RED = (170, 30, 30)
SKIN = (200, 150, 120)
# Of the leg on the image's left, which is mirrored for the other one.
JOINT_POINTS = {
    Joint.SHOULDER: (300, 220),
    Joint.HIP: (330, 480),
    Joint.KNEE: (330, 700),
    Joint.ANKLE: (330, 900),
    Joint.HEEL: (335, 930),
    Joint.TOE: (310, 960),
}
TROUSER_LEG = ([(305, 480), (355, 480), (355, 900), (305, 900)], Region.LOWER, DENIM)
SHOE = ([(310, 900), (350, 900), (352, 945), (330, 970), (285, 970), (285, 945)], Region.SHOES, RED)
TOUCHING_SHOE = ([(315, 900), (365, 900), (384, 930), (384, 970), (300, 970), (300, 945)], Region.SHOES, RED)
FACE_OUTLINE = np.array([(350, 80), (418, 80), (418, 170), (350, 170)])


def find_left_foot(*parts):
    """Each part is the outline, region and colour of a polygon."""
    photo, label_map = np.full((*CANVAS.shape, 3), 235, np.uint8), np.zeros(CANVAS.shape, np.uint8)
    for outline, region, colour in [(FACE_OUTLINE, Region.FACE, SKIN), *parts]:
        mask = fill_polygon(np.array(outline), CANVAS.shape) > 0.5
        photo[mask | mask[:, ::-1]], label_map[mask | mask[:, ::-1]] = colour, region
    points = np.zeros((33, 2))
    for joint, (column, row) in JOINT_POINTS.items():
        points[list(joint.value)] = [(column, row), (CANVAS.right - 1 - column, row)]
    figure = Figure(convert_to_lab(photo), label_map > 0, Landmarks(points, np.ones(33), FACE_OUTLINE, (None, None)))
    return find_feet(figure, label_map)[0]


def test_whole_shoe_is_intact():
    assert find_left_foot(TROUSER_LEG, SHOE).opening[0, 1] == pytest.approx(900, abs=3)


def test_shoe_that_a_hem_half_covers_is_not_intact():
    hem = ([(280, 800), (360, 800), (360, 935), (280, 935)], Region.LOWER, DENIM)

    assert find_left_foot(TROUSER_LEG, SHOE, hem).opening is None


def test_toe_below_a_wide_hem_is_a_fragment():
    hem = ([(280, 800), (360, 800), (360, 935), (280, 935)], Region.LOWER, DENIM)

    assert find_left_foot(TROUSER_LEG, SHOE, hem).fragment.opening[0, 1] == pytest.approx(936, abs=3)


def test_rim_of_a_sole_is_not_a_fragment():
    hem = ([(280, 800), (360, 800), (360, 958), (280, 958)], Region.LOWER, DENIM)

    assert find_left_foot(TROUSER_LEG, SHOE, hem).fragment is None


def test_wedge_of_skin_below_a_hem_is_not_a_bare_ankle():
    wedge = ([(322, 878), (338, 878), (338, 900), (322, 900)], Region.SKIN, SKIN)

    assert not find_left_foot(TROUSER_LEG, wedge, SHOE).has_bare_ankle


def test_shoes_that_touch_are_intact():
    assert find_left_foot(TROUSER_LEG, TOUCHING_SHOE).opening is not None


def test_shoe_with_a_ragged_outline_that_touches_the_other_is_not_intact():
    notch = ([(295, 922), (345, 935), (345, 950), (295, 955)], Region.BACKGROUND, (235, 235, 235))

    assert find_left_foot(TROUSER_LEG, TOUCHING_SHOE, notch).opening is None


def test_shaded_floor_between_two_shoes_is_not_part_of_them():
    floor = ([(368, 925), (384, 925), (384, 965), (368, 965)], Region.SHOES, (180, 180, 180))
    shoe = ([(325, 900), (365, 900), (370, 945), (370, 970), (305, 970), (305, 945)], Region.SHOES, RED)

    assert Box.from_mask(find_left_foot(TROUSER_LEG, floor, shoe).mask).right == pytest.approx(371, abs=2)


def test_narrow_skin_above_the_shoe_is_a_bare_ankle():
    cropped_leg = ([(305, 480), (355, 480), (355, 870), (305, 870)], Region.LOWER, DENIM)
    ankle = ([(315, 870), (345, 870), (345, 900), (315, 900)], Region.SKIN, SKIN)

    assert find_left_foot(cropped_leg, ankle, SHOE).has_bare_ankle


def test_instep_between_the_sides_of_a_flat_shoe_is_a_bare_ankle():
    instep = ([(316, 900), (343, 900), (335, 935), (308, 935)], Region.SKIN, SKIN)

    assert find_left_foot(TROUSER_LEG, SHOE, instep).has_bare_ankle


def test_thick_ankle_in_the_colour_of_the_face_is_bare():
    assert find_left_foot(TROUSER_LEG, (SHOE[0], Region.SKIN, SKIN)).has_bare_ankle
