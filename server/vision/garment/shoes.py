"""Detects the view of a shoe photo, and brings one shoe to that view's standard direction."""

import cv2
import numpy as np

from vision.arrays import FloatArray
from vision.garment.cutout import create_cutout, rotate_layer, scale_layer, transform_layer
from vision.garment.outline import find_column_extents, find_row_extents, measure_principal_axis
from vision.garment.shoe_model import Shoe, ShoeView
from vision.garment.shoe_pairs import find_near_toe, remove_far_shoe, separate_adjacent_shoe
from vision.layer import Layer
from vision.raster import dilate_mask, keep_largest_component

# Square root of the shoe's area in pixels.
SHOE_SIZE = 170
MIN_FRONT_VIEW_ELONGATION = 1.9
# Seen from the side, a shoe's long axis is never this near to vertical, unless it is a tall boot.
MAX_FRONT_VIEW_TILT_DEGREES = 50
# Largest sideways wander of the centre line, per width, of a shoe that is seen from above.
MAX_FRONT_VIEW_BEND = 0.2
MIN_FRONT_VIEW_SOLIDITY = 0.89
MIN_THREE_QUARTER_SLOPE = 0.12
GROUND_SLOPES = np.linspace(-0.6, 0.9, 76)
MIRROR = np.diag([-1.0, 1.0])


def analyze_shoes(layer: Layer) -> Shoe:
    layer = scale_layer(layer, SHOE_SIZE)
    single = separate_adjacent_shoe(layer)
    layer = scale_layer(single or layer.apply_mask(dilate_mask(keep_largest_component(layer.alpha), 2)), SHOE_SIZE)
    if upright := _straighten_front_view(layer):
        return _create_shoe(upright, ShoeView.FRONT, is_from_pair=single is not None)
    return _analyze_side_view(layer, is_from_pair=single is not None)


def _straighten_front_view(layer: Layer) -> Layer | None:
    """Return the shoe with its toe down, or None if it is not seen from the front or from above."""
    tilt_degrees, elongation = measure_principal_axis(layer.alpha >= 0.5)
    if elongation < MIN_FRONT_VIEW_ELONGATION or abs(tilt_degrees) > MAX_FRONT_VIEW_TILT_DEGREES:
        return None
    layer = rotate_layer(layer, -tilt_degrees)
    extents = find_row_extents(layer.alpha >= 0.5)
    margin = len(extents) // 6
    if np.ptp(extents[margin:-margin].mean(axis=1)) > MAX_FRONT_VIEW_BEND * layer.box.shape[1]:
        return None
    hull_area = cv2.contourArea(cv2.convexHull(np.argwhere(layer.alpha >= 0.5).astype(np.float32)))
    return layer if layer.alpha.sum() >= MIN_FRONT_VIEW_SOLIDITY * hull_area else None


def _analyze_side_view(layer: Layer, is_from_pair: bool) -> Shoe:
    tops, bottoms = find_column_extents(layer.alpha >= 0.5).T
    # The heel end is the thicker and the higher one.
    left_height, _, right_height = (third.mean() for third in np.array_split(bottoms / 4 - tops, 3))
    if left_height < right_height:
        layer = transform_layer(layer, MIRROR)
    bottoms = find_column_extents(layer.alpha >= 0.5)[:, 1]
    toe_column = None if is_from_pair else find_near_toe(bottoms)
    slope, intercept = _fit_ground_line(bottoms[:toe_column])
    if toe_column is not None:
        layer = remove_far_shoe(layer, toe_column, intercept + slope * np.arange(len(bottoms)))
    view = ShoeView.THREE_QUARTER if abs(slope) > MIN_THREE_QUARTER_SLOPE else ShoeView.SIDE
    levelled = transform_layer(layer, np.array([[1, 0], [-slope, 1]]))
    return _create_shoe(levelled, view, is_from_pair or toe_column is not None)


def _fit_ground_line(bottoms: FloatArray) -> tuple[float, float]:
    """Return the slope and intercept of the line on which both the heel and the ball of the foot rest."""
    intercepts = (bottoms - GROUND_SLOPES[:, None] * np.arange(len(bottoms))).max(axis=1)
    best_index = np.argmin(intercepts + GROUND_SLOPES * 0.4 * len(bottoms))
    return float(GROUND_SLOPES[best_index]), float(intercepts[best_index])


def _create_shoe(layer: Layer, view: ShoeView, is_from_pair: bool) -> Shoe:
    cutout = create_cutout(layer)
    return Shoe(cutout.extract_layer(dilate_mask(keep_largest_component(cutout.mask), 2)), view, is_from_pair)
