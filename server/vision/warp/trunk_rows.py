"""Decides at which height on the body each row of a bodice lies. Lengths are in torso lengths."""

from dataclasses import replace

import numpy as np

from vision.arrays import FloatArray
from vision.body.shape import BodyShape
from vision.garment.parts import Bodice
from vision.geometry import interpolate_points
from vision.raster import smoothstep
from vision.warp.fit import compute_level_y

# Fabric rests on the shoulders, so it keeps only this share of its ease there.
SHOULDER_EASE_SHARE = 0.5
# The garment's armpit is within this distance of the body's.
MAX_ARMPIT_OFFSET = 0.05
# Range of the ratio of horizontal to vertical scale that is left to the wrap round the body.
MIN_PREFERRED_WRAP = 0.85
MAX_PREFERRED_WRAP = 1.1
# Range of the chest's vertical scale, per mean vertical scale. The rows below it make up the difference evenly:
# their scale changes between these body levels.
MIN_CHEST_SCALE = 0.84
MAX_CHEST_SCALE = 1.25
SCALE_CHANGE_LEVELS = (0.4, 0.8)
MIN_SKIRT_LEVEL = 1.4
SKIRT_ROWS_PER_LEVEL = 18
# A waist is shaped below this share of the chest width; it moves by at most this share of its depth.
MAX_SHAPED_WAIST_SHARE = 0.96
MAX_WAIST_SHIFT_SHARE = 0.35
# A dress is narrowest just above its waist seam, and this far above the waistband of trousers.
DRESS_WAIST_HEIGHT = 0.08


def subdivide_trunk(bodice: Bodice) -> Bodice:
    """Give a long garment as many rows per length as a top has, or the drape would smooth its waist away."""
    if bodice.hem_level < MIN_SKIRT_LEVEL:
        return bodice
    rows = bodice.side_edges[0, :, 1]
    new_rows = np.linspace(rows[0], rows[-1], round(SKIRT_ROWS_PER_LEVEL * bodice.hem_level))
    side_edges = np.stack([interpolate_points(new_rows, rows, edge) for edge in bodice.side_edges])
    return replace(bodice, side_edges=side_edges)


def place_trunk_rows(
    bodice: Bodice, shape: BodyShape, horizontal_scale: float, ease: float
) -> tuple[FloatArray, float]:
    """Return the y of each row from the armpits to the hem, and the vertical scale of the chest.

    The chest takes more or less than its share of the length, so that a print there keeps its proportions.
    """
    neck_y = shape.neck_points[:, 1].mean() - SHOULDER_EASE_SHARE * ease
    depths = bodice.side_edges[0, :, 1] - bodice.neck_y
    mean_scale = (compute_level_y(shape, bodice.hem_level) - neck_y) / depths[-1]
    scale = np.clip(mean_scale, horizontal_scale / MAX_PREFERRED_WRAP, horizontal_scale / MIN_PREFERRED_WRAP)
    scale = np.clip(scale, MIN_CHEST_SCALE * mean_scale, MAX_CHEST_SCALE * mean_scale)
    corrections = np.cumsum(smoothstep(*SCALE_CHANGE_LEVELS, max(bodice.hem_level, 1) * depths / depths[-1]))
    rows = neck_y + scale * depths + (mean_scale - scale) * depths[-1] * corrections / corrections[-1]
    armpit_y, max_offset = shape.armpits[:, 1].min(), MAX_ARMPIT_OFFSET * shape.torso_length
    # Straps can be shortened, so without sleeves the armpits are not far below the body's either.
    first_row = np.clip(rows[0], armpit_y - max_offset, np.inf if bodice.sleeves else armpit_y + max_offset)
    rows += (first_row - rows[0]) * np.linspace(1, 0, len(rows)) ** 2
    return _align_waist(bodice, shape, rows), float(scale)


def _align_waist(bodice: Bodice, shape: BodyShape, rows: FloatArray) -> FloatArray:
    """Move the narrowest row of a shaped dress or coat towards the body's waist."""
    widths = bodice.side_edges[1, :, 0] - bodice.side_edges[0, :, 0]
    waist_row = 1 + int(widths[1 : len(rows) // 2].argmin())
    if bodice.hem_level < MIN_SKIRT_LEVEL or widths[waist_row] > MAX_SHAPED_WAIST_SHARE * widths[0]:
        return rows
    max_shift = MAX_WAIST_SHIFT_SHARE * (rows[waist_row] - rows[0])
    waist_y = shape.waist_y - DRESS_WAIST_HEIGHT * shape.torso_length
    shift = np.clip(waist_y - rows[waist_row], -max_shift, max_shift)
    return rows + np.interp(np.arange(len(rows)), [0, waist_row, len(rows) - 1], [0, shift, 0])
