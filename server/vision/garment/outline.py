"""Measurements of boolean masks and polylines."""

import cv2
import numpy as np
from numpy.typing import ArrayLike
from scipy.ndimage import gaussian_filter1d

from vision.arrays import FloatArray, Mask, Points
from vision.geometry import EPSILON, interpolate_points, normalize_vectors
from vision.raster import fill_polygon


def find_row_extents(mask: np.ndarray) -> FloatArray:
    """Return the first and last set column of each row, (height, 2). Empty rows are interpolated."""
    rows = np.flatnonzero(mask.any(axis=1))
    extents = np.stack([mask[rows].argmax(axis=1), mask.shape[1] - 1 - mask[rows, ::-1].argmax(axis=1)], axis=1)
    return interpolate_points(np.arange(len(mask)), rows, extents)


def find_column_extents(mask: np.ndarray) -> FloatArray:
    """Return the first and last set row of each column, (width, 2)."""
    return find_row_extents(mask.T)


def measure_principal_axis(mask: np.ndarray) -> tuple[float, float]:
    """Return the long axis's anticlockwise tilt from vertical in degrees, and its length per width."""
    variances, axes = np.linalg.eigh(np.cov(np.nonzero(mask)))
    downward, rightward = axes[:, 1] * np.copysign(1, axes[0, 1])
    return float(np.degrees(np.arctan2(rightward, downward))), float(np.sqrt(variances[1] / max(variances[0], EPSILON)))


def trace_contour(mask: np.ndarray) -> Points:
    """Return the largest outer contour, anticlockwise on the screen: from the top, down the left side."""
    contours, _ = cv2.findContours(mask.astype(np.uint8), cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_NONE)
    return max(contours, key=cv2.contourArea)[:, 0].astype(float)


def find_nearest_index(points: Points, target: Points) -> int:
    return int(np.linalg.norm(points - target, axis=1).argmin())


def measure_turns(contour: Points, scale: int) -> FloatArray:
    """Return how sharply `contour` turns within `scale` points: up to 1 at a tip, and down to -1 in a notch."""
    backward, forward = (normalize_vectors(np.roll(contour, shift, axis=0) - contour) for shift in (scale, -scale))
    signs = np.where(backward[:, 0] * forward[:, 1] > backward[:, 1] * forward[:, 0], 1, -1)
    return signs * np.linalg.norm(backward + forward, axis=1) / 2


def compute_arc_lengths(polyline: Points) -> FloatArray:
    return np.concatenate([[0], np.cumsum(np.linalg.norm(np.diff(polyline, axis=0), axis=1))])


def compute_arc_fractions(polyline: Points) -> FloatArray:
    lengths = compute_arc_lengths(polyline)
    return lengths / max(lengths[-1], EPSILON)


def sample_polyline(polyline: Points, fractions: ArrayLike) -> Points:
    """Return the points at `fractions` of the polyline's length."""
    return interpolate_points(fractions, compute_arc_fractions(polyline), polyline)


def smooth_sequence(values: FloatArray, sigma: float) -> FloatArray:
    """Smooth along the first axis, keeping both ends and their slopes. `sigma` is in samples."""
    margin = int(np.ceil(4 * sigma))
    padding = [(margin, margin)] + [(0, 0)] * (values.ndim - 1)
    padded = np.pad(values.astype(float), padding, mode="reflect", reflect_type="odd")
    return gaussian_filter1d(padded, sigma, axis=0)[margin:-margin]


def fill_between(edges: Points, shape: tuple[int, ...]) -> Mask:
    """Rasterise the band between two `edges`, (2, n, 2), that run in the same direction."""
    return fill_polygon(np.vstack([edges[0], edges[1, ::-1]]), shape)


def fill_above(curve: Points, shape: tuple[int, ...]) -> Mask:
    """Rasterise the area between `curve` and the top of the image."""
    return fill_polygon(np.vstack([[curve[0, 0], 0], curve, [curve[-1, 0], 0]]), shape)


def create_edges(columns: FloatArray, rows: FloatArray) -> Points:
    """Turn the left and right x, (n, 2), on each of `rows` into two polylines, (2, n, 2)."""
    return np.stack([np.column_stack([side_columns, rows]) for side_columns in columns.T])


def mirror_points(points: Points, width: int) -> Points:
    """Return the coordinates of `points` after an image of `width` columns is flipped horizontally."""
    return points * (-1, 1) + (width - 1, 0)
