"""Candidate curves for the front edge of a neck opening near its landmarks, with the prior cost of each.

Lengths are in half chest widths. A depth is measured down from the shoulder lines beside the neck.
A cost is subtracted from a curve's edge strength, which is in 0..1.
"""

from itertools import product

import numpy as np

from vision.arrays import FloatArray, Points
from vision.garment.attributes import Neckline
from vision.garment.shoulders import Shoulders
from vision.geometry import interpolate_points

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
# Exponents of the curve 1 - |x| ** exponent: 1 is a V and 3 is a U.
EXPONENTS = {
    Neckline.CREW: (2.0, 2.5, 3.2),
    Neckline.SCOOP: (1.8, 2.3, 3.2),
    Neckline.V_NECK: (1.0, 1.3, 1.7),
    Neckline.COLLAR: (1.0, 1.3, 1.7, 2.2),
    Neckline.HIGH_NECK: (1.5, 2.0, 2.8),
    Neckline.HOOD: (1.2, 1.5, 1.8),
}
# The landmark model takes some small V-necks for crew necks.
CREW_V_EXPONENT = 1.15
CREW_V_COST = 0.08
# A scoop may also be square: its bottom has one of these widths, per width at the top, between these points.
SQUARE_BOTTOM_WIDTHS = (0.84, 0.94)
SQUARE_CORNER_INDICES = (9, 31)
# A stripe or a line of text resembles a square neckline.
SQUARE_COST = 0.2
DEPTH_RANGES = {
    Neckline.CREW: (0.13, 0.7),
    Neckline.SCOOP: (0.2, 1.3),
    Neckline.V_NECK: (0.35, 1.8),
    Neckline.COLLAR: (0.1, 2.2),
    Neckline.HIGH_NECK: (-1.2, 0.3),
    Neckline.HOOD: (0.08, 1.5),
}


def generate_curves(
    neckline: Neckline, neck: Points, shoulders: Shoulders, column_tops: FloatArray
) -> tuple[Points, FloatArray]:
    """Return the curves, (count, n, 2), and their costs. `neck` is as in Landmarks."""
    unit = shoulders.half_width
    shifts = np.array(list(product(END_SHIFTS, BOTTOM_SHIFTS, END_SHIFTS, DEPTH_SHIFTS)))
    knot_columns = neck[:, 0] + SIDEWAYS_ERROR * unit * shifts[:, :3]
    depth = np.clip((neck[1, 1] - shoulders.neck_y) / unit, *DEPTH_RANGES[neckline])
    depths = depth + (DEPTH_ERROR + DEPTH_ERROR_PER_DEPTH * max(depth, 0)) * shifts[:, 3:]
    bottom_rows = shoulders.neck_y + unit * np.clip(depths, *DEPTH_RANGES[neckline])

    end_columns = knot_columns[:, np.where(CURVE_OFFSETS < 0, 0, 2)]
    end_rows = np.minimum(column_tops.take(end_columns.astype(int), mode="clip"), bottom_rows - 1)
    bottoms, ends = np.dstack([knot_columns[:, 1:2], bottom_rows]), np.dstack([end_columns, end_rows])
    profiles, profile_costs = zip(*_list_profiles(neckline), strict=True)
    curves = np.concatenate([bottoms + profile * (ends - bottoms) for profile in profiles], dtype=np.float32)
    return curves, np.add.outer(profile_costs, ERROR_COST * np.log1p(shifts**2).sum(axis=1)).ravel()


def _list_profiles(neckline: Neckline) -> list[tuple[Points, float]]:
    """Return each shape of `neckline` and its cost. A shape is (0, 0) at its bottom and (1, 1) at both ends."""
    profiles = [(np.abs(CURVE_OFFSETS)[:, None] ** (1, exponent), 0.0) for exponent in EXPONENTS[neckline]]
    if neckline == Neckline.CREW:
        profiles.append((np.abs(CURVE_OFFSETS)[:, None] ** (1, CREW_V_EXPONENT), CREW_V_COST))
    if neckline == Neckline.SCOOP:
        indices = np.arange(len(CURVE_OFFSETS))
        knots = np.array([0, *SQUARE_CORNER_INDICES, indices[-1]])
        for width in SQUARE_BOTTOM_WIDTHS:
            corners = np.array([(-1, 1), (-width, 0), (width, 0), (1, 1)])
            profiles.append((np.abs(interpolate_points(indices, knots, corners)), SQUARE_COST))
    return profiles
