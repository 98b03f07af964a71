"""The armholes of a sleeveless garment."""

import numpy as np

from vision.arrays import Points
from vision.body.shape import OUTWARD_SIGNS
from vision.garment.cutout import Cutout
from vision.garment.landmarks import Landmarks
from vision.garment.outline import smooth_sequence
from vision.raster import smoothstep

# Distance from the detected armpits that is searched, in half chest widths.
SEARCH_RANGE = 0.12
# A bare armhole ends where the outline gains less than this many columns per row.
MIN_ARMHOLE_SLOPE = 0.33
# Going up, an armhole turns outwards by at most this many columns per row.
MAX_OVERHANG_SLOPE = 0.22
EDGE_SMOOTHING_ROWS = 3


def snap_bare_armpits(cutout: Cutout, landmarks: Landmarks) -> Points:
    """Return the corners near the detected armpits at which the outline stops widening quickly."""
    distance = int(SEARCH_RANGE * landmarks.half_width)
    rows = int(landmarks.armpits[:, 1].mean()) + np.arange(-distance, distance + 1)
    rows = np.clip(rows, cutout.bounds.top, cutout.bounds.bottom - 1)
    row = rows[np.argmax(np.ptp(cutout.row_extents[rows], axis=1) / 2 - MIN_ARMHOLE_SLOPE * rows)]
    return np.column_stack([cutout.row_extents[row], [row, row]])


def trim_armholes(cutout: Cutout, armpits: Points) -> Cutout:
    """Remove what sticks out of the armholes, such as the ends of a hanger."""
    heights = np.arange(int(armpits[0, 1]) + 1)[:, None]
    reaches = cutout.row_extents[len(heights) - 1 :: -1] * OUTWARD_SIGNS
    limits = np.minimum.accumulate(reaches - MAX_OVERHANG_SLOPE * heights) + MAX_OVERHANG_SLOPE * heights
    left_columns, right_columns = (smooth_sequence(limits, EDGE_SMOOTHING_ROWS)[::-1] * OUTWARD_SIGNS).T[..., None]
    columns = np.arange(cutout.width)
    alpha = cutout.alpha.copy()
    alpha[: len(heights)] *= smoothstep(-2, 0, np.minimum(columns - left_columns, right_columns - columns))
    return Cutout(cutout.colour, alpha)
