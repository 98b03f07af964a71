"""Removes the inside of a back that hangs lower than the front. Lengths are in half chest widths.

The interior network marks the back, the front's hem casts a clear, thin shadow on it, or all of it lies in shade.
"""

import numpy as np

from vision.arrays import FloatArray, Mask
from vision.garment.creases import compute_line_strength, find_cheapest_path
from vision.garment.cutout import Cutout
from vision.garment.trunk import Trunk
from vision.raster import blur_image

SEARCH_HEIGHT = 0.7
MIN_HEIGHT = 0.03
# Shares of the hem's width: the corners that are not searched, and the ends at which the shadow may fade.
CORNER_SHARE = 0.06
FADE_SHARE = 0.125
# A line's strength is this percentile along it.
STRENGTH_PERCENTILE = 20
MIN_STRENGTH = 0.48
# Unlike a stripe, the shadow has no equal above it.
MAX_SECOND_LINE_STRENGTH_SHARE = 0.75
LINE_WIDTH_PIXELS = 6
# The network tends to mark only a part of the back, so a low probability counts as evidence.
MIN_PROBABILITY = 0.15
MIN_MEAN_PROBABILITY = 0.3
# Line strength that one unit of height of certain lining is worth.
LINING_WEIGHT = 10.0
# Brightness is compared this far above and below a row. A drop of HALF_STRENGTH_STEP in its log has strength 0.5.
STEP_RADIUS_PIXELS = 3
HALF_STRENGTH_STEP = 0.12
# A darker panel has such a step too, but no evidence of lining.
MIN_SHADED_MEAN_PROBABILITY = 0.08
SECTION_COUNT = 7
# Per greatest height. A hem band is as tall at its ends, and the notch between rounded fronts is tall only there.
MAX_END_HEIGHT_SHARE = 0.6
MIN_MEDIAN_HEIGHT_SHARE = 0.3
CLEARED_PERCENT = 85
CLEARANCE_PIXELS = 2


def find_back_hem(cutout: Cutout, lining: Mask, trunk: Trunk, unit: float) -> np.ndarray | None:
    """Return the region below the front's hem, or None if the photo shows no back there."""
    left_x, right_x = np.interp([CORNER_SHARE, 1 - CORNER_SHARE], [0, 1], trunk.side_edges[:, -1, 0])
    columns = np.arange(int(left_x), int(right_x) + 1)
    hem_rows = trunk.hem_rows[columns]
    rows = np.arange(int(hem_rows.max() - SEARCH_HEIGHT * unit), int(hem_rows.max()))
    window, heights = np.ix_(columns, rows), (hem_rows[:, None] - rows) / unit
    strengths = compute_line_strength(cutout.log_luminance.T)[window] * (heights > MIN_HEIGHT)
    is_garment = cutout.mask.T[window] & (heights > 0)
    steps = _compute_step_strength(cutout).T[window] * (heights > MIN_HEIGHT)
    lining = lining.T[window]
    candidates = (
        (_trace_lining(strengths, lining, is_garment, unit), MIN_MEAN_PROBABILITY),
        (_trace_shadow(strengths), 0),
        (_trace_shadow(steps), MIN_SHADED_MEAN_PROBABILITY),
    )
    for path, min_probability in candidates:
        if path is None or not _is_crescent((hem_rows - rows[path]) / unit):
            continue
        is_back = is_garment & (np.arange(len(rows)) > path[:, None])
        if lining[is_back].sum() > min_probability * is_back.sum():
            # A hem hangs in a plain curve, which has to stay above the back.
            curve = np.polyval(np.polyfit(columns, rows[path], 2), columns)
            curve -= np.percentile(curve - rows[path], CLEARED_PERCENT) + CLEARANCE_PIXELS
            return np.arange(len(cutout.alpha))[:, None] > np.interp(np.arange(cutout.width), columns, curve)
    return None


def _compute_step_strength(cutout: Cutout) -> FloatArray:
    """Return how much darker the fabric is below each pixel than above it, in 0..1."""
    luminance = blur_image(cutout.log_luminance, STEP_RADIUS_PIXELS / 2)
    above, below = (np.roll(luminance, shift, axis=0) for shift in (STEP_RADIUS_PIXELS, -STEP_RADIUS_PIXELS))
    steps = np.maximum(above - below, 0)
    return steps / (steps + HALF_STRENGTH_STEP)


def _trace_lining(strengths: FloatArray, lining: Mask, is_garment: np.ndarray, unit: float) -> np.ndarray:
    """Return the most likely upper edge of the lining. The arrays have one row per column of the hem."""
    evidence_below = np.cumsum(((lining - MIN_PROBABILITY) * is_garment)[:, ::-1], axis=1)[:, ::-1] / unit
    return find_cheapest_path(-strengths - LINING_WEIGHT * evidence_below)


def _trace_shadow(strengths: FloatArray) -> np.ndarray | None:
    path, strength = _trace_line(strengths)
    if strength < MIN_STRENGTH:
        return None
    _, second_strength = _trace_line(strengths * (np.arange(strengths.shape[1]) < path[:, None] - LINE_WIDTH_PIXELS))
    return path if second_strength <= MAX_SECOND_LINE_STRENGTH_SHARE * strength else None


def _trace_line(strengths: FloatArray) -> tuple[np.ndarray, float]:
    """Return the strongest path through `strengths`, as one index per row, and its strength."""
    path = find_cheapest_path(-strengths)
    margin = int(FADE_SHARE * len(path))
    samples = strengths[np.arange(len(path)), path][margin : len(path) - margin]
    return path, float(np.percentile(samples, STRENGTH_PERCENTILE))


def _is_crescent(heights: FloatArray) -> bool:
    sections = np.array([section.mean() for section in np.array_split(heights, SECTION_COUNT)])
    is_tapered = heights[[0, -1]].mean() < MAX_END_HEIGHT_SHARE * sections[1:-1].max()
    return bool(is_tapered and np.median(sections) > max(MIN_MEDIAN_HEIGHT_SHARE * sections.max(), MIN_HEIGHT))
