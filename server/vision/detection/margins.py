"""Gives a tightly cropped shop photo the margin that the network expects, which otherwise drops fabric at the frame."""

from dataclasses import replace

import numpy as np

from vision.arrays import RgbImage
from vision.detection.network import INPUT_PIXEL_COUNT, Prediction, run_segmenter
from vision.layer import Box
from vision.raster import resize_image

# A garment this near a side of the frame, relative to the photo's longer side, touches it.
MAX_TOUCHING_RATIO = 0.02
MIN_TOUCHED_SIDE_COUNT = 2
# In 8-bit levels.
BACKDROP_TOLERANCE = 8
MIN_BACKDROP_BRIGHTNESS = 190
# Of the background that the network found, which includes the fabric that it dropped.
MIN_BACKDROP_SHARE = 0.15
MARGIN_RATIO = 0.08


def is_tight_shop_photo(image: RgbImage, mask: np.ndarray) -> bool:
    """Return whether the garment's boolean `mask` fills the frame, in front of a plain, pale backdrop."""
    bounds, (height, width) = Box.from_mask(mask), mask.shape
    margins = np.array([bounds.left, bounds.top, width - bounds.right, height - bounds.bottom])
    if np.count_nonzero(margins <= MAX_TOUCHING_RATIO * max(height, width)) < MIN_TOUCHED_SIDE_COUNT:
        return False
    colour = _get_backdrop_colour(image)
    if colour.mean() < MIN_BACKDROP_BRIGHTNESS:
        return False
    is_backdrop = np.abs(image - colour).max(axis=2) <= BACKDROP_TOLERANCE
    return bool(is_backdrop[0, 0] and (is_backdrop & ~mask).sum() > MIN_BACKDROP_SHARE * (~mask).sum())


def run_segmenter_with_margin(image: RgbImage, pixel_count: int = INPUT_PIXEL_COUNT) -> Prediction:
    """Like `run_segmenter`, with the backdrop continued around `image`. The logits cover `image` alone."""
    margin = max(round(MARGIN_RATIO * max(image.shape)), 1)
    inner = np.s_[margin:-margin, margin:-margin]
    padded_shape = (image.shape[0] + 2 * margin, image.shape[1] + 2 * margin, 3)
    padded = np.full(padded_shape, _get_backdrop_colour(image), np.uint8)
    padded[inner] = image
    prediction = run_segmenter(padded, pixel_count)
    logits = resize_image(prediction.mask_logits, padded.shape)[inner]
    return replace(prediction, mask_logits=resize_image(logits, prediction.mask_logits.shape))


def _get_backdrop_colour(image: RgbImage) -> np.ndarray:
    """Shoulders and waists leave the upper corners free."""
    return image[0, [0, -1]].mean(axis=0)
