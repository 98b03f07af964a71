"""Widens a neck opening whose edge was found inside a coloured lining. Lengths are in half chest widths."""

import numpy as np
from scipy.ndimage import median_filter

from vision.arrays import FloatArray, Points
from vision.garment.cutout import Cutout
from vision.garment.outline import fill_above, smooth_sequence
from vision.geometry import normalize_vectors
from vision.raster import sample_image

RIM_OFFSETS = np.linspace(0, 0.16, 17)
FABRIC_OFFSETS = np.linspace(0.16, 0.3, 8)
# In log colour without its luminance. The shaded inside of the outer fabric is nearer.
MIN_CHROMA_DISTANCE = 0.15
# A rim along more of the edge is a contrasting neckband.
MAX_RIM_SHARE = 0.9
MEDIAN_SAMPLE_COUNT = 11
SMOOTHING_SAMPLES = 4


def remove_lining_rim(cutout: Cutout, edge: Points, unit: float) -> Points:
    """Move each point of `edge` outwards past the pixels that have the colour of the opening's inside."""
    is_inside = cutout.mask & (fill_above(edge, cutout.mask.shape) > 0.5)
    if not is_inside.any():
        return edge
    steps = unit * normalize_vectors(edge - edge[[0, -1]].mean(axis=0))
    rim_points, fabric_points = (edge + offsets[:, None, None] * steps for offsets in (RIM_OFFSETS, FABRIC_OFFSETS))
    rim, fabric = (_compute_chroma(sample_image(cutout.log_colour, points)) for points in (rim_points, fabric_points))
    lining_chroma = np.median(_compute_chroma(cutout.log_colour[is_inside]), axis=0)
    contrast = np.linalg.norm(np.median(fabric, axis=(0, 1)) - lining_chroma)
    is_lining = np.linalg.norm(rim - lining_chroma, axis=2) < contrast / 2
    is_lining &= sample_image(cutout.alpha, rim_points) > 0
    widths = median_filter(RIM_OFFSETS[is_lining.argmin(axis=0)], MEDIAN_SAMPLE_COUNT, mode="nearest")
    if contrast < MIN_CHROMA_DISTANCE or np.mean(widths > 0) > MAX_RIM_SHARE:
        return edge
    widened = edge + smooth_sequence(widths, SMOOTHING_SAMPLES)[:, None] * steps
    # An end that moved less than its neighbours would leave a hook of fabric.
    widened[:, 0].sort()
    return widened


def _compute_chroma(log_colours: FloatArray) -> FloatArray:
    return log_colours - log_colours.mean(axis=-1, keepdims=True)
