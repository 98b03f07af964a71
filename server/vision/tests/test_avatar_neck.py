from dataclasses import replace

import numpy as np
import pytest

from vision.avatar.assembly import assemble_body
from vision.avatar.cloth_outline import select_rows
from vision.avatar.drawing import draw_stroke
from vision.avatar.landmarks import Joint
from vision.avatar.neck import measure_neck
from vision.avatar.regions import Region
from vision.avatar.shoulders import locate_shoulder_joint, trace_shoulder_lines
from vision.layer import CANVAS, Box, Layer
from vision.raster import dilate_mask
from vision.render.clipping import confine_neck_to_bodice, confine_to_bodice
from vision.tests.sample_analyses import load_garment
from vision.tests.sample_subjects import get_pixel, load_subject, paint_subject, relabel_subject
from vision.warp.bodice import warp_bodice


@pytest.fixture
def subject():
    return load_subject("figure_2")


def test_shadowed_side_of_the_neck_counts_towards_its_width(subject):
    neck, label_map = subject.measurement.neck, subject.label_map.copy()
    beside_jaw = select_rows(neck.centre[1] - 12) & (np.arange(CANVAS.right) > neck.centre[0] + neck.radius - 5)
    label_map[beside_jaw & (label_map == Region.SKIN)] = Region.HAIR

    assert measure_neck(label_map, subject.figure.landmarks).radius == pytest.approx(neck.radius, abs=1.2)


def test_skin_colour_that_is_apart_from_the_throat_is_not_copied_to_the_chest(subject):
    centre = subject.measurement.shape.sternal_notch + np.array([0, 55])
    patch = draw_stroke(centre, 18, CANVAS.shape)
    label_map = np.where(patch, Region.SKIN, subject.label_map).astype(np.uint8)

    torso = assemble_body(relabel_subject(paint_subject(subject, patch, (60, 200, 60)), label_map)).torso

    red, green, _ = get_pixel(torso.layer.crop_to(CANVAS).colour, centre)
    assert red > green


def test_necklace_is_not_copied_to_the_chest(subject):
    notch = subject.measurement.shape.sternal_notch
    chest = draw_stroke(np.add([subject.measurement.shape.chin, notch], (0, 35)), 30, CANVAS.shape)
    chest &= subject.label_map != Region.FACE
    chain = draw_stroke(notch + np.array([(-10, 25), (10, 25)]), 1.5, CANVAS.shape)
    skin_colour = np.median(subject.photo[subject.measurement.skin.torso], axis=0)
    painted = paint_subject(paint_subject(subject, chest, skin_colour), chain, (255, 255, 255))

    torso = assemble_body(
        relabel_subject(painted, np.where(chest, Region.SKIN, subject.label_map).astype(np.uint8))
    ).torso

    assert torso.layer.crop_to(CANVAS).colour[chain].mean(axis=0) * 255 == pytest.approx(skin_colour, abs=30)


def test_corner_at_the_old_collar_is_smoothed_away(subject):
    corner = subject.measurement.shape.neck_points[1] + np.array([1, -9])
    skin = subject.measurement.skin
    has_corner = draw_stroke(corner - np.array([3, 0]), 6, CANVAS.shape)
    measurement = replace(subject.measurement, skin=replace(skin, torso=skin.torso | has_corner))
    label_map = np.where(dilate_mask(has_corner, 8), Region.SKIN, subject.label_map).astype(np.uint8)

    torso = assemble_body(replace(subject, label_map=label_map, measurement=measurement)).torso.layer

    assert get_pixel(torso.crop_to(CANVAS).alpha, corner) < 0.3


def test_strongly_tilted_shoulder_is_lowered(subject):
    landmarks, backdrop = subject.figure.landmarks, np.full_like(subject.label_map, Region.HAIR)
    points = landmarks.points.copy()
    points[Joint.SHOULDER.value[1], 1] -= 30

    joint = locate_shoulder_joint(backdrop, replace(landmarks, points=points), 1, 24)

    assert landmarks.get_pair(Joint.SHOULDER)[0, 1] - joint[1] < 15


def test_shoulders_of_a_turned_body_are_widened(subject):
    landmarks, backdrop = subject.figure.landmarks, np.full_like(subject.label_map, Region.HAIR)
    points = landmarks.points.copy()
    points[list(Joint.SHOULDER.value), 0] = landmarks.chin[0] + np.array([-0.2, 0.2]) * landmarks.torso_length

    left, right = (locate_shoulder_joint(backdrop, replace(landmarks, points=points), side, 24) for side in (0, 1))

    assert (right[0] - left[0]) / landmarks.torso_length == pytest.approx(0.6, abs=0.02)


def test_neck_that_leans_out_over_the_collar_is_not_cut(subject):
    bodice = warp_bodice(load_garment("tshirt_white", "top").bodice, subject.measurement.shape, ease=0.01)
    skin = Layer.from_colour(np.full(3, 0.7), np.ones(CANVAS.shape), CANVAS)

    neck = confine_neck_to_bodice(skin, bodice)

    assert get_pixel(neck.alpha, bodice.torso.neck_points[0] - np.array([8, 25])) == 1


def test_layer_below_the_shoulder_line_is_confined_without_error(subject):
    bodice = warp_bodice(load_garment("tshirt_white", "top").bodice, subject.measurement.shape, ease=0.01)
    centre_x, shoulder_y = bodice.torso.shoulder_points.mean(axis=0).astype(int)
    patch = Layer.from_colour(np.ones(3), np.ones((4, 4)), Box(centre_x, shoulder_y, centre_x + 4, shoulder_y + 4))

    assert confine_to_bodice(patch, bodice).alpha.min() == 1


def test_skin_under_the_ear_does_not_widen_the_neck_inside_a_scarf(subject):
    neck, skin = subject.measurement.neck, subject.measurement.skin
    edge_x, chin_y = neck.centre[0] + neck.radius, neck.centre[1]
    is_in_reach = np.abs(np.arange(CANVAS.right) - neck.centre[0]) < neck.radius + 12
    scarf = is_in_reach & select_rows(chin_y - 8, chin_y + 40) & ~subject.figure.face
    under_ears = is_in_reach & select_rows(chin_y - 30, chin_y - 8) & ~subject.figure.face
    label_map = np.select([scarf, under_ears], [Region.UPPER, Region.SKIN], subject.label_map).astype(np.uint8)
    measurement = replace(subject.measurement, skin=replace(skin, torso=skin.torso & ~scarf | under_ears))

    torso = assemble_body(replace(subject, label_map=label_map, measurement=measurement)).torso.layer

    assert get_pixel(torso.crop_to(CANVAS).alpha, (edge_x + 3, chin_y)) < 0.3


def test_neck_leans_from_the_head_towards_the_shoulders(subject):
    landmarks, hidden = subject.figure.landmarks, np.full_like(subject.label_map, Region.UPPER)
    points = landmarks.points.copy()
    points[list(Joint.SHOULDER.value), 0] += 20
    shoulder_x, shoulder_y = points[list(Joint.SHOULDER.value)].mean(axis=0)

    neck = measure_neck(hidden, replace(landmarks, points=points))

    assert neck.compute_axis(shoulder_y) == pytest.approx(shoulder_x, abs=1)


def test_shoulder_line_curves_up_into_a_long_neck(subject):
    shape, neck = subject.measurement.shape, subject.measurement.neck
    long_neck = replace(neck, centre=neck.centre - (0, 30))

    lines = trace_shoulder_lines(subject.label_map, long_neck, shape.arms, shape.torso_length)

    assert (shape.neck_points - lines[:, 0])[:, 1].min() > 4


def test_coloured_collar_that_was_parsed_as_skin_is_not_copied_to_the_neck(subject):
    centre = subject.measurement.shape.chin + np.array([0, 22])
    collar = draw_stroke(centre + np.array([(-30, 0), (30, 0)]), 9, CANVAS.shape) & subject.measurement.skin.torso

    torso = assemble_body(paint_subject(subject, collar, (200, 30, 40))).torso

    red, green, _ = get_pixel(torso.layer.crop_to(CANVAS).colour, centre)
    assert green > 0.5 * red


def test_wide_collar_that_was_parsed_as_skin_leaves_the_neck_narrower_than_the_face(subject):
    landmarks, label_map = subject.figure.landmarks, subject.label_map.copy()
    (chin_x, chin_y), half_width = np.round(landmarks.chin).astype(int), round(0.58 * landmarks.face_width)
    band = label_map[chin_y - 35 : chin_y + 15]
    band[band != Region.FACE] = Region.BACKGROUND
    collar = band[:, chin_x - half_width : chin_x + half_width]
    collar[collar != Region.FACE] = Region.SKIN

    assert 2 * measure_neck(label_map, landmarks).radius < 0.97 * landmarks.face_width


def test_pink_top_that_was_parsed_as_skin_is_not_copied_to_the_chest(subject):
    notch = subject.measurement.shape.sternal_notch
    chest = draw_stroke(np.add([subject.measurement.shape.chin, notch], (0, 45)), 40, CANVAS.shape)
    chest &= subject.label_map != Region.FACE
    skin_colour = np.median(subject.photo[subject.measurement.skin.torso], axis=0)
    bare = relabel_subject(
        paint_subject(subject, chest, skin_colour), np.where(chest, Region.SKIN, subject.label_map).astype(np.uint8)
    )
    top = chest & select_rows(notch[1] + 20)

    torso = assemble_body(paint_subject(bare, top, skin_colour + np.array([6, -8, 18]))).torso

    _, green, blue = 255 * get_pixel(torso.layer.crop_to(CANVAS).colour, notch + np.array([0, 45]))
    assert green - blue == pytest.approx(skin_colour[1] - skin_colour[2], abs=10)
