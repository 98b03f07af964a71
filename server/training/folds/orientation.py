"""The direction of folds, and smoothing along it."""

import cv2
import numpy as np

from vision.arrays import FloatArray
from vision.layer import Box
from vision.raster import blur_image, sample_image


def measure_fold_angles(shadings: FloatArray, sigma: float) -> FloatArray:
    """Return the folds' angle to the x axis, from the mean structure tensor of `shadings`, (n, height, width)."""
    slope_y, slope_x = np.gradient(shadings, axis=(1, 2))
    cosines = blur_image((slope_y**2 - slope_x**2).mean(axis=0), sigma)
    sines = blur_image((-2 * slope_x * slope_y).mean(axis=0), sigma)
    return np.arctan2(sines, cosines) / 2


def smear_along(image: FloatArray, angles: FloatArray, radius: int) -> FloatArray:
    """Average each pixel over a line through it at its angle."""
    grid = Box(0, 0, *image.shape[::-1]).create_grid()
    directions = np.dstack([np.cos(angles), np.sin(angles)])
    samples = [sample_image(image, grid + step * directions, cv2.BORDER_REFLECT) for step in range(-radius, radius + 1)]
    return np.mean(samples, axis=0)
