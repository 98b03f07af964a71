"""Recovery of the pale sole of a dark shoe on a pale background. Colours are in 8-bit levels.

The network ends such a shoe at the stronger edge above its sole, yet finds the whole of a shoe that is all pale.
So it sees the photo again with the upper lightened.
"""

from collections.abc import Callable

import numpy as np
from scipy.ndimage import label, maximum_filter

from vision.arrays import FloatArray, RgbImage
from vision.detection.matting import estimate_mask
from vision.raster import blur_image, close_mask, dilate_mask, fill_convex_hull, open_mask, resize_image

SURROUNDING_WIDTH_PIXELS = 12
PALE_PERCENTILE = 85
# Brightness relative to the pale surroundings.
MAX_DARK_GAIN = 0.72
LIGHTENED_GAIN = 0.96
# The change of that gain per deviation of the upper's brightness.
SHADING_GAIN = 0.03
SHADING_RANGE = (-2.5, 1)
MIN_DARK_SHARE = 0.3
EDGE_PIXELS = 1.5
MIN_RADIUS_PIXELS = 2
JOINT_RADIUS_PIXELS = 5
# The network can lose a stretch of the sole.
CLOSING_RADIUS_PIXELS = 25
# Of the shoe's area.
MIN_ADDED_SHARE = 0.01
MIN_MEAN_LOGIT = 1.4
MIN_COVERED_SHARE = 0.7
# Per pixel. Background that the network takes for a sole has no edge on its far side.
MIN_RIM_GRADIENT = 6
SOLE_LOGIT = 8.0


def add_pale_soles(
    image: RgbImage, mask_logits: FloatArray, predict_logits: Callable[[RgbImage], FloatArray]
) -> FloatArray:
    """Return `mask_logits`, raised on each sole that `predict_logits` finds under a lightened upper."""
    mask = resize_image(estimate_mask(image, mask_logits), image.shape) > 0.5
    surroundings = dilate_mask(mask, SURROUNDING_WIDTH_PIXELS) & ~mask
    if not mask.any() or not surroundings.any():
        return mask_logits
    brightness = image.mean(axis=2, dtype=np.float32)
    is_palest = surroundings & (brightness >= np.percentile(brightness[surroundings], PALE_PERCENTILE))
    pale_colour = image[is_palest].mean(axis=0)
    is_pale = brightness >= MAX_DARK_GAIN * pale_colour.mean()
    upper = mask & ~is_pale
    if upper.sum() < MIN_DARK_SHARE * mask.sum():
        return mask_logits

    logits = resize_image(predict_logits(_lighten_upper(image, upper, pale_colour)), image.shape)
    parts, count = label(open_mask((logits > 0) & is_pale, MIN_RADIUS_PIXELS))
    soles = np.zeros_like(mask)
    for part in (parts == index + 1 for index in range(count)):
        is_missing = (part & ~mask).sum() > MIN_ADDED_SHARE * mask.sum()
        if is_missing and logits[part].mean() > MIN_MEAN_LOGIT and _is_sole(part, upper, brightness):
            soles |= part
    if not soles.any():
        return mask_logits
    is_between = close_mask(soles | mask, CLOSING_RADIUS_PIXELS) & fill_convex_hull(soles | mask)
    soles |= is_between & is_pale & dilate_mask(soles, CLOSING_RADIUS_PIXELS)
    soles = close_mask(soles | upper, JOINT_RADIUS_PIXELS) & dilate_mask(soles, JOINT_RADIUS_PIXELS)
    return np.where(soles, np.float32(SOLE_LOGIT), resize_image(mask_logits, image.shape))


def _lighten_upper(image: RgbImage, upper: np.ndarray, pale_colour: FloatArray) -> RgbImage:
    brightness = image.mean(axis=2)
    shading = (brightness - np.median(brightness[upper])) / (brightness[upper].std() + 1)
    lightened = pale_colour * (LIGHTENED_GAIN + SHADING_GAIN * shading.clip(*SHADING_RANGE)[..., None])
    weights = blur_image(dilate_mask(upper, EDGE_PIXELS), EDGE_PIXELS / 2)[..., None]
    return (image + weights * np.maximum(lightened - image, 0)).astype(np.uint8)


def _is_sole(part: np.ndarray, upper: np.ndarray, brightness: FloatArray) -> bool:
    """A sole lies below the upper, and an edge parts it from the floor."""
    is_covered = np.logical_or.accumulate(upper, axis=0)
    rim = dilate_mask(part, MIN_RADIUS_PIXELS) & ~part & ~dilate_mask(upper, JOINT_RADIUS_PIXELS)
    if is_covered[part].mean() < MIN_COVERED_SHARE or not rim.any():
        return False
    gradients = np.hypot(*np.gradient(blur_image(brightness, EDGE_PIXELS / 2)))
    return bool(np.median(maximum_filter(gradients, 2 * MIN_RADIUS_PIXELS + 1)[rim]) > MIN_RIM_GRADIENT)
