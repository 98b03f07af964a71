from dataclasses import replace

import numpy as np

from vision.avatar.assembly import assemble_body
from vision.avatar.drawing import draw_stroke
from vision.avatar.forearm_outline import restore_forearm_outline
from vision.avatar.hand_visibility import needs_model_hand
from vision.avatar.regions import Region
from vision.layer import CANVAS, Box
from vision.tests.sample_subjects import get_pixel, load_subject, relabel_subject


def locate_left_palm(subject):
    arm = subject.measurement.shape.arms[0]
    return arm.joints[2] + 25 * arm.end_direction


def relabel_disc(subject, centre, radius, region):
    label_map = np.where(draw_stroke(centre, radius, CANVAS.shape), region, subject.label_map)
    return relabel_subject(subject, label_map.astype(np.uint8))


def hide_left_hand(region):
    subject = load_subject("figure_2")
    landmarks = replace(subject.figure.landmarks, hands=(None, subject.figure.landmarks.hands[1]))
    undetected = replace(subject, figure=replace(subject.figure, landmarks=landmarks))
    return relabel_disc(undetected, locate_left_palm(subject) + np.array([0, 20]), 50, region)


def measure_left_hand_box(subject):
    alpha = assemble_body(subject).clothes.unmoved.arms.crop_to(CANVAS).alpha
    return Box.from_mask(alpha[round(locate_left_palm(subject)[1]) + 10 :, : CANVAS.right // 2] > 0.5)


def test_hand_in_a_trouser_pocket_is_replaced_on_the_photographed_arm():
    subject = hide_left_hand(Region.LOWER)

    unmoved = assemble_body(subject).clothes.unmoved

    assert get_pixel(unmoved.arms.crop_to(CANVAS).alpha, locate_left_palm(subject)) > 0.99


def test_top_beside_a_replaced_forearm_stays():
    subject = hide_left_hand(Region.LOWER)
    shape = subject.measurement.shape
    row = shape.waist_y - 3
    point = np.array([shape.compute_edges(row)[0] - 4, row])
    label_map = np.where(draw_stroke(point, 25, CANVAS.shape), np.uint8(Region.UPPER), subject.label_map)
    # The measured sleeve stays short, so the added cloth is beyond its cuff.
    loose_top = replace(relabel_subject(subject, label_map), measurement=subject.measurement)

    unmoved = assemble_body(loose_top).clothes.unmoved

    assert get_pixel(unmoved.top.crop_to(CANVAS).alpha, point) > 0.9


def test_model_hand_moves_to_the_cuff_of_a_sleeve_beside_the_detected_wrist():
    subject = hide_left_hand(Region.LOWER)
    forearm = subject.measurement.shape.arms[0].joints[1:]
    sleeve = draw_stroke(forearm - np.array([20, 0]), 28, CANVAS.shape)
    label_map = np.where(sleeve & (subject.label_map != Region.LOWER), np.uint8(Region.UPPER), subject.label_map)
    sleeved = replace(relabel_subject(subject, label_map), measurement=subject.measurement)

    bare_box, sleeved_box = (measure_left_hand_box(each) for each in (subject, sleeved))

    assert sleeved_box.left < bare_box.left - 10


def test_hand_in_a_pocket_of_the_top_stays_there():
    assert not needs_model_hand(hide_left_hand(Region.UPPER), 0)


def test_hand_around_a_bag_needs_a_model_hand():
    subject = load_subject("figure_2")

    holding = relabel_disc(subject, locate_left_palm(subject) + np.array([-15, 30]), 30, Region.BAG)

    assert needs_model_hand(holding, 0)


def test_hand_whose_detected_fingers_are_in_a_pocket_needs_a_model_hand():
    subject = load_subject("figure_2")
    fingers = subject.figure.select_hand(0, 0.04) & (
        subject.figure.levels > subject.figure.convert_to_level(locate_left_palm(subject)[1])
    )

    pocketed = relabel_subject(subject, np.where(fingers, np.uint8(Region.LOWER), subject.label_map))

    assert needs_model_hand(pocketed, 0)


def test_model_hand_on_a_foreshortened_forearm_reaches_the_thigh():
    subject = hide_left_hand(Region.LOWER)
    shape = subject.measurement.shape
    left, right = shape.arms
    short = replace(left, joints=left.joints - np.outer([0, 0, 45], left.end_direction))
    measurement = replace(subject.measurement, shape=replace(shape, arms=(short, right)))

    arms = assemble_body(replace(subject, measurement=measurement)).clothes.unmoved.arms

    assert get_pixel(arms.crop_to(CANVAS).alpha, locate_left_palm(subject)) > 0.99


def test_hand_below_a_cuff_that_covers_the_wrist_needs_a_model_hand():
    subject = hide_left_hand(Region.LOWER)

    cuffed = relabel_disc(subject, subject.measurement.shape.arms[0].joints[2], 28, Region.UPPER)

    assert needs_model_hand(cuffed, 0)


def test_notch_that_the_old_bottom_leaves_in_a_bare_forearm_is_filled():
    subject = load_subject("figure_2")
    arm = subject.measurement.shape.arms[0]
    point = arm.compute_points(0.8, arm.compute_radii(0.8) - 3)
    label_map = np.where(draw_stroke(point, 6, CANVAS.shape), np.uint8(Region.LOWER), subject.label_map)
    notched = subject.person.apply_mask(label_map == Region.SKIN)

    restored = restore_forearm_outline(notched, replace(subject, label_map=label_map), 0)

    assert get_pixel(restored.crop_to(CANVAS).alpha, point) > 0.9


def test_open_hand_is_kept():
    assert not needs_model_hand(load_subject("figure_2"), 0)
