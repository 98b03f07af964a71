from dataclasses import replace

import numpy as np

from vision.avatar.drawing import draw_stroke
from vision.avatar.regions import Region
from vision.avatar.unmoved_arms import select_unmoved_arms
from vision.layer import CANVAS
from vision.tests.sample_subjects import get_pixel, load_subject


def set_labels(subject, mask, region):
    return replace(subject, label_map=np.where(mask, np.uint8(region), subject.label_map))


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
