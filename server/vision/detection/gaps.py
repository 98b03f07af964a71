"""Follows a plain backdrop up the narrow gaps beside sleeves and between legs. Colours are in 8-bit levels.

The network can be certain that such a gap is garment, above all beside a pattern that contains a similar colour.
"""

import numpy as np
from scipy.ndimage import label

from vision.arrays import Mask, RgbImage
from vision.detection.backdrop import NOISE_SIGMA_PIXELS, estimate_backdrop
from vision.detection.colour_evidence import sum_squares
from vision.layer import Box
from vision.raster import blur_image, dilate_mask, erode_mask, keep_seeded_components, open_mask

MAX_BACKDROP_DISTANCE = 9
SAMPLE_MARGIN_PIXELS = 3
# The shares of the background and of the garment that have the backdrop's colour.
MIN_BACKGROUND_SHARE = 0.6
MAX_GARMENT_SHARE = 0.05
MIN_RADIUS_PIXELS = 1.5
# Of the garment's area.
MIN_AREA_RATIO = 0.0008
EDGE_PIXELS = 1.5
# A highlight on pale fabric fades gradually, whereas a gap ends at an edge.
MIN_RIM_DISTANCE = 22
MIN_EDGE_SHARE = 0.7


def clear_gaps(image: RgbImage, alpha: Mask) -> Mask:
    """Return `alpha` without the upright strips of backdrop that adjoin the background."""
    mask = alpha > 0.5
    background = erode_mask(~mask, SAMPLE_MARGIN_PIXELS)
    if not background.any() or not mask.any():
        return alpha
    colours = blur_image(image, NOISE_SIGMA_PIXELS)
    distances = np.sqrt(sum_squares(colours - estimate_backdrop(colours, background)))
    is_backdrop = distances < MAX_BACKDROP_DISTANCE
    if is_backdrop[background].mean() < MIN_BACKGROUND_SHARE or is_backdrop[mask].mean() > MAX_GARMENT_SHARE:
        return alpha
    strips, count = label(keep_seeded_components(open_mask(is_backdrop, MIN_RADIUS_PIXELS), ~mask) & mask)
    is_large = np.bincount(strips[mask], minlength=count + 1)[1:] > MIN_AREA_RATIO * mask.sum()
    for strip in (strips == index + 1 for index in np.flatnonzero(is_large)):
        gap, (height, width) = dilate_mask(strip, EDGE_PIXELS), Box.from_mask(strip).shape
        rim_distances = distances[mask & dilate_mask(gap, EDGE_PIXELS) & ~gap]
        if height > width and (rim_distances > MIN_RIM_DISTANCE).sum() > MIN_EDGE_SHARE * rim_distances.size:
            alpha = alpha * (1 - blur_image(gap, NOISE_SIGMA_PIXELS))
    return alpha
