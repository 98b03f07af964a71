from dataclasses import replace

import numpy as np

from vision.avatar.cloth_outline import select_body_width, select_rows
from vision.avatar.drawing import draw_stroke
from vision.avatar.faint_hem import relabel_faint_hem
from vision.avatar.hand_gaps import select_hand_gaps
from vision.avatar.midriff import relabel_below_midriff
from vision.avatar.regions import Region
from vision.avatar.unmoved_arms import select_unmoved_arms
from vision.layer import CANVAS
from vision.tests.sample_subjects import get_pixel, load_subject, paint_subject

MAGENTA = (190, 40, 150)


def set_labels(subject, mask, region):
    return replace(subject, label_map=np.where(mask, np.uint8(region), subject.label_map))


def add_step_to_hem(subject):
    """Return the subject with a patch of the bottom labelled as the top, and a point in that patch."""
    column = round(subject.measurement.shape.hip_centre[0]) - 30
    row = np.flatnonzero(subject.label_map[:, column] == Region.LOWER)[0]
    step = np.zeros(CANVAS.shape, bool)
    step[row - 3 : row + 10, column - 10 : column + 10] = True
    return set_labels(subject, step, Region.UPPER), (column, row + 7)


def paint_clothes(subject, top_colour, bottom_colour):
    subject = paint_subject(subject, subject.label_map == Region.UPPER, top_colour)
    return paint_subject(subject, subject.label_map == Region.LOWER, bottom_colour)


def test_step_in_a_hem_between_clothes_of_one_colour_is_removed():
    subject, point = add_step_to_hem(load_subject("figure_1"))

    relabelled = relabel_faint_hem(paint_clothes(subject, MAGENTA, MAGENTA))

    assert get_pixel(relabelled.label_map, point) == Region.LOWER


def test_step_in_a_hem_between_clothes_of_two_colours_stays():
    subject, point = add_step_to_hem(load_subject("figure_1"))

    relabelled = relabel_faint_hem(paint_clothes(subject, MAGENTA, (20, 20, 20)))

    assert get_pixel(relabelled.label_map, point) == Region.UPPER


def test_step_in_the_hem_of_a_knee_length_tunic_is_removed():
    subject = load_subject("figure_1")
    knee_x, knee_y = np.round(subject.measurement.shape.legs[0].joints[1]).astype(int)
    tunic = select_rows(bottom=knee_y) | draw_stroke(np.array([knee_x, knee_y]), 10, CANVAS.shape)
    subject = set_labels(subject, tunic & (subject.label_map == Region.LOWER), Region.UPPER)

    relabelled = relabel_faint_hem(paint_clothes(subject, MAGENTA, MAGENTA))

    assert relabelled.label_map[knee_y + 6, knee_x] == Region.LOWER


def test_waistband_below_a_bare_midriff_goes_with_the_bottom():
    subject = load_subject("figure_1")
    shape = subject.measurement.shape
    midriff = select_body_width(shape) & select_rows(shape.waist_y - 25, shape.waist_y)
    point = (shape.hip_centre[0], shape.waist_y + 8)
    assert get_pixel(subject.label_map, point) == Region.UPPER

    relabelled = relabel_below_midriff(set_labels(subject, midriff, Region.SKIN))

    assert get_pixel(relabelled.label_map, point) == Region.LOWER


def test_cloth_beside_a_bare_forearm_is_not_part_of_the_arm():
    subject = load_subject("figure_2")
    shape = subject.measurement.shape
    # The trunk is widened to reach behind the forearm.
    wide_shape = replace(shape, row_edges=shape.row_edges + np.array([-90, 90]))
    subject = replace(subject, measurement=replace(subject.measurement, shape=wide_shape))
    point = subject.figure.landmarks.get_arm(0)[2] + np.array([15, -15])
    cloth = draw_stroke(point + np.array([7, 0]), 9, CANVAS.shape)
    skin = replace(subject.measurement.skin, arms=tuple(arm & ~cloth for arm in subject.measurement.skin.arms))
    subject = replace(subject, measurement=replace(subject.measurement, skin=skin))

    arms = select_unmoved_arms(set_labels(subject, cloth, Region.UPPER))

    assert not get_pixel(arms, point)


def test_shadowed_skirt_inside_a_hand_is_a_gap():
    subject = load_subject("figure_2")
    knuckles = subject.figure.landmarks.get_hand_axis(0)[1]
    skirt = draw_stroke(knuckles, 50, CANVAS.shape) & (subject.label_map != Region.SKIN)
    subject = paint_subject(set_labels(subject, skirt, Region.LOWER), skirt, MAGENTA)
    gap = draw_stroke(knuckles, 4, CANVAS.shape)

    gaps = select_hand_gaps(paint_subject(subject, gap, (70, 10, 45)), 0)

    assert get_pixel(gaps, knuckles)
    assert not get_pixel(gaps, knuckles - np.array([0, 15]))


def test_side_of_the_top_that_is_parsed_as_a_bottom_of_its_colour_returns_to_the_top():
    subject = load_subject("figure_1")
    row = round(subject.measurement.shape.waist_y) - 20
    column = round(subject.measurement.shape.row_edges[row, 0]) + 6
    side = draw_stroke(np.array([column, row]), 4, CANVAS.shape)
    subject = paint_clothes(set_labels(subject, side, Region.LOWER), MAGENTA, MAGENTA)

    assert relabel_faint_hem(subject).label_map[row, column] == Region.UPPER
