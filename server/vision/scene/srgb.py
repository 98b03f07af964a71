"""Conversion between 8-bit sRGB and linear RGB, by lookup table."""

import numpy as np

from vision.arrays import RgbImage

LINEAR_LEVEL_COUNT = 2**14

SRGB_LEVELS = np.linspace(0, 1, 256, dtype=np.float32)
LINEAR_BY_SRGB = np.where(SRGB_LEVELS <= 0.04045, SRGB_LEVELS / 12.92, ((SRGB_LEVELS + 0.055) / 1.055) ** 2.4)
SRGB_BY_LINEAR = (
    np.interp(np.linspace(0, 1, LINEAR_LEVEL_COUNT), LINEAR_BY_SRGB, np.arange(256)).round().astype(np.uint8)
)


def encode_srgb(linear: np.ndarray) -> RgbImage:
    """Values outside 0..1 are clipped."""
    return SRGB_BY_LINEAR.take((linear * (LINEAR_LEVEL_COUNT - 1)).astype(np.intp), mode="clip")
