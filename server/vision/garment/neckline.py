"""Finds the neck opening, through which a photo shows the inner back collar and its label.

Lengths are in half chest widths.
"""

from collections.abc import Callable
from dataclasses import dataclass

import numpy as np

from vision.arrays import FloatArray, Mask, Points
from vision.garment.attributes import COLLARLESS_NECKLINES, ROUND_NECKLINES, Neckline
from vision.garment.cutout import Cutout
from vision.garment.neck_curves import generate_curves
from vision.garment.neck_lining import (
    create_lining_scorer,
    discount_neckband,
    enclose_lining_rim,
    enclose_lining_tip,
    extend_deep_opening,
    locate_lining_bottom,
)
from vision.garment.opening_edges import (
    compute_gradients,
    find_parallel_edge,
    score_neck_curves,
    sharpen_tip,
    snap_to_edges,
)
from vision.garment.outline import fill_above, smooth_sequence
from vision.garment.shoulders import Shoulders
from vision.geometry import compute_distance
from vision.raster import fill_polygon

MIN_OUTLINE_DEPTH = 0.4
# A bottom that is detected further than this below the outline has the back of the garment behind it.
MAX_OUTLINE_DISTANCE = 0.16
# The network may take this much of a front with no back behind it for lining.
MAX_BINDING_WIDTH = 0.2
# Below a deep outline, a curve with less edge strength crosses plain fabric, so the outline is the front's edge.
MIN_FRONT_EDGE_SCORE = 0.25
MIN_LAPEL_DEPTH = 1.1
MAX_V_FILL_SHARE = 0.6
# Per width of the opening.
MIN_V_DEPTH = 0.4
# Edge strength that a curve loses per unit of mean distance from the outline of the lining.
LINING_COST = 6.0
# A lining that ends further than this from the bottom landmark has its own candidate curves, at this cost.
MAX_BOTTOM_DISAGREEMENT = 0.12
LINING_BOTTOM_COST = 0.12
OUTLINE_SMOOTHING_PIXELS = 5
MAX_OUTLINE_TRIM_PIXELS = 5
# An edge that is nearer to the outline than this belongs to the back of the neckband.
MIN_NECKBAND_DEPTH = 0.14
# So does one that is further above the detected bottom of the opening.
MAX_NECKBAND_RISE = 0.14
# Share of the snapping range. The full range reaches the outer edge of a narrow neckband.
NECKBAND_SNAP_SHARE = 0.5


@dataclass(frozen=True)
class NeckOpening:
    neckline: Neckline
    edge: Points  # (n, 2), the front edge from left to right
    shows_back: bool = True  # otherwise the edge is the outline of the cut-out
    has_neckband: bool = False
    slit: Points | None = None  # (n, 2), the outline of a slit or a keyhole below the edge

    @property
    def bottom(self) -> Points:
        return self.edge[len(self.edge) // 2]

    @property
    def depth(self) -> float:
        return max(float(np.ptp(self.edge[:, 1])), 1)

    def create_mask(self, shape: tuple[int, ...]) -> Mask:
        mask = fill_above(self.edge, shape)
        return mask if self.slit is None else np.maximum(mask, fill_polygon(self.slit, shape))


def find_neck_opening(
    cutout: Cutout, lining: Mask, shoulders: Shoulders, neckline: Neckline, neck: Points, is_outerwear: bool
) -> NeckOpening:
    """Return the opening near `neck`, as in Landmarks, that follows the strongest edge and encloses `lining`."""
    column_tops, unit = cutout.column_tops, shoulders.half_width
    # The neckband of an outer layer parts at the fastening, so the network does not take it for lining.
    lining = extend_deep_opening(lining if is_outerwear else discount_neckband(lining, neckline, neck), neck, unit)
    necks = _list_necks(cutout, lining, neck, neckline, unit)
    outline_y = column_tops[int(neck[1, 0])]
    bottom_y = max(neck[1, 1], necks[-1, 1, 1] - MAX_BINDING_WIDTH * unit)
    is_outline_deep = outline_y > shoulders.neck_y + MIN_OUTLINE_DEPTH * unit
    if is_outline_deep and outline_y > bottom_y - MAX_OUTLINE_DISTANCE * unit:
        return _trace_outline_opening(column_tops, shoulders)

    gradients = compute_gradients(cutout)
    measure_lining_errors = create_lining_scorer(cutout, lining, necks[-1], unit)

    def score_candidates(curves: Points) -> FloatArray:
        return score_neck_curves(curves, gradients) - LINING_COST * measure_lining_errors(curves)

    candidates = [generate_curves(neckline, points, shoulders, column_tops) for points in necks]
    curves = np.concatenate([curves for curves, _ in candidates])
    costs = np.concatenate([costs + index * LINING_BOTTOM_COST for index, (_, costs) in enumerate(candidates)])
    curve = curves[np.argmax(score_candidates(curves) - costs)]
    if is_outline_deep and score_neck_curves(curve[None], gradients)[0] < MIN_FRONT_EDGE_SCORE:
        return _trace_outline_opening(column_tops, shoulders)
    # Outerwear keeps its own collar, so it needs no drawn neckband.
    has_neckband = is_outerwear
    if neckline == Neckline.CREW and _is_pointed(curve) and np.ptp(curve[:, 1]) > MIN_V_DEPTH * np.ptp(curve[:, 0]):
        neckline = Neckline.V_NECK
    if neckline in ROUND_NECKLINES and not is_outerwear:
        min_y = max(outline_y + MIN_NECKBAND_DEPTH * unit, necks[:, 1, 1].min() - MAX_NECKBAND_RISE * unit)
        curve, has_neckband = _find_neckband(curve, min_y, unit, score_candidates)
    snap_share = NECKBAND_SNAP_SHARE if has_neckband and not is_outerwear else 1
    edge = snap_to_edges(curve, gradients, snap_share * unit)
    if neckline in COLLARLESS_NECKLINES:
        edge = enclose_lining_rim(edge, lining * cutout.alpha, unit)
    elif neckline == Neckline.HOOD:
        edge = enclose_lining_tip(edge, lining, unit)
    if neckline in (Neckline.V_NECK, Neckline.COLLAR) or np.ptp(edge[:, 1]) > MIN_LAPEL_DEPTH * unit:
        edge = sharpen_tip(edge, gradients)
    return NeckOpening(neckline, edge, has_neckband=has_neckband)


def _list_necks(cutout: Cutout, lining: Mask, neck: Points, neckline: Neckline, unit: float) -> Points:
    """Return the landmarks `neck`, and a copy that ends where the lining does if that is elsewhere: (count, 3, 2)."""
    if neckline in (Neckline.HOOD, Neckline.HIGH_NECK):
        return neck[None]
    bottom = locate_lining_bottom(cutout, lining, neck, unit)
    if bottom is None or compute_distance(bottom, neck[1]) < MAX_BOTTOM_DISAGREEMENT * unit:
        return neck[None]
    if neckline in COLLARLESS_NECKLINES:
        # Such a neckline is symmetric.
        bottom[0] = neck[::2, 0].mean()
    return np.array([neck, [neck[0], bottom, neck[2]]])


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
    edge = np.column_stack([columns, rows])
    return NeckOpening(Neckline.V_NECK if _is_pointed(edge) else Neckline.SCOOP, edge, shows_back=False)


def _is_pointed(edge: Points) -> bool:
    """A V fills half of its bounding box, and a U two thirds or more."""
    columns, rows = edge.T
    return bool((rows - rows.min()) @ np.gradient(columns) < MAX_V_FILL_SHARE * np.ptp(rows) * np.ptp(columns))
