"""Finds the neck opening, through which a photo shows the inner back collar and its label.

Lengths are in half chest widths.
"""

from collections.abc import Callable
from dataclasses import dataclass
from typing import NamedTuple

import numpy as np

from vision.arrays import FloatArray, Points
from vision.detection.garment_types import GarmentType
from vision.garment.attributes import Neckline
from vision.garment.cutout import Cutout
from vision.garment.lining import find_contrasting_pixels, measure_foreign_area
from vision.garment.neck_curves import (
    COLLAR_SEAM_RANGE,
    CURVE_OFFSETS,
    LAPEL_RANGE,
    OPEN_COLLAR_RANGE,
    SEARCH_RANGES,
    SearchRange,
    generate_curves,
    skew_curve,
)
from vision.garment.neck_types import measure_outline_height
from vision.garment.opening_edges import (
    compute_gradients,
    find_parallel_edge,
    score_neck_curves,
    sharpen_tip,
    snap_to_edges,
)
from vision.garment.outline import smooth_sequence
from vision.garment.shoulders import Shoulders
from vision.raster import sample_image

MIN_OUTLINE_DEPTH = 0.4
MAX_OPEN_COLLAR_HEIGHT = 0.42
MIN_LAPEL_DEPTH = 1.1
# Lapels with edges this strong win even over a stronger collar, which belongs to a shirt under them.
CERTAIN_LAPEL_STRENGTH = 0.52
BLAZER_LAPEL_BONUS = 0.3
LAPEL_PROBE_OFFSETS = (0.04, 0.14)
SKEW_COST = 0.3
OUTLINE_SMOOTHING_PIXELS = 5
MAX_OUTLINE_TRIM_PIXELS = 5
# Edge strength lost by a curve that leaves a foreign patch of LABEL_AREA or more on the front.
VISIBLE_LABEL_COST = 0.3
LABEL_AREA = 0.012
# A curve that is below the min_edge_strength of its range wins only if the neckline is overridden.
WEAK_EDGE_COST = 10
# An edge that is nearer to the outline than this belongs to the back of the neckband.
MIN_NECKBAND_DEPTH = 0.14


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


class Candidate(NamedTuple):
    neckline: Neckline
    curve: Points
    score: float


def find_neck_opening(
    cutout: Cutout, shoulders: Shoulders, necklines: list[Neckline], may_have_lapels: bool, may_be_open: bool
) -> NeckOpening:
    """Return the best-fitting opening among `necklines`. With `may_be_open`, a V can replace a high neck."""
    column_tops, unit = cutout.column_tops, shoulders.half_width
    if -measure_outline_height(cutout, shoulders, width_share=0.4) > MIN_OUTLINE_DEPTH:
        return _trace_outline_opening(column_tops, shoulders)

    gradients = compute_gradients(cutout)
    rows = np.arange(len(gradients), dtype=float)
    foreign_areas = measure_foreign_area(cutout, np.array([shoulders.centre_x, shoulders.neck_y]), unit, rows)
    label_costs = VISIBLE_LABEL_COST * np.minimum(foreign_areas / LABEL_AREA, 1)

    def score_candidates(curves: Points) -> FloatArray:
        # A label is as wide as the middle quarter of the curve.
        label_rows = curves[:, np.abs(CURVE_OFFSETS) < 0.25, 1].mean(axis=1)
        return score_neck_curves(curves, gradients) - np.interp(label_rows, rows, label_costs)

    def find_candidate(neckline: Neckline, search_range: SearchRange) -> Candidate:
        curves, costs = generate_curves(search_range, shoulders, column_tops)
        scores = score_candidates(curves) - costs
        curve = curves[scores.argmax()]
        is_weak = score_neck_curves(curve[None], gradients)[0] < search_range.min_edge_strength
        return Candidate(neckline, curve, scores.max() - WEAK_EDGE_COST * is_weak)

    candidates = [find_candidate(neckline, search) for neckline in necklines for search in SEARCH_RANGES[neckline]]
    may_be_open &= measure_outline_height(cutout, shoulders, width_share=0.7) < MAX_OPEN_COLLAR_HEIGHT
    if may_be_open and max(candidates, key=lambda candidate: candidate.score).neckline == Neckline.HIGH_NECK:
        # The seam inside the back of an open collar resembles the rim of a standing one, so the edge below decides.
        open_collar = find_candidate(Neckline.COLLAR, OPEN_COLLAR_RANGE)
        if open_collar.score > find_candidate(Neckline.HIGH_NECK, COLLAR_SEAM_RANGE).score:
            candidates = [open_collar]
    if may_have_lapels and Neckline.HOOD not in necklines:
        candidates.append(_fit_lapels(cutout, find_candidate(Neckline.COLLAR, LAPEL_RANGE), gradients, unit))
    neckline, curve, _ = max(candidates, key=lambda candidate: candidate.score)
    has_neckband = False
    if neckline in (Neckline.CREW, Neckline.SCOOP):
        curve, has_neckband = _find_neckband(cutout, curve, unit, score_candidates)
    edge = snap_to_edges(curve, gradients, unit)
    if neckline == Neckline.V_NECK or np.ptp(edge[:, 1]) > MIN_LAPEL_DEPTH * unit:
        edge = sharpen_tip(edge, gradients)
    return NeckOpening(neckline, edge, has_neckband=has_neckband)


def _find_neckband(
    cutout: Cutout, curve: Points, unit: float, score_candidates: Callable[[Points], FloatArray]
) -> tuple[Points, bool]:
    """Return the inner edge of the neckband that `curve` borders on either side, and whether there is one."""
    inner_edge = find_parallel_edge(curve, unit, score_candidates)
    if inner_edge is not None:
        bottom_x, bottom_y = inner_edge[len(inner_edge) // 2]
        if bottom_y - cutout.column_tops[int(bottom_x)] >= MIN_NECKBAND_DEPTH * unit:
            return inner_edge, True
    return curve, find_parallel_edge(curve, -unit, score_candidates) is not None


def _fit_lapels(cutout: Cutout, candidate: Candidate, gradients: FloatArray, unit: float) -> Candidate:
    """Move each side of the symmetric `candidate` to an edge that has the garment's own fabric outside it."""
    curves = skew_curve(candidate.curve, cutout.column_tops, unit)
    is_foreign = find_contrasting_pixels(cutout).astype(np.float32)
    outward = np.outer(np.sign(CURVE_OFFSETS), (unit, 0))
    foreign_shares = sum(
        sample_image(is_foreign, curves + offset * outward).mean(axis=1) for offset in LAPEL_PROBE_OFFSETS
    )
    skews = np.linalg.norm(curves - candidate.curve, axis=2).mean(axis=1) / unit
    strengths = score_neck_curves(curves, gradients)
    index = np.argmax(strengths - foreign_shares - SKEW_COST * skews)
    strength = strengths[index] + BLAZER_LAPEL_BONUS * cutout.compute_probability(GarmentType.BLAZER)
    is_certain = strength >= CERTAIN_LAPEL_STRENGTH and np.ptp(curves[index, :, 1]) > MIN_LAPEL_DEPTH * unit
    return Candidate(Neckline.COLLAR, curves[index], np.inf if is_certain else candidate.score)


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
