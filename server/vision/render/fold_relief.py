"""Turns a generated fold pattern into a relief, which is lit from above and bends the outline."""

import cv2
import numpy as np

from vision.arrays import FloatArray
from vision.raster import blur_image, compute_inner_distance, resize_image, smoothstep
from vision.render.figure import NEW_FABRICS, Material

# Value of the pattern below which a crease's valley is rounded.
VALLEY_RADIUS = 0.012
# Log gain per unit of the relief's slope along x and y, and per unit of its height above its surroundings.
LIGHT_GAINS = (2.2, 5.0)
OCCLUSION_GAIN = 1.0
OCCLUSION_BLUR_PIXELS = 6
RIPPLE_PIXELS_PER_UNIT = 26
RIPPLE_DEPTH_CELLS = 2


def light_folds(folds: FloatArray, shape: tuple[int, int]) -> FloatArray:
    """Return a log gain of `shape`. Fabric forms round ridges with sharp valleys, where the pattern crosses zero."""
    pattern = cv2.resize(folds.astype(np.float32), shape[::-1], interpolation=cv2.INTER_CUBIC)
    relief = blur_image(np.sqrt(pattern**2 + VALLEY_RADIUS**2), 0.8)
    slope_x, slope_y = (cv2.Sobel(relief, -1, *order, scale=1 / 8) for order in ((1, 0), (0, 1)))
    occlusion = OCCLUSION_GAIN * (relief - blur_image(relief, OCCLUSION_BLUR_PIXELS))
    return LIGHT_GAINS[0] * slope_x + LIGHT_GAINS[1] * slope_y + occlusion + pattern / 2


def ripple_outline(pixels: FloatArray, folds: FloatArray, materials: np.ndarray) -> FloatArray:
    """Move the outline of new fabric in and out with `folds`, which is on the coarse grid of `materials`."""
    silhouette = blur_image(materials != Material.BACKGROUND, RIPPLE_DEPTH_CELLS)
    inward = (
        np.dstack([np.gradient(silhouette, axis=axis) for axis in (1, 0)]) * RIPPLE_DEPTH_CELLS * np.sqrt(2 * np.pi)
    )
    clearance = compute_inner_distance(np.isin(materials, (Material.BACKGROUND, *NEW_FABRICS)))
    shifts = RIPPLE_PIXELS_PER_UNIT * folds * smoothstep(1, RIPPLE_DEPTH_CELLS + 1, clearance)
    offsets = resize_image((inward * shifts[..., None]).astype(np.float32), pixels.shape)
    flags = cv2.INTER_LINEAR | cv2.WARP_RELATIVE_MAP
    return np.asarray(cv2.remap(pixels, offsets[..., 0], offsets[..., 1], flags, borderMode=cv2.BORDER_REPLICATE))
