"""Joins a new bottom to the top above it. Lengths are in torso lengths."""

from dataclasses import replace

import numpy as np

from vision.avatar.cloth_outline import select_body_width
from vision.body.posing import PosedBody
from vision.garment.outline import find_column_extents
from vision.garment.parts import Bottom
from vision.layer import CANVAS, Layer, composite_layers
from vision.render.clipping import confine_to_width, keep_rows_above
from vision.render.figure import Piece
from vision.warp.bottom import compute_waistband_y

MIN_WAIST_OVERLAP = 0.05
MAX_WAIST_RAISE = 0.08
# The last rows of a kept top lie in the shadow of the old waistband.
KEPT_TOP_OVERLAP = 0.025
MAX_KEPT_TOP_RAISE = 0.04
# A kept top that reaches no further than this below a new waistband is tucked in.
MAX_TUCKED_LENGTH = 0.14
# The front of a top is within FRONT_RADIUS of the middle. It is open if it ends this far above the sides.
MIN_OPEN_FRONT_HEIGHT = 0.07
FRONT_RADIUS = 0.2
FRONT_HEM_PERCENTILE = 15
HEM_CURVE_DEPTH = 0.07
WAISTBAND_DEPTH_PIXELS = 3
# How quickly a tucked top narrows into the waistband, in columns per row.
TUCK_SLOPE = 0.5


def fit_waistband_y(bottom: Bottom, body: PosedBody, new_hem_y: float | None) -> float:
    """Return the row of the waistband, which rises to meet a short top. `new_hem_y` is None if the top is kept."""
    shape = body.shape
    if new_hem_y is None and body.outfit.is_one_piece:
        return compute_waistband_y(bottom, shape)
    if new_hem_y is None:
        hem_y, overlap, max_raise = _find_front_hem_y(body), KEPT_TOP_OVERLAP, MAX_KEPT_TOP_RAISE
    else:
        hem_y, overlap, max_raise = new_hem_y, MIN_WAIST_OVERLAP, MAX_WAIST_RAISE
    waist_y = min(compute_waistband_y(bottom, shape), hem_y - overlap * shape.torso_length)
    return max(waist_y, shape.waist_y - max_raise * shape.torso_length)


def layer_kept_top(body: PosedBody, top: Piece, bottom: Piece, waist_y: float, has_outer: bool) -> list[Piece]:
    """Return the kept `top` and the new `bottom`, back to front."""
    shape, tail = body.shape, body.render_original_upper_tail()
    tucked_hem_y = waist_y + MAX_TUCKED_LENGTH * shape.torso_length
    is_open = body.outfit.upper_hem_y > _find_front_hem_y(body) + MIN_OPEN_FRONT_HEIGHT * shape.torso_length
    if has_outer or body.outfit.is_one_piece or (body.outfit.upper_hem_y < tucked_hem_y and not is_open):
        layer = keep_rows_above(composite_layers([top.layer, tail]), tucked_hem_y)
        layer = confine_to_width(layer, bottom.layer, waist_y + WAISTBAND_DEPTH_PIXELS, tucked_hem_y, TUCK_SLOPE)
        return [Piece(layer, top.material), bottom]
    if is_open:
        backing = keep_rows_above(tail, waist_y + KEPT_TOP_OVERLAP * shape.torso_length)
        return [Piece(backing, top.material), bottom, top]
    hem_y = body.outfit.upper_hem_y - HEM_CURVE_DEPTH * shape.torso_length
    # A hand on the hip or a slanted hem makes the top narrower than the body.
    box = top.layer.box.intersect(CANVAS)
    trunk = Layer.from_colour(np.zeros(3), select_body_width(shape)[box.get_slices(CANVAS)], box)
    return [replace(bottom, layer=confine_to_width(bottom.layer, composite_layers([trunk, top.layer]), 0, hem_y)), top]


def _find_front_hem_y(body: PosedBody) -> float:
    """Return where the middle of the kept top ends: for an open jacket, the hem of the shirt under it."""
    shape, top = body.shape, body.render_original_upper()
    columns = np.arange(top.box.left, top.box.right)
    is_front = np.abs(columns - shape.hip_centre[0]) < FRONT_RADIUS * shape.torso_length
    hem_rows = top.box.top + find_column_extents(top.alpha > 0.5)[is_front, 1]
    return float(np.percentile(np.append(hem_rows, body.outfit.upper_hem_y), FRONT_HEM_PERCENTILE))
