"""Removes what shows above the front of a waistband that is not worn: its back, and a clip hanger."""

import numpy as np

from vision.garment.cutout import Cutout
from vision.garment.opening_edges import compute_gradients, score_curves
from vision.garment.outline import fill_above, trace_contour
from vision.geometry import compute_distance

# The corners of the waist are the outline's furthest points in these directions.
WAIST_CORNER_DIRECTIONS = np.array([[-0.7, -1], [0.7, -1]])
# How far the front may dip below the line between the corners, per waist width.
FRONT_DIPS = np.linspace(0.01, 0.085, 16)
CURVE_OFFSETS = np.linspace(-1, 1, 41)
MIN_EDGE_SCORE = 0.4
# A hanger's bar ends within this depth, per waist width. On the row below it, only the clips are not background.
MAX_HANGER_DEPTH = 0.3
MAX_CLIP_WIDTH_SHARE = 0.7


def remove_back_waistband(cutout: Cutout) -> Cutout:
    cutout = _remove_clip_hanger(cutout)
    contour = trace_contour(cutout.mask)
    left, right = contour[np.argmax(contour @ WAIST_CORNER_DIRECTIONS.T, axis=0)]
    drops = compute_distance(left, right) * np.outer(FRONT_DIPS, 1 - CURVE_OFFSETS**2)
    curves = np.linspace(left, right, len(CURVE_OFFSETS)) + drops[..., None] * (0, 1)
    scores = score_curves(curves, compute_gradients(cutout))
    front_edge = curves[scores.argmax() if scores.max() >= MIN_EDGE_SCORE else 0]
    return Cutout(cutout.colour, cutout.alpha * (1 - fill_above(front_edge, cutout.mask.shape)))


def _remove_clip_hanger(cutout: Cutout) -> Cutout:
    """Remove the rows down to the last one on which the background shows below a bar."""
    top, (height, _) = cutout.bounds.top, cutout.bounds.shape
    waist_width = np.median(np.ptp(cutout.row_extents[top : top + height // 3], axis=1))
    mask = cutout.mask[: top + int(MAX_HANGER_DEPTH * min(waist_width, height))]
    is_gap = ~mask & np.logical_or.accumulate(mask) & mask[-1]
    gap_rows = np.flatnonzero(is_gap.sum(axis=1) > (1 - MAX_CLIP_WIDTH_SHARE) * waist_width)
    return Cutout(cutout.colour, cutout.alpha * (np.arange(len(cutout.alpha)) > gap_rows.max(initial=0))[:, None])
