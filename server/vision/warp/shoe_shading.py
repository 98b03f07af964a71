"""Lights a shoe's solid, and draws the foot in an open shoe. Vectors point right, down and towards the camera."""

import numpy as np

from vision.arrays import FloatArray
from vision.garment.shoe_model import (
    ARCH_POSITIONS,
    ARCH_RISES,
    TEXEL_OFFSETS,
    TEXEL_POSITIONS,
    TEXEL_RISES,
    Shoe,
    interpolate_texels,
)
from vision.geometry import normalize_vectors
from vision.layer import Layer, composite_layers
from vision.raster import blur_image, smoothstep

LIGHT_DIRECTION = normalize_vectors(np.array([-0.2, -0.55, 0.8]))
HIGHLIGHT_NORMAL = normalize_vectors(np.array([-0.12, -0.62, 0.78]))
HIGHLIGHT_EXPONENT = 36
AMBIENT_GAIN = 0.76
DIFFUSE_GAIN = 0.28
NORMAL_SMOOTHING_VERTICES = 0.7
# The floor shades the edge of the sole, and the leg shades the back of the shoe.
OCCLUSION = (1 - 0.3 * (1 - ARCH_RISES) ** 12) * (1 - 0.1 * smoothstep(0.55, 0.2, ARCH_POSITIONS))
# Creases and grain break up a reflection.
HIGHLIGHT_PATTERN = smoothstep(0.42, 0.75, TEXEL_POSITIONS) * np.clip(
    1 + 1.2 * blur_image(np.random.default_rng(0).standard_normal(TEXEL_RISES.shape), 1.2), 0, None
)

# Sideways offsets of the gaps between the toes, from the big toe outwards.
TOE_GAP_OFFSETS = np.array([-0.28, 0.12, 0.45, 0.72])
TOE_GAPS = np.exp(-(((TEXEL_OFFSETS[..., None] - TOE_GAP_OFFSETS) / 0.06) ** 2)).sum(axis=2)
FOOT_GAINS = 1.06 - 0.14 * TEXEL_OFFSETS**2 - 0.4 * TOE_GAPS * smoothstep(0.78, 0.86, TEXEL_POSITIONS)
# The top of the foot fades into the leg behind it.
FOOT_ALPHA = 1 - smoothstep(0.56, 0.38, TEXEL_POSITIONS) * smoothstep(0.45, 0.8, TEXEL_RISES)
FOOT_FADE_HEIGHTS = (0.26, 0.15)  # above the heel
STRAP_SHADOW_STRENGTH = 0.4
STRAP_SHADOW_TEXELS = 2.0


def compute_surface_normals(points: FloatArray) -> FloatArray:
    """Return the unit normals of a grid of `points`, (arches, vertices, 3)."""
    normals = normalize_vectors(np.cross(np.gradient(points, axis=0), np.gradient(points, axis=1)))
    # Both sides of the last arches meet at the tip of the toe, which faces forward.
    normals[-2:] = (normals[-2:] + normals[-2:, ::-1]) / 2
    return normalize_vectors(blur_image(normals, NORMAL_SMOOTHING_VERTICES))


def compute_gains(normals: FloatArray) -> FloatArray:
    return OCCLUSION * (AMBIENT_GAIN + DIFFUSE_GAIN * np.maximum(normals @ LIGHT_DIRECTION, 0))


def add_highlight(texture: Layer, normals: FloatArray, gloss: float) -> Layer:
    alignment = interpolate_texels(np.maximum(normals @ HIGHLIGHT_NORMAL, 0.5))
    strengths = (gloss * HIGHLIGHT_PATTERN * alignment**HIGHLIGHT_EXPONENT)[..., None]
    return Layer(texture.pixels + strengths * (texture.pixels[..., 3:] - texture.pixels), texture.box)


def insert_foot(shoe: Shoe, skin_colour: FloatArray) -> Layer:
    """Return the texture of `shoe` with skin in its holes."""
    texture, heights = shoe.texture, interpolate_texels(shoe.heights) - shoe.heel_height
    alpha = np.maximum(FOOT_ALPHA, smoothstep(*FOOT_FADE_HEIGHTS, heights))
    gains = FOOT_GAINS * (1 - STRAP_SHADOW_STRENGTH * blur_image(texture.alpha, STRAP_SHADOW_TEXELS))
    foot = Layer.from_colour(np.minimum(gains[..., None] * skin_colour, 1), alpha, texture.box)
    return composite_layers([foot, texture])
