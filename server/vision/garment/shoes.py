"""Finds one shoe in a photo, detects the view, and brings the shoe to that view's standard direction."""

import cv2
import numpy as np

from vision.arrays import FloatArray
from vision.errors import RejectionReason, UnusablePhotoError
from vision.garment.cutout import Cutout, create_cutout, rotate_layer, scale_layer, transform_layer
from vision.garment.lengths import evaluate_curve
from vision.garment.outline import find_column_extents, find_row_extents, measure_principal_axis
from vision.garment.shoe_model import Shoe
from vision.garment.shoe_pairs import extract_near_copy, find_near_toe, remove_far_shoe, split_adjacent_shoes
from vision.garment.shoe_side_view import build_shoe_from_side
from vision.garment.shoe_top_view import build_shoe_from_above, check_closed_toe
from vision.layer import Layer
from vision.raster import dilate_mask, keep_largest_component, open_mask

# Square root of the shoe's area in pixels.
SHOE_SIZE = 170
LACE_RADIUS_PIXELS = 14
MIN_TOP_VIEW_ELONGATION = 1.75
# Seen from the side, a shoe's long axis is never this near to vertical, unless it is a tall boot.
MAX_TOP_VIEW_TILT_DEGREES = 50
# Largest sideways wander of the centre line, per width, of a shoe that is seen from above.
MAX_TOP_VIEW_BEND = 0.2
MIN_TOP_VIEW_SOLIDITY = 0.94
MIN_TOP_VIEW_AREA_SHARE = 0.94
GROUND_SLOPES = np.linspace(-0.6, 0.9, 76)
MAX_GROUND_SLOPE = 0.8
# Below this slope, the apparent shaft of an incongruent pair is the far shoe above the near one.
MIN_TURNED_SLOPE = 0.12
# The ground line is the one that passes nearest to the sole at this position from heel to toe.
SUPPORT_POSITION = 0.4
FOREFOOT_POSITION = 0.8
# Height of the forefoot per shoe length, by the ground line's slope. A taller outline is not one shoe.
MAX_FOREFOOT_HEIGHT_BY_SLOPE = {0.0: 0.38, 0.5: 0.66}
MAX_PAIR_HEIGHT_PER_LENGTH = 1.25
MIN_NEAR_SHOE_AREA_SHARE = 0.52
# A shadow on the floor behind the heel, per shoe length.
MAX_SHADOW_LENGTH = 0.14
MAX_SHADOW_THICKNESS = 0.2
MIRROR = np.diag([-1.0, 1.0])


def analyze_shoes(layer: Layer) -> Shoe:
    """Raises UnusablePhotoError unless the outline is that of one shoe, or of a pair from which one can be taken."""
    layer = _isolate_largest_part(scale_layer(layer, SHOE_SIZE))
    shoe = (
        _analyze_single_shoe(layer)
        or _analyze_boot_pair(layer)
        or _analyze_adjacent_pair(layer)
        or _analyze_overlapping_pair(layer)
    )
    if shoe is None:
        raise UnusablePhotoError(
            RejectionReason.SHOE_NOT_CLEAR, f"outline of shape {layer.box.shape} fits no shoe view"
        )
    return shoe


def _isolate_largest_part(layer: Layer) -> Layer:
    return scale_layer(layer.apply_mask(dilate_mask(keep_largest_component(layer.alpha), 2)), SHOE_SIZE)


def _analyze_single_shoe(layer: Layer) -> Shoe | None:
    if upright := _straighten_top_view(layer):
        cutout = create_cutout(upright)
        check_closed_toe(cutout)
        return build_shoe_from_above(cutout)
    return _analyze_side_view(layer)


def _analyze_side_view(layer: Layer) -> Shoe | None:
    layer = _point_toe_right(layer)
    tops, bottoms = find_column_extents(layer.alpha >= 0.5).T
    slope, ground_rows = _fit_ground_line(bottoms)
    forefoot_height = (ground_rows - tops)[int(FOREFOOT_POSITION * len(tops))] / len(tops)
    is_too_tall = forefoot_height > evaluate_curve(MAX_FOREFOOT_HEIGHT_BY_SLOPE, slope)
    if is_too_tall or slope > MAX_GROUND_SLOPE or find_near_toe(bottoms) is not None:
        return None
    return build_shoe_from_side(_level_sole(layer, slope), abs(slope))


def _analyze_boot_pair(layer: Layer) -> Shoe | None:
    """No straight line separates two boots, and their profile is unknown, but their outlines are congruent."""
    near_copy = extract_near_copy(_point_toe_right(layer))
    if near_copy is None:
        return None
    near_copy = _isolate_largest_part(near_copy)
    shoe = None if _straighten_top_view(near_copy) else _analyze_side_view(near_copy)
    return shoe if shoe and shoe.shaft else None


def _analyze_adjacent_pair(layer: Layer) -> Shoe | None:
    for half in split_adjacent_shoes(layer):
        if shoe := _analyze_single_shoe(_isolate_largest_part(half)):
            return shoe
    return None


def _analyze_overlapping_pair(layer: Layer) -> Shoe | None:
    layer = _point_toe_right(layer)
    bottoms = find_column_extents(layer.alpha >= 0.5)[:, 1]
    toe_column = find_near_toe(bottoms)
    if toe_column is None:
        return None
    slope, ground_rows = _fit_ground_line(bottoms[:toe_column])
    cutout = _level_sole(remove_far_shoe(layer, ground_rows), slope)
    height, length = cutout.bounds.shape
    if height > MAX_PAIR_HEIGHT_PER_LENGTH * length or cutout.mask.sum() < MIN_NEAR_SHOE_AREA_SHARE * SHOE_SIZE**2:
        return None
    shoe = build_shoe_from_side(cutout, abs(slope))
    is_stacked = shoe.shaft is not None and slope < MIN_TURNED_SLOPE
    return None if is_stacked or slope > MAX_GROUND_SLOPE else shoe


def _straighten_top_view(layer: Layer) -> Layer | None:
    """Return the shoe without loose laces and with its toe down, or None if it is not seen from above."""
    mask = open_mask(np.pad(layer.alpha, 1), LACE_RADIUS_PIXELS)[1:-1, 1:-1]
    if mask.sum() < MIN_TOP_VIEW_AREA_SHARE * SHOE_SIZE**2:
        return None
    tilt_degrees, elongation = measure_principal_axis(mask)
    if elongation < MIN_TOP_VIEW_ELONGATION or abs(tilt_degrees) > MAX_TOP_VIEW_TILT_DEGREES:
        return None
    layer = rotate_layer(layer.apply_mask(mask), -tilt_degrees)
    extents = find_row_extents(layer.alpha >= 0.5)
    margin = len(extents) // 6
    if np.ptp(extents[margin:-margin].mean(axis=1)) > MAX_TOP_VIEW_BEND * layer.box.shape[1]:
        return None
    return layer if _measure_solidity(layer) >= MIN_TOP_VIEW_SOLIDITY else None


def _measure_solidity(layer: Layer) -> float:
    points = np.argwhere(layer.alpha >= 0.5).astype(np.float32)
    return len(points) / cv2.contourArea(cv2.convexHull(points))


def _point_toe_right(layer: Layer) -> Layer:
    tops, bottoms = find_column_extents(layer.alpha >= 0.5).T
    # The heel end is the thicker and the higher one.
    left_height, _, right_height = (third.mean() for third in np.array_split(bottoms / 4 - tops, 3))
    return transform_layer(layer, MIRROR) if left_height < right_height else layer


def _fit_ground_line(bottoms: FloatArray) -> tuple[float, FloatArray]:
    """Return the slope of the line on which both the heel and the ball of the foot rest, and its row per column."""
    lines = GROUND_SLOPES[:, None] * np.arange(len(bottoms))
    lines += (bottoms - lines).max(axis=1, keepdims=True)
    best_index = np.argmin(lines[:, int(SUPPORT_POSITION * len(bottoms))])
    return float(GROUND_SLOPES[best_index]), lines[best_index]


def _level_sole(layer: Layer, slope: float) -> Cutout:
    levelled = transform_layer(layer, np.array([[1, 0], [-slope, 1]]))
    mask = keep_largest_component(levelled.alpha)
    length = mask.shape[1]
    heel_column = np.argmax(mask.sum(axis=0)[: int(MAX_SHADOW_LENGTH * length)] > MAX_SHADOW_THICKNESS * length)
    return create_cutout(levelled.apply_mask(dilate_mask(mask & (np.arange(length) >= heel_column), 2)))
