"""Recognises trousers that are laid out with bent knees, which makes them look as short as shorts."""

import numpy as np

from vision.garment.cutout import Cutout
from vision.garment.outline import find_row_extents

# Per hip width. The gap between the legs of shorts only widens towards their hems.
MIN_GAP_NARROWING = 0.15
# Per hip width. A shorter garment has no knees, and a taller one measures as full length anyway.
MIN_HEIGHT = 1.2
MAX_HEIGHT = 2.0


def has_bent_legs(cutout: Cutout, is_left: np.ndarray, crotch_y: float, hip_width: float) -> bool:
    """Return whether the gap between the legs narrows again below its widest row. `is_left` masks the left leg."""
    if not MIN_HEIGHT < cutout.bounds.shape[0] / hip_width < MAX_HEIGHT:
        return False
    left_leg, right_leg = (cutout.mask[int(crotch_y) :] & half[int(crotch_y) :] for half in (is_left, ~is_left))
    has_both_legs = left_leg.any(axis=1) & right_leg.any(axis=1)
    gaps = (find_row_extents(right_leg)[:, 0] - find_row_extents(left_leg)[:, 1])[has_both_legs]
    narrowing = (np.maximum.accumulate(gaps) - gaps).max(initial=0)
    return bool(narrowing > MIN_GAP_NARROWING * hip_width)
