"""Finds the neck opening, through which a photo shows the inner back collar and its label.

Lengths are in half chest widths.
"""

from dataclasses import dataclass

import numpy as np

from vision.arrays import FloatArray, Points
from vision.detection.garment_types import GarmentType
from vision.garment.attributes import Neckline
from vision.garment.cutout import Cutout
from vision.garment.lining import measure_foreign_area
from vision.garment.neck_curves import CURVE_OFFSETS, LAPEL_RANGE, SEARCH_RANGES, generate_curves
from vision.garment.opening_edges import compute_gradients, move_inside_neckband, score_curves, snap_to_edges
from vision.garment.outline import find_column_extents
from vision.garment.shoulders import TYPICAL_NECK_HALF_WIDTH, Shoulders

COLLARLESS_NECKLINES = [Neckline.CREW, Neckline.SCOOP, Neckline.V_NECK]
FASTENED_TYPES = (GarmentType.SHIRT, GarmentType.POLO, GarmentType.JACKET, GarmentType.BLAZER)
# Heights of the outline above the shoulders: from the first a collar is possible, and from the second certain.
COLLAR_HEIGHTS = (0.03, 0.09)
MIN_HOOD_HEIGHT = 0.46
MIN_OUTLINE_DEPTH = 0.3
# Edge strength lost by a curve that leaves a foreign patch of LABEL_AREA or more on the front.
VISIBLE_LABEL_COST = 0.3
LABEL_AREA = 0.012


@dataclass(frozen=True)
class NeckOpening:
    neckline: Neckline
    edge: Points  # (n, 2), the front edge from left to right

    @property
    def bottom(self) -> Points:
        return self.edge[len(self.edge) // 2]


def list_plausible_necklines(cutout: Cutout, shoulders: Shoulders) -> list[Neckline]:
    """Return the necklines that agree with the garment's type and with how far it rises above its shoulders."""
    height = _measure_outline_height(cutout, shoulders, width_share=0.7)
    if cutout.is_classified_as(GarmentType.SHIRT, GarmentType.POLO):
        return [Neckline.COLLAR]
    if height >= MIN_HOOD_HEIGHT:
        return [Neckline.HOOD]
    # What rises above the shoulders of a T-shirt is a hanger.
    if height < COLLAR_HEIGHTS[0] or cutout.is_classified_as(GarmentType.T_SHIRT):
        return COLLARLESS_NECKLINES
    necklines = [Neckline.COLLAR, *COLLARLESS_NECKLINES] if height < COLLAR_HEIGHTS[1] else [Neckline.COLLAR]
    is_pullover = not cutout.is_classified_as(*FASTENED_TYPES)
    return [*necklines, Neckline.HIGH_NECK] if is_pullover else necklines


def find_neck_opening(
    cutout: Cutout, shoulders: Shoulders, necklines: list[Neckline], may_have_lapels: bool
) -> NeckOpening:
    """Return the best-fitting opening among `necklines`."""
    column_tops, unit = find_column_extents(cutout.mask)[:, 0], shoulders.half_width
    if -_measure_outline_height(cutout, shoulders, width_share=0.4) > MIN_OUTLINE_DEPTH:
        return _trace_outline_opening(column_tops, shoulders)

    ranges = [(neckline, search_range) for neckline in necklines for search_range in SEARCH_RANGES[neckline]]
    if may_have_lapels and Neckline.HOOD not in necklines:
        ranges.append((Neckline.COLLAR, LAPEL_RANGE))
    gradients = compute_gradients(cutout)
    rows = np.arange(len(gradients), dtype=float)
    foreign_areas = measure_foreign_area(cutout, np.array([shoulders.centre_x, shoulders.neck_y]), unit, rows)
    label_costs = VISIBLE_LABEL_COST * np.minimum(foreign_areas / LABEL_AREA, 1)

    def score_candidates(curves: Points) -> FloatArray:
        # A label is as wide as the middle quarter of the curve.
        label_rows = curves[:, np.abs(CURVE_OFFSETS) < 0.25, 1].mean(axis=1)
        return score_curves(curves, gradients) - np.interp(label_rows, rows, label_costs)

    candidates = []
    for neckline, search_range in ranges:
        curves, costs = generate_curves(search_range, shoulders, column_tops)
        scores = score_candidates(curves) - costs
        best_curve = curves[scores.argmax()]
        if score_curves(best_curve[None], gradients)[0] >= search_range.min_edge_strength:
            candidates.append((scores.max(), neckline, best_curve))
    _, neckline, curve = max(candidates, key=lambda candidate: candidate[0])
    if neckline in (Neckline.CREW, Neckline.SCOOP):
        curve = move_inside_neckband(curve, unit, score_candidates)
    return NeckOpening(neckline, snap_to_edges(curve, gradients, unit))


def _measure_outline_height(cutout: Cutout, shoulders: Shoulders, width_share: float) -> float:
    """Return the median height of the outline above the shoulders, over `width_share` of a neck's width."""
    offset = width_share * TYPICAL_NECK_HALF_WIDTH * shoulders.half_width
    tops = find_column_extents(cutout.mask)[int(shoulders.centre_x - offset) : int(shoulders.centre_x + offset), 0]
    return float(shoulders.neck_y - np.median(tops)) / shoulders.half_width


def _trace_outline_opening(column_tops: FloatArray, shoulders: Shoulders) -> NeckOpening:
    """Return the opening of a garment whose back does not show: the dip of its outline between the shoulders."""
    offsets = np.arange(int(0.9 * shoulders.half_width))
    side_columns = int(shoulders.centre_x) + np.outer([-1, 1], offsets)
    depths = column_tops[side_columns] - shoulders.compute_rows(side_columns)
    is_on_shoulder = depths <= depths.min(axis=1, keepdims=True) + 0.06 * shoulders.half_width
    left, right = side_columns[[0, 1], is_on_shoulder.argmax(axis=1)]
    columns = np.linspace(left, right, len(CURVE_OFFSETS))
    rows = column_tops[columns.astype(int)]
    # A V fills half of its bounding box, and a U two thirds or more.
    is_pointed = (rows - rows.min()).mean() < 0.6 * np.ptp(rows)
    return NeckOpening(Neckline.V_NECK if is_pointed else Neckline.SCOOP, np.column_stack([columns, rows]))
