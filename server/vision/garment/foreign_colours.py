"""Measures how unlike the rest of a garment the colours in a region are, to find background that the cut-out kept."""

import numpy as np
from scipy.spatial.distance import cdist

from vision.arrays import FloatArray
from vision.garment.cutout import Cutout
from vision.raster import resize_image

STRIDE = 3
FABRIC_SAMPLE_COUNT = 400
# Fabric in a crease changes its hue by up to this much per loss of log brightness.
SHADOW_TOLERANCE = 0.08
# The distance is that in log colour from the fabric's NEIGHBOUR_RANK-th nearest sample.
NEIGHBOUR_RANK = 2


def measure_colour_distances(cutout: Cutout, region: np.ndarray) -> FloatArray:
    """Return how far each pixel of `region` is from the other pixels' colours, in hue or by being brighter."""
    cells = np.s_[::STRIDE, ::STRIDE]
    log_colour, mask, is_inside = cutout.log_colour[cells], cutout.mask[cells], region[cells]
    colours, fabric = log_colour[mask & is_inside], log_colour[mask & ~is_inside]
    samples = fabric[np.linspace(0, len(fabric) - 1, FABRIC_SAMPLE_COUNT).astype(int)]
    brightness, sample_brightness = colours.mean(axis=1, keepdims=True), samples.mean(axis=1, keepdims=True)
    gains = brightness - sample_brightness.T
    pairs = cdist(colours - brightness, samples - sample_brightness) + np.maximum(gains, SHADOW_TOLERANCE * gains)
    distances = np.zeros(mask.shape, np.float32)
    distances[mask & is_inside] = np.partition(pairs, NEIGHBOUR_RANK)[:, NEIGHBOUR_RANK]
    return resize_image(distances, region.shape)
