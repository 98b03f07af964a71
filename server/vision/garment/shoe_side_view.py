"""Builds a shoe's solid from a side or three-quarter view. Lengths are shares of the shoe's length."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import ArrayLike

from vision.arrays import FloatArray, Points
from vision.garment.cutout import Cutout
from vision.garment.lengths import evaluate_curve
from vision.garment.outline import find_column_extents, smooth_sequence
from vision.garment.shoe_model import (
    ARCH_ANGLES,
    ARCH_OFFSETS,
    ARCH_POSITIONS,
    ARCH_RISES,
    LOW_SHOE_HEIGHTS,
    POINTED_HALF_WIDTHS,
    ROUND_HALF_WIDTHS,
    TOE_SHARES,
    TONGUE_POSITION,
    VAMP_SHARES,
    Shaft,
    Shoe,
)
from vision.garment.shoe_texture import OUTLINE_INSET_PIXELS, has_holes, unwrap_texture
from vision.geometry import interpolate_points
from vision.layer import Box, Layer
from vision.raster import (
    keep_largest_component,
    sample_image,
)

# The slope of the ground line in the photo tells how far the toe is turned towards the camera.
TURN_BY_SLOPE = {0.07: 0.0, 0.17: 1.0}
# A turned shoe is foreshortened, so heights per length appear larger.
HEIGHT_SHARE_BY_SLOPE = {0.07: 1.0, 0.2: 0.8, 0.6: 0.56}
# In a turned shoe, the near base of an arch appears behind its crown, by this share of its half width.
ARCH_SKEW_BY_SLOPE = {0.07: 0.0, 0.2: 0.5}
# The columns of the photo that are used, as shares of its width.
FIRST_COLUMN_SHARE = 0.02
LAST_COLUMN_SHARE_BY_SLOPE = {0.07: 0.95, 0.17: 0.91}
# The positions between which the sole rises from the ball of the foot to the heel.
SHANK_RANGE = (0.16, 0.62)
TOE_SPRING_LOSS = 0.75
FAR_VAMP_SHARE = 0.2
# Gives the crown of an arch more of the photo than a side view would, so that laces are not smeared.
CROWN_SPREAD = 0.15
PHOTO_RISES = ARCH_RISES + CROWN_SPREAD * (1 - np.abs(np.cos(ARCH_ANGLES)) - ARCH_RISES)
MIN_RAISED_HEEL_HEIGHT = 0.07
POINTEDNESS_BY_HEEL_HEIGHT = {0.08: 0.0, 0.32: 1.0}
# Heights above the heel.
ANKLE_HEIGHT = 0.36
MAX_VAMP_HEIGHT = 0.43
MIN_BOOT_HEIGHT = 0.47
SHAFT_BASE_HEIGHT = 0.09
MAX_OPEN_SHOE_HEIGHT = 0.72
COLLAR_RANGE = (0.14, 0.34)
IS_COUNTER = ARCH_POSITIONS < 0.14
SHAFT_FRONT_POSITION = 0.54
SHAFT_TEXTURE_BOX = Box(0, 0, 48, 96)
# The top of a bare foot in front of the ankle.
FOREFOOT_POSITIONS = (0.7, 0.9, 0.96)
FOREFOOT_HEIGHTS = (0.21, 0.12, 0.0)
# A shoe is open if it covers at most this share of the front of the ankle: positions, and depths below the ankle.
MAX_OPEN_ANKLE_COVERAGE = 0.45
ANKLE_FRONT_POSITIONS = np.linspace(0.28, 0.48, 8)
ANKLE_FRONT_DEPTHS = np.linspace(0.08, 0.24, 8)[:, None]


@dataclass(frozen=True)
class _SidePhoto:
    """A shoe with a level sole and its toe on the right."""

    cutout: Cutout
    slope: float  # of the sole before it was levelled

    @property
    def pixels_per_height(self) -> float:
        return self.cutout.bounds.shape[1] / evaluate_curve(HEIGHT_SHARE_BY_SLOPE, self.slope)

    def locate_points(self, positions: ArrayLike, heights: ArrayLike) -> Points:
        bounds = self.cutout.bounds
        span = (FIRST_COLUMN_SHARE, evaluate_curve(LAST_COLUMN_SHARE_BY_SLOPE, self.slope))
        columns = bounds.left + bounds.shape[1] * np.interp(np.asarray(positions), [0, 1], span)
        rows = bounds.bottom - OUTLINE_INSET_PIXELS - self.pixels_per_height * np.asarray(heights)
        return np.stack(np.broadcast_arrays(columns, rows), axis=-1)

    def measure_heights(self, positions: FloatArray) -> FloatArray:
        """Return the heights of the upper and the lower outline at `positions`, (2, ...)."""
        extents = smooth_sequence(find_column_extents(self.cutout.mask), 1) + OUTLINE_INSET_PIXELS * np.array([1, -1])
        columns, floor_rows = np.moveaxis(self.locate_points(positions, 0), -1, 0)
        rows = np.moveaxis(interpolate_points(columns, np.arange(len(extents)), extents), -1, 0)
        return (floor_rows - rows) / self.pixels_per_height


def build_shoe_from_side(cutout: Cutout, slope: float) -> Shoe:
    """Both sides of an arch show the same column of the photo. `slope` is that of the sole before it was levelled."""
    photo = _SidePhoto(cutout, slope)
    turn = evaluate_curve(TURN_BY_SLOPE, slope)
    tops, soles = photo.measure_heights(ARCH_POSITIONS)
    soles = _exclude_heel(soles)
    heel_height = float(soles[0, 0])
    collar_height = float(np.median(photo.measure_heights(np.linspace(*COLLAR_RANGE))[0]))
    ankle_height = float(np.clip(tops[IS_COUNTER].max(), ANKLE_HEIGHT, MAX_OPEN_SHOE_HEIGHT))
    ankle_front = photo.locate_points(ANKLE_FRONT_POSITIONS, ankle_height - ANKLE_FRONT_DEPTHS)
    has_gaps = bool(sample_image(cutout.alpha, ankle_front).mean() <= MAX_OPEN_ANKLE_COVERAGE)
    if has_gaps:
        foot = np.interp(ARCH_POSITIONS, [TONGUE_POSITION, *FOREFOOT_POSITIONS], [ankle_height, *FOREFOOT_HEIGHTS])
        tops = np.clip(tops, foot, ankle_height)
    else:
        tops = np.minimum(tops, heel_height + MAX_VAMP_HEIGHT)

    # The top of the vamp in a photo is its far half, or the reflection of the backdrop.
    far_shares = FAR_VAMP_SHARE * np.maximum(turn * VAMP_SHARES, TOE_SHARES)
    positions = ARCH_POSITIONS - evaluate_curve(ARCH_SKEW_BY_SLOPE, slope) * ROUND_HALF_WIDTHS * np.abs(ARCH_OFFSETS)
    bases = np.interp(positions[:, :1], ARCH_POSITIONS[:, 0], soles[:, 0])
    source = photo.locate_points(positions, bases + PHOTO_RISES * (1 - far_shares) * (tops - bases))
    texture, gloss = unwrap_texture(cutout, source, has_gaps)
    is_open = has_holes(texture)
    is_boot = not is_open and collar_height > heel_height + MIN_BOOT_HEIGHT
    pointedness = evaluate_curve(POINTEDNESS_BY_HEEL_HEIGHT, heel_height)
    return Shoe(
        texture=texture,
        heights=_compute_heights(tops, soles, turn),
        half_widths=ROUND_HALF_WIDTHS + pointedness * (POINTED_HALF_WIDTHS - ROUND_HALF_WIDTHS),
        gloss=gloss,
        is_open=is_open,
        shaft=_extract_shaft(photo, heel_height + SHAFT_BASE_HEIGHT, collar_height) if is_boot else None,
        heel=_extract_heel(photo, heel_height) if heel_height > MIN_RAISED_HEEL_HEIGHT else None,
    )


def _exclude_heel(soles: FloatArray) -> FloatArray:
    """Return the underside without a raised heel: from the ball of the foot backwards, it never descends."""
    start, end = np.searchsorted(ARCH_POSITIONS[:, 0], SHANK_RANGE)
    shank = np.maximum.accumulate(soles[start:end][::-1])[::-1]
    return np.vstack([np.pad(shank, ((start, 0), (0, 0)), mode="edge"), soles[end:]])


def _compute_heights(tops: FloatArray, soles: FloatArray, turn: float) -> FloatArray:
    # The wearer's weight presses the toe down, and the toe of a turned shoe curves away from the camera, not up.
    toe_drops = TOE_SPRING_LOSS * TOE_SHARES * soles
    tops, soles = tops - toe_drops, (soles - toe_drops) * (1 - turn * TOE_SHARES)
    tops += turn * TOE_SHARES * (LOW_SHOE_HEIGHTS - tops)
    return soles + ARCH_RISES * (smooth_sequence(tops, 0.8) - soles)


def _extract_shaft(photo: _SidePhoto, base_height: float, top_height: float) -> Shaft:
    row_count, column_count = SHAFT_TEXTURE_BOX.shape
    (front_x, top_y), (_, base_y) = photo.locate_points(SHAFT_FRONT_POSITION, [top_height, base_height])
    rows = np.linspace(top_y + 4 * OUTLINE_INSET_PIXELS, base_y, row_count)
    extents = photo.cutout.row_extents
    backs, fronts = interpolate_points(rows, np.arange(len(extents)), extents).T
    # Lower down, the outline leaves the shaft for the toe.
    fronts = np.minimum(fronts, max(front_x, np.median(fronts[: row_count // 2])))
    inset = 3 * OUTLINE_INSET_PIXELS
    columns = smooth_sequence(np.linspace(backs + inset, fronts - inset, column_count, axis=1), 4)
    colour = sample_image(photo.cutout.colour, np.dstack(np.broadcast_arrays(columns, rows[:, None])))
    return Shaft(Layer.from_colour(colour, np.ones(columns.shape), SHAFT_TEXTURE_BOX), base_height, top_height)


def _extract_heel(photo: _SidePhoto, heel_height: float) -> Layer:
    front_x, top_y = photo.locate_points(TONGUE_POSITION, heel_height)
    columns, rows = np.moveaxis(photo.cutout.box.create_grid(), -1, 0)
    is_heel = photo.cutout.mask & (columns < front_x) & (rows > top_y + 2 * OUTLINE_INSET_PIXELS)
    return photo.cutout.extract_layer(keep_largest_component(is_heel))
