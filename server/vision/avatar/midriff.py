"""Gives the waistband of a matching set, below a bare midriff, to the bottom. Lengths are in torso lengths."""

from dataclasses import replace

import numpy as np

from vision.avatar.cloth_outline import select_body_width, select_rows
from vision.avatar.regions import Region
from vision.avatar.subject import Subject

# From the waist.
MIDRIFF_ROWS = (-0.3, 0.2)
# Of the body's width. Less skin is a cut-out or a knotted shirt.
MIN_MIDRIFF_WIDTH_SHARE = 0.6
MIN_MIDRIFF_HEIGHT = 0.04
# Of the cloth just below the midriff. With less of the top there, parsing has found the waistband.
MIN_TOP_SHARE = 0.6
WAISTBAND_HEIGHT = 0.05
BOTTOM_EASE = 0.08
SLEEVE_RADIUS = 0.11


def relabel_below_midriff(subject: Subject) -> Subject:
    measurement, label_map = subject.measurement, subject.label_map
    shape = measurement.shape
    trunk = select_body_width(shape) & select_rows(*(shape.waist_y + np.multiply(MIDRIFF_ROWS, shape.torso_length)))
    midriff = trunk & (label_map == Region.SKIN) & ~np.any(measurement.skin.arms, axis=0)
    (rows,) = np.nonzero(midriff.sum(axis=1) > MIN_MIDRIFF_WIDTH_SHARE * trunk.sum(axis=1))
    if subject.is_one_piece or len(rows) < MIN_MIDRIFF_HEIGHT * shape.torso_length:
        return subject
    cloth = np.isin(label_map, (Region.UPPER, Region.LOWER)) & select_rows(rows[-1])
    waistband = cloth & midriff[rows[-1]] & select_rows(bottom=rows[-1] + WAISTBAND_HEIGHT * shape.torso_length)
    if (label_map[waistband] == Region.UPPER).sum() <= MIN_TOP_SHARE * waistband.sum():
        return subject
    left, right = (subject.figure.select_stroke(arm.joints, SLEEVE_RADIUS) for arm in shape.arms)
    bottom = cloth & select_body_width(shape, BOTTOM_EASE * shape.torso_length) & ~left & ~right
    return replace(subject, label_map=np.where(bottom, np.uint8(Region.LOWER), label_map))
