"""Joins a new bottom to the top above it. Lengths are in torso lengths."""

from dataclasses import replace

import numpy as np
from scipy.ndimage import binary_opening, minimum_filter1d

from vision.body.posing import PosedBody
from vision.body.shape import OUTWARD_SIGNS, BodyShape
from vision.garment.outline import find_column_extents
from vision.garment.parts import Bottom
from vision.layer import CANVAS, Layer, composite_layers
from vision.render.clipping import RELEASE_SLOPE, confine_to_width, keep_rows_above
from vision.render.figure import Piece
from vision.warp.bottom import compute_waistband_y

MIN_WAIST_OVERLAP = 0.05
MAX_WAIST_RAISE = 0.08
# The last rows of a kept top lie in the shadow of the old waistband.
KEPT_TOP_OVERLAP = 0.025
MAX_KEPT_TOP_RAISE = 0.06
# A kept top that reaches no further than this below a new waistband is tucked in.
MAX_TUCKED_LENGTH = 0.09
# A kept top is also tucked in if less than this of the new bottom would show below it.
MIN_VISIBLE_LENGTH = 0.15
# The front of a top is within FRONT_RADIUS of the middle. It is open if it ends this far above the sides.
MIN_OPEN_FRONT_HEIGHT = 0.07
FRONT_RADIUS = 0.2
HEM_PERCENTILES = (15, 88)
HEM_CURVE_DEPTH = 0.02
WAISTBAND_DEPTH_PIXELS = 3
TOP_INSET_PIXELS = 1
HEM_WINDOW_PIXELS = 9
MIN_TOP_WIDTH_PIXELS = 9
# From the side of the body inwards, to where a bottom may be hidden.
MAX_HIDDEN_WIDTH = 0.05
# How quickly a tucked top narrows into the waistband, in columns per row.
TUCK_SLOPE = 0.5


def fit_waistband_y(bottom: Bottom, body: PosedBody, new_hem_y: float | None) -> float:
    """Return the row of the waistband, which rises to meet a short top. `new_hem_y` is None if the top is kept."""
    shape = body.shape
    if new_hem_y is None and body.outfit.is_one_piece:
        return compute_waistband_y(bottom, shape)
    if new_hem_y is None:
        hem_y, overlap, max_raise = _measure_kept_hem(body)[0], KEPT_TOP_OVERLAP, MAX_KEPT_TOP_RAISE
    else:
        hem_y, overlap, max_raise = new_hem_y, MIN_WAIST_OVERLAP, MAX_WAIST_RAISE
    waist_y = min(compute_waistband_y(bottom, shape), hem_y - overlap * shape.torso_length)
    return max(waist_y, shape.waist_y - max_raise * shape.torso_length)


def layer_kept_top(body: PosedBody, top: Piece, bottom: Piece, waist_y: float, has_outer: bool) -> list[Piece]:
    """Return the kept `top` and the new `bottom`, back to front."""
    shape, tail = body.shape, body.render_original_upper_tail()
    tucked_hem_y = waist_y + MAX_TUCKED_LENGTH * shape.torso_length
    front_hem_y, side_hem_y = _measure_kept_hem(body)
    is_open = side_hem_y > front_hem_y + MIN_OPEN_FRONT_HEIGHT * shape.torso_length
    is_short = body.outfit.upper_hem_y < tucked_hem_y and not is_open
    hides_bottom = front_hem_y + MIN_VISIBLE_LENGTH * shape.torso_length > bottom.layer.trim_margins().box.bottom
    if has_outer or body.outfit.is_one_piece or is_short or hides_bottom:
        layer = keep_rows_above(composite_layers([top.layer, tail]), tucked_hem_y)
        layer = confine_to_width(layer, bottom.layer, waist_y + WAISTBAND_DEPTH_PIXELS, tucked_hem_y, TUCK_SLOPE)
        return [Piece(layer, top.material), bottom]
    backing = keep_rows_above(tail, waist_y + KEPT_TOP_OVERLAP * shape.torso_length if is_open else 0)
    return [Piece(backing, top.material), replace(bottom, layer=_hide_under_top(bottom.layer, top.layer, shape)), top]


def _hide_under_top(bottom: Layer, top: Layer, shape: BodyShape) -> Layer:
    """Narrow `bottom` to the outline of `top`, on each side down to where `top` stops covering that side."""
    box = bottom.box.intersect(CANVAS)
    rows, columns = np.arange(box.top, box.bottom), np.arange(CANVAS.right)
    is_top = top.crop_to(replace(box, left=0, right=CANVAS.right)).alpha > 0.5
    # Narrower runs are the rim of an arm.
    is_top = binary_opening(is_top, np.ones((1, MIN_TOP_WIDTH_PIXELS)))
    opacity = np.ones(box.shape, np.float32)
    for sign, edges in zip(OUTWARD_SIGNS, shape.row_edges[rows].T, strict=True):
        # Offsets grow outwards. The bottom always fills the body up to `inner_limits`.
        inner_limits = sign * edges - MAX_HIDDEN_WIDTH * shape.torso_length
        extents = np.where(is_top, sign * columns, -np.inf).max(axis=1)
        row_count = int(np.argmin(np.append(extents > inner_limits, False)) - HEM_CURVE_DEPTH * shape.torso_length)
        if row_count > 0:
            limits = minimum_filter1d(extents[:row_count], HEM_WINDOW_PIXELS) - TOP_INSET_PIXELS
            limits = np.append(limits, limits[-1] + RELEASE_SLOPE * np.arange(len(rows) - row_count))
            opacity *= np.clip(np.maximum(limits, inner_limits)[:, None] - sign * columns[box.left : box.right], 0, 1)
    return bottom.crop_to(box).apply_mask(opacity)


def _measure_kept_hem(body: PosedBody) -> tuple[float, float]:
    """Return where the kept top ends in the middle and at its lowest. The two differ for an open jacket."""
    shape, top = body.shape, body.render_original_upper().crop_to(CANVAS).alpha > 0.5
    if not top.any():
        return shape.waist_y, shape.waist_y
    hem_rows = find_column_extents(top)[:, 1]
    is_front = np.abs(np.arange(CANVAS.right) - shape.hip_centre[0]) < FRONT_RADIUS * shape.torso_length
    front_y, side_y = map(np.percentile, (hem_rows[is_front], hem_rows[top.any(axis=0)]), HEM_PERCENTILES)
    return float(front_y), float(side_y)
