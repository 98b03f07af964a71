"""Completes the thick white soles of dark shoes, of which parsing found only a part. Distances are in pixels."""

import numpy as np

from vision.arrays import FloatArray
from vision.raster import fill_convex_hull, open_mask

# In CIELAB.
MAX_UPPER_LIGHTNESS = 55.0
MIN_WHITE_LIGHTNESS = 70.0
MAX_WHITE_CHROMA = 12.0
# Lightness of the line under a sole, per that of the sole.
MAX_LINE_LIGHTNESS = 0.68
# A narrower dark patch is that line or a stripe on the sole.
MIN_UPPER_RADIUS = 3.5
SOLE_THICKNESS_RANGE = (10, 26)
MIN_WHITE_ROW_COUNT = 7
MAX_THICKNESS_DEVIATION = 2
# Of the upper's columns.
MIN_SOLE_COLUMN_SHARE = 0.2


def select_white_soles(lab_image: FloatArray, shoes: list[np.ndarray]) -> np.ndarray:
    """Return a band under the dark upper of each of `shoes`, as thick as the white sole that either includes."""
    is_dark, soles = lab_image[..., 0] < MAX_UPPER_LIGHTNESS, np.zeros(lab_image.shape[:2], bool)
    shoes = [shoe for shoe in shoes if is_dark[shoe].mean() > 0.5]
    uppers = [open_mask(shoe & is_dark, MIN_UPPER_RADIUS) for shoe in shoes]
    thicknesses = [_measure_sole_thickness(lab_image, shoe, upper) for shoe, upper in zip(shoes, uppers, strict=True)]
    if thickness := min(filter(None, thicknesses), default=0):
        for upper in filter(np.any, uppers):
            lowered = np.pad(upper, ((thickness, 0), (0, 0)))[:-thickness]
            soles |= fill_convex_hull(upper | lowered) & np.logical_or.accumulate(upper)
    return soles


def _measure_sole_thickness(lab_image: FloatArray, shoe: np.ndarray, upper: np.ndarray) -> int | None:
    """Return the height of a white band between `upper` and a dark line inside `shoe`; None if there is none."""
    min_thickness, max_thickness = SOLE_THICKNESS_RANGE
    (columns,) = np.nonzero(upper.any(axis=0))
    rows = len(upper) - upper[::-1, columns].argmax(axis=0) + np.arange(max_thickness + 1)[:, None]
    rows = np.minimum(rows, len(upper) - 1)
    lightness, chroma = lab_image[rows, columns, 0], np.linalg.norm(lab_image[rows, columns, 1:], axis=2)
    is_white = (lightness > MIN_WHITE_LIGHTNESS) & (chroma < MAX_WHITE_CHROMA) & shoe[rows, columns]
    is_line = (lightness < MAX_LINE_LIGHTNESS * np.maximum.accumulate(lightness)) & shoe[rows, columns]
    thicknesses = (is_line & (is_white.cumsum(axis=0) >= MIN_WHITE_ROW_COUNT)).argmax(axis=0)
    thicknesses = thicknesses[thicknesses >= min_thickness]
    if not thicknesses.size:
        return None
    thickness = int(np.median(thicknesses))
    column_count = (np.abs(thicknesses - thickness) <= MAX_THICKNESS_DEVIATION).sum()
    return thickness if column_count >= MIN_SOLE_COLUMN_SHARE * len(columns) else None
