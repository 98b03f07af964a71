"""Removes the parts of a layer that would show from under the garment that covers it."""

import math
from dataclasses import replace

import numpy as np

from vision.arrays import Points
from vision.body.shape import OUTWARD_SIGNS, BodyShape, Limb
from vision.garment.outline import create_edges, find_column_extents, find_row_extents
from vision.geometry import project_on_polyline
from vision.layer import Box, Layer
from vision.warp.bodice import WarpedBodice

INSET_PIXELS = 1.5
# How quickly fabric spreads again below the hem that confines it, in columns per row.
RELEASE_SLOPE = 0.35
# Rows by which an inner collar may rise per column towards the neck.
COLLAR_SLOPE = 5
# Skin beside the collar that is higher than this many rows per column is the neck, not a shoulder.
NECK_SLOPE = 1.3
# The crease between arm and chest: its outward offset by height above the armpit, in torso lengths.
ARMPIT_CREASE_HEIGHTS = (-0.03, 0, 0.06, 0.12, 0.18, 0.3)
ARMPIT_CREASE_OFFSETS = (0.015, 0, -0.004, 0.002, 0.025, 0.12)
# What is under a sleeveless garment stays whole on this many rows of its mesh below the armpits.
BARE_ARMHOLE_ROW_COUNT = 2
UPPER_ARM_POSITIONS = np.linspace(0, 0.5, 12)
# How far the arm continues inside a sleeve, as a position along the arm.
CUFF_OVERLAP = 0.06
# Per cuff position. Near the shoulder the arm is wider than its sleeve, and would show through at the armpit.
MAX_CUFF_OVERLAP_SHARE = 0.15


def keep_rows_below(layer: Layer, start_y: float) -> Layer:
    return _crop_layer(layer, replace(layer.box, top=math.ceil(start_y)))


def keep_rows_above(layer: Layer, end_y: float) -> Layer:
    return _crop_layer(layer, replace(layer.box, bottom=math.ceil(end_y)))


def cut_armholes(layer: Layer, shape: BodyShape) -> Layer:
    """Remove the fabric outside the creases that run up from the armpits, where the arms cover a sleeveless garment."""
    layer = layer.crop_to(layer.box)
    for arm, sign, (_, armpit_y) in zip(shape.arms, OUTWARD_SIGNS, shape.armpits, strict=True):
        inner_edge = arm.compute_points(UPPER_ARM_POSITIONS, -sign * arm.compute_radii(UPPER_ARM_POSITIONS))
        crease_x = np.interp(armpit_y, inner_edge[:, 1], inner_edge[:, 0])
        box = layer.box.intersect(
            replace(layer.box, bottom=round(armpit_y - ARMPIT_CREASE_HEIGHTS[0] * shape.torso_length))
        )
        rows, columns = np.ogrid[box.top : box.bottom, box.left : box.right]
        offsets = np.interp((armpit_y - rows) / shape.torso_length, ARMPIT_CREASE_HEIGHTS, ARMPIT_CREASE_OFFSETS)
        depths = shape.torso_length * offsets - sign * (columns - crease_x)
        layer.pixels[box.get_slices(layer.box)] *= np.clip(depths + 1, 0, 1)[..., None]
    return layer


def confine_to_width(layer: Layer, cover: Layer, start_y: float, end_y: float, approach_slope: float = np.inf) -> Layer:
    """Keep `layer` within the outline of `cover` on the rows from `start_y` to `end_y`.

    Above `start_y` the limit widens by `approach_slope` columns per row.
    """
    if layer.is_empty or not (cover.alpha > 0.5).any():
        return layer
    extents = find_row_extents(cover.alpha > 0.5) + cover.box.left
    edges = create_edges(extents, np.arange(cover.box.top, cover.box.bottom, dtype=float))
    return _confine_to_edges(layer, edges, start_y, end_y, approach_slope)


def confine_to_bodice(layer: Layer, bodice: WarpedBodice, collar_width: float = 0) -> Layer:
    """Keep `layer` below the shoulders and between the sides of `bodice`, except within `collar_width` of the neck."""
    torso = bodice.torso
    shoulder_y = torso.shoulder_points[:, 1].max() + 2 * INSET_PIXELS
    start_y = shoulder_y if bodice.cuff_position else torso.side_edges[:, BARE_ARMHOLE_ROW_COUNT, 1].max()
    edges = np.concatenate([torso.shoulder_points[:, None], torso.side_edges], axis=1)
    layer = _confine_to_edges(layer, edges, start_y, torso.side_end_y)
    if not bodice.cuff_position or layer.box.top > shoulder_y:
        return layer
    rows, columns = np.arange(layer.box.top, layer.box.bottom), np.arange(layer.box.left, layer.box.right)
    box = bodice.front.box
    tops = np.interp(columns, np.arange(box.left, box.right), find_column_extents(bodice.front.alpha > 0.5)[:, 0])
    # The edge of the neck opening can lie slightly outside the neck points.
    shoulder_line = np.array([torso.shoulder_points[0], *torso.neck_points, torso.shoulder_points[1]])
    tops = np.minimum(box.top + tops, np.interp(columns, *shoulder_line.T) + 2 * INSET_PIXELS)
    neck_distances = np.maximum(torso.neck_points[0, 0] - columns, columns - torso.neck_points[1, 0])
    collar_heights = COLLAR_SLOPE * np.maximum(collar_width - neck_distances, 0)
    limits = np.where(neck_distances < 0, -np.inf, tops + INSET_PIXELS - collar_heights)
    limits[(columns < torso.shoulder_points[0, 0]) | (columns > torso.shoulder_points[1, 0])] = torso.armpits[
        :, 1
    ].min()
    # `layer` is a copy by now, and only its rows above the armpits change.
    rows = rows[rows <= limits.max() + 1]
    layer.pixels[: len(rows)] *= np.clip(rows[:, None] - limits, 0, 1).astype(np.float32)[..., None]
    return layer


def confine_neck_to_bodice(neck: Layer, bodice: WarpedBodice) -> Layer:
    """Like `confine_to_bodice`, but a neck that leans out over the collar stays whole."""
    result = confine_to_bodice(neck, bodice)
    (left_x, left_y), (right_x, right_y) = bodice.torso.neck_points
    box = neck.box.intersect(replace(neck.box, bottom=round(max(left_y, right_y))))
    rows, columns = np.ogrid[box.top : box.bottom, box.left : box.right]
    depths = np.minimum(left_y - NECK_SLOPE * (left_x - columns), right_y - NECK_SLOPE * (columns - right_x)) - rows
    crop = box.get_slices(neck.box)
    result.pixels[crop] = np.maximum(result.pixels[crop], neck.pixels[crop] * np.clip(depths, 0, 1)[..., None])
    return result


def remove_inside_sleeve(layer: Layer, arm: Limb, cuff_position: float) -> Layer:
    positions = np.linspace(0, 1.25, 6)
    indices, _ = project_on_polyline(layer.box.create_grid(), arm.compute_centres(positions))
    overlap = min(CUFF_OVERLAP, MAX_CUFF_OVERLAP_SHARE * cuff_position)
    return layer.apply_mask(indices * positions[1] > cuff_position - overlap).trim_margins()


def _crop_layer(layer: Layer, box: Box) -> Layer:
    overlap = layer.box.intersect(box)
    return Layer.create_empty() if overlap.is_empty else layer.crop_to(overlap).trim_margins()


def _confine_to_edges(
    layer: Layer, edges: Points, start_y: float, end_y: float, approach_slope: float = np.inf
) -> Layer:
    rows = np.arange(layer.box.top, layer.box.bottom)
    approach = np.where(rows < start_y, approach_slope * np.maximum(start_y - rows, 1), 0)
    slack = approach + RELEASE_SLOPE * np.maximum(rows - end_y, 0) - INSET_PIXELS
    left_limits, right_limits = (
        (np.interp(np.clip(rows, start_y, end_y), edge[:, 1], edge[:, 0]) + sign * slack).astype(np.float32)[:, None]
        for edge, sign in zip(edges, OUTWARD_SIGNS, strict=True)
    )
    columns = np.arange(layer.box.left, layer.box.right, dtype=np.float32)
    return layer.apply_mask(np.clip(np.minimum(columns - left_limits, right_limits - columns), 0, 1))
