"""Colour likelihoods, estimated from sample pixels of the same photo."""

import math
from dataclasses import dataclass
from functools import cache

import cv2
import numpy as np
from scipy.ndimage import gaussian_filter1d

from vision.arrays import FloatArray, Mask, RgbImage

# The histogram's extent in CIELAB.
LAB_MINIMUM = np.array([0, -48, -60], np.float32)
LAB_BIN_SIZES = np.array([3.2, 2.5, 2.5], np.float32)
BIN_COUNTS = (32, 48, 56)
# Kernel sigmas in bins. The wide kernel covers shades that the samples lack.
NARROW_SIGMAS = (0.9, 0.6, 0.6)
WIDE_SIGMAS = (3.5, 1.6, 1.6)
WIDE_KERNEL_WEIGHT = 0.15
# Shadowed copies of the samples: their relative lightness, and the weight of each.
SHADOW_GAINS = (0.8, 0.62, 0.45)
SHADOW_WEIGHT = 0.06
MIN_LIKELIHOOD = 2e-7


def convert_to_lab(image: RgbImage) -> FloatArray:
    return np.asarray(cv2.cvtColor(image.astype(np.float32) / 255, cv2.COLOR_RGB2Lab), np.float32)


@dataclass(frozen=True)
class ColourIndex:
    """The CIELAB histogram bin of each pixel of an image."""

    bins: np.ndarray

    @classmethod
    def from_lab(cls, lab_image: FloatArray) -> "ColourIndex":
        return cls(_find_bins(lab_image))

    def compute_likelihood(self, samples: np.ndarray, includes_shadows: bool = False) -> Mask:
        """Return each pixel's kernel density under the colours of the boolean mask `samples`."""
        sample_bins = self.bins[samples]
        histogram = _count_bins(sample_bins)
        for gain in SHADOW_GAINS if includes_shadows else ():
            histogram += SHADOW_WEIGHT * _count_bins(_darken_bins(sample_bins, gain))
        density = (1 - WIDE_KERNEL_WEIGHT) * _blur_histogram(histogram, NARROW_SIGMAS)
        density += WIDE_KERNEL_WEIGHT * _blur_histogram(histogram, WIDE_SIGMAS)
        return (density + MIN_LIKELIHOOD).take(self.bins)


def _count_bins(bins: np.ndarray) -> Mask:
    counts = np.bincount(bins, minlength=math.prod(BIN_COUNTS)).reshape(BIN_COUNTS)
    return np.divide(counts, max(len(bins), 1), dtype=np.float32)


def _find_bins(lab_colours: FloatArray) -> np.ndarray:
    coordinates = ((lab_colours - LAB_MINIMUM) / LAB_BIN_SIZES).astype(np.intp)
    return np.ravel_multi_index(tuple(np.moveaxis(coordinates, -1, 0)), BIN_COUNTS, mode="clip")


def _darken_bins(bins: np.ndarray, gain: float) -> np.ndarray:
    lab_colours = LAB_MINIMUM + (np.column_stack(np.unravel_index(bins, BIN_COUNTS)) + 0.5) * LAB_BIN_SIZES
    return _find_bins(lab_colours * [gain, np.sqrt(gain), np.sqrt(gain)])


def _blur_histogram(histogram: Mask, sigmas: tuple[float, ...]) -> Mask:
    """Three matrix products are several times faster than `gaussian_filter` at this size."""
    lightness_kernel, red_kernel, yellow_kernel = map(_create_kernel_matrix, BIN_COUNTS, sigmas)
    return np.tensordot(lightness_kernel, red_kernel @ histogram @ yellow_kernel, 1)


@cache
def _create_kernel_matrix(size: int, sigma: float) -> Mask:
    return gaussian_filter1d(np.eye(size, dtype=np.float32), sigma, truncate=3)
