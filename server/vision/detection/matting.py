"""Refinement of the network's mask into an alpha channel at the photo's resolution."""

import cv2
import numpy as np
from scipy.ndimage import binary_fill_holes

from vision.arrays import FloatArray, Mask, RgbImage
from vision.detection.colour_evidence import compute_local_logits
from vision.raster import blur_image, erode_mask, keep_seeded_components, resize_image, smoothstep

# The longest side at which the outline is estimated.
OUTLINE_SIDE_PIXELS = 960
# The weight of the network's logits, relative to those of the local colours.
NETWORK_WEIGHT = 1.5
# A hole stays open if one of its logits is below this. A less certain hole is usually a print.
CERTAIN_BACKGROUND_LOGIT = -2.5
# Replaces the network's logit in a removed speck or a filled hole.
SPECKLE_LOGIT = 2.0
OUTLINE_SIGMA_PIXELS = 1.1
# Relative to the largest component: keeps the second shoe of a pair.
MIN_COMPONENT_RATIO = 0.2
MIN_HOLE_RATIO = 0.0006
# In 8-bit RGB. A hole this far from the colours round the garment is a zip or a trim, not a gap.
MIN_TRIM_COLOUR_DISTANCE = 150
# The percentile of the distances to the background's pixels that is used, which ignores stray pixels.
BACKGROUND_PERCENTILE = 5
BACKGROUND_SAMPLE_STRIDE = 23
# The outline lies just inside the garment, so that no background remains on it.
ALPHA_RAMP = (0.5, 0.92)
FRINGE_WIDTH_PIXELS = 1.5


def scale_shape(shape: tuple[int, ...], longest_side: int) -> tuple[int, ...]:
    return tuple(max(round(size * longest_side / max(shape[:2])), 1) for size in shape[:2])


def remove_small_components(mask: np.ndarray, min_ratio: float) -> np.ndarray:
    """Remove the components whose area is below `min_ratio` of the largest one's."""
    _, components, stats, _ = cv2.connectedComponentsWithStats(mask.astype(np.uint8))
    areas = stats[1:, cv2.CC_STAT_AREA]
    return np.append(False, areas >= min_ratio * areas.max(initial=0))[np.asarray(components, np.int32)]


def despeckle_mask(mask: np.ndarray) -> Mask:
    """Remove small components and fill small holes."""
    garment = remove_small_components(mask, MIN_COMPONENT_RATIO)
    return (~remove_small_components(~garment, MIN_HOLE_RATIO)).astype(np.float32)


def estimate_mask(image: RgbImage, mask_logits: FloatArray) -> Mask:
    """Return the network's mask at the size of `image`, without refinement."""
    return despeckle_mask(resize_image(mask_logits, image.shape) > 0)


def fill_holes(mask: np.ndarray, is_background: np.ndarray) -> np.ndarray:
    """Fill each hole of boolean `mask` that contains no pixel of `is_background`."""
    return ~keep_seeded_components(~mask, seeds=is_background)


def fill_trim_holes(image: RgbImage, mask: Mask) -> Mask:
    """Fill each hole of `mask` whose colour in `image` does not occur round the garment."""
    is_outside = ~binary_fill_holes(mask)
    background = image[is_outside][::BACKGROUND_SAMPLE_STRIDE]
    if not len(background):
        return mask
    label_count, labels = cv2.connectedComponents(((mask == 0) & ~is_outside).astype(np.uint8))
    filled = mask.copy()
    for label in range(1, label_count):
        is_hole = labels == label
        distances = np.linalg.norm(background - np.median(image[is_hole], axis=0), axis=1)
        filled[is_hole] = np.percentile(distances, BACKGROUND_PERCENTILE) > MIN_TRIM_COLOUR_DISTANCE
    return filled


def despeckle_logits(mask_logits: FloatArray) -> FloatArray:
    mask = despeckle_mask(fill_holes(mask_logits > 0, mask_logits < CERTAIN_BACKGROUND_LOGIT))
    return np.where(mask == (mask_logits > 0), mask_logits, SPECKLE_LOGIT * (2 * mask - 1))


def estimate_alpha(image: RgbImage, mask_logits: FloatArray) -> Mask:
    """Return an antialiased alpha for each pixel of `image`. A small image is supersampled."""
    shape = scale_shape(image.shape, min(OUTLINE_SIDE_PIXELS, 2 * max(image.shape)))
    network_logits = resize_image(NETWORK_WEIGHT * despeckle_logits(mask_logits), shape)
    resized = resize_image(image, shape)
    colour_logits = compute_local_logits(resized, network_logits)
    mask = despeckle_mask(fill_holes(network_logits + colour_logits > 0, network_logits < 0))
    smoothed = blur_image(fill_trim_holes(resized, mask), OUTLINE_SIGMA_PIXELS)
    return smoothstep(*ALPHA_RAMP, resize_image(smoothed, image.shape))


def remove_fringe(image: RgbImage, alpha: Mask) -> RgbImage:
    """Replace the colours along the outline, which are mixed with the background's, by those just inside it."""
    interior = erode_mask(alpha, FRINGE_WIDTH_PIXELS)
    weights = blur_image(interior, FRINGE_WIDTH_PIXELS)
    is_fringe = ~interior & (weights > 1e-3)
    result = image.copy()
    colour_sums = blur_image(image * interior[..., None], FRINGE_WIDTH_PIXELS)
    result[is_fringe] = (colour_sums[is_fringe] / weights[is_fringe, None]).round()
    return result
