"""Finds the neck opening, through which a photo shows the inner back collar and its label.

Lengths are in half chest widths. A depth is measured down from the shoulder lines beside the neck.
"""

from dataclasses import dataclass
from itertools import product

import numpy as np

from vision.arrays import FloatArray, Points
from vision.detection.garment_types import GarmentType
from vision.garment.attributes import Neckline
from vision.garment.cutout import Cutout
from vision.garment.opening_edges import (
    compute_gradients,
    find_label,
    move_inside_neckband,
    score_curves,
    snap_to_edges,
)
from vision.garment.outline import find_column_extents
from vision.garment.shoulders import Shoulders

COLLARLESS_NECKLINES = [Neckline.CREW, Neckline.SCOOP, Neckline.V_NECK]
TYPICAL_NECK_HALF_WIDTH = 0.4
MIN_COLLAR_HEIGHT = 0.075
MIN_HOOD_HEIGHT = 0.46
MIN_OUTLINE_DEPTH = 0.3
CURVE_OFFSETS = np.sin(np.linspace(-1.2, 1.2, 41)) / np.sin(1.2)
CENTRE_SHIFTS = np.linspace(-0.08, 0.08, 5)
DEPTH_STEP = 0.018
# Exponents of the curve 1 - |x| ** exponent: 1 is a V and 3 is a U.
V_EXPONENTS = (1.0, 1.3, 1.7)
U_EXPONENTS = (2.0, 2.5, 3.2)
# Score lost by a curve that leaves a label on the front.
VISIBLE_LABEL_COST = 0.3
# An edge that runs just below the outline is the seam of the back collar, not the front.
MIN_BACK_HEIGHT = 0.2
THIN_BACK_COST = 0.35
ASYMMETRY_COST = 0.7


@dataclass(frozen=True)
class SearchRange:
    half_widths: tuple[float, float]
    depths: tuple[float, float]
    typical_depth: float
    exponents: tuple[float, ...]
    # Score lost per unit of distance from typical_depth, and by every curve of this range.
    depth_cost: float
    base_cost: float = 0


SEARCH_RANGES = {
    Neckline.CREW: SearchRange((0.26, 0.56), (0.15, 0.48), 0.28, U_EXPONENTS, depth_cost=0.5),
    Neckline.SCOOP: SearchRange((0.4, 0.78), (0.3, 0.9), 0.5, (2.2, 3.2, 9), depth_cost=0.2, base_cost=0.1),
    Neckline.V_NECK: SearchRange((0.3, 0.72), (0.4, 1.4), 0.6, V_EXPONENTS, depth_cost=0.1, base_cost=0.08),
    Neckline.COLLAR: SearchRange((0.2, 0.44), (0.1, 0.6), 0.2, (*V_EXPONENTS, 2.2), depth_cost=0.45),
    Neckline.HIGH_NECK: SearchRange((0.24, 0.42), (-0.25, 0.08), 0, U_EXPONENTS, depth_cost=0.1, base_cost=0.04),
    Neckline.HOOD: SearchRange((0.36, 0.44), (0.02, 0.35), 0.16, (1.3, 1.7, 2.2), depth_cost=0.6),
}
LAPEL_RANGE = SearchRange((0.24, 0.42), (0.7, 1.9), 1.3, (1.0, 1.3, 1.7), depth_cost=0.02, base_cost=0.02)


@dataclass(frozen=True)
class NeckOpening:
    neckline: Neckline
    edge: Points  # (n, 2), the front edge from left to right

    @property
    def bottom(self) -> Points:
        return self.edge[len(self.edge) // 2]


def list_plausible_necklines(cutout: Cutout, shoulders: Shoulders) -> list[Neckline]:
    """Return the necklines that agree with how far the garment rises above its shoulders."""
    collar_height = _measure_outline_height(cutout, shoulders, width_share=0.7)
    if cutout.is_classified_as(GarmentType.SHIRT, GarmentType.POLO):
        return [Neckline.COLLAR]
    if collar_height >= MIN_HOOD_HEIGHT:
        return [Neckline.HOOD]
    # What rises above the shoulders of a T-shirt is a hanger.
    if collar_height >= MIN_COLLAR_HEIGHT and not cutout.is_classified_as(GarmentType.T_SHIRT):
        is_pullover = cutout.is_classified_as(GarmentType.LONG_SLEEVE, GarmentType.SLEEVELESS_TOP)
        return [Neckline.COLLAR, Neckline.HIGH_NECK] if is_pullover else [Neckline.COLLAR]
    return COLLARLESS_NECKLINES


def find_neck_opening(
    cutout: Cutout, shoulders: Shoulders, necklines: list[Neckline], may_have_lapels: bool
) -> NeckOpening:
    """Return the best-fitting opening among `necklines`."""
    column_tops = find_column_extents(cutout.mask)[:, 0]
    if -_measure_outline_height(cutout, shoulders, width_share=0.4) > MIN_OUTLINE_DEPTH:
        return _trace_outline_opening(column_tops, shoulders)

    neck_y = _compute_neck_y(shoulders)
    ranges = [(neckline, SEARCH_RANGES[neckline]) for neckline in necklines]
    if may_have_lapels and Neckline.HOOD not in necklines:
        ranges.append((necklines[0] if len(necklines) == 1 else Neckline.V_NECK, LAPEL_RANGE))
    label = find_label(cutout, np.array([shoulders.centre_x, neck_y]), shoulders.half_width)
    gradients = compute_gradients(cutout, label)
    min_bottom_y = label.bottom if label else 0
    candidates = []
    for neckline, search_range in ranges:
        curves, costs = _generate_curves(search_range, shoulders, column_tops, neck_y)
        costs += VISIBLE_LABEL_COST * (curves[..., 1].max(axis=1) < min_bottom_y)
        scores = score_curves(curves, gradients) - costs
        candidates.append((scores.max(), neckline, curves[scores.argmax()]))
    _, neckline, curve = max(candidates, key=lambda candidate: candidate[0])
    if neckline in (Neckline.CREW, Neckline.SCOOP):
        curve = move_inside_neckband(curve, gradients, shoulders.half_width, min_bottom_y)
    return NeckOpening(neckline, snap_to_edges(curve, gradients, shoulders.half_width))


def _compute_neck_y(shoulders: Shoulders) -> float:
    offset = TYPICAL_NECK_HALF_WIDTH * shoulders.half_width
    return float(shoulders.compute_rows([shoulders.centre_x - offset, shoulders.centre_x + offset]).mean())


def _measure_outline_height(cutout: Cutout, shoulders: Shoulders, width_share: float) -> float:
    """Return the median height of the outline above the shoulders, over `width_share` of a neck's width."""
    offset = width_share * TYPICAL_NECK_HALF_WIDTH * shoulders.half_width
    tops = find_column_extents(cutout.mask)[int(shoulders.centre_x - offset) : int(shoulders.centre_x + offset), 0]
    return float(_compute_neck_y(shoulders) - np.median(tops)) / shoulders.half_width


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


def _generate_curves(
    search_range: SearchRange, shoulders: Shoulders, column_tops: FloatArray, neck_y: float
) -> tuple[Points, FloatArray]:
    """Return candidate front edges, (count, n, 2), and the prior cost of each."""
    unit = shoulders.half_width
    parameters = product(
        CENTRE_SHIFTS,
        np.linspace(*search_range.half_widths, 9),
        np.arange(*search_range.depths, DEPTH_STEP * max(1, 2 * search_range.typical_depth)),
        search_range.exponents,
    )
    shifts, half_widths, depths, exponents = np.array(list(parameters)).T[..., None]
    columns = shoulders.centre_x + unit * (shifts + half_widths * CURVE_OFFSETS)
    end_rows = np.maximum(column_tops[columns[:, [0, -1]].astype(int)], neck_y - MIN_HOOD_HEIGHT * unit)
    start_rows = np.where(CURVE_OFFSETS < 0, end_rows[:, :1], end_rows[:, 1:])
    rows = start_rows + (neck_y + depths * unit - start_rows) * (1 - np.abs(CURVE_OFFSETS) ** exponents)
    costs = search_range.base_cost + search_range.depth_cost * np.abs(depths - search_range.typical_depth)
    back_heights = depths + (neck_y - column_tops[int(shoulders.centre_x)]) / unit
    costs += THIN_BACK_COST * np.maximum(1 - back_heights / MIN_BACK_HEIGHT, 0)
    costs += ASYMMETRY_COST * (np.abs(shifts) + np.abs(np.diff(end_rows)) / unit)
    return np.stack([columns, rows], axis=-1, dtype=np.float32), costs[:, 0]
