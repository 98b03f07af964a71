"""Joins a new bottom to the top above it. Lengths are in torso lengths."""

from dataclasses import replace

from vision.body.posing import PosedBody
from vision.garment.parts import Bottom
from vision.layer import composite_layers
from vision.render.clipping import confine_to_width, keep_rows_above
from vision.render.figure import Piece
from vision.warp.bottom import compute_waistband_y

MIN_WAIST_OVERLAP = 0.05
MAX_WAIST_RAISE = 0.08
# The last rows of a kept top lie in the shadow of the old waistband.
KEPT_TOP_OVERLAP = 0.025
MAX_KEPT_TOP_RAISE = 0.02
# A kept top that reaches no further than this below a new waistband is tucked in.
MAX_TUCKED_LENGTH = 0.14
HEM_CURVE_DEPTH = 0.07
WAISTBAND_DEPTH_PIXELS = 3
# How quickly a tucked top narrows into the waistband, in columns per row.
TUCK_SLOPE = 0.5


def fit_waistband_y(bottom: Bottom, body: PosedBody, new_hem_y: float | None) -> float:
    """Return the row of the waistband, which rises to meet a short top. `new_hem_y` is None if the top is kept."""
    shape = body.shape
    if new_hem_y is None:
        hem_y, overlap, max_raise = body.outfit.upper_hem_y, KEPT_TOP_OVERLAP, MAX_KEPT_TOP_RAISE
    else:
        hem_y, overlap, max_raise = new_hem_y, MIN_WAIST_OVERLAP, MAX_WAIST_RAISE
    waist_y = min(compute_waistband_y(bottom, shape), hem_y - overlap * shape.torso_length)
    return max(waist_y, shape.waist_y - max_raise * shape.torso_length)


def layer_kept_top(body: PosedBody, top: Piece, bottom: Piece, waist_y: float, has_outer: bool) -> list[Piece]:
    """Return the kept `top` and the new `bottom`, back to front."""
    shape, tail = body.shape, body.render_original_upper_tail()
    tucked_hem_y = waist_y + MAX_TUCKED_LENGTH * shape.torso_length
    if has_outer or body.outfit.is_one_piece or body.outfit.upper_hem_y < tucked_hem_y:
        layer = keep_rows_above(composite_layers([top.layer, tail]), tucked_hem_y)
        layer = confine_to_width(layer, bottom.layer, waist_y + WAISTBAND_DEPTH_PIXELS, tucked_hem_y, TUCK_SLOPE)
        return [Piece(layer, top.material), bottom]
    hem_y = body.outfit.upper_hem_y - HEM_CURVE_DEPTH * shape.torso_length
    return [replace(bottom, layer=confine_to_width(bottom.layer, top.layer, 0, hem_y)), top]
