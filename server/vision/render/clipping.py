"""Removes the parts of a layer that would show from under the garment that covers it."""

import numpy as np

from vision.body.shape import Limb
from vision.garment.outline import find_column_extents, find_row_extents
from vision.geometry import project_on_polyline
from vision.layer import Layer
from vision.raster import smoothstep
from vision.warp.bodice import WarpedBodice

INSET_PIXELS = 1.5
# How quickly fabric spreads again below the hem that confines it, in columns per row.
RELEASE_SLOPE = 0.35
# How far the arm continues inside a sleeve, as a position along the arm.
CUFF_OVERLAP = 0.06


def keep_rows_below(layer: Layer, start_y: float, feather: float = 1) -> Layer:
    rows = np.arange(layer.box.top, layer.box.bottom)
    return layer.apply_mask(smoothstep(start_y - feather, start_y, rows)[:, None]).trim_margins()


def keep_rows_above(layer: Layer, end_y: float) -> Layer:
    return layer.apply_mask(np.arange(layer.box.top, layer.box.bottom)[:, None] < end_y).trim_margins()


def confine_to_width(layer: Layer, cover: Layer, start_y: float, end_y: float, approach_slope: float = np.inf) -> Layer:
    """Keep `layer` within the outline of `cover` on the rows from `start_y` to `end_y`.

    Above `start_y` the limit widens by `approach_slope` columns per row.
    """
    if layer.is_empty or not (cover.alpha > 0.5).any():
        return layer
    rows, columns = np.arange(layer.box.top, layer.box.bottom), np.arange(layer.box.left, layer.box.right)
    cover_rows = np.clip(np.clip(rows, start_y, end_y), cover.box.top, cover.box.bottom - 1).astype(int)
    extents = find_row_extents(cover.alpha > 0.5)[cover_rows - cover.box.top] + cover.box.left
    approach = np.where(rows < start_y, approach_slope * np.maximum(start_y - rows, 1), 0)
    slack = (approach + RELEASE_SLOPE * np.maximum(rows - end_y, 0) - INSET_PIXELS)[:, None]
    depths = np.minimum(columns - extents[:, :1], extents[:, 1:] - columns) + slack
    return layer.apply_mask(np.clip(depths, 0, 1))


def confine_to_bodice(layer: Layer, bodice: WarpedBodice) -> Layer:
    """Keep `layer` below the shoulders and between the sides of `bodice`. The neck stays free."""
    torso = bodice.torso
    shoulder_y = torso.shoulder_points[:, 1].max() + 2 * INSET_PIXELS
    start_y = shoulder_y if bodice.cuff_position else torso.armpits[:, 1].max()
    layer = confine_to_width(layer, bodice.front, start_y, torso.side_end_y)
    if not bodice.cuff_position or layer.box.top > shoulder_y:
        return layer
    rows, columns = np.arange(layer.box.top, layer.box.bottom), np.arange(layer.box.left, layer.box.right)
    box = bodice.front.box
    tops = np.interp(columns, np.arange(box.left, box.right), find_column_extents(bodice.front.alpha > 0.5)[:, 0])
    is_neck = (columns > torso.neck_points[0, 0] - INSET_PIXELS) & (columns < torso.neck_points[1, 0] + INSET_PIXELS)
    return layer.apply_mask(is_neck | (rows[:, None] > box.top + tops + INSET_PIXELS))


def remove_inside_sleeve(layer: Layer, arm: Limb, cuff_position: float) -> Layer:
    positions = np.linspace(0, 1.25, 6)
    indices, _ = project_on_polyline(layer.box.create_grid(), arm.compute_centres(positions))
    return layer.apply_mask(indices * positions[1] > cuff_position - CUFF_OVERLAP).trim_margins()
