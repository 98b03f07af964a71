"""Draws sandals and flip-flops from above, of which the labels have few. Points are in shoe lengths, toe down."""

import numpy as np

from training.shoes.labels import CUTOUT_SIZE, LabelledShoe
from vision.arrays import FloatArray, Mask, Points
from vision.garment.shoe_network import ShoeStyle, ShoeView
from vision.layer import Box, Layer, composite_layers
from vision.raster import blur_image, erode_mask, fill_polygon, fill_unknown, resize_image

SHAPE = (CUTOUT_SIZE + 8, CUTOUT_SIZE * 2 // 3)
SOLE_X = (0, 0.11, 0.14, 0.13, 0.19, 0.16, 0.05, -0.11, -0.2, -0.16, -0.14, -0.11)
SOLE_Y = (0, 0.04, 0.2, 0.42, 0.7, 0.94, 1.01, 0.93, 0.7, 0.42, 0.2, 0.04)
SOLE_OUTLINE = np.column_stack([SOLE_X, SOLE_Y])
FLIP_FLOP_PROBABILITY = 0.45
SAME_COLOUR_PROBABILITY = 0.25


def draw_sandal(
    footbed_source: LabelledShoe, strap_source: LabelledShoe, generator: np.random.Generator
) -> LabelledShoe:
    """The footbed and the straps take their materials from two photographed shoes."""
    is_flip_flop = generator.random() < FLIP_FLOP_PROBABILITY
    if generator.random() < SAME_COLOUR_PROBABILITY:
        strap_source = footbed_source
    outline = (SOLE_OUTLINE + generator.normal(0, 0.008, SOLE_OUTLINE.shape)) * (generator.uniform(0.9, 1.2), 1)
    sole = (blur_image(fill_polygon(_convert_to_pixels(outline), SHAPE), 4) > 0.5).astype(np.float32)
    straps = _draw_thong(generator) if is_flip_flop else _draw_bands(generator)
    footbed = blur_image(erode_mask(sole, generator.uniform(1, 6)), 0.8)

    material = _extract_material(footbed_source, generator)
    mean_colour = material.mean(axis=(0, 1))
    material = mean_colour + generator.uniform(0.1, 0.7) * (material - mean_colour)
    gains = 1 + (1 - footbed) * generator.uniform(-0.6, 0.3)
    gains *= 1 - generator.uniform(0.2, 0.8) * blur_image(np.roll(straps, generator.integers(-3, 7), axis=0), 3)
    strap_gains = generator.uniform(0.5, 0.9) + 0.45 * blur_image(straps, 2.5)
    box = Box(0, 0, *SHAPE[::-1])
    layers = [
        Layer.from_colour(np.clip(gains[..., None] * material, 0, 1), blur_image(sole, 0.6), box),
        Layer.from_colour(
            np.clip(strap_gains[..., None] * _extract_material(strap_source, generator), 0, 1), straps, box
        ),
    ]
    masks = np.dstack([np.ones(SHAPE, np.float32), footbed * (1 - straps)])
    style = ShoeStyle.FLIP_FLOP if is_flip_flop else ShoeStyle.SANDAL
    return LabelledShoe(composite_layers(layers).pixels, masks, np.array([0.0, 1.0]), style, ShoeView.TOP, False)


def _convert_to_pixels(points: Points) -> Points:
    return CUTOUT_SIZE * points + (SHAPE[1] / 2, 4)


def _extract_material(shoe: LabelledShoe, generator: np.random.Generator) -> FloatArray:
    """Return a random quarter of the shoe's photo, enlarged to SHAPE."""
    layer = Layer(shoe.pixels, Box(0, 0, *shoe.pixels.shape[1::-1]))
    colour = fill_unknown(layer.colour, layer.alpha > 0.9)
    height, width = np.array(layer.box.shape) // 2
    top, left = generator.integers(height), generator.integers(width)
    return resize_image(colour[top : top + height, left : left + width], SHAPE)


def _draw_strap(points: Points, width: float) -> Mask:
    """Return a band of `width` along the parabola through three `points`."""
    curve = np.vander(np.linspace(0, 2, 12), 3) @ np.polyfit(range(3), _convert_to_pixels(points), 2)
    half_width = np.array([0, CUTOUT_SIZE * width / 2])
    return fill_polygon(np.vstack([curve - half_width, curve[::-1] + half_width]), SHAPE)


def _draw_thong(generator: np.random.Generator) -> Mask:
    post = generator.normal((0.03, 0.75), (0.015, 0.04))
    end_y, width = generator.uniform(0.28, 0.45), generator.uniform(0.07, 0.26)
    ends = [np.array([sign * generator.uniform(0.15, 0.21), end_y]) for sign in (-1, 1)]
    return np.max([_draw_strap(np.array([end, (end + post) / 2 + (0.15 * end[0], 0), post]), width) for end in ends], 0)


def _draw_bands(generator: np.random.Generator) -> Mask:
    band_count = generator.integers(1, 4)
    rows = np.linspace(generator.uniform(0.62, 0.74), generator.uniform(0.28, 0.5), band_count)
    width, tilt = generator.uniform(0.1, 0.4) / band_count, generator.normal(0, 0.05)
    straps = []
    for index, row in enumerate(rows):
        reach, rise = generator.uniform(0.18, 0.23), tilt * (-1) ** index
        points = np.array([(-reach, row - rise), (0, row + generator.uniform(-0.08, 0.02)), (reach, row + rise)])
        straps.append(_draw_strap(points, width))
    return np.max(straps, axis=0)
