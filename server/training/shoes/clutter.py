"""Adds what a cut-out can keep besides the shoes: a piece of floor, a prop or a hand."""

from collections.abc import Sequence
from dataclasses import replace

import cv2
import numpy as np

from training.shoes.labels import LabelledShoe
from training.shoes.materials import sample_colour, sample_noise
from training.shoes.pairs import warp_image
from vision.arrays import FloatArray, Mask
from vision.geometry import normalize_vectors, rotate_vectors
from vision.layer import Box, Layer, composite_layers
from vision.raster import blur_image, compute_inner_distance, smoothstep

MARGIN_RATIO = 0.3
SKIN_COLOURS = np.array([(245, 205, 185), (215, 160, 125), (105, 65, 45)]) / 255
FLOOR_PROBABILITY = 0.45
PROP_PROBABILITY = 0.33


def add_clutter(shoe: LabelledShoe, props: Sequence[FloatArray], generator: np.random.Generator) -> LabelledShoe:
    """`props` are premultiplied RGBA images."""
    layer = Layer(shoe.pixels, Box(0, 0, *shoe.pixels.shape[1::-1]))
    box = layer.box.expand(round(MARGIN_RATIO * max(layer.box.shape)))
    masks = np.zeros((*box.shape, 3), np.float32)
    masks[layer.box.get_slices(box)] = shoe.masks
    layer, draw, front = layer.crop_to(box), generator.random(), np.zeros((*box.shape, 4), np.float32)
    if draw < FLOOR_PROBABILITY:
        back = _draw_floor(layer.alpha, generator)
    elif draw < FLOOR_PROBABILITY + PROP_PROBABILITY:
        back = _place_prop(layer.alpha, props[int(generator.integers(len(props)))], generator)
    else:
        back, front = _draw_hand(layer.alpha, generator)
    scene = composite_layers([Layer(back, box), layer, Layer(front, box)], box)
    shares = layer.alpha * (1 - front[..., 3]) / np.maximum(scene.alpha, 0.001)
    return replace(shoe, pixels=scene.pixels, masks=masks * np.minimum(shares, 1)[..., None])


def _draw_floor(alpha: Mask, generator: np.random.Generator) -> FloatArray:
    """Return a ragged patch of shaded floor under and between the shoes."""
    shift = np.column_stack([np.eye(2), generator.normal((0, 6), (8, 4))])
    radius = int(generator.integers(7, 30))
    shadow = np.asarray(cv2.blur(warp_image(alpha, shift, alpha.shape), (radius, radius)), np.float32)
    rows = np.flatnonzero(alpha.max(axis=1) > 0.5)
    first_row, last_row = np.quantile(rows, (0.2, 0.7))
    lowness = smoothstep(first_row, last_row, np.arange(len(alpha)))[:, None]
    noise = sample_noise(alpha.shape, generator.integers(5, 14), generator)
    mask = smoothstep(0.35, 0.4, shadow * lowness * (1 + 0.6 * noise))
    grain = generator.uniform(0, 0.1) * sample_noise(alpha.shape, generator.integers(8, 90), generator)
    colour = (sample_colour(generator) + generator.uniform(0.3, 0.8)) / 2
    return _premultiply((1 - generator.uniform(0.2, 0.8) * shadow + grain)[..., None] * colour, mask)


def _place_prop(alpha: Mask, prop: FloatArray, generator: np.random.Generator) -> FloatArray:
    """Return `prop`, whole or torn, behind or under the shoes."""
    points = np.argwhere(alpha[::3, ::3] > 0.5)[:, ::-1] * 3
    size = np.ptp(points, axis=0).max() * generator.uniform(0.25, 0.9)
    centre = points[generator.integers(len(points))] + size * generator.normal((0, 0.2), 0.15)
    scale = size / max(prop.shape)
    affine = np.column_stack([scale * np.eye(2), centre - scale * np.array(prop.shape[1::-1]) / 2])
    noise = sample_noise(alpha.shape, 6, generator) + generator.uniform(0, 2)
    return warp_image(prop, affine, alpha.shape) * smoothstep(0, 0.05, noise)[..., None]


def _draw_hand(alpha: Mask, generator: np.random.Generator) -> tuple[FloatArray, FloatArray]:
    """Return a wrist and a palm behind the shoes' outline, and the fingers that reach over it."""
    points = np.argwhere(alpha[::3, ::3] > 0.5)[:, ::-1] * 3
    length, outward = np.ptp(points, axis=0).max(), normalize_vectors(generator.normal((0, 0.5), 1))
    grip = points[np.argmax(points @ outward)]
    back, front = np.zeros((2, *alpha.shape), np.uint8)

    def draw_limb(mask: np.ndarray, start: FloatArray, offset: FloatArray, width: float) -> None:
        cv2.line(
            mask,
            start.astype(int).tolist(),
            (start + length * offset).astype(int).tolist(),
            (1,),
            max(1, round(length * width)),
        )

    draw_limb(back, grip, 0.05 * outward, generator.uniform(0.16, 0.28))
    draw_limb(back, grip, generator.uniform(0, 0.4) * rotate_vectors(outward, generator.normal(0, 0.5)), 0.17)
    inward = rotate_vectors(-outward, generator.normal(0, 0.4))
    for index in range(generator.integers(5)):
        start = grip + 0.05 * length * (outward + 1.1 * (index - 1.5) * outward[::-1] * (1, -1))
        draw_limb(front, start, generator.uniform(0.06, 0.16) * inward, 0.046)
    colour = generator.dirichlet(np.full(3, 0.6)) @ SKIN_COLOURS
    noise = 0.06 * sample_noise(alpha.shape, 16, generator)
    back_pixels, front_pixels = (
        _premultiply(
            (0.7 + 0.3 * smoothstep(0, 6, compute_inner_distance(mask)) + noise)[..., None] * colour,
            blur_image(mask, 0.6),
        )
        for mask in (back, front)
    )
    return back_pixels, front_pixels


def _premultiply(colour: FloatArray, alpha: Mask) -> FloatArray:
    return np.dstack([colour.clip(0, 1) * alpha[..., None], alpha]).astype(np.float32)
