"""Straightens the middle of a top's mesh, where a print shows every bend. Lengths are in chest widths."""

import numpy as np

from vision.arrays import FloatArray, Points
from vision.garment.parts import Bodice
from vision.raster import smoothstep
from vision.warp.tube import COLUMN_OFFSETS
from vision.warp.yoke import COLLAR_ROW_HEIGHTS

# The area fades out between these of COLUMN_OFFSETS, and over these lengths from the neckline or shoulders and the hem.
SIDE_FADE_OFFSETS = (0.62, 1.0)
NECKLINE_FADE_LENGTH = 0.2
HEM_FADE_LENGTH = 0.25
# Largest factor by which each axis is rescaled to give both the same scale.
MAX_SCALE_CORRECTION = 1.08
# A larger shift would fold the fabric round the area.
MAX_SHIFT = 0.07
# Of the vertices' weights. A smaller area, as under a plunging neckline, has no room for a print.
MIN_TOTAL_WEIGHT = 20


def straighten_print_area(bodice: Bodice, source: Points, target: Points) -> Points:
    """Return `source`, (rows, columns, 2), with its middle moved towards one undistorted image of `target`."""
    unit, rows = bodice.chest_width, source[..., 1]
    top_rows = np.maximum(bodice.neckline_bottom[1], rows[len(COLLAR_ROW_HEIGHTS)])
    weights = (
        smoothstep(*SIDE_FADE_OFFSETS[::-1], np.abs(COLUMN_OFFSETS))
        * smoothstep(0, NECKLINE_FADE_LENGTH * unit, rows - top_rows)
        * smoothstep(0, HEM_FADE_LENGTH * unit, bodice.hem_y - rows)
    )
    if weights.sum() < MIN_TOTAL_WEIGHT:
        return source
    shifts = _fit_undistorted_source(source.reshape(-1, 2), target.reshape(-1, 2), weights.ravel() ** 2)
    shifts = shifts.reshape(source.shape) - source
    return source + weights[..., None] * MAX_SHIFT * unit * np.tanh(shifts / (MAX_SHIFT * unit))


def _fit_undistorted_source(source: Points, target: Points, weights: FloatArray) -> Points:
    """Return the affine image of `target` that is nearest to `source`, with its two scales brought together."""
    source_centre, target_centre = (np.average(points, axis=0, weights=weights) for points in (source, target))
    offsets = target - target_centre
    matrix, *_ = np.linalg.lstsq(weights[:, None] * offsets, weights[:, None] * (source - source_centre), rcond=None)
    correction = np.clip(np.sqrt(abs(matrix[1, 1] / matrix[0, 0])), 1 / MAX_SCALE_CORRECTION, MAX_SCALE_CORRECTION)
    return source_centre + offsets @ matrix * (correction, 1 / correction)
