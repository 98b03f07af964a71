"""Tells a buttoned placket from a gap between the fronts. Lengths are in half chest widths.

The interior network can take a placket that lies between contrasting trims for lining.
"""

import numpy as np
from scipy.signal import find_peaks

from vision.arrays import FloatArray, Mask, Points
from vision.garment.cutout import Cutout
from vision.raster import blur_image, sample_image

MAX_PLACKET_WIDTH = 0.32
# Where a button's centre can lie, from the middle of the placket and per its width.
BUTTON_OFFSETS = np.linspace(-0.35, 0.35, 15)
BUTTON_RADII = (0.025, 0.037, 0.055)
MIN_BUTTON_DISTANCE = 0.15
MIN_BUTTON_COUNT = 3
RING_RADIUS_RATIO = 1.5
RING_ANGLES = np.linspace(0, 2 * np.pi, 12, endpoint=False)
# Unlike a fold or a spot in a pattern, a button has even fabric around it, so the ring's range counts against it.
RING_RANGE_COST = 0.6
MIN_LOG_CONTRAST = 0.1
# A patch with a higher probability is a label or a spot in the lining.
MAX_LINING_PROBABILITY = 0.7


def is_buttoned_placket(cutout: Cutout, lining: Mask, edges: FloatArray, unit: float) -> bool:
    """Return whether `edges`, the x of both sides of a gap on each row, enclose a column of buttons."""
    widths = np.ptp(edges, axis=1, keepdims=True)
    columns = edges.mean(axis=1, keepdims=True) + widths * BUTTON_OFFSETS
    grid = np.dstack(np.broadcast_arrays(columns, np.arange(len(edges))[:, None]))
    contrasts = np.max([_measure_contrast(cutout, grid, radius * unit) for radius in BUTTON_RADII], axis=0)
    is_front = (sample_image(cutout.alpha, grid) > 0.5) & (sample_image(lining, grid) < MAX_LINING_PROBABILITY)
    is_narrow = (widths > 2 * BUTTON_RADII[0] * unit) & (widths < MAX_PLACKET_WIDTH * unit)
    row_contrasts = (contrasts * is_front * is_narrow).max(axis=1)
    button_rows, _ = find_peaks(row_contrasts, height=MIN_LOG_CONTRAST, distance=MIN_BUTTON_DISTANCE * unit)
    return len(button_rows) >= MIN_BUTTON_COUNT


def _measure_contrast(cutout: Cutout, grid: Points, radius: float) -> FloatArray:
    """Return by how much a disc at each point of `grid` is darker or brighter than its ring, in the best channel."""
    log_colour = blur_image(cutout.log_colour, radius / 3)
    offsets = RING_RADIUS_RATIO * radius * np.column_stack([np.cos(RING_ANGLES), np.sin(RING_ANGLES)])
    ring = np.array([sample_image(log_colour, grid + offset) for offset in offsets])
    centres, darkest, brightest = sample_image(log_colour, grid), ring.min(axis=0), ring.max(axis=0)
    contrasts = np.maximum(darkest - centres, centres - brightest) - RING_RANGE_COST * (brightest - darkest)
    return np.asarray(contrasts.max(axis=2))
