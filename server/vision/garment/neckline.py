"""Finds the neck opening, through which a photo shows the inner back collar and its label.

Lengths are in half chest widths.
"""

from collections.abc import Callable
from dataclasses import dataclass

import numpy as np

from vision.arrays import FloatArray, Points
from vision.garment.attributes import COLLARLESS_NECKLINES, Neckline
from vision.garment.cutout import Cutout
from vision.garment.lining import find_contrasting_pixels, measure_foreign_area
from vision.garment.lining_rim import remove_lining_rim
from vision.garment.neck_curves import CURVE_OFFSETS, generate_curves
from vision.garment.opening_edges import (
    compute_gradients,
    find_parallel_edge,
    score_neck_curves,
    sharpen_tip,
    snap_to_edges,
)
from vision.garment.outline import smooth_sequence
from vision.garment.shoulders import Shoulders
from vision.raster import open_mask, sample_image

MIN_OUTLINE_DEPTH = 0.4
# A bottom that is detected further than this below the outline has the back of the garment behind it.
MAX_OUTLINE_DISTANCE = 0.16
MIN_LAPEL_DEPTH = 1.1
LINING_COST = 1.0
# A zip is narrower.
MIN_LINING_WIDTH = 0.06
LINING_PROBE_OFFSET = 0.05
LINING_PROBE_DEPTHS = (0.04, 0.08, 0.12)
OUTLINE_SMOOTHING_PIXELS = 5
MAX_OUTLINE_TRIM_PIXELS = 5
# Edge strength lost by a curve that leaves a foreign patch of LABEL_AREA or more on the front.
VISIBLE_LABEL_COST = 0.3
LABEL_AREA = 0.012
# An edge that is nearer to the outline than this belongs to the back of the neckband.
MIN_NECKBAND_DEPTH = 0.14
# So does one that is further above the detected bottom of the opening.
MAX_NECKBAND_RISE = 0.07


@dataclass(frozen=True)
class NeckOpening:
    neckline: Neckline
    edge: Points  # (n, 2), the front edge from left to right
    shows_back: bool = True  # otherwise the edge is the outline of the cut-out
    has_neckband: bool = False

    @property
    def bottom(self) -> Points:
        return self.edge[len(self.edge) // 2]

    @property
    def depth(self) -> float:
        return max(float(np.ptp(self.edge[:, 1])), 1)


def find_neck_opening(
    cutout: Cutout, shoulders: Shoulders, neckline: Neckline, neck: Points, may_have_lapels: bool
) -> NeckOpening:
    """Return the opening that follows the strongest edge near `neck`, which is as in Landmarks."""
    column_tops, unit = cutout.column_tops, shoulders.half_width
    outline_y = column_tops[int(neck[1, 0])]
    if outline_y > max(shoulders.neck_y + MIN_OUTLINE_DEPTH * unit, neck[1, 1] - MAX_OUTLINE_DISTANCE * unit):
        return _trace_outline_opening(column_tops, shoulders)

    gradients = compute_gradients(cutout)
    rows = np.arange(len(gradients), dtype=float)
    foreign_areas = measure_foreign_area(cutout, np.array([shoulders.centre_x, shoulders.neck_y]), unit, rows)
    label_costs = VISIBLE_LABEL_COST * np.minimum(foreign_areas / LABEL_AREA, 1)

    def score_candidates(curves: Points) -> FloatArray:
        # A label is as wide as the middle quarter of the curve.
        label_rows = curves[:, np.abs(CURVE_OFFSETS) < 0.25, 1].mean(axis=1)
        return score_neck_curves(curves, gradients) - np.interp(label_rows, rows, label_costs)

    curves, costs = generate_curves(neckline, neck, shoulders, column_tops)
    if may_have_lapels and neckline == Neckline.COLLAR:
        costs += LINING_COST * _measure_lining_shares(cutout, curves, unit)
    curve = curves[np.argmax(score_candidates(curves) - costs)]
    has_neckband = False
    if neckline in (Neckline.CREW, Neckline.SCOOP):
        min_y = max(outline_y + MIN_NECKBAND_DEPTH * unit, neck[1, 1] - MAX_NECKBAND_RISE * unit)
        curve, has_neckband = _find_neckband(curve, min_y, unit, score_candidates)
    edge = snap_to_edges(curve, gradients, unit)
    if neckline in COLLARLESS_NECKLINES:
        edge = remove_lining_rim(cutout, edge, unit)
    if neckline == Neckline.V_NECK or np.ptp(edge[:, 1]) > MIN_LAPEL_DEPTH * unit:
        edge = sharpen_tip(edge, gradients)
    return NeckOpening(neckline, edge, has_neckband=has_neckband)


def _measure_lining_shares(cutout: Cutout, curves: Points, unit: float) -> FloatArray:
    """Return how much of a lining, or of a shirt under lapels, each curve leaves beside it and below its tip."""
    is_foreign = open_mask(find_contrasting_pixels(cutout), MIN_LINING_WIDTH * unit / 2).astype(np.float32)
    outward = np.outer(np.sign(CURVE_OFFSETS), (LINING_PROBE_OFFSET * unit, 0))
    below_tips = curves[:, len(CURVE_OFFSETS) // 2, None] + np.outer(LINING_PROBE_DEPTHS, (0, unit))
    return np.mean([sample_image(is_foreign, probes).mean(axis=1) for probes in (curves + outward, below_tips)], axis=0)


def _find_neckband(
    curve: Points, min_y: float, unit: float, score_candidates: Callable[[Points], FloatArray]
) -> tuple[Points, bool]:
    """Return the inner edge of the neckband that `curve` borders on either side, and whether there is one."""
    inner_edge = find_parallel_edge(curve, unit, score_candidates)
    if inner_edge is not None and inner_edge[len(inner_edge) // 2, 1] >= min_y:
        return inner_edge, True
    return curve, find_parallel_edge(curve, -unit, score_candidates) is not None


def _trace_outline_opening(column_tops: FloatArray, shoulders: Shoulders) -> NeckOpening:
    """Return the opening of a garment whose back does not show: the dip of its outline between the shoulders."""
    offsets = np.arange(int(0.9 * shoulders.half_width))
    side_columns = int(shoulders.centre_x) + np.outer([-1, 1], offsets)
    depths = column_tops[side_columns] - shoulders.compute_rows(side_columns)
    is_on_shoulder = depths <= depths.min(axis=1, keepdims=True) + 0.06 * shoulders.half_width
    left, right = side_columns[[0, 1], is_on_shoulder.argmax(axis=1)]
    columns = np.arange(left, right + 1)
    rows = column_tops[columns]
    rows += np.clip(smooth_sequence(rows, OUTLINE_SMOOTHING_PIXELS) - rows + 2, 0, MAX_OUTLINE_TRIM_PIXELS)
    # A V fills half of its bounding box, and a U two thirds or more.
    is_pointed = (rows - rows.min()).mean() < 0.6 * np.ptp(rows)
    neckline = Neckline.V_NECK if is_pointed else Neckline.SCOOP
    return NeckOpening(neckline, np.column_stack([columns, rows]), shows_back=False)
