from dataclasses import replace

import numpy as np
import pytest

from vision.avatar.assembly import assemble_body
from vision.avatar.bare_regions import is_chest_bare, is_pelvis_bare
from vision.avatar.cloth_outline import select_body_width, select_rows
from vision.avatar.drawing import draw_stroke
from vision.avatar.landmarks import Joint
from vision.avatar.regions import Region
from vision.avatar.shoulders import locate_shoulder_joint
from vision.avatar.torso_outline import estimate_torso_edges
from vision.layer import CANVAS, composite_layers
from vision.raster import dilate_mask
from vision.tests.sample_subjects import get_pixel, load_subject, paint_subject, relabel_subject


@pytest.fixture
def subject():
    return load_subject("figure_1")


def paint_lower_like_skin(subject, lower):
    label_map = np.where(subject.label_map == Region.LOWER, Region.BACKGROUND, subject.label_map)
    label_map[lower] = Region.LOWER
    skin_colour = np.median(subject.photo[subject.label_map == Region.SKIN], axis=0)
    return paint_subject(replace(subject, label_map=label_map), lower, skin_colour)


def test_blue_t_shirt_is_not_a_bare_chest(subject):
    assert not is_chest_bare(subject)


def test_chest_in_the_same_shade_as_the_arms_is_bare(subject):
    in_shade = paint_subject(subject, np.isin(subject.label_map, (Region.UPPER, Region.SKIN)), (100, 66, 62))

    assert is_chest_bare(in_shade)


def test_chest_that_was_parsed_as_skin_is_bare(subject):
    label_map = np.where(subject.label_map == Region.UPPER, Region.SKIN, subject.label_map).astype(np.uint8)

    assert is_chest_bare(relabel_subject(subject, label_map))


def test_beige_top_with_a_visible_edge_is_not_a_bare_chest(subject):
    tanned = paint_subject(subject, np.isin(subject.label_map, (Region.FACE, Region.SKIN)), (205, 155, 125))

    assert not is_chest_bare(paint_subject(tanned, subject.label_map == Region.UPPER, (215, 185, 160)))


def test_bare_pelvis_gets_dark_shorts(subject):
    left, right = (draw_stroke(leg.joints, 15, CANVAS.shape) for leg in subject.measurement.shape.legs)

    body = assemble_body(paint_lower_like_skin(subject, left | right))

    assert (
        0 < get_pixel(body.clothes.lower.crop_to(CANVAS).colour, body.shape.legs[0].compute_centres(0.1)).max() < 0.25
    )


def test_skin_coloured_wide_trousers_are_not_a_bare_pelvis(subject):
    shape = subject.measurement.shape

    assert not is_pelvis_bare(paint_lower_like_skin(subject, select_body_width(shape) & select_rows(shape.waist_y)))


def test_shadow_under_the_old_hem_is_removed_from_kept_trousers(subject):
    lower = subject.label_map == Region.LOWER
    shadow = lower & dilate_mask(subject.label_map == Region.UPPER, 8)
    painted = paint_subject(paint_subject(subject, lower, (200, 200, 200)), shadow, (60, 60, 60))

    kept_trousers = assemble_body(painted).clothes.lower.crop_to(CANVAS)

    assert np.median(kept_trousers.colour[shadow]) * 255 == pytest.approx(200, abs=10)


def test_kept_dress_has_no_gap_between_its_top_and_the_hips(subject):
    body = assemble_body(replace(subject, is_one_piece=True))
    spine = subject.figure.select_spine() & select_rows(body.shape.armpits[0, 1], body.shape.hip_centre[1] - 5)

    top = composite_layers([body.clothes.upper, body.clothes.upper_tail], CANVAS)

    assert top.alpha[spine].min() > 0.99


def test_shirt_is_continued_under_the_lapels_of_an_open_jacket(subject):
    shape = subject.measurement.shape
    jacket = (subject.label_map == Region.UPPER) & ~subject.figure.select_spine(0.08)
    dressed = paint_subject(paint_subject(subject, subject.label_map == Region.UPPER, (240,) * 3), jacket, (20, 30, 90))

    inner_top = assemble_body(dressed).clothes.inner_top.crop_to(CANVAS)

    assert get_pixel(inner_top.pixels, shape.sternal_notch + np.array([35, 90])).min() > 0.85


def test_tie_is_not_taken_for_a_shirt_under_an_open_jacket(subject):
    top = subject.label_map == Region.UPPER
    shirt = paint_subject(subject, top, (240,) * 3)

    dressed = paint_subject(shirt, top & subject.figure.select_spine(0.06), (20,) * 3)

    assert assemble_body(dressed).clothes.inner_top.is_empty


def test_t_shirt_has_no_inner_top(subject):
    assert assemble_body(subject).clothes.inner_top.is_empty


def test_long_coat_does_not_widen_the_hips(subject):
    shape, label_map = subject.measurement.shape, subject.label_map.copy()
    centre_x = round(shape.hip_centre[0])
    label_map[round(shape.armpits[0, 1]) : 760, centre_x - 130 : centre_x + 130] = Region.LOWER

    _, edges = estimate_torso_edges(subject.figure, label_map, label_map == Region.SKIN, ease=0, arm_girth=1)

    assert np.ptp(edges[-1]) < 1.15 * np.ptp(shape.compute_edges(shape.crotch[1]))


def test_shoulder_that_a_raised_elbow_lifts_is_lowered(subject):
    points = subject.figure.landmarks.points.copy()
    points[Joint.SHOULDER.value[1], 1] -= 12
    tilted = replace(subject.figure.landmarks, points=points.copy())
    points[Joint.ELBOW.value[1]] = points[Joint.SHOULDER.value[1]] + (120, 60)
    akimbo = replace(tilted, points=points)

    tilted_joint, akimbo_joint = (locate_shoulder_joint(subject.label_map, pose, 1, 24) for pose in (tilted, akimbo))

    assert akimbo_joint[1] - tilted_joint[1] == pytest.approx(10, abs=3)
