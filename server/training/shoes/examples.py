"""Mixes labelled photos with rendered scans and solids, and turns, recolours and clutters them."""

from collections.abc import Sequence
from dataclasses import replace

import cv2
import numpy as np
from scipy.ndimage import center_of_mass

from training.encoding import Arrays
from training.shoes.clutter import add_clutter
from training.shoes.labels import LabelledShoe
from training.shoes.materials import paint_solid
from training.shoes.pairs import create_pair, warp_image
from training.shoes.point_cloud import PointCloud
from training.shoes.scenes import render_scene
from training.shoes.solids import create_solid
from vision.arrays import FloatArray
from vision.garment.shoe_network import INPUT_SIZE, ShoeStyle, ShoeView, compute_input_scales, encode_pixels
from vision.geometry import normalize_vectors, rotate_vectors

MAP_SIZE = INPUT_SIZE // 2
# Factors on the sampling probability, for the kinds of photo that the labels have few of.
SIDE_VIEW_WEIGHT = 2.5
PRODUCT_WEIGHT = 1.5
STYLE_WEIGHTS = {ShoeStyle.UNUSABLE: 0.5, ShoeStyle.SANDAL: 1.3, ShoeStyle.FLIP_FLOP: 2.5, ShoeStyle.BOOT: 1.6}
SINGLE_PROBABILITY = 0.35
PASTED_PAIR_PROBABILITIES = {ShoeView.TOP: 0.1, ShoeView.SIDE: 0.22}
TALL_SHAFT_PROBABILITY = 0.45
SHAFT_ROW_SHARE = 0.4
FREE_ROTATION_PROBABILITY = 0.33
CLUTTER_PROBABILITY = 0.16
# Of a photo, a scan and a procedural solid.
SOURCE_PROBABILITIES = (0.33, 0.46, 0.21)
# The scans are mostly trainers and boat shoes.
SCAN_STYLE_WEIGHTS = {
    ShoeStyle.CLOSED: 1,
    ShoeStyle.BOOT: 2.5,
    ShoeStyle.OPEN: 6,
    ShoeStyle.SANDAL: 5,
    ShoeStyle.FLIP_FLOP: 1.5,
}
SOLID_STYLE_COUNTS = {
    ShoeStyle.CLOSED: 40,
    ShoeStyle.BOOT: 110,
    ShoeStyle.OPEN: 160,
    ShoeStyle.SANDAL: 160,
    ShoeStyle.FLIP_FLOP: 35,
}
VIEWS_PER_PROP = 6
MIN_ALTERNATIVE_AREA_RATIO = 0.25
# Two shoes are side by side if their centres differ by this many columns per row.
MIN_SIDE_BY_SIDE_RATIO = 0.7


class ShoeExamples:
    def __init__(self, photos: Sequence[LabelledShoe], scans: Sequence[PointCloud], seed: int) -> None:
        self.generator = generator = np.random.default_rng(seed)
        self.photos = photos
        self.photo_weights = np.array([_compute_sampling_weight(photo) for photo in photos])
        self.scans = scans
        self.scan_weights = np.array([SCAN_STYLE_WEIGHTS.get(scan.style, 0) for scan in scans])
        self.solids = [
            paint_solid(create_solid(style, generator), generator)
            for style, count in SOLID_STYLE_COUNTS.items()
            for _ in range(count)
        ]
        props = [scan for scan in scans if scan.style == ShoeStyle.UNUSABLE]
        self.props = [render_scene(prop, generator).pixels for prop in VIEWS_PER_PROP * props]

    def sample_example(self) -> Arrays:
        generator = self.generator
        sample_shoe = (self._sample_photo, self._render_scan, self._render_solid)
        shoe = sample_shoe[generator.choice(len(sample_shoe), p=SOURCE_PROBABILITIES)]()
        if shoe.style != ShoeStyle.UNUSABLE and generator.random() < CLUTTER_PROBABILITY:
            shoe = add_clutter(shoe, self.props, generator)
        return _create_example(shoe.flip_horizontally() if generator.random() < 0.5 else shoe, generator)

    def _sample_photo(self) -> LabelledShoe:
        return _rearrange_shoe(self.photos[self._sample_index(self.photo_weights)], self.generator)

    def _render_scan(self) -> LabelledShoe:
        return render_scene(self.scans[self._sample_index(self.scan_weights)], self.generator)

    def _render_solid(self) -> LabelledShoe:
        return render_scene(self.solids[self.generator.integers(len(self.solids))], self.generator)

    def _sample_index(self, weights: FloatArray) -> int:
        return int(self.generator.choice(len(weights), p=weights / weights.sum()))


def _compute_sampling_weight(shoe: LabelledShoe) -> float:
    view_weight = SIDE_VIEW_WEIGHT if shoe.view == ShoeView.SIDE else 1
    return view_weight * STYLE_WEIGHTS.get(shoe.style, 1) * (PRODUCT_WEIGHT if shoe.is_product else 1)


def _rearrange_shoe(shoe: LabelledShoe, generator: np.random.Generator) -> LabelledShoe:
    if shoe.style == ShoeStyle.BOOT and shoe.view == ShoeView.SIDE and generator.random() < TALL_SHAFT_PROBABILITY:
        shoe = _stretch_shaft(shoe, generator.uniform(1.2, 3.5))
    is_usable, draw = shoe.style != ShoeStyle.UNUSABLE, generator.random()
    if is_usable and draw < SINGLE_PROBABILITY:
        shoe = replace(shoe.drop_alternative(), pixels=shoe.pixels * shoe.masks[..., :1])
    elif is_usable and draw < SINGLE_PROBABILITY + PASTED_PAIR_PROBABILITIES[shoe.view]:
        shoe = create_pair(shoe, generator)
    return shoe


def _create_example(shoe: LabelledShoe, generator: np.random.Generator) -> Arrays:
    shoe, is_usable = _prefer_left_shoe(_warp_shoe(shoe, generator)), shoe.style != ShoeStyle.UNUSABLE
    alpha = cv2.resize(shoe.pixels[..., 3], (MAP_SIZE, MAP_SIZE), interpolation=cv2.INTER_AREA) * is_usable
    outline, opening, alternative = cv2.split(cv2.resize(shoe.masks, alpha.shape, interpolation=cv2.INTER_AREA))
    # The straps of a photographed flip-flop are not labelled.
    opening_weights = alpha * outline * (shoe.style != ShoeStyle.FLIP_FLOP or shoe.is_product)
    return {
        "images": encode_pixels(_recolour_pixels(shoe.pixels, generator)),
        "choices": np.stack([outline, alternative if _has_alternative(shoe) else outline]),
        "opening": opening[None],
        "map_weights": np.stack([alpha, opening_weights, alpha * outline]),
        "direction": shoe.direction.astype(np.float32),
        "view": np.array(list(ShoeView).index(shoe.view) if is_usable else -1),
        "style": np.array(list(ShoeStyle).index(shoe.style)),
    }


def _has_alternative(shoe: LabelledShoe) -> bool:
    area, _, alternative_area = shoe.pixels[..., 3].ravel() @ shoe.masks.reshape(-1, 3)
    return bool(alternative_area > MIN_ALTERNATIVE_AREA_RATIO * area)


def _prefer_left_shoe(shoe: LabelledShoe) -> LabelledShoe:
    """Of two equally good shoes side by side, make the labelled one the left one in the image, and the only target."""
    if shoe.style == ShoeStyle.UNUSABLE or not _has_alternative(shoe):
        return shoe
    centre, other_centre = (center_of_mass(shoe.masks[::4, ::4, index] * shoe.pixels[::4, ::4, 3]) for index in (0, 2))
    row_offset, column_offset = np.subtract(other_centre, centre)
    if abs(column_offset) < MIN_SIDE_BY_SIDE_RATIO * abs(row_offset):
        return shoe
    shoe = shoe.drop_alternative()
    return shoe if column_offset > 0 else shoe.flip_horizontally()


def _stretch_shaft(shoe: LabelledShoe, factor: float) -> LabelledShoe:
    shaft_rows = np.arange(0, int(SHAFT_ROW_SHARE * len(shoe.pixels)), 1 / factor).astype(int)
    rows = np.concatenate([shaft_rows, np.arange(shaft_rows[-1] + 1, len(shoe.pixels))])
    return replace(shoe, pixels=shoe.pixels[rows], masks=shoe.masks[rows])


def _warp_shoe(shoe: LabelledShoe, generator: np.random.Generator) -> LabelledShoe:
    """Apply a random affine map, and fit the result into the network's input."""
    matrix = np.diag([np.exp(generator.normal(0, 0.08)), 1])
    matrix[0, 1] = generator.normal(0, 0.06)
    if shoe.view == ShoeView.SIDE:
        # A shear imitates a toe that is turned towards or away from the camera.
        matrix[1, 0] = np.sign(shoe.direction[0]) * generator.uniform(-0.1, 0.1)
        angle = generator.normal(0, 0.1)
    elif generator.random() < FREE_ROTATION_PROBABILITY:
        angle = generator.uniform(-np.pi, np.pi)
    else:
        angle = generator.normal(0, 0.2)
    matrix = rotate_vectors(np.eye(2), angle) @ matrix
    points = 2 * np.argwhere(shoe.pixels[::2, ::2, 3] > 0.5)[:, ::-1] @ matrix.T
    scales = generator.uniform(0.92, 1.06) * compute_input_scales(np.ptp(points, axis=0) + 2)
    offset = INPUT_SIZE / 2 - scales * (points.min(axis=0) + points.max(axis=0)) / 2 + generator.normal(0, 2, 2)
    matrix = scales[:, None] * matrix
    affine = np.column_stack([matrix, offset])
    pixels, masks = (warp_image(image, affine, (INPUT_SIZE, INPUT_SIZE)) for image in (shoe.pixels, shoe.masks))
    return replace(shoe, pixels=pixels, masks=masks, direction=normalize_vectors(matrix @ shoe.direction))


def _recolour_pixels(pixels: FloatArray, generator: np.random.Generator) -> FloatArray:
    """Shuffle the channels, and vary saturation, contrast and brightness."""
    saturation, contrast = generator.uniform(0.4, 1.4), np.exp(generator.normal(-0.02, 0.2))
    channels = np.eye(3)[generator.permutation(3)] if generator.random() < 0.5 else np.eye(3)
    matrix = np.eye(4)
    matrix[:3, :3] = contrast * (saturation * channels + (1 - saturation) / 3)
    matrix[:3, 3] = generator.uniform(0, 0.6) * max(1 - contrast, 0) + generator.normal(0.01, 0.025)
    return np.clip(cv2.transform(pixels, matrix), 0, pixels[..., 3:])
