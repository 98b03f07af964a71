"""The steps that follow the shoe network, on shoes drawn from the side whose style and opening are given."""

import numpy as np
import pytest

from vision.errors import UnusablePhotoError
from vision.garment.cutout import Cutout
from vision.garment.shoe_model import ANKLE_HEIGHT, ANKLE_RADIUS, PIXELS_PER_LENGTH
from vision.garment.shoe_network import ShoeStyle, ShoeView
from vision.garment.shoe_photo import ShoePhoto
from vision.garment.shoe_profile import turn_profile
from vision.garment.shoe_side_view import build_shoe_from_side
from vision.garment.shoe_sole import compute_toe_dips, hide_floor, repair_outline
from vision.garment.shoe_tilt import estimate_tilt
from vision.garment.shoe_toe import ROUND_TOE, SLIM_TOE, select_toe
from vision.garment.shoe_top_view import build_shoe_from_above
from vision.geometry import rotate_vectors
from vision.layer import composite_layers
from vision.tests.shoe_drawings import (
    BROWN,
    NO_OPENING,
    TAN,
    create_cutout,
    draw_ellipse,
    draw_polygon,
    measure_height,
    measure_skin_area,
    read_alpha,
    read_colour,
)

LOW_SHOE = [(20, 330), (20, 220), (150, 210), (245, 262), (310, 280), (320, 330)]
BOOT = [(20, 330), (30, 60), (150, 60), (165, 220), (245, 262), (310, 280), (320, 330)]
COURT_SHOE = [(30, 330), (20, 140), (40, 140), (230, 270), (320, 310), (320, 330), (210, 330), (55, 225), (45, 330)]
COURT_SHOE_OPENING = [(40, 135), (235, 265), (215, 285), (120, 225)]


def build_from_side(outline, style, opening=NO_OPENING):
    return build_shoe_from_side(ShoePhoto(create_cutout(draw_polygon(outline), opening), opening, ShoeView.SIDE, style))


def test_collar_of_a_side_view_starts_behind_the_leg():
    shoe = build_from_side(LOW_SHOE, ShoeStyle.CLOSED)

    assert shoe.layer.box.left / PIXELS_PER_LENGTH == pytest.approx(-ANKLE_RADIUS, abs=0.03)


def test_foot_does_not_show_through_a_closed_side_view():
    assert measure_skin_area(build_from_side(LOW_SHOE, ShoeStyle.CLOSED), max_height=0.38) == 0


def test_heel_of_a_rear_three_quarter_view_stays_upright():
    expected = build_from_side(LOW_SHOE, ShoeStyle.CLOSED).layer
    sheared_outline = [(column, row - 0.35 * column) for column, row in LOW_SHOE]

    actual = build_from_side(sheared_outline, ShoeStyle.CLOSED).layer

    assert actual.box.left / PIXELS_PER_LENGTH == pytest.approx(expected.box.left / PIXELS_PER_LENGTH, abs=0.025)


def test_shaft_that_leans_forward_encloses_the_leg():
    leaning_boot = [(20, 330), (90, 60), (200, 60), (165, 220), *BOOT[4:]]

    layer = build_from_side(leaning_boot, ShoeStyle.BOOT).layer

    assert min(read_alpha(layer, offset, 0.55) for offset in (-ANKLE_RADIUS, ANKLE_RADIUS)) > 0.9


def test_boot_seen_from_the_side_keeps_its_shaft():
    assert measure_height(build_from_side(BOOT, ShoeStyle.BOOT)) == pytest.approx(1, abs=0.1)


def test_low_shoe_that_is_taken_for_a_boot_gets_no_shaft():
    assert measure_height(build_from_side(LOW_SHOE, ShoeStyle.BOOT)) < 0.6


def test_foot_reaches_down_to_a_thin_sole():
    shoe = build_from_side([(20, 330), (20, 250), (35, 322), (230, 322), (240, 280), (320, 330)], ShoeStyle.OPEN)

    worn = composite_layers([shoe.foot, shoe.layer])

    column = worn.alpha[:, -worn.box.left] > 0.5
    assert column[column.argmax() : np.flatnonzero(column)[-1]].all()


def test_raised_heel_lifts_the_ankle():
    assert build_from_side(COURT_SHOE, ShoeStyle.OPEN).ankle_height > ANKLE_HEIGHT + 0.2


def test_instep_replaces_the_lining_of_a_court_shoe():
    shoe = build_from_side(COURT_SHOE, ShoeStyle.OPEN, draw_polygon(COURT_SHOE_OPENING))

    assert read_alpha(shoe.layer, 0.11, 0.44) == 0
    assert read_alpha(shoe.foot, 0.11, 0.44) == pytest.approx(1)


def test_ankle_strap_above_a_footbed_is_kept():
    footbed = draw_polygon([(40, 290), (200, 290), (200, 305), (40, 305)])
    strapped_sandal = [(20, 330), (20, 180), (130, 180), (130, 205), (36, 205), (36, 290), (320, 290), (320, 330)]

    layer = build_from_side(strapped_sandal, ShoeStyle.SANDAL, footbed).layer

    assert max(read_alpha(layer, 0.03, height) for height in np.arange(0.4, 0.7, 0.02)) > 0.9


def test_foot_stays_above_the_arch_of_a_high_heel():
    shoe = build_from_side(COURT_SHOE, ShoeStyle.OPEN, draw_polygon(COURT_SHOE_OPENING))

    assert read_alpha(shoe.foot, 0, 0.2) == 0


def test_sole_of_a_top_view_has_the_colour_of_the_rim():
    alpha, opening = draw_ellipse(180, 60, 160), draw_ellipse(75, 35, 45)
    colour = np.where(draw_ellipse(180, 48, 146)[..., None] > 0, BROWN, TAN)

    layer = build_shoe_from_above(ShoePhoto(Cutout(colour, alpha), opening, ShoeView.TOP, ShoeStyle.CLOSED)).layer

    assert read_colour(layer, 0.2, 0.025)[0] > 0.6
    assert read_colour(layer, 0.2, 0.2)[0] < 0.4


def test_toes_lie_on_top_of_a_platform_seen_from_the_side():
    platform = [(20, 330), (20, 250), (190, 295), (200, 255), (250, 265), (255, 297), (320, 297), (320, 330)]

    assert measure_skin_area(build_from_side(platform, ShoeStyle.SANDAL), max_height=0.2) > 100


def test_turned_profile_shows_the_opening_for_the_ankle():
    photo = ShoePhoto(create_cutout(draw_polygon(LOW_SHOE), NO_OPENING), NO_OPENING, ShoeView.SIDE, ShoeStyle.CLOSED)

    turned = turn_profile(photo, yaw=0.8)

    assert 0.05 < turned.opening.sum() / turned.cutout.alpha.sum() < 0.2


def test_turned_profile_shows_the_top_of_the_toe():
    photo = ShoePhoto(create_cutout(draw_polygon(LOW_SHOE), NO_OPENING), NO_OPENING, ShoeView.SIDE, ShoeStyle.CLOSED)

    cutout = turn_profile(photo, yaw=0.8).cutout

    toe_column = cutout.bounds.right - cutout.bounds.shape[1] // 5
    assert cutout.mask[:, toe_column].sum() > 1.1 * photo.cutout.mask[:, 260].sum()


def test_notch_in_the_opening_does_not_show_in_the_topline():
    opening = draw_polygon(COURT_SHOE_OPENING)
    expected = build_from_side(COURT_SHOE, ShoeStyle.OPEN, opening).layer
    notch = draw_polygon([(130, 215), (150, 228), (140, 250), (120, 237)])

    actual = build_from_side(COURT_SHOE, ShoeStyle.OPEN, opening * (1 - notch)).layer

    assert np.abs(actual.crop_to(expected.box).alpha - expected.alpha).max() < 0.5


@pytest.mark.parametrize(("first_row", "expected"), [(325, BROWN), (305, TAN)])
def test_only_a_thin_pale_strip_under_the_sole_is_darkened(first_row, expected):
    strip = NO_OPENING.copy()
    strip[first_row:] = 1

    cutout = hide_floor(create_cutout(draw_polygon(LOW_SHOE), strip), SLIM_TOE.rounding_radius)

    np.testing.assert_allclose(cutout.colour[328, 100], expected, atol=0.03)


def test_lump_of_shadow_under_the_forefoot_is_trimmed():
    lump = draw_polygon([(225, 325), (240, 325), (240, 345), (225, 345)])

    cutout = hide_floor(create_cutout(np.maximum(draw_polygon(LOW_SHOE), lump), NO_OPENING), SLIM_TOE.rounding_radius)

    assert cutout.bounds.bottom < 340


def test_raised_toe_is_lowered_below_the_ball_of_the_foot():
    positions = np.linspace(0, 1, 101)
    bottoms = 0.5 * (positions - 0.66) ** 2

    lowered = bottoms - compute_toe_dips(positions, bottoms)

    assert lowered[90] < lowered[66]


def test_side_view_that_is_all_opening_is_refused():
    with pytest.raises(UnusablePhotoError, match="MIN_VISIBLE_SHARE"):
        build_from_side(LOW_SHOE, ShoeStyle.OPEN, draw_polygon(LOW_SHOE))


def test_heel_of_a_side_view_is_darker_than_its_toe():
    layer = build_from_side(LOW_SHOE, ShoeStyle.CLOSED).layer

    assert read_colour(layer, -0.03, 0.32)[0] < 0.93 * read_colour(layer, 0.25, 0.15)[0]


def test_loose_lace_is_removed_from_the_outline():
    lace = draw_polygon([(200, 245), (206, 245), (236, 170), (230, 170)])

    cutout = repair_outline(create_cutout(np.maximum(draw_polygon(LOW_SHOE), lace), NO_OPENING))

    assert cutout.alpha[190, 225] == 0


def test_hole_in_a_sole_is_filled():
    hole = draw_polygon([(80, 305), (220, 305), (220, 320), (80, 320)])

    assert repair_outline(create_cutout(draw_polygon(LOW_SHOE) * (1 - hole), NO_OPENING)).alpha[312, 150] == 1


def test_stiletto_is_no_spur():
    stiletto = draw_polygon([(30, 200), (38, 200), (38, 330), (30, 330)])
    upper = draw_polygon([(25, 215), (20, 140), (230, 270), (320, 310), (320, 330), (210, 330)])

    assert repair_outline(create_cutout(np.maximum(upper, stiletto), NO_OPENING)).alpha[320, 34] == 1


def test_highlight_on_the_quarter_of_a_profile_is_not_opened():
    false_opening = draw_polygon([(40, 220), (130, 212), (130, 300), (40, 300)])

    assert measure_skin_area(build_from_side(LOW_SHOE, ShoeStyle.CLOSED, false_opening), max_height=0.33) == 0


def test_three_quarter_view_keeps_a_full_toe():
    sheared_outline = [(column, row - 150 + 0.5 * column) for column, row in LOW_SHOE]

    layer = build_from_side(sheared_outline, ShoeStyle.CLOSED).layer

    assert layer.alpha[:, round(0.8 * layer.box.shape[1])].sum() > 0.17 * PIXELS_PER_LENGTH


def test_shaft_that_overhangs_a_flat_heel_does_not_lift_the_ankle():
    overhanging_boot = [(75, 330), (70, 200), (15, 60), *BOOT[2:]]

    assert build_from_side(overhanging_boot, ShoeStyle.BOOT).ankle_height == pytest.approx(ANKLE_HEIGHT, abs=0.03)


@pytest.mark.parametrize("degrees", [-40, -20, 25, 40])
def test_tilt_of_a_floating_shoe_is_found(degrees):
    outline = rotate_vectors(np.subtract(LOW_SHOE, (170, 270)), np.radians(degrees)) + 180

    assert estimate_tilt(create_cutout(draw_polygon(outline), NO_OPENING)) == pytest.approx(-degrees, abs=7)


@pytest.mark.parametrize("slope", [-0.35, 0, 0.5])
def test_three_quarter_view_with_an_upright_heel_has_no_tilt(slope):
    outline = [(column, row + slope * column - max(320 * slope, 0)) for column, row in LOW_SHOE]

    assert estimate_tilt(create_cutout(draw_polygon(outline), NO_OPENING)) == pytest.approx(0, abs=7)


@pytest.mark.parametrize(("outline", "expected"), [(BOOT, ROUND_TOE), (COURT_SHOE, SLIM_TOE)])
def test_only_a_boot_with_a_low_heel_gets_a_round_toe(outline, expected):
    photo = ShoePhoto(create_cutout(draw_polygon(outline), NO_OPENING), NO_OPENING, ShoeView.SIDE, ShoeStyle.BOOT)

    assert select_toe(photo) == expected


def test_boot_is_turned_out_no_further_than_a_low_shoe():
    boot, low_shoe = build_from_side(BOOT, ShoeStyle.BOOT), build_from_side(LOW_SHOE, ShoeStyle.CLOSED)

    assert boot.layer.box.right <= low_shoe.layer.box.right + 3


def test_high_heel_is_scaled_by_its_length_along_the_sole():
    extent_height = (330 - 140) / (320 - 20)

    shoe = build_from_side(COURT_SHOE, ShoeStyle.OPEN)

    heel_row_count = np.count_nonzero((shoe.layer.alpha[:, :15] > 0.5).any(axis=1))
    assert heel_row_count / PIXELS_PER_LENGTH < 0.9 * extent_height


def test_hole_in_a_pale_sole_gets_the_colour_of_the_sole():
    sole = draw_polygon([(0, 300), (359, 300), (359, 324), (0, 324)])
    hole = draw_polygon([(120, 300), (220, 300), (220, 324), (120, 324)])

    repaired = repair_outline(create_cutout(draw_polygon(LOW_SHOE) * (1 - hole), sole * (1 - hole)))

    assert repaired.colour[312, 170] == pytest.approx(TAN)
