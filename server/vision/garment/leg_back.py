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


def hide_leg_backs(cutout: Cutout, arcs: list[Points]) -> list[FloatArray]:
    """Return the colour of `cutout` for each leg, with its front stretched down to its outline in `arcs`."""
    shadows = [_trace_hem_shadow(cutout, arc) for arc in arcs]
    # Cuffs come in pairs, though the cut-out can taper one of them.
    has_cuffs = any(_is_cuff(heights) for heights in shadows if heights is not None)
    return [
        cutout.colour if has_cuffs or heights is None else _stretch_front(cutout, arc, heights)
        for arc, heights in zip(arcs, shadows, strict=True)
    ]


def _trace_hem_shadow(cutout: Cutout, arc: Points) -> FloatArray | None:
    """Return the height of a dark line above each of ARC_FRACTIONS, or None if there is no clear line."""
    offsets = np.outer(np.ptp(arc[:, 0]) * HEIGHTS, (0, 1))
    strip = sample_image(
        cutout.log_luminance, sample_polyline(arc, ARC_FRACTIONS)[:, None] - offsets, cv2.BORDER_REPLICATE
    )
    strengths = compute_line_strength(strip)
    path = find_cheapest_path(-strengths)
    is_clear = np.percentile(strengths[np.arange(len(path)), path], STRENGTH_PERCENTILE) > MIN_STRENGTH
    return HEIGHTS[path] if is_clear else None


def _is_cuff(heights: FloatArray) -> bool:
    return bool(heights[[0, -1]].min() > MAX_END_HEIGHT_SHARE * heights.max())


def _stretch_front(cutout: Cutout, arc: Points, heights: FloatArray) -> FloatArray:
    width, points = np.ptp(arc[:, 0]), sample_polyline(arc, ARC_FRACTIONS)
    columns = np.arange(cutout.width)
    shifts = width * np.interp(columns, points[:, 0], smooth_sequence(heights, SMOOTHING_SAMPLES) + CLEARANCE)
    grid = cutout.box.create_grid()
    depths = (grid[..., 1] - np.interp(columns, *arc.T)) / (STRETCH_HEIGHT * width)
    grid[..., 1] -= shifts * np.clip(1 + depths, 0, 1)
    return sample_image(cutout.colour, grid, cv2.BORDER_REPLICATE)
