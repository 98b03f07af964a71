"""Removes the inside of a back that hangs lower than the front. Lengths are in half chest widths.

The front's hem casts a thin shadow on the back. Unlike the seam of a hem band, that line nears the outline at both
ends, and unlike a stripe, it has no equal above it.
"""

import numpy as np

from vision.arrays import FloatArray
from vision.garment.creases import compute_line_strength, find_cheapest_path
from vision.garment.cutout import Cutout
from vision.garment.trunk import Trunk

SEARCH_HEIGHT = 0.7
MIN_HEIGHT = 0.03
# Shares of the hem's width: the corners that are not searched, and the ends at which the shadow may fade.
CORNER_SHARE = 0.06
FADE_SHARE = 0.125
# A line's strength is this percentile along it.
STRENGTH_PERCENTILE = 20
MIN_STRENGTH = 0.48
MAX_SECOND_LINE_STRENGTH_SHARE = 0.75
MAX_END_HEIGHT_SHARE = 0.6
LINE_WIDTH_PIXELS = 6
CLEARANCE_PIXELS = 2


def find_back_hem(cutout: Cutout, trunk: Trunk, unit: float) -> np.ndarray | None:
    """Return the region below the front's hem, or None if the photo shows no back there."""
    left_x, right_x = np.interp([CORNER_SHARE, 1 - CORNER_SHARE], [0, 1], trunk.side_edges[:, -1, 0])
    columns = np.arange(int(left_x), int(right_x) + 1)
    hem_rows = trunk.hem_rows[columns]
    rows = np.arange(int(hem_rows.max() - SEARCH_HEIGHT * unit), int(hem_rows.max()))
    heights = (hem_rows[:, None] - rows) / unit
    strengths = compute_line_strength(cutout.log_luminance.T)[np.ix_(columns, rows)] * (heights > MIN_HEIGHT)
    path, strength = _trace_line(strengths)
    end_heights = heights[[0, -1], path[[0, -1]]]
    middle_height = np.median(np.array_split(hem_rows - rows[path], 3)[1]) / unit
    if strength < MIN_STRENGTH or end_heights.max() > MAX_END_HEIGHT_SHARE * middle_height:
        return None
    _, second_strength = _trace_line(strengths * (rows < rows[path, None] - LINE_WIDTH_PIXELS))
    if second_strength > MAX_SECOND_LINE_STRENGTH_SHARE * strength:
        return None
    front_hem_rows = np.interp(np.arange(cutout.width), columns, rows[path]) - CLEARANCE_PIXELS
    return np.arange(len(cutout.alpha))[:, None] > front_hem_rows


def _trace_line(strengths: FloatArray) -> tuple[np.ndarray, float]:
    """Return the strongest path through `strengths`, as one index per row, and its strength."""
    path = find_cheapest_path(-strengths)
    margin = int(FADE_SHARE * len(path))
    samples = strengths[np.arange(len(path)), path][margin : len(path) - margin]
    return path, float(np.percentile(samples, STRENGTH_PERCENTILE))
