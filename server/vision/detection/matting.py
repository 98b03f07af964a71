"""Refinement of the network's coarse mask into an alpha channel at the photo's resolution."""

import cv2
import numpy as np

from vision.arrays import FloatArray, Mask, RgbImage
from vision.detection.colour_evidence import compute_histogram_logits, compute_local_logits
from vision.detection.edge_snapping import snap_to_edges
from vision.detection.straps import attach_straps
from vision.raster import blur_image, erode_mask, keep_seeded_components, resize_image, smoothstep

# Longest sides at which the garment's regions, and then its outline, are estimated.
REGION_SIDE_PIXELS = 400
OUTLINE_SIDE_PIXELS = 960
HISTOGRAM_SIGMA_PIXELS = 0.8
# The outline may move by about this distance towards an edge in the photo.
OUTLINE_SEARCH_SIGMA_PIXELS = 3.0
OUTLINE_PRIOR_LOGIT = 5.5
OUTLINE_SIGMA_PIXELS = 1.1
THIN_REGION_LOGIT = 1.0
# Relative to the largest component: keeps the second shoe of a pair.
MIN_COMPONENT_RATIO = 0.2
MIN_HOLE_RATIO = 0.0006
# Relative to the garment's area.
MAX_GAP_RATIO = 0.003
GAP_COLOUR_LOGIT = -2.0
STRAP_COLOUR_LOGIT = 1.5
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


def add_colour_evidence(image: RgbImage, mask_logits: FloatArray) -> FloatArray:
    """Return the network's `mask_logits` at the size of `image`, plus the evidence of its colour histograms."""
    logits = resize_image(mask_logits, image.shape)
    return logits + blur_image(compute_histogram_logits(image, logits), HISTOGRAM_SIGMA_PIXELS)


def despeckle_mask(mask: np.ndarray) -> Mask:
    """Remove small components and fill small holes."""
    garment = remove_small_components(mask, MIN_COMPONENT_RATIO)
    return (~remove_small_components(~garment, MIN_HOLE_RATIO)).astype(np.float32)


def estimate_mask(image: RgbImage, mask_logits: FloatArray) -> Mask:
    """Return a rough mask of the garment, REGION_SIDE_PIXELS long."""
    reduced = resize_image(image, scale_shape(image.shape, REGION_SIDE_PIXELS))
    return despeckle_mask(add_colour_evidence(reduced, mask_logits) > 0)


def estimate_snapped_mask(image: RgbImage, mask_logits: FloatArray) -> Mask:
    """Return a mask, REGION_SIDE_PIXELS long, whose outline follows the edges of `image`."""
    reduced = resize_image(image, scale_shape(image.shape, REGION_SIDE_PIXELS))
    logits = add_colour_evidence(reduced, mask_logits)
    # Snapping removes a strap whose edges are faint.
    return despeckle_mask(attach_straps(snap_to_edges(reduced, logits), logits > 0))


def compute_prior_logits(mask: Mask) -> FloatArray:
    """Return logits that are certain away from the outline of `mask`, and keep their sign in a thin strap or gap."""
    wide, narrow = (
        OUTLINE_PRIOR_LOGIT * (2 * blur_image(mask, sigma) - 1)
        for sigma in (OUTLINE_SEARCH_SIGMA_PIXELS, OUTLINE_SIGMA_PIXELS)
    )
    return wide.clip(np.minimum(narrow, THIN_REGION_LOGIT), np.maximum(narrow, -THIN_REGION_LOGIT))


def extend_gaps(mask: np.ndarray, has_background_colour: np.ndarray) -> np.ndarray:
    """Follow the background into the narrow end of a gap, such as an armpit, which the network cannot resolve."""
    _, components, stats, _ = cv2.connectedComponentsWithStats((mask & has_background_colour).astype(np.uint8))
    is_small = stats[:, cv2.CC_STAT_AREA] <= MAX_GAP_RATIO * np.count_nonzero(mask)
    return ~keep_seeded_components(~mask | is_small[components], seeds=~mask)


def estimate_alpha(image: RgbImage, mask_logits: FloatArray) -> Mask:
    """Return an antialiased alpha for each pixel of `image`. A small image is supersampled."""
    shape = scale_shape(image.shape, min(OUTLINE_SIDE_PIXELS, 2 * max(image.shape)))
    prior_logits = compute_prior_logits(resize_image(estimate_snapped_mask(image, mask_logits), shape))
    colour_logits = compute_local_logits(resize_image(image, shape), prior_logits)
    mask = extend_gaps(prior_logits + colour_logits > 0, colour_logits < GAP_COLOUR_LOGIT)
    mask = attach_straps(remove_small_components(mask, MIN_COMPONENT_RATIO), colour_logits > STRAP_COLOUR_LOGIT)
    smoothed = blur_image(mask, OUTLINE_SIGMA_PIXELS)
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
