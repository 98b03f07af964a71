"""Decides where fabric lies: on the body where the body is wider, and hanging free where the garment is."""

from functools import cache

import numpy as np

from vision.arrays import FloatArray
from vision.body.shape import OUTWARD_SIGNS, BodyShape
from vision.garment.lengths import FLOOR_LEVEL
from vision.garment.outline import smooth_sequence

OUTWARD = np.array(OUTWARD_SIGNS)
# Largest gain in width per row. A full skirt that is spread out in its photo hangs in folds when worn.
MAX_FLARE = 0.46
SMOOTHING_ROWS = 1.6
SMOOTHING_PASSES = 3


def compute_level_y(shape: BodyShape, level: float) -> float:
    """Return the row of a body level, as `vision.garment.lengths` defines it."""
    leg_rows = np.mean([leg.joints[:, 1] for leg in shape.legs], axis=0)
    toe_y = max(np.mean([foot.outline[:, 1].max() for foot in shape.feet]), leg_rows[-1])
    return float(np.interp(level, [*range(4), FLOOR_LEVEL], [shape.shoulder_centre[1], *leg_rows, toe_y]))


def drape_profile(body_profile: FloatArray, garment_profile: FloatArray, stiffness: float) -> FloatArray:
    """Return a smooth outward reach per row that clears the body and keeps `stiffness` of the garment's excess."""
    profile: FloatArray = body_profile + stiffness * np.maximum(garment_profile - body_profile, 0)
    for _ in range(SMOOTHING_PASSES):
        profile = _create_smoothing_matrix(len(profile)) @ np.maximum(profile, body_profile)
    return profile


def drape_edges(rows: FloatArray, body_edges: FloatArray, garment_widths: FloatArray, stiffness: float) -> FloatArray:
    """Return the left and right x of the fabric on each of `rows`, like `body_edges`."""
    max_widths = np.maximum.accumulate(np.ptp(body_edges, axis=1) - MAX_FLARE * rows) + MAX_FLARE * rows
    garment_widths = np.minimum(garment_widths, max_widths)
    centres = smooth_sequence(body_edges.mean(axis=1), len(body_edges) / 6)
    garment_reaches = centres[:, None] * OUTWARD + garment_widths[:, None] / 2
    return drape_profile(body_edges * OUTWARD, garment_reaches, stiffness) * OUTWARD


@cache
def _create_smoothing_matrix(row_count: int) -> FloatArray:
    return smooth_sequence(np.eye(row_count), SMOOTHING_ROWS)
