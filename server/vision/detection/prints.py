"""Recovery of pale fabric beside a bold print, on a pale background. Colours are in 8-bit levels.

The network takes the print's strong edge for the outline, and the print keeps the contrast from being stretched.
So it sees the photo again with the print painted over.
"""

from collections.abc import Callable

import numpy as np

from vision.arrays import FloatArray, RgbImage
from vision.raster import dilate_mask, erode_mask, fill_convex_hull, fill_unknown, open_mask, resize_image

MIN_BACKGROUND_BRIGHTNESS = 170
# Brightness relative to the background.
MIN_PALE_GAIN = 0.8
MAX_PRINT_GAIN = 0.7
# The shade in a fold is lighter or thinner.
MAX_BOLD_GAIN = 0.55
MIN_BOLD_RADIUS_PIXELS = 2
# Of the garment's area.
MIN_PALE_SHARE = 0.6
MIN_PRINT_SHARE = 0.02
EDGE_PIXELS = 2
# The print misleads the network within this distance.
PRINT_REACH_PIXELS = 40


def add_fabric_beside_prints(
    image: RgbImage, mask_logits: FloatArray, predict_logits: Callable[[RgbImage], FloatArray]
) -> FloatArray:
    """Return `mask_logits`, raised near a print to those that `predict_logits` gives without it."""
    logits = resize_image(mask_logits, image.shape)
    mask, brightness = logits > 0, image.mean(axis=2)
    if mask.all() or (background_brightness := np.median(brightness[~mask])) < MIN_BACKGROUND_BRIGHTNESS:
        return mask_logits
    is_pale = mask & (brightness > MIN_PALE_GAIN * background_brightness)
    is_print = mask & (brightness < MAX_PRINT_GAIN * background_brightness)
    bold_print = open_mask(mask & (brightness < MAX_BOLD_GAIN * background_brightness), MIN_BOLD_RADIUS_PIXELS)
    if is_pale.sum() <= MIN_PALE_SHARE * mask.sum() or bold_print.sum() < MIN_PRINT_SHARE * mask.sum():
        return mask_logits
    is_painted = dilate_mask(is_print, EDGE_PIXELS)
    fabric = fill_unknown(image.astype(np.float32), erode_mask(is_pale & ~is_painted, EDGE_PIXELS))
    plain_logits = predict_logits(np.where(is_painted[..., None], fabric, image).astype(np.uint8))
    is_near = dilate_mask(bold_print, PRINT_REACH_PIXELS) & fill_convex_hull(mask)
    return np.where(is_near, np.maximum(logits, resize_image(plain_logits, image.shape)), logits)
