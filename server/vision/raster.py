"""Filters and morphology on images and masks. Radii and sigmas are in pixels."""

import cv2
import numpy as np
from numpy.typing import ArrayLike

from vision.arrays import FloatArray, Mask, Points

MAX_DIRECT_BLUR_SIGMA = 4.0
MIN_FILL_WEIGHT = 1e-4
SUBPIXEL_BITS = 4
OUTLINE_SIGMA = 1.4
OUTLINE_INSET = 0.25

# The operations are short, and between them OpenCV's idle threads spin on the cores that other work needs.
cv2.setNumThreads(1)


def smoothstep(start: float | np.ndarray, end: float | np.ndarray, values: ArrayLike) -> Mask:
    """Return 0 at `start` and 1 at `end`, with a cubic ramp between. `start` may exceed `end`."""
    ramp = np.clip((np.asarray(values) - start) / (end - start), 0, 1).astype(np.float32)
    return ramp * ramp * (3 - 2 * ramp)


def resize_image(image: np.ndarray, shape: tuple[int, ...]) -> np.ndarray:
    """Resize to `shape` (height, width), averaging when shrinking."""
    interpolation = cv2.INTER_AREA if shape[0] < image.shape[0] else cv2.INTER_LINEAR
    return cv2.resize(image, (shape[1], shape[0]), interpolation=interpolation)


def blur_image(image: np.ndarray, sigma: float) -> Mask:
    """Gaussian blur as float32. A wide blur runs at reduced resolution."""
    image = image.astype(np.float32, copy=False)
    step = int(2 * sigma / MAX_DIRECT_BLUR_SIGMA)
    if step < 2 or min(image.shape[:2]) < 2 * step:
        return np.asarray(cv2.GaussianBlur(image, (0, 0), sigma), np.float32)
    reduced = resize_image(image, (image.shape[0] // step, image.shape[1] // step))
    return resize_image(cv2.GaussianBlur(reduced, (0, 0), sigma / step), image.shape)


def sample_image(image: np.ndarray, points: Points, border: int = cv2.BORDER_CONSTANT) -> np.ndarray:
    """Sample bilinearly at `points`, (height, width, 2). `border` is an OpenCV border mode."""
    coordinates = points.astype(np.float32, copy=False)
    return cv2.remap(image, coordinates[..., 0], coordinates[..., 1], cv2.INTER_LINEAR, borderMode=border)


def compute_inner_distance(mask: np.ndarray) -> Mask:
    """Return each pixel's distance to the nearest pixel where `mask` is below 0.5."""
    return np.asarray(cv2.distanceTransform((mask >= 0.5).astype(np.uint8), cv2.DIST_L2, 5), np.float32)


def compute_signed_distance(mask: np.ndarray) -> Mask:
    """Return the distance to the edge of `mask`: positive inside, negative outside."""
    return compute_inner_distance(mask) - compute_inner_distance(mask < 0.5)


def erode_mask(mask: np.ndarray, radius: float) -> np.ndarray:
    """Erode by a disc; the result is boolean."""
    return compute_inner_distance(mask) > radius


def dilate_mask(mask: np.ndarray, radius: float) -> np.ndarray:
    """Dilate by a disc; the result is boolean."""
    return compute_inner_distance(mask < 0.5) <= radius


def open_mask(mask: np.ndarray, radius: float) -> np.ndarray:
    """Remove the parts in which a disc of `radius` does not fit; the result is boolean."""
    return dilate_mask(erode_mask(mask, radius), radius)


def close_mask(mask: np.ndarray, radius: float) -> np.ndarray:
    """Fill the gaps in which a disc of `radius` does not fit; the result is boolean."""
    return erode_mask(dilate_mask(mask, radius), radius)


def smooth_outline(mask: np.ndarray, sigma: float = OUTLINE_SIGMA) -> Mask:
    """Return `mask` as an opacity with its corners rounded by `sigma` and an edge two pixels wide."""
    edge_slope = float(1 / (sigma * np.sqrt(2 * np.pi)))
    depth = (blur_image(mask, sigma) - 0.5) / edge_slope
    return smoothstep(OUTLINE_INSET - 1, OUTLINE_INSET + 1, depth)


def fill_polygon(points: Points, shape: tuple[int, ...]) -> Mask:
    """Rasterise an antialiased polygon into a mask of `shape` (height, width)."""
    mask = np.zeros(shape[:2], np.uint8)
    vertices = np.round(points * 2**SUBPIXEL_BITS).astype(np.int32)
    cv2.fillPoly(mask, [vertices], (255,), cv2.LINE_AA, SUBPIXEL_BITS)
    return np.divide(mask, 255, dtype=np.float32)


def keep_largest_component(mask: np.ndarray) -> np.ndarray:
    component_count, components, stats, _ = cv2.connectedComponentsWithStats((mask >= 0.5).astype(np.uint8))
    if component_count == 1:
        return np.zeros(mask.shape, bool)
    return components == 1 + np.argmax(stats[1:, cv2.CC_STAT_AREA])


def keep_seeded_components(mask: np.ndarray, seeds: np.ndarray) -> np.ndarray:
    """Keep the connected components of boolean `mask` that overlap boolean `seeds`."""
    component_count, components = cv2.connectedComponents(mask.astype(np.uint8), connectivity=4)
    is_seeded = np.zeros(component_count, bool)
    is_seeded[components[seeds & mask]] = True
    return is_seeded[np.asarray(components, np.int32)]


def fill_unknown(values: FloatArray, weights: np.ndarray) -> FloatArray:
    """Extend `values` (height, width, channels) smoothly from where `weights` is 1 to where it is 0 (push-pull)."""
    height, width, channel_count = values.shape
    weights = weights.astype(np.float32, copy=False)
    if max(height, width) == 1:
        return values
    weighted = (values * weights[..., None]).astype(np.float32, copy=False)
    coarse_weights = cv2.pyrDown(weights)
    coarse = cv2.pyrDown(weighted).reshape(*coarse_weights.shape, channel_count)
    coarse = coarse / np.maximum(coarse_weights, MIN_FILL_WEIGHT)[..., None]
    coarse = fill_unknown(coarse, np.minimum(4 * coarse_weights, 1) * (coarse_weights > MIN_FILL_WEIGHT))
    return weighted + cv2.pyrUp(coarse, dstsize=(width, height)).reshape(values.shape) * (1 - weights[..., None])


def fill_convex_hull(mask: np.ndarray) -> np.ndarray:
    hull = np.zeros(mask.shape, np.uint8)
    if mask.any():
        cv2.fillConvexPoly(hull, cv2.convexHull(cv2.findNonZero(mask.astype(np.uint8))), (1,))
    return hull.view(bool)
