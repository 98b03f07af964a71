"""Evens out the light on two sleeves, of which one lay in shade, in sunlight or in coloured light."""

import numpy as np

from vision.arrays import FloatArray
from vision.garment.cutout import LUMINANCE_OFFSET, Cutout
from vision.raster import blur_image, dilate_mask

# In log colour. A smaller shift does not show, and a larger or more colourful one is another fabric.
MIN_SHIFT = 0.06
MAX_SHIFT = 0.6
MAX_CHANNEL_SPREAD = 0.2
# The correction fades out over the front, which shares the sleeve's light near their seam.
FADE_PIXELS = 14
SAMPLE_STRIDE = 7
QUARTILE_PERCENTILES = (25, 50, 75)


def match_sleeve_light(cutout: Cutout, sleeve_regions: list[np.ndarray]) -> Cutout:
    """Remove from each sleeve the shift in colour that separates it from both the other sleeve and the front."""
    is_front = cutout.mask & ~sleeve_regions[0] & ~sleeve_regions[1]
    front_quartiles, *sleeve_quartiles = (
        np.percentile(cutout.log_colour[region][::SAMPLE_STRIDE], QUARTILE_PERCENTILES, axis=0)
        for region in (is_front, *sleeve_regions)
    )
    for side, region in enumerate(sleeve_regions):
        differences = sleeve_quartiles[side] - np.stack([front_quartiles, sleeve_quartiles[1 - side]])
        brightness = differences.mean(axis=2, keepdims=True)
        shift = _find_common_shift(brightness) + _find_common_shift(differences - brightness)
        if MIN_SHIFT < np.abs(shift).max() < MAX_SHIFT and np.ptp(shift) < MAX_CHANNEL_SPREAD:
            colour = (cutout.colour + LUMINANCE_OFFSET) * np.exp(-shift) - LUMINANCE_OFFSET
            cutout = cutout.blend_colour(colour, blur_image(dilate_mask(region, FADE_PIXELS), FADE_PIXELS))
    return cutout


def _find_common_shift(differences: FloatArray) -> FloatArray:
    """Return the part of each channel that all `differences` share. Light shifts all quartiles; a print does not."""
    return np.asarray(np.clip(0, differences.min(axis=(0, 1)), differences.max(axis=(0, 1))), np.float32)
