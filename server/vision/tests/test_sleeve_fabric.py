from dataclasses import replace

import cv2
import numpy as np
import pytest
from scipy.ndimage import binary_fill_holes

from vision.garment.analysis import analyze_garment
from vision.garment.cutout import Cutout, convert_to_layer
from vision.garment.outline import compute_arc_lengths
from vision.garment.sleeve_edges import extend_short_sleeve
from vision.garment.sleeve_widening import measure_upper_width, widen_sleeve
from vision.garment.sleeves import SleeveCut, extract_sleeves
from vision.tests import garment_drawings as drawings
from vision.tests.sample_analyses import load_avatar
from vision.warp.bodice import warp_bodice


def create_edges(outer_points, inner_points):
    return np.stack([np.linspace(*points, 32) for points in (outer_points, inner_points)])


def create_cut(edges):
    corners = np.vstack([edges[0], edges[1, ::-1]]).astype(int)
    return SleeveCut(edges, drawings.draw_polygon(corners)[..., 3] > 0, edges[0, 0])


def draw_fabric(stripe_colour):
    image = drawings.draw_polygon([(20, 20), (680, 20), (680, 680), (20, 680)])
    image[20:680, np.arange(drawings.SIZE) % 12 < 6] = stripe_colour
    layer = convert_to_layer(image)
    return Cutout(layer.colour, layer.alpha)


def warp_left_sleeve(bodice):
    return warp_bodice(bodice, load_avatar("figure_2").body.shape, ease=0.01).sleeves[0]


NARROW_EDGES = create_edges([(160, 100), (155, 600)], [(200, 250), (200, 600)])


def test_narrow_patterned_sleeve_is_widened():
    _, edges = widen_sleeve(draw_fabric(drawings.CREASE_GREY), NARROW_EDGES, side=0)

    assert measure_upper_width(edges) > 1.4 * measure_upper_width(NARROW_EDGES)


def test_widening_continues_the_stripes_without_a_break():
    cutout = draw_fabric(drawings.CREASE_GREY)

    widened, _ = widen_sleeve(cutout, NARROW_EDGES, side=0)

    np.testing.assert_allclose(widened.colour[400, 160:220], cutout.colour[400, 160:220], atol=0.01)


def test_narrow_plain_sleeve_is_not_widened():
    _, edges = widen_sleeve(draw_fabric(drawings.GREY), NARROW_EDGES, side=0)

    np.testing.assert_array_equal(edges, NARROW_EDGES)


def test_sleeve_that_is_turned_away_is_replaced_by_the_other():
    turned_edges = create_edges([(190, 100), (110, 600)], [(200, 250), (200, 600)])
    whole_edges = create_edges([(550, 100), (580, 600)], [(500, 250), (520, 600)])

    left_sleeve, _ = extract_sleeves(draw_fabric(drawings.GREY), [create_cut(turned_edges), create_cut(whole_edges)])

    np.testing.assert_array_equal(left_sleeve.outer_edge, whole_edges[0])


def test_short_sleeve_takes_fabric_from_the_shoulder():
    edges = create_edges([(200, 100), (100, 120)], [(200, 220), (130, 230)])

    outer_edge, _ = extend_short_sleeve(edges, shoulder_limit=np.array([250, 90]), chest_width=300, side=0)

    assert compute_arc_lengths(outer_edge)[-1] == pytest.approx(153, abs=2)


def test_cap_sleeve_has_no_gash_above_its_cuff():
    left_cut = create_cut(create_edges([(200, 100), (140, 160)], [(195, 240), (192, 205)]))
    sleeves = extract_sleeves(draw_fabric(drawings.GREY), [left_cut, left_cut.flip_horizontally()])
    bodice = replace(analyze_garment(drawings.draw_t_shirt(), "top").bodice, sleeves=sleeves, cuff_position=0.17)

    is_fabric = warp_left_sleeve(bodice).alpha > 0.9

    assert np.count_nonzero(binary_fill_holes(is_fabric) & ~is_fabric) < 5


def test_drape_that_rejoins_the_body_at_its_end_is_no_sleeve():
    assert create_cut(create_edges([(200, 100), (185, 300)], [(200, 290), (195, 300)])).is_drape


def test_t_shirt_keeps_sleeves_that_lie_close_to_its_body(monkeypatch):
    monkeypatch.setattr(SleeveCut, "is_drape", True)

    assert len(analyze_garment(drawings.draw_t_shirt(), "top").bodice.sleeves) == 2


def test_low_armpit_does_not_shear_a_stripe_across_the_sleeve():
    outline = [(292, 70), (195, 102), (140, 170), (80, 560), (150, 570), (200, 340), (200, 560)]
    image = drawings.draw_symmetric_polygon(outline)
    cv2.line(image, (112, 350), (194, 363), drawings.RED, 8)

    sleeve = warp_left_sleeve(analyze_garment(image, "top").bodice)

    rows, columns = np.nonzero(sleeve.pixels[..., 0] - sleeve.pixels[..., 1] > 0.3)
    assert abs(np.polyfit(columns, rows, 1)[0]) < 0.5
