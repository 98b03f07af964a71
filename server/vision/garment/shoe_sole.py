"""The sole of a shoe that is seen from the side, and the floor under it. Lengths are in shoe lengths.

A position is 0 at the back of the heel and 1 at the tip of the toe.
"""

from dataclasses import dataclass

import numpy as np

from vision.arrays import FloatArray
from vision.garment.cutout import Cutout
from vision.garment.lengths import evaluate_curve
from vision.garment.outline import find_column_extents, smooth_sequence, trace_contour
from vision.garment.shoe_side_foot import SHANK_RANGE, compute_positions
from vision.raster import (
    blur_image,
    close_mask,
    dilate_mask,
    erode_mask,
    fill_polygon,
    keep_largest_component,
    keep_seeded_components,
    open_mask,
    sample_image,
    smooth_outline,
    smoothstep,
)

GROUND_SLOPES = np.linspace(-1.2, 1.2, 121)
# The ground line is the one that passes nearest to the sole at this position.
SUPPORT_POSITION = 0.4
# The ball and the toe.
TOE_DIP_POSITIONS = (0.66, 0.9)
MIN_TOE_DROP = 0.005
MAX_TOE_DIP = 0.05
# A camera that looks down on the shoe, which steepens the ground line, shortens its heights.
HEIGHT_SCALE_BY_SLOPE = {-0.4: 0.78, 0.0: 0.96, 0.2: 0.88, 0.7: 0.56}
# Between these positions, the sole is one smooth curve.
FOREFOOT_RANGE = (0.5, 0.93)
FOREFOOT_RAMP = 0.05
FOREFOOT_SMOOTHING = 0.06
MAX_SPUR_LENGTH = 0.08
SPUR_RADIUS_PIXELS = 7
NOTCH_RADIUS_PIXELS = 6
BODY_SMOOTHING_PIXELS = 5
# The colour beside a hole is mixed with the background.
HOLE_FRINGE_PIXELS = 3
MAX_SOLE_THICKNESS = 0.15
MIN_STILETTO_HEIGHT = 0.045
TRIM_EDGE_PIXELS = (2.5, 0.5)
# A pale sole is thicker than this.
MAX_FLOOR_THICKNESS = 0.03


@dataclass(frozen=True)
class Ground:
    """The line on which both the heel and the ball of the foot rest."""

    slope: float
    rows: FloatArray  # per column of the cut-out


def hide_floor(cutout: Cutout, rounding_radius: float) -> Cutout:
    """Trim lumps and spurs from the forefoot, and darken a thin strip that is paler than the sole above it."""
    length, rows = cutout.bounds.shape[1], np.arange(len(cutout.alpha))[:, None]
    bottoms = find_column_extents(cutout.mask)[:, 1]
    positions = compute_positions(cutout.bounds, cutout.width)
    on_forefoot = smoothstep(0, FOREFOOT_RAMP, np.minimum(positions - FOREFOOT_RANGE[0], FOREFOOT_RANGE[1] - positions))
    lumps = np.maximum(bottoms - smooth_sequence(bottoms, FOREFOOT_SMOOTHING * length), 0)
    alpha = cutout.alpha * smoothstep(*TRIM_EDGE_PIXELS, rows - bottoms + on_forefoot * lumps)
    is_spur = (positions > FOREFOOT_RANGE[0]) & (rows > bottoms - MAX_SPUR_LENGTH * length)
    is_spur &= ~open_mask(np.maximum.accumulate(alpha[::-1])[::-1], rounding_radius * length)
    alpha *= 1 - blur_image(is_spur, 0.7)

    sole_rows = bottoms - MAX_FLOOR_THICKNESS * length
    sole_colours = sample_image(blur_image(cutout.colour, 2), np.dstack([np.arange(cutout.width), sole_rows]))
    darkened = cutout.blend_colour(np.minimum(cutout.colour, sole_colours), smoothstep(0, 2, rows - sole_rows))
    return Cutout(darkened.colour, alpha)


def repair_outline(cutout: Cutout) -> Cutout:
    """Fill the holes and notches of a shoe that has no straps, and remove its laces, tags and other spurs."""
    positions, length = compute_positions(cutout.bounds, cutout.width), cutout.bounds.shape[1]
    filled = fill_polygon(trace_contour(close_mask(cutout.mask, NOTCH_RADIUS_PIXELS)), cutout.mask.shape)
    body = smooth_outline(keep_largest_component(open_mask(filled, SPUR_RADIUS_PIXELS)), BODY_SMOOTHING_PIXELS)
    depths = np.arange(len(body))[:, None] - find_column_extents(body >= 0.5)[:, 1]
    is_under_heel = cutout.mask & (positions < SHANK_RANGE[1]) & (depths > -SPUR_RADIUS_PIXELS)
    is_stiletto = keep_seeded_components(is_under_heel, depths > MIN_STILETTO_HEIGHT * length)
    colour = _interpolate_holes(cutout, (filled > 0.5) & (depths > -MAX_SOLE_THICKNESS * length))
    return Cutout(colour, np.maximum(body, cutout.alpha * dilate_mask(is_stiletto, 1)))


def _interpolate_holes(cutout: Cutout, is_inside: np.ndarray) -> FloatArray:
    """Return the colour with each hole in `is_inside` interpolated along its rows, which continues a sole's bands."""
    is_hole = dilate_mask(erode_mask(is_inside, HOLE_FRINGE_PIXELS) & ~cutout.mask, HOLE_FRINGE_PIXELS) & is_inside
    is_known = cutout.mask & ~is_hole
    colour, columns = cutout.colour.copy(), np.arange(cutout.width)
    for row in np.flatnonzero(is_hole.any(axis=1) & is_known.any(axis=1)):
        for channel in colour[row].T:
            channel[is_hole[row]] = np.interp(columns[is_hole[row]], columns[is_known[row]], channel[is_known[row]])
    return colour


def fit_ground(cutout: Cutout) -> Ground:
    columns, bounds = np.arange(cutout.width), cutout.bounds
    bottoms = np.where(cutout.mask.any(axis=0), find_column_extents(cutout.mask)[:, 1], -np.inf)
    lines = GROUND_SLOPES[:, None] * columns
    lines += (bottoms - lines).max(axis=1, keepdims=True)
    best_index = np.argmin(lines[:, bounds.left + round(SUPPORT_POSITION * bounds.shape[1])])
    return Ground(float(GROUND_SLOPES[best_index]), lines[best_index])


def measure_heel_height(cutout: Cutout, ground: Ground) -> float:
    """Return the height of the gap under the shank. An overhang behind the heel is no gap."""
    positions = compute_positions(cutout.bounds, cutout.width)
    gaps = ground.rows - find_column_extents(cutout.mask)[:, 1]
    gaps = gaps[(positions >= 0) & (positions < SHANK_RANGE[1])]
    gap = (gaps - np.minimum.accumulate(gaps)).max()
    return float(gap / cutout.bounds.shape[1] * evaluate_curve(HEIGHT_SCALE_BY_SLOPE, ground.slope))


def compute_toe_dips(positions: FloatArray, bottoms: FloatArray) -> FloatArray:
    """Return how far to lower each column, so that the toe, which is nearest to the camera, is not above the ball."""
    ball_height, toe_height = np.interp(TOE_DIP_POSITIONS, positions, smooth_sequence(bottoms, 4))
    dip = np.clip(toe_height - ball_height + MIN_TOE_DROP, 0, MAX_TOE_DIP)
    shares = np.maximum(positions - SUPPORT_POSITION, 0) ** 2
    return dip * shares / np.ptp(np.interp(TOE_DIP_POSITIONS, positions, shares))
