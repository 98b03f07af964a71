from dataclasses import replace

import numpy as np

from vision.avatar.foot_joining import join_foot_to_leg
from vision.avatar.foot_layers import FootCutout, build_photographed_foot
from vision.avatar.regions import Region
from vision.layer import CANVAS, Box, Layer
from vision.tests.sample_analyses import load_avatar
from vision.tests.sample_subjects import load_subject


def test_stretched_shoe_has_no_waist_behind_its_heel():
    body = load_avatar("figure_1").body
    column, row = np.round(body.shape.legs[0].joints[2]).astype(int)
    box = Box(column - 25, row + 20, column + 25, row + 70)
    alpha = np.ones(box.shape)
    alpha[20:32, 35:] = 0
    shoe = FootCutout(Layer.from_colour(np.zeros(3), alpha, box), turnout=-1, has_bare_ankle=False)

    joined = join_foot_to_leg(shoe, body.shape.legs[0], body.legs[0].layer)

    assert joined.crop_to(CANVAS).alpha[row + 30 : row + 55, column + 14].min() > 0.9


def test_stretched_shoe_keeps_the_arch_of_a_high_heel():
    body = load_avatar("figure_1").body
    column, row = np.round(body.shape.legs[0].joints[2]).astype(int)
    box = Box(column - 25, row + 10, column + 25, row + 70)
    alpha = np.ones(box.shape)
    alpha[25:, 22:44] = 0
    shoe = FootCutout(Layer.from_colour(np.zeros(3), alpha, box), turnout=-1, has_bare_ankle=False)

    joined = join_foot_to_leg(shoe, body.shape.legs[0], body.legs[0].layer)

    assert joined.crop_to(CANVAS).alpha[row + 48, column + 7] < 0.1


def test_sock_between_the_hem_and_the_shoe_stays_below_the_ankle():
    subject = load_subject("figure_2")
    left, right = subject.measurement.feet
    column, row = np.round(left.ankle).astype(int)
    label_map, mask = subject.label_map.copy(), left.mask.copy()
    label_map[row - 30 : row + 4, column - 40 : column + 40] = Region.LOWER
    label_map[row + 4 : row + 16, column - 10 : column + 10] = Region.SHOES
    mask[: row + 16] = False
    measurement = replace(subject.measurement, feet=(replace(left, mask=mask), right))

    foot = build_photographed_foot(replace(subject, label_map=label_map, measurement=measurement), 0)

    assert foot.crop_to(CANVAS).alpha[row + 8, column] > 0.9
