"""Candidate curves for the front edge of a neck opening near its landmarks, with the prior cost of each.

Lengths are in half chest widths. A depth is measured down from the shoulder lines beside the neck.
A cost is subtracted from a curve's edge strength, which is in 0..1.
"""

from itertools import product

import numpy as np

from vision.arrays import FloatArray, Points
from vision.garment.attributes import Neckline
from vision.garment.shoulders import Shoulders

# Points are denser towards the ends, where a curve is steep.
CURVE_OFFSETS = np.sin(np.linspace(-1.2, 1.2, 41)) / np.sin(1.2)
# Shifts of the landmarks, in units of their typical errors.
END_SHIFTS = np.linspace(-1.6, 1.6, 5)
BOTTOM_SHIFTS = np.linspace(-1.2, 1.2, 3)
DEPTH_SHIFTS = np.linspace(-2.4, 3.6, 16)
SIDEWAYS_ERROR = 0.04
# The error in depth grows with the depth.
DEPTH_ERROR = 0.045
DEPTH_ERROR_PER_DEPTH = 0.06
# The cost grows with the logarithm of the squared error, because a landmark is occasionally far off.
ERROR_COST = 0.11
# Exponents of the curve 1 - |x| ** exponent: 1 is a V, 3 is a U and 9 is square.
EXPONENTS = {
    Neckline.CREW: (2.0, 2.5, 3.2),
    Neckline.SCOOP: (1.8, 2.3, 3.2, 9),
    Neckline.V_NECK: (1.0, 1.3, 1.7),
    Neckline.COLLAR: (1.0, 1.3, 1.7, 2.2),
    Neckline.HIGH_NECK: (1.5, 2.0, 2.8),
    Neckline.HOOD: (1.2, 1.5, 1.8),
}
# A stripe or a line of text resembles a square neckline.
MIN_SQUARE_EXPONENT = 5
SQUARE_COST = 0.2
DEPTH_RANGES = {
    Neckline.CREW: (0.13, 0.55),
    Neckline.SCOOP: (0.2, 1.3),
    Neckline.V_NECK: (0.35, 1.8),
    Neckline.COLLAR: (0.1, 2.2),
    Neckline.HIGH_NECK: (-0.4, 0.3),
    Neckline.HOOD: (0.08, 1.5),
}


def generate_curves(
    neckline: Neckline, neck: Points, shoulders: Shoulders, column_tops: FloatArray
) -> tuple[Points, FloatArray]:
    """Return the curves, (count, n, 2), and their costs. `neck` is as in Landmarks."""
    unit = shoulders.half_width
    parameters = np.array(list(product(END_SHIFTS, BOTTOM_SHIFTS, END_SHIFTS, DEPTH_SHIFTS, EXPONENTS[neckline])))
    shifts, exponents = parameters[:, :4], parameters[:, 4:]
    knot_columns = neck[:, 0] + SIDEWAYS_ERROR * unit * shifts[:, :3]
    depth = np.clip((neck[1, 1] - shoulders.neck_y) / unit, *DEPTH_RANGES[neckline])
    depths = depth + (DEPTH_ERROR + DEPTH_ERROR_PER_DEPTH * max(depth, 0)) * shifts[:, 3:]
    bottom_rows = shoulders.neck_y + unit * np.clip(depths, *DEPTH_RANGES[neckline])

    end_columns = knot_columns[:, np.where(CURVE_OFFSETS < 0, 0, 2)]
    end_rows = np.minimum(column_tops.take(end_columns.astype(int), mode="clip"), bottom_rows - 1)
    columns = knot_columns[:, 1:2] + np.abs(CURVE_OFFSETS) * (end_columns - knot_columns[:, 1:2])
    rows = end_rows + (bottom_rows - end_rows) * (1 - np.abs(CURVE_OFFSETS) ** exponents)
    costs = ERROR_COST * np.log1p(shifts**2).sum(axis=1) + SQUARE_COST * (exponents[:, 0] > MIN_SQUARE_EXPONENT)
    return np.stack([columns, rows], axis=-1, dtype=np.float32), costs
