"""Reads the outline of a photographed garment row by row. Masks cover the canvas; distances are in pixels."""

import numpy as np
from scipy.ndimage import gaussian_filter1d, median_filter

from vision.arrays import FloatArray
from vision.body.shape import OUTWARD_SIGNS, BodyShape
from vision.layer import CANVAS_HEIGHT, CANVAS_WIDTH
from vision.raster import dilate_mask, erode_mask, keep_seeded_components

# Each layer continues this far under its neighbours, so that no seam opens between them.
OVERLAP = 3.0
# An arm's shadow on the clothes has to go when the arm moves.
ARM_SHADOW_REACH = 8.0
EASE_WINDOW = 21
# An edge further inside the body than this is a hem or a parsing error, not the garment's side.
MIN_EASE = -8.0
SLIVER_RADIUS = 3.0


def select_rows(top: float = 0, bottom: float = CANVAS_HEIGHT) -> np.ndarray:
    rows = np.arange(CANVAS_HEIGHT)[:, None]
    return (rows >= top) & (rows < bottom)


def select_body_width(shape: BodyShape, ease: float | FloatArray = 0) -> np.ndarray:
    """Return the pixels between the body's edges, each moved outwards by `ease`."""
    edges = shape.row_edges + np.multiply(ease, OUTWARD_SIGNS)
    columns = np.arange(CANVAS_WIDTH)
    return (columns >= edges[:, :1]) & (columns <= edges[:, 1:])


def find_row_range(garment: np.ndarray, default_row: float) -> tuple[int, int]:
    """Return the first and last row at which `garment` has a third of its usual width."""
    widths = garment.sum(axis=1)
    if not widths.any():
        return round(default_row), round(default_row)
    rows = np.flatnonzero(widths > np.median(widths[widths > 0]) / 3)
    return int(rows[0]), int(rows[-1])


def estimate_ease(garment: np.ndarray, occluder: np.ndarray, shape: BodyShape) -> FloatArray:
    """Return how far `garment` extends beyond each side of the body per row, interpolated behind `occluder`."""
    rows = np.arange(CANVAS_HEIGHT)
    edges = np.column_stack([garment.argmax(axis=1), CANVAS_WIDTH - 1 - garment[:, ::-1].argmax(axis=1)])
    measured = (edges - shape.row_edges) * OUTWARD_SIGNS
    is_seen = (
        garment.any(axis=1, keepdims=True) & ~dilate_mask(occluder, 2)[rows[:, None], edges] & (measured > MIN_EASE)
    )
    # Where the top of the garment is hidden, it is taken to fit closely.
    first_row = garment.any(axis=1).argmax()
    measured[first_row], is_seen[first_row] = 0, True
    sides = [
        np.interp(rows, rows[is_side_seen], median_filter(side_ease[is_side_seen], EASE_WINDOW, mode="nearest"))
        for side_ease, is_side_seen in zip(measured.T, is_seen.T, strict=True)
    ]
    return np.asarray(gaussian_filter1d(np.column_stack(sides), 3, axis=0))


def remove_slivers(mask: np.ndarray, body: np.ndarray) -> np.ndarray:
    """Keep the solid parts of `mask` that touch `body`."""
    return mask & dilate_mask(keep_seeded_components(erode_mask(mask, SLIVER_RADIUS), body), SLIVER_RADIUS + 2)


def select_sleeve_seams(sleeves: tuple[np.ndarray, ...], cloth: np.ndarray) -> np.ndarray:
    """Return the shadowed strip between `cloth` and a sleeve that touches it, and a little of the sleeve."""
    reach = ARM_SHADOW_REACH / 2 + OVERLAP
    return dilate_mask(cloth, reach) & dilate_mask(sleeves[0] | sleeves[1], reach)
