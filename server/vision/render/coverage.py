"""Keeps a result fully dressed: a plain base garment covers whatever the clothes leave open."""

from collections.abc import Iterable

import numpy as np

from vision.arrays import Mask
from vision.body.shape import BodyShape
from vision.layer import Box, Layer
from vision.raster import dilate_mask
from vision.warp.tube import compute_cylinder_gains

# In torso lengths. The chest line, below the armpits, is the lowest that a neckline may show skin.
CHEST_LINE_DROP = 0.12
# Towards the sides the line rises, at this slope, up to this far below the armpits.
CHEST_LINE_SLOPE = 0.55
BUST_LINE_DROP = 0.04
OUTLINE_TOLERANCE = 0.06
GAP_MARGIN = 0.09
BASE_GARMENT_COLOUR = np.array([0.16, 0.155, 0.165], np.float32)


def compute_chest_line_y(shape: BodyShape) -> int:
    return round(shape.armpits[:, 1].mean() + CHEST_LINE_DROP * shape.torso_length)


def create_coverage_zone(shape: BodyShape) -> tuple[np.ndarray, Box]:
    """Return the pixels that must be clothed, from the chest line to the crotch, and their box."""
    tolerance = OUTLINE_TOLERANCE * shape.torso_length
    top = round(shape.armpits[:, 1].max() + BUST_LINE_DROP * shape.torso_length)
    bottom = round(shape.crotch[1] - tolerance)
    edges = shape.row_edges[top:bottom]
    box = Box(int(edges.min()), top, int(edges.max()) + 2, bottom)
    return (_measure_depths(shape, box) > tolerance) & (_measure_neckline_depths(shape, box) >= 1), box


def render_base_garment(shape: BodyShape, clothes: Iterable[Layer]) -> Layer:
    """Return a close-fitting garment around the gaps that `clothes` leave in the coverage zone."""
    is_uncovered, box = create_coverage_zone(shape)
    for layer in clothes:
        overlap = box.intersect(layer.box)
        if not overlap.is_empty:
            is_uncovered[overlap.get_slices(box)] &= layer.alpha[overlap.get_slices(layer.box)] < 0.95
    if not is_uncovered.any():
        return Layer.create_empty()
    depths = _measure_depths(shape, box)
    alpha = np.clip(np.minimum(depths, _measure_neckline_depths(shape, box)), 0, 1) * dilate_mask(
        is_uncovered, GAP_MARGIN * shape.torso_length
    )
    return paint_base_fabric(shape, alpha, box)


def paint_base_fabric(shape: BodyShape, alpha: Mask, box: Box) -> Layer:
    depths = _measure_depths(shape, box)
    gains = compute_cylinder_gains(1 - depths / depths.max(axis=1, keepdims=True, initial=1))
    return Layer.from_colour(BASE_GARMENT_COLOUR * gains[..., None], alpha, box)


def _measure_neckline_depths(shape: BodyShape, box: Box) -> Mask:
    """Return each pixel's distance below the V that ends on the chest line."""
    points = box.create_grid()
    rises = CHEST_LINE_SLOPE * np.abs(points[..., 0] - shape.armpits[:, 0].mean())
    return (points[..., 1] - compute_chest_line_y(shape) + rises + 1).astype(np.float32)


def _measure_depths(shape: BodyShape, box: Box) -> Mask:
    """Return each pixel's horizontal distance to the side of the body, positive inside."""
    edges, columns = shape.row_edges[box.top : box.bottom], np.arange(box.left, box.right)
    return np.minimum(columns - edges[:, :1], edges[:, 1:] - columns).astype(np.float32)
