"""Finds the underarm line on the image's left side: from the armpit down to where sleeve and body part."""

from enum import IntEnum, auto

import numpy as np

from vision.arrays import FloatArray, Points
from vision.garment.armholes import ArmholeRows
from vision.garment.creases import compute_crease_strength, trace_crease
from vision.garment.cutout import Cutout
from vision.garment.outline import measure_hull_depths, smooth_sequence, trace_contour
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
CERTAIN_CREASE_STRENGTH = 0.5
CONTACT_LINE_SMOOTHING_ROWS = 14

NOTCH_SCALES_PIXELS = (10, 24, 48)
# The direction in which the wedge under a left sleeve opens.
NOTCH_DIRECTION = np.array([-0.35, 1])
MIN_NOTCH_SCORE = 0.27
# A cuff that lies on the body leaves only a nick in the outline, and its crease ends further in, per half width.
MIN_CUFF_NICK_SCORE = 0.12
CUFF_OVERLAP = 0.25
CUFF_DIRECTION = np.array([1, -0.25])
MIN_OVERLAP_STRENGTH_GAIN = 0.18
# Where a notch can be: this share of the half width from the centre, and this many armhole depths down.
MIN_NOTCH_OFFSET = 0.3
NOTCH_DEPTH_RANGE = (0.4, 4.2)
# The wedge under a hood differs from one under a sleeve in that the garment is much wider below it.
MAX_WIDENING_BELOW_NOTCH = 1.25
NOTCH_OVERSHOOT_PIXELS = np.array([0, 3])

# Below a short sleeve that hangs against the body, the outline narrows by this share of its half width within
# STEP_LENGTH. Lengths are in armhole depths.
MIN_STEP_SHARE = 0.06
STEP_LENGTH = 0.25
STEP_DEPTH_RANGE = (0.3, 2.4)
# A lower step, as a share of the garment's length, is a long sleeve's cuff or the hem.
MAX_STEP_POSITION = 0.68
STEP_END_SLOPE = 0.25
# The end of a step is this far inside the convex hull, per half width, unlike the forearm of a bent sleeve.
MIN_STEP_HOLLOW = 0.055
# A cap sleeve ends within this range of armhole depths. Its seam is at least MIN_CAP_WIDTH_SHARE of the half width
# inside its tip.
CAP_END_DEPTHS = (0.7, 1.25)
MIN_CAP_WIDTH_SHARE = 0.2
# A notch below this share of the garment's length may be a wave in the hem.
MIN_HEM_POSITION = 0.86


class SleeveEvidence(IntEnum):
    """What shows a sleeve, from the most to the least certain."""

    NOTCH = auto()  # a wedge of background under it
    STEP = auto()  # the outline narrows below its cuff
    SLIGHT_STEP = auto()  # it barely narrows, as below a cap sleeve
    CREASE = auto()  # a dark line between it and the body


def find_underarm_line(cutout: Cutout, armhole: ArmholeRows, weakest_evidence: SleeveEvidence) -> Points | None:
    """Return the line, which is only the armpit if sleeve and body do not touch, or None if there is no sleeve."""
    wedge, score = _find_wedge(cutout, armhole)
    notch = wedge if score >= MIN_NOTCH_SCORE else None
    hem_y = armhole.shoulder_y + MIN_HEM_POSITION * (cutout.bounds.bottom - armhole.shoulder_y)
    if notch is not None and notch[1] <= hem_y:
        return _trace_from_notch(cutout, armhole, notch)[0]
    if weakest_evidence >= SleeveEvidence.STEP and (step := _find_step(cutout, armhole)) is not None:
        return _trace_from_notch(cutout, armhole, step)[0]
    if weakest_evidence == SleeveEvidence.SLIGHT_STEP:
        return _find_cap_underarm_line(cutout, armhole)
    if notch is not None:
        line, strength = _trace_from_notch(cutout, armhole, notch)
        return line if weakest_evidence == SleeveEvidence.CREASE or strength >= CERTAIN_CREASE_STRENGTH else None
    if weakest_evidence < SleeveEvidence.CREASE:
        return None
    hem_x = cutout.centre_x - BODY_WIDTH_SHARE * np.median(_measure_left_widths(cutout)[armhole.armpit_y :])
    hem_corner = np.array([hem_x, cutout.bounds.bottom])
    line, strength = _trace_contact_line(cutout, armhole.armpit_y, hem_corner, UNKNOWN_END_TOLERANCE)
    if strength < MIN_HIDDEN_SLEEVE_CREASE_STRENGTH:
        return None
    has_cuff = score >= MIN_CUFF_NICK_SCORE and wedge[1] > armhole.armpit_y + armhole.depth / 2
    return _trace_from_notch(cutout, armhole, wedge)[0] if has_cuff else line


def _trace_from_notch(cutout: Cutout, armhole: ArmholeRows, notch: Points) -> tuple[Points, float]:
    """Return the line from the armpit to `notch`, and the strength of the crease along it."""
    body_half_width = cutout.centre_x - notch[0]
    armpit_y = int(armhole.shoulder_y + min(armhole.depth, ARMHOLE_DEPTH_PER_BODY_HALF_WIDTH * body_half_width))
    if notch[1] <= armpit_y + MIN_CONTACT_LENGTH_PIXELS:
        return notch[None], 1
    line, strength = _trace_contact_line(cutout, armpit_y, notch, KNOWN_END_TOLERANCE)
    if notch[1] > armpit_y + body_half_width:
        cuff_corner = notch + CUFF_OVERLAP * body_half_width * CUFF_DIRECTION
        inner_line, inner_strength = _trace_contact_line(cutout, armpit_y, cuff_corner, UNKNOWN_END_TOLERANCE)
        if inner_strength > strength + MIN_OVERLAP_STRENGTH_GAIN:
            line, strength = inner_line, inner_strength
    return np.vstack([line, notch, notch + NOTCH_OVERSHOOT_PIXELS]), strength


def transfer_underarm_line(line: Points, source: Cutout, mirror_image: Cutout) -> Points:
    """Return the line of `source` for its `mirror_image`, continued sideways to the outline."""
    line = line + np.array([mirror_image.centre_x - source.centre_x, 0])
    end_x, end_y = line[-1]
    return np.vstack([line, [min(mirror_image.row_extents[int(end_y), 0], end_x), end_y]])


def _measure_left_widths(cutout: Cutout) -> FloatArray:
    return cutout.centre_x - cutout.row_extents[:, 0]


def _find_wedge(cutout: Cutout, armhole: ArmholeRows) -> tuple[Points, float]:
    """Return the apex of the sharpest wedge of background that opens downwards, and its score."""
    contour, half_widths = trace_contour(cutout.mask), _measure_left_widths(cutout)
    rows = contour[:, 1].astype(int)
    offsets = cutout.centre_x - contour[:, 0]
    # Spread sleeves make the garment seem wider, and so its armholes deeper, than they are.
    depths = (rows - armhole.shoulder_y) / np.clip(ARMHOLE_DEPTH_PER_BODY_HALF_WIDTH * offsets, 1, armhole.depth)
    body_widths = np.argmin(cutout.mask[:, int(cutout.centre_x) :: -1], axis=1)
    widths_below = body_widths.take(rows + armhole.depth // 3, mode="clip")
    is_plausible = (
        (offsets > MIN_NOTCH_OFFSET * np.maximum(half_widths[rows], armhole.depth))
        & (depths > NOTCH_DEPTH_RANGE[0])
        & (rows < armhole.shoulder_y + NOTCH_DEPTH_RANGE[1] * armhole.depth)
        & (widths_below < MAX_WIDENING_BELOW_NOTCH * np.maximum.accumulate(half_widths)[rows])
    )
    scores = is_plausible * np.mean([_score_wedges(contour, scale) for scale in NOTCH_SCALES_PIXELS], axis=0)
    return contour[scores.argmax()], float(scores.max())


def _find_step(cutout: Cutout, armhole: ArmholeRows) -> Points | None:
    """Return the point at which the outline has narrowed from a short sleeve to the body, if it does."""
    widths = _measure_left_widths(cutout)
    first_row, last_row = (armhole.shoulder_y + int(depth * armhole.depth) for depth in STEP_DEPTH_RANGE)
    lowest_row = armhole.shoulder_y + int(MAX_STEP_POSITION * (cutout.bounds.bottom - armhole.shoulder_y))
    length = max(int(STEP_LENGTH * armhole.depth), 1)
    rows = np.arange(first_row, min(last_row, lowest_row - length))
    steps = 1 - widths[rows + length] / np.maximum(widths[rows], 1)
    if steps.max(initial=0) < MIN_STEP_SHARE:
        return None
    rows = np.arange(rows[steps.argmax()], lowest_row)[: 2 * length]
    row = rows[np.argmin(widths[rows] + STEP_END_SLOPE * rows)]
    outline_rows = np.arange(first_row, cutout.bounds.bottom)
    outline = np.column_stack([cutout.row_extents[outline_rows, 0], outline_rows])
    centre_line = [[cutout.centre_x, first_row], [cutout.centre_x, cutout.bounds.bottom]]
    hollow = measure_hull_depths(np.vstack([outline, centre_line]))[row - first_row]
    return outline[row - first_row] if hollow > MIN_STEP_HOLLOW * widths[row] else None


def _find_cap_underarm_line(cutout: Cutout, armhole: ArmholeRows) -> Points | None:
    """Return the line from the armpit of a cap sleeve out to the outline, or None if the armhole is bare."""
    widths = _measure_left_widths(cutout)
    first_row, last_row = (armhole.shoulder_y + int(depth * armhole.depth) for depth in CAP_END_DEPTHS)
    rows = np.arange(first_row, min(last_row, cutout.bounds.bottom) + 1)
    row = rows[np.argmin(widths[rows] + STEP_END_SLOPE * rows)]
    tip_width = widths[:first_row].max()
    if tip_width <= widths[row]:
        return None
    armpit_width = min(widths[row], (1 - MIN_CAP_WIDTH_SHARE) * tip_width)
    return np.array([[cutout.centre_x - armpit_width, row], [0, row]])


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
    return smooth_sequence(line, CONTACT_LINE_SMOOTHING_ROWS), strength
