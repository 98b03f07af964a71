"""Traces the dark line where two parts of a garment touch, such as a sleeve and the body."""

import cv2
import numpy as np

from vision.arrays import FloatArray, Points
from vision.garment.cutout import Cutout
from vision.garment.outline import smooth_sequence
from vision.raster import blur_image

CREASE_WIDTH_PIXELS = 15
# Depth in log luminance at which a crease has half of its full strength.
HALF_STRENGTH_DEPTH = 0.12
SIDESTEP_COST = 0.08
DEVIATION_COST = 0.1
PATH_SMOOTHING_ROWS = 4


def compute_line_strength(log_luminance: FloatArray) -> FloatArray:
    """Return how much each pixel looks like a dark, near-vertical line, in 0..1."""
    luminance = cv2.GaussianBlur(log_luminance, (0, 0), sigmaX=1, sigmaY=3)
    kernel = np.ones((1, CREASE_WIDTH_PIXELS), np.uint8)
    depth = cv2.morphologyEx(luminance, cv2.MORPH_BLACKHAT, kernel)
    # Stripes and ribs are dark lines too, so a crease has to stand out from its surroundings.
    return depth / (depth + HALF_STRENGTH_DEPTH + blur_image(depth, CREASE_WIDTH_PIXELS))


def compute_crease_strength(cutout: Cutout) -> FloatArray:
    """Like `compute_line_strength`, but a narrow gap in the cut-out has strength 1."""
    columns = np.arange(cutout.width)
    is_gap = (columns > cutout.row_extents[:, :1]) & (columns < cutout.row_extents[:, 1:])
    return np.where(cutout.mask, compute_line_strength(cutout.log_luminance), is_gap)


def trace_crease(strength: FloatArray, start: Points, end: Points, tolerances: FloatArray) -> tuple[Points, float]:
    """Return the strongest path down from the row of `start` to that of `end`, and its mean strength.

    `tolerances` gives the acceptable distance in pixels from the straight line, at equal steps along it.
    """
    rows = np.arange(int(start[1]), max(int(end[1]), int(start[1]) + 1) + 1)
    fractions = np.linspace(0, 1, len(rows))
    columns = np.arange(strength.shape[1])
    row_tolerances = np.interp(fractions, np.linspace(0, 1, len(tolerances)), tolerances)
    deviations = (columns - (start[0] + fractions * (end[0] - start[0]))[:, None]) / row_tolerances[:, None]
    path = find_cheapest_path(DEVIATION_COST * (deviations**2 + deviations**4) - strength[rows])
    return smooth_sequence(np.column_stack([path, rows]), PATH_SMOOTHING_ROWS), float(strength[rows, path].mean())


def find_cheapest_path(costs: FloatArray) -> np.ndarray:
    """Return one column per row; consecutive columns differ by at most one."""
    step_costs = np.array([SIDESTEP_COST, 0, SIDESTEP_COST])
    totals = np.pad(costs, ((0, 0), (1, 1)), constant_values=np.inf)
    for row in range(1, len(totals)):
        previous = totals[row - 1]
        totals[row, 1:-1] += np.minimum(previous[1:-1], np.minimum(previous[:-2], previous[2:]) + SIDESTEP_COST)
    path = [int(totals[-1].argmin())]
    for row_totals in totals[-2::-1]:
        column = path[-1]
        path.append(column - 1 + int((row_totals[column - 1 : column + 2] + step_costs).argmin()))
    return np.array(path[::-1]) - 1
