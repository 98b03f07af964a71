"""Turns a profile, which shows only the side of a shoe, into a three-quarter view. Lengths are in shoe lengths.

The outline is inflated to a solid that has the photo on both of its sides. A position is 0 at the back of the heel and
1 at the tip of the toe.
"""

from dataclasses import replace

import cv2
import numpy as np

from vision.arrays import FloatArray, Points
from vision.garment.cutout import Cutout
from vision.garment.shoe_model import OUTLINE_SIGMA_PIXELS
from vision.garment.shoe_photo import ShoePhoto
from vision.garment.shoe_side_foot import compute_positions
from vision.layer import Box
from vision.raster import blur_image, compute_inner_distance, fill_unknown, sample_image, smooth_outline

HALF_WIDTH_BY_POSITION = {0.2: 0.12, 0.45: 0.13, 0.68: 0.165, 0.85: 0.145, 1.0: 0.1}
ROUNDING_RADIUS = 0.13
ELEVATION_PER_YAW = 0.27
# The opening for the ankle ends at the throat, which is the peak of the upper outline between these positions.
THROAT_RANGE = (0.28, 0.55)
# The peak is measured from a line of this slope, so that a level collar has it at its front.
THROAT_SLOPE = 0.15
HEEL_THICKNESS = 0.015
RIM_PIXELS = 3
EDGE_BLUR_PIXELS = 2


def turn_profile(photo: ShoePhoto, yaw: float) -> ShoePhoto:
    """Move the camera by `yaw` radians towards the toe, and raise it."""
    cutout = photo.cutout
    is_collar = _find_collar_columns(cutout)
    points, is_solid = _render_solid(_inflate_outline(cutout, is_collar), yaw, ELEVATION_PER_YAW * yaw)
    # The solid's flat top between the two rims of the collar shows the photo's topmost pixels.
    is_rim = is_collar & (np.arange(len(cutout.alpha))[:, None] < cutout.column_tops + RIM_PIXELS)
    opening = blur_image(sample_image(np.maximum(is_rim, photo.opening), points) * is_solid, EDGE_BLUR_PIXELS)
    colour = fill_unknown(sample_image(cutout.colour, points), is_solid)
    return replace(photo, cutout=Cutout(colour, smooth_outline(is_solid, OUTLINE_SIGMA_PIXELS)), opening=opening)


def _find_collar_columns(cutout: Cutout) -> np.ndarray:
    """Return whether the top of each column is the rim of the opening for the ankle."""
    positions = compute_positions(cutout.bounds, cutout.width)
    first, last = THROAT_RANGE
    rows = cutout.column_tops - THROAT_SLOPE * np.arange(cutout.width)
    throat_position = positions[np.where((positions > first) & (positions < last), rows, np.inf).argmin()]
    return (positions > HEEL_THICKNESS) & (positions < throat_position)


def _inflate_outline(cutout: Cutout, is_collar: np.ndarray) -> FloatArray:
    """Return the solid's half width in pixels. It is rounded at the outline, except at the sole and the collar."""
    length = cutout.bounds.shape[1]
    radius = round(ROUNDING_RADIUS * length)
    padded, column = np.pad(cutout.mask, radius).astype(np.uint8), np.ones((radius, 1), np.uint8)
    # Without the stiletto, which stays as thin as it is in the photo.
    body = cv2.morphologyEx(padded, cv2.MORPH_OPEN, column.T)
    below = cv2.dilate(body, column, anchor=(0, radius - 1))
    above = cv2.dilate(padded, column, anchor=(0, 0)) * np.pad(is_collar, radius)
    distances = blur_image(compute_inner_distance(np.any([padded, below, above], axis=0)), EDGE_BLUR_PIXELS)
    depths = np.minimum(distances[radius:-radius, radius:-radius] / radius, 1)
    thicknesses = blur_image(cv2.dilate(depths, np.ones((radius, radius))), radius / 4)
    positions = compute_positions(cutout.bounds, cutout.width)
    half_widths = length * np.interp(positions, list(HALF_WIDTH_BY_POSITION), list(HALF_WIDTH_BY_POSITION.values()))
    return (half_widths * thicknesses * np.sqrt(1 - (1 - depths) ** 2) * cutout.mask).astype(np.float32)


def _render_solid(half_widths: FloatArray, yaw: float, elevation: float) -> tuple[Points, np.ndarray]:
    """Return the point of the photo that each pixel of the new view shows, and whether it shows the solid."""
    # A point of the photo at `depth` towards its camera moves to `matrix @ point + depth * direction`.
    matrix = np.array([[np.cos(yaw), 0], [np.sin(yaw) * np.sin(elevation), np.cos(elevation)]])
    direction = np.array([-np.sin(yaw), np.cos(yaw) * np.sin(elevation)])
    max_depth = float(half_widths.max())
    box = Box.from_points(np.array([(0, 0), half_widths.shape[::-1]]) @ matrix.T, margin=max_depth)
    inverse = np.linalg.inv(matrix).astype(np.float32)
    points, step = box.create_grid() @ inverse.T, (inverse @ direction).astype(np.float32)
    depths = np.full(box.shape, np.nan, np.float32)
    for depth in np.arange(-max_depth, max_depth, dtype=np.float32):
        depths[sample_image(half_widths, points - depth * step) > abs(depth)] = depth
    return points - np.nan_to_num(depths)[..., None] * step, ~np.isnan(depths)
