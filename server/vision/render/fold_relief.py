"""Turns a generated fold pattern into a relief, which is lit from above and bends the outline."""

import cv2
import numpy as np

from vision.arrays import FloatArray
from vision.geometry import EPSILON
from vision.raster import blur_image, compute_inner_distance, resize_image, smoothstep
from vision.render.figure import NEW_FABRICS, Material

# Blurs, in cells, that bound the band of the pattern that holds creases. Wider shading would look like stains.
CREASE_BAND_CELLS = (0.5, 2.8)
DRAPE_BLUR_CELLS = (1.6, 11)
DRAPE_GAIN = 2.7
# The light travels along this direction.
LIGHT_DIRECTION = (0.55, 0.83)
# Log gain per unit of the relief's height, of its slope per cell, and of a valley's depth.
OCCLUSION_GAIN = 0.62
SLOPE_GAIN = 1.4
VALLEY_WALL_GAIN = 1.15
# A shallower valley has no sharp bottom, or it would look like a scratch.
MIN_VALLEY_DEPTH = 0.018
# Slope, per unit of depth, below which the bottom of a valley is rounded.
VALLEY_ROUNDING = 0.18
RIPPLE_PIXELS_PER_UNIT = 36
MAX_RIPPLE_PIXELS = 2
RIPPLE_DEPTH_CELLS = 2


def compute_relief(folds: FloatArray, hanging_shares: FloatArray | float) -> FloatArray:
    """Return the height of the fabric: what is darker than its surroundings in `folds` is a valley.

    Where `hanging_shares` is 1, the weight of the fabric draws its creases out into long, soft folds.
    """
    fine, coarse = (blur_image(folds, sigma) for sigma in CREASE_BAND_CELLS)
    creases = fine - coarse
    drape = DRAPE_GAIN * cv2.GaussianBlur(creases, (0, 0), sigmaX=DRAPE_BLUR_CELLS[0], sigmaY=DRAPE_BLUR_CELLS[1])
    return creases + hanging_shares * (drape - creases)


def light_relief(relief: FloatArray, shape: tuple[int, int]) -> FloatArray:
    """Return a log gain of `shape`. The shadowed and the lit wall of a valley meet in a line that stays sharp."""
    light_x, light_y = LIGHT_DIRECTION
    coarse_slopes = cv2.Sobel(relief, -1, 1, 0, scale=light_x / 8) + cv2.Sobel(relief, -1, 0, 1, scale=light_y / 8)
    heights, slopes = (cv2.resize(grid, shape[::-1], interpolation=cv2.INTER_CUBIC) for grid in (relief, coarse_slopes))
    depths = np.maximum(-heights - MIN_VALLEY_DEPTH, 0)
    walls = depths * slopes / (np.abs(slopes) + VALLEY_ROUNDING * depths + EPSILON)
    return OCCLUSION_GAIN * heights + SLOPE_GAIN * slopes + VALLEY_WALL_GAIN * walls


def ripple_outline(pixels: FloatArray, relief: FloatArray, materials: np.ndarray) -> FloatArray:
    """Move the outline of new fabric in and out with `relief`, which is on the coarse grid of `materials`."""
    silhouette = blur_image(materials != Material.BACKGROUND, RIPPLE_DEPTH_CELLS)
    inward = (
        np.dstack([np.gradient(silhouette, axis=axis) for axis in (1, 0)]) * RIPPLE_DEPTH_CELLS * np.sqrt(2 * np.pi)
    )
    clearance = compute_inner_distance(np.isin(materials, (Material.BACKGROUND, *NEW_FABRICS)))
    shifts = MAX_RIPPLE_PIXELS * np.tanh(RIPPLE_PIXELS_PER_UNIT * blur_image(relief, 0.9) / MAX_RIPPLE_PIXELS)
    shifts *= smoothstep(1, RIPPLE_DEPTH_CELLS + 1, clearance)
    offsets = resize_image((inward * shifts[..., None]).astype(np.float32), pixels.shape)
    flags = cv2.INTER_LINEAR | cv2.WARP_RELATIVE_MAP
    return np.asarray(cv2.remap(pixels, offsets[..., 0], offsets[..., 1], flags, borderMode=cv2.BORDER_REPLICATE))
