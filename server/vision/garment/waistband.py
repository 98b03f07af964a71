"""Removes what shows above the front of a waistband that is not worn: its back, and a clip hanger."""

import cv2
import numpy as np

from vision.arrays import Points
from vision.errors import RejectionReason, UnusablePhotoError
from vision.garment.cutout import Cutout
from vision.garment.outline import smooth_sequence, trace_contour
from vision.garment.waist_opening import trace_front_edge
from vision.geometry import compute_distance
from vision.raster import dilate_mask, open_mask, sample_image, smoothstep

# The corners of the waist are the outline's furthest points in these directions.
WAIST_CORNER_DIRECTIONS = np.array([[-0.7, -1], [0.7, -1]])
# What is narrower and stands above the waist is a clip, a bar or a loop.
CLIP_RADIUS_PIXELS = 18
EDGE_SMOOTHING_PIXELS = 5
# The cut lies just inside the front, so that no pixel of the lining remains on it.
CUT_RAMP_PIXELS = (1, 3)
SAG_SMOOTHING_PIXELS = 8
# The depth, per waist width, over which the fabric is stretched.
LIFT_REACH = 0.8
# A hanger's bar ends within this depth, per waist width. On the row below it, only the clips are not background.
MAX_HANGER_DEPTH = 0.3
MAX_CLIP_WIDTH_SHARE = 0.7


def remove_back_waistband(cutout: Cutout) -> Cutout:
    cutout = _remove_clip_hanger(cutout)
    corners = _find_waist_corners(cutout.mask)
    edge_rows = np.interp(np.arange(cutout.width), *trace_front_edge(cutout, *corners).T)
    depths = np.arange(len(cutout.alpha))[:, None] - smooth_sequence(edge_rows, EDGE_SMOOTHING_PIXELS)
    return _lift_front(Cutout(cutout.colour, cutout.alpha * smoothstep(*CUT_RAMP_PIXELS, depths)), corners)


def _lift_front(cutout: Cutout, corners: Points) -> Cutout:
    """Stretch the sagging front up to the line between `corners`, as the body does when the garment is worn."""
    columns = np.arange(cutout.width)
    line_rows = np.interp(columns, *corners.T)
    is_between = (columns > corners[0, 0]) & (columns < corners[1, 0])
    sags = smooth_sequence(is_between * np.maximum(cutout.column_tops - line_rows, 0), SAG_SMOOTHING_PIXELS)
    reach = min(LIFT_REACH * compute_distance(*corners), cutout.bounds.shape[0])
    grid = cutout.box.create_grid()
    grid[..., 1] += np.minimum(sags, reach / 2) * np.clip(1 - (grid[..., 1] - line_rows) / reach, 0, 1)
    return Cutout(sample_image(cutout.colour, grid, cv2.BORDER_REPLICATE), sample_image(cutout.alpha, grid))


def _find_waist_corners(mask: np.ndarray) -> Points:
    fabric = open_mask(mask, CLIP_RADIUS_PIXELS)
    if not fabric.any():
        detail = f"no part of the cut-out is wider than twice CLIP_RADIUS_PIXELS={CLIP_RADIUS_PIXELS}"
        raise UnusablePhotoError(RejectionReason.NO_GARMENT, detail)
    contour = trace_contour(mask & dilate_mask(fabric, CLIP_RADIUS_PIXELS / 3))
    return contour[np.argmax(contour @ WAIST_CORNER_DIRECTIONS.T, axis=0)]


def _remove_clip_hanger(cutout: Cutout) -> Cutout:
    """Remove the rows down to the last one on which the background shows below a bar."""
    top, (height, _) = cutout.bounds.top, cutout.bounds.shape
    waist_width = np.median(np.ptp(cutout.row_extents[top : top + height // 3], axis=1))
    mask = cutout.mask[: top + int(MAX_HANGER_DEPTH * min(waist_width, height))]
    is_gap = ~mask & np.logical_or.accumulate(mask) & mask[-1]
    gap_rows = np.flatnonzero(is_gap.sum(axis=1) > (1 - MAX_CLIP_WIDTH_SHARE) * waist_width)
    return Cutout(cutout.colour, cutout.alpha * (np.arange(len(cutout.alpha)) > gap_rows.max(initial=0))[:, None])
