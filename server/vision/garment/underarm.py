"""Finds the underarm line on the image's left side: from the armpit down to where sleeve and body part.

Lengths are in half chest widths.
"""

import numpy as np

from vision.arrays import Points
from vision.garment.creases import compute_crease_strength, trace_crease
from vision.garment.cutout import Cutout
from vision.garment.landmarks import Landmarks
from vision.garment.outline import find_nearest_index, measure_turns, smooth_sequence, trace_contour
from vision.geometry import compute_distance

# An armpit that is detected further below the other one is hidden in a crease.
MAX_ARMPIT_STEP = 0.12
# A notch further inside the armpit and the cuff is a wave in the hem.
MAX_NOTCH_INSET = 0.25
NOTCH_SCALES_PIXELS = (10, 24)
# A sharp notch wins over a straight outline that is this much nearer to the detected armpit.
NOTCH_BONUS = 0.5
# A notch between the corners of the cuff is a wave in a frill. Its cost is per distance from the inner corner.
CUFF_NOTCH_COST = 0.5
# A notch within this distance below the detected armpit is the armpit.
MIN_CONTACT_LENGTH = 0.14
# A cuff whose inner corner is further than this from the outline lies on the body.
MIN_CUFF_OVERLAP = 0.1
# How far the line may stray from straight, from the armpit down to just above its end.
CONTACT_LINE_TOLERANCES = (0.06, 0.12, 0.17, 0.19, 0.19, 0.15)
NOTCH_TOLERANCE = 0.015
CUFF_TOLERANCE = 0.08
CONTACT_LINE_SMOOTHING_ROWS = 14
NOTCH_OVERSHOOT_PIXELS = np.array([0, 3])


def find_underarm_line(cutout: Cutout, landmarks: Landmarks) -> Points:
    """Return the line, which is only the armpit if sleeve and body do not touch."""
    unit, cuff, contour = landmarks.half_width, landmarks.cuffs[0], trace_contour(cutout.mask)
    armpit = np.minimum(landmarks.armpits[0], (np.inf, landmarks.armpits[1, 1] + MAX_ARMPIT_STEP * unit))
    notch = _find_notch(contour, armpit, cuff, unit)
    if notch[1] <= armpit[1] + MIN_CONTACT_LENGTH * unit and notch[0] >= armpit[0] - MIN_CONTACT_LENGTH * unit:
        return notch[None]
    end, end_tolerance = notch, NOTCH_TOLERANCE
    nearest_point = contour[find_nearest_index(contour, cuff[1])]
    if cutout.contains_point(cuff[1]) and compute_distance(cuff[1], nearest_point) > MIN_CUFF_OVERLAP * unit:
        end, end_tolerance, notch = cuff[1], CUFF_TOLERANCE, nearest_point
    tolerances = unit * np.array([*CONTACT_LINE_TOLERANCES, end_tolerance])
    line, _ = trace_crease(compute_crease_strength(cutout), armpit, end, tolerances)
    return np.vstack([smooth_sequence(line, CONTACT_LINE_SMOOTHING_ROWS), notch, notch + NOTCH_OVERSHOOT_PIXELS])


def _find_notch(contour: Points, armpit: Points, cuff: Points, unit: float) -> Points:
    """Return the apex of the background between the cuff and the hem."""
    concavities = np.mean([np.maximum(-measure_turns(contour, scale), 0) for scale in NOTCH_SCALES_PIXELS], axis=0)
    costs = np.linalg.norm(contour - armpit, axis=1) / unit - NOTCH_BONUS * concavities
    indices = np.roll(np.arange(len(contour)), -find_nearest_index(contour, cuff[0]))
    on_cuff = indices[: find_nearest_index(contour[indices], cuff[1])]
    costs[on_cuff] += CUFF_NOTCH_COST * np.linalg.norm(contour[on_cuff] - cuff[1], axis=1) / unit
    max_x = max(armpit[0], cuff[1, 0]) + MAX_NOTCH_INSET * unit
    indices = indices[: max(int(np.argmax(contour[indices, 0] > max_x)), 1)]
    return contour[indices[costs[indices].argmin()]]
