"""Removes the inside of the back waistband, which shows above the front when a garment is not worn."""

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


def remove_back_waistband(cutout: Cutout) -> Cutout:
    contour = trace_contour(cutout.mask)
    left, right = contour[np.argmax(contour @ WAIST_CORNER_DIRECTIONS.T, axis=0)]
    drops = compute_distance(left, right) * np.outer(FRONT_DIPS, 1 - CURVE_OFFSETS**2)
    curves = np.linspace(left, right, len(CURVE_OFFSETS)) + drops[..., None] * (0, 1)
    scores = score_curves(curves, compute_gradients(cutout))
    front_edge = curves[scores.argmax() if scores.max() >= MIN_EDGE_SCORE else 0]
    return Cutout(cutout.colour, cutout.alpha * (1 - fill_above(front_edge, cutout.mask.shape)))
