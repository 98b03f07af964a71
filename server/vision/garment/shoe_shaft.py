"""Fits the shaft of a boot that is seen from the side to the standard leg. Lengths are in shoe lengths."""

import numpy as np

from vision.garment.outline import find_row_extents, smooth_sequence
from vision.garment.shoe_model import COLLAR_RADIUS, PIXELS_PER_LENGTH, compute_coordinates
from vision.geometry import EPSILON
from vision.layer import Layer
from vision.raster import sample_image, smoothstep

MIN_COLLAR_WIDTH = 0.18
SHAFT_SMOOTHING_ROW_COUNT = 12
SHAFT_FITTING_RANGE = (-0.25, -0.05)  # heights above the ankle


def fit_shaft(layer: Layer, ankle_height: float) -> Layer:
    """Stretch each row of a boot's shaft, which may lean or narrow, so that it encloses the leg."""
    offsets, heights = compute_coordinates(layer.box)
    is_shoe = layer.alpha >= 0.5
    extents = (layer.box.left + find_row_extents(is_shoe)) / PIXELS_PER_LENGTH
    # The top rows hold only a tongue or a pull tab.
    collar_row = int(np.argmax(is_shoe.sum(axis=1) > MIN_COLLAR_WIDTH * PIXELS_PER_LENGTH)) + SHAFT_SMOOTHING_ROW_COUNT
    extents[:collar_row] = extents[min(collar_row, len(extents) - 1)]
    backs, fronts = smooth_sequence(extents, SHAFT_SMOOTHING_ROW_COUNT).T[..., None]
    shares = smoothstep(*SHAFT_FITTING_RANGE, heights - ankle_height)
    new_backs = backs - shares * np.maximum(backs + COLLAR_RADIUS, 0)
    new_fronts = fronts + shares * np.maximum(COLLAR_RADIUS - fronts, 0)
    sources = backs + (offsets - new_backs) * (fronts - backs + EPSILON) / (new_fronts - new_backs + EPSILON)
    points = PIXELS_PER_LENGTH * np.dstack(np.broadcast_arrays(sources, -heights)) - layer.box.origin
    return Layer(sample_image(layer.pixels, points), layer.box)
