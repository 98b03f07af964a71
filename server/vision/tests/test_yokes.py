"""Crew necks, high necks and bare shoulders, from their analysis to the body."""

from dataclasses import replace

import cv2
import numpy as np
import pytest

from vision.garment.analysis import analyze_garment
from vision.garment.attributes import Neckline
from vision.garment.bare_shoulders import has_bare_shoulder
from vision.garment.crew_neck import round_crew_neck
from vision.garment.landmarks import Landmarks, _select_neckline
from vision.garment.neckline import NeckOpening
from vision.garment.off_shoulder import is_off_shoulder
from vision.garment.shoulder_seams import find_neck_points
from vision.garment.shoulders import Shoulders
from vision.garment.straps import find_strap_tops, redraw_thin_straps
from vision.presets import RenderOptions
from vision.render.pipeline import render_tryon
from vision.tests import garment_drawings as drawings
from vision.tests.sample_analyses import load_avatar
from vision.warp.bodice import warp_bodice

OFF_SHOULDER_OUTLINE = [(350, 135), (180, 122), (110, 235), (185, 275), (215, 235), (230, 400), (205, 600)]
ROLL_NECK_OUTLINE = [(312, 40), (306, 130), (230, 150), (15, 330), (45, 365), (235, 270), (235, 520)]


@pytest.fixture(scope="module")
def avatar():
    return load_avatar("figure_2")


def create_logits(**probabilities):
    return np.log([probabilities.get(name, 0.01) for name in Neckline])


def create_chest_points(neck_depth):
    return np.array([(70, 0), (100, neck_depth), (130, 0), (40, 80), (160, 80)], float)


def measure_top_depths(front, shape, columns):
    """Return how far the fabric starts below the body's shoulder lines, in torso lengths."""
    tops = front.box.top + (front.alpha[:, columns.astype(int) - front.box.left] > 0.5).argmax(axis=0)
    outline = np.vstack([shape.shoulder_lines[0, ::-1], shape.shoulder_lines[1]])
    return (tops - np.interp(columns, *outline.T)) / shape.torso_length


def list_mid_shoulder_columns(shape):
    return (shape.neck_points[:, 0] + shape.shoulder_tips[:, 0]) / 2


def test_off_shoulder_top_starts_below_the_shoulders(avatar):
    shape = avatar.body.shape
    bodice = analyze_garment(drawings.draw_symmetric_polygon(OFF_SHOULDER_OUTLINE), "top").bodice

    front = warp_bodice(bodice, shape, ease=0.01).front

    assert measure_top_depths(front, shape, list_mid_shoulder_columns(shape)).min() > 0.06


def test_off_shoulder_top_shows_the_skin_of_both_shoulders(avatar):
    garment = analyze_garment(drawings.draw_symmetric_polygon(OFF_SHOULDER_OUTLINE), "top")
    columns, rows = (avatar.body.shape.shoulder_tips + np.array([0, 6])).astype(int).T

    pixels = render_tryon(avatar, [garment], RenderOptions())[rows, columns].astype(int)

    assert (pixels[:, 0] - pixels[:, 2]).min() > 25


def test_top_stays_off_shoulder_when_a_store_sets_its_sleeve_length():
    image = drawings.draw_symmetric_polygon(OFF_SHOULDER_OUTLINE)

    assert analyze_garment(image, "top", {"sleeve_length": "short"}).bodice.is_off_shoulder


def test_v_shaped_edge_that_rises_to_the_sleeves_is_off_shoulder():
    outline = [(349, 200), (130, 100), (100, 210), (200, 230), (200, 560)]
    cutout = drawings.convert_to_cutout(drawings.draw_symmetric_polygon(outline))
    neck, armpits = np.array([(220, 140), (350, 200), (480, 140)], float), np.array([(200, 230), (500, 230)], float)
    landmarks = Landmarks(neck, armpits, np.zeros((2, 2, 2)), 0.95, Neckline.SCOOP, True)

    assert is_off_shoulder(cutout, landmarks)


def test_t_shirt_with_level_shoulders_is_not_off_shoulder():
    cutout = drawings.convert_to_cutout(drawings.draw_symmetric_polygon([(60, 100), (60, 220), (200, 230), (200, 560)]))
    neck, armpits = np.array([(290, 100), (350, 135), (410, 100)], float), np.array([(200, 230), (500, 230)], float)
    landmarks = Landmarks(neck, armpits, np.zeros((2, 2, 2)), 0.95, Neckline.CREW, True)

    assert not is_off_shoulder(cutout, landmarks)
    assert not has_bare_shoulder(cutout, landmarks)


@pytest.mark.parametrize(("neck_half_width", "expected"), [(35, False), (60, True)])
def test_boxy_top_is_strapless_only_without_a_narrow_neck(neck_half_width, expected):
    cutout = drawings.convert_to_cutout(
        drawings.draw_symmetric_polygon([(272, 60), (270, 100), (282, 170), (210, 660)])
    )
    neck = np.array([(350 - neck_half_width, 60), (350, 75), (350 + neck_half_width, 60)], float)
    armpits = np.array([(270, 100), (430, 100)], float)

    actual = has_bare_shoulder(cutout, Landmarks(neck, armpits, np.zeros((2, 2, 2)), 0.95, Neckline.SCOOP, False))

    assert actual is expected


def test_roll_neck_covers_both_shoulders(avatar):
    shape = avatar.body.shape
    bodice = analyze_garment(drawings.draw_symmetric_polygon(ROLL_NECK_OUTLINE), "top").bodice

    front = warp_bodice(replace(bodice, hem_level=1.3), shape, ease=0.01).front

    assert measure_top_depths(front, shape, list_mid_shoulder_columns(shape)).max() < 0.005


def test_flat_crew_neck_is_opened_to_an_arc():
    columns = np.linspace(290, 410, 81)
    opening = NeckOpening(Neckline.CREW, np.column_stack([columns, 90 - np.abs(columns - 350) / 2]))

    _, rounded = round_crew_neck(drawings.convert_to_cutout(drawings.draw_t_shirt()), opening, unit=155)

    assert np.interp(320, *rounded.edge.T) - 60 > 0.75 * rounded.depth


def test_neckband_moves_with_the_edge_of_a_crew_neck():
    columns = np.linspace(290, 410, 81)
    edge = np.column_stack([columns, 90 - np.abs(columns - 350) / 2])
    image = cv2.polylines(drawings.draw_t_shirt(), [edge.astype(np.int32)], False, drawings.RED, 6)

    cutout, rounded = round_crew_neck(drawings.convert_to_cutout(image), NeckOpening(Neckline.CREW, edge), unit=155)

    column, row = rounded.edge[27].astype(int)
    assert cutout.colour[row, column, 1] < 0.2


def test_wide_crew_neck_lies_nearer_to_the_neck_than_a_scoop(avatar):
    bodice = analyze_garment(drawings.draw_t_shirt(), "top").bodice
    neck_points = bodice.neck_points + np.outer([-1, 1], [0.12 * bodice.chest_width, 0])

    crew, scoop = (
        warp_bodice(replace(bodice, neck_points=neck_points, neckline=neckline), avatar.body.shape, ease=0.01).torso
        for neckline in (Neckline.CREW, Neckline.SCOOP)
    )

    assert np.ptp(crew.neck_points[:, 0]) < 0.85 * np.ptp(scoop.neck_points[:, 0])


def test_straight_tube_dress_is_strapless():
    cutout = drawings.convert_to_cutout(drawings.draw_symmetric_polygon([(270, 60), (270, 200), (230, 660)]))
    neck, armpits = np.array([(295, 60), (350, 75), (405, 60)], float), np.array([(270, 130), (430, 130)], float)

    assert has_bare_shoulder(cutout, Landmarks(neck, armpits, np.zeros((2, 2, 2)), 0.8, Neckline.SCOOP, False))


def test_camisole_that_lost_its_straps_gets_two():
    cutout = drawings.convert_to_cutout(drawings.draw_symmetric_polygon([(270, 200), (230, 255), (220, 600)]))

    redrawn = redraw_thin_straps(cutout, armpits=np.array([(230, 255), (470, 255)]))

    np.testing.assert_allclose(find_strap_tops(redrawn)[:, 0], [285, 415], atol=8)


def test_steep_shoulder_meets_the_neck_at_the_outline():
    cutout = drawings.convert_to_cutout(
        drawings.draw_polygon([(200, 190), (300, 60), (400, 60), (500, 95), (500, 500), (200, 500)])
    )
    shoulders = Shoulders(np.array([(200, 190), (500, 95)], float), slope=0.35, centre_x=350, half_width=150)
    opening = NeckOpening(Neckline.CREW, np.array([(300, 60), (350, 90), (400, 60)], float))

    left_point, _ = find_neck_points(cutout, opening, shoulders)

    assert left_point[1] < 100


@pytest.mark.parametrize(("top_y", "expected"), [(-10, "crew"), (-60, "hood")])
def test_doubtful_hood_has_to_rise_above_the_neck(top_y, expected):
    assert _select_neckline(create_logits(hood=0.5, crew=0.3), create_chest_points(neck_depth=15), top_y) == expected


def test_hood_without_an_opening_below_its_top_is_a_turtleneck():
    assert _select_neckline(create_logits(hood=0.8), create_chest_points(neck_depth=4), top_y=0) == "high_neck"


def test_neck_points_of_a_turtleneck_lie_within_its_narrowest_part():
    cutout = drawings.convert_to_cutout(
        drawings.draw_symmetric_polygon([(300, 40), (316, 130), (230, 150), (230, 520)])
    )
    opening = NeckOpening(Neckline.HIGH_NECK, np.array([(300.0, 40), (350, 46), (400, 40)]))
    shoulders = Shoulders(np.array([(230.0, 150), (470, 150)]), slope=0.25, centre_x=350, half_width=120)

    assert find_neck_points(cutout, opening, shoulders)[:, 0] == pytest.approx((316, 384), abs=2)


def test_shallow_opening_is_not_a_v_neck():
    assert _select_neckline(create_logits(v_neck=0.6, scoop=0.3), create_chest_points(neck_depth=10), 0) == "scoop"


def test_off_shoulder_sleeves_start_level_with_the_front(avatar):
    bodice = analyze_garment(drawings.draw_symmetric_polygon(OFF_SHOULDER_OUTLINE), "top").bodice

    warped = warp_bodice(bodice, avatar.body.shape, ease=0.01)

    front_y, *sleeve_rows = (
        layer.box.top + (layer.alpha > 0.5).any(axis=1).argmax() for layer in (warped.front, *warped.sleeves)
    )
    np.testing.assert_allclose(sleeve_rows, front_y, atol=5)
