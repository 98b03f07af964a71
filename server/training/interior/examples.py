"""Random views of the labelled garments, with their targets."""

import numpy as np

from training.interior.labels import LabelledGarment
from training.interior.synthesis import (
    ALPHA,
    COLUMNS,
    INTERIOR,
    ROWS,
    add_hem_band,
    add_neckband,
    add_placket,
    hang_tag,
    lengthen_back,
    part_fronts,
    replace_lining,
)
from vision.arrays import FloatArray, Points
from vision.garment.interior_views import VIEW_SIZE, frame_front, frame_neck, sample_view
from vision.garment.landmark_input import encode_view, transform_points
from vision.garment.outline import fill_above
from vision.geometry import compute_angle, rotate_vectors
from vision.raster import blur_image, fill_polygon, resize_image, sample_image

# Factors on how often a garment is sampled.
OPENING_TYPE_WEIGHT = 1.5
PRODUCT_WEIGHT = 2.0
GAP_WEIGHT = 1.8
# By whether the garment may show its interior below the neck.
FRONT_VIEW_SHARES = {True: 0.62, False: 0.28}
PARTED_SHARES = {True: 0.22, False: 0.04}
PLACKET_SHARE = 0.12
LINING_SHARE = 0.1
NECKBAND_SHARE = 0.2
HEM_BAND_SHARE = 0.18
LONGER_BACK_SHARE = 0.2
TAG_SHARE = 0.08
TILT_RADIANS = 0.07
STRETCH = 0.06
# In chest widths: the error of a detected landmark.
LANDMARK_DEVIATION = 0.035
BEND_GRID_SIZE = 5
BEND_PIXELS = 2.2
CONTRAST_RANGE = (0.55, 1.35)
BRIGHTNESS_DEVIATION = 0.06
# A hood is not labelled above the ends of its neck opening.
UNLABELLED_CLEARANCE_PIXELS = 4
BACKGROUND_WEIGHT = 0.05
TARGET_SHAPE = (VIEW_SIZE // 2, VIEW_SIZE // 2)


def compute_sampling_shares(garments: list[LabelledGarment]) -> FloatArray:
    traits = np.array([(garment.opens, garment.is_product, bool(garment.gaps)) for garment in garments])
    weights = np.where(traits, (OPENING_TYPE_WEIGHT, PRODUCT_WEIGHT, GAP_WEIGHT), 1).prod(axis=1)
    return weights / weights.sum()


def sample_example(
    garment: LabelledGarment, other: LabelledGarment, random: np.random.Generator
) -> dict[str, np.ndarray]:
    """Return `images`, the interior and the tags as `masks`, and their `weights`. `other` may supply a lining."""
    is_front_view = random.random() < FRONT_VIEW_SHARES[garment.opens or bool(garment.gaps)]
    matrix = _sample_frame(garment, is_front_view, random)
    view, edge = _render_labelled_view(garment, matrix), transform_points(garment.edge, matrix)
    neck_bottom = edge[edge[:, 1].argmax()]
    if neck_bottom[1] < VIEW_SIZE / 2 and random.random() < PARTED_SHARES[garment.opens]:
        view = part_fronts(view, neck_bottom, _crop_fabric(other), random)
    elif neck_bottom[1] < VIEW_SIZE / 2 and not garment.gaps and random.random() < PLACKET_SHARE:
        view = add_placket(view, neck_bottom, random)
    if random.random() < LINING_SHARE:
        view = replace_lining(view, _crop_fabric(other), random)
    if not (is_front_view or garment.opens) and random.random() < NECKBAND_SHARE:
        view = add_neckband(view, random)
    if is_front_view and not garment.gaps and random.random() < HEM_BAND_SHARE:
        view = add_hem_band(view, random)
    if is_front_view and not garment.gaps and random.random() < LONGER_BACK_SHARE:
        view = lengthen_back(view, _crop_fabric(other), random)
    if random.random() < TAG_SHARE:
        chest_size = np.linalg.norm(garment.chest[4] - garment.chest[3]) * np.linalg.norm(matrix[:, :2], axis=1)
        view = hang_tag(view, transform_points(garment.chest[1], matrix), chest_size, random)
    view = _bend_view(view, random)[:, :: random.choice([-1, 1])]
    is_labelled = edge[[0, -1], 1].min() - UNLABELLED_CLEARANCE_PIXELS < ROWS
    return {
        "images": encode_view(_recolour_view(view, random)).astype(np.float32),
        "masks": resize_image(view[..., INTERIOR:].copy(), TARGET_SHAPE).transpose(2, 0, 1),
        "weights": resize_image(np.maximum(view[..., ALPHA], BACKGROUND_WEIGHT) * is_labelled, TARGET_SHAPE)[None],
    }


def _sample_frame(garment: LabelledGarment, is_front_view: bool, random: np.random.Generator) -> FloatArray:
    across = garment.chest[4] - garment.chest[3]
    angle = random.normal(np.pi / 2, TILT_RADIANS) - compute_angle(across)
    linear = (np.eye(2) + random.normal(0, STRETCH, (2, 2))) @ rotate_vectors(np.eye(2), angle).T
    chest = garment.chest @ linear.T + random.normal(0, LANDMARK_DEVIATION * np.linalg.norm(across), (5, 2))
    if is_front_view:
        outline: Points = 4 * np.argwhere(garment.source[::4, ::4, ALPHA] > 0.5)[:, ::-1] @ linear.T
        frame = frame_front(chest[:3], chest[3:], outline[:, 1].max())
    else:
        frame = frame_neck(chest[:3], chest[3:])
    return np.column_stack([frame[:, :2] @ linear, frame[:, 2]])


def _render_labelled_view(garment: LabelledGarment, matrix: FloatArray) -> FloatArray:
    view = np.dstack([sample_view(garment.source, matrix), np.zeros((VIEW_SIZE, VIEW_SIZE, 2), np.float32)])
    view[..., INTERIOR] = fill_above(transform_points(garment.edge, matrix), view.shape)
    for channel, polygons in enumerate((garment.gaps, garment.tags), INTERIOR):
        for polygon in polygons:
            view[..., channel] = np.maximum(
                view[..., channel], fill_polygon(transform_points(polygon, matrix), view.shape)
            )
    return view


def _crop_fabric(garment: LabelledGarment) -> FloatArray:
    height, width = garment.source.shape[:2]
    middle = garment.source[height // 3 : -height // 5, width // 3 : -width // 3, :3]
    return resize_image(middle, (VIEW_SIZE, VIEW_SIZE))


def _bend_view(view: FloatArray, random: np.random.Generator) -> FloatArray:
    knots = random.normal(0, BEND_PIXELS, (BEND_GRID_SIZE, BEND_GRID_SIZE, 2)).astype(np.float32)
    return sample_image(view, np.dstack([COLUMNS, ROWS]) + blur_image(resize_image(knots, view.shape), 8))


def _recolour_view(view: FloatArray, random: np.random.Generator) -> FloatArray:
    contrast = random.uniform(*CONTRAST_RANGE)
    colour = view[..., random.permutation(3)] * contrast + random.normal((1 - contrast) / 2, BRIGHTNESS_DEVIATION)
    return np.dstack([np.clip(colour, 0, 1), view[..., ALPHA]])
