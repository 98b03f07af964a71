"""Measures and smooths outlines row by row."""

import numpy as np

from vision.arrays import FloatArray


def find_central_runs(mask: np.ndarray, max_gap: float) -> FloatArray:
    """Return each row's run of true pixels nearest to the middle column, as (left, right) offsets from that column.

    A row with no true pixel within `max_gap` of the middle gives NaN.
    """
    middle = mask.shape[1] // 2
    edges = np.full((len(mask), 2), np.nan)
    for index, row in enumerate(mask):
        runs = np.flatnonzero(np.diff(row, prepend=False, append=False)).reshape(-1, 2) - middle - 0.5
        gaps = np.maximum(runs[:, 0], -runs[:, 1])
        if len(runs) and gaps.min() <= max_gap:
            edges[index] = runs[gaps.argmin()]
    return edges


def fit_smooth_curve(values: FloatArray, weights: FloatArray, stiffness: float) -> FloatArray:
    """Whittaker smoother: weighted least squares with a penalty of `stiffness` on second differences."""
    second_differences = np.diff(np.eye(len(values)), 2, axis=0)
    return np.linalg.solve(np.diag(weights) + stiffness * second_differences.T @ second_differences, weights * values)
