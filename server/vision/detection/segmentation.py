"""Background removal."""

from dataclasses import dataclass

import cv2
import numpy as np

from vision.arrays import FloatArray, RgbaImage, RgbImage
from vision.detection.matting import OUTLINE_SIDE_PIXELS, despeckle_mask, estimate_alpha, remove_fringe, scale_shape
from vision.detection.network import Prediction, run_segmenter
from vision.errors import RejectionReason, UnusablePhotoError
from vision.layer import Box
from vision.raster import blur_image, dilate_mask, resize_image

MIN_AREA_RATIO = 0.003
OVERVIEW_SIDE_PIXELS = 400
# Rounded corners and stray transparent pixels do not make an image a cut-out.
MIN_TRANSPARENT_RATIO = 0.03
HALF_OPAQUE_ALPHA = 128
ANTIALIASING_WIDTH_PIXELS = 2
CROP_MARGIN_RATIO = 0.08
CONTRAST_PERCENTILES = (0.5, 99.5)
# In 8-bit levels.
MIN_TONAL_RANGE = 150
MAX_CONTRAST_GAIN = 4.0
DETAIL_PIXEL_COUNT = 320 * 256
# The detail pass sees little context and can take a busy print for background, so the overview has a vote.
MAX_VOTE_LOGIT = 1.5
# On the logit grid of the detail pass.
VOTE_SIGMA_CELLS = 10


@dataclass(frozen=True)
class Segmentation:
    cutout: RgbaImage
    # The passes whose type logits classification reuses. Empty for an image that was already transparent.
    predictions: tuple[Prediction, ...] = ()


def find_garment_bounds(mask: np.ndarray) -> Box:
    area_ratio = mask.mean()
    if area_ratio < MIN_AREA_RATIO:
        raise UnusablePhotoError(
            RejectionReason.NO_GARMENT, f"mask area ratio {area_ratio:.4f} is below MIN_AREA_RATIO={MIN_AREA_RATIO}"
        )
    return Box.from_mask(mask)


def crop_image(image: np.ndarray, box: Box, margin_ratio: float = 0) -> np.ndarray:
    """Crop to `box`, extended by `margin_ratio` of its longer side as far as the image allows."""
    margin = round(margin_ratio * max(box.shape))
    return image[max(box.top - margin, 0) : box.bottom + margin, max(box.left - margin, 0) : box.right + margin].copy()


def shrink_image(image: RgbImage, max_side: int) -> RgbImage:
    return resize_image(image, scale_shape(image.shape, min(max_side, max(image.shape))))


def crop_to_alpha(image: RgbaImage) -> RgbaImage:
    return crop_image(image, find_garment_bounds(image[..., 3] > 0))


def remove_drop_shadow(image: RgbaImage) -> RgbaImage:
    """Clear the faint pixels that are not on the outline."""
    alpha = image[..., 3]
    return np.dstack([image[..., :3], alpha * dilate_mask(alpha >= HALF_OPAQUE_ALPHA, ANTIALIASING_WIDTH_PIXELS)])


def stretch_contrast(image: RgbImage) -> RgbImage:
    """Expand a narrow tonal range, as of white on white, so that the garment's faint edges become visible."""
    darkest, brightest = np.percentile(image[::4, ::4], CONTRAST_PERCENTILES)
    gain = np.clip(MIN_TONAL_RANGE / max(brightest - darkest, 1), 1, MAX_CONTRAST_GAIN)
    # The pivot divides the unused range in proportion, so neither end clips.
    pivot = 255 * darkest / max(255 - (brightest - darkest), 1)
    levels = np.clip(pivot + gain * (np.arange(256) - pivot), 0, 255).round().astype(np.uint8)
    return np.asarray(cv2.LUT(image, levels), np.uint8)


def combine_mask_logits(detail: FloatArray, mirrored: FloatArray, overview: FloatArray) -> FloatArray:
    """Average two aligned passes over the crop. `overview` corrects the large regions on which it disagrees."""
    logits = (detail + resize_image(mirrored, detail.shape)) / 2
    overview_votes, votes = np.clip([resize_image(overview, detail.shape), logits], -MAX_VOTE_LOGIT, MAX_VOTE_LOGIT)
    return logits + blur_image(overview_votes - votes, VOTE_SIGMA_CELLS)


def segment_photo(image: RgbImage) -> Segmentation:
    """Locate the garment in the whole photo, then segment a crop of it, plain and mirrored."""
    overview = run_segmenter(shrink_image(image, OVERVIEW_SIDE_PIXELS))
    bounds = find_garment_bounds(resize_image(despeckle_mask(overview.mask_logits > 0), image.shape) > 0.5)
    crop = shrink_image(crop_image(image, bounds, CROP_MARGIN_RATIO), OUTLINE_SIDE_PIXELS)
    enhanced = stretch_contrast(crop)
    mirrored = run_segmenter(np.fliplr(enhanced))
    mask_logits = combine_mask_logits(
        detail=run_segmenter(enhanced, DETAIL_PIXEL_COUNT).mask_logits,
        mirrored=np.fliplr(mirrored.mask_logits),
        overview=crop_image(resize_image(overview.mask_logits, image.shape), bounds, CROP_MARGIN_RATIO),
    )
    alpha = estimate_alpha(enhanced, mask_logits)
    cutout = np.dstack([remove_fringe(crop, alpha), (255 * alpha).round().astype(np.uint8)])
    return Segmentation(crop_to_alpha(cutout), (overview, mirrored))


def segment_garment(image: RgbImage | RgbaImage) -> Segmentation:
    """Raise UnusablePhotoError if `image` shows no garment."""
    if image.shape[2] == 4 and (image[..., 3] < HALF_OPAQUE_ALPHA).mean() >= MIN_TRANSPARENT_RATIO:
        return Segmentation(crop_to_alpha(remove_drop_shadow(image)))
    return segment_photo(image[..., :3])


def cut_out_garment(image: RgbImage | RgbaImage) -> RgbaImage:
    """Return the garment on a transparent background, cropped to its bounds, or raise UnusablePhotoError."""
    return segment_garment(image).cutout
