"""Shadows of the figure on the floor."""

import cv2
import numpy as np

from vision.arrays import FloatArray, Mask, Points, RgbImage
from vision.raster import blur_image, resize_image, smoothstep
from vision.scene.camera import project_points
from vision.scene.rigs import LightRig
from vision.scene.srgb import encode_srgb

# No shadow is visible above this row.
FLOOR_TOP_Y = 680
REDUCTION_FACTOR = 4
# In reduced pixels.
PENUMBRA_SIGMAS = (0.8, 2.5, 7.0, 20.0)
# Below this height, each leg casts its shadow from its own sole.
KNEE_HEIGHT_PIXELS = 260
# The cast shadow fades out between these heights of the figure, before it would reach a wall.
SHADOW_FADE_HEIGHTS_PIXELS = (250, 1300)
# A shoe seen from the front touches the floor over this many rows above its lowest point.
SOLE_DEPTH_PIXELS = 56
# Each is (sigma in pixels, downward offset in pixels, opacity), from the contact line to the ambient occlusion.
SOLE_SHADOWS = ((2.0, 2, 0.9), (7.0, 4, 0.75), (24.0, 0, 0.75))


def assign_columns_to_soles(sole_points: Points, column_count: int) -> np.ndarray:
    """Return the index of the nearest sole for each column."""
    return np.abs(np.arange(column_count)[:, None] - sole_points[:, 0]).argmin(axis=1)


def add_penumbra(silhouette: Mask, heights: FloatArray, rig: LightRig) -> FloatArray:
    """Blur each row in proportion to its height above the floor."""
    sigmas = heights * np.radians(rig.radius_degrees) / np.sin(np.radians(rig.elevation_degrees)) / 2
    levels = np.interp(sigmas, PENUMBRA_SIGMAS, range(len(PENUMBRA_SIGMAS))).astype(np.float32)
    blurred = np.zeros_like(silhouette)
    for level, sigma in enumerate(PENUMBRA_SIGMAS):
        blurred += np.maximum(1 - np.abs(levels - level), 0) * blur_image(silhouette, sigma)
    return blurred


def compute_floor_homography(sole_y: float, rig: LightRig) -> np.ndarray:
    """Map the upright silhouette to its shadow on the floor. Both, and `sole_y`, are in reduced pixels."""
    corners = np.array([[-1.0, 0, 0], [1, 0, 0], [1, 1, 0], [-1, 1, 0]])
    floor_corners = corners - rig.direction * corners[:, 1:2] / rig.direction[1]
    pixels = project_points(np.stack([corners, floor_corners])) / REDUCTION_FACTOR
    pixels[..., 1] += sole_y - pixels[0, 0, 1]
    return cv2.getPerspectiveTransform(*pixels.astype(np.float32))


def compute_cast_shadow(alpha: Mask, sole_points: Points, rig: LightRig) -> Mask:
    """Return the coverage of the key light's shadow, at reduced resolution."""
    height, width = (size // REDUCTION_FACTOR for size in alpha.shape)
    silhouette = resize_image(alpha, (height, width))
    reduced_soles = sole_points / REDUCTION_FACTOR
    nearest_sole = assign_columns_to_soles(reduced_soles, width)
    shadow = np.zeros_like(silhouette)
    for index, sole_y in enumerate(reduced_soles[:, 1]):
        heights = sole_y - np.arange(height)[:, None]
        is_caster = (nearest_sole == index) | (heights * REDUCTION_FACTOR > KNEE_HEIGHT_PIXELS)
        caster = add_penumbra(silhouette * is_caster, heights, rig)
        caster *= 1 - smoothstep(*SHADOW_FADE_HEIGHTS_PIXELS, heights * REDUCTION_FACTOR)
        shadow = np.maximum(shadow, cv2.warpPerspective(caster, compute_floor_homography(sole_y, rig), (width, height)))
    return blur_image(shadow, PENUMBRA_SIGMAS[0])


def compute_sole_transmission(alpha: Mask, sole_points: Points) -> Mask:
    """Return the share of light that reaches the floor around the soles, at half resolution."""
    reduced_alpha = resize_image(alpha, tuple(size // 2 for size in alpha.shape))
    sole_rows = sole_points[assign_columns_to_soles(sole_points / 2, reduced_alpha.shape[1]), 1]
    heights = sole_rows.astype(np.float32) - np.arange(0, len(alpha), 2, dtype=np.float32)[:, None]
    soles = reduced_alpha * smoothstep(SOLE_DEPTH_PIXELS, SOLE_DEPTH_PIXELS / 3, heights)
    transmission = np.ones_like(soles)
    for sigma, offset, opacity in SOLE_SHADOWS:
        shifted = np.pad(soles, ((offset // 2, 0), (0, 0)))[: len(soles)]
        transmission *= 1 - opacity * blur_image(shifted, sigma / 2)
    return transmission


def draw_floor_shadows(scene: RgbImage, alpha: Mask, sole_points: Points, rig: LightRig) -> None:
    """Darken the floor of `scene` in place."""
    floor = scene[FLOOR_TOP_Y:]
    sole_transmission = compute_sole_transmission(alpha[FLOOR_TOP_Y:], sole_points - (0, FLOOR_TOP_Y))
    footprint_centres = sole_points - (0, SOLE_DEPTH_PIXELS / 5)
    cast_shadow = compute_cast_shadow(alpha, footprint_centres, rig)[FLOOR_TOP_Y // REDUCTION_FACTOR :]
    cast_shadow = resize_image(cast_shadow, sole_transmission.shape)
    transmission = cv2.merge([sole_transmission * (1 - cast_shadow * (1 - share)) for share in rig.shadow])
    # Scaling linear light by a factor scales its sRGB value by that factor's own sRGB value.
    cv2.multiply(floor, resize_image(encode_srgb(transmission), floor.shape), floor, scale=1 / 255)
