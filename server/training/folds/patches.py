"""Patches of fold shading, with their orientation, from photos of plain garments."""

from collections.abc import Sequence

import cv2
import numpy as np
from numpy.random import Generator

from vision.arrays import FloatArray, RgbImage
from vision.raster import blur_image, compute_inner_distance, smoothstep

PATCH_SIZE = 40
# Pixels per torso length in a patch, and in a typical home photo of 320 pixels.
PATCH_TORSO_LENGTH = 80
PHOTO_TORSO_LENGTH = 160
# In torso lengths.
BAND_SIGMAS = (0.005, 0.07)
ORIENTATION_SIGMA = 0.12
OUTLINE_MARGIN_PIXELS = 5
MIN_INTERIOR_RADIUS_PIXELS = 30
MIN_LUMINANCE = 0.16
# Prints and stripes exceed these limits.
MAX_CHROMATICITY_DEVIATION = 0.014
MAX_FINE_DETAIL_RATIO = 0.5
SHADING_DEVIATION_RANGE = (0.025, 0.2)
# Patches with buttons, pockets or logos are less coherent than folds, and have higher peaks.
MIN_PATCH_COHERENCE = 0.42
MAX_PATCH_PEAK = 5.5


def extract_shading(image: RgbImage, mask: np.ndarray) -> FloatArray | None:
    """Return the band-passed log luminance inside `mask`, or None unless the garment is plain and creased."""
    distance = compute_inner_distance(mask)
    if distance.max() <= MIN_INTERIOR_RADIUS_PIXELS + OUTLINE_MARGIN_PIXELS:
        return None
    is_interior = distance > OUTLINE_MARGIN_PIXELS
    colours = (image[is_interior] + 1.0) / 256
    chromaticity_deviation = (colours / colours.sum(axis=1, keepdims=True)).std(axis=0).max()
    if colours.mean() < MIN_LUMINANCE or chromaticity_deviation > MAX_CHROMATICITY_DEVIATION:
        return None

    log_luminance = np.log(image.mean(axis=2, dtype=np.float32) + 1) * is_interior
    fine, coarse = (
        blur_image(log_luminance, sigma) / (blur_image(is_interior, sigma) + 1e-4)
        for sigma in np.multiply(BAND_SIGMAS, PHOTO_TORSO_LENGTH)
    )
    deviation = (fine - coarse)[is_interior].std()
    is_plain = (log_luminance - fine)[is_interior].std() < MAX_FINE_DETAIL_RATIO * deviation
    if not is_plain or not SHADING_DEVIATION_RANGE[0] < deviation < SHADING_DEVIATION_RANGE[1]:
        return None
    return (fine - coarse) * smoothstep(OUTLINE_MARGIN_PIXELS, 2 * OUTLINE_MARGIN_PIXELS, distance)


def measure_orientation(shading: FloatArray) -> FloatArray:
    """Return the folds' double-angle vector (2, height, width), whose length is the structure tensor's coherence."""
    slope_y, slope_x = np.gradient(shading)
    products = np.dstack([slope_y**2 - slope_x**2, -2 * slope_x * slope_y, slope_x**2 + slope_y**2])
    tensor = blur_image(products, ORIENTATION_SIGMA * PATCH_TORSO_LENGTH).transpose(2, 0, 1)
    return tensor[:2] / (tensor[2] + 1e-6)


class PatchSampler:
    def __init__(self, shadings: Sequence[FloatArray], rng: Generator) -> None:
        self.shadings = shadings
        distances = (compute_inner_distance(shading != 0) for shading in shadings)
        self.centres = [
            np.argwhere(distance >= min(MIN_INTERIOR_RADIUS_PIXELS, distance.max())) for distance in distances
        ]
        self.rng = rng

    def sample_patch(self) -> FloatArray:
        """Return shading of unit deviation stacked on its orientation, (3, PATCH_SIZE, PATCH_SIZE)."""
        while True:
            shading = self.sample_shading()
            orientation = measure_orientation(shading)
            if np.hypot(*orientation).mean() >= MIN_PATCH_COHERENCE and np.abs(shading).max() <= MAX_PATCH_PEAK:
                return np.concatenate([shading[None], orientation])

    def sample_shading(self) -> FloatArray:
        index = int(self.rng.integers(len(self.shadings)))
        row, column = self.rng.choice(self.centres[index]).tolist()
        scale = PATCH_TORSO_LENGTH / PHOTO_TORSO_LENGTH * self.rng.uniform(1, 1.4)
        transform = cv2.getRotationMatrix2D((column, row), self.rng.uniform(0, 360), scale)
        transform[:, 2] += (PATCH_SIZE / 2 - column, PATCH_SIZE / 2 - row)
        patch = np.asarray(cv2.warpAffine(self.shadings[index], transform, (PATCH_SIZE, PATCH_SIZE)), np.float32)
        return patch / (patch.std() + 1e-3)
