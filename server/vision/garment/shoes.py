"""Extracts one shoe from a photo of a shoe or a pair, and brings it to a standard direction."""

import cv2
import numpy as np

from vision.arrays import FloatArray
from vision.garment.cutout import create_cutout, rotate_layer, scale_layer, transform_layer
from vision.garment.orientation import find_upright_rotation
from vision.garment.outline import find_column_extents, smooth_sequence
from vision.garment.parts import Shoe, ShoeView
from vision.layer import Layer
from vision.raster import dilate_mask, keep_largest_component, smoothstep

SHOE_SIZE = 170
MIN_FRONT_VIEW_SYMMETRY = 0.86
MIN_SINGLE_FRONT_VIEW_ASPECT = 1.7
MIN_PAIR_FRONT_VIEW_ASPECT = 0.85
MIN_SECOND_SHOE_AREA_SHARE = 0.25
MIN_THREE_QUARTER_SLOPE = 0.12
# Depth of the step between two toes in the lower outline, per width of the pair.
MIN_TOE_STEP_DEPTH = 0.022
# Height of a shoe's top edge per length, at equal steps from heel to toe; bounds the near shoe of a pair.
LOW_SHOE_PROFILE = np.array([0.42, 0.42, 0.42, 0.44, 0.47, 0.47, 0.43, 0.38, 0.33, 0.27, 0.16])
MIRROR = np.diag([-1.0, 1.0])


def analyze_shoes(layer: Layer) -> Shoe:
    layer = scale_layer(layer, SHOE_SIZE)
    largest = keep_largest_component(layer.alpha)
    is_from_pair = bool(largest.sum() < (1 - MIN_SECOND_SHOE_AREA_SHARE) * layer.alpha.sum())
    layer = layer.apply_mask(dilate_mask(largest, 2)).trim_margins()
    height, width = layer.box.shape
    degrees, symmetry = find_upright_rotation(layer.alpha)
    is_symmetric = symmetry >= MIN_FRONT_VIEW_SYMMETRY and abs((degrees + 90) % 180 - 90) < 20
    if height > MIN_SINGLE_FRONT_VIEW_ASPECT * width and is_symmetric:
        return _create_shoe(rotate_layer(layer, (degrees + 90) % 180 - 90), ShoeView.FRONT, is_from_pair)
    if height > MIN_PAIR_FRONT_VIEW_ASPECT * width and is_symmetric and not is_from_pair:
        left_half = np.broadcast_to(np.arange(width) < width / 2, (height, width))
        return _create_shoe(layer.apply_mask(left_half), ShoeView.FRONT, is_from_pair=True)
    return _analyze_side_view(layer, is_from_pair)


def _analyze_side_view(layer: Layer, is_from_pair: bool) -> Shoe:
    tops = find_column_extents(layer.alpha >= 0.5)[:, 0]
    left_top, _, right_top = (third.mean() for third in np.array_split(tops, 3))
    if left_top > right_top:
        layer = transform_layer(layer, MIRROR)
    bottoms = find_column_extents(layer.alpha >= 0.5)[:, 1]
    toe_column = None if is_from_pair else _find_near_toe(bottoms)
    slope, intercept = _fit_ground_line(bottoms[:toe_column])
    if toe_column is not None:
        layer = _remove_far_shoe(layer, toe_column, slope, intercept)
    view = ShoeView.THREE_QUARTER if slope > MIN_THREE_QUARTER_SLOPE else ShoeView.SIDE
    levelled = transform_layer(layer, np.array([[1, 0], [-slope, 1]]))
    return _create_shoe(levelled, view, is_from_pair or toe_column is not None)


def _find_near_toe(bottoms: FloatArray) -> int | None:
    """Return the column at which the near shoe's toe ends in front of the far shoe, or None for one shoe."""
    width = len(bottoms)
    outline = np.column_stack([np.arange(width), smooth_sequence(bottoms, 1)]).astype(np.float32)[int(0.6 * width) :]
    hull = cv2.convexHull(np.vstack([outline, np.array([[outline[0, 0], 0], [width, 0]], np.float32)]))
    depths = np.array([cv2.pointPolygonTest(hull, point.tolist(), True) for point in outline])
    depths[: outline[:, 1].argmax()] = 0
    return int(outline[depths.argmax(), 0]) if depths.max() > MIN_TOE_STEP_DEPTH * width else None


def _fit_ground_line(bottoms: FloatArray) -> tuple[float, float]:
    """Return the slope and intercept of the line on which both the heel and the ball of the foot rest."""
    columns = np.arange(len(bottoms))
    slopes = np.linspace(-0.3, 0.9, 61)
    intercepts = (bottoms - slopes[:, None] * columns).max(axis=1)
    best_index = np.argmin(intercepts + slopes * 0.4 * len(bottoms))
    return float(slopes[best_index]), float(intercepts[best_index])


def _remove_far_shoe(layer: Layer, toe_column: int, slope: float, intercept: float) -> Layer:
    height, width = layer.box.shape
    columns = np.arange(width)
    ground_rows = intercept + slope * columns
    profile = np.interp(columns / toe_column, np.linspace(0, 1, len(LOW_SHOE_PROFILE)), LOW_SHOE_PROFILE) * toe_column
    # Nothing stands behind the near heel, so its height tells a boot from a low shoe.
    heel_height = (ground_rows - find_column_extents(layer.alpha >= 0.5)[:, 0])[: toe_column // 6].max()
    profile += max(heel_height - profile[0], 0) * smoothstep(0.75, 0.4, columns / toe_column)
    is_near = (np.arange(height)[:, None] > ground_rows - profile) & (columns <= toe_column)
    return layer.apply_mask(is_near)


def _create_shoe(layer: Layer, view: ShoeView, is_from_pair: bool) -> Shoe:
    cutout = create_cutout(layer)
    return Shoe(cutout.extract_layer(dilate_mask(keep_largest_component(cutout.mask), 2)), view, is_from_pair)
