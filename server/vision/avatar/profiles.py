"""Measures and smooths outlines row by row."""

import numpy as np

from vision.arrays import FloatArray


def find_central_runs(mask: np.ndarray, max_gap: float) -> FloatArray:
    """Return each row's run of true pixels nearest to the middle column, as (left, right) offsets from that column.

    A row with no true pixel within `max_gap` of the middle gives NaN.
    """
    offsets = np.arange(mask.shape[1]) - mask.shape[1] // 2
    distances = np.where(mask, np.abs(offsets), np.inf)
    nearest = offsets[distances.argmin(axis=1), None]
    left = np.where(~mask & (offsets < nearest), offsets, offsets[0] - 1).max(axis=1) + 0.5
    right = np.where(~mask & (offsets > nearest), offsets, offsets[-1] + 1).min(axis=1) - 0.5
    return np.where(distances.min(axis=1, keepdims=True) <= max_gap, np.column_stack([left, right]), np.nan)


def fit_smooth_curve(values: FloatArray, weights: FloatArray, stiffness: float) -> FloatArray:
    """Whittaker smoother: weighted least squares with a penalty of `stiffness` on second differences."""
    second_differences = np.diff(np.eye(len(values)), 2, axis=0)
    return np.linalg.solve(np.diag(weights) + stiffness * second_differences.T @ second_differences, weights * values)
