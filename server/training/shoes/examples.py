"""Augments labelled shoes: alone, in their photographed pair or in a pasted one, turned and recoloured."""

from collections import deque
from collections.abc import Sequence
from dataclasses import replace

import cv2
import numpy as np

from training.encoding import Arrays
from training.shoes.labels import LabelledShoe
from training.shoes.pairs import create_pair, warp_image
from training.shoes.scenes import render_scene
from vision.arrays import FloatArray
from vision.garment.shoe_network import INPUT_SIZE, ShoeStyle, ShoeView, encode_pixels
from vision.geometry import normalize_vectors, rotate_vectors

MAP_SIZE = INPUT_SIZE // 2
# Factors on the sampling probability, for the kinds of photo that the labels have few of.
SIDE_VIEW_WEIGHT = 3.5
PRODUCT_WEIGHT = 2.0
STYLE_WEIGHTS = {ShoeStyle.UNUSABLE: 0.5, ShoeStyle.FLIP_FLOP: 1.5, ShoeStyle.BOOT: 1.6}
SINGLE_PROBABILITY = 0.35
PASTED_PAIR_PROBABILITIES = {ShoeView.TOP: 0.15, ShoeView.SIDE: 0.35}
MIRROR_PROBABILITY = 0.2
TALL_SHAFT_PROBABILITY = 0.45
SHAFT_ROW_SHARE = 0.4
FREE_ROTATION_PROBABILITY = 0.33
# The other shoe of a photographed pair has no outline, so loose straps and shadows count as part of it.
UNLABELLED_SHOE_WEIGHT = 0.3
SCENE_PROBABILITY = 0.5
# Rendering takes longer than a training step, so the recent scenes are reused.
NEW_SCENE_PROBABILITY = 0.2
RECENT_SCENE_COUNT = 400


def sample_example(
    shoes: Sequence[LabelledShoe], scenes: deque[LabelledShoe], generator: np.random.Generator
) -> Arrays:
    """Augment one of the photographed `shoes` or of the rendered `scenes`, to which this adds new ones."""
    if generator.random() < SCENE_PROBABILITY:
        if len(scenes) < RECENT_SCENE_COUNT or generator.random() < NEW_SCENE_PROBABILITY:
            scenes.append(render_scene(generator))
        return _create_example(scenes[generator.integers(len(scenes))], generator)
    weights = np.array([_compute_sampling_weight(shoe) for shoe in shoes])
    shoe = shoes[generator.choice(len(shoes), p=weights / weights.sum())]
    return _create_example(_rearrange_shoe(shoe, generator), generator)


def _compute_sampling_weight(shoe: LabelledShoe) -> float:
    view_weight = SIDE_VIEW_WEIGHT if shoe.view == ShoeView.SIDE else 1
    return view_weight * STYLE_WEIGHTS.get(shoe.style, 1) * (PRODUCT_WEIGHT if shoe.is_product else 1)


def _rearrange_shoe(shoe: LabelledShoe, generator: np.random.Generator) -> LabelledShoe:
    if shoe.style == ShoeStyle.BOOT and shoe.view == ShoeView.SIDE and generator.random() < TALL_SHAFT_PROBABILITY:
        shoe = _stretch_shaft(shoe, generator.uniform(1.2, 3.5))
    is_usable, draw = shoe.style != ShoeStyle.UNUSABLE, generator.random()
    if is_usable and draw < SINGLE_PROBABILITY:
        shoe = replace(shoe, pixels=shoe.pixels * shoe.masks[..., :1])
    elif is_usable and draw < SINGLE_PROBABILITY + PASTED_PAIR_PROBABILITIES[shoe.view]:
        shoe = create_pair(shoe, generator)
    return shoe


def _create_example(shoe: LabelledShoe, generator: np.random.Generator) -> Arrays:
    is_usable, is_mirrored = shoe.style != ShoeStyle.UNUSABLE, generator.random() < MIRROR_PROBABILITY
    shoe = _warp_shoe(shoe.flip_horizontally() if is_mirrored else shoe, generator)

    alpha = cv2.resize(shoe.pixels[..., 3], (MAP_SIZE, MAP_SIZE), interpolation=cv2.INTER_AREA) * is_usable
    outline, opening = cv2.split(cv2.resize(shoe.masks, (MAP_SIZE, MAP_SIZE), interpolation=cv2.INTER_AREA))
    is_left_hand = is_mirrored and shoe.is_pair
    shoe_weights = alpha * (UNLABELLED_SHOE_WEIGHT if is_left_hand else 1)
    # The straps of a flip-flop are not labelled.
    opening_weights = alpha * outline * (shoe.style != ShoeStyle.FLIP_FLOP)
    return {
        "images": encode_pixels(_recolour_pixels(shoe.pixels, generator)),
        "masks": np.stack([1 - outline if is_left_hand else outline, opening]),
        "map_weights": np.stack([shoe_weights, opening_weights, alpha * outline]),
        "direction": shoe.direction.astype(np.float32),
        "view": np.array(list(ShoeView).index(shoe.view) if is_usable else -1),
        "style": np.array(list(ShoeStyle).index(shoe.style)),
    }


def _stretch_shaft(shoe: LabelledShoe, factor: float) -> LabelledShoe:
    shaft_rows = np.arange(0, int(SHAFT_ROW_SHARE * len(shoe.pixels)), 1 / factor).astype(int)
    rows = np.concatenate([shaft_rows, np.arange(shaft_rows[-1] + 1, len(shoe.pixels))])
    return replace(shoe, pixels=shoe.pixels[rows], masks=shoe.masks[rows])


def _warp_shoe(shoe: LabelledShoe, generator: np.random.Generator) -> LabelledShoe:
    """Apply a random affine map, and fit the result into the network's input."""
    matrix = np.diag([np.exp(generator.normal(0, 0.12)), 1])
    matrix[0, 1] = generator.normal(0, 0.06)
    if shoe.view == ShoeView.SIDE:
        # A shear imitates a toe that is turned towards or away from the camera.
        matrix[1, 0] = np.sign(shoe.direction[0]) * generator.uniform(-0.2, 0.2)
        angle = generator.normal(0, 0.13)
    elif generator.random() < FREE_ROTATION_PROBABILITY:
        angle = generator.uniform(-np.pi, np.pi)
    else:
        angle = generator.normal(0, 0.2)
    matrix = rotate_vectors(np.eye(2), angle) @ matrix
    points = 2 * np.argwhere(shoe.pixels[::2, ::2, 3] > 0.5)[:, ::-1] @ matrix.T
    scale = INPUT_SIZE * generator.uniform(0.84, 1) / np.ptp(points, axis=0).max()
    offset = INPUT_SIZE / 2 - scale * (points.min(axis=0) + points.max(axis=0)) / 2 + generator.normal(0, 3, 2)
    affine = np.column_stack([scale * matrix, offset])
    pixels, masks = (warp_image(image, affine, (INPUT_SIZE, INPUT_SIZE)) for image in (shoe.pixels, shoe.masks))
    return replace(shoe, pixels=pixels, masks=masks, direction=normalize_vectors(matrix @ shoe.direction))


def _recolour_pixels(pixels: FloatArray, generator: np.random.Generator) -> FloatArray:
    """Shuffle the channels, and vary saturation, contrast and brightness."""
    saturation, contrast = generator.uniform(0.2, 1.3), np.exp(generator.normal(-0.1, 0.3))
    channels = np.eye(3)[generator.permutation(3)] if generator.random() < 0.5 else np.eye(3)
    matrix = np.eye(4)
    matrix[:3, :3] = contrast * (saturation * channels + (1 - saturation) / 3)
    matrix[:3, 3] = generator.uniform(0, 1) * (1 - contrast) + generator.normal(0, 0.04)
    return np.clip(cv2.transform(pixels, matrix), 0, pixels[..., 3:])
