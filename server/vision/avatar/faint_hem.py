"""Evens out the hem of a top that has the bottom's colour, where parsing leaves steps. Lengths are in torso lengths."""

from dataclasses import replace

import numpy as np

from vision.arrays import FloatArray
from vision.avatar.cloth_outline import select_body_width
from vision.avatar.hems import MAX_FAINT_CONTRAST
from vision.avatar.regions import Region
from vision.avatar.subject import Subject
from vision.body.shape import SIDES
from vision.layer import CANVAS

# From a cropped top to a tunic that ends below the knees.
HEM_LEVELS = (0.5, 2.2)
MIN_HEM_WIDTH = 0.35
# A hem that departs further from an arc is the open front of a jacket, or a shirt's tail.
MAX_STEP_HEIGHT = 0.06
MIN_ARC_SHARE = 0.9
HAND_REACH = 0.05
HIP_EASE = 0.04
SAMPLE_OFFSET_PIXELS = 6
FIT_ITERATION_COUNT = 8


def relabel_faint_hem(subject: Subject) -> Subject:
    shape, label_map, lab_image = subject.measurement.shape, subject.label_map, subject.figure.lab_image
    zone = select_body_width(shape, HIP_EASE * shape.torso_length) & subject.figure.select_levels(*HEM_LEVELS)
    for side in SIDES:
        zone &= ~subject.measurement.sleeves[side]
        if subject.figure.landmarks.hands[side] is not None:
            zone &= ~subject.figure.select_hand(side, HAND_REACH)
    upper, lower = (zone & (label_map == region) for region in (Region.UPPER, Region.LOWER))
    rows, columns = np.nonzero(np.roll(upper, 1, axis=0) & lower)
    if subject.is_one_piece or len(rows) < MIN_HEM_WIDTH * shape.torso_length:
        return subject
    above, below = (lab_image[rows + sign * SAMPLE_OFFSET_PIXELS, columns] for sign in (-1, 1))
    arc_rows, max_step = _fit_arc(columns, rows), MAX_STEP_HEIGHT * shape.torso_length
    is_arc = (np.abs(rows - arc_rows[columns]) < max_step).mean() > MIN_ARC_SHARE
    if not is_arc or np.median(np.linalg.norm(above - below, axis=1)) > MAX_FAINT_CONTRAST:
        return subject
    depths = np.arange(CANVAS.bottom)[:, None] - arc_rows
    labels = np.where(depths < 0, np.uint8(Region.UPPER), np.uint8(Region.LOWER))
    # Above the hem, parsing can also give a shadowed side of the top to the bottom.
    is_relabelled = upper & (depths < max_step) | (label_map == Region.LOWER) & (depths < 0)
    return replace(subject, label_map=np.where(is_relabelled, labels, label_map))


def _fit_arc(columns: np.ndarray, rows: np.ndarray) -> FloatArray:
    """Return the row per canvas column of the parabola with the least absolute error. It sags or is flat."""
    weights = np.ones(len(rows))
    for _ in range(FIT_ITERATION_COUNT):
        arc = np.polynomial.Polynomial.fit(columns, rows, 2, w=weights)
        if arc.coef[2] > 0:
            arc = np.polynomial.Polynomial.fit(columns, rows, 1, w=weights)
        weights = np.maximum(np.abs(rows - arc(columns)), 1) ** -0.5
    return np.asarray(arc(np.arange(CANVAS.right)))
