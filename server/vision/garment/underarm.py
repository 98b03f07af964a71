"""Finds the underarm line on the image's left side: from the armpit down to where sleeve and body part."""

import numpy as np

from vision.arrays import FloatArray, Points
from vision.garment.armholes import ArmholeRows
from vision.garment.creases import compute_crease_strength, trace_crease
from vision.garment.cutout import Cutout
from vision.garment.outline import trace_contour
from vision.geometry import normalize_vectors

ARMHOLE_DEPTH_PER_BODY_HALF_WIDTH = 1.15
# Share of the outer half width that the body takes where a sleeve hangs against it.
BODY_WIDTH_SHARE = 0.7
MIN_CONTACT_LENGTH_PIXELS = 10
MAX_CONTACT_LINE_SLOPE = 0.2
# How far the line may stray from straight, per outer half width, from the armpit down to just above its end.
CONTACT_LINE_TOLERANCES = (0.09, 0.12, 0.14, 0.14, 0.14, 0.12)
KNOWN_END_TOLERANCE = 0.01
UNKNOWN_END_TOLERANCE = 0.15
MIN_HIDDEN_SLEEVE_CREASE_STRENGTH = 0.2

NOTCH_SCALES_PIXELS = (10, 24, 48)
# The direction in which the wedge under a left sleeve opens.
NOTCH_DIRECTION = np.array([-0.35, 1])
MIN_NOTCH_SCORE = 0.27
# Where a notch can be: this share of the half width from the centre, and this many armhole depths down.
MIN_NOTCH_OFFSET = 0.3
NOTCH_DEPTH_RANGE = (0.4, 4.2)
# The wedge under a hood differs from one under a sleeve in that the garment is much wider below it.
MAX_WIDENING_BELOW_NOTCH = 1.25
NOTCH_OVERSHOOT_PIXELS = np.array([0, 3])


def find_underarm_line(cutout: Cutout, armhole: ArmholeRows, may_hide_sleeves: bool) -> Points | None:
    """Return the line, which is only the armpit if sleeve and body do not touch, or None if there is no sleeve.

    `may_hide_sleeves` allows long sleeves that lie so close to the body that the outline does not show them.
    """
    notch = _find_notch(cutout, armhole)
    if notch is not None:
        depth = min(armhole.depth, ARMHOLE_DEPTH_PER_BODY_HALF_WIDTH * (cutout.centre_x - notch[0]))
        armpit_y = int(armhole.shoulder_y + depth)
        if notch[1] <= armpit_y + MIN_CONTACT_LENGTH_PIXELS:
            return notch[None]
        line, _ = _trace_contact_line(cutout, armpit_y, notch, KNOWN_END_TOLERANCE)
        return np.vstack([line, notch + NOTCH_OVERSHOOT_PIXELS])
    if not may_hide_sleeves:
        return None
    hem_x = cutout.centre_x - BODY_WIDTH_SHARE * np.median(_measure_left_widths(cutout)[armhole.armpit_y :])
    hem_corner = np.array([hem_x, cutout.bounds.bottom])
    line, strength = _trace_contact_line(cutout, armhole.armpit_y, hem_corner, UNKNOWN_END_TOLERANCE)
    return line if strength >= MIN_HIDDEN_SLEEVE_CREASE_STRENGTH else None


def transfer_underarm_line(line: Points, source: Cutout, mirror_image: Cutout) -> Points:
    """Return the line of `source` for its `mirror_image`, continued sideways to the outline."""
    line = line + np.array([mirror_image.centre_x - source.centre_x, 0])
    end_x, end_y = line[-1]
    return np.vstack([line, [min(mirror_image.row_extents[int(end_y), 0], end_x), end_y]])


def _measure_left_widths(cutout: Cutout) -> FloatArray:
    return cutout.centre_x - cutout.row_extents[:, 0]


def _find_notch(cutout: Cutout, armhole: ArmholeRows) -> Points | None:
    """Return the apex of the sharpest wedge of background that opens downwards, if there is one."""
    contour, half_widths = trace_contour(cutout.mask), _measure_left_widths(cutout)
    rows = contour[:, 1].astype(int)
    depths = (rows - armhole.shoulder_y) / armhole.depth
    widths_below = half_widths.take(rows + armhole.depth // 3, mode="clip")
    is_plausible = (
        (cutout.centre_x - contour[:, 0] > MIN_NOTCH_OFFSET * np.maximum(half_widths[rows], armhole.depth))
        & (depths > NOTCH_DEPTH_RANGE[0])
        & (depths < NOTCH_DEPTH_RANGE[1])
        & (widths_below < MAX_WIDENING_BELOW_NOTCH * np.maximum.accumulate(half_widths)[rows])
    )
    scores = is_plausible * np.mean([_score_wedges(contour, scale) for scale in NOTCH_SCALES_PIXELS], axis=0)
    return contour[scores.argmax()] if scores.max() >= MIN_NOTCH_SCORE else None


def _score_wedges(contour: Points, scale: int) -> FloatArray:
    backward = normalize_vectors(np.roll(contour, scale, axis=0) - contour)
    forward = normalize_vectors(np.roll(contour, -scale, axis=0) - contour)
    is_concave = backward[:, 0] * forward[:, 1] - backward[:, 1] * forward[:, 0] <= 0
    return is_concave * np.maximum((backward + forward) / 2 @ NOTCH_DIRECTION, 0)


def _trace_contact_line(cutout: Cutout, armpit_y: int, end: Points, end_tolerance: float) -> tuple[Points, float]:
    half_width = _measure_left_widths(cutout)[armpit_y]
    max_shift = MAX_CONTACT_LINE_SLOPE * (end[1] - armpit_y)
    armpit_x = np.clip(cutout.centre_x - BODY_WIDTH_SHARE * half_width, end[0] - max_shift, end[0] + max_shift)
    tolerances = max(half_width, 1) * np.array([*CONTACT_LINE_TOLERANCES, end_tolerance])
    line, strength = trace_crease(compute_crease_strength(cutout), np.array([armpit_x, armpit_y]), end, tolerances)
    return line, strength
