"""Snaps the network's coarse mask of a shoe's lining and footbed to the colours of the photo."""

import numpy as np
from scipy.ndimage import gaussian_filter
from scipy.special import expit, logit

from vision.arrays import FloatArray, Mask
from vision.garment.cutout import Cutout
from vision.garment.shoe_network import ShoeStyle
from vision.raster import blur_image, keep_seeded_components, smoothstep

HISTOGRAM_SHAPE = (16, 16, 16)
HISTOGRAM_BLUR_BINS = 0.6
MIN_COLOUR_DENSITY = 1e-5
MAX_COLOUR_LOGIT = 2.5
# Above MAX_COLOUR_LOGIT, so that laces in the colour of the lining stay.
MAX_NETWORK_LOGIT = 3.2
# The network does not resolve the gaps between thin straps, so there the colours decide.
MAX_SANDAL_NETWORK_LOGIT = 1.6
MIN_CORE_PROBABILITY = 0.6
EDGE_BLUR_PIXELS = 1.3


def find_opening(cutout: Cutout, probabilities: Mask, style: ShoeStyle) -> Mask:
    is_sandal = style == ShoeStyle.SANDAL
    max_logit = MAX_SANDAL_NETWORK_LOGIT if is_sandal else MAX_NETWORK_LOGIT
    logits = np.clip(logit(probabilities), -max_logit, max_logit) + _compute_colour_logits(cutout, probabilities)
    is_opening = (blur_image(expit(logits), EDGE_BLUR_PIXELS) > 0.5) & cutout.mask
    if not is_sandal:
        is_opening = keep_seeded_components(is_opening, probabilities > MIN_CORE_PROBABILITY)
    return smoothstep(0.2, 0.6, blur_image(is_opening, EDGE_BLUR_PIXELS))


def _compute_colour_logits(cutout: Cutout, probabilities: Mask) -> FloatArray:
    """Return the log ratio of how common each pixel's colour is in the opening and in the rest of the shoe."""
    levels = np.moveaxis(cutout.colour * HISTOGRAM_SHAPE, -1, 0).astype(int)
    bins = np.ravel_multi_index(tuple(levels), HISTOGRAM_SHAPE, mode="clip")
    opening, upper = (_estimate_density(bins, cutout.alpha * each**2) for each in (probabilities, 1 - probabilities))
    return np.clip(np.log(opening / upper), -MAX_COLOUR_LOGIT, MAX_COLOUR_LOGIT)[bins]


def _estimate_density(bins: np.ndarray, weights: FloatArray) -> FloatArray:
    counts = np.bincount(bins.ravel(), weights.ravel(), np.prod(HISTOGRAM_SHAPE)).reshape(HISTOGRAM_SHAPE)
    return gaussian_filter(counts / (counts.sum() + 1), HISTOGRAM_BLUR_BINS).ravel() + MIN_COLOUR_DENSITY
