"""Adds what a cut-out wrongly keeps of the floor: a contact shadow, or a patch of a rug or a box."""

import numpy as np

from training.shoes.pairs import warp_image
from vision.arrays import FloatArray, Mask
from vision.detection.colour_evidence import fill_convex_hull
from vision.raster import blur_image, resize_image, smoothstep

PATCH_PROBABILITY = 0.25
# Fills the gap under an arch, or between the shoes of a pair.
HULL_PROBABILITY = 0.3


def draw_remnant(alpha: Mask, is_side_view: bool, generator: np.random.Generator) -> FloatArray:
    """Return premultiplied pixels to draw behind the shoes of opacity `alpha`."""
    is_patch = generator.random() < PATCH_PROBABILITY
    angle = generator.normal(0, 0.4) if is_side_view and not is_patch else generator.uniform(-np.pi, np.pi)
    distance = generator.uniform(10, 30) if is_patch else generator.uniform(2, 8)
    caster = fill_convex_hull(alpha > 0.5).astype(np.float32) if generator.random() < HULL_PROBABILITY else alpha
    if is_side_view and not is_patch:
        caster = caster * (np.cumsum(alpha, axis=0) > 3)
    shift = distance * np.array([np.sin(angle), np.cos(angle)])
    region = blur_image(warp_image(caster, np.column_stack([np.eye(2), shift]), alpha.shape), distance / 2)
    opacity = smoothstep(0.45, 0.6, region + 0.25 * _create_noise(alpha.shape, 6, generator) * (region > 0.1))

    tint = generator.normal(0, 0.15 if is_patch else generator.choice([0.01, 0.08]), 3)
    colour = generator.uniform(0.3, 0.9) + tint
    gains = 1 - generator.uniform(0.4, 1.8) * blur_image(alpha, generator.uniform(1.5, 4))
    gains += (0.25 if is_patch else 0.04) * _create_noise(alpha.shape, generator.integers(10, 60), generator)
    return np.dstack([np.clip(np.maximum(gains, 0.1)[..., None] * colour, 0, 1) * opacity[..., None], opacity])


def _create_noise(shape: tuple[int, ...], cell_count: int, generator: np.random.Generator) -> FloatArray:
    return resize_image(generator.normal(0, 1, (cell_count, cell_count)).astype(np.float32), shape)
