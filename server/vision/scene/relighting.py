"""Lighting of the figure, in linear RGB."""

from functools import cache

import numpy as np

from vision.arrays import FloatArray, Mask, RgbImage
from vision.raster import blur_image, compute_inner_distance, resize_image
from vision.scene.rigs import LightRig
from vision.scene.srgb import LINEAR_BY_SRGB, encode_srgb

# Light varies smoothly, so it is computed at a fraction of the canvas resolution.
REDUCTION_FACTOR = 4
# Depth is this multiple of the square root of the distance to the outline, both in reduced pixels.
INFLATION_SCALE = 4.0
NORMAL_SIGMA_PIXELS = 3.0


def estimate_normals(alpha: Mask) -> FloatArray:
    """Return unit normals (height, width, 3) of the inflated silhouette, in world coordinates."""
    depth = blur_image(INFLATION_SCALE * np.sqrt(compute_inner_distance(alpha)), NORMAL_SIGMA_PIXELS)
    downward_slope, rightward_slope = np.gradient(depth)
    normals = np.dstack([-rightward_slope, downward_slope, np.ones_like(depth)])
    return normals / np.linalg.norm(normals, axis=2, keepdims=True)


def estimate_incidence(alpha: Mask, rig: LightRig) -> np.ndarray:
    """Return the cosine of the key light's angle of incidence, in 0..255."""
    reduced_shape = tuple(max(size // REDUCTION_FACTOR, 2) for size in alpha.shape)
    cosines = np.maximum(estimate_normals(resize_image(alpha, reduced_shape)) @ rig.direction, 0)
    return resize_image((255 * cosines).astype(np.uint8), alpha.shape)


@cache
def build_lighting_table(rig: LightRig) -> RgbImage:
    """Return the lit sRGB value, indexed by incidence, unlit sRGB value and channel."""
    gain = np.linspace(0, 1, 256)[:, None, None] * rig.key + rig.ambient
    linear = LINEAR_BY_SRGB[None, :, None]
    # A gain above 1 rolls off towards white, so that pale fabric keeps its folds.
    return encode_srgb(linear * gain / (1 + linear * np.maximum(gain - 1, 0)))


def relight_figure(colour: RgbImage, alpha: Mask, rig: LightRig) -> RgbImage:
    table = build_lighting_table(rig)
    row_offsets = 256 * estimate_incidence(alpha, rig).astype(np.uint16)
    return np.dstack([table[..., channel].take(row_offsets + colour[..., channel]) for channel in range(3)])
