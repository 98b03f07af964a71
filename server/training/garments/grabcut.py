"""Garment masks from GrabCut, and the checks that discard its failures."""

import cv2
import numpy as np

from vision.arrays import FloatArray, Mask, RgbImage
from vision.detection.colour_evidence import quantize_colours
from vision.raster import blur_image, dilate_mask, erode_mask, resize_image

ITERATION_COUNT = 3
BORDER_PIXELS = 2
# Semi-axes of the foreground seed, relative to the image's width and height.
SEED_AXES = (0.36, 0.4)
# Relative to the largest component: keeps the second shoe of a pair.
MIN_COMPONENT_RATIO = 0.25
# Lightness is discounted, because a shadow's edge differs in lightness only.
CONTRAST_CHANNEL_WEIGHTS = (0.4, 1.0, 1.0)
CONTRAST_SIGMA_PIXELS = 4
CONTRAST_PERCENTILE = 8
MIN_OUTLINE_CONTRAST = 15
HISTOGRAM_BIN_COUNT = 16
MAX_ENCLOSED_BACKGROUND_RATIO = 0.006


def run_grabcut(image: RgbImage, working_side: int, fill_holes: bool) -> Mask:
    """Segment `image`, reduced to `working_side` pixels, with its border as background and its centre as garment."""
    scale = working_side / max(image.shape[:2])
    height, width = int(image.shape[0] * scale), int(image.shape[1] * scale)
    labels = np.full((height, width), cv2.GC_BGD, np.uint8)
    labels[BORDER_PIXELS:-BORDER_PIXELS, BORDER_PIXELS:-BORDER_PIXELS] = cv2.GC_PR_BGD
    axes = (int(width * SEED_AXES[0]), int(height * SEED_AXES[1]))
    cv2.ellipse(labels, (width // 2, height // 2), axes, 0, 0, 360, (cv2.GC_PR_FGD,), cv2.FILLED)
    reduced = resize_image(image, (height, width))
    background_model, foreground_model = np.zeros((2, 1, 65))
    cv2.grabCut(
        reduced, labels, (0, 0, 0, 0), background_model, foreground_model, ITERATION_COUNT, cv2.GC_INIT_WITH_MASK
    )

    foreground = (labels == cv2.GC_PR_FGD).astype(np.uint8)
    mask = fill_large_components(foreground) if fill_holes else foreground
    return (resize_image(blur_image(mask, 0.6), image.shape) > 0.5).astype(np.float32)


def fill_large_components(foreground: np.ndarray) -> np.ndarray:
    opened = cv2.morphologyEx(foreground, cv2.MORPH_OPEN, np.ones((3, 3), np.uint8))
    contours, _ = cv2.findContours(opened, cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_NONE)
    min_area = MIN_COMPONENT_RATIO * max(map(cv2.contourArea, contours), default=0)
    large_contours = [contour for contour in contours if cv2.contourArea(contour) >= min_area]
    return cv2.drawContours(np.zeros_like(foreground), large_contours, -1, (1,), cv2.FILLED)


def measure_outline_contrast(image: RgbImage, mask: Mask) -> float:
    """Return the colour difference across the weakest stretch of the mask's outline, in 8-bit Lab units."""
    lab_image = cv2.cvtColor(image, cv2.COLOR_RGB2Lab)
    outline = (mask > 0.5) & ~erode_mask(mask, 2)

    def average_near_outline(weights: FloatArray) -> FloatArray:
        weighted = blur_image(lab_image * weights[..., None], CONTRAST_SIGMA_PIXELS)[outline]
        return weighted / (blur_image(weights, CONTRAST_SIGMA_PIXELS)[outline, None] + 1e-5)

    difference = (average_near_outline(mask) - average_near_outline(1 - mask)) * CONTRAST_CHANNEL_WEIGHTS
    return float(np.percentile(np.linalg.norm(difference, axis=1), CONTRAST_PERCENTILE))


def measure_enclosed_background(image: RgbImage, mask: Mask) -> float:
    """Return the share of the mask that has the background's colours, such as a filled gap between trouser legs."""
    bins = quantize_colours(image, HISTOGRAM_BIN_COUNT)
    inside, outside = erode_mask(mask, 2), ~dilate_mask(mask, 2)
    inside_counts = np.bincount(bins[inside], minlength=HISTOGRAM_BIN_COUNT**3)
    outside_counts = np.bincount(bins[outside], minlength=HISTOGRAM_BIN_COUNT**3)
    has_background_colour = (outside_counts > 2 * inside_counts)[bins]
    return float(erode_mask(has_background_colour & inside, 1).sum() / mask.sum())


def is_reliable_mask(image: RgbImage, mask: Mask) -> bool:
    return (
        bool(mask.any())
        and measure_outline_contrast(image, mask) >= MIN_OUTLINE_CONTRAST
        and measure_enclosed_background(image, mask) <= MAX_ENCLOSED_BACKGROUND_RATIO
    )
