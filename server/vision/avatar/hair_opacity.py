"""Closed-form matting (Levin, Lischinski and Weiss, 2008). Colours are in 0..1."""

import numpy as np
from scipy import sparse
from scipy.sparse.linalg import splu

from vision.arrays import FloatArray, Mask
from vision.raster import dilate_mask

WINDOW_OFFSETS = np.argwhere(np.ones((3, 3))) - 1
# Colour differences below the square root of this variance are noise, and give no opacity.
NOISE_VARIANCE = 1e-5


def solve_opacity(photo: FloatArray, prior: Mask, prior_weight: float, is_free: np.ndarray) -> Mask:
    """Return the opacity that is closest to a linear function of colour in every 3x3 window.

    Pixels outside `is_free` keep `prior`, and the others are pulled towards it by `prior_weight`.
    """
    if not is_free.any():
        return prior
    free_indices = np.flatnonzero(is_free)
    laplacian = _build_laplacian(photo, dilate_mask(is_free, 1.5))[free_indices]
    system = laplacian[:, free_indices] + prior_weight * sparse.eye_array(len(free_indices))
    right_side = prior_weight * prior[is_free] - laplacian @ (prior * ~is_free).ravel()
    factors = splu(system.tocsc(), permc_spec="MMD_AT_PLUS_A", diag_pivot_thresh=0, options={"SymmetricMode": True})
    opacity = prior.copy()
    opacity[is_free] = np.clip(factors.solve(right_side), 0, 1)
    return opacity


def _build_laplacian(photo: FloatArray, is_window_centre: np.ndarray) -> sparse.csr_array:
    size = len(WINDOW_OFFSETS)
    centres = np.argwhere(is_window_centre[1:-1, 1:-1]) + 1
    indices = ((centres[:, None] + WINDOW_OFFSETS) @ (photo.shape[1], 1)).astype(np.int32)  # (windows, size)
    colours = photo.reshape(-1, 3)[indices].astype(np.float64)
    colours -= colours.mean(axis=1, keepdims=True)
    scatter = colours.swapaxes(1, 2) @ colours + size * NOISE_VARIANCE * np.eye(3)
    entries = np.eye(size) - 1 / size - colours @ np.linalg.inv(scatter) @ colours.swapaxes(1, 2)
    positions = (np.repeat(indices, size, axis=1).ravel(), np.tile(indices, size).ravel())
    return sparse.coo_array((entries.ravel(), positions), shape=(is_window_centre.size,) * 2).tocsr()
