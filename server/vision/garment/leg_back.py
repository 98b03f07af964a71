"""Hides the back of a leg, which shows below the front hem of shorts that lie flat. Lengths are in hem widths."""

import cv2
import numpy as np

from vision.arrays import FloatArray, Points
from vision.garment.creases import compute_line_strength, find_cheapest_path
from vision.garment.cutout import Cutout
from vision.garment.outline import sample_polyline, smooth_sequence
from vision.raster import sample_image

# The front hem's shadow is searched at these positions along the outline, and at these heights above it.
ARC_FRACTIONS = np.linspace(0.03, 0.97, 120)
HEIGHTS = np.linspace(0.004, 0.25, 70)
# The shadow's strength is this percentile along it.
STRENGTH_PERCENTILE = 30
MIN_STRENGTH = 0.42
# Of the greatest height. A cuff or a stripe is as tall at both ends.
MAX_END_HEIGHT_SHARE = 0.65
CLEARANCE = 0.025
SMOOTHING_SAMPLES = 6
# The fabric is stretched up to this height.
STRETCH_HEIGHT = 0.9


def hide_leg_back(cutout: Cutout, arc: Points) -> FloatArray:
    """Return the colour of `cutout`, with the leg's front stretched down to the outline `arc`."""
    width, points = np.ptp(arc[:, 0]), sample_polyline(arc, ARC_FRACTIONS)
    strip = sample_image(
        cutout.log_luminance, points[:, None] - np.outer(width * HEIGHTS, (0, 1)), cv2.BORDER_REPLICATE
    )
    strengths = compute_line_strength(strip)
    path = find_cheapest_path(-strengths)
    heights = HEIGHTS[path]
    is_clear = np.percentile(strengths[np.arange(len(path)), path], STRENGTH_PERCENTILE) > MIN_STRENGTH
    if not is_clear or heights[[0, -1]].min() > MAX_END_HEIGHT_SHARE * heights.max():
        return cutout.colour
    columns = np.arange(cutout.width)
    shifts = width * np.interp(columns, points[:, 0], smooth_sequence(heights, SMOOTHING_SAMPLES) + CLEARANCE)
    grid = cutout.box.create_grid()
    depths = (grid[..., 1] - np.interp(columns, *arc.T)) / (STRETCH_HEIGHT * width)
    grid[..., 1] -= shifts * np.clip(1 + depths, 0, 1)
    return sample_image(cutout.colour, grid, cv2.BORDER_REPLICATE)
