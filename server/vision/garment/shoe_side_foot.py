"""Draws the foot in a side view of a shoe that is on the standard leg. Lengths are in shoe lengths.

A position is 0 at the back of the heel and 1 at the tip of the toe.
"""

from dataclasses import replace

import numpy as np

from vision.arrays import FloatArray, Mask
from vision.garment.outline import find_column_extents, smooth_sequence, trace_contour
from vision.garment.shoe_foot import Foot, warp_bare_foot
from vision.garment.shoe_model import (
    ANKLE_HEIGHT,
    ANKLE_RADIUS,
    OUTLINE_SIGMA_PIXELS,
    PIXELS_PER_LENGTH,
    compute_coordinates,
)
from vision.garment.shoe_network import SANDAL_STYLES, ShoeStyle
from vision.geometry import interpolate_points
from vision.layer import Box, Layer
from vision.raster import (
    blur_image,
    dilate_mask,
    erode_mask,
    fill_convex_hull,
    fill_polygon,
    keep_seeded_components,
    open_mask,
    smooth_outline,
    smoothstep,
)

ANKLE_RISE_PER_HEEL_HEIGHT = 0.8
ANKLE_DEPTH = 0.06  # below the top of a low shoe
# The positions between which the sole rises from the ball of the foot to the heel.
SHANK_RANGE = (0.1, 0.62)
SOLE_THICKNESS = 0.045
PLATFORM_RANGE = (0.92, 0.97)
# A closed toe tapers to less than this share of its thickness within PLATFORM_RANGE.
MIN_PLATFORM_EVENNESS = 0.85
MAX_PLATFORM_THICKNESS = 0.16
TOE_TIP_POSITION = 0.97
TOE_THICKNESS = 0.075
# The position and the height above the sole of the big toe's tip and of the little toe.
TOE_LANDMARKS = ((0.8, 0.0), (0.98, 0.04))
# In any other shoe they lie further down, so that the vamp hides the creases between the toes.
COVERED_TOE_LANDMARKS = ((0.88, -0.16), (1.1, -0.1))
# Over these positions, the outline goes from the shoe's to that of the model's toes.
TOE_OUTLINE_RANGE = (0.6, 0.7)
HEEL_DEPTH = 0.22  # below the ankle
UPPER_THICKNESS = 0.02
# The opening for the ankle is the one that reaches this near to the top of all openings.
COLLAR_ROW_COUNT = 12
COLLAR_ROUNDING_PIXELS = {ShoeStyle.OPEN: 4, ShoeStyle.CLOSED: 7, ShoeStyle.BOOT: 8}
MIN_STRAP_RADIUS_PIXELS = 1.5
# The instep enters the vamp within this distance of the opening's front, or a sandal between these positions.
VAMP_REACH = 0.05
SANDAL_VAMP_RANGE = (0.55, 0.8)
INSTEP_SLOPE = 0.9
MAX_INSTEP_SLOPE = 2.2
INSTEP_EXPONENT = 0.7


def compute_positions(bounds: Box, width: int) -> FloatArray:
    return (np.arange(width) - bounds.left) / bounds.shape[1]


def find_hidden_collar(layer: Layer, opening: Mask, style: ShoeStyle) -> Mask:
    """Return the opening for the ankle and the far side of the collar above it, which the leg and the instep hide."""
    offsets, _ = compute_coordinates(layer.box)
    is_opening = opening > 0.5
    is_at_ankle = is_opening & (np.abs(offsets) < ANKLE_RADIUS)
    is_at_ankle[is_at_ankle.any(axis=1).argmax() + COLLAR_ROW_COUNT :] = False
    is_collar = keep_seeded_components(is_opening, is_at_ankle)
    if style not in SANDAL_STYLES:
        # The near edge of an opening is one smooth curve.
        is_collar = fill_convex_hull(is_collar)
    hidden = _extend_upwards(is_collar)
    if style == ShoeStyle.SANDAL:
        # What lies beyond a gap is an ankle strap.
        hidden &= ~_extend_upwards(hidden & ~dilate_mask(layer.alpha, 2))
    return smooth_outline(dilate_mask(hidden, 1), OUTLINE_SIGMA_PIXELS)


def remove_hidden_parts(layer: Layer, hidden: Mask, style: ShoeStyle) -> Layer:
    """Also round off the points in which the collar would end at the heel and at the tongue."""
    layer = layer.apply_mask(1 - hidden)
    if style in SANDAL_STYLES:
        return layer.apply_mask(dilate_mask(open_mask(layer.alpha, MIN_STRAP_RADIUS_PIXELS), 2))
    radius = COLLAR_ROUNDING_PIXELS[style]
    is_point = dilate_mask(hidden, 4 * radius) & ~open_mask(layer.alpha, radius)
    return layer.apply_mask(1 - blur_image(is_point, 0.7))


def _extend_upwards(mask: np.ndarray) -> np.ndarray:
    return np.maximum.accumulate(mask[::-1])[::-1]


def estimate_ankle_height(layer: Layer, heel_height: float, style: ShoeStyle) -> float:
    """A wedge has no gap that gives its height, but the ankle is never below the back of a low shoe."""
    ankle_height = ANKLE_HEIGHT + ANKLE_RISE_PER_HEEL_HEIGHT * heel_height
    top_height = _measure_outline_heights(layer.alpha >= 0.5, layer.box)[0].max()
    return ankle_height if style == ShoeStyle.BOOT else max(ankle_height, top_height - ANKLE_DEPTH)


def _measure_outline_heights(mask: np.ndarray, box: Box) -> FloatArray:
    """Return the heights of the upper and the lower outline in each column, (2, width)."""
    return -(box.top + find_column_extents(mask).T) / PIXELS_PER_LENGTH


def fit_foot(layer: Layer, opening: Mask, hidden: Mask, ankle_height: float, style: ShoeStyle) -> Foot:
    """Return a leg and a foot that rests on the sole and fills the shoe."""
    offsets, heights = compute_coordinates(layer.box)
    is_shoe, is_sandal = layer.alpha * (1 - hidden) >= 0.5, style in SANDAL_STYLES
    positions = compute_positions(Box.from_mask(is_shoe), len(offsets))
    tops, undersides = _measure_outline_heights(is_shoe, layer.box)
    # From the ball of the foot backwards, the sole never descends into a raised heel.
    shank = np.maximum.accumulate(np.where(positions < SHANK_RANGE[1], undersides, 0)[::-1])[::-1]
    thickness = _measure_platform(tops - undersides, opening, positions) if is_sandal else SOLE_THICKNESS
    soles = smooth_sequence(np.maximum(undersides, shank), 2) + thickness

    tops -= UPPER_THICKNESS
    # The near side of a flat shoe can be thinner than its sole.
    soles = np.minimum(soles, np.maximum(tops, undersides + UPPER_THICKNESS))
    if is_sandal:
        tops = np.maximum(tops, soles + TOE_THICKNESS)
        is_vamp = (positions > SANDAL_VAMP_RANGE[0]) & (positions < SANDAL_VAMP_RANGE[1])
    else:
        is_vamp = np.abs(offsets - offsets[hidden[0] > 0.5].max(initial=ANKLE_RADIUS)) < VAMP_REACH
    is_foot = (offsets < ANKLE_RADIUS) | erode_mask(fill_polygon(trace_contour(is_shoe), is_shoe.shape), 2)
    if style != ShoeStyle.BOOT:
        is_foot |= heights < _draw_instep(offsets, tops, is_vamp, ankle_height)
    mask = smooth_outline(
        is_foot & (offsets > -ANKLE_RADIUS) & (heights > soles) & (positions < TOE_TIP_POSITION), OUTLINE_SIGMA_PIXELS
    )

    toe_positions, rises = np.transpose(TOE_LANDMARKS if is_sandal else COVERED_TOE_LANDMARKS)
    toes = interpolate_points(toe_positions, positions, np.column_stack([offsets, soles]))
    toes[:, 1] += rises
    landmarks = np.vstack([(-ANKLE_RADIUS, ankle_height - HEEL_DEPTH), toes])
    foot = warp_bare_foot(layer.box, ankle_height, PIXELS_PER_LENGTH * landmarks * (1, -1))
    if is_sandal:
        mask *= 1 - smoothstep(*TOE_OUTLINE_RANGE, positions) * (1 - foot.mask)
    return replace(foot, mask=mask)


def _measure_platform(thicknesses: FloatArray, opening: Mask, positions: FloatArray) -> float:
    """Return the thickness of a sandal's sole. Seen in profile, it is the even slab in front of the straps."""
    rear, front = np.interp(PLATFORM_RANGE, positions, thicknesses)
    is_footbed_visible = opening[:, positions > PLATFORM_RANGE[0]].max() > 0.5
    is_slab = not is_footbed_visible and front > MIN_PLATFORM_EVENNESS * rear
    return float(np.clip(front, SOLE_THICKNESS, MAX_PLATFORM_THICKNESS)) if is_slab else SOLE_THICKNESS


def _draw_instep(offsets: FloatArray, tops: FloatArray, is_vamp: np.ndarray, ankle_height: float) -> FloatArray:
    """Return the height per column of a curve from the ankle to the vamp, which then follows the shoe's `tops`."""
    distances = np.maximum(offsets - ANKLE_RADIUS, 1 / PIXELS_PER_LENGTH)
    scores = np.where(is_vamp & (offsets > ANKLE_RADIUS), tops + INSTEP_SLOPE * distances, -np.inf)
    vamp_column = scores.argmax()
    rise = np.clip(ankle_height - tops[vamp_column], 0, MAX_INSTEP_SLOPE * distances[vamp_column])
    curve = tops[vamp_column] + rise * (1 - (distances / distances[vamp_column]) ** INSTEP_EXPONENT)
    return np.where(offsets < offsets[vamp_column], curve, tops)
