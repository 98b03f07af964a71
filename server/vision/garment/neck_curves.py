"""Candidate curves for the front edge of a neck opening, with the prior cost of each.

Lengths are in half chest widths. A depth is measured down from the shoulder lines beside the neck.
A cost is subtracted from a curve's edge strength, which is in 0..1.
"""

from dataclasses import dataclass
from itertools import product

import numpy as np

from vision.arrays import FloatArray, Points
from vision.garment.attributes import Neckline
from vision.garment.shoulders import Shoulders

# Points are denser towards the ends, where a curve is steep.
CURVE_OFFSETS = np.sin(np.linspace(-1.2, 1.2, 41)) / np.sin(1.2)
CENTRE_SHIFTS = np.linspace(-0.08, 0.08, 5)
END_SKEWS = np.linspace(-0.15, 0.15, 7)
BOTTOM_SKEWS = np.linspace(-0.12, 0.12, 7)
DEPTH_CHANGES = np.linspace(-0.24, 0.24, 5)
WIDTH_COUNT = 9
DEPTH_COUNT = 26
# Exponents of the curve 1 - |x| ** exponent: 1 is a V, 3 is a U and 9 is square.
V_EXPONENTS = (1.0, 1.3, 1.7)
U_EXPONENTS = (2.0, 2.5, 3.2)
ASYMMETRY_COST = 0.6
# A stripe or a line of text resembles a square neckline.
SQUARE_EXPONENT = 9
SQUARE_COST = 0.12
THIN_BACK_COST = 0.45
# A curve that starts further than this below the top of the collar cuts the collar off.
MAX_END_DROP = 0.07
END_DROP_COST = 1.5
# One that starts further than this below the outline outside it starts on the back of the neck.
MAX_END_DIP = 0.03
END_DIP_COST = 3


@dataclass(frozen=True)
class SearchRange:
    half_widths: tuple[float, float]
    depths: tuple[float, float]
    typical_depth: float
    exponents: tuple[float, ...]
    depth_cost: float  # per unit of distance from typical_depth
    base_cost: float = 0
    # An edge that runs less than this below the outline is the seam of the back collar, not the front.
    min_back_height: float = 0.22
    # A deep cut that follows no clear edge would spoil the garment, whatever else it avoids.
    min_edge_strength: float = 0


SEARCH_RANGES = {
    Neckline.CREW: [SearchRange((0.26, 0.56), (0.13, 0.48), 0.28, U_EXPONENTS, depth_cost=0.5)],
    Neckline.SCOOP: [
        SearchRange(
            (0.4, 0.78),
            (0.3, 0.9),
            0.5,
            (2.2, 3.2, SQUARE_EXPONENT),
            depth_cost=0.2,
            base_cost=0.1,
            min_edge_strength=0.22,
        )
    ],
    Neckline.V_NECK: [
        SearchRange((0.3, 0.72), (0.4, 1.7), 0.6, V_EXPONENTS, depth_cost=0.1, base_cost=0.08, min_edge_strength=0.3)
    ],
    Neckline.COLLAR: [
        SearchRange((0.2, 0.44), (0.1, 0.55), 0.22, (*V_EXPONENTS, 2.2), depth_cost=0.4, min_back_height=0.38),
        SearchRange(
            (0.24, 0.48), (0.5, 1.15), 0.6, V_EXPONENTS, depth_cost=0.1, base_cost=0.17, min_edge_strength=0.42
        ),
    ],
    Neckline.HIGH_NECK: [
        SearchRange((0.24, 0.42), (-0.4, 0.2), 0, U_EXPONENTS, depth_cost=0.1, base_cost=0.06, min_back_height=0.12)
    ],
    Neckline.HOOD: [SearchRange((0.36, 0.44), (0.08, 0.42), 0.2, (1.2, 1.5, 1.8), depth_cost=0.7)],
}
# A narrower or deeper V would follow a zip or the ribs of a knit.
OPEN_COLLAR_RANGE = SearchRange((0.26, 0.5), (0.38, 1.05), 0.6, (1.0, 1.3), depth_cost=0, min_edge_strength=0.32)
# The seam at the base of a standing collar.
COLLAR_SEAM_RANGE = SearchRange((0.26, 0.56), (0.2, 0.48), 0.3, U_EXPONENTS, depth_cost=0, base_cost=0.05)
LAPEL_RANGE = SearchRange(
    (0.24, 0.5), (0.7, 2.1), 1.3, V_EXPONENTS, depth_cost=0.02, base_cost=0.06, min_edge_strength=0.33
)


def generate_curves(
    search_range: SearchRange, shoulders: Shoulders, column_tops: FloatArray
) -> tuple[Points, FloatArray]:
    """Return the curves, (count, n, 2), which start and end on the outline `column_tops`, and their costs."""
    unit = shoulders.half_width
    parameters = product(
        CENTRE_SHIFTS,
        np.linspace(*search_range.half_widths, WIDTH_COUNT),
        np.linspace(*search_range.depths, DEPTH_COUNT),
        search_range.exponents,
    )
    shifts, half_widths, depths, exponents = np.array(list(parameters)).T[..., None]
    columns = shoulders.centre_x + unit * (shifts + half_widths * CURVE_OFFSETS)
    end_rows = column_tops[columns[:, [0, -1]].astype(int)]
    start_rows = np.where(CURVE_OFFSETS < 0, end_rows[:, :1], end_rows[:, 1:])
    bottom_rows = shoulders.neck_y + depths * unit
    rows = start_rows + (bottom_rows - start_rows) * (1 - np.abs(CURVE_OFFSETS) ** exponents)

    back_heights = (bottom_rows - column_tops[int(shoulders.centre_x)]) / unit
    end_drops = (end_rows.max(axis=1, keepdims=True) - end_rows.max(axis=1).min()) / unit
    outer_peaks = np.maximum(np.minimum.accumulate(column_tops), np.minimum.accumulate(column_tops[::-1])[::-1])
    end_dips = (end_rows - outer_peaks[columns[:, [0, -1]].astype(int)]).min(axis=1, keepdims=True) / unit
    costs = (
        search_range.base_cost
        + search_range.depth_cost * np.abs(depths - search_range.typical_depth)
        + ASYMMETRY_COST * np.abs(shifts)
        + SQUARE_COST * (exponents == SQUARE_EXPONENT)
        + THIN_BACK_COST * np.maximum(1 - back_heights / search_range.min_back_height, 0)
        + END_DIP_COST * np.maximum(end_dips - MAX_END_DIP, 0)
        + END_DROP_COST * np.maximum(end_drops - MAX_END_DROP, 0)
    )
    return np.stack([columns, rows], axis=-1, dtype=np.float32), costs[:, 0]


def skew_curve(curve: Points, column_tops: FloatArray, unit: float) -> Points:
    """Return variants of `curve` whose ends and bottom move independently, as on a garment that is turned."""
    shifts = unit * np.array(list(product(END_SKEWS, END_SKEWS, BOTTOM_SKEWS, DEPTH_CHANGES)))
    end_columns = curve[[0, -1], 0] + shifts[:, :2]
    ends = np.dstack([end_columns, column_tops.take(end_columns.astype(int), mode="clip")])
    bottom, sides = curve[len(curve) // 2], (CURVE_OFFSETS > 0).astype(int)
    spans = curve[[0, -1]][sides] - bottom
    shares = np.divide(curve - bottom, spans, out=np.zeros_like(spans), where=spans != 0)
    bottoms = bottom + shifts[:, None, 2:]
    return (bottoms + shares * (ends[:, sides] - bottoms)).astype(np.float32)
