"""The steps that follow the shoe network, on shoes drawn from above whose style and opening are given."""

import numpy as np
import pytest

from vision.garment.cutout import Cutout
from vision.garment.shoe_last import SECTION_POSITIONS, SOLE_THICKNESS, create_last
from vision.garment.shoe_model import ANKLE_HEIGHT, ANKLE_RADIUS, COLLAR_RADIUS, create_frame
from vision.garment.shoe_network import ShoeStyle, ShoeView
from vision.garment.shoe_opening import find_opening
from vision.garment.shoe_photo import ShoePhoto
from vision.garment.shoe_top_view import build_shoe_from_above
from vision.raster import blur_image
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


def build_from_above(style, opening, extra_alpha=NO_OPENING):
    alpha = np.maximum(draw_ellipse(180, 60, 160), extra_alpha)
    return build_shoe_from_above(ShoePhoto(create_cutout(alpha, opening), opening, ShoeView.TOP, style))


def test_instep_shows_in_an_open_shoe_seen_from_above():
    shoe = build_from_above(ShoeStyle.OPEN, draw_ellipse(130, 45, 100))

    assert measure_skin_area(shoe, max_height=0.38) > 1000


def test_pale_toe_cap_of_a_closed_shoe_is_not_opened():
    shoe = build_from_above(ShoeStyle.CLOSED, draw_ellipse(75, 35, 45) + draw_ellipse(290, 25, 25))

    assert measure_skin_area(shoe, max_height=0.38) == 0


def test_boot_seen_from_above_gets_a_shaft():
    assert measure_height(build_from_above(ShoeStyle.BOOT, draw_ellipse(60, 30, 30))) > ANKLE_HEIGHT + 0.25


@pytest.mark.parametrize("style", [ShoeStyle.SANDAL, ShoeStyle.FLIP_FLOP])
def test_toes_show_in_a_sandal_seen_from_above(style):
    footbed = draw_ellipse(180, 60, 160)
    footbed[150:240] = 0

    assert measure_skin_area(build_from_above(style, footbed), max_height=0.16) > 500


def test_loose_strap_does_not_change_the_shoe():
    opening = draw_ellipse(75, 35, 45)
    expected = build_from_above(ShoeStyle.CLOSED, opening).layer

    actual = build_from_above(ShoeStyle.CLOSED, opening, draw_polygon([(200, 200), (330, 190), (330, 215), (200, 225)]))

    assert np.abs(actual.layer.crop_to(expected.box).alpha - expected.alpha).mean() < 0.02


def test_heel_of_a_top_view_stands_behind_the_toe():
    layer = build_from_above(ShoeStyle.CLOSED, draw_ellipse(75, 35, 45)).layer

    assert read_alpha(layer, -0.11, 0.3) > 0.9
    assert read_alpha(layer, -0.11, 0.1) == 0


def test_lining_does_not_show_on_a_shoe_seen_from_above():
    layer = build_from_above(ShoeStyle.OPEN, draw_ellipse(130, 52, 100)).layer

    assert layer.colour[layer.alpha > 0.5, 0].max() < 0.5


def test_leg_is_not_covered_above_the_shaft_of_a_top_view():
    layer = build_from_above(ShoeStyle.BOOT, draw_ellipse(60, 30, 30)).layer

    column = layer.alpha[:, -layer.box.left] > 0.5
    assert column[column.argmax() : np.flatnonzero(column)[-1]].all()


def test_toe_of_a_sandal_is_opened_where_its_footbed_is_not_found():
    footbed = draw_ellipse(80, 45, 55)

    assert measure_skin_area(build_from_above(ShoeStyle.SANDAL, footbed), max_height=0.16) > 500


def test_instep_shows_in_front_of_the_strap_of_an_open_shoe():
    opening = draw_ellipse(130, 45, 100)
    opening[110:140] = 0

    assert measure_skin_area(build_from_above(ShoeStyle.OPEN, opening), max_height=0.38) > 500


def test_ankle_above_a_top_view_is_as_wide_as_the_leg():
    foot = build_from_above(ShoeStyle.CLOSED, draw_ellipse(75, 35, 45)).foot

    assert read_alpha(foot, 0.005 - ANKLE_RADIUS, 0.45) == 1


def test_opening_snaps_to_the_colour_of_the_lining():
    expected = draw_ellipse(90, 40, 55)
    coarse_mask = blur_image(draw_ellipse(96, 36, 55), 8).clip(0, 1)

    actual = find_opening(create_cutout(draw_ellipse(180, 60, 160), expected), coarse_mask, ShoeStyle.CLOSED)

    assert np.count_nonzero((actual > 0.5) != (expected > 0.5)) < 0.05 * expected.sum()


def test_sole_of_an_oblique_view_has_the_colour_of_its_near_edge():
    alpha, opening = draw_ellipse(180, 60, 160), np.roll(draw_ellipse(90, 25, 45), -20, axis=1)
    near_edge = alpha * (1 - np.roll(alpha, -14, axis=1))
    near_edge[300:] = 0
    cutout = Cutout(BROWN + near_edge[..., None] * (TAN - BROWN), alpha)

    layer = build_shoe_from_above(ShoePhoto(cutout, opening, ShoeView.TOP, ShoeStyle.CLOSED)).layer

    assert read_colour(layer, 0.2, 0.03)[0] > 0.6


def test_tongue_rises_above_the_collar():
    layer = build_from_above(ShoeStyle.CLOSED, draw_ellipse(65, 35, 35)).layer

    assert read_alpha(layer, 0.04, 0.5) > 0.9
    assert read_alpha(layer, -0.07, 0.5) == 0


def build_boot_from_front():
    """The boot is BROWN, with a TAN sole in the lowest eighth of the photo."""
    alpha = draw_polygon([(140, 20), (220, 20), (250, 320), (180, 340), (110, 320)])
    sole = alpha * (np.arange(len(alpha))[:, None] > 300)
    cutout = Cutout(BROWN + sole[..., None] * (TAN - BROWN), alpha)
    return build_shoe_from_above(ShoePhoto(cutout, NO_OPENING, ShoeView.TOP, ShoeStyle.BOOT))


def test_sole_of_a_front_view_is_not_projected_on_the_toe():
    layer = build_boot_from_front().layer

    assert max(read_colour(layer, 0.2, height)[0] for height in np.linspace(0.09, 0.2)) < 0.45


def test_sole_of_a_front_view_has_the_colour_below_the_welt():
    assert read_colour(build_boot_from_front().layer, 0.2, 0.03)[0] > 0.6


def test_sole_that_is_thicker_than_the_standard_one_reaches_the_floor():
    last = create_last(np.ones_like(SECTION_POSITIONS), COLLAR_RADIUS, 2 * SOLE_THICKNESS)
    box = create_frame(0.5)

    mask = last.render_surface(box, last.floor_z, SOLE_THICKNESS).mask

    assert box.top + np.flatnonzero((mask > 0.5).any(axis=1))[-1] == pytest.approx(0, abs=2)


def test_pale_toe_cap_of_a_closed_shoe_keeps_its_colour():
    layer = build_from_above(ShoeStyle.CLOSED, draw_ellipse(75, 35, 45) + draw_ellipse(290, 25, 25)).layer

    assert layer.colour[layer.alpha > 0.5, 0].max() > 0.6


def test_sole_of_an_oblique_view_is_not_projected_on_the_toe():
    alpha, opening = draw_ellipse(180, 60, 160), np.roll(draw_ellipse(90, 25, 45), -20, axis=1)
    sole = alpha * (np.arange(len(alpha))[:, None] > 315)

    layer = build_shoe_from_above(ShoePhoto(create_cutout(alpha, sole), opening, ShoeView.TOP, ShoeStyle.CLOSED)).layer

    assert layer.colour[layer.alpha > 0.5, 0].max() < 0.5
