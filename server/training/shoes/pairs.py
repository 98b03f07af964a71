"""Builds a pair from one labelled shoe, whose toe points right in a side view."""

from dataclasses import replace

import cv2
import numpy as np

from training.shoes.labels import LabelledShoe
from vision.arrays import FloatArray
from vision.garment.outline import find_column_extents
from vision.garment.shoe_network import ShoeStyle, ShoeView
from vision.geometry import normalize_vectors, rotate_vectors
from vision.layer import Box, Layer, composite_layers
from vision.raster import blur_image, erode_mask, smoothstep

DARK_UPPER_PROBABILITY = 0.4
LIGHT_SOLE_PROBABILITY = 0.6
REAR_VIEW_PROBABILITY = 0.35
SEAMLESS_PROBABILITY = 0.2
SEAM_PIXELS = 1.5
# The lower and upper bounds of the far shoe's (x, y) offset in a side view, in shoe lengths.
REAR_OFFSET_BOUNDS = ((-0.3, -0.2), (-0.08, -0.03))
FRONT_OFFSET_BOUNDS = ((0.08, -0.2), (0.3, -0.03))
WIDE_OFFSET_BOUNDS = ((-0.02, -0.26), (0.5, -0.03))


def create_pair(shoe: LabelledShoe, generator: np.random.Generator) -> LabelledShoe:
    """Replace the other shoe by a copy of the labelled one: behind it in a side view, and beside it in a top view."""
    shoe = replace(shoe, pixels=shoe.pixels * shoe.masks[..., :1])
    if shoe.view == ShoeView.TOP:
        leftward = shoe.direction[::-1] * (1, -1)
        matrix = rotate_vectors(np.eye(2) - 2 * np.outer(leftward, leftward), generator.normal(0, 0.12))
        offset = generator.uniform(0.8, 1.1) * leftward + generator.normal(0, 0.1, 2)
        return _paste_copy(shoe, matrix, np.ptp(_find_points(shoe) @ leftward) * offset, generator)
    if generator.random() < DARK_UPPER_PROBABILITY:
        shoe = _darken_upper(shoe, generator)
    if generator.random() < REAR_VIEW_PROBABILITY:
        shoe, bounds = _project_from_rear(shoe, generator), REAR_OFFSET_BOUNDS
    else:
        bounds = (REAR_OFFSET_BOUNDS, FRONT_OFFSET_BOUNDS, WIDE_OFFSET_BOUNDS)[generator.integers(3)]
    matrix = rotate_vectors(
        np.diag(generator.uniform(0.85, 1) + generator.normal(0, 0.02, 2)), generator.normal(0, 0.04)
    )
    return _paste_copy(shoe, matrix, np.ptp(_find_points(shoe)[:, 0]) * generator.uniform(*bounds), generator)


def warp_image(image: FloatArray, affine: FloatArray, shape: tuple[int, int]) -> FloatArray:
    return np.asarray(cv2.warpAffine(image, affine, shape[::-1]), np.float32)


def _find_points(shoe: LabelledShoe) -> np.ndarray:
    return np.argwhere(shoe.pixels[..., 3] > 0.5)[:, ::-1]


def _darken_upper(shoe: LabelledShoe, generator: np.random.Generator) -> LabelledShoe:
    """Make the shoe nearly black. A closed one may get a light sole."""
    alpha = shoe.pixels[..., 3:]
    grey = shoe.pixels[..., :3].mean(axis=2, keepdims=True)
    gain = min(1, generator.uniform(0.06, 0.2) * alpha.sum() / grey.sum())
    colour = gain * grey + generator.uniform(0.02, 0.1) * alpha
    if shoe.style in (ShoeStyle.CLOSED, ShoeStyle.BOOT) and generator.random() < LIGHT_SOLE_PROBABILITY:
        heights = find_column_extents(alpha[..., 0] > 0.5)[:, 1] - np.arange(len(alpha))[:, None]
        thickness = generator.uniform(0.04, 0.13) * np.ptp(_find_points(shoe)[:, 0])
        sole = smoothstep(thickness + 1, thickness - 1, heights)[..., None]
        colour += sole * (generator.uniform(0.65, 0.85) * alpha + 0.15 * grey - colour)
    return replace(shoe, pixels=np.dstack([colour, colour, colour, alpha]).astype(np.float32))


def _project_from_rear(shoe: LabelledShoe, generator: np.random.Generator) -> LabelledShoe:
    """Imitate a rear three-quarter view: the shoe is shorter, and its toe is smaller and higher than its heel."""
    height, width = shoe.pixels.shape[:2]
    length, toe_scale = width * generator.uniform(0.75, 0.95), generator.uniform(0.7, 0.92)
    toe_row = height - length * (generator.uniform(0.05, 0.35) + max(shoe.direction[1], 0))
    corners = np.array([(0, 0), (width, 0), (width, height), (0, height)], np.float32)
    targets = np.array([(0, 0), (length, toe_row - toe_scale * height), (length, toe_row), (0, height)], np.float32)
    box = Box.from_points(targets)
    transform = cv2.getPerspectiveTransform(corners, (targets - box.origin).astype(np.float32))
    pixels, masks = (
        np.asarray(cv2.warpPerspective(image, transform, box.shape[::-1]), np.float32)
        for image in (shoe.pixels, shoe.masks)
    )
    axis = _find_points(shoe).mean(axis=0) + np.outer((-1, 1), shoe.direction) * width / 4
    heel, toe = cv2.perspectiveTransform(axis[None], transform)[0]
    return replace(shoe, pixels=pixels, masks=masks, direction=normalize_vectors(toe - heel))


def _paste_copy(
    shoe: LabelledShoe, matrix: FloatArray, offset: FloatArray, generator: np.random.Generator
) -> LabelledShoe:
    """Draw a copy behind `shoe`, transformed by `matrix` about its centre and moved by `offset` pixels."""
    box, points = Box(0, 0, *shoe.pixels.shape[1::-1]), _find_points(shoe)
    first, centre = Layer(shoe.pixels, box), points.mean(axis=0)
    second_box = Box.from_points((points - centre) @ matrix.T + centre + offset)
    affine = np.column_stack([matrix, centre + offset - matrix @ centre - second_box.origin])
    second = Layer(warp_image(first.pixels, affine, second_box.shape), second_box)
    if generator.random() < SEAMLESS_PROBABILITY:
        edge = 1 - blur_image(erode_mask(first.alpha, SEAM_PIXELS), SEAM_PIXELS)
        first = first.apply_mask(1 - edge * second.crop_to(box).alpha)
    else:
        second.pixels[..., :3] *= generator.uniform(0.8, 1)
    pair = composite_layers([second, first])
    masks = np.zeros((*pair.box.shape, 3), np.float32)
    masks[box.get_slices(pair.box)][..., :2] = np.dstack([shoe.pixels[..., 3], shoe.masks[..., 1]])
    masks[..., 0] /= np.maximum(pair.alpha, 0.01)
    masks[..., 2] = (1 - masks[..., 0]) * (shoe.view == ShoeView.TOP)
    return replace(shoe, pixels=pair.pixels, masks=masks.clip(0, 1))
