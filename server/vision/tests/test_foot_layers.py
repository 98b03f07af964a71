from dataclasses import replace

import numpy as np

from vision.avatar.foot_layers import build_photographed_foot
from vision.avatar.regions import Region
from vision.layer import CANVAS
from vision.tests.sample_subjects import load_subject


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
