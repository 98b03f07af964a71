"""Lighting of the figure, in linear RGB."""

import numpy as np

from vision.arrays import FloatArray, Mask, RgbImage
from vision.raster import blur_image, compute_inner_distance, resize_image
from vision.scene.rigs import LightRig
from vision.scene.srgb import decode_srgb, encode_srgb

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


def compute_light_gain(alpha: Mask, rig: LightRig) -> FloatArray:
    reduced_shape = tuple(max(size // REDUCTION_FACTOR, 2) for size in alpha.shape)
    incidence = np.maximum(estimate_normals(resize_image(alpha, reduced_shape)) @ rig.direction, 0)
    gain = incidence[..., None] * rig.key + rig.ambient
    return resize_image(gain.astype(np.float32), alpha.shape)


def apply_light_gain(linear: FloatArray, gain: FloatArray) -> FloatArray:
    """Multiply by `gain`. A gain above 1 rolls off towards white, so that pale fabric keeps its folds."""
    lit = linear * gain
    return lit / np.maximum(lit - linear + 1, 1)


def relight_figure(colour: RgbImage, alpha: Mask, rig: LightRig) -> RgbImage:
    return encode_srgb(apply_light_gain(decode_srgb(colour), compute_light_gain(alpha, rig)))
